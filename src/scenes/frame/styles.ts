import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs + 2},
  columns: {flex: 1, flexDirection: 'row'},
  column: {flex: 1},
  // Both columns pad their content, which would double the gap between them.
  trailingColumn: {marginLeft: -spacing.md},
});
