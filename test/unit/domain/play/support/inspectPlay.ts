import {convertToMeters, getDistanceMeters} from 'domain/court';
import {getPointOnCurve, interpolatePoint, type Point} from 'domain/geometry';
import {findCue, findMove, findPiece, findShot} from 'domain/play/records';
import type {Cue, Move, Path, Piece, Play, Shot} from 'domain/play/types';

function assertFound<T>(value: T | null | undefined, description: string): T {
  if (value === undefined || value === null) {
    throw new Error(`The play has no ${description}`);
  }
  return value;
}

export function getShot(play: Play, id: string): Shot {
  return assertFound(findShot(play, id), `shot ${id}`);
}

export function getMove(play: Play, playerId: string, order: number): Move {
  return assertFound(
    findMove(play, playerId, order),
    `move of ${playerId} in step ${order}`,
  );
}

export function getPiece(play: Play, id: string): Piece {
  return assertFound(findPiece(play, id), `piece ${id}`);
}

export function getCue(play: Play, id: string): Cue {
  return assertFound(findCue(play, id), `cue ${id}`);
}

export function getBouncePoint(shot: Shot): Point {
  return getPointOnCurve(
    shot,
    assertFound(shot.bounceFraction, `bounce on ${shot.id}`),
  );
}

export function getBounceMeters(play: Play, shotId: string): Point {
  return convertToMeters(play.sport, getBouncePoint(getShot(play, shotId)));
}

/** Returns the distance from the curve's midpoint to the chord's. */
export function getSagMeters(play: Play, path: Path): number {
  return getDistanceMeters(
    play.sport,
    getPointOnCurve(path, 0.5),
    interpolatePoint(path.start, path.end, 0.5),
  );
}

/** Allows for rounding to the stored 4 decimals. */
export function expectSamePoint(actual: Point, expected: Point): void {
  expect(actual.x).toBeCloseTo(expected.x, 3);
  expect(actual.y).toBeCloseTo(expected.y, 3);
}
