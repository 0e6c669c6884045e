import {getRowKey} from 'data/storage/rowFormat';
import {narrationTable, playTable} from 'data/storage/rowTables';
import {flushStorage} from 'data/storage/thunks';
import type {AppStore, AppThunk} from 'data/store';
import type {FileStore} from 'services/FileStore';

export function getNarrationDirectory({documentDirectory}: FileStore): string {
  return `${documentDirectory}/narrations`;
}

export function getNarrationPath(
  fileStore: FileStore,
  fileName: string,
): string {
  return `${getNarrationDirectory(fileStore)}/${fileName}`;
}

/** The name starts with the play id, so that a file can be traced to its play without its row. */
export function createNarrationFileName(
  playId: string,
  narrationId: string,
  extension: string,
): string {
  return [playId, narrationId, extension].join('.');
}

/**
 * Deletes the audio of purged plays and of replaced recordings, for `onlyPlayId` or for all plays.
 * The audio of a play without a readable narration row stays for as long as the play does.
 */
export function deleteUnusedNarrationFiles(
  onlyPlayId?: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services: {fileStore}, rowStorage}) => {
    const fileNames = await fileStore.listFileNames(
      getNarrationDirectory(fileStore),
    );
    const {narrations, plays} = getState();
    const {corruptKeys} = rowStorage.getStatus();
    const unusedNames = fileNames.filter(fileName => {
      const [playId] = fileName.split('.');
      const hasCorruptRow = [playTable, narrationTable].some(table =>
        corruptKeys.includes(getRowKey(table, playId)),
      );
      if (hasCorruptRow || playId !== (onlyPlayId ?? playId)) {
        return false;
      }
      return narrations[playId]
        ? narrations[playId].fileName !== fileName
        : plays.summaries[playId] === undefined;
    });
    // Until this state is stored, a stored row may still refer to one of the files.
    if (unusedNames.length > 0 && (await dispatch(flushStorage()))) {
      await Promise.all(
        unusedNames.map(fileName =>
          fileStore.deletePath(getNarrationPath(fileStore, fileName)),
        ),
      );
    }
  };
}

/** Calls `listener` for each play whose narration is replaced or removed. Returns the unsubscribe function. */
export function subscribeToReleasedNarrations(
  store: AppStore,
  listener: (playId: string) => void,
): () => void {
  let previous = store.getState().narrations;
  return store.subscribe(() => {
    const current = store.getState().narrations;
    if (current !== previous) {
      const playIds = Object.keys(previous).filter(
        playId => current[playId] !== previous[playId],
      );
      previous = current;
      playIds.forEach(listener);
    }
  });
}
