import type {Point} from 'domain/geometry';
import {getCues} from 'domain/play/records';
import {getSteps} from 'domain/play/steps';
import type {Play} from 'domain/play/types';
import {
  areConcurrent,
  getCueWindow,
  type CueWindow,
} from 'domain/playback/cueWindow';
import {getMotionObstacles, getObstaclesDuring} from './cueMotionObstacles';
import {getCueObstacles, OBSTACLE_WEIGHTS} from './cueObstacles';
import {findBestBox} from './cuePlacement';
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
  containsPoint,
  getSymbolScale,
  inflateRect,
  projectPoint,
  type Rect,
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

/**
 * Places every cue's label. The result does not depend on time, so labels never jump in playback.
 * A cue whose dot is in `visibleArea`, the part of a zoomed surface on screen, has its label there.
 */
export function layOutCues(
  play: Play,
  viewport: Viewport,
  visibleArea: Rect = viewport.surface,
): CueLayout[] {
  const cues = getCues(play);
  if (cues.length === 0) {
    return [];
  }
  const fontSize =
    FONT_SIZE * Math.max(MIN_FONT_SCALE, getSymbolScale(viewport));
  const paddingX = 2 * PADDING_EMS.x * fontSize;
  const paddingY = 2 * PADDING_EMS.y * fontSize;
  const fixedObstacles = getCueObstacles(play, viewport);
  const motionObstacles = getMotionObstacles(play, viewport);
  const steps = getSteps(play);
  const labels: {rect: Rect; window: CueWindow | null}[] = [];

  return cues.map(cue => {
    const dot = projectPoint(viewport, cue);
    const bounds = inflateRect(
      containsPoint(visibleArea, dot) ? visibleArea : viewport.surface,
      -SURFACE_MARGIN_DP,
    );
    const block = wrapLabel(cue.label, fontSize, bounds.width - paddingX);
    if (block.lines.length === 0) {
      return {cueId: cue.id, dot, box: {...dot, width: 0, height: 0}, ...block};
    }
    const size = {
      width: measureBlockWidth(block) + paddingX,
      height: measureBlockHeight(block) + paddingY,
    };
    const window = getCueWindow(play, steps, cue);
    const labelObstacles = labels.map(label => ({
      ...label.rect,
      weight: areConcurrent(label.window, window)
        ? OBSTACLE_WEIGHTS.concurrentLabel
        : OBSTACLE_WEIGHTS.label,
    }));
    const box = findBestBox(dot, size, bounds, labelObstacles, [
      ...fixedObstacles,
      ...getObstaclesDuring(motionObstacles, window),
    ]);
    labels.unshift({rect: inflateRect(box, LABEL_SPACING_DP), window});
    return {cueId: cue.id, dot, box, ...block};
  });
}
