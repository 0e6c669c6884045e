import {getDistance, type Point} from 'domain/geometry';
import type {Ball, Pulse} from 'domain/playback/ballFlight';
import {COLORS} from './colors';
import type {DisplayList} from './displayList';
import {getCurveData, getPolygonData} from './pathData';
import {drawCircle, drawPath, offsetPoint} from './shapes';
import {getSymbolScale, projectPoint, type Viewport} from './viewport';

export const BALL_RADIUS_DP = 7;
export const HALO_RADIUS_DP = 17;
export const PULSE_RADIUS_DP = 24;
/** The size of the ball at a height of 1, relative to its size on the ground. */
const MAX_BALL_GROWTH = 1.9;

/** Where a symbol is drawn, in dp; `scale` multiplies its nominal size. */
export interface Pose extends Point {
  scale: number;
  alpha: number;
}

/** Returns where something at `height` (0 to 1) above `point` casts its shadow, in dp. */
export function getShadowPoint(
  point: Point,
  height: number,
  symbolScale: number,
): Point {
  'worklet';
  return offsetPoint(point, 1 + 22 * height, 1.5 + 26 * height, symbolScale);
}

export function getBallPose(ball: Ball, viewport: Viewport): Pose {
  'worklet';
  const growth = 1 + (MAX_BALL_GROWTH - 1) * ball.height;
  return {
    ...projectPoint(viewport, ball.position),
    scale: getSymbolScale(viewport) * growth,
    alpha: 1,
  };
}

export function getShadowPose(ball: Ball, viewport: Viewport): Pose {
  'worklet';
  const scale = getSymbolScale(viewport);
  const position = projectPoint(viewport, ball.position);
  return {
    ...getShadowPoint(position, ball.height, scale),
    scale: scale * (1 - 0.15 * ball.height),
    alpha: 1 - 0.25 * ball.height,
  };
}

export function getPulsePose(pulse: Pulse, viewport: Viewport): Pose {
  'worklet';
  const easedProgress = 1 - (1 - pulse.progress) ** 2;
  return {
    ...projectPoint(viewport, pulse.position),
    scale: getSymbolScale(viewport) * (0.3 + 0.7 * easedProgress),
    alpha: 1 - pulse.progress,
  };
}

export function drawBall(center: Point, scale: number): DisplayList {
  const seams = [-1, 1].map(side =>
    getCurveData({
      start: offsetPoint(center, side * 4.6, -4.8, scale),
      control: offsetPoint(center, side * 0.4, 0, scale),
      end: offsetPoint(center, side * 4.6, 4.8, scale),
    }),
  );
  return [
    drawCircle(center, BALL_RADIUS_DP * scale, {
      fill: COLORS.ball,
      stroke: COLORS.ink,
      strokeWidth: 1.1 * scale,
    }),
    drawPath(seams.join(' '), {
      stroke: COLORS.ink,
      strokeWidth: 0.8 * scale,
      alpha: 0.7,
    }),
  ];
}

export function drawBallShadow(center: Point, scale: number): DisplayList {
  return [
    drawCircle(center, BALL_RADIUS_DP * scale, {
      fill: COLORS.shadow,
      alpha: 0.38,
    }),
  ];
}

/** Marks the resting ball as the start of the next drag. */
export function drawHalo(center: Point, scale: number): DisplayList {
  const radius = HALO_RADIUS_DP * scale;
  return [
    drawCircle(center, radius, {fill: COLORS.ball, alpha: 0.18}),
    drawCircle(center, radius, {
      stroke: COLORS.ball,
      strokeWidth: 1.2 * scale,
      alpha: 0.6,
    }),
  ];
}

export function drawPulse(center: Point, scale: number): DisplayList {
  const radius = PULSE_RADIUS_DP * scale;
  return [
    drawCircle(center, radius, {fill: COLORS.white, alpha: 0.25}),
    drawCircle(center, radius, {stroke: COLORS.white, strokeWidth: 2 * scale}),
  ];
}

/** Draws a streak that narrows from the ball at `head` to nothing at `end`. */
export function drawTail(head: Point, end: Point, scale: number): DisplayList {
  const length = getDistance(head, end);
  if (length === 0) {
    return [];
  }
  const normalX = (head.y - end.y) / length;
  const normalY = (end.x - head.x) / length;
  const halfWidth = BALL_RADIUS_DP * 0.9 * scale;
  const corners = [
    offsetPoint(head, normalX, normalY, halfWidth),
    end,
    offsetPoint(head, normalX, normalY, -halfWidth),
  ];
  return [drawPath(getPolygonData(corners), {fill: COLORS.ball, alpha: 0.45})];
}
