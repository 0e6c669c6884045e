import {
  convertFromMeters,
  convertToMeters,
  COURT_DIMENSIONS,
  getDistanceMeters,
  type Sport,
} from '../court';
import type {Curve, Point} from '../geometry';
import {isSamePoint, normalizeControl, normalizePoint} from './coordinates';
import type {Path, ShotType} from './types';

/**
 * A control point relative to its chord, in chord lengths. Positive `across` is to the right of the
 * direction of travel.
 */
export interface Bend {
  along: number;
  across: number;
}

/** Every default bends to the right, so a shot and its reply along one line do not overlap. */
export const DEFAULT_BENDS: Record<ShotType | 'move', Bend> = {
  move: {along: 0.5, across: 0},
  flat: {along: 0.5, across: 0.015},
  topspin: {along: 0.5, across: 0.07},
  slice: {along: 0.5, across: 0.13},
  lob: {along: 0.5, across: 0.11},
};

const BASE_DURATION_MS = 600;
const DURATION_PER_COURT_LENGTH_MS = 400;
/** Larger than the error of rounding a curve's three points. */
const SHAPE_TOLERANCE_METERS = 0.01;
/** A shorter chord has no usable direction. */
const MIN_CHORD_METERS = 0.1;

export function getDefaultDurationMs(
  sport: Sport,
  start: Point,
  end: Point,
): number {
  const courtLengths =
    getDistanceMeters(sport, start, end) / COURT_DIMENSIONS[sport].courtLength;
  return Math.round(
    BASE_DURATION_MS + DURATION_PER_COURT_LENGTH_MS * courtLengths,
  );
}

export function getControlForBend(
  sport: Sport,
  start: Point,
  end: Point,
  {along, across}: Bend,
): Point {
  const from = convertToMeters(sport, start);
  const to = convertToMeters(sport, end);
  const chord = {x: to.x - from.x, y: to.y - from.y};
  return normalizeControl(
    convertFromMeters(sport, {
      x: from.x + chord.x * along - chord.y * across,
      y: from.y + chord.y * along + chord.x * across,
    }),
  );
}

function measureBend(sport: Sport, curve: Curve): Bend {
  const start = convertToMeters(sport, curve.start);
  const control = convertToMeters(sport, curve.control);
  const end = convertToMeters(sport, curve.end);
  const chord = {x: end.x - start.x, y: end.y - start.y};
  const offset = {x: control.x - start.x, y: control.y - start.y};
  const squaredLength = chord.x ** 2 + chord.y ** 2;
  return {
    along: (offset.x * chord.x + offset.y * chord.y) / squaredLength,
    across: (offset.y * chord.x - offset.x * chord.y) / squaredLength,
  };
}

function getDefaultBend(path: Path, direction: number): Bend {
  const bend = DEFAULT_BENDS[path.kind === 'shot' ? path.shotType : 'move'];
  return {...bend, across: bend.across * direction};
}

/** Returns 1 for the default curve, -1 for its mirror image, and null for a customized curve. */
function findDefaultBendDirection(sport: Sport, path: Path): number | null {
  if (getDistanceMeters(sport, path.start, path.end) < MIN_CHORD_METERS) {
    return 1;
  }
  const matchesDirection = (direction: number) => {
    const bend = getDefaultBend(path, direction);
    const control = getControlForBend(sport, path.start, path.end, bend);
    return (
      getDistanceMeters(sport, control, path.control) <= SHAPE_TOLERANCE_METERS
    );
  };
  return [1, -1].find(matchesDirection) ?? null;
}

/**
 * Applies new ends or a new shot type. A default curve or duration becomes the new default; a
 * customized curve keeps its shape relative to the chord, and a customized duration its value.
 */
export function refitPath<P extends Path>(
  sport: Sport,
  path: P,
  changes: {start?: Point; end?: Point; shotType?: ShotType},
): P {
  const start = normalizePoint(changes.start ?? path.start);
  const end = normalizePoint(changes.end ?? path.end);
  const hasSameEnds =
    isSamePoint(start, path.start) && isSamePoint(end, path.end);
  if (hasSameEnds && changes.shotType === undefined) {
    return path;
  }
  const changed = {...path, ...changes, start, end};
  const direction = findDefaultBendDirection(sport, path);
  if (hasSameEnds && direction === null) {
    return changed;
  }
  const bend =
    direction === null
      ? measureBend(sport, path)
      : getDefaultBend(changed, direction);
  const hasDefaultDuration =
    path.durationMs === getDefaultDurationMs(sport, path.start, path.end);
  return {
    ...changed,
    control: getControlForBend(sport, start, end, bend),
    durationMs: hasDefaultDuration
      ? getDefaultDurationMs(sport, start, end)
      : path.durationMs,
  };
}
