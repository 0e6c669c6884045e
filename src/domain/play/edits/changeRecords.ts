import {getSteps} from '../steps';
import type {Cue, Path, Piece, Play} from '../types';

// These functions return a draft: the calling edit passes it to `commitEdit`.

export function replacePiece(play: Play, piece: Piece): Play {
  return {
    ...play,
    pieces: play.pieces.map(other => (other.id === piece.id ? piece : other)),
  };
}

export function replacePath(play: Play, path: Path): Play {
  return {
    ...play,
    paths: play.paths.map(other => (other.id === path.id ? path : other)),
  };
}

export function getTopZ(play: Play): number {
  const topZ = Math.max(-1, ...play.pieces.map(piece => piece.z)) + 1;
  return Math.min(topZ, Number.MAX_SAFE_INTEGER);
}

/** Keeps the cue's moment: a pinned cue's fraction is of its path, an unpinned one's of its step. */
export function unpinCue(play: Play, cue: Cue): Cue {
  const path = play.paths.find(({id}) => id === cue.pathId);
  if (!path || !cue.timing) {
    return cue;
  }
  const stepShare = path.durationMs / getSteps(play)[path.order].durationMs;
  return {
    ...cue,
    pathId: null,
    timing: {order: path.order, fraction: cue.timing.fraction * stepShare},
  };
}

/** Removes the matching paths and unpins their cues. */
export function removePaths(
  play: Play,
  isRemoved: (path: Path) => boolean,
): Play {
  const removedIds = play.paths.filter(isRemoved).map(path => path.id);
  return {
    ...play,
    paths: play.paths.filter(path => !isRemoved(path)),
    pieces: play.pieces.map(piece =>
      piece.kind === 'cue' && removedIds.some(id => id === piece.pathId)
        ? unpinCue(play, piece)
        : piece,
    ),
  };
}

/** Frees `order` for a new step by renumbering that step, the later ones and their cues. */
export function insertEmptyStep(play: Play, order: number): Play {
  return {
    ...play,
    paths: play.paths.map(path =>
      path.order >= order ? {...path, order: path.order + 1} : path,
    ),
    pieces: play.pieces.map(piece =>
      piece.kind === 'cue' && piece.timing && piece.timing.order >= order
        ? {...piece, timing: {...piece.timing, order: piece.timing.order + 1}}
        : piece,
    ),
  };
}
