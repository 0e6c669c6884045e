import type {Point} from 'domain/geometry';
import {getOrderBeforeShot, type ActiveOrder} from 'domain/play/ball';
import {snapShotEnd} from 'domain/play/snapShotEnd';
import type {PlayLimitError} from 'domain/play/PlayLimitError';
import type {Play} from 'domain/play/types';
import type {EditKind} from './commands';
import {SNAP_RADIUS_DP} from './constants';
import {getMetersPerDp, type BoardSnapshot} from './snapshot';

export interface Snap {
  /** Differs between the things that can be snapped to. */
  id: string;
  /** In surface coordinates. */
  point: Point;
}

/** What a drag would leave if the finger lifted now. It is both drawn live and committed. */
export interface DragResult {
  play: Play;
  kind: EditKind;
  /** The step of the shot or move that the drag draws. */
  drawnOrder?: number;
  snap?: Snap;
  limitError?: PlayLimitError;
}

/** `activeOrder` is the step after which the receivers stand where the shot can snap to them. */
export function findShotSnap(
  snapshot: BoardSnapshot,
  play: Play,
  {start, end}: {start: Point; end: Point},
  activeOrder: ActiveOrder,
): Snap | undefined {
  const snap = snapShotEnd(play, {
    start,
    end,
    order: getOrderBeforeShot(play, activeOrder),
    radiusMeters: SNAP_RADIUS_DP * getMetersPerDp(snapshot),
  });
  return snap ? {id: snap.pieceId, point: snap.point} : undefined;
}
