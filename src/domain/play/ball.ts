import {getSide} from '../court';
import type {Point} from '../geometry';
import {
  getHeldBallPoint,
  getPlayersNear,
  getPositionAfter,
  getRestingPoint,
  isWithinReach,
} from './positions';
import {
  findPiece,
  findShotBefore,
  getEquipment,
  getLastOrder,
  getShots,
} from './records';
import type {Play, Player, Shot} from './types';

/** The order of the selected path's or paused playhead's step; null stands for the last step. */
export type ActiveOrder = number | null;

/** Where a shot would start. */
export interface ShotSource {
  position: Point;
  /** True when the shot would start a new ball. */
  isFeed: boolean;
  /** The player or basket that holds the ball, if any. */
  holderId: string | null;
}

/** Returns the order of an existing step, or -1 when the play has no paths. */
export function resolveOrder(play: Play, activeOrder: ActiveOrder): number {
  return Math.min(activeOrder ?? Infinity, getLastOrder(play));
}

/** Returns the order of the step that a new shot follows. The first shot follows all footwork. */
export function getOrderBeforeShot(
  play: Play,
  activeOrder: ActiveOrder,
): number {
  return resolveOrder(play, getShots(play).length > 0 ? activeOrder : null);
}

function findHolderId(play: Play, ball: Point, order: number): string | null {
  const [nearest] = getPlayersNear(play, ball, order);
  return nearest && isWithinReach(play.sport, nearest.position, ball)
    ? nearest.player.id
    : null;
}

/** Returns the ball that the next shot starts from: the pending feed, else the resting ball. */
export function getBall(
  play: Play,
  activeOrder: ActiveOrder,
): ShotSource | null {
  const order = getOrderBeforeShot(play, activeOrder);
  if (play.pendingFeed) {
    const {pieceId, x, y} = play.pendingFeed;
    const holder = findPiece(play, pieceId);
    const position = holder
      ? getHeldBallPoint(play.sport, getPositionAfter(play, holder, order))
      : {x, y};
    const holderId = pieceId ?? findHolderId(play, position, order);
    return {position, isFeed: true, holderId};
  }
  const shot = findShotBefore(play, order + 1);
  if (!shot) {
    return null;
  }
  const position = getRestingPoint(shot);
  const holderId = findHolderId(play, position, order);
  return {position, isFeed: false, holderId};
}

export function isBesideBasket(play: Play, position: Point): boolean {
  return getEquipment(play).some(
    piece =>
      piece.kind === 'basket' && isWithinReach(play.sport, position, piece),
  );
}

/**
 * Returns where the shot starts when a drag from `pieceId` crosses the net, or null when that piece
 * is neither a holder nor a basket. A player in reach of both hits the ball, not a feed.
 */
export function getShotSource(
  play: Play,
  pieceId: string,
  activeOrder: ActiveOrder,
): ShotSource | null {
  const piece = findPiece(play, pieceId);
  if (!piece) {
    return null;
  }
  const order = getOrderBeforeShot(play, activeOrder);
  const position = getPositionAfter(play, piece, order);
  const ball = getBall(play, activeOrder);
  const isPlayer = piece.kind === 'player';
  if (isPlayer && ball && isWithinReach(play.sport, position, ball.position)) {
    return {...ball, holderId: pieceId};
  }
  if (piece.kind === 'basket' || (isPlayer && isBesideBasket(play, position))) {
    return {
      position: getHeldBallPoint(play.sport, position),
      isFeed: true,
      holderId: pieceId,
    };
  }
  return null;
}

/** Returns the shot that `shot` replies to: the previous one, if it ended on this side of the net. */
export function findIncomingShot(play: Play, shot: Shot): Shot | undefined {
  const previous = shot.isFeed ? undefined : findShotBefore(play, shot.order);
  return previous && getSide(getRestingPoint(previous)) === getSide(shot.start)
    ? previous
    : undefined;
}

/** Returns the players who could hit `shot`: those on its side of the net, in the order dropped. */
export function getHitterCandidates(play: Play, shot: Shot): Player[] {
  return getPlayersNear(play, shot.start, shot.order - 1)
    .map(({player}) => player)
    .sort((first, second) => first.z - second.z);
}

export function isHitterInReach(play: Play, shot: Shot): boolean {
  const hitter = findPiece(play, shot.fromPieceId);
  return (
    hitter !== undefined &&
    isWithinReach(
      play.sport,
      getPositionAfter(play, hitter, shot.order - 1),
      shot.start,
    )
  );
}
