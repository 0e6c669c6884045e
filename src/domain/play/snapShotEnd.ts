import {getDistanceMeters, getSide} from '../court';
import type {Point} from '../geometry';
import {getContactPoint, getPlayerPositions} from './positions';
import {getEquipment} from './records';
import type {Play} from './types';

export interface ShotSnap {
  /** The target or player that the end snapped to. */
  pieceId: string;
  point: Point;
}

export interface SnapRequest {
  /** The shot's start; players on this side of the net do not attract its end. */
  start: Point;
  /** The pointer's position. */
  end: Point;
  /** Players are taken where they stand when this step ends. */
  order: number;
  radiusMeters: number;
}

/** Returns the centre of the nearest target, or the point beside the nearest player, within `radiusMeters`. */
export function snapShotEnd(
  play: Play,
  {start, end, order, radiusMeters}: SnapRequest,
): ShotSnap | null {
  const {sport} = play;
  const targets = getEquipment(play)
    .filter(piece => piece.kind === 'target')
    .map(({id, x, y}) => ({pieceId: id, center: {x, y}, point: {x, y}}));
  const receivers = getPlayerPositions(play, order)
    .filter(({position}) => getSide(position) !== getSide(start))
    .map(({player, position}) => ({
      pieceId: player.id,
      center: position,
      point: getContactPoint(sport, position, end),
    }));

  let nearest: ShotSnap | null = null;
  let nearestMeters = radiusMeters;
  for (const {pieceId, center, point} of [...receivers, ...targets]) {
    const distanceMeters = getDistanceMeters(sport, center, end);
    if (distanceMeters <= nearestMeters) {
      nearest = {pieceId, point};
      nearestMeters = distanceMeters;
    }
  }
  return nearest;
}
