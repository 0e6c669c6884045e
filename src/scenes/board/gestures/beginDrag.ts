import type {Point} from 'domain/geometry';
import {getBall, getShotSource, type ShotSource} from 'domain/play/ball';
import {findPiece} from 'domain/play/records';
import type {PathHandle} from 'drawing/handles';
import {findDragTarget} from './hitTest';
import type {Rally} from './rally';
import {getChosenOrder, PENDING_FEED_ID, type BoardSnapshot} from './snapshot';
import {findLatestMover, type Target} from './targets';

export interface Drag {
  /** What the drag does to the record `id`, unless `rally` has turned it into a shot. */
  kind: 'shot' | 'move' | 'piece' | 'cue' | 'feed' | PathHandle['kind'];
  id: string;
  /** Where the grabbed symbol was, in dp. It keeps its offset from the finger, so it never jumps. */
  anchor: Point;
  /** Present when the drag started on the ball, a holder or a basket. */
  rally: Rally | null;
}

function beginRally(
  snapshot: BoardSnapshot,
  source: ShotSource | null,
  fromPieceId?: string,
): Rally | null {
  return (
    source && {
      play: snapshot.play,
      finishedShotCount: 0,
      activeOrder: getChosenOrder(snapshot),
      fromPieceId,
      start: source.position,
      apex: null,
    }
  );
}

function beginPieceDrag(
  snapshot: BoardSnapshot,
  pieceId: string,
  anchor: Point,
): Drag {
  const {play} = snapshot;
  const source = getShotSource(play, pieceId, getChosenOrder(snapshot));
  return {
    kind: findPiece(play, pieceId)?.kind === 'player' ? 'move' : 'piece',
    id: pieceId,
    anchor,
    rally: beginRally(snapshot, source, pieceId),
  };
}

function beginTargetDrag(snapshot: BoardSnapshot, target: Target): Drag | null {
  const {play, focus, pausedMoment} = snapshot;
  const {kind, id, anchor} = target;
  const isSelected = id === focus.selectedId;
  switch (kind) {
    case 'ball': {
      if (isSelected && id === PENDING_FEED_ID) {
        return {kind: 'feed', id, anchor, rally: null};
      }
      const ball = getBall(play, getChosenOrder(snapshot));
      return {kind: 'shot', id, anchor, rally: beginRally(snapshot, ball)};
    }
    case 'token': {
      // A paused player is not at their start, so a drag cannot be moving that.
      const isPausedPlayer =
        pausedMoment !== null && findPiece(play, id)?.kind === 'player';
      return isSelected && !isPausedPlayer
        ? {kind: 'piece', id, anchor, rally: null}
        : beginPieceDrag(snapshot, id, anchor);
    }
    case 'marker': {
      const playerId = findLatestMover(snapshot, id);
      return playerId
        ? beginPieceDrag(snapshot, playerId, anchor)
        : {kind: 'end', id, anchor, rally: null};
    }
    case 'stroke':
      return null;
    default:
      return {kind, id, anchor, rally: null};
  }
}

/** Decides what a drag does from what it starts on; null for empty court. `origin` is in dp. */
export function beginDrag(snapshot: BoardSnapshot, origin: Point): Drag | null {
  const target = findDragTarget(snapshot, origin);
  return target && beginTargetDrag(snapshot, target);
}
