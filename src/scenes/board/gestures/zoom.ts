import {
  clamp,
  getDistance,
  interpolatePoint,
  type Point,
} from 'domain/geometry';
import {unprojectPoint, type Viewport} from 'drawing/viewport';
import {MAX_ZOOM_SCALE, MIN_ZOOM_SCALE} from './constants';

/** `x` and `y` place the surface's top left corner, in fitted surface sizes, so a zoom survives rotation. */
export interface Zoom extends Point {
  scale: number;
}

export const FIT_ZOOM: Zoom = {scale: 1, x: 0, y: 0};

export type FingerPair = [Point, Point];

/** The zoomed surface always covers the fitted one, so the court cannot leave the screen. */
function clampZoom({scale, x, y}: Zoom): Zoom {
  return {scale, x: clamp(x, 1 - scale, 0), y: clamp(y, 1 - scale, 0)};
}

export function applyZoom(fitted: Viewport, zoom: Zoom): Viewport {
  const {x, y, width, height} = fitted.surface;
  return {
    ...fitted,
    surface: {
      x: x + zoom.x * width,
      y: y + zoom.y * height,
      width: width * zoom.scale,
      height: height * zoom.scale,
    },
  };
}

/** Returns the zoom at `scale` in which the court point that was under `from` is under `to`. */
export function panZoom(
  fitted: Viewport,
  zoom: Zoom,
  from: Point,
  to: Point,
  scale = zoom.scale,
): Zoom {
  const courtPoint = unprojectPoint(applyZoom(fitted, zoom), from);
  const destination = unprojectPoint(fitted, to);
  return clampZoom({
    scale,
    x: destination.x - courtPoint.x * scale,
    y: destination.y - courtPoint.y * scale,
  });
}

export function pinchZoom(
  fitted: Viewport,
  zoom: Zoom,
  from: FingerPair,
  to: FingerPair,
): Zoom {
  const ratio = getDistance(...to) / Math.max(1, getDistance(...from));
  return panZoom(
    fitted,
    zoom,
    interpolatePoint(...from, 0.5),
    interpolatePoint(...to, 0.5),
    clamp(zoom.scale * ratio, MIN_ZOOM_SCALE, MAX_ZOOM_SCALE),
  );
}
