import type {Point} from '../../geometry';
import {resolveOrder, type ActiveOrder} from '../ball';
import {assertCapacity} from '../PlayLimitError';
import {findMove, findPiece, getShots} from '../records';
import type {Play} from '../types';
import {aimMove} from './automaticMoves';
import {commitEdit} from './commitEdit';

export interface NewMove {
  playerId: string;
  end: Point;
  activeOrder?: ActiveOrder;
  /** Used when the move is new; a re-aimed move keeps its id. */
  id?: string;
}

/**
 * Returns the step that a drag from the player draws in. With no step chosen and no shot yet, a
 * player's second move starts a new step.
 */
export function getMoveOrder(
  play: Play,
  playerId: string,
  activeOrder: ActiveOrder,
): number {
  const order = Math.max(0, resolveOrder(play, activeOrder));
  const startsNewStep =
    activeOrder === null &&
    getShots(play).length === 0 &&
    findMove(play, playerId, order) !== undefined;
  return startsNewStep ? order + 1 : order;
}

/** Draws the player's move in the active step, or re-aims the one they have there. */
export function addMove(
  play: Play,
  {playerId, end, activeOrder = null, id}: NewMove,
): Play {
  const player = findPiece(play, playerId);
  if (player?.kind !== 'player') {
    return play;
  }
  const order = getMoveOrder(play, playerId, activeOrder);
  if (!findMove(play, playerId, order)) {
    assertCapacity(play, 'paths');
  }
  return commitEdit(play, aimMove(play, player, order, end, id));
}
