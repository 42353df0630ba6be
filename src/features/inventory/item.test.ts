import { isExpired, isLowStock } from './item';

test.each([
  [2, 1, false],
  [1, 1, true],
  [0.5, 0, false],
  [0, 0, true],
])('isLowStock with quantity %d and lowThreshold %d is %s', (quantity, lowThreshold, expected) => {
  expect(isLowStock({ quantity, lowThreshold })).toBe(expected);
});

test.each([
  ['2027-05-13', true],
  ['2027-05-14', false],
  [null, false],
])('isExpired with expiry %s on 2027-05-14 is %s', (expiry, expected) => {
  expect(isExpired({ expiry }, '2027-05-14')).toBe(expected);
});
