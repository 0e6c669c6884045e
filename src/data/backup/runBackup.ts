import dayjs from 'dayjs';
import {readPlays, selectPlaySummaries} from 'data/plays';
import {settingsChanged} from 'data/settings/settingsSlice';
import {splitIntoBatches} from 'data/storage/batches';
import {flushStorage} from 'data/storage/thunks';
import type {AppThunk} from 'data/store';
import {MAX_BACKUP_FILE_SIZE_BYTES} from 'domain/backup/backupFormat';
import {
  formatGenerationFileName,
  groupIntoGenerations,
  type GenerationLabel,
} from 'domain/backup/generations';
import {findExpiredGenerations} from 'domain/backup/retention';
import {createId} from 'domain/createId';
import {hasErrorCode} from 'services/ServiceError';
import {backupFinished, backupStarted, type BackupProblem} from './backupSlice';
import {findStoreProblem} from './backupStoreQueries';
import {hasContentChanged, selectHasNoContent} from './selectors';
import {writeBackupFiles} from './writeBackupFiles';

/** Small enough that a batch of the largest plays takes under one frame without a JIT. */
const VALIDATION_BATCH_PLAY_COUNT = 3;

export type BackupResult = 'saved' | 'empty' | 'running' | BackupProblem;

function getInstallationId(): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const installationId = getState().settings.installationId ?? createId();
    dispatch(settingsChanged({installationId}));
    await dispatch(flushStorage());
    return installationId;
  };
}

/** Adds a generation to the backup store. Its file names are new, so nothing is overwritten. */
function saveGeneration(): AppThunk<Promise<GenerationLabel>> {
  return async (dispatch, _getState, {services: {backupStore, fileStore}}) => {
    const installationId = await dispatch(getInstallationId());
    const createdAtMs = Date.now();
    const directory = `${fileStore.cacheDirectory}/backup-staging`;
    try {
      const {paths, ...counts} = await dispatch(
        writeBackupFiles({
          getPath: fileIndex => `${directory}/${fileIndex}`,
          maxFileSizeBytes: MAX_BACKUP_FILE_SIZE_BYTES,
        }),
      );
      const {deviceName} = backupStore;
      const label = {installationId, deviceName, createdAtMs, ...counts};
      for (const [fileIndex, path] of paths.entries()) {
        await backupStore.saveFile(
          path,
          formatGenerationFileName(label, fileIndex, paths.length),
        );
      }
      return label;
    } finally {
      await fileStore.deletePath(directory);
    }
  };
}

/** Reads every play through the full schema, which reports each corrupt row. */
function validateStoredPlays(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const playIds = selectPlaySummaries(getState()).map(({id}) => id);
    for (const ids of splitIntoBatches(playIds, VALIDATION_BATCH_PLAY_COUNT)) {
      await dispatch(readPlays(ids));
    }
  };
}

function deleteExpiredGenerations(
  current: GenerationLabel,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services: {backupStore}, rowStorage}) => {
    const expired = findExpiredGenerations(
      groupIntoGenerations(await backupStore.listFiles()),
      {
        current,
        restoredGenerations: getState().settings.restoredGenerations,
        quotaBytes: backupStore.quotaBytes,
      },
    );
    // A backup checks only outlines. Validating here, about once a day, finds any other corrupt play.
    if (
      expired.some(
        ({createdAtMs}) =>
          !dayjs(createdAtMs).isSame(current.createdAtMs, 'day'),
      )
    ) {
      await dispatch(validateStoredPlays());
    }
    // An earlier generation may hold the only good copy of a corrupt row.
    if (rowStorage.getStatus().corruptKeys.length > 0) {
      return;
    }
    for (const fileName of expired.flatMap(({fileNames}) => fileNames)) {
      await backupStore.deleteFile(fileName);
    }
  };
}

function backUpContent(): AppThunk<Promise<BackupProblem | null>> {
  return async (dispatch, getState, {services: {backupStore}}) => {
    // A full account accepts a write but never uploads it, and pruning would delete what it has.
    const status = await backupStore.getStatus();
    if (status !== 'available') {
      return status;
    }
    const stateAtStart = getState();
    const label = await dispatch(saveGeneration());
    dispatch(
      settingsChanged({
        lastBackupAt: new Date(label.createdAtMs).toISOString(),
        isBackupDue: hasContentChanged(stateAtStart, getState()),
      }),
    );
    // The backup is saved whether or not this succeeds, and the next one prunes again.
    return dispatch(deleteExpiredGenerations(label))
      .then(() => findStoreProblem(backupStore))
      .catch(() => null);
  };
}

/** Backs up the plays and the bag, unless there are none or a backup is running. Never rejects. */
export function runBackup(): AppThunk<Promise<BackupResult>> {
  return async (dispatch, getState) => {
    if (getState().backup.isRunning) {
      return 'running';
    }
    if (selectHasNoContent(getState())) {
      return 'empty';
    }
    dispatch(backupStarted());
    const problem = await dispatch(backUpContent()).catch(error =>
      hasErrorCode(error, 'diskFull') ? 'diskFull' : 'failed',
    );
    dispatch(backupFinished(problem));
    return problem ?? 'saved';
  };
}
