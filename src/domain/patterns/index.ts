import {FOOTWORK_DRILLS} from './library/footworkDrills';
import {PADEL_PATTERNS} from './library/padel';
import {PADEL_AND_PICKLEBALL_DRILLS} from './library/padelAndPickleballDrills';
import {PICKLEBALL_PATTERNS} from './library/pickleball';
import {TENNIS_BALL_DRILLS} from './library/tennisBallDrills';
import {TENNIS_DOUBLES_PATTERNS} from './library/tennisDoubles';
import {TENNIS_RALLY_PATTERNS} from './library/tennisRallies';
import {TENNIS_SERVE_PATTERNS} from './library/tennisServes';
import type {Pattern} from './types';

export {buildPatternPlay} from './buildPatternPlay';
export type {Pattern} from './types';

/** In display order. Only data: `buildPatternPlay` draws a pattern when it is needed. */
export const PATTERNS: readonly Pattern[] = [
  ...TENNIS_SERVE_PATTERNS,
  ...TENNIS_RALLY_PATTERNS,
  ...TENNIS_DOUBLES_PATTERNS,
  ...PADEL_PATTERNS,
  ...PICKLEBALL_PATTERNS,
  ...TENNIS_BALL_DRILLS,
  ...FOOTWORK_DRILLS,
  ...PADEL_AND_PICKLEBALL_DRILLS,
];
