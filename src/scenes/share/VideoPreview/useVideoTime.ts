import {useCallback, useEffect} from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

/**
 * Returns the time since `startedAtMs`, or 0 while that is null, updated on the UI thread. It
 * follows the wall clock, as audio does, so dropped frames cause no drift.
 */
export function useVideoTime(
  startedAtMs: number | null,
  loopDurationMs: number,
): SharedValue<number> {
  const timeMs = useSharedValue(0);
  const handleFrame = useCallback(() => {
    'worklet';
    timeMs.set(
      startedAtMs === null ? 0 : (Date.now() - startedAtMs) % loopDurationMs,
    );
  }, [startedAtMs, loopDurationMs, timeMs]);
  const frameCallback = useFrameCallback(handleFrame, false);
  useEffect(() => {
    frameCallback.setActive(startedAtMs !== null);
    timeMs.set(0);
  }, [frameCallback, startedAtMs, timeMs]);
  return timeMs;
}
