import { removeTrailingEmptyRows, sliceLines } from './csvLines';

test.each([
  ['a\nb\nc', 'a\nb\n'],
  ['a\r\nb\r\nc', 'a\r\nb\r\n'],
  ['a\rb\rc', 'a\rb\r'],
  ['a\nb', 'a\nb'],
])('sliceLines(%j, 2) is %j', (text, expected) => {
  expect(sliceLines(text, 2)).toBe(expected);
});

test.each([
  ['a,,\r\n,,\r\n,,\r\n', 'a,,\r\n'],
  ['a\n;;\nb\n\t\n', 'a\n;;\nb\n'],
  ['"a\n,\n"\n,', '"a\n,\n"\n'],
  ['a,,', 'a,,'],
])('removeTrailingEmptyRows(%j) is %j', (text, expected) => {
  expect(removeTrailingEmptyRows(text)).toBe(expected);
});
