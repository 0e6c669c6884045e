import {getDistance, type Point} from 'domain/geometry';
import {getBall} from 'domain/play/ball';
import {isSamePoint, translatePoint} from 'domain/play/coordinates';
import {findPath, getLastOrder} from 'domain/play/records';
import type {Path, Piece, Play} from 'domain/play/types';
import {drawBall, drawHalo} from 'drawing/ball';
import {drawCue, getCueBounds} from 'drawing/cues';
import {getPathAlpha} from 'drawing/focus';
import {drawToken, getTokenBounds} from 'drawing/pieces';
import {ORIGIN} from 'drawing/shapes';
import {getSymbolScale, projectPoint} from 'drawing/viewport';
import type {EditDrag} from '../gestures/dragging';
import {getChosenOrder, type BoardSnapshot} from '../gestures/snapshot';
import {getVisibleCueIds} from '../gestures/targets';
import {createSymbolSprite, type DraftSprite} from './draftSprite';
import {draftPath, type PathDraft} from './pathDraft';

/** The segment limits of the dragged path and of the paths that follow it. Each is a view to restyle per event. */
const MAX_SEGMENT_COUNTS = [18, 8, 8, 8];
export const MAX_DRAFT_SEGMENT_COUNT = MAX_SEGMENT_COUNTS.reduce(
  (sum, count) => sum + count,
);

/** Nearer than this, the finger covers the point where its shot would end. */
const MIN_APEX_GAP_DP = 28;

/** What differs between the board and the result of a drag in progress. */
export interface Draft extends PathDraft {
  /** The pieces and paths that the draft stands in for. */
  hiddenIds: string[];
  isBallHidden: boolean;
}

function hasSameCurve(first: Path, second: Path): boolean {
  return (
    isSamePoint(first.start, second.start) &&
    isSamePoint(first.control, second.control) &&
    isSamePoint(first.end, second.end) &&
    (first.kind === 'move' ||
      second.kind === 'move' ||
      (first.bounceFraction === second.bounceFraction &&
        first.reboundEnd?.x === second.reboundEnd?.x &&
        first.reboundEnd?.y === second.reboundEnd?.y))
  );
}

/** Returns the new and changed paths that are visible, the one under the finger first. */
function getChangedPaths({snapshot, drag, result}: EditDrag): Path[] {
  const basePlay = drag.rally?.play ?? snapshot.play;
  const stepCount = getLastOrder(snapshot.play) + 1;
  const getRank = (path: Path) =>
    Number(path.id === drag.id && drag.kind !== 'shot') +
    Number(path.order === result.drawnOrder);
  return result.play.paths
    .filter(path => {
      const basePath = findPath(basePlay, path.id);
      if (!basePath) {
        // An automatic move in a later step appears on release.
        return path.order <= (result.drawnOrder ?? Infinity);
      }
      // A reply gives the incoming shot a bounce, which is no reason to redraw that shot live.
      const isIncomingShot =
        path.kind === 'shot' && path.order < (result.drawnOrder ?? -1);
      return (
        !isIncomingShot &&
        !hasSameCurve(path, basePath) &&
        getPathAlpha(basePath, stepCount, snapshot.focus) > 0
      );
    })
    .sort((first, second) => getRank(second) - getRank(first))
    .slice(0, MAX_SEGMENT_COUNTS.length);
}

function getMovedPieces(snapshot: BoardSnapshot, play: Play): Piece[] {
  const basePieces = new Map(
    snapshot.play.pieces.map(piece => [piece.id, piece]),
  );
  const moved = play.pieces.filter(piece => {
    const basePiece = basePieces.get(piece.id);
    return basePiece && !isSamePoint(piece, basePiece);
  });
  const visibleCueIds = moved.length > 0 ? getVisibleCueIds(snapshot) : [];
  return moved.filter(
    ({kind, id}) => kind !== 'cue' || visibleCueIds.includes(id),
  );
}

/** A cue keeps its label's offset during a drag; the labels are laid out again on release. */
function draftPiece(snapshot: BoardSnapshot, piece: Piece): DraftSprite[] {
  const {viewport, cueLayouts, focus} = snapshot;
  const center = projectPoint(viewport, piece);
  const isSelected = piece.id === focus.selectedId;
  if (piece.kind === 'cue') {
    return cueLayouts
      .filter(({cueId}) => cueId === piece.id)
      .map(layout => ({
        key: piece.id,
        pose: translatePoint(ORIGIN, layout.dot, center),
        bounds: getCueBounds(layout),
        draw: () => drawCue(layout, isSelected),
      }));
  }
  const scale = getSymbolScale(viewport);
  return [
    {
      key: `${piece.id}:${piece.team}`,
      pose: center,
      bounds: getTokenBounds(piece, scale),
      draw: () => drawToken(piece, ORIGIN, scale, isSelected),
    },
  ];
}

/** Returns where the ball would lie, in dp, or null if the drag leaves it where it is. */
function getMovedBall({snapshot, result}: EditDrag): Point | null {
  const activeOrder = getChosenOrder(snapshot);
  const baseBall = getBall(snapshot.play, activeOrder);
  const ball = getBall(result.play, result.drawnOrder ?? activeOrder);
  return ball && !(baseBall && isSamePoint(ball.position, baseBall.position))
    ? projectPoint(snapshot.viewport, ball.position)
    : null;
}

/** Returns where the current shot will end if the finger crosses back over the net, in dp. */
function getApex({snapshot, drag}: EditDrag, ball: Point | null): Point | null {
  const apex =
    drag.rally?.apex && projectPoint(snapshot.viewport, drag.rally.apex);
  return apex && ball && getDistance(apex, ball) >= MIN_APEX_GAP_DP
    ? apex
    : null;
}

export function describeDraft(edit: EditDrag): Draft {
  const {snapshot, drag, result} = edit;
  const {viewport} = snapshot;
  const scale = getSymbolScale(viewport);
  const paths = getChangedPaths(edit);
  const pieces = getMovedPieces(snapshot, result.play);
  const ball = getMovedBall(edit);
  const pathDrafts = paths.map((path, index) =>
    draftPath(path, {
      play: result.play,
      viewport,
      maxSegmentCount: MAX_SEGMENT_COUNTS[index],
      isReshaped: drag.kind === 'midpoint' && path.id === drag.id,
    }),
  );
  return {
    segments: pathDrafts.flatMap(({segments}) => segments),
    sprites: [
      ...pathDrafts.reverse().flatMap(({sprites}) => sprites),
      ...pieces.flatMap(piece => draftPiece(snapshot, piece)),
      createSymbolSprite('apex', getApex(edit, ball), () =>
        drawHalo(ORIGIN, scale / 2),
      ),
      createSymbolSprite('ball', ball, () => [
        ...drawHalo(ORIGIN, scale),
        ...drawBall(ORIGIN, scale),
      ]),
    ],
    hiddenIds: [
      ...paths.filter(({id}) => findPath(snapshot.play, id)),
      ...pieces,
    ].map(({id}) => id),
    isBallHidden: ball !== null,
  };
}
