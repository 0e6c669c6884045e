import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import type {BackupSource} from 'data/import/readBackupSource';
import {translate} from 'i18n';
import {ImportDialog} from '../ImportDialog';
import {ImportFailureDialog} from '../ImportFailureDialog';
import {ImportProgress} from '../ImportProgress';
import {ConfirmStep} from './ConfirmStep';
import {ResultStep} from './ResultStep';
import {useFileImportViewModel} from './useFileImportViewModel';

interface FileImportDialogProps {
  source: BackupSource;
  onClose: () => void;
}

/** The dialog stays open during the writes, so that their result is seen. */
function ignoreDismissal(): void {}

export function FileImportDialog({
  source,
  onClose,
}: FileImportDialogProps): ReactElement {
  const {state, startImport} = useFileImportViewModel(source);
  switch (state.step) {
    case 'reading':
      return (
        <ImportDialog
          icon="file-search-outline"
          title={translate('backup.import.reading')}
          onClose={onClose}>
          <ImportProgress
            label={translate('backup.import.reading')}
            fraction={state.fraction}
          />
          <Button
            variant="secondary"
            label={translate('common.cancel')}
            onPress={onClose}
          />
        </ImportDialog>
      );
    case 'confirming':
      return (
        <ConfirmStep
          plan={state.plan}
          onConfirm={choices => startImport(state.plan, choices)}
          onClose={onClose}
        />
      );
    case 'importing':
      return (
        <ImportDialog
          icon="tray-arrow-down"
          title={translate('backup.import.importing')}
          message={translate('backup.import.keepOpen')}
          onClose={ignoreDismissal}>
          <ImportProgress
            label={translate('backup.import.importing')}
            fraction={state.fraction}
          />
        </ImportDialog>
      );
    case 'done':
      return <ResultStep result={state.result} onClose={onClose} />;
    case 'failed':
      return (
        <ImportFailureDialog
          error={state.error}
          onRetry={state.retry}
          onClose={onClose}
        />
      );
  }
}
