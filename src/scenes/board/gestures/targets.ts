import type {Point} from 'domain/geometry';
import {getBall, getOrderBeforeShot} from 'domain/play/ball';
import {
  canHoldBall,
  findPath,
  findShotBefore,
  getEquipment,
  getPlayers,
  getShots,
} from 'domain/play/records';
import {
  buildTimeline,
  getPlayStateAt,
  getTimeAtMoment,
  type PlayState,
} from 'domain/playback/timeline';
import {getPathHandles, type PathHandle} from 'drawing/handles';
import {projectPoint, type Rect} from 'drawing/viewport';
import {getChosenOrder, PENDING_FEED_ID, type BoardSnapshot} from './snapshot';

/** Something on screen that a finger can land on. */
export interface Target {
  kind: 'ball' | 'token' | 'marker' | 'cue' | 'stroke' | PathHandle['kind'];
  /** What a tap on it selects. */
  id: string;
  /** In dp. */
  anchor: Point;
  /** A cue's label, in dp. */
  box?: Rect;
  /** True for a symbol that players run to and balls land on, or that a player has left. */
  isBackground?: boolean;
}

function getPausedState({play, pausedMoment}: BoardSnapshot): PlayState | null {
  if (pausedMoment === null) {
    return null;
  }
  const timeline = buildTimeline(play);
  return getPlayStateAt(timeline, getTimeAtMoment(timeline, pausedMoment));
}

/** The resting ball stands for its shot, and the opening ball for the player or basket that holds it. */
function getBallTargets(
  snapshot: BoardSnapshot,
  pausedState: PlayState | null,
): Target[] {
  const {play, viewport} = snapshot;
  const activeOrder = getChosenOrder(snapshot);
  const ball = getBall(play, activeOrder);
  if (ball === null) {
    return [];
  }
  const lastShot = findShotBefore(
    play,
    getOrderBeforeShot(play, activeOrder) + 1,
  );
  const openingHolderId =
    getShots(play).length === 0 ? play.pendingFeed?.pieceId : null;
  const id = (ball.isFeed ? openingHolderId : lastShot?.id) ?? PENDING_FEED_ID;
  const positions =
    pausedState?.ball && !ball.isFeed
      ? [ball.position, pausedState.ball.position]
      : [ball.position];
  return positions.map(position => ({
    kind: 'ball',
    id,
    anchor: projectPoint(viewport, position),
  }));
}

/** Returns the player of a move that is their latest as of the active step, else null. */
export function findLatestMover(
  {play, focus}: BoardSnapshot,
  moveId: string,
): string | null {
  const playerId = findPath(play, moveId)?.fromPieceId ?? null;
  const latestMove = play.paths
    .filter(path => path.kind === 'move' && path.fromPieceId === playerId)
    .filter(({order}) => order <= focus.activeOrder)
    .pop();
  return latestMove?.id === moveId ? playerId : null;
}

export function getVisibleCueIds(snapshot: BoardSnapshot): string[] {
  const opacities = getPausedState(snapshot)?.cueOpacities;
  return snapshot.cueLayouts
    .map(({cueId}) => cueId)
    .filter(id => id === snapshot.focus.selectedId || opacities?.[id] !== 0);
}

/** Returns every visible target except strokes. Of two at the same point, the earlier one wins. */
export function getPointTargets(snapshot: BoardSnapshot): Target[] {
  const {play, viewport, cueLayouts, focus} = snapshot;
  const pausedState = getPausedState(snapshot);
  const visibleCueIds = getVisibleCueIds(snapshot);

  const handles = getPathHandles(play, viewport, focus).map(
    ({kind, pathId, x, y}): Target => ({kind, id: pathId, anchor: {x, y}}),
  );
  const cues = cueLayouts
    .filter(({cueId}) => visibleCueIds.includes(cueId))
    .map(({cueId, dot, box}): Target => ({
      kind: 'cue',
      id: cueId,
      anchor: dot,
      box,
    }));
  const markers = play.paths
    .filter(path => path.kind === 'move' && pausedState === null)
    .map(({id, end}): Target => ({
      kind: 'marker',
      id,
      anchor: projectPoint(viewport, end),
      isBackground: findLatestMover(snapshot, id) === null,
    }));
  const tokens = [...getPlayers(play), ...getEquipment(play).reverse()].map(
    (piece): Target => ({
      kind: 'token',
      id: piece.id,
      anchor: projectPoint(viewport, pausedState?.players[piece.id] ?? piece),
      isBackground: !canHoldBall(piece),
    }),
  );
  return [
    ...handles.reverse(),
    ...getBallTargets(snapshot, pausedState),
    ...markers.reverse(),
    ...tokens,
    ...cues.reverse(),
  ];
}
