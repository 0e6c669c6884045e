import {
  convertFromMeters,
  convertToMeters,
  COURT_DIMENSIONS,
  getSide,
} from '../court';
import {clamp, type Point} from '../geometry';
import {findRallyBounce} from './bounces';
import {refitPath} from './pathShape';
import {clampToSide} from './positions';
import type {Play, Shot} from './types';

const REBOUND_METERS = 2;
/** An end this close to a wall touches it. */
const CONTACT_METERS = 0.15;
const WALL_X = COURT_DIMENSIONS.padel.courtWidth / 2;
const WALL_Y = COURT_DIMENSIONS.padel.courtLength / 2;

function isAtWall(coordinate: number, wall: number): boolean {
  return Math.abs(coordinate) >= wall - CONTACT_METERS;
}

/** Mirrors one component of the ball's direction, so that it points away from a touched wall. */
function reflect(direction: number, coordinate: number, wall: number): number {
  return isAtWall(coordinate, wall)
    ? -Math.sign(coordinate) * Math.abs(direction)
    : direction;
}

function getReboundEnd(shot: Shot): Point {
  const end = convertToMeters('padel', shot.end);
  const control = convertToMeters('padel', shot.control);
  const angle = Math.atan2(
    reflect(end.y - control.y, end.y, WALL_Y),
    reflect(end.x - control.x, end.x, WALL_X),
  );
  const reboundEnd = convertFromMeters('padel', {
    x: end.x + REBOUND_METERS * Math.cos(angle),
    y: end.y + REBOUND_METERS * Math.sin(angle),
  });
  return clampToSide('padel', reboundEnd, getSide(shot.end));
}

/** A padel shot that reaches a wall bounces first, ends at the wall and rebounds; any other has no rebound. */
export function applyWallRebound(play: Play, shot: Shot): Shot {
  const {x, y} = convertToMeters(play.sport, shot.end);
  if (play.sport !== 'padel' || !(isAtWall(x, WALL_X) || isAtWall(y, WALL_Y))) {
    return {...shot, reboundEnd: null};
  }
  const end = convertFromMeters('padel', {
    x: clamp(x, -WALL_X, WALL_X),
    y: clamp(y, -WALL_Y, WALL_Y),
  });
  const stopped = refitPath('padel', shot, {end});
  return {
    ...stopped,
    bounceFraction: stopped.bounceFraction ?? findRallyBounce(play, stopped),
    reboundEnd: getReboundEnd(stopped),
  };
}
