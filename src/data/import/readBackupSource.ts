import {MAX_BACKUP_FILE_SIZE_BYTES} from 'domain/backup/backupFormat';
import type {Generation} from 'domain/backup/generations';
import {ImportError} from 'domain/backup/ImportError';
import {parseBackupFile, type RecordLists} from 'domain/backup/parseBackupFile';
import {hasErrorCode} from 'services/ServiceError';
import type {Services} from 'services/Services';

export type BackupSource =
  {kind: 'file'; url: string} | {kind: 'generation'; generation: Generation};

/** Resolves with the records of all of `source`'s files. Rejects with `ImportError`. */
export async function readBackupSource(
  source: BackupSource,
  {fileStore, backupStore}: Services,
): Promise<RecordLists> {
  if (source.kind === 'file') {
    const text = await fileStore
      .readDocument(source.url, MAX_BACKUP_FILE_SIZE_BYTES)
      .catch((error: unknown) => {
        const isTooLarge = hasErrorCode(error, 'fileTooLarge');
        const reason = isTooLarge ? 'fileTooLarge' : 'unreadableFile';
        throw new ImportError(reason, String(error));
      });
    return parseBackupFile(text);
  }

  const files: RecordLists[] = [];
  for (const fileName of source.generation.fileNames) {
    const text = await backupStore
      .readFile(fileName)
      .catch((error: unknown) => {
        throw new ImportError('downloadFailed', String(error));
      });
    files.push(parseBackupFile(text));
  }
  return {
    plays: files.flatMap(file => file.plays),
    frames: files.flatMap(file => file.frames),
    stringings: files.flatMap(file => file.stringings),
  };
}
