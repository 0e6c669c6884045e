import {StyleSheet} from 'react-native';
import {SCRUBBER_HEIGHT_DP, SCRUBBER_TRACK} from 'drawing/scrubber';
import {
  createStylesHook,
  gradients,
  radii,
  shadows,
  spacing,
  TOUCH_TARGET_DP,
  typography,
} from 'theme';

const PLAY_BUTTON_SIZE_DP = 54;
const THUMB_WIDTH_DP = 8;
const THUMB_OVERHANG_DP = 6;

export const PLAYBACK_BAR_HEIGHT =
  SCRUBBER_HEIGHT_DP + PLAY_BUTTON_SIZE_DP + spacing.md;

export const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    bar: {height: PLAYBACK_BAR_HEIGHT, paddingHorizontal: spacing.md},
    scrubberRow: {
      height: SCRUBBER_HEIGHT_DP,
      flexDirection: 'row',
      gap: spacing.sm,
    },
    slider: {flex: 1, height: SCRUBBER_HEIGHT_DP},
    track: {height: SCRUBBER_HEIGHT_DP},
    playedClip: {...StyleSheet.absoluteFill, overflow: 'hidden'},
    thumb: {
      position: 'absolute',
      left: -THUMB_WIDTH_DP / 2,
      top: SCRUBBER_TRACK.top - THUMB_OVERHANG_DP,
      width: THUMB_WIDTH_DP,
      height: SCRUBBER_TRACK.height + 2 * THUMB_OVERHANG_DP,
      borderRadius: radii.pill,
      borderWidth: 1.5,
      borderColor: colors.background,
      backgroundColor: colors.text,
    },
    emptyTrack: {
      flex: 1,
      marginTop: SCRUBBER_TRACK.top,
      height: SCRUBBER_TRACK.height,
      borderRadius: SCRUBBER_TRACK.radius,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.control,
    },
    controlsRow: {
      width: '100%',
      maxWidth: 480,
      alignSelf: 'center',
      marginTop: 2,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    readout: {width: 84, pointerEvents: 'none'},
    // Centres the readout on the track, which lies below the cue ticks.
    trackSide: {
      justifyContent: 'center',
      marginTop:
        2 * SCRUBBER_TRACK.top + SCRUBBER_TRACK.height - SCRUBBER_HEIGHT_DP,
    },
    time: {
      ...typography.caption,
      height: typography.caption.lineHeight,
      padding: 0,
      color: colors.textSecondary,
    },
    playButton: {
      width: PLAY_BUTTON_SIZE_DP,
      height: PLAY_BUTTON_SIZE_DP,
      backgroundColor: colors.accent,
      backgroundImage: gradients.accent,
      boxShadow: shadows.accent,
    },
    speedButton: {
      width: TOUCH_TARGET_DP,
      height: TOUCH_TARGET_DP,
      borderRadius: radii.field,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.control,
    },
    loopButtonOn: {
      borderRadius: radii.field,
      backgroundColor: colors.selection,
    },
  }),
);
