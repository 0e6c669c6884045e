import {StyleSheet} from 'react-native';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignSelf: 'center',
      width: '100%',
      maxWidth: 560,
      gap: spacing.md,
      padding: spacing.md,
    },
    wideContent: {flexDirection: 'row', maxWidth: 900, gap: spacing.xl},
    controls: {gap: spacing.md},
    sideControls: {width: 380, justifyContent: 'center'},
    stage: {flex: 1, minHeight: 160},
    centered: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    countdownScrim: {borderRadius: radii.button, backgroundColor: colors.scrim},
    countdownCircle: {
      width: 104,
      height: 104,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
    },
    countdownNumber: {fontSize: 60, lineHeight: 76},
    // The height of the tallest phase, so that the stage keeps its size between phases.
    panel: {
      minHeight: 190,
      justifyContent: 'space-between',
      gap: spacing.sm,
      padding: spacing.md,
    },
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    wrappingRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
    },
    fill: {flex: 1},
    grow: {flexGrow: 1, flexShrink: 1},
    listenButton: {width: 56, height: 56, backgroundColor: colors.selection},
    message: {
      flex: 1,
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.xs,
    },
    hint: {paddingHorizontal: spacing.xs},
    time: {fontVariant: ['tabular-nums']},
  }),
);
