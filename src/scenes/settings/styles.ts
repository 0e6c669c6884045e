import {StyleSheet} from 'react-native';
import {CONTENT_MAX_WIDTH_DP, spacing} from 'theme';

export const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH_DP,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  version: {marginTop: spacing.xs, textAlign: 'center'},
});
