import {formatBackupTime} from 'scenes/restore/formatBackup';

const NOW_MS = Date.parse('2027-01-20T00:10');

test.each([
  ['2027-01-20T00:05', 'Today'],
  ['2027-01-19T23:55', 'Yesterday'],
  ['2027-01-18T23:55', '18 Jan'],
  ['2026-12-31T09:12', '31 Dec 2026'],
])('a backup from %s is dated %s', (localTime, expectedDay) => {
  const [day, time] = formatBackupTime(Date.parse(localTime), NOW_MS).split(
    ', ',
  );
  expect(day).toBe(expectedDay);
  expect(time).toContain(localTime.slice(-2));
});
