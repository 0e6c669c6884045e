import {getNextUpdatedAt} from '../getNextUpdatedAt';
import {isDeepEqual} from '../isDeepEqual';
import {getLaterDay} from './calendarDay';
import {findOpenStringing, type Ledger} from './ledger';
import {repairLedger} from './repairLedger';
import type {Feel, Stringing, StringJob} from './schema';

export interface Correction {
  job: StringJob;
  /** Null if the strings did not break. */
  brokenOn: string | null;
  endFeel: Feel | null;
}

function changeStringing(
  ledger: Ledger,
  index: number,
  changes: Partial<Stringing>,
): Ledger {
  return ledger.map((stringing, currentIndex) =>
    currentIndex === index ? {...stringing, ...changes} : stringing,
  );
}

/** Whether the stringing before `index` ended only because the one at `index` replaced it. */
function hasReplacedPrevious(ledger: Ledger, index: number): boolean {
  return (
    index > 0 &&
    ledger[index - 1].endReason === 'restrung' &&
    ledger[index - 1].endedOn === ledger[index].strungOn
  );
}

export function createStringing(
  job: StringJob,
  identity: Pick<Stringing, 'id' | 'frameId' | 'updatedAt'>,
): Stringing {
  return {...identity, ...job, endedOn: null, endReason: null, endFeel: null};
}

/** `endFeel` rates the previous stringing. A broken one keeps its end day and reason. */
export function addStringing(
  ledger: Ledger,
  stringing: Stringing,
  endFeel: Feel | null,
): Ledger {
  const previous = ledger.at(-1);
  if (previous === undefined) {
    return [stringing];
  }
  const closedLedger = changeStringing(ledger, ledger.length - 1, {
    endedOn: previous.endedOn ?? stringing.strungOn,
    endReason: previous.endReason ?? 'restrung',
    endFeel: endFeel ?? previous.endFeel,
  });
  return [...closedLedger, stringing];
}

export function flagBroken(ledger: Ledger, today: string): Ledger {
  const openStringing = findOpenStringing(ledger);
  if (openStringing === undefined) {
    return ledger;
  }
  return changeStringing(ledger, ledger.length - 1, {
    endedOn: getLaterDay(today, openStringing.strungOn),
    endReason: 'broken',
  });
}

function getCorrectedEnd(
  ledger: Ledger,
  index: number,
  brokenOn: string | null,
): Pick<Stringing, 'endedOn' | 'endReason'> {
  if (brokenOn !== null) {
    return {endedOn: brokenOn, endReason: 'broken'};
  }
  const {endedOn, endReason} = ledger[index];
  if (endReason !== 'broken') {
    return {endedOn, endReason};
  }
  const next = ledger.at(index + 1);
  return next
    ? {endedOn: next.strungOn, endReason: 'restrung'}
    : {endedOn: null, endReason: null};
}

/** The end of the stringing that this one replaced follows its corrected `strungOn`. */
export function correctStringing(
  ledger: Ledger,
  stringingId: string,
  {job, brokenOn, endFeel}: Correction,
): Ledger {
  const index = ledger.findIndex(({id}) => id === stringingId);
  if (index === -1) {
    return ledger;
  }
  const corrected = changeStringing(ledger, index, {
    ...job,
    ...getCorrectedEnd(ledger, index, brokenOn),
    endFeel,
  });
  return hasReplacedPrevious(ledger, index)
    ? changeStringing(corrected, index - 1, {endedOn: job.strungOn})
    : corrected;
}

/** The restring is taken not to have happened: the stringing that it replaced inherits its end. */
export function deleteStringing(ledger: Ledger, stringingId: string): Ledger {
  const index = ledger.findIndex(({id}) => id === stringingId);
  const remaining = ledger.filter(({id}) => id !== stringingId);
  if (!hasReplacedPrevious(ledger, index)) {
    return remaining;
  }
  const {endedOn, endReason} = ledger[index];
  return changeStringing(remaining, index - 1, {endedOn, endReason});
}

/** Makes the result of an edit storable: consistent, with a new `updatedAt` on each changed record. */
export function commitLedger(
  previous: Ledger,
  edited: Ledger,
  nowMs: number,
): Ledger {
  const previousById = new Map(previous.map(record => [record.id, record]));
  const stamped = repairLedger(edited).map(stringing => {
    const stored = previousById.get(stringing.id);
    if (stored && isDeepEqual(stored, stringing)) {
      return stored;
    }
    const {updatedAt} = stored ?? stringing;
    return {...stringing, updatedAt: getNextUpdatedAt(updatedAt, nowMs)};
  });
  // `updatedAt` orders stringings of the same day.
  return repairLedger(stamped);
}
