import {getDistance, type Point} from 'domain/geometry';
import {findNearestOnPath} from 'domain/play/nearestPoint';
import {getLastOrder} from 'domain/play/records';
import {getPathAlpha} from 'drawing/focus';
import {getNearestPointInRect, unprojectPoint} from 'drawing/viewport';
import {POINT_HIT_RADIUS_DP, STROKE_HIT_RADIUS_DP} from './constants';
import {getMetersPerDp, type BoardSnapshot} from './snapshot';
import {getPointTargets, type Target} from './targets';

/** A label or stroke ranks as this far away, so it loses to a symbol that is under the finger. */
const SYMBOL_RADIUS_DP = 14;
/** Where strokes cross, this favours the one at full strength. */
const FADED_STROKE_PENALTY_DP = 4;
/** Lets a player who has run to a cone, or back to an earlier marker, be dragged on from there. */
const BACKGROUND_PENALTY_DP = 7;
/** Distances that differ by less than this are a tie. */
const TIE_TOLERANCE_DP = 0.5;

interface Hit {
  target: Target;
  distanceDp: number;
}

function findNearestHit(hits: Hit[]): Hit | undefined {
  let nearest: Hit | undefined;
  for (const hit of hits) {
    if (!nearest || hit.distanceDp < nearest.distanceDp - TIE_TOLERANCE_DP) {
      nearest = hit;
    }
  }
  return nearest;
}

function getPointHits(snapshot: BoardSnapshot, point: Point): Hit[] {
  return getPointTargets(snapshot)
    .map(target => {
      const {anchor, box} = target;
      const labelDistanceDp = box
        ? SYMBOL_RADIUS_DP +
          getDistance(getNearestPointInRect(box, point), point)
        : Infinity;
      const distanceDp = Math.min(getDistance(anchor, point), labelDistanceDp);
      return {target, distanceDp};
    })
    .filter(({distanceDp}) => distanceDp <= POINT_HIT_RADIUS_DP)
    .map(({target, distanceDp}) => ({
      target,
      distanceDp:
        distanceDp + (target.isBackground ? BACKGROUND_PENALTY_DP : 0),
    }));
}

function getStrokeHits(snapshot: BoardSnapshot, point: Point): Hit[] {
  const {play, viewport, focus} = snapshot;
  const surfacePoint = unprojectPoint(viewport, point);
  const stepCount = getLastOrder(play) + 1;
  return [...play.paths].reverse().flatMap((path): Hit[] => {
    const alpha = getPathAlpha(path, stepCount, focus);
    const {distanceMeters} = findNearestOnPath(play.sport, path, surfacePoint);
    const gapDp = distanceMeters / getMetersPerDp(snapshot);
    if (alpha === 0 || gapDp > STROKE_HIT_RADIUS_DP) {
      return [];
    }
    const penaltyDp = alpha < 1 ? FADED_STROKE_PENALTY_DP : 0;
    return [
      {
        target: {kind: 'stroke', id: path.id, anchor: point},
        distanceDp: SYMBOL_RADIUS_DP + gapDp + penaltyDp,
      },
    ];
  });
}

/** The selection wins, then the nearest. */
function chooseTarget({focus}: BoardSnapshot, hits: Hit[]): Target | null {
  const selectedHits = hits.filter(
    ({target}) => target.id === focus.selectedId && target.kind !== 'stroke',
  );
  return (findNearestHit(selectedHits) ?? findNearestHit(hits))?.target ?? null;
}

/** Returns what a drag from `point`, in dp, takes hold of. A stroke cannot be dragged. */
export function findDragTarget(
  snapshot: BoardSnapshot,
  point: Point,
): Target | null {
  return chooseTarget(snapshot, getPointHits(snapshot, point));
}

/** Returns what a tap or long press at `point`, in dp, selects. */
export function findTapTarget(
  snapshot: BoardSnapshot,
  point: Point,
): Target | null {
  return chooseTarget(snapshot, [
    ...getPointHits(snapshot, point),
    ...getStrokeHits(snapshot, point),
  ]);
}

/** Returns the nearest target that `isEligible` accepts, whatever lies over it. */
export function findEligibleTarget(
  snapshot: BoardSnapshot,
  point: Point,
  isEligible: (target: Target) => boolean,
): Target | null {
  const hits = [
    ...getPointHits(snapshot, point),
    ...getStrokeHits(snapshot, point),
  ].filter(({target}) => isEligible(target));
  return findNearestHit(hits)?.target ?? null;
}
