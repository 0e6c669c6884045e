import {getPathPointAt} from 'domain/play/pathProgress';
import type {Play} from 'domain/play/types';
import type {CueWindow} from 'domain/playback/cueWindow';
import {BALL_RADIUS_DP} from './ball';
import {OBSTACLE_WEIGHTS, type Obstacle} from './cueObstacles';
import {estimateCurveLength, getFractions} from './curveFrame';
import {TOKEN_RADII_DP} from './pieces';
import {
  getSquareAround,
  getSymbolScale,
  projectCurve,
  projectPoint,
  type Viewport,
} from './viewport';

/** Where the ball or a moving player is at `timeMs`. */
export interface MotionObstacle extends Obstacle {
  timeMs: number;
}

/** Less than a label's height, so that no label fits between two samples. */
const SAMPLE_SPACING_DP = 18;
const MAX_SAMPLE_COUNT = 240;

export function getMotionObstacles(
  play: Play,
  viewport: Viewport,
): MotionObstacle[] {
  const scale = getSymbolScale(viewport);
  return play.paths.flatMap(path => {
    const radiusDp =
      path.kind === 'move' ? TOKEN_RADII_DP.player : BALL_RADIUS_DP;
    const sampleCount = Math.min(
      estimateCurveLength(projectCurve(viewport, path)) / SAMPLE_SPACING_DP,
      MAX_SAMPLE_COUNT / play.paths.length,
    );
    return getFractions(Math.max(1, Math.ceil(sampleCount))).map(fraction => ({
      ...getSquareAround(
        projectPoint(viewport, getPathPointAt(path, fraction)),
        radiusDp * scale,
      ),
      weight: OBSTACLE_WEIGHTS.motion,
      timeMs: path.startMs + fraction * path.durationMs,
    }));
  });
}

/** Returns the obstacles that pass while a cue is visible; a null `window` is the whole play. */
export function getObstaclesDuring(
  obstacles: MotionObstacle[],
  window: CueWindow | null,
): MotionObstacle[] {
  return window === null
    ? obstacles
    : obstacles.filter(
        ({timeMs}) => timeMs >= window.startMs && timeMs <= window.endMs,
      );
}
