import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

// A calendar day is a `YYYY-MM-DD` string, so days compare as strings. Arithmetic on days uses UTC,
// where every day has 24 hours.
dayjs.extend(utc);

const DAY_FORMAT = 'YYYY-MM-DD';
const DAY_DURATION_MS = 86_400_000;

/** Returns the current day in the device's time zone. */
export function getToday(): string {
  return dayjs().format(DAY_FORMAT);
}

export function getMsUntilTomorrow(): number {
  const now = dayjs();
  return now.add(1, 'day').startOf('day').diff(now);
}

export function addDays(day: string, dayCount: number): string {
  return dayjs.utc(day).add(dayCount, 'day').format(DAY_FORMAT);
}

/** The chart calls this for every stringing of a model, and dayjs is over ten times as slow here. */
export function countDays(firstDay: string, lastDay: string): number {
  return (Date.parse(lastDay) - Date.parse(firstDay)) / DAY_DURATION_MS;
}

export function getLaterDay(first: string, second: string): string {
  return first > second ? first : second;
}

/** Returns "5 Jan", with the year when it is not the year of `today`. */
export function formatDay(day: string, today: string): string {
  const date = dayjs.utc(day);
  const isCurrentYear = date.isSame(dayjs.utc(today), 'year');
  return date.format(isCurrentYear ? 'D MMM' : 'D MMM YYYY');
}
