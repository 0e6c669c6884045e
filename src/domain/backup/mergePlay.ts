import {createId} from '../createId';
import {hasSameContent} from '../play/createPlay';
import {MAX_TITLE_LENGTH} from '../play/limits';
import type {Play} from '../play/types';
import {countCodePoints, truncateText} from '../text';

/**
 * How an imported play relates to the local play with its id.
 * - `new`: there is none.
 * - `duplicate`: the device already has this content.
 * - `older`: the content differs and the local play is newer.
 * - `newer`: only the timestamp is newer.
 * - `conflict`: the content differs and the local play is not newer.
 */
export type PlayRelation = 'new' | 'duplicate' | 'older' | 'newer' | 'conflict';

export function getPlayRelation(
  imported: Play,
  local: Play | undefined,
): PlayRelation {
  if (local === undefined) {
    return 'new';
  }
  if (hasSameContent(imported, local)) {
    return imported.updatedAt > local.updatedAt ? 'newer' : 'duplicate';
  }
  return imported.updatedAt < local.updatedAt ? 'older' : 'conflict';
}

/** Returns `play` under a new id. It keeps its timestamps, by which a repeated import finds it. */
export function createImportedCopy(play: Play, titleSuffix: string): Play {
  const maxLength = MAX_TITLE_LENGTH - countCodePoints(titleSuffix);
  const title = truncateText(play.title, maxLength).trimEnd() + titleSuffix;
  return {...play, id: createId(), title};
}
