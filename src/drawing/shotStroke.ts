import {getPointOnCurve, type Curve} from 'domain/geometry';
import type {Shot} from 'domain/play/types';
import {getBallHeight, getShotFraction} from 'domain/playback/ballFlight';
import {getShadowPoint} from './ball';
import {COLORS} from './colors';
import {
  estimateCurveLength,
  getCurveFrame,
  getFractions,
  getFramePoint,
  shortenCurve,
} from './curveFrame';
import type {PathShape} from './displayList';
import {
  getCircleData,
  getCurveData,
  getPolygonData,
  getPolylineData,
} from './pathData';
import {drawPath} from './shapes';

export const SHOT_WIDTH_DP = 2.8;
const ARROW_LENGTH_DP = 13;
const CRESCENT_WIDTH_DP = 7.5;
const CHEVRON_SPACING_DP = 13;
/** A shorter shot, such as a dink, has room for only one. */
const MIN_THREE_CHEVRON_LENGTH_DP = 150;
const LOB_DOT_SPACING_DP = 12;

export interface StrokeStyle {
  color: string;
  /** Multiplies every size in dp. */
  scale: number;
}

export function drawLine(curve: Curve, {color, scale}: StrokeStyle): PathShape {
  return drawPath(getCurveData(curve), {
    stroke: color,
    strokeWidth: SHOT_WIDTH_DP * scale,
  });
}

/** Splits `curve` into an arrowhead at its end and the shaft that leads to it. */
export function splitArrow(
  curve: Curve,
  {color, scale}: StrokeStyle,
): {shaft: Curve; head: PathShape} {
  const length = ARROW_LENGTH_DP * scale;
  const tip = getCurveFrame(curve, 1);
  const corners = [
    tip.point,
    getFramePoint(tip, -length, length * 0.54),
    getFramePoint(tip, -length * 0.76, 0),
    getFramePoint(tip, -length, -length * 0.54),
  ];
  return {
    shaft: shortenCurve(curve, length * 0.5),
    head: drawPath(getPolygonData(corners), {fill: color}),
  };
}

export function drawCrescent(
  curve: Curve,
  {color, scale}: StrokeStyle,
): PathShape {
  const fractions = getFractions(20);
  const getEdge = (side: number) =>
    fractions.map(t => {
      const halfWidth = 0.7 + (CRESCENT_WIDTH_DP / 2 - 0.7) * 4 * t * (1 - t);
      return getFramePoint(
        getCurveFrame(curve, t),
        0,
        side * halfWidth * scale,
      );
    });
  return drawPath(getPolygonData([...getEdge(-1), ...getEdge(1).reverse()]), {
    fill: color,
  });
}

/** Drawn on the hitter's side, where neither the handle nor the bounce mark is. */
function drawChevrons(curve: Curve, {color, scale}: StrokeStyle): PathShape {
  const lengthDp = estimateCurveLength(curve) / scale;
  const offsets =
    lengthDp < MIN_THREE_CHEVRON_LENGTH_DP
      ? [0]
      : [-1, 0, 1].map(index => (index * CHEVRON_SPACING_DP) / lengthDp);
  const chevrons = offsets.map(offset => {
    const frame = getCurveFrame(curve, 0.27 + offset);
    return getPolylineData([
      getFramePoint(frame, -6 * scale, -5.5 * scale),
      frame.point,
      getFramePoint(frame, -6 * scale, 5.5 * scale),
    ]);
  });
  return drawPath(chevrons.join(' '), {
    stroke: color,
    strokeWidth: 2.3 * scale,
  });
}

function drawLobDots(
  shot: Shot,
  curve: Curve,
  {color, scale}: StrokeStyle,
): PathShape[] {
  const dotCount = Math.ceil(
    estimateCurveLength(curve) / (LOB_DOT_SPACING_DP * scale),
  );
  const samples = getFractions(Math.max(3, dotCount)).map(t => ({
    point: getPointOnCurve(curve, t),
    height: getBallHeight(shot, getShotFraction(shot, t)),
  }));
  const shadow = samples.map(({point, height}) =>
    getShadowPoint(point, height, scale),
  );
  const dots = samples.map(({point, height}) =>
    getCircleData(point, (1.5 + 2.7 * height) * scale),
  );
  return [
    drawPath(getPolylineData(shadow), {
      stroke: COLORS.shadow,
      strokeWidth: 3 * scale,
      alpha: 0.22,
    }),
    drawPath(dots.join(' '), {fill: color}),
  ];
}

/** Draws `curve`, which is in dp, in the manner of the shot's type. */
export function drawShotStroke(
  shot: Shot,
  curve: Curve,
  style: StrokeStyle,
): PathShape[] {
  switch (shot.shotType) {
    case 'flat':
      return [drawLine(curve, style)];
    case 'topspin':
      return [drawLine(curve, style), drawChevrons(curve, style)];
    case 'slice':
      return [drawCrescent(curve, style)];
    case 'lob':
      return drawLobDots(shot, curve, style);
  }
}
