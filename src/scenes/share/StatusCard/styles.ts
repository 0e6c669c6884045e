import {StyleSheet} from 'react-native';
import {createStylesHook, radii, spacing, TOUCH_TARGET_DP} from 'theme';

export const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
    },
    circle: {
      width: TOUCH_TARGET_DP,
      height: TOUCH_TARGET_DP,
      borderRadius: radii.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    texts: {flex: 1},
    pendingCircle: {backgroundColor: colors.accent},
    pendingTexts: {gap: 6},
    failure: {borderColor: colors.danger},
    failureCircle: {backgroundColor: colors.dangerTint},
    unavailable: {
      backgroundColor: colors.transparent,
      borderStyle: 'dashed',
      borderColor: colors.textSecondary,
    },
  }),
);
