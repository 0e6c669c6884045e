import {StyleSheet} from 'react-native';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    sheet: {
      width: '100%',
      maxWidth: 560,
      flexShrink: 1,
      borderTopLeftRadius: radii.card + 4,
      borderTopRightRadius: radii.card + 4,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.sheet,
    },
    grabber: {
      alignSelf: 'center',
      width: 40,
      height: 5,
      marginTop: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.textSecondary,
      opacity: 0.3,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
      paddingVertical: spacing.sm,
    },
    title: {flex: 1},
    scrollView: {flexGrow: 0},
    content: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs},
    footer: {gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs},
  }),
);
