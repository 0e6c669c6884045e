import {readPlays} from 'data/plays';
import type {AppThunk} from 'data/store';
import {
  createImportedCopy,
  getPlayRelation,
  type PlayRelation,
} from 'domain/backup/mergePlay';
import {hasSameContent} from 'domain/play/createPlay';
import type {Play} from 'domain/play/types';

export interface ClassifiedPlay {
  play: Play;
  relation: PlayRelation;
}

/** Resolves with the local plays among `playIds`. A deleted or corrupt one counts as absent. */
export function readLocalPlays(
  playIds: string[],
): AppThunk<Promise<Map<string, Play>>> {
  return (dispatch, getState) => {
    const {summaries} = getState().plays;
    return dispatch(
      readPlays(playIds.filter(id => summaries[id]?.deleted === false)),
    );
  };
}

/** Resolves with the unedited copies that an earlier import made of `plays`, by the original's id. */
export function findImportedCopies(
  plays: Play[],
  titleSuffix: string,
): AppThunk<Promise<Map<string, Play>>> {
  return async (dispatch, getState) => {
    const copiesById = new Map<string, Play>();
    if (plays.length === 0) {
      return copiesById;
    }
    const copies = plays.map(play => createImportedCopy(play, titleSuffix));
    const keys = new Set(
      copies.map(copy => `${Date.parse(copy.updatedAt)} ${copy.title}`),
    );
    const candidateIds = Object.values(getState().plays.summaries)
      .filter(summary => keys.has(`${summary.updatedAtMs} ${summary.title}`))
      .map(summary => summary.id);
    const candidates = [
      ...(await dispatch(readLocalPlays(candidateIds))).values(),
    ];
    for (const [index, copy] of copies.entries()) {
      const match = candidates.find(local => hasSameContent(local, copy));
      if (match) {
        copiesById.set(plays[index].id, match);
      }
    }
    return copiesById;
  };
}

/** Relates each of `plays` to the device's plays as they are now, unsaved edits included. */
export function classifyPlays(
  plays: Play[],
  copyTitleSuffix: string,
): AppThunk<Promise<ClassifiedPlay[]>> {
  return async dispatch => {
    const localPlays = await dispatch(readLocalPlays(plays.map(({id}) => id)));
    const classified = plays.map(play => ({
      play,
      relation: getPlayRelation(play, localPlays.get(play.id)),
    }));
    const conflicts = classified
      .filter(({relation}) => relation === 'conflict')
      .map(({play}) => play);
    const copies = await dispatch(
      findImportedCopies(conflicts, copyTitleSuffix),
    );
    return classified.map(({play, relation}) => ({
      play,
      relation: copies.has(play.id) ? 'duplicate' : relation,
    }));
  };
}
