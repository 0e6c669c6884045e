import type {CourtTheme} from '../colors';
import {fitViewport, type Size, type Viewport} from '../viewport';

/** Every export is drawn at this size in dp, and scaled to its format's pixels. */
export const VIDEO_SIZE: Size = {width: 360, height: 640};

/** Recipients get the bright court whatever the sender's theme. */
export const VIDEO_THEME: CourtTheme = 'light';

/** Keeps a player who stands on the edge of the surface inside the picture. */
const MARGIN_DP = 16;

export function getVideoViewport(scale = 1): Viewport {
  const width = VIDEO_SIZE.width * scale;
  const height = VIDEO_SIZE.height * scale;
  const margin = MARGIN_DP * scale;
  const {surface} = fitViewport({width, height: height - 2 * margin});
  return {width, height, surface: {...surface, y: surface.y + margin}};
}
