import {
  clamp,
  getControlThroughMidpoint,
  interpolatePoint,
  type Point,
} from '../../geometry';
import {MAX_DURATION_MS, MIN_DURATION_MS} from '../limits';
import {normalizePlay} from '../normalizePlay';
import {findPath, findShotAfter, getShots} from '../records';
import type {Play, Shot} from '../types';
import {bringHitterToBall} from './automaticMoves';
import {removePaths, replacePath} from './changeRecords';
import {commitEdit} from './commitEdit';

/** Bends the curve so that its midpoint is at `handle`. */
export function reshapePath(play: Play, pathId: string, handle: Point): Play {
  const path = findPath(play, pathId);
  if (!path) {
    return play;
  }
  const control = getControlThroughMidpoint(path.start, handle, path.end);
  return commitEdit(play, replacePath(play, {...path, control}));
}

export function straightenPath(play: Play, pathId: string): Play {
  const path = findPath(play, pathId);
  return path
    ? reshapePath(play, pathId, interpolatePoint(path.start, path.end, 0.5))
    : play;
}

/** Clamps `durationMs` to its limits. A move in a step with a shot keeps that shot's duration. */
export function setPathDuration(
  play: Play,
  pathId: string,
  durationMs: number,
): Play {
  const path = findPath(play, pathId);
  if (!path) {
    return play;
  }
  const clampedMs = clamp(
    Math.round(durationMs),
    MIN_DURATION_MS,
    MAX_DURATION_MS,
  );
  return commitEdit(play, replacePath(play, {...path, durationMs: clampedMs}));
}

function deleteShot(play: Play, shot: Shot): Play {
  const remaining = normalizePlay(
    removePaths(play, path => path.order === shot.order),
  );
  if (getShots(remaining).length === 0) {
    const pendingFeed = play.pendingFeed ?? {
      pieceId: shot.fromPieceId,
      ...shot.start,
    };
    return commitEdit(play, {...remaining, pendingFeed});
  }
  const following = findShotAfter(remaining, shot.order - 1);
  return commitEdit(
    play,
    following ? bringHitterToBall(remaining, following) : remaining,
  );
}

/** Deletes a move, or a shot with its whole step. Their cues stay on court, unpinned. */
export function deletePath(play: Play, pathId: string): Play {
  const path = findPath(play, pathId);
  return path?.kind === 'shot'
    ? deleteShot(play, path)
    : commitEdit(
        play,
        removePaths(play, ({id}) => id === pathId),
      );
}
