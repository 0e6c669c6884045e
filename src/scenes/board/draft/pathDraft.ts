import {getPointOnCurve, type Curve} from 'domain/geometry';
import {findPiece} from 'domain/play/records';
import type {Move, Path, Play, Shot} from 'domain/play/types';
import {getPathColor} from 'drawing/colors';
import {getCurveFrame, reverseCurve, shortenCurve} from 'drawing/curveFrame';
import {drawNumberedHandle} from 'drawing/handles';
import {ARROW_GAP_DP, drawBounceMark, projectRebound} from 'drawing/paths';
import {drawMarker, TOKEN_RADII_DP} from 'drawing/pieces';
import {ORIGIN} from 'drawing/shapes';
import {splitArrow} from 'drawing/shotStroke';
import {getSymbolScale, projectCurve, type Viewport} from 'drawing/viewport';
import {createSymbolSprite, type DraftSprite} from './draftSprite';
import {splitStroke, type Segment} from './strokes';

export interface PathDraft {
  segments: Segment[];
  sprites: DraftSprite[];
}

interface PathDraftOptions {
  play: Play;
  viewport: Viewport;
  maxSegmentCount: number;
  /** True while the finger holds this path's midpoint handle. */
  isReshaped: boolean;
}

/** Points along the positive x axis and ends at the origin. */
const ARROW_AXIS: Curve = {
  start: {x: -40, y: 0},
  control: {x: -20, y: 0},
  end: ORIGIN,
};
const ARROWHEAD_OVERLAP_DP = 6;

/** A new path has another id after every event, so a sprite is keyed by the path's role. */
function getKey({kind, order, fromPieceId}: Path, part: string): string {
  return `${kind}:${order}:${fromPieceId}:${part}`;
}

function createHandleSprite(
  path: Path,
  {play, viewport, isReshaped}: PathDraftOptions,
): DraftSprite {
  return createSymbolSprite(
    getKey(path, 'handle'),
    getPointOnCurve(projectCurve(viewport, path), 0.5),
    () =>
      drawNumberedHandle(
        play,
        path,
        ORIGIN,
        getSymbolScale(viewport),
        isReshaped,
      ),
  );
}

function draftShot(shot: Shot, options: PathDraftOptions): PathDraft {
  const {play, viewport, maxSegmentCount} = options;
  const scale = getSymbolScale(viewport);
  const style = {color: getPathColor(play, shot), scale};
  const curve = projectCurve(viewport, shot);
  const rebound = projectRebound(viewport, shot);
  const arrow = shortenCurve(rebound ?? curve, ARROW_GAP_DP * scale);
  const shaft = shortenCurve(arrow, ARROWHEAD_OVERLAP_DP * scale);
  const {point, direction} = getCurveFrame(arrow, 1);
  const {bounceFraction} = shot;
  const split = (part: Curve, count: number) =>
    splitStroke(shot, part, {...style, maxSegmentCount: count});
  return {
    segments: rebound
      ? [...split(curve, maxSegmentCount - 1), ...split(shaft, 1)]
      : split(shaft, maxSegmentCount),
    sprites: [
      createSymbolSprite(
        getKey(shot, 'arrowhead'),
        {...point, angle: Math.atan2(direction.y, direction.x)},
        () => [splitArrow(ARROW_AXIS, style).head],
      ),
      createSymbolSprite(
        getKey(shot, 'bounce'),
        bounceFraction === null ? null : getPointOnCurve(curve, bounceFraction),
        () => drawBounceMark(ORIGIN, style),
      ),
      createHandleSprite(shot, options),
    ],
  };
}

function draftMove(move: Move, options: PathDraftOptions): PathDraft {
  const {play, viewport, maxSegmentCount, isReshaped} = options;
  const scale = getSymbolScale(viewport);
  const curve = projectCurve(viewport, move);
  // The draft lies above the stage, so the dashes stop short of the player as well as the marker.
  const gap = TOKEN_RADII_DP.player * scale;
  const dashes = shortenCurve(reverseCurve(shortenCurve(curve, gap)), gap);
  const player = findPiece(play, move.fromPieceId);
  const marker = createSymbolSprite(getKey(move, 'marker'), curve.end, () =>
    player?.kind === 'player' ? drawMarker(player, ORIGIN, scale) : [],
  );
  return {
    segments: splitStroke(move, dashes, {
      color: getPathColor(play, move),
      scale,
      maxSegmentCount,
    }),
    sprites: isReshaped
      ? [marker, createHandleSprite(move, options)]
      : [marker],
  };
}

export function draftPath(path: Path, options: PathDraftOptions): PathDraft {
  return path.kind === 'shot'
    ? draftShot(path, options)
    : draftMove(path, options);
}
