import type {AppThunk} from 'data/store';
import type {FlatBag} from 'domain/backup/backupFormat';
import {ImportError} from 'domain/backup/ImportError';
import type {InvalidRecord} from 'domain/backup/InvalidRecord';
import type {PlayRelation} from 'domain/backup/mergePlay';
import type {FrameRecord} from 'domain/bag/schema';
import {createBatchMapper, type ProgressOptions} from './createBatchMapper';
import {classifyPlays, type ClassifiedPlay} from './localPlays';
import {readBackupSource, type BackupSource} from './readBackupSource';
import {validateRecords} from './validateRecords';

/** What an import would do. Making a plan changes no play and no frame. */
export interface ImportPlan {
  source: BackupSource;
  /** Appended to the title of a play that is imported beside its local version. */
  copyTitleSuffix: string;
  plays: ClassifiedPlay[];
  bag: FlatBag;
  /** The device's bag when the plan was made. */
  localFrameRecords: FrameRecord[];
  /** True for a file with plays whose frames are all unknown to a device that has its own. */
  isForeignBag: boolean;
  invalidRecords: InvalidRecord[];
}

export interface PlanOptions extends ProgressOptions {
  copyTitleSuffix: string;
}

export function countPlays(
  plays: ClassifiedPlay[],
  ...relations: PlayRelation[]
): number {
  return plays.filter(({relation}) => relations.includes(relation)).length;
}

/** Reads and validates `source`. Rejects with `ImportError` when there is nothing to import. */
export function planImport(
  source: BackupSource,
  options: PlanOptions,
): AppThunk<Promise<ImportPlan>> {
  return async (dispatch, getState, {services}) => {
    const {copyTitleSuffix} = options;
    const lists = await readBackupSource(source, services);
    // Each play is passed over twice: to validate it and to classify it.
    const mapInBatches = createBatchMapper(
      2 * lists.plays.length + lists.frames.length + lists.stringings.length,
      options,
    );
    const localFrameRecords = Object.values(getState().bag);
    const localFrameIds = localFrameRecords.map(({frame}) => frame.id);
    const {
      plays: validPlays,
      bag,
      invalidRecords,
    } = await validateRecords(lists, localFrameIds, mapInBatches);
    const plays = await mapInBatches(validPlays, batch =>
      dispatch(classifyPlays(batch, copyTitleSuffix)),
    );
    if (plays.length === 0 && bag.frames.length === 0) {
      throw new ImportError(
        invalidRecords.length > 0 ? 'unreadableFile' : 'emptyFile',
        `No play or frame is valid; ${invalidRecords.length} records are invalid.`,
        invalidRecords[0],
      );
    }
    const isForeignBag =
      source.kind === 'file' &&
      plays.length > 0 &&
      localFrameIds.length > 0 &&
      !bag.frames.some(({id}) => localFrameIds.includes(id));
    return {
      source,
      copyTitleSuffix,
      plays,
      bag,
      localFrameRecords,
      isForeignBag,
      invalidRecords,
    };
  };
}
