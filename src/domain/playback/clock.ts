import type {Timeline} from './timeline';

export type PlaybackStatus = 'stopped' | 'playing' | 'paused';

const PLAYBACK_SPEEDS = [1, 2, 0.5] as const;
export type PlaybackSpeed = (typeof PLAYBACK_SPEEDS)[number];

/** How long a looping play holds its last frame before it restarts. */
export const LOOP_HOLD_MS = 900;

export function getNextSpeed(speed: PlaybackSpeed): PlaybackSpeed {
  const nextIndex = PLAYBACK_SPEEDS.indexOf(speed) + 1;
  return PLAYBACK_SPEEDS[nextIndex % PLAYBACK_SPEEDS.length];
}

/** Returns where Play starts from: `timeMs`, or the beginning if the play has ended. */
export function getResumeTimeMs(timeline: Timeline, timeMs: number): number {
  return timeMs >= timeline.durationMs ? 0 : timeMs;
}

/** Returns the time after `elapsedMs` of play. It exceeds the duration only during a loop's hold. */
export function advanceTime(
  {durationMs}: Timeline,
  timeMs: number,
  elapsedMs: number,
  isLooping: boolean,
): number {
  'worklet';
  return isLooping
    ? (timeMs + elapsedMs) % (durationMs + LOOP_HOLD_MS)
    : Math.min(timeMs + elapsedMs, durationMs);
}

/** Formats 2840 as "2.8". */
export function formatSeconds(timeMs: number): string {
  'worklet';
  return (timeMs / 1000).toFixed(1);
}
