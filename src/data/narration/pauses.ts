import {
  getRemainingPauseMs,
  type Pause,
  type Schedule,
} from 'drawing/export/schedule';

export type PlayProgress = 'running' | 'paused' | 'noPauseLeft' | 'ended';

/** A shorter pause would end before the user could say anything. */
const MIN_PAUSE_DURATION_MS = 500;

/** Returns the state of the play at `timeMs` of a recording in progress. */
export function getPlayProgress(
  schedule: Schedule,
  timeMs: number,
): PlayProgress {
  if (schedule.pauses.some(pause => timeMs < pause.endMs)) {
    return 'paused';
  }
  if (timeMs >= schedule.playEndMs) {
    return 'ended';
  }
  return getRemainingPauseMs(schedule) < MIN_PAUSE_DURATION_MS
    ? 'noPauseLeft'
    : 'running';
}

/** Ends a pause that is still open at `timeMs`. */
export function closePauses(pauses: Pause[], timeMs: number): Pause[] {
  return pauses.map(({startMs, endMs}) => ({
    startMs,
    endMs: Math.max(startMs, Math.min(endMs, timeMs)),
  }));
}

/**
 * Returns the pauses after the user pauses or resumes at `timeMs`. A new pause lasts as long as
 * the video limit allows, so the play resumes by itself in time to finish.
 */
export function togglePause(schedule: Schedule, timeMs: number): Pause[] {
  if (getPlayProgress(schedule, timeMs) !== 'running') {
    return closePauses(schedule.pauses, timeMs);
  }
  const endMs = timeMs + getRemainingPauseMs(schedule);
  return [...schedule.pauses, {startMs: timeMs, endMs}];
}
