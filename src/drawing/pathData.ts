import type {Curve, Point} from 'domain/geometry';
import type {Rect} from './viewport';

// Circles and rectangles wind clockwise, so that merged paths fill without holes.

/** The control point distance, in radii, of a cubic that approximates a quarter circle. */
const CIRCLE_KAPPA = 0.5523;

function formatPoint(x: number, y: number): string {
  'worklet';
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function getPolylineData(points: Point[]): string {
  'worklet';
  return `M ${points.map(({x, y}) => formatPoint(x, y)).join(' L ')}`;
}

export function getPolygonData(points: Point[]): string {
  'worklet';
  return `${getPolylineData(points)} Z`;
}

export function getCurveData({start, control, end}: Curve): string {
  'worklet';
  return `M ${formatPoint(start.x, start.y)} Q ${formatPoint(control.x, control.y)} ${formatPoint(end.x, end.y)}`;
}

export function getRectData({x, y, width, height}: Rect): string {
  'worklet';
  return getPolygonData([
    {x, y},
    {x: x + width, y},
    {x: x + width, y: y + height},
    {x, y: y + height},
  ]);
}

export function getRoundedRectData(rect: Rect, radius: number): string {
  'worklet';
  const {x: left, y: top} = rect;
  const right = left + rect.width;
  const bottom = top + rect.height;
  const inset = radius * (1 - CIRCLE_KAPPA);
  return [
    `M ${formatPoint(right - radius, top)}`,
    `C ${formatPoint(right - inset, top)} ${formatPoint(right, top + inset)} ${formatPoint(right, top + radius)}`,
    `L ${formatPoint(right, bottom - radius)}`,
    `C ${formatPoint(right, bottom - inset)} ${formatPoint(right - inset, bottom)} ${formatPoint(right - radius, bottom)}`,
    `L ${formatPoint(left + radius, bottom)}`,
    `C ${formatPoint(left + inset, bottom)} ${formatPoint(left, bottom - inset)} ${formatPoint(left, bottom - radius)}`,
    `L ${formatPoint(left, top + radius)}`,
    `C ${formatPoint(left, top + inset)} ${formatPoint(left + inset, top)} ${formatPoint(left + radius, top)}`,
    'Z',
  ].join(' ');
}

export function getCircleData({x, y}: Point, radius: number): string {
  'worklet';
  const reach = radius * CIRCLE_KAPPA;
  return [
    `M ${formatPoint(x, y - radius)}`,
    `C ${formatPoint(x + reach, y - radius)} ${formatPoint(x + radius, y - reach)} ${formatPoint(x + radius, y)}`,
    `C ${formatPoint(x + radius, y + reach)} ${formatPoint(x + reach, y + radius)} ${formatPoint(x, y + radius)}`,
    `C ${formatPoint(x - reach, y + radius)} ${formatPoint(x - radius, y + reach)} ${formatPoint(x - radius, y)}`,
    `C ${formatPoint(x - radius, y - reach)} ${formatPoint(x - reach, y - radius)} ${formatPoint(x, y - radius)}`,
    'Z',
  ].join(' ');
}
