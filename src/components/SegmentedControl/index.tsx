import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip, type OptionGroupProps} from 'components/Chip';
import {createStylesHook, radii} from 'theme';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          disabled={option.disabled}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: 3,
      borderRadius: radii.button - 1,
      backgroundColor: colors.control,
    },
    segment: {flexGrow: 1, flexShrink: 1},
  }),
);
