import type {PlayFormat} from './types';

export const MAX_PLAYER_COUNT: Record<PlayFormat, number> = {
  singles: 2,
  doubles: 4,
};
export const MAX_PATH_COUNT = 30;
export const MAX_EQUIPMENT_COUNT = 20;
export const MAX_CUE_COUNT = 30;

export const MIN_DURATION_MS = 300;
export const MAX_DURATION_MS = 3000;

// Text limits count code points.
export const MAX_TITLE_LENGTH = 60;
export const MAX_SITUATION_LENGTH = 40;
export const MAX_LABEL_LENGTH = 20;
export const MAX_CUE_LENGTH = 40;
export const MAX_SHARE_NAME_LENGTH = 40;

// A control point may lie outside the surface, whose coordinates run from 0 to 1.
export const MIN_CONTROL_COORDINATE = -1;
export const MAX_CONTROL_COORDINATE = 2;
