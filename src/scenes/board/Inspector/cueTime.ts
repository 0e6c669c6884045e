import {setCueTiming} from 'domain/play/edits';
import {findPath} from 'domain/play/records';
import type {Cue, Play} from 'domain/play/types';
import {
  buildTimeline,
  getMomentAt,
  getTimeAtMoment,
} from 'domain/playback/timeline';

export interface CueTime {
  valueMs: number;
  minMs: number;
  maxMs: number;
}

/** Returns when `cue` appears, or null if it is always visible. A pinned cue's range is its path's. */
export function getCueTime(play: Play, {timing, pathId}: Cue): CueTime | null {
  if (timing === null) {
    return null;
  }
  const path = findPath(play, pathId);
  if (path) {
    const {startMs, durationMs} = path;
    const valueMs = Math.round(startMs + timing.fraction * durationMs);
    return {valueMs, minMs: startMs, maxMs: startMs + durationMs};
  }
  const timeline = buildTimeline(play);
  const valueMs = Math.round(getTimeAtMoment(timeline, timing));
  return {valueMs, minMs: 0, maxMs: timeline.durationMs};
}

/** A pinned cue slides along its path to where the ball or player is at `timeMs`. */
export function setCueTime(play: Play, cue: Cue, timeMs: number): Play {
  const path = findPath(play, cue.pathId);
  const timing = path
    ? {order: path.order, fraction: (timeMs - path.startMs) / path.durationMs}
    : getMomentAt(buildTimeline(play), timeMs);
  return setCueTiming(play, cue.id, timing);
}
