import {
  getPointOnCurve,
  interpolatePoint,
  type Curve,
  type Point,
} from 'domain/geometry';
import {findPiece} from 'domain/play/records';
import type {Path, Play, Shot} from 'domain/play/types';
import {COLORS, getPathColor} from './colors';
import {reverseCurve, shortenCurve} from './curveFrame';
import type {DisplayList, PathShape} from './displayList';
import {getCurveData} from './pathData';
import {drawMarker, MARKER_RADIUS_DP} from './pieces';
import {drawCircle, drawPath} from './shapes';
import {drawShotStroke, splitArrow, type StrokeStyle} from './shotStroke';
import {
  getSymbolScale,
  projectCurve,
  projectPoint,
  type Viewport,
} from './viewport';

export const BOUNCE_MARK_RADIUS_DP = 8;

/** The arrowhead stops this far from the end of a shot, so that the ball does not cover it. */
export const ARROW_GAP_DP = 8;
const HIGHLIGHT_WIDTH_DP = 16;

/** Returns the straight line from the wall to the ball's resting point, in dp, or null. */
export function projectRebound(viewport: Viewport, shot: Shot): Curve | null {
  if (shot.reboundEnd === null) {
    return null;
  }
  const start = projectPoint(viewport, shot.end);
  const end = projectPoint(viewport, shot.reboundEnd);
  return {start, control: interpolatePoint(start, end, 0.5), end};
}

export function drawBounceMark(
  center: Point,
  {color, scale}: StrokeStyle,
): PathShape[] {
  return [
    drawCircle(center, BOUNCE_MARK_RADIUS_DP * scale, {
      stroke: color,
      strokeWidth: 1.4 * scale,
    }),
    drawCircle(center, 4 * scale, {fill: COLORS.white}),
  ];
}

function drawShot(
  shot: Shot,
  viewport: Viewport,
  style: StrokeStyle,
): PathShape[] {
  const {color, scale} = style;
  const curve = projectCurve(viewport, shot);
  const rebound = projectRebound(viewport, shot);
  const {shaft, head} = splitArrow(
    shortenCurve(rebound ?? curve, ARROW_GAP_DP * scale),
    style,
  );
  const shapes = [
    ...drawShotStroke(shot, rebound ? curve : shaft, style),
    head,
  ];
  if (rebound) {
    shapes.push(
      drawPath(getCurveData(shaft), {stroke: color, strokeWidth: 2 * scale}),
      drawCircle(curve.end, 3.5 * scale, {fill: color}),
    );
  }
  if (shot.bounceFraction !== null) {
    shapes.push(
      ...drawBounceMark(getPointOnCurve(curve, shot.bounceFraction), style),
    );
  }
  return shapes;
}

export function drawDashes(
  curve: Curve,
  {color, scale}: StrokeStyle,
): PathShape {
  return drawPath(getCurveData(curve), {
    stroke: color,
    strokeWidth: 1.8 * scale,
    dash: [3.6 * scale, 5 * scale],
  });
}

/** Draws a shot or move at full strength, without its handle. */
export function drawPlayPath(
  play: Play,
  path: Path,
  viewport: Viewport,
  hasMarker: boolean,
): DisplayList {
  const scale = getSymbolScale(viewport);
  const style = {color: getPathColor(play, path), scale};
  if (path.kind === 'shot') {
    return drawShot(path, viewport, style);
  }
  const curve = projectCurve(viewport, path);
  const player = findPiece(play, path.fromPieceId);
  if (!hasMarker || player?.kind !== 'player') {
    return [drawDashes(curve, style)];
  }
  // Markers are translucent, so the dashes stop at their edges.
  const gap = (MARKER_RADIUS_DP + 1) * scale;
  const dashes = shortenCurve(reverseCurve(shortenCurve(curve, gap)), gap);
  return [drawDashes(dashes, style), ...drawMarker(player, curve.end, scale)];
}

/** Draws the band that lies under a selected path. */
export function drawPathHighlight(path: Path, viewport: Viewport): DisplayList {
  const rebound = path.kind === 'shot' ? projectRebound(viewport, path) : null;
  const curves = [projectCurve(viewport, path), ...(rebound ? [rebound] : [])];
  return [
    drawPath(curves.map(getCurveData).join(' '), {
      stroke: COLORS.white,
      strokeWidth: HIGHLIGHT_WIDTH_DP * getSymbolScale(viewport),
      alpha: 0.24,
    }),
  ];
}
