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
import {findMove, findPiece} from '../records';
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
