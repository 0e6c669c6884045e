import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {
  COMPACT_MAX_FONT_SCALE,
  createStylesHook,
  radii,
  spacing,
  TOUCH_TARGET_DP,
} from 'theme';

/** One choice of a `FilterChips` or `SegmentedControl` group. */
export interface Option<Value extends string> {
  value: Value;
  label: string;
  disabled?: boolean;
}

export interface OptionGroupProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  options: ReadonlyArray<Option<Value>>;
  value: Value;
  onChange: (value: Value) => void;
}

interface ChipProps extends Omit<TouchableProps, 'children'> {
  isSelected: boolean;
}

export function Chip({isSelected, style, ...props}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      {...props}
      style={[styles.chip, isSelected && styles.selected, style]}>
      <Text
        variant="bodyStrong"
        color={isSelected ? 'onSelection' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    chip: {
      minWidth: TOUCH_TARGET_DP,
      minHeight: TOUCH_TARGET_DP,
      paddingHorizontal: spacing.md + 2,
      borderRadius: radii.field + 2,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.control,
    },
    selected: {backgroundColor: colors.selection},
  }),
);
