import type {ShareSheet} from 'services/ShareSheet';
import type {BrowserFileSystem} from './browserFileSystem';

/** Downloads files. A URL goes out as the `detail` of a `shareUrl` event on the window. */
export function createShareSheet(fileSystem: BrowserFileSystem): ShareSheet {
  return {
    async shareFiles(files) {
      for (const {path} of files) {
        await fileSystem.downloadFile(path);
      }
      return true;
    },
    shareUrl(url) {
      window.dispatchEvent(new CustomEvent('shareUrl', {detail: url}));
      return Promise.resolve(true);
    },
  };
}
