import {
  MAX_CUE_COUNT,
  MAX_EQUIPMENT_COUNT,
  MAX_PATH_COUNT,
  MAX_PLAYER_COUNT,
} from './limits';
import {getCues, getEquipment, getPlayers} from './records';
import type {Play} from './types';

export const PLAY_LIMITS = ['players', 'paths', 'equipment', 'cues'] as const;
export type PlayLimit = (typeof PLAY_LIMITS)[number];

/** Thrown by an edit that would add a record beyond `maxCount`. */
export class PlayLimitError extends Error {
  readonly limit: PlayLimit;
  readonly maxCount: number;

  constructor(limit: PlayLimit, maxCount: number) {
    super(`A play holds at most ${maxCount} ${limit}`);
    this.name = 'PlayLimitError';
    this.limit = limit;
    this.maxCount = maxCount;
  }
}

export function getLimitUsage(
  play: Play,
  limit: PlayLimit,
): {count: number; maxCount: number} {
  switch (limit) {
    case 'players':
      return {
        count: getPlayers(play).length,
        maxCount: MAX_PLAYER_COUNT[play.format],
      };
    case 'paths':
      return {count: play.paths.length, maxCount: MAX_PATH_COUNT};
    case 'equipment':
      return {count: getEquipment(play).length, maxCount: MAX_EQUIPMENT_COUNT};
    case 'cues':
      return {count: getCues(play).length, maxCount: MAX_CUE_COUNT};
  }
}

/** Throws `PlayLimitError` unless one more record fits within `limit`. */
export function assertCapacity(play: Play, limit: PlayLimit): void {
  const {count, maxCount} = getLimitUsage(play, limit);
  if (count >= maxCount) {
    throw new PlayLimitError(limit, maxCount);
  }
}
