import {playClosed, playsSaved} from 'data/plays';
import {flushStorage} from 'data/storage/thunks';
import type {AppThunk} from 'data/store';
import {ImportError} from 'domain/backup/ImportError';
import type {Play} from 'domain/play/types';

/** Resolves once every change so far is stored, and rejects with `ImportError` if one is not. */
export function waitUntilStored(): AppThunk<Promise<void>> {
  return async dispatch => {
    if (!(await dispatch(flushStorage()))) {
      throw new ImportError('storageFailed', 'Writing to storage failed.');
    }
  };
}

export function saveImportedPlays(plays: Play[]): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    // The undo history of a replaced play belongs to its previous content.
    const openPlayId = getState().plays.history?.playId;
    const replacedOpenPlay = plays.find(play => play.id === openPlayId);
    if (replacedOpenPlay) {
      dispatch(playClosed(replacedOpenPlay.id));
    }
    dispatch(playsSaved(plays));
    return dispatch(waitUntilStored());
  };
}
