import {StyleSheet} from 'react-native';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    editor: {flex: 1, backgroundColor: colors.background},
    stage: {flex: 1, borderRadius: radii.card, overflow: 'hidden'},
    insetStage: {marginHorizontal: spacing.sm},
    fitButton: {
      position: 'absolute',
      top: spacing.sm,
      left: spacing.sm,
      backgroundColor: colors.toolRail,
    },
    hintArea: {
      position: 'absolute',
      bottom: '54%',
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      pointerEvents: 'none',
    },
    hint: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.button,
      borderWidth: 1,
      borderColor: colors.accentBorder,
      backgroundColor: colors.toolRail,
      pointerEvents: 'none',
    },
    hintText: {textAlign: 'center'},
  }),
);
