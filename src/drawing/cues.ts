import {COLORS} from './colors';
import type {CueLayout} from './cueLayout';
import type {DisplayList} from './displayList';
import {getPolylineData, getRoundedRectData} from './pathData';
import {drawCircle, drawPath} from './shapes';
import {drawTextBlock, measureBlockHeight} from './text/drawText';
import {getNearestPointInRect, inflateRect, type Rect} from './viewport';

const DOT_RADIUS_DP = 4;
const SELECTED_DOT_RING_RADIUS_DP = 12;

/** Returns the area that `drawCue` paints. */
export function getCueBounds({dot, box}: CueLayout): Rect {
  const x = Math.min(dot.x, box.x);
  const y = Math.min(dot.y, box.y);
  const width = Math.max(dot.x, box.x + box.width) - x;
  const height = Math.max(dot.y, box.y + box.height) - y;
  return inflateRect({x, y, width, height}, SELECTED_DOT_RING_RADIUS_DP + 2);
}

function drawLabel(layout: CueLayout, fill: string): DisplayList {
  const {dot, box, fontSize} = layout;
  const radius = fontSize * 0.75;
  // Aiming inside the box keeps the leader attached at a rounded corner.
  const leaderEnd = getNearestPointInRect(inflateRect(box, -radius / 2), dot);
  const textOrigin = {
    x: box.x + box.width / 2,
    y: box.y + (box.height - measureBlockHeight(layout)) / 2,
  };
  return [
    drawPath(getRoundedRectData({...box, y: box.y + 1.5}, radius), {
      fill: COLORS.shadow,
      alpha: 0.22,
    }),
    drawPath(getPolylineData([dot, leaderEnd]), {
      stroke: fill,
      strokeWidth: 1.5,
    }),
    drawPath(getRoundedRectData(box, radius), {fill}),
    ...drawTextBlock(layout, textOrigin, {fill: COLORS.ink}),
  ];
}

export function drawCue(layout: CueLayout, isSelected = false): DisplayList {
  const fill = isSelected ? COLORS.accent : COLORS.white;
  const ring = drawCircle(layout.dot, SELECTED_DOT_RING_RADIUS_DP, {
    fill: COLORS.white,
    alpha: 0.35,
  });
  return [
    ...(isSelected ? [ring] : []),
    ...(layout.lines.length > 0 ? drawLabel(layout, fill) : []),
    drawCircle(layout.dot, DOT_RADIUS_DP, {
      fill,
      stroke: COLORS.ink,
      strokeWidth: 1.5,
    }),
  ];
}
