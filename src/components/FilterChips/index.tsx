import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip, type OptionGroupProps} from 'components/Chip';
import {spacing} from 'theme';

/** A scrolling single-choice row that brings its own screen margins. */
export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0},
  row: {flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg},
});
