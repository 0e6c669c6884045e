import {selectPlaySummaries} from 'data/plays';
import {splitIntoBatches} from 'data/storage/batches';
import type {RowTable} from 'data/storage/rowFormat';
import {playTable} from 'data/storage/rowTables';
import type {AppThunk} from 'data/store';
import {flattenBag} from 'domain/backup/mergeBag';
import type {Play} from 'domain/play/types';
import {BackupFileWriter, type BackupFileOptions} from './BackupFileWriter';

/** Small enough that a batch of the largest plays takes well under one frame without a JIT. */
const BATCH_PLAY_COUNT = 12;

/** Checks only a play's outline: the full schema costs seconds for a large playbook on every backup. */
const playOutlineTable: RowTable<object> = {
  name: playTable.name,
  parse: value => {
    const play = value as Play | null | undefined;
    if (!Array.isArray(play?.pieces) || !Array.isArray(play.paths)) {
      throw new Error('Row value has no pieces or no paths.');
    }
    return play;
  },
};

export interface WrittenBackup {
  paths: string[];
  playCount: number;
  frameCount: number;
}

/** Streams the bag and every play that is not deleted or corrupt into local backup files. */
export function writeBackupFiles(
  options: BackupFileOptions,
): AppThunk<Promise<WrittenBackup>> {
  return async (_dispatch, getState, {services, rowStorage}) => {
    const playIds = selectPlaySummaries(getState()).map(({id}) => id);
    const bag = flattenBag(Object.values(getState().bag));
    const writer = new BackupFileWriter(services.fileStore, options);
    await writer.openFile(bag);

    let playCount = 0;
    for (const ids of splitIntoBatches(playIds, BATCH_PLAY_COUNT)) {
      const storedPlays = await rowStorage.reader.readRows(
        playOutlineTable,
        ids,
      );
      // A play in memory may have an edit that is not stored yet.
      const {documents} = getState().plays;
      const plays = ids.flatMap(id => documents[id] ?? storedPlays[id] ?? []);
      await writer.appendPlays(plays);
      playCount += plays.length;
    }
    await writer.closeFile();
    return {paths: writer.paths, playCount, frameCount: bag.frames.length};
  };
}
