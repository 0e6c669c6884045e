import {StyleSheet} from 'react-native';
import {createStylesHook, radii, spacing, TOUCH_TARGET_DP} from 'theme';

export const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center'},
    question: {flex: 1},
    skipButton: {minWidth: TOUCH_TARGET_DP, paddingHorizontal: spacing.xs},
    options: {flexDirection: 'row', gap: spacing.sm},
    option: {
      flex: 1,
      minHeight: 64,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radii.button,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selected: {borderColor: colors.onAccent, backgroundColor: colors.accent},
    description: {textAlign: 'center'},
  }),
);
