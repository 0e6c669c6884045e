import type {Point} from '../../geometry';
import {findIncomingShot, getHitterCandidates, isHitterInReach} from '../ball';
import {findRallyBounce, getFractionBeforeEnd} from '../bounces';
import {findNearestOnCurve} from '../nearestPoint';
import {refitPath} from '../pathShape';
import {getHeldBallPoint, getPositionAfter} from '../positions';
import {findMove, findShot} from '../records';
import {findServeBounce, findServiceBox} from '../serves';
import type {Play, Shot, ShotType} from '../types';
import {bringHitterToBall} from './automaticMoves';
import {removePaths, replacePath} from './changeRecords';
import {commitEdit} from './commitEdit';

function updateShot(
  play: Play,
  shotId: string,
  getUpdatedShot: (shot: Shot) => Shot,
): Play {
  const shot = findShot(play, shotId);
  return shot
    ? commitEdit(play, replacePath(play, getUpdatedShot(shot)))
    : play;
}

/** A default curve becomes the new type's default; a customized one is kept. */
export function setShotType(
  play: Play,
  shotId: string,
  shotType: ShotType,
): Play {
  return updateShot(play, shotId, shot =>
    shot.shotType === shotType ? shot : refitPath(play.sport, shot, {shotType}),
  );
}

function getDefaultBounceFraction(play: Play, shot: Shot): number {
  const box = findServiceBox(play, shot);
  return (
    (box && findServeBounce(play.sport, shot, box)) ??
    findRallyBounce(play, shot) ??
    getFractionBeforeEnd(play.sport, shot)
  );
}

/** Removes the bounce mark, or adds one where the board would have supplied it. */
export function toggleBounce(play: Play, shotId: string): Play {
  return updateShot(play, shotId, shot => ({
    ...shot,
    bounceFraction:
      shot.bounceFraction === null
        ? getDefaultBounceFraction(play, shot)
        : null,
  }));
}

/** Slides the bounce mark to the point of the curve nearest to `point`. */
export function moveBounce(play: Play, shotId: string, point: Point): Play {
  return updateShot(play, shotId, shot => ({
    ...shot,
    bounceFraction: findNearestOnCurve(play.sport, shot, point).fraction,
  }));
}

/**
 * Gives the shot to another of `getHitterCandidates`. A reply's new hitter takes over the move to
 * the ball; any other shot starts from the new hitter instead.
 */
export function setShotHitter(
  play: Play,
  shotId: string,
  playerId: string,
): Play {
  const shot = findShot(play, shotId);
  const hitter =
    shot && getHitterCandidates(play, shot).find(({id}) => id === playerId);
  if (!shot || !hitter || shot.fromPieceId === playerId) {
    return play;
  }
  const reassigned = {...shot, fromPieceId: playerId};
  if (!findIncomingShot(play, shot)) {
    const position = getPositionAfter(play, hitter, shot.order - 1);
    const start = getHeldBallPoint(play.sport, position);
    return updateShot(play, shotId, () =>
      refitPath(play.sport, reassigned, {start}),
    );
  }
  const moveToBall = isHitterInReach(play, shot)
    ? findMove(play, shot.fromPieceId, shot.order - 1)
    : undefined;
  const draft = replacePath(
    removePaths(play, path => path === moveToBall),
    reassigned,
  );
  return commitEdit(play, bringHitterToBall(draft, reassigned));
}
