import {
  clamp,
  getDistance,
  getPointOnCurve,
  interpolatePoint,
  type Curve,
  type Point,
} from 'domain/geometry';
import type {Path} from 'domain/play/types';
import {estimateCurveLength} from 'drawing/curveFrame';
import {SHOT_WIDTH_DP} from 'drawing/shotStroke';

/** A straight piece of a draft stroke, centred on `x` and `y`. Lengths are in dp. */
export interface Segment extends Point {
  angle: number;
  length: number;
  width: number;
  color: string;
}

interface StrokeOptions {
  color: string;
  scale: number;
  maxSegmentCount: number;
}

const MOVE_WIDTH_DP = 2;
const CRESCENT_GROWTH_DP = 4;
const DASH_PERIOD_DP = 10;
const DASH_FRACTION = 0.6;
/** The largest gap between a curve and the segments that stand for it. */
const FLATNESS_TOLERANCE_DP = 0.4;
/** Neighbouring segments overlap by this much, so that no seam shows between them. */
const OVERLAP_DP = 0.6;

function createSegment(
  from: Point,
  to: Point,
  width: number,
  color: string,
): Segment {
  return {
    ...interpolatePoint(from, to, 0.5),
    angle: Math.atan2(to.y - from.y, to.x - from.x),
    length: getDistance(from, to) + OVERLAP_DP,
    width,
    color,
  };
}

/** The error of n equal chords is the curve's distance from its own chord, divided by n². */
function countSmoothSegments(curve: Curve): number {
  const deviation = getDistance(
    getPointOnCurve(curve, 0.5),
    interpolatePoint(curve.start, curve.end, 0.5),
  );
  return Math.sqrt(deviation / FLATNESS_TOLERANCE_DP);
}

/** Approximates the stroke of `path` along `curve`, which is in dp. */
export function splitStroke(
  path: Path,
  curve: Curve,
  {color, scale, maxSegmentCount}: StrokeOptions,
): Segment[] {
  const style = path.kind === 'shot' ? path.shotType : 'move';
  const isDashed = style === 'move' || style === 'lob';
  const idealCount = isDashed
    ? estimateCurveLength(curve) / (DASH_PERIOD_DP * scale)
    : countSmoothSegments(curve);
  const count = clamp(Math.ceil(idealCount), 1, maxSegmentCount);
  const baseWidth = style === 'move' ? MOVE_WIDTH_DP : SHOT_WIDTH_DP;

  return Array.from({length: count}, (_, index) => {
    const t = (index + 0.5) / count;
    const halfSpan = (isDashed ? DASH_FRACTION : 1) / count / 2;
    const growth = style === 'slice' ? CRESCENT_GROWTH_DP * 4 * t * (1 - t) : 0;
    return createSegment(
      getPointOnCurve(curve, t - halfSpan),
      getPointOnCurve(curve, t + halfSpan),
      (baseWidth + growth) * scale,
      color,
    );
  });
}
