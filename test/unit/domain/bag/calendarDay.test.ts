import {addDays, countDays, formatDay} from 'domain/bag/calendarDay';

test.each([
  ['2026-03-01', '2026-03-01', 0],
  ['2026-03-01', '2026-03-22', 21],
  ['2028-02-28', '2028-03-01', 2],
  ['2026-12-15', '2027-01-05', 21],
])('from %s to %s is %i days', (firstDay, lastDay, expected) => {
  expect(countDays(firstDay, lastDay)).toBe(expected);
});

test('addDays crosses the end of a year', () => {
  expect(addDays('2027-01-05', -21)).toBe('2026-12-15');
});

test.each([
  ['2027-01-05', '5 Jan'],
  ['2026-12-15', '15 Dec 2026'],
])('in 2027, %s is formatted as %s', (day, expected) => {
  expect(formatDay(day, '2027-01-11')).toBe(expected);
});
