import type {Point} from 'domain/geometry';
import {COLORS} from './colors';
import type {PathShape} from './displayList';
import {getCurveData, getRoundedRectData} from './pathData';
import {drawCircle, drawPath, offsetPoint} from './shapes';

/** Draws a dark arc and ball on an accent square whose top left corner is `origin`. */
export function drawAppMark(origin: Point, size: number): PathShape[] {
  const getPoint = (x: number, y: number) => offsetPoint(origin, x, y, size);
  const square = {...origin, width: size, height: size};
  const arc = {
    start: getPoint(0.25, 0.76),
    control: getPoint(0.33, 0.27),
    end: getPoint(0.7, 0.3),
  };
  return [
    drawPath(getRoundedRectData(square, size * 0.26), {fill: COLORS.accent}),
    drawPath(getCurveData(arc), {
      stroke: COLORS.ink,
      strokeWidth: size * 0.095,
    }),
    drawCircle(getPoint(0.73, 0.3), size * 0.115, {fill: COLORS.ink}),
  ];
}
