import {StyleSheet} from 'react-native';
import {createStylesHook, radii, shadows, spacing} from 'theme';

export const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    card: {
      borderColor: colors.accentBorder,
      backgroundColor: colors.header,
      boxShadow: shadows.header,
    },
    glow: {
      position: 'absolute',
      top: -96,
      right: 0,
      width: 132,
      height: 216,
      borderTopLeftRadius: 108,
      borderBottomLeftRadius: 108,
      backgroundColor: colors.accentTint,
    },
    topRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      marginVertical: -spacing.md,
      marginRight: -spacing.md,
    },
    lockedFeature: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.field + 2,
      backgroundColor: colors.accentTint,
    },
    features: {gap: spacing.lg, marginVertical: spacing.sm},
    feature: {flexDirection: 'row', gap: spacing.md},
    checkCircle: {
      width: 24,
      height: 24,
      borderRadius: radii.pill,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.accent,
    },
    texts: {flex: 1},
    restoreButton: {
      marginBottom: -spacing.sm,
      backgroundColor: colors.transparent,
    },
  }),
);
