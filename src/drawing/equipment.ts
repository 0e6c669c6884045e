import type {Point} from 'domain/geometry';
import type {EquipmentKind} from 'domain/play/types';
import {COLORS} from './colors';
import type {PathShape} from './displayList';
import {getCircleData, getPolygonData, getRoundedRectData} from './pathData';
import {drawCircle, drawPath, offsetPoint} from './shapes';
import {getSquareAround} from './viewport';

function drawCone(center: Point, scale: number): PathShape[] {
  const getTrapezoidData = (
    top: number,
    topHalfWidth: number,
    bottom: number,
    bottomHalfWidth: number,
  ) =>
    getPolygonData([
      offsetPoint(center, -topHalfWidth, top, scale),
      offsetPoint(center, topHalfWidth, top, scale),
      offsetPoint(center, bottomHalfWidth, bottom, scale),
      offsetPoint(center, -bottomHalfWidth, bottom, scale),
    ]);
  const body = getTrapezoidData(-10, 1.2, 7, 6.5);
  const base = getTrapezoidData(7, 9, 8.5, 9);
  return [
    drawPath(`${body} ${base}`, {
      fill: COLORS.cone,
      stroke: COLORS.cone,
      strokeWidth: 2 * scale,
    }),
    drawPath(getTrapezoidData(-2.5, 4.55, 1.5, 5.8), {fill: COLORS.white}),
  ];
}

function drawTarget(center: Point, scale: number): PathShape[] {
  const rings = [20, 11.5].map(radius => getCircleData(center, radius * scale));
  return [
    drawCircle(center, 20 * scale, {fill: COLORS.white, alpha: 0.16}),
    drawPath(rings.join(' '), {
      stroke: COLORS.white,
      strokeWidth: 1.6 * scale,
      alpha: 0.85,
    }),
    drawCircle(center, 4 * scale, {fill: COLORS.cone}),
  ];
}

function drawBasket(center: Point, scale: number): PathShape[] {
  const balls = [-4.8, 4.8].flatMap(x =>
    [-4.8, 4.8].map(y =>
      getCircleData(offsetPoint(center, x, y, scale), 3.9 * scale),
    ),
  );
  return [
    drawPath(
      getRoundedRectData(getSquareAround(center, 13 * scale), 6 * scale),
      {
        fill: COLORS.ink,
        stroke: COLORS.white,
        strokeWidth: 1.8 * scale,
      },
    ),
    drawPath(balls.join(' '), {fill: COLORS.ball}),
  ];
}

export const EQUIPMENT_PAINTERS: Record<
  EquipmentKind,
  (center: Point, scale: number) => PathShape[]
> = {cone: drawCone, target: drawTarget, basket: drawBasket};
