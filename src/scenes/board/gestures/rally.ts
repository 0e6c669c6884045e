import {getSide, NET_Y} from 'domain/court';
import type {Point} from 'domain/geometry';
import {getBall, type ActiveOrder} from 'domain/play/ball';
import {addShot} from 'domain/play/edits';
import {PlayLimitError} from 'domain/play/PlayLimitError';
import {getSideSign} from 'domain/play/positions';
import {findPath, getShots} from 'domain/play/records';
import type {Play} from 'domain/play/types';
import {catchLimit} from './commands';
import {NET_CROSSING_DEPTH_DP} from './constants';
import {findShotSnap, type DragResult} from './dragResult';
import type {BoardSnapshot} from './snapshot';

/** The shots of one stroke. Points are surface coordinates. */
export interface Rally {
  /** The play with the stroke's finished shots. */
  play: Play;
  finishedShotCount: number;
  /** The step that the current shot follows. */
  activeOrder: ActiveOrder;
  /** The holder or basket that the current shot is drawn from; absent for the ball. */
  fromPieceId?: string;
  /** Where the current shot starts. */
  start: Point;
  /** The farthest that the finger has been past the net during the current shot. */
  apex: Point | null;
}

/** Negative on the side where the current shot starts. */
function getDepthDp(
  {viewport}: BoardSnapshot,
  {start}: Rally,
  point: Point,
): number {
  const sign = getSideSign(getSide(start));
  return sign * (NET_Y - point.y) * viewport.surface.height;
}

/** Until then, a drag from a holder is their move and a drag from a basket moves it. */
export function hasCrossedNet(rally: Rally, point: Point): boolean {
  return rally.apex !== null || getSide(point) !== getSide(rally.start);
}

/** Ends the current shot at `end`. At the path limit the finished shots remain. */
export function drawCurrentShot(
  snapshot: BoardSnapshot,
  rally: Rally,
  end: Point,
): DragResult {
  const {start, fromPieceId, activeOrder} = rally;
  const snap = findShotSnap(snapshot, rally.play, {start, end}, activeOrder);
  const play = catchLimit(() =>
    addShot(rally.play, {end: snap?.point ?? end, fromPieceId, activeOrder}),
  );
  if (play instanceof PlayLimitError) {
    return {
      play: rally.play,
      kind: 'hitShot',
      drawnOrder: activeOrder ?? undefined,
      limitError: play,
    };
  }
  const shot = getShots(play).find(({id}) => !findPath(rally.play, id));
  return {play, kind: 'hitShot', drawnOrder: shot?.order, snap};
}

/** Follows the finger to `point`; when it has come back over the net, the next shot begins. */
export function advanceRally(
  snapshot: BoardSnapshot,
  rally: Rally,
  point: Point,
): Rally {
  const {apex} = rally;
  const depthDp = getDepthDp(snapshot, rally, point);
  const apexDepthDp = apex
    ? getDepthDp(snapshot, rally, apex)
    : NET_CROSSING_DEPTH_DP;
  if (depthDp >= apexDepthDp) {
    return {...rally, apex: point};
  }
  if (apex === null || depthDp > -NET_CROSSING_DEPTH_DP) {
    return rally;
  }
  const {play, drawnOrder = null} = drawCurrentShot(snapshot, rally, apex);
  const ball = getBall(play, drawnOrder);
  if (play === rally.play || ball === null) {
    return rally;
  }
  const nextRally = {
    play,
    finishedShotCount: rally.finishedShotCount + 1,
    activeOrder: drawnOrder,
    start: ball.position,
    apex: null,
  };
  return advanceRally(snapshot, nextRally, point);
}
