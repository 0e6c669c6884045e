import {COURT_DIMENSIONS} from 'domain/court';
import type {ActiveOrder} from 'domain/play/ball';
import type {Play} from 'domain/play/types';
import type {Moment} from 'domain/playback/timeline';
import type {CueLayout} from 'drawing/cueLayout';
import type {Focus} from 'drawing/focus';
import type {Viewport} from 'drawing/viewport';
import type {Zoom} from './zoom';

export const TOOLS = [
  'player',
  'feed',
  'cone',
  'target',
  'basket',
  'cue',
] as const;
export type Tool = (typeof TOOLS)[number];

/** The `selectedId` of the ball that has not been hit yet. No record's id contains a colon. */
export const PENDING_FEED_ID = ':pendingFeed';

/** What the board shows at the moment of a touch. */
export interface BoardSnapshot {
  play: Play;
  /** The viewport at 1×. */
  fittedViewport: Viewport;
  zoom: Zoom;
  /** `fittedViewport` at `zoom`. */
  viewport: Viewport;
  cueLayouts: CueLayout[];
  focus: Focus;
  pausedMoment: Moment | null;
  tool: Tool;
}

/** Returns the `activeOrder` argument of an edit: null unless the user has chosen a step. */
export function getChosenOrder({
  play,
  focus,
  pausedMoment,
}: BoardSnapshot): ActiveOrder {
  const hasSelectedPath = play.paths.some(({id}) => id === focus.selectedId);
  return hasSelectedPath || pausedMoment ? focus.activeOrder : null;
}

export function getMetersPerDp({play, viewport}: BoardSnapshot): number {
  return COURT_DIMENSIONS[play.sport].surfaceWidth / viewport.surface.width;
}
