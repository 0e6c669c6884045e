import {formatUpdatedTime} from 'scenes/playbook/formatUpdatedTime';

const NOW_MS = Date.parse('2027-03-10T12:00:00');

test.each([
  ['2027-03-10T12:05:00', 'Now'],
  ['2027-03-10T11:59:30', 'Now'],
  ['2027-03-10T11:35:00', '25 min'],
  ['2027-03-10T09:30:00', '2 h'],
  ['2027-03-08T09:30:00', 'Mon'],
  ['2027-01-04T09:30:00', '4 Jan'],
  ['2026-12-15T09:30:00', '15 Dec 2026'],
])('%s reads "%s"', (updatedAt, expected) => {
  expect(formatUpdatedTime(Date.parse(updatedAt), NOW_MS)).toBe(expected);
});
