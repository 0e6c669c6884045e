import type {BackupStore} from 'services/BackupStore';
import type {FileStore} from 'services/FileStore';
import {ServiceError} from 'services/ServiceError';

const ANDROID_QUOTA_BYTES = 25_000_000;

/**
 * Keeps files in the browser's private file system, so they outlive the app's rows. `?backup=`
 * selects `signedOut`, `full`, `unreachable` or `android`.
 */
export function createBackupStore(
  query: URLSearchParams,
  fileStore: FileStore,
): BackupStore {
  const behaviour = query.get('backup');
  const isAndroid = behaviour === 'android';

  async function openDirectory(): Promise<FileSystemDirectoryHandle> {
    if (behaviour === 'signedOut' || behaviour === 'unreachable') {
      throw new ServiceError('unavailable', `Behaviour is ${behaviour}.`);
    }
    const root = await navigator.storage.getDirectory();
    return root.getDirectoryHandle('backup', {create: true});
  }

  async function getFile(fileName: string): Promise<File> {
    const directory = await openDirectory();
    return (await directory.getFileHandle(fileName)).getFile();
  }

  return {
    provider: isAndroid ? 'android' : 'icloud',
    quotaBytes: isAndroid ? ANDROID_QUOTA_BYTES : null,
    deviceName: isAndroid ? 'Pixel 9' : 'iPhone',

    getStatus: () =>
      Promise.resolve(
        behaviour === 'signedOut' || behaviour === 'full'
          ? behaviour
          : 'available',
      ),

    async listFiles() {
      const fileNames = await Array.fromAsync((await openDirectory()).keys());
      const files = await Promise.all(fileNames.map(getFile));
      return files.map(file => ({fileName: file.name, sizeBytes: file.size}));
    },

    async saveFile(sourcePath, fileName) {
      const text = await fileStore.readDocument(
        `file://${sourcePath}`,
        Infinity,
      );
      const directory = await openDirectory();
      const handle = await directory.getFileHandle(fileName, {create: true});
      const stream = await handle.createWritable();
      await stream.write(text);
      await stream.close();
    },

    readFile: async fileName => (await getFile(fileName)).text(),

    deleteFile: async fileName => (await openDirectory()).removeEntry(fileName),
  };
}
