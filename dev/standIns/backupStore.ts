import type {BackupStore} from 'services/BackupStore';
import {ServiceError} from 'services/ServiceError';
import {BrowserFileSystem} from './browserFileSystem';

const DIRECTORY = '/backup';
const ANDROID_QUOTA_BYTES = 25_000_000;

/**
 * Keeps files in the browser's private file system, so they outlive the app's rows. `?backup=`
 * selects `signedOut`, `full`, `unreachable` or `android`.
 */
export function createBackupStore(query: URLSearchParams): BackupStore {
  const fileSystem = new BrowserFileSystem(false);
  const behavior = query.get('backup');
  const isAndroid = behavior === 'android';

  async function openContainer(): Promise<void> {
    if (behavior === 'signedOut' || behavior === 'unreachable') {
      throw new ServiceError('unavailable', `Behavior is ${behavior}.`);
    }
    await fileSystem.createDirectory(DIRECTORY);
  }

  const getPath = (fileName: string): string => `${DIRECTORY}/${fileName}`;

  return {
    provider: isAndroid ? 'android' : 'icloud',
    quotaBytes: isAndroid ? ANDROID_QUOTA_BYTES : null,
    deviceName: isAndroid ? 'Pixel 9' : 'iPhone',

    getStatus: () =>
      Promise.resolve(
        behavior === 'signedOut' || behavior === 'full'
          ? behavior
          : 'available',
      ),

    async listFiles() {
      await openContainer();
      const fileNames = await fileSystem.listNames(DIRECTORY);
      const files = await Promise.all(
        fileNames.map(fileName => fileSystem.readFile(getPath(fileName))),
      );
      return files.map(file => ({fileName: file.name, sizeBytes: file.size}));
    },

    async saveFile(sourcePath, fileName) {
      await openContainer();
      const source = await fileSystem.readFile(sourcePath);
      await fileSystem.writeFile(getPath(fileName), source);
    },

    async readFile(fileName) {
      await openContainer();
      return (await fileSystem.readFile(getPath(fileName))).text();
    },

    async deleteFile(fileName) {
      await openContainer();
      await fileSystem.deletePath(getPath(fileName));
    },
  };
}
