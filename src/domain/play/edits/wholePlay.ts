import type {Point} from '../../geometry';
import {normalizeTextLine} from '../../text';
import {MAX_SITUATION_LENGTH, MAX_TITLE_LENGTH} from '../limits';
import type {Path, Play} from '../types';
import {commitEdit} from './commitEdit';

/** A blank `title` is ignored. */
export function setTitle(play: Play, title: string): Play {
  const line = normalizeTextLine(title, MAX_TITLE_LENGTH);
  return line === '' ? play : commitEdit(play, {...play, title: line});
}

export function setSituation(play: Play, situation: string): Play {
  const line = normalizeTextLine(situation, MAX_SITUATION_LENGTH);
  return commitEdit(play, {...play, situation: line});
}

function mirrorPoint<P extends Point>(point: P): P {
  return {...point, x: 1 - point.x};
}

function mirrorPath(path: Path): Path {
  const curve = {
    start: mirrorPoint(path.start),
    control: mirrorPoint(path.control),
    end: mirrorPoint(path.end),
  };
  return path.kind === 'shot'
    ? {
        ...path,
        ...curve,
        reboundEnd: path.reboundEnd && mirrorPoint(path.reboundEnd),
      }
    : {...path, ...curve};
}

/** Swaps left and right: deuce side to ad side, or right-hander to left-hander. */
export function mirrorPlay(play: Play): Play {
  return commitEdit(play, {
    ...play,
    pendingFeed: play.pendingFeed && mirrorPoint(play.pendingFeed),
    pieces: play.pieces.map(mirrorPoint),
    paths: play.paths.map(mirrorPath),
  });
}

/** Empties the court and keeps the title and situation. */
export function clearPlay(play: Play): Play {
  return commitEdit(play, {...play, pendingFeed: null, pieces: [], paths: []});
}
