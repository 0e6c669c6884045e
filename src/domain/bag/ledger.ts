import {countDays} from './calendarDay';
import type {Feel, Stringing} from './schema';

/** One frame's stringings, as `repairLedger` returns them. */
export type Ledger = Stringing[];

export type Outcome = Feel | 'broken' | 'unrated' | 'open';

export type StringBed = 'intact' | 'broken' | 'none';

export function findOpenStringing(ledger: Ledger): Stringing | undefined {
  const latest = ledger.at(-1);
  return latest?.endedOn === null ? latest : undefined;
}

export function getStringBed(ledger: Ledger): StringBed {
  if (findOpenStringing(ledger)) {
    return 'intact';
  }
  return ledger.at(-1)?.endReason === 'broken' ? 'broken' : 'none';
}

/** An open stringing counts up to `today`, which after a flight west can precede `strungOn`. */
export function getLifespanDays(stringing: Stringing, today: string): number {
  return Math.max(0, countDays(stringing.strungOn, stringing.endedOn ?? today));
}

export function getOutcome({endReason, endFeel}: Stringing): Outcome {
  if (endReason === null) {
    return 'open';
  }
  return endFeel ?? (endReason === 'broken' ? 'broken' : 'unrated');
}

export function getBreakDay(stringing: Stringing): string | null {
  return stringing.endReason === 'broken' ? stringing.endedOn : null;
}
