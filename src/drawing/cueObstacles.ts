import {getPointOnCurve, type Point} from 'domain/geometry';
import {getRestingPoint} from 'domain/play/positions';
import type {Path, Piece, Play} from 'domain/play/types';
import {HALO_RADIUS_DP} from './ball';
import {estimateCurveLength, getFractions} from './curveFrame';
import {getNumberedPaths, HANDLE_RADIUS_DP} from './handles';
import {BOUNCE_MARK_RADIUS_DP} from './paths';
import {getNameTagRect, MARKER_RADIUS_DP, TOKEN_RADII_DP} from './pieces';
import {
  getSquareAround,
  getSymbolScale,
  projectCurve,
  projectPoint,
  type Rect,
  type Viewport,
} from './viewport';

/** Something that a cue's label should not cover. */
export interface Obstacle extends Rect {
  /** The cost of covering one square dp of it. */
  weight: number;
}

export const OBSTACLE_WEIGHTS = {
  /** A label that is on screen at the same time in playback, not only on the stopped board. */
  concurrentLabel: 60,
  label: 8,
  cueDot: 30,
  token: 30,
  /** The ball or a player that passes while the cue is visible. */
  motion: 3,
  mark: 2,
  stroke: 0.6,
} as const;

const CUE_DOT_CLEARANCE_DP = 7;
const STROKE_CLEARANCE_DP = 7;
const STROKE_SAMPLE_SPACING_DP = 22;
const MAX_STROKE_SAMPLE_COUNT = 160;

/** Lists everything on the stopped board, so that labels keep their place in every step. */
export function getCueObstacles(play: Play, viewport: Viewport): Obstacle[] {
  const scale = getSymbolScale(viewport);
  const {label, cueDot, token, mark, stroke} = OBSTACLE_WEIGHTS;
  const createObstacle = (point: Point, radiusDp: number, weight: number) => ({
    ...getSquareAround(projectPoint(viewport, point), radiusDp * scale),
    weight,
  });

  const getPieceObstacles = (piece: Piece): Obstacle[] => {
    if (piece.kind === 'cue') {
      return [createObstacle(piece, CUE_DOT_CLEARANCE_DP, cueDot)];
    }
    const nameTag = getNameTagRect(piece, projectPoint(viewport, piece), scale);
    return [
      createObstacle(piece, TOKEN_RADII_DP[piece.kind] + 2, token),
      ...(nameTag ? [{...nameTag, weight: label}] : []),
    ];
  };

  const getPathObstacles = (path: Path): Obstacle[] => {
    if (path.kind === 'move') {
      return [createObstacle(path.end, MARKER_RADIUS_DP + 4, token)];
    }
    const points = [getRestingPoint(path)];
    if (path.bounceFraction !== null) {
      points.push(getPointOnCurve(path, path.bounceFraction));
    }
    return points.map((point, index) =>
      createObstacle(
        point,
        index === 0 ? HALO_RADIUS_DP : BOUNCE_MARK_RADIUS_DP,
        mark,
      ),
    );
  };

  const getStrokeObstacles = (path: Path): Obstacle[] => {
    const length = estimateCurveLength(projectCurve(viewport, path));
    const sampleCount = Math.min(
      length / STROKE_SAMPLE_SPACING_DP,
      MAX_STROKE_SAMPLE_COUNT / play.paths.length,
    );
    return getFractions(Math.max(1, Math.ceil(sampleCount))).map(t =>
      createObstacle(getPointOnCurve(path, t), STROKE_CLEARANCE_DP, stroke),
    );
  };

  return [
    ...play.pieces.flatMap(getPieceObstacles),
    ...getNumberedPaths(play, viewport).map(path =>
      createObstacle(getPointOnCurve(path, 0.5), HANDLE_RADIUS_DP + 4, token),
    ),
    ...(play.pendingFeed
      ? [createObstacle(play.pendingFeed, HALO_RADIUS_DP, token)]
      : []),
    ...play.paths.flatMap(getPathObstacles),
    ...play.paths.flatMap(getStrokeObstacles),
  ];
}
