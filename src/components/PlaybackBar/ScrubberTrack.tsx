import {memo, useMemo} from 'react';
import {View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {DisplayListView} from 'components/DisplayListView';
import type {Playback} from 'components/playback/usePlayback';
import {clamp} from 'domain/geometry';
import {getMomentAt} from 'domain/playback/timeline';
import {drawScrubber, SCRUBBER_HEIGHT_DP} from 'drawing/scrubber';
import {useTheme} from 'theme';
import {getStepName} from './stepText';
import {useStyles} from './styles';

const TAP_SLOP_DP = 5;
/** The scrubber has no long press, so a slow tap is still a tap. */
const MAX_TAP_DURATION_MS = 5000;

interface ScrubberTrackProps {
  playback: Playback;
  width: number;
}

/** A drag moves the playhead; a tap pauses at the end of that segment, which makes its step active. */
function useScrubGesture({playback, width}: ScrubberTrackProps) {
  const {timeline, timeMs, beginScrub, pauseAt} = playback;
  const getTimeAtX = (x: number) => {
    'worklet';
    return clamp(x / width, 0, 1) * timeline.durationMs;
  };
  const pan = usePanGesture({
    minDistance: TAP_SLOP_DP,
    maxPointers: 1,
    onActivate: ({x}) => {
      timeMs.set(getTimeAtX(x));
      scheduleOnRN(beginScrub);
    },
    onUpdate: ({x}) => {
      timeMs.set(getTimeAtX(x));
    },
    onDeactivate: () => {
      scheduleOnRN(pauseAt, getMomentAt(timeline, timeMs.get()));
    },
  });
  const tap = useTapGesture({
    maxDistance: TAP_SLOP_DP,
    maxDuration: MAX_TAP_DURATION_MS,
    onActivate: ({x}) => {
      const {order} = getMomentAt(timeline, getTimeAtX(x));
      scheduleOnRN(pauseAt, {order, fraction: 1});
    },
  });
  return useCompetingGestures(pan, tap);
}

export const ScrubberTrack = memo(({playback, width}: ScrubberTrackProps) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const {play, timeline, timeMs} = playback;
  const {durationMs} = timeline;
  const gesture = useScrubGesture({playback, width});
  const {unplayed, played} = useMemo(
    () =>
      drawScrubber(play, timeline, {
        width,
        stepNames: timeline.steps.map(getStepName),
        trackColor: colors.control,
        textColor: colors.textSecondary,
      }),
    [play, timeline, width, colors],
  );

  const playheadX = useDerivedValue(
    () => Math.min(1, timeMs.get() / durationMs) * width,
  );
  // Opposite translations reveal the played layer without a layout pass per frame.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{translateX: playheadX.get() - width}],
  }));
  const playedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: width - playheadX.get()}],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: playheadX.get()}],
  }));

  const size = {width, height: SCRUBBER_HEIGHT_DP};
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.track}>
        <DisplayListView shapes={unplayed} {...size} />
        <Animated.View style={[styles.playedClip, clipStyle]}>
          <Animated.View style={playedStyle}>
            <DisplayListView shapes={played} {...size} />
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
});
