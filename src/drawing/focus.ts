import {findPath, getLastOrder} from 'domain/play/records';
import type {Path, Play} from 'domain/play/types';
import type {PlaybackStatus} from 'domain/playback/clock';

/** Decides which paths are emphasised, faded and hidden. */
export interface Focus {
  status: PlaybackStatus;
  /** While stopped, the active step; otherwise the step under the playhead. */
  activeOrder: number;
  /** The selected piece or path. */
  selectedId: string | null;
}

/** A stopped play with more steps than this fades those far from the active step. */
const MAX_UNFADED_STEP_COUNT = 4;
/** During playback, this many earlier steps are faded less than the rest. */
const RECENT_STEP_COUNT = 2;

const RECENT_ALPHA = 0.38;
const DISTANT_ALPHA = 0.3;
const OLD_ALPHA = 0.12;

/** Returns whether step `order` shows its handles. */
export function isStepInFocus(
  order: number,
  stepCount: number,
  {status, activeOrder}: Focus,
): boolean {
  if (status !== 'stopped') {
    return order === activeOrder;
  }
  return (
    stepCount <= MAX_UNFADED_STEP_COUNT || Math.abs(order - activeOrder) <= 1
  );
}

/** Returns the opacity of `path` before dimming for a selection; 0 for a hidden path. */
export function getPathAlpha(
  path: Path,
  stepCount: number,
  focus: Focus,
): number {
  if (
    path.id === focus.selectedId ||
    isStepInFocus(path.order, stepCount, focus)
  ) {
    return 1;
  }
  if (focus.status === 'stopped') {
    return DISTANT_ALPHA;
  }
  const age = focus.activeOrder - path.order;
  if (age < 0) {
    return 0;
  }
  return age <= RECENT_STEP_COUNT ? RECENT_ALPHA : OLD_ALPHA;
}

export interface VisiblePath {
  path: Path;
  alpha: number;
}

/** Returns the visible paths in painting order. Selecting a path dims the others. */
export function getVisiblePaths(play: Play, focus: Focus): VisiblePath[] {
  const stepCount = getLastOrder(play) + 1;
  const hasSelectedPath = findPath(play, focus.selectedId) !== undefined;
  return play.paths
    .map(path => {
      const alpha = getPathAlpha(path, stepCount, focus);
      const isDimmed = hasSelectedPath && path.id !== focus.selectedId;
      return {path, alpha: isDimmed ? Math.min(alpha, RECENT_ALPHA) : alpha};
    })
    .filter(({alpha}) => alpha > 0)
    .sort((a, b) => a.alpha - b.alpha || a.path.order - b.path.order);
}
