import { parseDateCell } from './parseDateCell';

test.each([
  '2027-05-31',
  '2027/5/31',
  '2027-05-31T23:30:00-06:00',
  '20270531',
  '5/31/2027 12:00 AM',
  '05.31.27',
  '31-May-27',
  'Monday, May 31st, 2027',
  'May 2027',
  '05/2027',
  '46538',
])('parses %j as 2027-05-31', (cell) => {
  expect(parseDateCell(cell, 'monthFirst')).toBe('2027-05-31');
});

test.each(['2027-02-31', '31/5/2027', '5/27', 'May 27', '2027', 'soon', '1/2/3/4'])(
  'returns null for %j',
  (cell) => {
    expect(parseDateCell(cell, 'monthFirst')).toBeNull();
  },
);
