import {StyleSheet} from 'react-native';
import {
  createStylesHook,
  gradients,
  radii,
  shadows,
  spacing,
  TOUCH_TARGET_DP,
} from 'theme';

export const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
    },
    label: {flexShrink: 1, textAlign: 'center'},
    large: {
      minHeight: 52,
      borderRadius: radii.button,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    small: {
      minHeight: TOUCH_TARGET_DP,
      borderRadius: radii.field + 2,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
    },
    primary: {
      backgroundColor: colors.accent,
      backgroundImage: gradients.accent,
      boxShadow: shadows.accent,
    },
    secondary: {
      backgroundColor: colors.card,
      borderWidth: 1,
      borderColor: colors.border,
    },
    tonal: {backgroundColor: colors.control},
    strong: {backgroundColor: colors.selection},
    danger: {backgroundColor: colors.danger},
    link: {backgroundColor: colors.transparent},
    dangerLink: {backgroundColor: colors.transparent},
    onDark: {backgroundColor: colors.onDarkControl},
  }),
);
