import {
  convertFromMeters,
  convertToMeters,
  COURT_DIMENSIONS,
  getSide,
  type Sport,
} from '../court';
import type {Point} from '../geometry';
import {isBesideBasket} from './ball';
import {findBounceInZone} from './bounces';
import {DEFAULT_BENDS, refitPath} from './pathShape';
import {
  getContactPoint,
  getPlayersNear,
  getPositionAfter,
  getSideSign,
} from './positions';
import {findPiece} from './records';
import type {Play, Shot} from './types';
import {
  getCourtZone,
  getDepthMeters,
  getOppositeSide,
  getServiceBox,
  isInZone,
  type Zone,
} from './zones';

/** A server's token may be dropped this far in front of the line. */
const FOOT_FAULT_TOLERANCE_METERS = 0.6;
/** A server this close to the centre line may serve to either box. */
const CENTER_TOLERANCE_METERS = 0.25;
const MIN_CARRY_METERS = 1;
/** A serve bounces no earlier than this curve parameter. */
const MIN_BOUNCE_FRACTION = 0.4;
const BISECTION_COUNT = 14;

/** Returns the box that `shot` must bounce in, or null when it is not a serve. */
export function findServiceBox(play: Play, shot: Shot): Zone | null {
  const {sport} = play;
  const hitter = findPiece(play, shot.fromPieceId);
  const position = hitter
    ? getPositionAfter(play, hitter, shot.order - 1)
    : shot.start;
  // A basket is within reach of itself, so this excludes its feeds and those of a coach beside it.
  if (!shot.isFeed || isBesideBasket(play, position)) {
    return null;
  }
  const {courtLength, courtWidth, serviceLineDistance} =
    COURT_DIMENSIONS[sport];
  const lineDepth = sport === 'padel' ? serviceLineDistance : courtLength / 2;
  const {x, y} = convertToMeters(sport, position);
  if (
    Math.abs(y) < lineDepth - FOOT_FAULT_TOLERANCE_METERS ||
    Math.abs(x) > courtWidth / 2
  ) {
    return null;
  }
  const boxX =
    Math.abs(x) < CENTER_TOLERANCE_METERS
      ? convertToMeters(sport, shot.end).x
      : -x;
  const side = getOppositeSide(getSide(position));
  return getServiceBox(sport, side, boxX >= 0 ? 1 : -1);
}

/** Returns the depth at which the player nearest to the back of `box` strikes the ball. */
function getReceiverDepthMeters(play: Play, shot: Shot, box: Zone): number {
  const {sport} = play;
  const baselinePoint = convertFromMeters(sport, {
    x: (box.minX + box.maxX) / 2,
    y: (getSideSign(box.side) * COURT_DIMENSIONS[sport].courtLength) / 2,
  });
  const [receiver] = getPlayersNear(play, baselinePoint, shot.order);
  const position = receiver?.position ?? baselinePoint;
  return getDepthMeters(sport, getContactPoint(sport, position, shot.end));
}

/** Returns the end of the default curve that passes through `shot.end` at parameter `t`. */
function getEndBeyond(sport: Sport, shot: Shot, t: number): Point {
  const start = convertToMeters(sport, shot.start);
  const bounce = convertToMeters(sport, shot.end);
  // As complex numbers, bounce - start = (end - start) * (t + i * across).
  const across = 2 * t * (1 - t) * DEFAULT_BENDS[shot.shotType].across;
  const offset = {x: bounce.x - start.x, y: bounce.y - start.y};
  const divisor = t ** 2 + across ** 2;
  return convertFromMeters(sport, {
    x: start.x + (offset.x * t + offset.y * across) / divisor,
    y: start.y + (offset.y * t - offset.x * across) / divisor,
  });
}

/** Turns the end of `shot` into its bounce and extends the curve to the receiver's depth. */
function carryServeOn(play: Play, shot: Shot, box: Zone): Shot {
  const {sport} = play;
  // The padel walls, or elsewhere the run-off less room for the receiver's token.
  const maxX =
    sport === 'padel'
      ? getCourtZone(play, box.side).maxX
      : COURT_DIMENSIONS[sport].surfaceWidth * 0.45;
  const maxDepth = Math.max(
    getReceiverDepthMeters(play, shot, box),
    getDepthMeters(sport, shot.end) + MIN_CARRY_METERS,
  );
  const bounds: Zone = {...box, minX: -maxX, maxX, minDepth: 0, maxDepth};

  let outsideFraction = MIN_BOUNCE_FRACTION;
  let insideFraction = 1;
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration++) {
    const fraction = (outsideFraction + insideFraction) / 2;
    if (isInZone(sport, getEndBeyond(sport, shot, fraction), bounds)) {
      insideFraction = fraction;
    } else {
      outsideFraction = fraction;
    }
  }
  const end = getEndBeyond(sport, shot, insideFraction);
  return {...refitPath(sport, shot, {end}), bounceFraction: insideFraction};
}

/** Returns the deepest bounce of `shot` in `box`, or null when it misses the box. */
export function findServeBounce(
  sport: Sport,
  shot: Shot,
  box: Zone,
): number | null {
  return findBounceInZone(sport, shot, box, 1);
}

/** Gives a newly drawn shot, whose curve is the default, the bounce of a serve if it is one. */
export function applyServeBounce(play: Play, shot: Shot): Shot {
  const box = findServiceBox(play, shot);
  if (!box) {
    return shot;
  }
  return isInZone(play.sport, shot.end, box)
    ? carryServeOn(play, shot, box)
    : {...shot, bounceFraction: findServeBounce(play.sport, shot, box)};
}
