import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Button} from 'components/Button';
import type {IconName} from 'components/Icon';
import {ListRow, StaticListRow} from 'components/ListRow';
import {ListSection} from 'components/ListSection';
import {Notice} from 'components/Notice';
import {translate} from 'i18n';
import {spacing, useTheme} from 'theme';
import {useBackupViewModel} from './useBackupViewModel';

export function BackupSection(): ReactElement {
  const {colors} = useTheme();
  const backup = useBackupViewModel();
  const {provider, problem, hasBackup} = backup;
  // Android reports no upload, so its row never shows the check mark.
  const workingIcon: IconName =
    hasBackup && provider === 'icloud'
      ? 'cloud-check-outline'
      : 'cloud-outline';
  return (
    <ListSection title={translate('settings.sections.backup')}>
      <StaticListRow
        icon={problem ? 'cloud-off-outline' : workingIcon}
        label={translate(`backup.provider.${provider}`)}
        description={backup.statusText}
        trailing={
          <Button
            variant="tonal"
            size="small"
            label={translate('backup.backUpNow')}
            disabled={backup.isBackingUp}
            onPress={() => void backup.backUpNow()}
            style={styles.button}
          />
        }
      />
      {problem && (
        <Notice
          tone="danger"
          message={translate(`backup.problems.${problem}`)}
          style={styles.notice}
        />
      )}
      {!problem && hasBackup && provider === 'android' && (
        <Notice
          message={translate('backup.androidUploadNote')}
          style={styles.notice}
        />
      )}
      <ListRow
        icon="backup-restore"
        label={translate('backup.restore.title')}
        onPress={backup.openRestore}
      />
      <ListRow
        icon="export-variant"
        label={translate('backup.export.label')}
        disabled={backup.isExporting}
        aria-busy={backup.isExporting}
        trailing={
          backup.isExporting ? (
            <ActivityIndicator aria-hidden color={colors.text} />
          ) : undefined
        }
        onPress={() => void backup.exportFile()}
      />
      <ListRow
        icon="tray-arrow-down"
        label={translate('backup.import.label')}
        onPress={backup.importFile}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  button: {maxWidth: '50%'},
  notice: {marginHorizontal: spacing.md, marginVertical: spacing.xs},
});
