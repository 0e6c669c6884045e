import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {ListSection} from 'components/ListSection';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {SwitchRow} from 'components/SwitchRow';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {version} from '../../../app.json';
import {BackupSection} from './BackupSection';
import {BoardSection} from './BoardSection';
import {ProCard} from './ProCard';
import {styles} from './styles';
import {usePreferencesViewModel} from './usePreferencesViewModel';

export function SettingsScene(): ReactElement {
  const preferences = usePreferencesViewModel();
  return (
    <Screen>
      <ScreenHeader title={translate('settings.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <ProCard
          isPro={preferences.isPro}
          onUnlock={() => preferences.openUpgrade(null)}
        />
        <BoardSection preferences={preferences} />
        <BackupSection />
        <ListSection title={translate('settings.sections.privacy')}>
          <SwitchRow
            icon="chart-box-outline"
            label={translate('settings.stats.label')}
            description={translate('settings.stats.description')}
            isOn={preferences.isStatsEnabled}
            onChange={preferences.setStatsEnabled}
          />
        </ListSection>
        <Text variant="caption" color="textSecondary" style={styles.version}>
          {translate('settings.version', {version})}
        </Text>
      </ScrollView>
    </Screen>
  );
}
