import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {createStylesHook, radii, spacing} from 'theme';
import type {BoardAction} from '../boardAction';

const BUTTON_WIDTH_DP = 48;
const RAIL_MARGIN_DP = 6;
/** The width that a rail takes from the court. */
export const RAIL_INSET_DP = BUTTON_WIDTH_DP + 2 * spacing.xs + RAIL_MARGIN_DP;

/** A larger label would not fit the rail. */
const MAX_FONT_SCALE = 1.1;

interface ToolRailProps {
  edge: 'left' | 'right';
  actions: BoardAction[];
}

/** A column of buttons at one edge of the court. It scrolls when the window is too short. */
export function ToolRail({edge, actions}: ToolRailProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.edge, {[edge]: RAIL_MARGIN_DP}]}>
      <ScrollView
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        style={styles.rail}
        contentContainerStyle={styles.buttons}>
        {actions.map(({icon, label, isOn, isDisabled, onPress}) => (
          <Touchable
            key={label}
            label={label}
            aria-pressed={isOn}
            // Phones ignore `aria-pressed`.
            accessibilityHint={isOn ? translate('board.selected') : undefined}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.button, isOn && styles.selectedButton]}>
            <Icon name={icon} color={isOn ? 'onAccent' : 'onDark'} />
            <Text
              variant="label"
              color={isOn ? 'onAccent' : 'onDark'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    edge: {
      position: 'absolute',
      top: spacing.sm,
      bottom: spacing.sm,
      justifyContent: 'center',
      pointerEvents: 'box-none',
    },
    rail: {
      flexGrow: 0,
      borderRadius: BUTTON_WIDTH_DP / 2 + spacing.xs,
      backgroundColor: colors.toolRail,
      boxShadow: `0px 0px 0px 1px ${colors.onDarkControl}`,
    },
    buttons: {padding: spacing.xs},
    button: {
      width: BUTTON_WIDTH_DP,
      height: 54,
      borderRadius: radii.card - 2,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selectedButton: {backgroundColor: colors.accent},
  }),
);
