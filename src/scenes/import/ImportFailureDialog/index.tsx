import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import type {IconName} from 'components/Icon';
import {Notice} from 'components/Notice';
import type {ImportError, ImportFailure} from 'domain/backup/ImportError';
import {translate} from 'i18n';
import {useIsOnline} from 'services/useIsOnline';
import {formatInvalidRecord} from '../formatInvalidRecord';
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
  error: ImportError;
  onRetry: () => void;
  onClose: () => void;
}

export function ImportFailureDialog({
  error: {reason, invalidRecord},
  onRetry,
  onClose,
}: ImportFailureDialogProps): ReactElement {
  const isOnline = useIsOnline();
  const failure =
    reason === 'linkUnreachable' && !isOnline ? 'offline' : reason;
  const cause = formatInvalidRecord(invalidRecord);
  return (
    <ImportDialog
      icon={FAILURE_ICONS[failure]}
      tone="danger"
      title={translate(`backup.import.failures.${failure}.title`)}
      message={translate(`backup.import.failures.${failure}.message`)}
      onClose={onClose}>
      {cause !== undefined && <Notice message={cause} />}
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
