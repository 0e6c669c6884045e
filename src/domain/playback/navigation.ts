import {findPath, getLastOrder} from '../play/records';
import type {Play} from '../play/types';
import {getStepEndMs} from './stepEnd';
import type {Moment, Timeline} from './timeline';

/** Returns the first step end after `timeMs`; from the end of the play, that of step 1. */
export function getNextShotMoment(timeline: Timeline, timeMs: number): Moment {
  const step = timeline.steps.find(other => getStepEndMs(other) > timeMs);
  return {order: step?.order ?? 0, fraction: 1};
}

/** Returns the last step end before `timeMs`, or the beginning of the play. */
export function getPreviousShotMoment(
  timeline: Timeline,
  timeMs: number,
): Moment {
  const endedCount = timeline.steps.filter(
    step => getStepEndMs(step) < timeMs,
  ).length;
  return endedCount === 0
    ? {order: 0, fraction: 0}
    : {order: endedCount - 1, fraction: 1};
}

/**
 * Returns the selected path's step, else the step under a paused playhead, else the last step.
 * A play without paths gives -1.
 */
export function getActiveOrder(
  play: Play,
  selectedId: string | null,
  pausedMoment: Moment | null,
): number {
  const lastOrder = getLastOrder(play);
  const selectedPath = findPath(play, selectedId);
  return (
    selectedPath?.order ?? Math.min(pausedMoment?.order ?? lastOrder, lastOrder)
  );
}
