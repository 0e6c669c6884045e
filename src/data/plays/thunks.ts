import type {Play} from 'domain/play/types';
import {playTable} from 'data/storage/rowTables';
import type {AppThunk} from 'data/store';
import {
  playDeletionChanged,
  playFoundUnreadable,
  playOpened,
  playPurged,
} from './playsSlice';

const pendingPurgeTimers = new Map<string, ReturnType<typeof setTimeout>>();

/**
 * Resolves with the current revision of each play, by id, without keeping it in the store. A play
 * that is missing or corrupt is left out and leaves the playbook. Rejects on a storage error.
 */
export function readPlays(
  playIds: string[],
): AppThunk<Promise<Map<string, Play>>> {
  return async (dispatch, getState, {rowStorage}) => {
    const storedIds = playIds.filter(
      playId => !getState().plays.documents[playId],
    );
    const storedPlays = await rowStorage.reader.readRows(playTable, storedIds);
    const plays = new Map<string, Play>();
    for (const playId of playIds) {
      const play = getState().plays.documents[playId] ?? storedPlays[playId];
      if (play) {
        plays.set(playId, play);
      } else {
        dispatch(playFoundUnreadable(playId));
      }
    }
    return plays;
  };
}

/** Makes the play editable; resolves with false when it is missing or corrupt. */
export function openPlay(playId: string): AppThunk<Promise<boolean>> {
  return async dispatch => {
    const play = (await dispatch(readPlays([playId]))).get(playId);
    if (play) {
      dispatch(playOpened(play));
    }
    return play !== undefined;
  };
}

/** Hides the play at once and removes it for good after `undoWindowMs`. */
export function deletePlay(playId: string, undoWindowMs: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(playDeletionChanged({playId, deleted: true}));
    clearTimeout(pendingPurgeTimers.get(playId));
    const timer = setTimeout(() => {
      pendingPurgeTimers.delete(playId);
      // An undo or an import may have brought the play back.
      if (getState().plays.summaries[playId]?.deleted) {
        dispatch(playPurged(playId));
      }
    }, undoWindowMs);
    pendingPurgeTimers.set(playId, timer);
  };
}
