import { getMonthStart, listCalendarWeeks } from './calendar';

test.each([
  [0, '2027-04-25'],
  [1, '2027-04-26'],
])('with firstWeekday %d the grid of May 2027 starts on %s', (firstWeekday, expected) => {
  expect(listCalendarWeeks('2027-05-01', firstWeekday)[0][0]).toBe(expected);
});

test('moves from the 31st to the start of the next, shorter month', () => {
  expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
});
