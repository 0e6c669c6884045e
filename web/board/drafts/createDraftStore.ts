import {configureStore, type Store} from '@reduxjs/toolkit';
import {
  playPurged,
  playsSaved,
  playsSlice,
  type PlaysState,
} from 'data/plays/playsSlice';
import {
  decodeRow,
  encodeRow,
  getRowIds,
  getRowKey,
} from 'data/storage/rowFormat';
import {playTable} from 'data/storage/rowTables';
import {normalizePlay} from 'domain/play/normalizePlay';
import type {Play} from 'domain/play/types';
import {
  draftFoundUnreadable,
  storageStatusSlice,
  writeErrorChanged,
} from './storageStatusSlice';

export interface DraftState {
  plays: PlaysState;
  storageStatus: ReturnType<typeof storageStatusSlice.reducer>;
}

/**
 * Returns a store whose plays are mirrored in localStorage, one row per draft, so that no tab or
 * draft overwrites another. An unreadable row is reported and left in place.
 */
export function createDraftStore(): Store<DraftState> {
  const store = configureStore({
    reducer: {
      plays: playsSlice.reducer,
      storageStatus: storageStatusSlice.reducer,
    },
  });
  /** What localStorage holds, by play id. Plays are immutable, so a change is a new reference. */
  const storedPlays = new Map<string, Play>();

  function loadRows(keys: string[]): void {
    for (const playId of getRowIds(playTable, keys)) {
      const text = localStorage.getItem(getRowKey(playTable, playId));
      if (text === null) {
        storedPlays.delete(playId);
        store.dispatch(playPurged(playId));
        continue;
      }
      try {
        const play = normalizePlay(decodeRow(playTable, text));
        storedPlays.set(playId, play);
        store.dispatch(playsSaved([play]));
      } catch {
        store.dispatch(draftFoundUnreadable());
      }
    }
  }

  function writeChangedRows(): void {
    const {documents} = store.getState().plays;
    for (const playId of storedPlays.keys()) {
      if (!documents[playId]) {
        localStorage.removeItem(getRowKey(playTable, playId));
        storedPlays.delete(playId);
      }
    }
    for (const play of Object.values(documents)) {
      if (storedPlays.get(play.id) !== play) {
        localStorage.setItem(getRowKey(playTable, play.id), encodeRow(play));
        storedPlays.set(play.id, play);
      }
    }
  }

  /** localStorage throws when it is full or blocked. A failed write is retried with the next change. */
  function runStorageOperation(operation: () => void): void {
    let hasWriteError = false;
    try {
      operation();
    } catch {
      hasWriteError = true;
    }
    if (hasWriteError !== store.getState().storageStatus.hasWriteError) {
      store.dispatch(writeErrorChanged(hasWriteError));
    }
  }

  runStorageOperation(() => loadRows(Object.keys(localStorage)));
  store.subscribe(() => runStorageOperation(writeChangedRows));
  // Fires for changes that other tabs make.
  addEventListener('storage', ({key}) => loadRows(key === null ? [] : [key]));
  return store;
}
