import {
  convertFromMeters,
  convertToMeters,
  COURT_DIMENSIONS,
  getDistanceMeters,
  getSide,
  type Side,
  type Sport,
} from '../court';
import {clamp, type Point} from '../geometry';
import {normalizePoint} from './coordinates';
import {getPlayers} from './records';
import type {Piece, Play, Player, Shot} from './types';

const REACH_METERS = 1.5;

/** The distance, in surface widths, at which a ball and a player token are both visible. */
const BALL_GAP_SURFACE_WIDTHS = 0.07;
/** Unit vectors from a player to the ball. */
const HELD_BALL_DIRECTION = {sideways: 0.6, forward: 0.8};
const STRUCK_BALL_DIRECTION = {sideways: 0.9, forward: 0.44};
/** Keeps a derived point off the net and, in padel, off the walls. */
const CLEARANCE_METERS = 0.25;

export interface PlayerPosition {
  player: Player;
  position: Point;
}

/** Returns the sign of y, in metres from the net, on `side`. */
export function getSideSign(side: Side): number {
  return side === 'A' ? 1 : -1;
}

/** Returns where `piece` stands when step `order` ends; -1 gives its start position. */
export function getPositionAfter(
  play: Play,
  piece: Piece,
  order: number,
): Point {
  let position: Point = {x: piece.x, y: piece.y};
  let latestOrder = -1;
  for (const path of play.paths) {
    const isOwnMove = path.kind === 'move' && path.fromPieceId === piece.id;
    if (isOwnMove && path.order <= order && path.order > latestOrder) {
      position = path.end;
      latestOrder = path.order;
    }
  }
  return position;
}

export function getPlayerPositions(
  play: Play,
  order: number,
): PlayerPosition[] {
  return getPlayers(play).map(player => ({
    player,
    position: getPositionAfter(play, player, order),
  }));
}

/** Returns the players on `point`'s side of the net when step `order` ends, nearest first. */
export function getPlayersNear(
  play: Play,
  point: Point,
  order: number,
): PlayerPosition[] {
  const getGap = ({position}: PlayerPosition) =>
    getDistanceMeters(play.sport, position, point);
  return getPlayerPositions(play, order)
    .filter(({position}) => getSide(position) === getSide(point))
    .sort((first, second) => getGap(first) - getGap(second));
}

export function isWithinReach(sport: Sport, from: Point, to: Point): boolean {
  return (
    getSide(from) === getSide(to) &&
    getDistanceMeters(sport, from, to) <= REACH_METERS
  );
}

export function getRestingPoint(shot: Shot): Point {
  return shot.reboundEnd ?? shot.end;
}

/** Clamps `point` to one half of the surface; in padel, to the inside of the walls. */
export function clampToSide(sport: Sport, point: Point, side: Side): Point {
  const court = COURT_DIMENSIONS[sport];
  const hasWalls = sport === 'padel';
  const width = hasWalls ? court.courtWidth : court.surfaceWidth;
  const length = hasWalls ? court.courtLength : court.surfaceLength;
  const maxX = width / 2 - CLEARANCE_METERS;
  const maxDepth = length / 2 - CLEARANCE_METERS;
  const sign = getSideSign(side);
  const {x, y} = convertToMeters(sport, point);
  return normalizePoint(
    convertFromMeters(sport, {
      x: clamp(x, -maxX, maxX),
      y: sign * clamp(sign * y, CLEARANCE_METERS, maxDepth),
    }),
  );
}

/** `sideways` is towards screen right and `forward` towards the net, both in ball gaps. */
function offsetByBallGap(
  sport: Sport,
  origin: Point,
  sideways: number,
  forward: number,
): Point {
  const gapMeters =
    BALL_GAP_SURFACE_WIDTHS * COURT_DIMENSIONS[sport].surfaceWidth;
  const side = getSide(origin);
  const {x, y} = convertToMeters(sport, origin);
  const point = convertFromMeters(sport, {
    x: x + sideways * gapMeters,
    y: y - getSideSign(side) * forward * gapMeters,
  });
  // A player or ball outside padel's walls must not be separated from the other by the clamp.
  const clamped = clampToSide(sport, point, side);
  return isWithinReach(sport, origin, clamped) ? clamped : origin;
}

/** Returns where a piece at `position` holds a new ball: in front, on the right hand. */
export function getHeldBallPoint(sport: Sport, position: Point): Point {
  const {sideways, forward} = HELD_BALL_DIRECTION;
  const rightHandSign = getSideSign(getSide(position));
  return offsetByBallGap(sport, position, sideways * rightHandSign, forward);
}

/** Returns where a player at `position` strikes a ball that is aimed at `aim`. */
export function getContactPoint(
  sport: Sport,
  position: Point,
  aim: Point,
): Point {
  const {sideways, forward} = STRUCK_BALL_DIRECTION;
  const sign = aim.x >= position.x ? 1 : -1;
  return offsetByBallGap(sport, position, sideways * sign, forward);
}

/** Returns where a player who comes from `origin` stops to strike `ball`. */
export function getStancePoint(
  sport: Sport,
  ball: Point,
  origin: Point,
): Point {
  const {sideways, forward} = STRUCK_BALL_DIRECTION;
  const sign = origin.x >= ball.x ? 1 : -1;
  return offsetByBallGap(sport, ball, sideways * sign, -forward);
}
