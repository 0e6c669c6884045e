import {getPointOnCurve, interpolatePoint, type Point} from '../geometry';
import type {Path} from './types';

/** The fraction of a shot's duration at which a padel ball reaches the wall. */
export const REBOUND_START_FRACTION = 0.8;

function applyEaseInOut(fraction: number): number {
  'worklet';
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns where the ball or player is after `fraction` (0 to 1) of the path's duration. */
export function getPathPointAt(path: Path, fraction: number): Point {
  'worklet';
  if (path.kind === 'move') {
    return getPointOnCurve(path, applyEaseInOut(fraction));
  }
  if (path.reboundEnd === null) {
    return getPointOnCurve(path, fraction);
  }
  if (fraction <= REBOUND_START_FRACTION) {
    return getPointOnCurve(path, fraction / REBOUND_START_FRACTION);
  }
  const reboundFraction =
    (fraction - REBOUND_START_FRACTION) / (1 - REBOUND_START_FRACTION);
  return interpolatePoint(path.end, path.reboundEnd, reboundFraction);
}
