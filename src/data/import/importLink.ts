import type {AppThunk} from 'data/store';
import {ImportError} from 'domain/backup/ImportError';
import {InvalidRecord} from 'domain/backup/InvalidRecord';
import {createImportedCopy} from 'domain/backup/mergePlay';
import {assertSupportedVersion} from 'domain/backup/parseBackupFile';
import {parsePlay} from 'domain/backup/parseRecords';
import {hasSameContent} from 'domain/play/createPlay';
import type {Play} from 'domain/play/types';
import {hasErrorCode} from 'services/ServiceError';
import {findImportedCopies, readLocalPlays} from './localPlays';
import {saveImportedPlays, waitUntilStored} from './saveImportedPlays';

export interface LinkedPlay {
  play: Play;
  shareName: string | null;
}

/** `existing` is a local play with the link's content. `copy` has a new id, since its own is taken. */
export interface LinkTarget {
  kind: 'existing' | 'new' | 'copy';
  play: Play;
}

/** Rejects with `ImportError`. */
export function fetchLinkedPlay(
  shareId: string,
): AppThunk<Promise<LinkedPlay>> {
  return async (_dispatch, _getState, {services}) => {
    const share = await services.shareApi
      .getShare(shareId)
      .catch((error: unknown) => {
        const isUnknown = hasErrorCode(error, 'notFound');
        const reason = isUnknown ? 'linkNotFound' : 'linkUnreachable';
        throw new ImportError(reason, String(error));
      });
    assertSupportedVersion(share.formatVersion);
    const play = parsePlay(share.playJson);
    if (play instanceof InvalidRecord) {
      throw new ImportError(
        'unreadableLink',
        `playJson of share ${shareId} is invalid.`,
        play,
      );
    }
    return {
      play: {...play, deleted: false},
      shareName: share.shareName ?? null,
    };
  };
}

/** Decides which play a link opens. A link never replaces a local play. */
export function findLinkTarget(
  play: Play,
  copyTitleSuffix: string,
): AppThunk<Promise<LinkTarget>> {
  return async dispatch => {
    const local = (await dispatch(readLocalPlays([play.id]))).get(play.id);
    if (local === undefined) {
      return {kind: 'new', play};
    }
    if (hasSameContent(local, play)) {
      return {kind: 'existing', play: local};
    }
    const copies = await dispatch(findImportedCopies([play], copyTitleSuffix));
    const copy = copies.get(play.id);
    return copy
      ? {kind: 'existing', play: copy}
      : {kind: 'copy', play: createImportedCopy(play, copyTitleSuffix)};
  };
}

/** Resolves with the id of the local play that has `play`'s content, once that play is stored. */
export function importLinkedPlay(
  play: Play,
  copyTitleSuffix: string,
): AppThunk<Promise<string>> {
  return async dispatch => {
    const target = await dispatch(findLinkTarget(play, copyTitleSuffix));
    await dispatch(
      target.kind === 'existing'
        ? waitUntilStored()
        : saveImportedPlays([target.play]),
    );
    return target.play.id;
  };
}
