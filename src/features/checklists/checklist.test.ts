import { calculateDropIndex, getStaleCheckAgeMs } from './checklist';

test.each([
  [['2027-05-14T00:00:00Z'], null],
  [['2027-05-13T23:00:00Z', '2027-05-14T11:00:00Z'], 13 * 3_600_000],
  [[null], null],
])('at noon, checks made at %j have a stale age of %j', (checkTimes, expected) => {
  const items = checkTimes.map((checkedAt) => ({ checkedAt }));

  expect(getStaleCheckAgeMs(items, Date.parse('2027-05-14T12:00:00Z'))).toBe(expected);
});

test.each([
  [0, 39, 0],
  [0, 41, 1],
  [0, 111, 2],
  [0, 900, 2],
  [2, -41, 1],
  [0, -900, 0],
])('a row at index %d that is dragged by %d drops at index %d', (startIndex, offset, expected) => {
  expect(calculateDropIndex([60, 80, 60], startIndex, offset)).toBe(expected);
});
