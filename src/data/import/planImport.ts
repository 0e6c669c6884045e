import {splitIntoBatches} from 'data/storage/batches';
import type {AppThunk} from 'data/store';
import type {FlatBag} from 'domain/backup/backupFormat';
import {ImportError} from 'domain/backup/ImportError';
import type {PlayRelation} from 'domain/backup/mergePlay';
import {
  keepNewestById,
  parseFrame,
  parsePlay,
  parseStringing,
} from 'domain/backup/parseRecords';
import {ServiceError} from 'services/ServiceError';
import {classifyPlays, type ClassifiedPlay} from './localPlays';
import {readBackupSource, type BackupSource} from './readBackupSource';

const BATCH_RECORD_COUNT = 50;

/** What an import would do. Making a plan changes no play and no frame. */
export interface ImportPlan {
  source: BackupSource;
  /** Appended to the title of a play that is imported beside its local version. */
  copyTitleSuffix: string;
  plays: ClassifiedPlay[];
  bag: FlatBag;
  /** True for a file with plays whose frames are all unknown to a device that has its own. */
  isForeignBag: boolean;
  unreadableCount: number;
}

export interface PlanOptions {
  copyTitleSuffix: string;
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export function countPlays(
  plays: ClassifiedPlay[],
  ...relations: PlayRelation[]
): number {
  return plays.filter(({relation}) => relations.includes(relation)).length;
}

/** Returns a function that maps items in batches, and lets the screen update between batches. */
function createBatchMapper(
  totalCount: number,
  {onProgress, signal}: PlanOptions,
) {
  let doneCount = 0;
  return async <Input, Output>(
    items: Input[],
    mapBatch: (batch: Input[]) => Output[] | Promise<Output[]>,
  ): Promise<Output[]> => {
    const results: Output[] = [];
    for (const batch of splitIntoBatches(items, BATCH_RECORD_COUNT)) {
      if (signal.aborted) {
        throw new ServiceError('cancelled', 'The import was cancelled.');
      }
      results.push(...(await mapBatch(batch)));
      doneCount += batch.length;
      onProgress(doneCount / totalCount);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
    return results;
  };
}

/** Reads and validates `source`. Rejects with `ImportError` when there is nothing to import. */
export function planImport(
  source: BackupSource,
  options: PlanOptions,
): AppThunk<Promise<ImportPlan>> {
  return async (dispatch, getState, {services}) => {
    const {copyTitleSuffix} = options;
    const lists = await readBackupSource(source, services);
    const recordCount =
      lists.plays.length + lists.frames.length + lists.stringings.length;
    // Each play is passed over twice: to validate it and to classify it.
    const mapInBatches = createBatchMapper(
      recordCount + lists.plays.length,
      options,
    );
    const parseAll = <Output>(
      values: unknown[],
      parse: (value: unknown) => Output | null,
    ): Promise<Output[]> =>
      mapInBatches(values, batch =>
        batch.map(parse).filter(record => record !== null),
      );

    const validPlays = await parseAll(lists.plays, parsePlay);
    const frames = await parseAll(lists.frames, parseFrame);
    const localFrameIds = Object.keys(getState().bag);
    const frameIds = new Set([...frames.map(({id}) => id), ...localFrameIds]);
    const stringings = (
      await parseAll(lists.stringings, parseStringing)
    ).filter(({frameId}) => frameIds.has(frameId));
    const unreadableCount =
      recordCount - validPlays.length - frames.length - stringings.length;

    const plays = await mapInBatches(
      keepNewestById(validPlays).filter(play => !play.deleted),
      batch => dispatch(classifyPlays(batch, copyTitleSuffix)),
    );
    if (plays.length === 0 && frames.length === 0) {
      throw new ImportError(
        unreadableCount > 0 ? 'unreadableFile' : 'emptyFile',
        `No play or frame is valid; ${unreadableCount} records are invalid.`,
      );
    }
    const bag = {frames: keepNewestById(frames), stringings};
    const isForeignBag =
      source.kind === 'file' &&
      plays.length > 0 &&
      localFrameIds.length > 0 &&
      !frames.some(({id}) => localFrameIds.includes(id));
    return {source, copyTitleSuffix, plays, bag, isForeignBag, unreadableCount};
  };
}
