import { formatCsv, unescapeFormula } from './csv';

test('writes a byte order mark, CRLF line ends and empty cells for null', () => {
  expect(
    formatCsv([
      ['Name', 'Notes'],
      ['Rice', null],
    ]),
  ).toBe('\ufeffName,Notes\r\nRice,\r\n');
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['+1', `"'+1"`],
  ['-5 bag', `"'-5 bag"`],
  ['@home', `"'@home"`],
  ['=A1\nB', `"'=A1\nB"`],
  ["'=1", `"''=1"`],
  ["'Tis", "'Tis"],
  ['a "b", c', '"a ""b"", c"'],
  [-109.5, '-109.5'],
])('writes the cell %j as %j', (cell, expected) => {
  expect(formatCsv([[cell]])).toBe(`\ufeff${expected}\r\n`);
});

test.each([
  ["'=1+1", '=1+1'],
  ["''=1", "'=1"],
  ["'Tis", "'Tis"],
  ['-5', '-5'],
])('unescapes %j as %j', (cell, expected) => {
  expect(unescapeFormula(cell)).toBe(expected);
});
