import {getDistance, interpolatePoint, type Point} from 'domain/geometry';
import {translatePoint} from 'domain/play/coordinates';
import {
  addMove,
  getMoveOrder,
  moveBounce,
  moveCue,
  movePathEnd,
  movePiece,
  moveReboundEnd,
  placeFeed,
  reshapePath,
  straightenPath,
} from 'domain/play/edits';
import {PlayLimitError} from 'domain/play/PlayLimitError';
import {findCue, findPath, findShot} from 'domain/play/records';
import {projectPoint, unprojectPoint} from 'drawing/viewport';
import type {Drag} from './beginDrag';
import {catchLimit} from './commands';
import {
  MIN_DRAW_DISTANCE_DP,
  STRAIGHT_SNAP_RADIUS_DP,
  UNPIN_DISTANCE_DP,
} from './constants';
import {findShotSnap, type DragResult} from './dragResult';
import {drawCurrentShot, hasCrossedNet} from './rally';
import {getChosenOrder, getMetersPerDp, type BoardSnapshot} from './snapshot';

type Adjustment = Pick<DragResult, 'play' | 'snap'>;

function drawMove(
  snapshot: BoardSnapshot,
  playerId: string,
  end: Point,
): DragResult {
  const activeOrder = getChosenOrder(snapshot);
  const play = catchLimit(() =>
    addMove(snapshot.play, {playerId, end, activeOrder}),
  );
  if (play instanceof PlayLimitError) {
    return {play: snapshot.play, kind: 'movePlayer', limitError: play};
  }
  const drawnOrder = getMoveOrder(snapshot.play, playerId, activeOrder);
  return {play, kind: 'movePlayer', drawnOrder};
}

function dragMidpoint(
  {play, viewport}: BoardSnapshot,
  pathId: string,
  handle: Point,
): Adjustment {
  const path = findPath(play, pathId);
  const chordMidpoint = path && interpolatePoint(path.start, path.end, 0.5);
  const isStraight =
    chordMidpoint &&
    getDistance(
      projectPoint(viewport, chordMidpoint),
      projectPoint(viewport, handle),
    ) <= STRAIGHT_SNAP_RADIUS_DP;
  return isStraight
    ? {
        play: straightenPath(play, pathId),
        snap: {id: 'straight', point: chordMidpoint},
      }
    : {play: reshapePath(play, pathId, handle)};
}

function dragEnd(
  snapshot: BoardSnapshot,
  pathId: string,
  end: Point,
): Adjustment {
  const {play} = snapshot;
  const shot = findShot(play, pathId);
  // A receiver's move in this step follows the end, so only their earlier position can attract it.
  const snap =
    shot && findShotSnap(snapshot, play, {...shot, end}, shot.order - 1);
  return {play: movePathEnd(play, pathId, snap?.point ?? end), snap};
}

function dragCue(
  snapshot: BoardSnapshot,
  cueId: string,
  position: Point,
): Adjustment {
  const unpinMeters = UNPIN_DISTANCE_DP * getMetersPerDp(snapshot);
  const play = moveCue(snapshot.play, cueId, position, unpinMeters);
  const cue = findCue(play, cueId);
  return {play, snap: cue?.pathId ? {id: cue.pathId, point: cue} : undefined};
}

function adjustRecord(
  snapshot: BoardSnapshot,
  {kind, id}: Drag,
  position: Point,
): Adjustment {
  const {play} = snapshot;
  switch (kind) {
    case 'midpoint':
      return dragMidpoint(snapshot, id, position);
    case 'end':
      return dragEnd(snapshot, id, position);
    case 'cue':
      return dragCue(snapshot, id, position);
    case 'bounce':
      return {play: moveBounce(play, id, position)};
    case 'rebound':
      return {play: moveReboundEnd(play, id, position)};
    case 'feed':
      return {play: placeFeed(play, {position})};
    default:
      return {play: movePiece(play, id, position)};
  }
}

/** Computes a drag from its start, so that it never drifts. `origin` and `pointer` are in dp. */
export function applyDrag(
  snapshot: BoardSnapshot,
  drag: Drag,
  origin: Point,
  pointer: Point,
): DragResult {
  const {play, viewport} = snapshot;
  const {kind, rally} = drag;
  const end = unprojectPoint(viewport, pointer);
  const isTooShort =
    !rally?.apex && getDistance(origin, pointer) < MIN_DRAW_DISTANCE_DP;
  if (rally && (kind === 'shot' || hasCrossedNet(rally, end))) {
    return isTooShort
      ? {play: rally.play, kind: 'hitShot'}
      : drawCurrentShot(snapshot, rally, end);
  }
  if (kind === 'move') {
    return isTooShort
      ? {play, kind: 'movePlayer'}
      : drawMove(snapshot, drag.id, end);
  }
  const grabbedPoint = translatePoint(drag.anchor, origin, pointer);
  return {
    ...adjustRecord(snapshot, drag, unprojectPoint(viewport, grabbedPoint)),
    kind: 'other',
  };
}
