import {getDistanceMeters, type Sport} from '../court';
import {clamp, getPointOnCurve, type Curve, type Point} from '../geometry';
import {getPathPointAt} from './pathProgress';
import type {Path} from './types';

const SAMPLE_COUNT = 32;
const REFINEMENT_COUNT = 12;

export interface NearestPoint {
  fraction: number;
  distanceMeters: number;
}

function findNearest(
  sport: Sport,
  getPointAt: (fraction: number) => Point,
  point: Point,
): NearestPoint {
  let nearest: NearestPoint = {fraction: 0, distanceMeters: Infinity};
  const tryFraction = (fraction: number) => {
    const distanceMeters = getDistanceMeters(
      sport,
      getPointAt(fraction),
      point,
    );
    if (distanceMeters < nearest.distanceMeters) {
      nearest = {fraction, distanceMeters};
    }
  };
  for (let index = 0; index <= SAMPLE_COUNT; index++) {
    tryFraction(index / SAMPLE_COUNT);
  }
  for (let level = 1; level <= REFINEMENT_COUNT; level++) {
    const {fraction} = nearest;
    const interval = 1 / SAMPLE_COUNT / 2 ** level;
    tryFraction(clamp(fraction - interval, 0, 1));
    tryFraction(clamp(fraction + interval, 0, 1));
  }
  return nearest;
}

/** `fraction` is of the path's duration, as in a pinned cue's timing. A padel rebound is included. */
export function findNearestOnPath(
  sport: Sport,
  path: Path,
  point: Point,
): NearestPoint {
  return findNearest(sport, fraction => getPathPointAt(path, fraction), point);
}

/** `fraction` is the curve parameter, as in `bounceFraction`. */
export function findNearestOnCurve(
  sport: Sport,
  curve: Curve,
  point: Point,
): NearestPoint {
  return findNearest(sport, t => getPointOnCurve(curve, t), point);
}
