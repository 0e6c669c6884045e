import {frameRecordsSaved} from 'data/bag/bagSlice';
import {playsReleased} from 'data/plays';
import {settingsChanged} from 'data/settings/settingsSlice';
import {trackEvent} from 'data/stats';
import {splitIntoBatches} from 'data/storage/batches';
import type {AppThunk} from 'data/store';
import type {FlatBag} from 'domain/backup/backupFormat';
import type {Generation} from 'domain/backup/generations';
import {mergeBag} from 'domain/backup/mergeBag';
import {createImportedCopy} from 'domain/backup/mergePlay';
import type {FrameRecord} from 'domain/bag/schema';
import {classifyPlays, type ClassifiedPlay} from './localPlays';
import {countPlays, type ImportPlan} from './planImport';
import {saveImportedPlays, waitUntilStored} from './saveImportedPlays';

/** Each batch copies the store's index of plays once, so smaller batches make a large import slow. */
const BATCH_PLAY_COUNT = 200;

export interface ImportChoices {
  /** On a conflict, adds the imported play as a copy instead of replacing the local one. */
  keepsBoth: boolean;
  includesBag: boolean;
}

export interface ImportCounts {
  added: number;
  updated: number;
  skipped: number;
}

export interface ImportResult {
  plays: ImportCounts;
  frames: ImportCounts;
  unreadableCount: number;
}

function isSkipped({relation}: ClassifiedPlay): boolean {
  return relation === 'duplicate' || relation === 'older';
}

function importPlays(
  {plays, copyTitleSuffix}: ImportPlan,
  keepsBoth: boolean,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<ImportCounts>> {
  return async (dispatch, getState) => {
    const batches = splitIntoBatches(
      plays.filter(entry => !isSkipped(entry)),
      BATCH_PLAY_COUNT,
    );
    const importedEntries: ClassifiedPlay[] = [];
    for (const [batchIndex, batch] of batches.entries()) {
      // A local play may have changed since the plan was made.
      const entries = await dispatch(
        classifyPlays(
          batch.map(({play}) => play),
          copyTitleSuffix,
        ),
      );
      const savedPlays = entries
        .filter(entry => !isSkipped(entry))
        .map(({play, relation}) =>
          keepsBoth && relation === 'conflict'
            ? createImportedCopy(play, copyTitleSuffix)
            : play,
        );
      const {documents} = getState().plays;
      await dispatch(saveImportedPlays(savedPlays));
      dispatch(playsReleased(savedPlays.filter(({id}) => !documents[id])));

      // A play that has become a duplicate came from an earlier attempt, so it counts as planned.
      importedEntries.push(
        ...entries.map((entry, index) =>
          entry.relation === 'duplicate' ? batch[index] : entry,
        ),
      );
      onProgress((batchIndex + 1) / batches.length);
    }
    const copyCount = keepsBoth ? countPlays(importedEntries, 'conflict') : 0;
    const added = countPlays(importedEntries, 'new') + copyCount;
    const updated =
      countPlays(importedEntries, 'newer', 'conflict') - copyCount;
    return {added, updated, skipped: plays.length - added - updated};
  };
}

function getChangedRecords(
  localRecords: FrameRecord[],
  bag: FlatBag,
): FrameRecord[] {
  return mergeBag(localRecords, bag).filter(
    record => !localRecords.includes(record),
  );
}

/** Counts against the plan's bag, so that a retry also reports the frames of an earlier attempt. */
function countFrames({bag, localFrameRecords}: ImportPlan): ImportCounts {
  const changedIds = getChangedRecords(localFrameRecords, bag).map(
    ({frame}) => frame.id,
  );
  const updated = localFrameRecords.filter(({frame}) =>
    changedIds.includes(frame.id),
  ).length;
  const skipped = bag.frames.filter(({id}) => !changedIds.includes(id)).length;
  return {added: changedIds.length - updated, updated, skipped};
}

function importBag(plan: ImportPlan): AppThunk<ImportCounts> {
  return (dispatch, getState) => {
    const localRecords = Object.values(getState().bag);
    dispatch(frameRecordsSaved(getChangedRecords(localRecords, plan.bag)));
    return countFrames(plan);
  };
}

function markRestored({installationId, createdAtMs}: Generation): AppThunk {
  return (dispatch, getState) => {
    const {restoredGenerations} = getState().settings;
    if (createdAtMs > (restoredGenerations[installationId] ?? -1)) {
      dispatch(
        settingsChanged({
          restoredGenerations: {
            ...restoredGenerations,
            [installationId]: createdAtMs,
          },
        }),
      );
    }
  };
}

/** Resolves after the last write. After a rejection, the same import can be repeated to complete it. */
export function applyImport(
  plan: ImportPlan,
  {keepsBoth, includesBag}: ImportChoices,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<ImportResult>> {
  return async dispatch => {
    const {source, bag} = plan;
    const unreadableCount = plan.invalidRecords.length;
    const plays = await dispatch(importPlays(plan, keepsBoth, onProgress));
    const frames = includesBag
      ? dispatch(importBag(plan))
      : {added: 0, updated: 0, skipped: bag.frames.length};
    await dispatch(waitUntilStored());

    const isWhole =
      unreadableCount === 0 && (includesBag || bag.frames.length === 0);
    if (source.kind === 'generation' && isWhole) {
      dispatch(markRestored(source.generation));
    }
    dispatch(trackEvent('backup_imported'));
    return {plays, frames, unreadableCount};
  };
}
