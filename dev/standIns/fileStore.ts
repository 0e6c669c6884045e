import type {FileStore} from 'services/FileStore';
import {ServiceError} from 'services/ServiceError';
import type {BrowserFileSystem} from './browserFileSystem';

const FILE_SCHEME = 'file://';

function pickDocument(): Promise<string | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(URL.createObjectURL(input.files![0]));
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** `readDocument` takes a `file://` URL of this store, or any URL that the browser can fetch. */
export function createFileStore(fileSystem: BrowserFileSystem): FileStore {
  return {
    cacheDirectory: '/cache',
    documentDirectory: '/documents',
    async writeText(path, text) {
      await fileSystem.createDirectory(path.slice(0, path.lastIndexOf('/')));
      await fileSystem.writeFile(path, text);
    },
    appendText(path, text) {
      fileSystem.appendText(path, text);
      return Promise.resolve();
    },
    createDirectory: path => fileSystem.createDirectory(path),
    listFileNames: path => fileSystem.listNames(path),
    deletePath: path => fileSystem.deletePath(path),
    pickDocument,
    async readDocument(url, maxSizeBytes) {
      const blob = url.startsWith(FILE_SCHEME)
        ? await fileSystem.readFile(url.slice(FILE_SCHEME.length))
        : await (await fetch(url)).blob();
      if (blob.size > maxSizeBytes) {
        throw new ServiceError(
          'fileTooLarge',
          `File size ${blob.size} exceeds maxSizeBytes ${maxSizeBytes}.`,
        );
      }
      // Like the phone's reader, this leaves a byte-order mark in the text.
      return new TextDecoder('utf-8', {ignoreBOM: true}).decode(
        await blob.arrayBuffer(),
      );
    },
  };
}
