import dayjs from 'dayjs';
import type {AppThunk} from 'data/store';
import {MAX_BACKUP_FILE_SIZE_BYTES} from 'domain/backup/backupFormat';
import {hasErrorCode} from 'services/ServiceError';
import {backupFileExtension, backupMimeType} from '../../../app.json';
import {selectHasNoContent} from './selectors';
import {writeBackupFiles} from './writeBackupFiles';

export type ExportResult = 'shared' | 'empty' | 'diskFull' | 'failed';

function formatFileName(fileIndex: number): string {
  const suffix = fileIndex === 0 ? '' : `-part-${fileIndex + 1}`;
  return `playbook-${dayjs().format('YYYY-MM-DD')}${suffix}.${backupFileExtension}`;
}

/** Writes the backup files and hands them to the system share sheet under `title`. */
export function exportBackup(title: string): AppThunk<Promise<ExportResult>> {
  return async (dispatch, getState, {services: {fileStore, shareSheet}}) => {
    if (selectHasNoContent(getState())) {
      return 'empty';
    }
    const directory = `${fileStore.cacheDirectory}/backup-export`;
    try {
      // Android's share target reads the files after the sheet closes, so they stay until now.
      await fileStore.deletePath(directory);
      const {paths} = await dispatch(
        writeBackupFiles({
          getPath: fileIndex => `${directory}/${formatFileName(fileIndex)}`,
          maxFileSizeBytes: MAX_BACKUP_FILE_SIZE_BYTES,
        }),
      );
      const files = paths.map(path => ({path, mimeType: backupMimeType}));
      await shareSheet.shareFiles(files, title);
      return 'shared';
    } catch (error) {
      await fileStore.deletePath(directory).catch(() => undefined);
      return hasErrorCode(error, 'diskFull') ? 'diskFull' : 'failed';
    }
  };
}
