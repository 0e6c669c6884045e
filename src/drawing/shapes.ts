import type {Point} from 'domain/geometry';
import type {DisplayList, PathShape} from './displayList';
import {getCircleData} from './pathData';

export const ORIGIN: Point = {x: 0, y: 0};

export type PathStyle = Omit<PathShape, 'kind' | 'd'>;

export function drawPath(d: string, style: PathStyle): PathShape {
  return {kind: 'path', d, ...style};
}

export function drawCircle(
  center: Point,
  radius: number,
  style: PathStyle,
): PathShape {
  return drawPath(getCircleData(center, radius), style);
}

/** Multiplies the opacity of every shape by `alpha`. */
export function fadeShapes(shapes: DisplayList, alpha: number): DisplayList {
  if (alpha === 0) {
    return [];
  }
  return alpha === 1
    ? shapes
    : shapes.map(shape => ({...shape, alpha: (shape.alpha ?? 1) * alpha}));
}

/** Joins paths of equal style into one, painted where the first of them was. */
export function mergePaths(shapes: PathShape[]): PathShape[] {
  const shapesByStyle = new Map<string, PathShape>();
  for (const shape of shapes) {
    const {fill, stroke, strokeWidth, dash, alpha} = shape;
    const style = [fill, stroke, strokeWidth, dash, alpha].join('|');
    const merged = shapesByStyle.get(style);
    shapesByStyle.set(
      style,
      merged ? {...merged, d: `${merged.d} ${shape.d}`} : shape,
    );
  }
  return [...shapesByStyle.values()];
}

/** Returns `origin` moved by (`x`, `y`) times `scale`. */
export function offsetPoint(
  origin: Point,
  x: number,
  y: number,
  scale: number,
): Point {
  'worklet';
  return {x: origin.x + x * scale, y: origin.y + y * scale};
}
