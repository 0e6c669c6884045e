import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {COMPACT_MAX_FONT_SCALE, createStylesHook, radii, spacing} from 'theme';
import type {TabRoutes} from './routes';

type TabName = keyof TabRoutes;

const TABS: Array<{name: TabName; icon: IconName}> = [
  {name: 'Playbook', icon: 'book-open-page-variant-outline'},
  {name: 'Bag', icon: 'tennis'},
  {name: 'Settings', icon: 'cog-outline'},
];

interface TabBarProps {
  activeName: string;
  onSelect: (name: TabName) => void;
}

export function TabBar({activeName, onSelect}: TabBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {TABS.map(({name, icon}) => {
        const isActive = name === activeName;
        const label = translate(`common.tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            label={label}
            onPress={() => onSelect(name)}
            style={styles.tab}>
            <View
              style={[styles.indicator, isActive && styles.activeIndicator]}>
              <Icon
                name={icon}
                size={22}
                color={isActive ? 'onAccent' : 'textSecondary'}
              />
            </View>
            <Text
              variant="label"
              color={isActive ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      justifyContent: 'center',
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    tab: {
      flex: 1,
      maxWidth: 160,
      alignItems: 'center',
      gap: 2,
      paddingVertical: spacing.sm,
    },
    indicator: {
      width: 58,
      height: 30,
      borderRadius: radii.pill,
      overflow: 'hidden',
      alignItems: 'center',
      justifyContent: 'center',
    },
    activeIndicator: {backgroundColor: colors.accent},
  }),
);
