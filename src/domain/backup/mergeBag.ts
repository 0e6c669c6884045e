import {repairLedger} from '../bag/repairLedger';
import type {FrameRecord, Stringing} from '../bag/schema';
import {isDeepEqual} from '../isDeepEqual';
import type {FlatBag} from './backupFormat';
import {keepNewestById} from './parseRecords';

export function flattenBag(records: FrameRecord[]): FlatBag {
  return {
    frames: records.map(record => record.frame),
    stringings: records.flatMap(record => record.stringings),
  };
}

/**
 * Returns the union of both bags by id, with each ledger repaired. The newer `updatedAt` wins, and
 * the local record on a tie. A local record that does not change keeps its identity.
 */
export function mergeBag(
  localRecords: FrameRecord[],
  imported: FlatBag,
): FrameRecord[] {
  const local = flattenBag(localRecords);
  const frames = keepNewestById([...local.frames, ...imported.frames]);
  const ledgers = new Map(frames.map(({id}) => [id, [] as Stringing[]]));
  const stringings = [...local.stringings, ...imported.stringings].filter(
    ({frameId}) => ledgers.has(frameId),
  );
  for (const stringing of keepNewestById(stringings)) {
    ledgers.get(stringing.frameId)?.push(stringing);
  }

  return frames.map(frame => {
    const merged = {
      frame,
      stringings: repairLedger(ledgers.get(frame.id) ?? []),
    };
    const localRecord = localRecords.find(
      record => record.frame.id === frame.id,
    );
    return localRecord && isDeepEqual(localRecord, merged)
      ? localRecord
      : merged;
  });
}
