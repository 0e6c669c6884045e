import {useEffect} from 'react';
import {getExportDirectory} from 'data/export/exportFiles';
import {useAppStore} from 'data/hooks';
import {
  deleteUnusedNarrationFiles,
  subscribeToReleasedNarrations,
} from 'data/narration/narrationFiles';
import {useServices} from 'services/ServicesContext';

/**
 * Deletes earlier exports at launch, when no share target still reads them, and audio that is no
 * longer used. A failure is ignored, because the next launch tries again.
 */
export function useMediaCleanup(): void {
  const {fileStore} = useServices();
  const store = useAppStore();
  useEffect(() => {
    void Promise.allSettled([
      fileStore.deletePath(getExportDirectory(fileStore)),
      store.dispatch(deleteUnusedNarrationFiles()),
    ]);
    return subscribeToReleasedNarrations(store, playId => {
      store.dispatch(deleteUnusedNarrationFiles(playId)).catch(() => {});
    });
  }, [fileStore, store]);
}
