import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {translate} from 'i18n';
import {ImportDialog} from '../ImportDialog';
import {ImportFailureDialog} from '../ImportFailureDialog';
import {ImportProgress} from '../ImportProgress';
import {LinkedPlayCard} from './LinkedPlayCard';
import {useLinkImportViewModel} from './useLinkImportViewModel';

interface LinkImportDialogProps {
  shareId: string;
  onClose: () => void;
}

export function LinkImportDialog({
  shareId,
  onClose,
}: LinkImportDialogProps): ReactElement {
  const {state, startImport, retry} = useLinkImportViewModel(shareId, onClose);
  const cancelButton = (
    <Button
      variant="secondary"
      label={translate('common.cancel')}
      disabled={state.step === 'importing'}
      onPress={onClose}
    />
  );

  switch (state.step) {
    case 'loading':
      return (
        <ImportDialog
          icon="link-variant"
          title={translate('backup.import.link.opening')}
          onClose={onClose}>
          <ImportProgress
            label={translate('backup.import.link.opening')}
            fraction={0}
          />
          {cancelButton}
        </ImportDialog>
      );
    case 'confirming':
    case 'importing':
      return (
        <ImportDialog
          icon="link-variant"
          title={translate('backup.import.playsQuestion', {count: 1})}
          onClose={onClose}>
          <LinkedPlayCard {...state.link} />
          {state.isCopy && (
            <Notice message={translate('backup.import.link.copyNote')} />
          )}
          <Button
            label={translate('backup.import.label')}
            isBusy={state.step === 'importing'}
            onPress={startImport}
          />
          {cancelButton}
        </ImportDialog>
      );
    case 'failed':
      return (
        <ImportFailureDialog
          error={state.error}
          onRetry={retry}
          onClose={onClose}
        />
      );
  }
}
