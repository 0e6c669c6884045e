import {getSide} from '../../court';
import {getPointOnCurve} from '../../geometry';
import {isDeepEqual} from '../../isDeepEqual';
import {isHitterInReach} from '../ball';
import {findBounceInZone, getReceivingZone} from '../bounces';
import {isSamePoint, translatePoint} from '../coordinates';
import {normalizePlay} from '../normalizePlay';
import {refitPath} from '../pathShape';
import {getHeldBallPoint, getPositionAfter, isWithinReach} from '../positions';
import {findPiece} from '../records';
import {findServiceBox} from '../serves';
import type {Play, Shot} from '../types';
import {isInZone} from '../zones';
import {returnHittersToBall} from './automaticMoves';

/** Applies `updateShot` to each shot of `draft` that also exists in `original`. */
function mapExistingShots(
  original: Play,
  draft: Play,
  updateShot: (shot: Shot, originalShot: Shot) => Shot,
): Play {
  const originalPaths = new Map(original.paths.map(path => [path.id, path]));
  const paths = draft.paths.map(path => {
    const originalPath = originalPaths.get(path.id);
    return path.kind === 'shot' && originalPath?.kind === 'shot'
      ? updateShot(path, originalPath)
      : path;
  });
  return {...draft, paths};
}

/** Nobody runs to hit a feed, so a feed's start follows the player or basket that holds it. */
function moveFeedsWithHolders(original: Play, draft: Play): Play {
  const {sport} = draft;
  return mapExistingShots(original, draft, (shot, originalShot) => {
    if (!shot.isFeed || !isSamePoint(shot.start, originalShot.start)) {
      return shot;
    }
    const holder = findPiece(draft, shot.fromPieceId);
    const originalHolder = findPiece(original, shot.fromPieceId);
    if (!holder || !originalHolder) {
      return shot;
    }
    const from = getPositionAfter(
      original,
      originalHolder,
      originalShot.order - 1,
    );
    const to = getPositionAfter(draft, holder, shot.order - 1);
    if (isSamePoint(from, to) || !isHitterInReach(original, originalShot)) {
      return shot;
    }
    const translated = translatePoint(shot.start, from, to);
    const start =
      getSide(from) === getSide(to) && isWithinReach(sport, to, translated)
        ? translated
        : getHeldBallPoint(sport, to);
    return refitPath(sport, shot, {start});
  });
}

/** A bounce that was in (for a serve, in its box) slides along the changed curve to stay in. */
function keepBouncesIn(original: Play, draft: Play): Play {
  const {sport} = draft;
  return mapExistingShots(original, draft, (shot, originalShot) => {
    const fraction = shot.bounceFraction;
    if (
      shot === originalShot ||
      fraction === null ||
      fraction !== originalShot.bounceFraction
    ) {
      return shot;
    }
    const originalBounce = getPointOnCurve(originalShot, fraction);
    const originalBox = findServiceBox(original, originalShot);
    const wasInBox =
      originalBox && isInZone(sport, originalBounce, originalBox);
    const zone =
      (wasInBox ? findServiceBox(draft, shot) : null) ??
      getReceivingZone(draft, shot);
    if (
      !isInZone(
        sport,
        originalBounce,
        getReceivingZone(original, originalShot),
      ) ||
      isInZone(sport, getPointOnCurve(shot, fraction), zone)
    ) {
      return shot;
    }
    const bounceFraction =
      findBounceInZone(sport, shot, zone, fraction) ?? fraction;
    return {...shot, bounceFraction};
  });
}

/** Finishes every edit: returns the normalized `draft`, or `original` itself when nothing differs. */
export function commitEdit(original: Play, draft: Play): Play {
  const withHitters = returnHittersToBall(original, draft);
  const normalized = normalizePlay(moveFeedsWithHolders(original, withHitters));
  const edited = keepBouncesIn(original, normalized);
  return isDeepEqual(original, edited) ? original : edited;
}
