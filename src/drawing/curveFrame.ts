import {
  getDistance,
  getPointOnCurve,
  interpolatePoint,
  type Curve,
  type Point,
} from 'domain/geometry';

/** A point of a curve with the unit vector of its direction of travel. */
export interface CurveFrame {
  point: Point;
  direction: Point;
}

export function getCurveFrame(curve: Curve, t: number): CurveFrame {
  const from = interpolatePoint(curve.start, curve.control, t);
  const to = interpolatePoint(curve.control, curve.end, t);
  const angle = Math.atan2(to.y - from.y, to.x - from.x);
  return {
    point: interpolatePoint(from, to, t),
    direction: {x: Math.cos(angle), y: Math.sin(angle)},
  };
}

/** Returns the point `forward` along the frame's direction and `right` to the right of it. */
export function getFramePoint(
  {point, direction}: CurveFrame,
  forward: number,
  right: number,
): Point {
  return {
    x: point.x + direction.x * forward - direction.y * right,
    y: point.y + direction.y * forward + direction.x * right,
  };
}

/** Approximates the arc length by two chords, which is enough to space decorations. */
export function estimateCurveLength(curve: Curve): number {
  const midpoint = getPointOnCurve(curve, 0.5);
  return getDistance(curve.start, midpoint) + getDistance(midpoint, curve.end);
}

export function reverseCurve({start, control, end}: Curve): Curve {
  return {start: end, control, end: start};
}

/** Returns the part of `curve` that stops about `distance` before its end. */
export function shortenCurve(curve: Curve, distance: number): Curve {
  const stepSize = 1 / 256;
  let t = 1;
  while (
    t > stepSize &&
    getDistance(getPointOnCurve(curve, t), curve.end) < distance
  ) {
    t -= stepSize;
  }
  return {
    start: curve.start,
    control: interpolatePoint(curve.start, curve.control, t),
    end: getPointOnCurve(curve, t),
  };
}

/** Returns `count` + 1 evenly spaced values from 0 to 1. */
export function getFractions(count: number): number[] {
  return Array.from({length: count + 1}, (_, index) => index / count);
}
