import {getSide} from '../../court';
import type {Point} from '../../geometry';
import {findIncomingShot, isHitterInReach} from '../ball';
import {findRallyBounce, isGroundstrokePosition} from '../bounces';
import {translatePoint} from '../coordinates';
import {normalizePlay} from '../normalizePlay';
import {refitPath} from '../pathShape';
import {clampToSide} from '../positions';
import {findMove, findPath, findShot, findShotAfter} from '../records';
import type {Play, Shot} from '../types';
import {applyWallRebound} from '../walls';
import {bringHitterToBall} from './automaticMoves';
import {replacePath} from './changeRecords';
import {commitEdit} from './commitEdit';

/** Replaces a shot whose resting point moved. The hitter of its reply, if at the ball, follows. */
function replaceShotEnd(play: Play, shot: Shot): Play {
  const {sport} = play;
  const draft = normalizePlay(replacePath(play, shot));
  const originalReply = findShotAfter(play, shot.order);
  const reply = findShotAfter(draft, shot.order);
  if (
    !originalReply ||
    !reply ||
    !findIncomingShot(draft, reply) ||
    !isHitterInReach(play, originalReply)
  ) {
    return commitEdit(play, draft);
  }
  const move = findMove(draft, reply.fromPieceId, reply.order - 1);
  if (!move) {
    return commitEdit(play, bringHitterToBall(draft, reply));
  }
  const translated = translatePoint(move.end, originalReply.start, reply.start);
  const end = clampToSide(sport, translated, getSide(reply.start));
  const followed = replacePath(draft, refitPath(sport, move, {end}));
  return commitEdit(play, bringHitterToBall(followed, reply));
}

/** Supplies a bounce when the new end turns the reply from a volley into a groundstroke. */
function addBounceForReply(play: Play, originalEnd: Point, shot: Shot): Shot {
  const reply = findShotAfter(play, shot.order);
  const needsBounce =
    shot.bounceFraction === null &&
    reply !== undefined &&
    findIncomingShot(play, reply) !== undefined &&
    !isGroundstrokePosition(play.sport, originalEnd) &&
    isGroundstrokePosition(play.sport, shot.end);
  return needsBounce
    ? {...shot, bounceFraction: findRallyBounce(play, shot)}
    : shot;
}

/** Moves the end of a shot or move; the start of the ball's or player's next path follows. */
export function movePathEnd(play: Play, pathId: string, end: Point): Play {
  const path = findPath(play, pathId);
  if (!path) {
    return play;
  }
  const moved = refitPath(play.sport, path, {end});
  if (moved === path) {
    return play;
  }
  if (moved.kind === 'move') {
    return commitEdit(play, replacePath(play, moved));
  }
  const shot = applyWallRebound(play, moved);
  return replaceShotEnd(play, addBounceForReply(play, path.end, shot));
}

/** Moves the point where a padel rebound comes to rest. It stays on its side, but a smash may clear the side fence. */
export function moveReboundEnd(play: Play, shotId: string, point: Point): Play {
  const shot = findShot(play, shotId);
  if (!shot?.reboundEnd) {
    return play;
  }
  const {y} = clampToSide(play.sport, point, getSide(shot.end));
  return replaceShotEnd(play, {...shot, reboundEnd: {x: point.x, y}});
}
