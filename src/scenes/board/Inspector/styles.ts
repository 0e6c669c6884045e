import {StyleSheet} from 'react-native';
import {PLAYBACK_BAR_HEIGHT} from 'components/PlaybackBar';
import {createStylesHook, radii, spacing, TOUCH_TARGET_DP} from 'theme';

export const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    inspector: {
      width: '100%',
      maxWidth: 520,
      height: PLAYBACK_BAR_HEIGHT,
      alignSelf: 'center',
      paddingHorizontal: spacing.sm,
      justifyContent: 'space-evenly',
    },
    topRow: {height: 50, flexDirection: 'row', alignItems: 'center'},
    bottomRow: {flexDirection: 'row', alignItems: 'center'},
    controls: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
    fill: {flex: 1},
    heading: {flex: 1, paddingHorizontal: spacing.sm},
    shotTypes: {flex: 4, flexDirection: 'row'},
    option: {
      flex: 1,
      height: 50,
      borderRadius: radii.field + 2,
      alignItems: 'center',
      justifyContent: 'center',
    },
    hitter: {marginLeft: spacing.xs, backgroundColor: colors.control},
    selectedOption: {backgroundColor: colors.accent},
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.field + 2,
      backgroundColor: colors.control,
    },
    // The value overlaps the padding of its buttons, so that a row fits 320 dp.
    stepperValue: {
      minWidth: 48,
      marginHorizontal: -10,
      textAlign: 'center',
      pointerEvents: 'none',
    },
    chip: {
      minWidth: TOUCH_TARGET_DP,
      height: TOUCH_TARGET_DP,
      borderRadius: radii.field + 2,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.control,
    },
    chipLabel: {paddingHorizontal: spacing.md},
    selectedChip: {backgroundColor: colors.selection},
    textButton: {
      flex: 1,
      height: TOUCH_TARGET_DP,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radii.field + 2,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
  }),
);
