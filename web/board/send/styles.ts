import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  progress: {alignItems: 'center', gap: spacing.md, padding: spacing.xxl},
  linkCard: {
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.md,
  },
  centeredText: {maxWidth: '100%', textAlign: 'center'},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1},
});
