import {getSide} from '../../court';
import {createId} from '../../createId';
import type {Point} from '../../geometry';
import {findIncomingShot, isHitterInReach} from '../ball';
import {normalizePoint} from '../coordinates';
import {MAX_PATH_COUNT} from '../limits';
import {
  DEFAULT_BENDS,
  getControlForBend,
  getDefaultDurationMs,
  refitPath,
} from '../pathShape';
import {getPositionAfter, getStancePoint} from '../positions';
import {findMove, findPiece, findShot, getShots} from '../records';
import type {Move, Play, Player, Shot} from '../types';
import {replacePath} from './changeRecords';

/** Returns a draft in which `player` finishes step `order` at `destination`, by a new or re-aimed move. */
export function aimMove(
  play: Play,
  player: Player,
  order: number,
  destination: Point,
  newMoveId?: string,
): Play {
  const {sport} = play;
  const end = normalizePoint(destination);
  const existingMove = findMove(play, player.id, order);
  if (existingMove) {
    return replacePath(play, refitPath(sport, existingMove, {end}));
  }
  const start = getPositionAfter(play, player, order - 1);
  const move: Move = {
    id: newMoveId ?? createId(),
    kind: 'move',
    fromPieceId: player.id,
    order,
    start,
    control: getControlForBend(sport, start, end, DEFAULT_BENDS.move),
    end,
    durationMs: getDefaultDurationMs(sport, start, end),
    startMs: 0,
  };
  return {...play, paths: [...play.paths, move]};
}

/**
 * Returns a draft in which the hitter of a reply reaches the ball during the previous step. At the
 * path limit the move is left out.
 */
export function bringHitterToBall(play: Play, shot: Shot): Play {
  const hitter = findPiece(play, shot.fromPieceId);
  if (
    hitter?.kind !== 'player' ||
    !findIncomingShot(play, shot) ||
    isHitterInReach(play, shot)
  ) {
    return play;
  }
  const order = shot.order - 1;
  if (
    !findMove(play, hitter.id, order) &&
    play.paths.length >= MAX_PATH_COUNT
  ) {
    return play;
  }
  const origin = getPositionAfter(play, hitter, order - 1);
  const stance = getStancePoint(play.sport, shot.start, origin);
  return aimMove(play, hitter, order, stance);
}

/** Returns whether the hitter of `shot` reaches the ball without a move in the step before it. */
function isHitterWaitingAtBall(play: Play, shot: Shot): boolean {
  return (
    !findMove(play, shot.fromPieceId, shot.order - 1) &&
    isHitterInReach(play, shot)
  );
}

/**
 * Returns a draft in which each hitter who waited at the ball in `original`, and whom a change to
 * an earlier step has taken elsewhere on that side, runs back to it.
 */
export function returnHittersToBall(original: Play, draft: Play): Play {
  return getShots(draft).reduce((play, shot) => {
    const originalShot = findShot(original, shot.id);
    const hitter = findPiece(play, shot.fromPieceId);
    const canReturn =
      hitter !== undefined &&
      originalShot?.fromPieceId === hitter.id &&
      isHitterWaitingAtBall(original, originalShot) &&
      !findMove(play, hitter.id, shot.order - 1) &&
      getSide(getPositionAfter(play, hitter, shot.order - 1)) ===
        getSide(shot.start);
    return canReturn ? bringHitterToBall(play, shot) : play;
  }, draft);
}
