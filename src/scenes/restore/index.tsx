import type {ReactElement} from 'react';
import {ActivityIndicator, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {ListRow} from 'components/ListRow';
import {ListSection} from 'components/ListSection';
import {Notice} from 'components/Notice';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {usePickAndImport} from 'scenes/import/useOpenImport';
import type {SceneProps} from 'scenes/navigation/routes';
import {spacing, useTheme} from 'theme';
import {formatBackupContent, formatBackupTime} from './formatBackup';
import {styles} from './styles';
import {useRestoreViewModel} from './useRestoreViewModel';

function RestoreContent(): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const importFile = usePickAndImport();
  const {status, sections, retry, restore} = useRestoreViewModel();

  if (status === 'loading') {
    return (
      <View role="status" style={styles.loading}>
        <ActivityIndicator aria-hidden size="large" color={colors.link} />
        <Text color="textSecondary">{translate('backup.restore.loading')}</Text>
      </View>
    );
  }
  if (status !== 'loaded') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={translate(`backup.restore.${status}Title`)}
        message={translate(`backup.restore.${status}Message`)}>
        <Button label={translate('common.retry')} onPress={retry} />
      </EmptyState>
    );
  }
  if (sections.length === 0) {
    return (
      <EmptyState
        icon="backup-restore"
        title={translate('backup.restore.emptyTitle')}
        message={translate('backup.restore.emptyMessage')}>
        <Button
          label={translate('backup.restore.importFile')}
          onPress={importFile}
        />
      </EmptyState>
    );
  }
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        {paddingBottom: insets.bottom + spacing.lg},
      ]}>
      <Notice message={translate('backup.restore.intro')} />
      {sections.map(({installationId, title, generations}) => (
        <ListSection key={installationId} title={title}>
          {generations.map(generation => (
            <ListRow
              key={generation.createdAtMs}
              icon="history"
              label={formatBackupTime(generation.createdAtMs, Date.now())}
              description={formatBackupContent(generation)}
              onPress={() => restore(generation)}
            />
          ))}
        </ListSection>
      ))}
    </ScrollView>
  );
}

export function RestoreScene({
  navigation,
}: SceneProps<'Restore'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader
        title={translate('backup.restore.title')}
        onBack={() => navigation.goBack()}
      />
      <RestoreContent />
    </Screen>
  );
}
