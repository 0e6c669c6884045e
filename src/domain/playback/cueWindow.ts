import {clamp} from '../geometry';
import {findPath, getCues} from '../play/records';
import type {Step} from '../play/steps';
import type {Cue, Play} from '../play/types';
import {getStepEndMs} from './stepEnd';

/** A timed cue is fully visible from `startMs` to `endMs`, and then fades. */
export interface CueWindow {
  startMs: number;
  endMs: number;
}

const MIN_CUE_DURATION_MS = 2000;
export const CUE_FADE_DURATION_MS = 300;

/** A stored fraction has 4 decimals, which can put a cue just after the pause that placed it. */
const ROUNDING_TOLERANCE_MS = 0.5;

/** Returns null for a cue that is always visible. */
export function getCueWindow(
  play: Play,
  steps: Step[],
  {timing, pathId}: Cue,
): CueWindow | null {
  if (timing === null) {
    return null;
  }
  const step = steps[timing.order];
  const nextStep = steps[timing.order + 1] ?? step;
  // A pinned cue follows its path, which in footwork can be shorter than the step.
  const {durationMs} = findPath(play, pathId) ?? step;
  const startMs = step.startMs + timing.fraction * durationMs;
  const endMs = Math.max(startMs + MIN_CUE_DURATION_MS, getStepEndMs(nextStep));
  // The last frame holds, so a fade that could not finish before it never starts.
  const playEndMs = getStepEndMs(steps[steps.length - 1]);
  const canFade = endMs + CUE_FADE_DURATION_MS <= playEndMs;
  return {startMs, endMs: canFade ? endMs : playEndMs};
}

/** A cue whose `window` is null is always visible. */
export function getCueOpacity(
  window: CueWindow | null,
  timeMs: number,
): number {
  'worklet';
  if (window === null) {
    return 1;
  }
  if (timeMs < window.startMs - ROUNDING_TOLERANCE_MS) {
    return 0;
  }
  return clamp(1 - (timeMs - window.endMs) / CUE_FADE_DURATION_MS, 0, 1);
}

/** Returns whether two cues are ever on screen together during playback. */
export function areConcurrent(
  first: CueWindow | null,
  second: CueWindow | null,
): boolean {
  return (
    first === null ||
    second === null ||
    Math.max(first.startMs, second.startMs) <
      Math.min(first.endMs, second.endMs) + CUE_FADE_DURATION_MS
  );
}

/** Returns the texts of the cues that appear during step `order`, earliest first. */
export function getStepCueTexts(play: Play, order: number): string[] {
  const getFraction = (cue: Cue) => cue.timing?.fraction ?? 0;
  return getCues(play)
    .filter(cue => cue.timing?.order === order)
    .sort((first, second) => getFraction(first) - getFraction(second))
    .map(cue => cue.label);
}
