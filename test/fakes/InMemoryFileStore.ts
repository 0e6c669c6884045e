import type {FileStore} from 'services/FileStore';
import {ServiceError} from 'services/ServiceError';

/** A document's URL is its path. */
export class InMemoryFileStore implements FileStore {
  readonly cacheDirectory = '/cache';
  readonly documentDirectory = '/documents';
  /** Text by path. */
  readonly files = new Map<string, string>();
  isDiskFull = false;

  writeText(path: string, text: string) {
    if (this.isDiskFull) {
      return Promise.reject(new ServiceError('diskFull', 'The disk is full.'));
    }
    this.files.set(path, text);
    return Promise.resolve();
  }

  appendText(path: string, text: string) {
    return this.writeText(path, this.files.get(path)! + text);
  }

  createDirectory() {
    return Promise.resolve();
  }

  listFileNames(path: string) {
    return Promise.resolve(
      this.getPathsUnder(path).map(child => child.slice(path.length + 1)),
    );
  }

  deletePath(path: string) {
    [path, ...this.getPathsUnder(path)].forEach(key => this.files.delete(key));
    return Promise.resolve();
  }

  pickDocument() {
    return Promise.resolve(null);
  }

  readDocument(url: string, maxSizeBytes: number) {
    const text = this.files.get(url);
    if (text === undefined) {
      return Promise.reject(new ServiceError('notFound', `No file at ${url}.`));
    }
    return Buffer.byteLength(text) > maxSizeBytes
      ? Promise.reject(new ServiceError('fileTooLarge', `${url} is too large.`))
      : Promise.resolve(text);
  }

  private getPathsUnder(directory: string) {
    return [...this.files.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }
}
