import {SURFACE_ASPECT_RATIO} from 'domain/court';
import {clamp, type Curve, type Point} from 'domain/geometry';

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner. */
export interface Rect extends Point, Size {}

/** The size of a drawing in dp. Zooming in makes `surface` larger than the drawing. */
export interface Viewport extends Size {
  /** Where the 0 to 1 surface lies in the drawing. */
  surface: Rect;
}

/** The surface width at which symbols have their nominal size in dp. */
const NOMINAL_SURFACE_WIDTH_DP = 322;

/** Returns the viewport that centres the whole surface in `size`. */
export function fitViewport({width, height}: Size): Viewport {
  'worklet';
  const surfaceWidth = Math.min(width, height * SURFACE_ASPECT_RATIO);
  const surfaceHeight = surfaceWidth / SURFACE_ASPECT_RATIO;
  return {
    width,
    height,
    surface: {
      x: (width - surfaceWidth) / 2,
      y: (height - surfaceHeight) / 2,
      width: surfaceWidth,
      height: surfaceHeight,
    },
  };
}

/** Converts surface coordinates to dp. */
export function projectPoint({surface}: Viewport, point: Point): Point {
  'worklet';
  return {
    x: surface.x + point.x * surface.width,
    y: surface.y + point.y * surface.height,
  };
}

/** Converts dp to surface coordinates, without clamping. */
export function unprojectPoint({surface}: Viewport, point: Point): Point {
  'worklet';
  return {
    x: (point.x - surface.x) / surface.width,
    y: (point.y - surface.y) / surface.height,
  };
}

export function projectCurve(viewport: Viewport, curve: Curve): Curve {
  'worklet';
  return {
    start: projectPoint(viewport, curve.start),
    control: projectPoint(viewport, curve.control),
    end: projectPoint(viewport, curve.end),
  };
}

/** Players, strokes and handles grow more slowly than the court, so zooming in separates them. */
export function getSymbolScale({surface}: Viewport): number {
  'worklet';
  return clamp(Math.sqrt(surface.width / NOMINAL_SURFACE_WIDTH_DP), 0.5, 1.25);
}

/** Returns the square of half-width `radius` around `center`. */
export function getSquareAround(center: Point, radius: number): Rect {
  return {
    x: center.x - radius,
    y: center.y - radius,
    width: 2 * radius,
    height: 2 * radius,
  };
}

/** Grows `rect` by `margin` on every side; a negative `margin` shrinks it. */
export function inflateRect(rect: Rect, margin: number): Rect {
  return {
    x: rect.x - margin,
    y: rect.y - margin,
    width: rect.width + 2 * margin,
    height: rect.height + 2 * margin,
  };
}

export function getNearestPointInRect(rect: Rect, point: Point): Point {
  return {
    x: clamp(point.x, rect.x, rect.x + rect.width),
    y: clamp(point.y, rect.y, rect.y + rect.height),
  };
}

export function isOverlapping(a: Rect, b: Rect): boolean {
  return (
    a.x < b.x + b.width &&
    b.x < a.x + a.width &&
    a.y < b.y + b.height &&
    b.y < a.y + a.height
  );
}

export function containsPoint(rect: Rect, {x, y}: Point): boolean {
  return (
    x >= rect.x &&
    x <= rect.x + rect.width &&
    y >= rect.y &&
    y <= rect.y + rect.height
  );
}

/** `a` and `b` must overlap. */
export function intersectRects(a: Rect, b: Rect): Rect {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  return {
    x,
    y,
    width: Math.min(a.x + a.width, b.x + b.width) - x,
    height: Math.min(a.y + a.height, b.y + b.height) - y,
  };
}
