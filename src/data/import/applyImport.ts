import {frameRecordsSaved} from 'data/bag/bagSlice';
import {settingsChanged} from 'data/settings/settingsSlice';
import {trackEvent} from 'data/stats';
import {splitIntoBatches} from 'data/storage/batches';
import type {AppThunk} from 'data/store';
import type {FlatBag} from 'domain/backup/backupFormat';
import type {Generation} from 'domain/backup/generations';
import {mergeBag} from 'domain/backup/mergeBag';
import {createImportedCopy} from 'domain/backup/mergePlay';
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
  return async dispatch => {
    const batches = splitIntoBatches(
      plays.filter(entry => !isSkipped(entry)).map(({play}) => play),
      BATCH_PLAY_COUNT,
    );
    let added = 0;
    let updated = 0;
    for (const [batchIndex, batch] of batches.entries()) {
      // A local play may have changed since the plan was made.
      const entries = (
        await dispatch(classifyPlays(batch, copyTitleSuffix))
      ).filter(entry => !isSkipped(entry));
      const savedPlays = entries.map(({play, relation}) =>
        keepsBoth && relation === 'conflict'
          ? createImportedCopy(play, copyTitleSuffix)
          : play,
      );
      await dispatch(saveImportedPlays(savedPlays));

      const addedCount = keepsBoth
        ? countPlays(entries, 'new', 'conflict')
        : countPlays(entries, 'new');
      added += addedCount;
      updated += entries.length - addedCount;
      onProgress((batchIndex + 1) / batches.length);
    }
    return {added, updated, skipped: plays.length - added - updated};
  };
}

function importBag(bag: FlatBag): AppThunk<ImportCounts> {
  return (dispatch, getState) => {
    const localBag = getState().bag;
    const changedRecords = mergeBag(Object.values(localBag), bag).filter(
      record => record !== localBag[record.frame.id],
    );
    dispatch(frameRecordsSaved(changedRecords));
    const changedIds = changedRecords.map(({frame}) => frame.id);
    const updated = changedIds.filter(id => id in localBag).length;
    const skipped = bag.frames.filter(({id}) => !changedIds.includes(id));
    return {
      added: changedIds.length - updated,
      updated,
      skipped: skipped.length,
    };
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
      ? dispatch(importBag(bag))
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
