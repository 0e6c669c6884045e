import {useCallback} from 'react';
import {useOpenOverlay} from 'components/Overlay';
import {useShowToast} from 'components/Toast';
import type {OpenedUrl} from 'data/import/parseOpenedUrl';
import type {BackupSource} from 'data/import/readBackupSource';
import {translate} from 'i18n';
import {useServices} from 'services/ServicesContext';
import {FileImportDialog} from './FileImportDialog';
import {LinkImportDialog} from './LinkImportDialog';

/** Returns a function that reads `source` and asks whether to import it. */
export function useOpenImport(): (source: BackupSource | OpenedUrl) => void {
  const openOverlay = useOpenOverlay();
  return useCallback(
    source =>
      openOverlay(close =>
        source.kind === 'link' ? (
          <LinkImportDialog shareId={source.shareId} onClose={close} />
        ) : (
          <FileImportDialog source={source} onClose={close} />
        ),
      ),
    [openOverlay],
  );
}

/** Returns a function that opens the document picker and imports the chosen file. */
export function usePickAndImport(): () => void {
  const {fileStore} = useServices();
  const openImport = useOpenImport();
  const showToast = useShowToast();
  return () =>
    void fileStore.pickDocument().then(
      url => url !== null && openImport({kind: 'file', url}),
      () => showToast({message: translate('backup.import.pickerFailed')}),
    );
}
