import {exportBackup} from 'data/backup/exportBackup';
import {applyImport, type ImportChoices} from 'data/import/applyImport';
import {planImport} from 'data/import/planImport';
import type {BackupSource} from 'data/import/readBackupSource';
import {decodeRow, type RowTable} from 'data/storage/rowFormat';
import {frameTable, playTable} from 'data/storage/rowTables';
import type {SharedFile} from 'services/ShareSheet';
import {
  createStorageRows,
  type StorageContent,
} from '../../dev/sampleData/createStorageRows';
import {createFakeShareApi} from '../../dev/standIns/shareApi';
import {InMemoryBackupStore} from '../fakes/InMemoryBackupStore';
import {InMemoryFileStore} from '../fakes/InMemoryFileStore';
import {InMemoryKeyValueStore} from '../fakes/InMemoryKeyValueStore';
import {createTestStore} from './store';

export const COPY_TITLE_SUFFIX = ' (imported)';

interface DeviceOptions extends StorageContent {
  /** Raw rows, which replace those of the content. */
  rows?: Record<string, string>;
  /** The files of the backup account, by name. */
  backupFiles?: Map<string, string>;
}

/** Launches the real store over in-memory storage, files and backups. */
export async function createDevice({
  rows,
  backupFiles,
  ...content
}: DeviceOptions = {}) {
  const keyValueStore = new InMemoryKeyValueStore({
    ...createStorageRows(content),
    ...rows,
  });
  const fileStore = new InMemoryFileStore();
  const backupStore = new InMemoryBackupStore(fileStore, backupFiles);
  const shareApi = createFakeShareApi('ok');
  const sharedFiles: SharedFile[] = [];
  const store = await createTestStore({
    keyValueStore,
    fileStore,
    backupStore,
    shareApi,
    shareSheet: {
      shareFiles: files => Promise.resolve(sharedFiles.push(...files) > 0),
      shareUrl: () => Promise.resolve(true),
    },
  });

  const readTable = <Value>(table: RowTable<Value>) =>
    [...keyValueStore.rows]
      .filter(([key]) => key.startsWith(`${table.name}:`))
      .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
      .map(([, text]) => decodeRow(table, text));

  /** A string is the text of a file. */
  function planSource(source: BackupSource | string) {
    const url = '/documents/opened';
    if (typeof source === 'string') {
      fileStore.files.set(url, source);
    }
    return store.dispatch(
      planImport(typeof source === 'string' ? {kind: 'file', url} : source, {
        copyTitleSuffix: COPY_TITLE_SUFFIX,
        onProgress: () => undefined,
        signal: new AbortController().signal,
      }),
    );
  }

  return {
    store,
    keyValueStore,
    fileStore,
    backupStore,
    shareApi,
    sharedFiles,
    /** Sorted by id. */
    getStoredPlays: () => readTable(playTable),
    getStoredFrames: () => readTable(frameTable),
    planSource,
    importSource: async (
      source: BackupSource | string,
      choices: Partial<ImportChoices> = {},
    ) =>
      store.dispatch(
        applyImport(
          await planSource(source),
          {keepsBoth: true, includesBag: true, ...choices},
          () => undefined,
        ),
      ),
    exportText: async () => {
      await store.dispatch(exportBackup('Backup'));
      return fileStore.files.get(sharedFiles.at(-1)!.path)!;
    },
  };
}
