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

export const SCRUBBER_HEIGHT_DP = 44;
export const SCRUBBER_TRACK = {top: 14, height: 24, radius: 9} as const;

const TICK_Y_DP = 6;
const TICK_RADIUS_DP = 2.5;
const FONT_SIZE = 12;
const LABEL_INSET_DP = 9;
const MIN_LABEL_MARGIN_DP = 1;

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

/** Each segment shows its caption, only its number, or nothing, as its width allows. */
function drawSegmentLabel(
  step: Step,
  stepNames: string[],
  left: number,
  width: number,
  fill: string,
): DisplayList {
  const y = SCRUBBER_TRACK.top + SCRUBBER_TRACK.height / 2;
  const caption = getStepCaption(step.order, stepNames[step.order]);
  const margin = (width - measureText(caption, FONT_SIZE)) / 2;
  if (margin >= MIN_LABEL_MARGIN_DP) {
    const position = {x: left + Math.min(LABEL_INSET_DP, margin), y};
    return [drawText(caption, position, FONT_SIZE, {fill, anchor: 'start'})];
  }
  const number = String(step.order + 1);
  // Measuring the last number avoids a track that is numbered only up to 9.
  return measureText(String(stepNames.length), FONT_SIZE) +
    2 * MIN_LABEL_MARGIN_DP <=
    width
    ? [drawText(number, {x: left + width / 2, y}, FONT_SIZE, {fill})]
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

  const drawSegments = (getFill: (step: Step) => string, labelFill: string) => {
    const segments = steps.map(step => {
      const isLast = step.order === steps.length - 1;
      const rect = {
        x: getX(step.startMs),
        y: SCRUBBER_TRACK.top,
        width: Math.max(1, getX(step.durationMs) - (isLast ? 0 : gap)),
        height: SCRUBBER_TRACK.height,
      };
      const radius = Math.min(SCRUBBER_TRACK.radius, rect.width * 0.35);
      return {
        box: drawPath(getRoundedRectData(rect, radius), {fill: getFill(step)}),
        label: drawSegmentLabel(step, stepNames, rect.x, rect.width, labelFill),
      };
    });
    return [
      ...mergePaths(segments.map(({box}) => box)),
      ...segments.flatMap(({label}) => label),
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
