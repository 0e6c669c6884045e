import {clamp} from 'domain/geometry';

export const TITLE_CARD_DURATION_MS = 2000;
export const FINAL_HOLD_DURATION_MS = 1600;
export const MAX_VIDEO_DURATION_MS = 60_000;

/** The time that the play and its pauses can take together. */
const MAX_ANIMATION_DURATION_MS =
  MAX_VIDEO_DURATION_MS - TITLE_CARD_DURATION_MS - FINAL_HOLD_DURATION_MS;

export const EXPORT_SPEEDS = [1, 0.5] as const;
export type ExportSpeed = (typeof EXPORT_SPEEDS)[number];

/** An interval of video time during which the picture stands still. */
export interface Pause {
  startMs: number;
  endMs: number;
}

/** What the user chose or recorded. A narration is a `Pacing`. */
export interface Pacing {
  speed: ExportSpeed;
  /** In ascending order and without overlap. */
  pauses?: Pause[];
  /** The length of the recorded audio. */
  durationMs?: number;
}

/** Maps video time to play time: title card, play, hold. Plain data for the UI thread. */
export interface Schedule {
  durationMs: number;
  playDurationMs: number;
  /** Above the requested speed when the play would otherwise exceed the video limit. */
  speed: number;
  pauses: Pause[];
  /** The video time at which the play ends and the hold begins. */
  playEndMs: number;
}

function getPausedTimeMs(pauses: Pause[], videoTimeMs: number): number {
  'worklet';
  return pauses.reduce(
    (sum, {startMs, endMs}) =>
      sum + clamp(videoTimeMs, startMs, endMs) - startMs,
    0,
  );
}

/** The whole play always fits: it runs faster where `pacing` would exceed the video limit. */
export function createSchedule(
  playDurationMs: number,
  {speed, pauses = [], durationMs: audioDurationMs = 0}: Pacing,
): Schedule {
  const availableMs =
    MAX_ANIMATION_DURATION_MS - getPausedTimeMs(pauses, Infinity);
  const fittedSpeed = Math.max(
    speed,
    playDurationMs / Math.max(1, availableMs),
  );
  const playEndMs = pauses.reduce(
    (endMs, pause) =>
      pause.startMs < endMs ? endMs + pause.endMs - pause.startMs : endMs,
    TITLE_CARD_DURATION_MS + playDurationMs / fittedSpeed,
  );
  return {
    durationMs: Math.min(
      MAX_VIDEO_DURATION_MS,
      Math.max(playEndMs + FINAL_HOLD_DURATION_MS, audioDurationMs),
    ),
    playDurationMs,
    speed: fittedSpeed,
    pauses,
    playEndMs,
  };
}

/** Returns how much longer the play can be paused without changing its speed. */
export function getRemainingPauseMs({playEndMs}: Schedule): number {
  return Math.max(
    0,
    Math.floor(MAX_VIDEO_DURATION_MS - FINAL_HOLD_DURATION_MS - playEndMs),
  );
}

/** Returns the play time shown at `videoTimeMs`, or null during the title card. */
export function getPlayTimeAt(
  {playDurationMs, speed, pauses}: Schedule,
  videoTimeMs: number,
): number | null {
  'worklet';
  // Rounding gives every frame of a pause the same value.
  const elapsedMs =
    Math.round(videoTimeMs - getPausedTimeMs(pauses, videoTimeMs)) -
    TITLE_CARD_DURATION_MS;
  return elapsedMs < 0 ? null : Math.min(playDurationMs, elapsedMs * speed);
}
