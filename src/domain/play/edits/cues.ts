import {createId} from '../../createId';
import type {Point} from '../../geometry';
import {normalizeTextLine} from '../../text';
import {MAX_CUE_LENGTH} from '../limits';
import {findNearestOnPath} from '../nearestPoint';
import {assertCapacity} from '../PlayLimitError';
import {findCue, findPath} from '../records';
import type {Cue, CueTiming, Play} from '../types';
import {getTopZ, replacePiece, unpinCue} from './changeRecords';
import {commitEdit} from './commitEdit';
import {deletePiece} from './pieces';

export interface NewCue {
  text: string;
  position: Point;
  /** Pins the cue to the point of this path nearest to `position`, which also sets its timing. */
  pathId?: string | null;
  /** The moment of an unpinned cue; null or omitted makes it always visible. */
  timing?: CueTiming | null;
  id?: string;
}

/** A blank `text` changes nothing. */
export function addCue(play: Play, newCue: NewCue): Play {
  const {position, pathId = null, timing = null} = newCue;
  const label = normalizeTextLine(newCue.text, MAX_CUE_LENGTH);
  if (label === '') {
    return play;
  }
  assertCapacity(play, 'cues');
  const path = findPath(play, pathId);
  const cue: Cue = {
    id: newCue.id ?? createId(),
    kind: 'cue',
    team: 'none',
    label,
    x: position.x,
    y: position.y,
    z: getTopZ(play),
    timing: path
      ? {
          order: path.order,
          fraction: findNearestOnPath(play.sport, path, position).fraction,
        }
      : timing,
    pathId: path?.id ?? null,
  };
  return commitEdit(play, {...play, pieces: [...play.pieces, cue]});
}

/** A blank `text` deletes the cue. */
export function setCueText(play: Play, cueId: string, text: string): Play {
  const cue = findCue(play, cueId);
  if (!cue) {
    return play;
  }
  const label = normalizeTextLine(text, MAX_CUE_LENGTH);
  return label === ''
    ? deletePiece(play, cueId)
    : commitEdit(play, replacePiece(play, {...cue, label}));
}

/** A pinned cue slides along its path until `position` is more than `unpinDistanceMeters` from it. */
export function moveCue(
  play: Play,
  cueId: string,
  position: Point,
  unpinDistanceMeters: number,
): Play {
  const cue = findCue(play, cueId);
  if (!cue) {
    return play;
  }
  const path = findPath(play, cue.pathId);
  const nearest = path && findNearestOnPath(play.sport, path, position);
  const moved: Cue =
    nearest && nearest.distanceMeters <= unpinDistanceMeters
      ? {...cue, timing: {order: path.order, fraction: nearest.fraction}}
      : {...unpinCue(play, cue), x: position.x, y: position.y};
  return commitEdit(play, replacePiece(play, moved));
}

/** Null makes the cue always visible. A pinned cue slides within its own step and is unpinned outside it. */
export function setCueTiming(
  play: Play,
  cueId: string,
  timing: CueTiming | null,
): Play {
  const cue = findCue(play, cueId);
  if (!cue) {
    return play;
  }
  const pathId = timing?.order === cue.timing?.order ? cue.pathId : null;
  return commitEdit(play, replacePiece(play, {...cue, timing, pathId}));
}
