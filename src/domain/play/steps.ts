import type {Move, Play, Shot} from './types';

/** The paths that share one `order` and run in parallel. */
export interface Step {
  order: number;
  startMs: number;
  durationMs: number;
  shot: Shot | null;
  moves: Move[];
}

/** Groups the paths of a normalized play by `order`; the result is indexed by `order`. */
export function getSteps(play: Pick<Play, 'paths'>): Step[] {
  const steps: Step[] = [];
  for (const path of play.paths) {
    const {order, startMs} = path;
    steps[order] ??= {order, startMs, durationMs: 0, shot: null, moves: []};
    const step = steps[order];
    step.durationMs = Math.max(step.durationMs, path.durationMs);
    if (path.kind === 'shot') {
      step.shot = path;
    } else {
      step.moves.push(path);
    }
  }
  return steps;
}
