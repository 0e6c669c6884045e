import dayjs from 'dayjs';
import {getTotalSizeBytes, type Generation} from './generations';

const RETAINED_DAY_COUNT = 7;
const RETAINED_MONTH_COUNT = 3;

export interface RetentionOptions {
  /** The generation that was just written. It is always kept. */
  current: Pick<Generation, 'installationId' | 'createdAtMs'>;
  /** For each other installation, the `createdAtMs` of its newest generation restored here. */
  restoredGenerations: Record<string, number>;
  quotaBytes: number | null;
}

function countRecords({playCount, frameCount}: Generation): number {
  return playCount + frameCount;
}

/**
 * Returns the last and the largest generation of each of the latest `periodCount` periods that
 * have one. The largest is the one from before an accidental delete.
 */
function selectPerPeriod(
  generations: Generation[],
  periodFormat: string,
  periodCount: number,
): Generation[] {
  const periods = new Map<string, {last: Generation; largest: Generation}>();
  for (const generation of generations) {
    const key = dayjs(generation.createdAtMs).format(periodFormat);
    const period = periods.get(key);
    if (period === undefined) {
      periods.set(key, {last: generation, largest: generation});
    } else if (countRecords(generation) > countRecords(period.largest)) {
      period.largest = generation;
    }
  }
  return [...periods.values()]
    .slice(0, periodCount)
    .flatMap(({last, largest}) => [last, largest]);
}

/** Returns the oldest `candidates` that free `excessBytes`, or none if all of them would not. */
function selectToFreeSpace(
  candidates: Generation[],
  excessBytes: number,
): Generation[] {
  const selected: Generation[] = [];
  for (const generation of [...candidates].reverse()) {
    if (getTotalSizeBytes(selected) < excessBytes) {
      selected.push(generation);
    }
  }
  return getTotalSizeBytes(selected) >= excessBytes ? selected : [];
}

/**
 * Returns the generations to delete from `generations`, which is sorted newest first. Another
 * installation's generation is deleted only to meet the quota, and only once it has been restored.
 */
export function findExpiredGenerations(
  generations: Generation[],
  {current, restoredGenerations, quotaBytes}: RetentionOptions,
): Generation[] {
  const isOwn = (generation: Generation): boolean =>
    generation.installationId === current.installationId;
  const isEarlierOwn = (generation: Generation): boolean =>
    isOwn(generation) && generation.createdAtMs !== current.createdAtMs;
  const isRestored = ({installationId, createdAtMs}: Generation): boolean =>
    createdAtMs <= (restoredGenerations[installationId] ?? -1);

  const ownComplete = generations.filter(isOwn).filter(own => own.isComplete);
  const retained = [
    ...selectPerPeriod(ownComplete, 'YYYY-MM-DD', RETAINED_DAY_COUNT),
    ...selectPerPeriod(ownComplete, 'YYYY-MM', RETAINED_MONTH_COUNT),
  ];
  const expired = generations.filter(
    generation => isEarlierOwn(generation) && !retained.includes(generation),
  );

  const remaining = generations.filter(
    generation => !expired.includes(generation),
  );
  const candidates = remaining.filter(generation =>
    isOwn(generation) ? isEarlierOwn(generation) : isRestored(generation),
  );
  const excessBytes = getTotalSizeBytes(remaining) - (quotaBytes ?? Infinity);
  return [...expired, ...selectToFreeSpace(candidates, excessBytes)];
}
