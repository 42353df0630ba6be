import { parseDecimal, parseUngroupedDecimal } from './parseDecimal';

test.each([
  ['1.5', '.', 1.5],
  ['1,5', '.', 1.5],
  ['1.5', ',', 1.5],
  [' 12 ', '.', 12],
  ['.5', '.', 0.5],
  ['5.', '.', 5],
  ['-3,25', '.', -3.25],
  ['−3', '.', -3],
  ['-0', '.', 0],
  ['48,210', '.', 48210],
  ['48,210', ',', 48.21],
  ['48.210', ',', 48210],
  ['48.210', '.', 48.21],
  ['0,125', '.', 0.125],
  ['1234,567', '.', 1234.567],
  ['1,234,567', ',', 1234567],
  ['1,234.5', ',', 1234.5],
  ['1.234,5', '.', 1234.5],
  ['1\u202f234,5', ',', 1234.5],
  ['1’234.5', '.', 1234.5],
])('parses %j with decimalSeparator %j as %d', (text, decimalSeparator, expected) => {
  expect(parseDecimal(text, decimalSeparator)).toBe(expected);
});

test.each(['', '  ', '-', '.', '1..5', '2 lb', '1e3', '0x10', '1,23,4', '1.234.5', '--1', 'Infinity'])(
  'returns null for %j',
  (text) => {
    expect(parseDecimal(text, '.')).toBeNull();
  },
);

test.each([
  ['38,696', 38.696],
  ['-109.707', -109.707],
  ['1,234.5', null],
])('parses ungrouped %j as %j', (text, expected) => {
  expect(parseUngroupedDecimal(text)).toBe(expected);
});
