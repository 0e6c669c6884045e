import type {Point} from '../../geometry';
import {canHoldBall, findPiece} from '../records';
import type {Play} from '../types';
import {commitEdit} from './commitEdit';

/** Starts a new ball at a player or basket, or on empty court. It replaces an earlier pending feed. */
export function placeFeed(
  play: Play,
  {position, pieceId = null}: {position: Point; pieceId?: string | null},
): Play {
  const piece = findPiece(play, pieceId);
  const holderId = piece && canHoldBall(piece) ? piece.id : null;
  const {x, y} = position;
  return commitEdit(play, {...play, pendingFeed: {pieceId: holderId, x, y}});
}

/** Removes the ball that has not been hit yet, so that the rally continues from the resting ball. */
export function removePendingFeed(play: Play): Play {
  return commitEdit(play, {...play, pendingFeed: null});
}
