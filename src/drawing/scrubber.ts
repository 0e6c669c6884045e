import {clamp} from 'domain/geometry';
import type {Step} from 'domain/play/steps';
import type {Play} from 'domain/play/types';
import type {Timeline} from 'domain/playback/timeline';
import {COLORS, getPathColor} from './colors';
import type {DisplayList} from './displayList';
import {getRoundedRectData} from './pathData';
import {drawCircle, drawPath, mergePaths} from './shapes';
import {drawText} from './text/drawText';
import {measureText} from './text/measureText';
import type {Rect} from './viewport';

export const SCRUBBER_HEIGHT_DP = 44;
export const SCRUBBER_TRACK = {top: 14, height: 24, radius: 9} as const;

const TICK_Y_DP = 6;
const TICK_RADIUS_DP = 2.5;
const FONT_SIZE = 12;
const CAPTION_INSET_DP = 9;
const MIN_CAPTION_MARGIN_DP = 2;
/** A track on which fewer segments could show their number shows none. */
const MIN_NUMBERED_FRACTION = 0.8;

export interface ScrubberOptions {
  width: number;
  /** The name of each step, such as "Slice". */
  stepNames: string[];
  /** The colours of the part that has not been played. */
  trackColor: string;
  textColor: string;
}

export interface ScrubberLayers {
  unplayed: DisplayList;
  /** Covers `unplayed` from the left edge to the playhead. */
  played: DisplayList;
}

export function getStepCaption(order: number, name: string): string {
  return `${order + 1} · ${name}`;
}

/** Labels every segment with its caption, else with its number, else not at all, as the widths allow. */
function drawLabels(
  segments: Rect[],
  stepNames: string[],
  fill: string,
): DisplayList {
  const y = SCRUBBER_TRACK.top + SCRUBBER_TRACK.height / 2;
  const getMargin = (text: string, order: number) =>
    (segments[order].width - measureText(text, FONT_SIZE)) / 2;
  const captions = stepNames.map((name, order) => getStepCaption(order, name));
  if (
    captions.every(
      (text, order) => getMargin(text, order) >= MIN_CAPTION_MARGIN_DP,
    )
  ) {
    return captions.map((text, order) => {
      const x =
        segments[order].x + Math.min(CAPTION_INSET_DP, getMargin(text, order));
      return drawText(text, {x, y}, FONT_SIZE, {fill, anchor: 'start'});
    });
  }
  const numbers = segments.flatMap(({x, width}, order) => {
    const text = String(order + 1);
    return getMargin(text, order) >= 0
      ? [drawText(text, {x: x + width / 2, y}, FONT_SIZE, {fill})]
      : [];
  });
  return numbers.length >= MIN_NUMBERED_FRACTION * segments.length
    ? numbers
    : [];
}

/** Draws one segment per step, as wide as its duration, and a tick above each timed cue. */
export function drawScrubber(
  play: Play,
  {steps, cues, durationMs}: Timeline,
  {width, stepNames, trackColor, textColor}: ScrubberOptions,
): ScrubberLayers {
  const getX = (timeMs: number) => (width * timeMs) / durationMs;
  const gap = Math.min(3, width / steps.length / 6);

  const segments = steps.map(step => {
    const isLast = step.order === steps.length - 1;
    return {
      x: getX(step.startMs),
      y: SCRUBBER_TRACK.top,
      width: Math.max(1, getX(step.durationMs) - (isLast ? 0 : gap)),
      height: SCRUBBER_TRACK.height,
    };
  });

  const drawSegments = (getFill: (step: Step) => string, labelFill: string) => {
    const boxes = segments.map((rect, order) => {
      const radius = Math.min(SCRUBBER_TRACK.radius, rect.width * 0.35);
      return drawPath(getRoundedRectData(rect, radius), {
        fill: getFill(steps[order]),
      });
    });
    return [
      ...mergePaths(boxes),
      ...drawLabels(segments, stepNames, labelFill),
    ];
  };

  const ticks = cues.flatMap(({window}) => {
    if (window === null) {
      return [];
    }
    const x = clamp(
      getX(window.startMs),
      TICK_RADIUS_DP,
      width - TICK_RADIUS_DP,
    );
    return [drawCircle({x, y: TICK_Y_DP}, TICK_RADIUS_DP, {fill: textColor})];
  });
  return {
    unplayed: [
      ...drawSegments(() => trackColor, textColor),
      ...mergePaths(ticks),
    ],
    played: drawSegments(
      ({shot, moves}) => getPathColor(play, shot ?? moves[0]),
      COLORS.ink,
    ),
  };
}
