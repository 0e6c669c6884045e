import type {PhotoLibrary} from 'services/PhotoLibrary';
import {ServiceError} from 'services/ServiceError';
import type {BrowserFileSystem} from './browserFileSystem';

/** Downloads the file. */
export function createPhotoLibrary(
  fileSystem: BrowserFileSystem,
  isDenied: boolean,
): PhotoLibrary {
  return {
    async saveFile(path) {
      if (isDenied) {
        throw new ServiceError('permissionDenied', 'Photos access is denied.');
      }
      await fileSystem.downloadFile(path);
    },
  };
}
