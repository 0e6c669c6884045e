import type {Stringing} from './schema';

/** Sorts after every calendar day. */
const OPEN_END = '9999-99-99';

/**
 * Among stringings of one day, the one that lasted longest is the latest. A broken one sorts after
 * a restrung one, because a restrung one always has a successor.
 */
function getSortKey(stringing: Stringing): string {
  const {strungOn, endedOn, endReason, updatedAt, id} = stringing;
  const reasonRank = endReason === 'broken' ? 1 : 0;
  return [strungOn, endedOn ?? OPEN_END, reasonRank, updatedAt, id].join(' ');
}

function sortLedger(stringings: readonly Stringing[]): Stringing[] {
  return stringings
    .map(stringing => ({stringing, key: getSortKey(stringing)}))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({stringing}) => stringing);
}

function getRepairedEndDay(
  {strungOn, endedOn}: Stringing,
  next: Stringing | undefined,
): string | null {
  if (next && (endedOn === null || endedOn > next.strungOn)) {
    return next.strungOn;
  }
  return endedOn !== null && endedOn < strungOn ? strungOn : endedOn;
}

function repairEnd(
  stringing: Stringing,
  next: Stringing | undefined,
): Stringing {
  const endedOn = getRepairedEndDay(stringing, next);
  const isOpen = endedOn === null;
  const endReason = isOpen ? null : (stringing.endReason ?? 'restrung');
  const endFeel = isOpen ? null : stringing.endFeel;
  const isUnchanged =
    endedOn === stringing.endedOn &&
    endReason === stringing.endReason &&
    endFeel === stringing.endFeel;
  return isUnchanged ? stringing : {...stringing, endedOn, endReason, endFeel};
}

/**
 * Returns one frame's stringings oldest first, with only the last one open, no overlap and no
 * negative lifespan. Only end fields change, and a record that needs no repair keeps its identity.
 * The result does not depend on the order of `stringings`, whose ids must be unique.
 */
export function repairLedger(stringings: readonly Stringing[]): Stringing[] {
  const sorted = sortLedger(stringings);
  // The second sort is needed because a repaired end changes a sort key.
  return sortLedger(
    sorted.map((stringing, index) => repairEnd(stringing, sorted[index + 1])),
  );
}
