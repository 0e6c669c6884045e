import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import type {IconName} from 'components/Icon';
import type {ImportFailure} from 'domain/backup/ImportError';
import {translate} from 'i18n';
import {ImportDialog} from '../ImportDialog';

type Failure = ImportFailure | 'offline';

const FAILURE_ICONS: Record<Failure, IconName> = {
  unreadableFile: 'file-alert-outline',
  wrongEncoding: 'file-alert-outline',
  fileTooLarge: 'file-alert-outline',
  emptyFile: 'file-outline',
  newerVersion: 'update',
  downloadFailed: 'cloud-off-outline',
  storageFailed: 'content-save-alert-outline',
  linkNotFound: 'link-variant-off',
  linkUnreachable: 'cloud-off-outline',
  offline: 'wifi-off',
  unreadableLink: 'link-variant-off',
};

const RETRYABLE_FAILURES: Failure[] = [
  'downloadFailed',
  'storageFailed',
  'linkUnreachable',
  'offline',
];

interface ImportFailureDialogProps {
  failure: Failure;
  onRetry: () => void;
  onClose: () => void;
}

export function ImportFailureDialog({
  failure,
  onRetry,
  onClose,
}: ImportFailureDialogProps): ReactElement {
  return (
    <ImportDialog
      icon={FAILURE_ICONS[failure]}
      tone="danger"
      title={translate(`backup.import.failures.${failure}.title`)}
      message={translate(`backup.import.failures.${failure}.message`)}
      onClose={onClose}>
      {RETRYABLE_FAILURES.includes(failure) && (
        <Button label={translate('common.retry')} onPress={onRetry} />
      )}
      <Button
        variant="secondary"
        label={translate('common.close')}
        onPress={onClose}
      />
    </ImportDialog>
  );
}
