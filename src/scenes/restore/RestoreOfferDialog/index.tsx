import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {StaticListRow} from 'components/ListRow';
import {ListSection} from 'components/ListSection';
import {useAppDispatch} from 'data/hooks';
import {settingsChanged} from 'data/settings/settingsSlice';
import type {Generation} from 'domain/backup/generations';
import {translate} from 'i18n';
import {ImportDialog} from 'scenes/import/ImportDialog';
import {useOpenImport} from 'scenes/import/useOpenImport';
import {
  formatBackupContent,
  formatBackupTime,
  formatDeviceName,
} from '../formatBackup';

interface RestoreOfferDialogProps {
  generation: Generation;
  onClose: () => void;
}

/** Only "Not now" ends the offers: after a dismissal or a failed restore, the next launch asks again. */
export function RestoreOfferDialog({
  generation,
  onClose,
}: RestoreOfferDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const openImport = useOpenImport();
  return (
    <ImportDialog
      icon="backup-restore"
      tone="accent"
      title={translate('backup.offer.title')}
      message={translate('backup.offer.message')}
      onClose={onClose}>
      <ListSection title={formatDeviceName(generation)}>
        <StaticListRow
          icon="history"
          label={formatBackupTime(generation.createdAtMs, Date.now())}
          description={formatBackupContent(generation)}
        />
      </ListSection>
      <Button
        label={translate('backup.restore.title')}
        onPress={() => {
          onClose();
          openImport({kind: 'generation', generation});
        }}
      />
      <Button
        variant="secondary"
        label={translate('backup.offer.decline')}
        onPress={() => {
          dispatch(settingsChanged({isRestoreOfferDeclined: true}));
          onClose();
        }}
      />
    </ImportDialog>
  );
}
