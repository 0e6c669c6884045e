import {getLaterDay} from './calendarDay';
import {getBreakDay, type Ledger} from './ledger';

/** Both bounds are inclusive, and each names the event that sets it. */
export interface DayRange {
  earliest: {day: string; event: 'strung' | 'broken'} | null;
  latest: {day: string; event: 'restrung' | 'today'};
}

function getEarliestBound(ledger: Ledger, index: number): DayRange['earliest'] {
  if (index === 0) {
    return null;
  }
  const previous = ledger[index - 1];
  const breakDay = getBreakDay(previous);
  return breakDay === null
    ? {day: previous.strungOn, event: 'strung'}
    : {day: breakDay, event: 'broken'};
}

function getLatestBound(
  ledger: Ledger,
  index: number,
  today: string,
): DayRange['latest'] {
  const next = ledger.at(index + 1);
  if (next) {
    return {day: next.strungOn, event: 'restrung'};
  }
  // After a flight west, a day that is already in the ledger can be later than `today`.
  const latest = ledger.at(-1);
  const lastLoggedDay = latest?.endedOn ?? latest?.strungOn ?? today;
  return {day: getLaterDay(today, lastLoggedDay), event: 'today'};
}

/** Returns the days that the stringing at `index` may span. A new one has the index `ledger.length`. */
export function getDayRange(
  ledger: Ledger,
  index: number,
  today: string,
): DayRange {
  return {
    earliest: getEarliestBound(ledger, index),
    latest: getLatestBound(ledger, index, today),
  };
}
