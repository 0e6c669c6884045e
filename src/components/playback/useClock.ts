import {useCallback, useEffect} from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {advanceTime} from 'domain/playback/clock';
import type {Timeline} from 'domain/playback/timeline';

interface ClockOptions {
  timeline: Timeline;
  speed: number;
  isLooping: boolean;
  /** While false, no frames are requested. */
  isActive: boolean;
  onEnd: () => void;
}

interface Clock {
  timeMs: SharedValue<number>;
  /** Clearing it halts the clock at once, without waiting for a render. */
  isRunning: SharedValue<boolean>;
}

/** Advances `timeMs` on the UI thread. */
export function useClock({
  timeline,
  speed,
  isLooping,
  isActive,
  onEnd,
}: ClockOptions): Clock {
  const timeMs = useSharedValue(0);
  const isRunning = useSharedValue(false);

  const handleFrame = useCallback(
    ({timeSincePreviousFrame}: FrameInfo) => {
      'worklet';
      if (!isRunning.get()) {
        return;
      }
      const elapsedMs = (timeSincePreviousFrame ?? 0) * speed;
      const nextMs = advanceTime(timeline, timeMs.get(), elapsedMs, isLooping);
      timeMs.set(nextMs);
      if (!isLooping && nextMs === timeline.durationMs) {
        isRunning.set(false);
        scheduleOnRN(onEnd);
      }
    },
    [timeline, speed, isLooping, onEnd, timeMs, isRunning],
  );
  const frameCallback = useFrameCallback(handleFrame, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);

  return {timeMs, isRunning};
}
