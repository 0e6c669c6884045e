import {clamp, type Point} from 'domain/geometry';
import {getCues} from 'domain/play/records';
import type {Play} from 'domain/play/types';
import {getCueObstacles, OBSTACLE_WEIGHTS, type Obstacle} from './cueObstacles';
import {measureBlockHeight} from './text/drawText';
import {measureText} from './text/measureText';
import {
  fitText,
  measureBlockWidth,
  splitWords,
  wrapText,
  type TextBlock,
} from './text/wrapText';
import {
  getSymbolScale,
  inflateRect,
  projectPoint,
  type Rect,
  type Size,
  type Viewport,
} from './viewport';

/** In dp. A cue without text has no `lines`, and an empty `box` at its dot. */
export interface CueLayout extends TextBlock {
  cueId: string;
  dot: Point;
  box: Rect;
}

const FONT_SIZE = 12;
/** Labels stay readable on a small court, where other symbols shrink further. */
const MIN_FONT_SCALE = 0.88;
const MAX_SINGLE_LINE_WIDTH_EMS = 10.5;
const PADDING_EMS = {x: 0.7, y: 0.46};
const SURFACE_MARGIN_DP = 3;
const LABEL_SPACING_DP = 3;

/** The distances from the dot at which a label is tried. */
const LEADER_LENGTHS_DP = [14, 28, 46, 70, 104, 150];
/** Angles from the positive x axis towards the bottom, most preferred first. */
const LEADER_ANGLES = [
  -30, -150, 30, 150, 0, 180, -90, 90, -60, -120, 60, 120,
].map(degrees => (degrees * Math.PI) / 180);
/** In the unit of obstacle costs: weighted square dp. */
const COST_PER_LEADER_DP = 2;

/** Returns one line if it is short, else two lines of similar length. */
function wrapLabel(
  text: string,
  fontSize: number,
  maxWidth: number,
): TextBlock {
  const singleLineLimit = MAX_SINGLE_LINE_WIDTH_EMS * fontSize;
  const fullWidth = measureText(text, fontSize);
  const widestWord = measureBlockWidth({lines: splitWords(text), fontSize});
  let width =
    fullWidth <= singleLineLimit
      ? singleLineLimit
      : Math.max(fullWidth / 2, Math.min(widestWord, singleLineLimit));
  while (width < maxWidth && wrapText(text, fontSize, width).length > 2) {
    width += fontSize / 2;
  }
  if (width < maxWidth) {
    return {lines: wrapText(text, fontSize, width), fontSize};
  }
  const fontSizes = [fontSize, fontSize * 0.9, fontSize * 0.8];
  return fitText(text, {maxWidth, maxLineCount: 2, fontSizes});
}

export function getNearestPointInRect(rect: Rect, point: Point): Point {
  return {
    x: clamp(point.x, rect.x, rect.x + rect.width),
    y: clamp(point.y, rect.y, rect.y + rect.height),
  };
}

/** Stops adding once the sum reaches `maxCost`. */
function getCoverageCost(
  box: Rect,
  obstacles: Obstacle[],
  maxCost: number,
): number {
  const right = box.x + box.width;
  const bottom = box.y + box.height;
  let cost = 0;
  for (let index = 0; index < obstacles.length && cost < maxCost; index += 1) {
    const {x, y, width, height, weight} = obstacles[index];
    if (y < bottom && y + height > box.y && x < right && x + width > box.x) {
      cost +=
        weight *
        (Math.min(right, x + width) - Math.max(box.x, x)) *
        (Math.min(bottom, y + height) - Math.max(box.y, y));
    }
  }
  return cost;
}

function getCandidateBox(
  dot: Point,
  {width, height}: Size,
  bounds: Rect,
  leaderLength: number,
  angle: number,
): Rect {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  // The leader meets the box on the side that faces the dot.
  const centerX =
    dot.x + cosine * leaderLength + (clamp(cosine * 1.3, -1, 1) * width) / 2;
  const centerY =
    dot.y + sine * leaderLength + (clamp(sine * 1.3, -1, 1) * height) / 2;
  return {
    x: clamp(centerX - width / 2, bounds.x, bounds.x + bounds.width - width),
    y: clamp(centerY - height / 2, bounds.y, bounds.y + bounds.height - height),
    width,
    height,
  };
}

/** Returns the box inside `bounds` that covers least and lies nearest to `dot`. */
function findBestBox(
  dot: Point,
  size: Size,
  bounds: Rect,
  obstacles: Obstacle[],
): Rect {
  let best = {box: {...dot, ...size}, cost: Infinity};
  for (const leaderLength of LEADER_LENGTHS_DP) {
    const leaderCost = leaderLength * COST_PER_LEADER_DP;
    for (const angle of LEADER_ANGLES) {
      if (leaderCost >= best.cost) {
        return best.box;
      }
      const box = getCandidateBox(dot, size, bounds, leaderLength, angle);
      const cost =
        leaderCost + getCoverageCost(box, obstacles, best.cost - leaderCost);
      // The margin keeps rounding errors from deciding between equal boxes after a pan.
      if (cost < best.cost - 0.01) {
        best = {box, cost};
      }
    }
  }
  return best.box;
}

/** Places every cue's label. The result does not depend on time, so labels never jump in playback. */
export function layOutCues(play: Play, viewport: Viewport): CueLayout[] {
  const cues = getCues(play);
  if (cues.length === 0) {
    return [];
  }
  const fontSize =
    FONT_SIZE * Math.max(MIN_FONT_SCALE, getSymbolScale(viewport));
  const paddingX = 2 * PADDING_EMS.x * fontSize;
  const paddingY = 2 * PADDING_EMS.y * fontSize;
  const bounds = inflateRect(viewport.surface, -SURFACE_MARGIN_DP);
  const obstacles = getCueObstacles(play, viewport);

  return cues.map(cue => {
    const dot = projectPoint(viewport, cue);
    const block = wrapLabel(cue.label, fontSize, bounds.width - paddingX);
    if (block.lines.length === 0) {
      return {cueId: cue.id, dot, box: {...dot, width: 0, height: 0}, ...block};
    }
    const size = {
      width: measureBlockWidth(block) + paddingX,
      height: measureBlockHeight(block) + paddingY,
    };
    const box = findBestBox(dot, size, bounds, obstacles);
    // Heavy obstacles go first, so that a bad candidate is rejected early.
    obstacles.unshift({
      ...inflateRect(box, LABEL_SPACING_DP),
      weight: OBSTACLE_WEIGHTS.label,
    });
    return {cueId: cue.id, dot, box, ...block};
  });
}
