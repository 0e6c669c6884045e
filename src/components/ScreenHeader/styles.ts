import {StyleSheet} from 'react-native';
import {
  createStylesHook,
  radii,
  shadows,
  spacing,
  TOUCH_TARGET_DP,
} from 'theme';

export const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    bar: {
      minHeight: 58,
      flexDirection: 'row',
      alignItems: 'center',
      margin: spacing.sm,
      paddingHorizontal: 6,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.accentBorder,
      backgroundColor: colors.header,
      boxShadow: shadows.header,
      zIndex: 1,
    },
    backButton: {
      width: TOUCH_TARGET_DP,
      height: TOUCH_TARGET_DP,
      marginHorizontal: spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
    },
    backOutline: {
      position: 'absolute',
      width: 38,
      height: 34,
      borderRadius: radii.field,
      borderWidth: 1,
      borderColor: colors.accentBorder,
      transform: [{skewX: '-14deg'}],
    },
    title: {
      flex: 1,
      minHeight: TOUCH_TARGET_DP,
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
    },
    leadingTitle: {paddingLeft: spacing.lg},
  }),
);
