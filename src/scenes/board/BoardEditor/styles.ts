import {StyleSheet} from 'react-native';
import {createStylesHook, radii, spacing} from 'theme';

/** In a short window, the header and the bar form a column of this width beside the court. */
export const SIDE_COLUMN_WIDTH_DP = 388;

export const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    editor: {flex: 1, backgroundColor: colors.background},
    fill: {flex: 1},
    header: {zIndex: 1},
    sideHeader: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: SIDE_COLUMN_WIDTH_DP,
    },
    sideBar: {
      position: 'absolute',
      bottom: 0,
      right: 0,
      width: SIDE_COLUMN_WIDTH_DP,
    },
    stage: {flex: 1, borderRadius: radii.card, overflow: 'hidden'},
    insetStage: {marginHorizontal: spacing.sm},
    sideStage: {marginVertical: spacing.xs, marginRight: SIDE_COLUMN_WIDTH_DP},
    fitButton: {
      position: 'absolute',
      top: spacing.sm,
      left: spacing.sm,
      backgroundColor: colors.toolRail,
    },
    hintArea: {
      position: 'absolute',
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      pointerEvents: 'none',
    },
    hintBeyondNet: {bottom: '54%'},
    hintAboveCourt: {top: spacing.xs},
    hint: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.button,
      borderWidth: 1,
      borderColor: colors.accentBorder,
      backgroundColor: colors.toolRail,
      pointerEvents: 'none',
    },
    hintText: {textAlign: 'center'},
  }),
);
