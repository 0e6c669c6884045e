import type {AppThunk} from 'data/store';
import {
  getTotalSizeBytes,
  groupIntoGenerations,
  type Generation,
} from 'domain/backup/generations';
import type {BackupStore} from 'services/BackupStore';
import {backupStoreChecked, type BackupProblem} from './backupSlice';
import {selectHasNoContent} from './selectors';

/** How far apart the clocks of two correctly set devices can be. */
const MAX_CLOCK_SKEW_MS = 3_600_000;

/** A backup dated in the future was made under a wrong clock, and may be older than the others. */
function findNewestGeneration(generations: Generation[]): Generation | null {
  const latestTimeMs = Date.now() + MAX_CLOCK_SKEW_MS;
  return (
    generations.find(({createdAtMs}) => createdAtMs <= latestTimeMs) ??
    generations.at(0) ??
    null
  );
}

export async function findStoreProblem(
  backupStore: BackupStore,
): Promise<BackupProblem | null> {
  const status = await backupStore.getStatus();
  if (status !== 'available') {
    return status;
  }
  const {quotaBytes} = backupStore;
  const isOverQuota =
    quotaBytes !== null &&
    getTotalSizeBytes(await backupStore.listFiles()) > quotaBytes;
  return isOverQuota ? 'overQuota' : null;
}

/** Updates the problem that Settings shows. A failed query leaves it as it is. */
export function checkBackupStore(): AppThunk<Promise<void>> {
  return (dispatch, _getState, {services}) =>
    findStoreProblem(services.backupStore).then(
      problem => void dispatch(backupStoreChecked(problem)),
      () => undefined,
    );
}

/** Resolves with the backups that can be restored, newest first. A rejection means unknown. */
export function listGenerations(): AppThunk<Promise<Generation[]>> {
  return async (_dispatch, _getState, {services}) =>
    groupIntoGenerations(await services.backupStore.listFiles()).filter(
      generation => generation.isComplete,
    );
}

/** Resolves with the newest backup while this is a fresh install, and otherwise with null. */
export function findRestoreOffer(): AppThunk<Promise<Generation | null>> {
  return async (dispatch, getState) => {
    const isFreshInstall = (): boolean => {
      const {installationId, isRestoreOfferDeclined} = getState().settings;
      return (
        installationId === null &&
        !isRestoreOfferDeclined &&
        selectHasNoContent(getState())
      );
    };
    if (!isFreshInstall()) {
      return null;
    }
    const generations = await dispatch(listGenerations()).catch(() => []);
    // The listing can take long enough for the user to start a play.
    return isFreshInstall() ? findNewestGeneration(generations) : null;
  };
}
