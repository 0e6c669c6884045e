import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {ListSection} from 'components/ListSection';
import {SwitchRow} from 'components/SwitchRow';
import {Tag} from 'components/Tag';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {PRO_FEATURE_ICONS} from 'scenes/proUpgrade/proFeatures';
import {spacing} from 'theme';
import type {PreferencesViewModel} from '../usePreferencesViewModel';

const LOCKED_FEATURES = ['shareName', 'darkMode'] as const;

function CurrentValue({text}: {text: string}): ReactElement {
  return (
    <View style={styles.value}>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={styles.valueText}>
        {text}
      </Text>
      <Icon name="chevron-right" />
    </View>
  );
}

export function BoardSection({
  preferences,
}: {
  preferences: PreferencesViewModel;
}): ReactElement {
  const sportName = translate(`common.sport.${preferences.defaultSport}`);
  const shareName =
    preferences.shareName ?? translate('settings.shareName.none');
  return (
    <ListSection title={translate('settings.sections.board')}>
      <ListRow
        icon="tennis"
        label={translate('settings.defaultSport.label')}
        accessibilityHint={sportName}
        trailing={<CurrentValue text={sportName} />}
        onPress={preferences.editDefaultSport}
      />
      {preferences.isPro ? (
        <>
          <ListRow
            icon={PRO_FEATURE_ICONS.shareName}
            label={translate('settings.shareName.label')}
            accessibilityHint={shareName}
            trailing={<CurrentValue text={shareName} />}
            onPress={preferences.editShareName}
          />
          <SwitchRow
            icon={PRO_FEATURE_ICONS.darkMode}
            label={translate('settings.darkMode.label')}
            isOn={preferences.isDarkMode}
            onChange={preferences.setDarkMode}
          />
        </>
      ) : (
        LOCKED_FEATURES.map(feature => (
          <ListRow
            key={feature}
            icon={PRO_FEATURE_ICONS[feature]}
            label={translate(`settings.${feature}.label`)}
            accessibilityHint={translate(`pro.locked.${feature}`)}
            trailing={
              <Tag tone="strong" icon="lock" label={translate('common.pro')} />
            }
            onPress={() => preferences.openUpgrade(feature)}
          />
        ))
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  value: {
    maxWidth: '38%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  valueText: {flexShrink: 1},
});
