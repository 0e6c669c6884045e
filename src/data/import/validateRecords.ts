import type {FlatBag} from 'domain/backup/backupFormat';
import {InvalidRecord} from 'domain/backup/InvalidRecord';
import type {RecordLists} from 'domain/backup/parseBackupFile';
import {
  keepNewestById,
  parseFrame,
  parsePlay,
  parseStringing,
  type VersionedRecord,
} from 'domain/backup/parseRecords';
import type {Play} from 'domain/play/types';
import type {BatchMapper} from './createBatchMapper';

interface ValidatedRecords {
  plays: Play[];
  bag: FlatBag;
  invalidRecords: InvalidRecord[];
}

/** Separates valid records from invalid ones. The valid ones have unique ids, and no play is deleted. */
export async function validateRecords(
  lists: RecordLists,
  localFrameIds: string[],
  mapInBatches: BatchMapper,
): Promise<ValidatedRecords> {
  const invalidRecords: InvalidRecord[] = [];

  async function parseList<Output extends VersionedRecord>(
    values: unknown[],
    parse: (value: unknown) => Output | InvalidRecord,
  ): Promise<Output[]> {
    const records: Output[] = [];
    for (const result of await mapInBatches(values, batch =>
      batch.map(parse),
    )) {
      if (result instanceof InvalidRecord) {
        invalidRecords.push(result);
      } else {
        records.push(result);
      }
    }
    return keepNewestById(records);
  }

  const plays = await parseList(lists.plays, parsePlay);
  const frames = await parseList(lists.frames, parseFrame);
  const frameIds = new Set([...frames.map(({id}) => id), ...localFrameIds]);
  const stringings = await parseList(lists.stringings, value =>
    parseStringing(value, frameIds),
  );
  return {
    plays: plays.filter(play => !play.deleted),
    bag: {frames, stringings},
    invalidRecords,
  };
}
