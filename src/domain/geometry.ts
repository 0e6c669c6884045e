export interface Point {
  x: number;
  y: number;
}

/** A quadratic Bézier curve. */
export interface Curve {
  start: Point;
  control: Point;
  end: Point;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function getDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function interpolatePoint(
  from: Point,
  to: Point,
  fraction: number,
): Point {
  'worklet';
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

/** Returns the point at curve parameter `t`, from 0 (start) to 1 (end). */
export function getPointOnCurve(
  {start, control, end}: Curve,
  t: number,
): Point {
  'worklet';
  return interpolatePoint(
    interpolatePoint(start, control, t),
    interpolatePoint(control, end, t),
    t,
  );
}

/** Returns the control point of the curve whose point at t = 0.5 is `midpoint`. */
export function getControlThroughMidpoint(
  start: Point,
  midpoint: Point,
  end: Point,
): Point {
  'worklet';
  return interpolatePoint(interpolatePoint(start, end, 0.5), midpoint, 2);
}
