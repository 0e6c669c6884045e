import {clamp, type Point} from '../geometry';
import {MAX_CONTROL_COORDINATE, MIN_CONTROL_COORDINATE} from './limits';

/** Coordinates and fractions are stored to 4 decimals. */
const STEPS_PER_UNIT = 10000;

function roundWithin(value: number, minimum: number, maximum: number): number {
  if (Number.isNaN(value)) {
    throw new RangeError('A coordinate or fraction is NaN');
  }
  const steps = Math.round(clamp(value, minimum, maximum) * STEPS_PER_UNIT);
  // Adding 0 turns -0 into 0, as a JSON round trip would.
  return steps / STEPS_PER_UNIT + 0;
}

export function normalizeFraction(fraction: number): number {
  return roundWithin(fraction, 0, 1);
}

/** Clamps `point` to the surface and rounds it to the stored precision. */
export function normalizePoint({x, y}: Point): Point {
  return {x: normalizeFraction(x), y: normalizeFraction(y)};
}

export function normalizeControl({x, y}: Point): Point {
  return {
    x: roundWithin(x, MIN_CONTROL_COORDINATE, MAX_CONTROL_COORDINATE),
    y: roundWithin(y, MIN_CONTROL_COORDINATE, MAX_CONTROL_COORDINATE),
  };
}

export function isSamePoint(first: Point, second: Point): boolean {
  return first.x === second.x && first.y === second.y;
}

/** Translates `point` by the vector from `from` to `to`. */
export function translatePoint(point: Point, from: Point, to: Point): Point {
  return {x: point.x + to.x - from.x, y: point.y + to.y - from.y};
}
