import {ServiceError} from 'services/ServiceError';

/** By path. Shared, because every instance is a view of the same files. */
const appendedParts = new Map<string, Blob[]>();

function splitPath(path: string): string[] {
  return path.split('/').filter(name => name !== '');
}

async function openDirectory(
  names: string[],
  create: boolean,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) {
    directory = await directory.getDirectoryHandle(name, {create});
  }
  return directory;
}

async function openParent(
  path: string,
): Promise<{parent: FileSystemDirectoryHandle; name: string}> {
  const names = splitPath(path);
  return {
    parent: await openDirectory(names.slice(0, -1), false),
    name: names[names.length - 1],
  };
}

function rethrowUnlessNotFound(error: unknown): void {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) {
    throw error;
  }
}

/** Files in the browser's origin private file system, which survives a reload. */
export class BrowserFileSystem {
  constructor(private readonly isFull: boolean) {}

  async createDirectory(path: string): Promise<void> {
    await openDirectory(splitPath(path), true);
  }

  async readFile(path: string): Promise<File> {
    const {parent, name} = await openParent(path);
    const file = await (await parent.getFileHandle(name)).getFile();
    return new File([file, ...(appendedParts.get(path) ?? [])], name);
  }

  /** The directory of `path` must exist. */
  async writeFile(path: string, data: Blob | string): Promise<void> {
    if (this.isFull) {
      throw new ServiceError('diskFull', `No space is left to write ${path}.`);
    }
    appendedParts.delete(path);
    const {parent, name} = await openParent(path);
    const handle = await parent.getFileHandle(name, {create: true});
    const stream = await handle.createWritable();
    await stream.write(data);
    await stream.close();
  }

  /** Appended text stays in memory, because the browser copies the whole file for each append. */
  appendText(path: string, text: string): void {
    const parts = appendedParts.get(path) ?? [];
    parts.push(new Blob([text]));
    appendedParts.set(path, parts);
  }

  async listNames(path: string): Promise<string[]> {
    try {
      const directory = await openDirectory(splitPath(path), false);
      return await Array.fromAsync(directory.keys());
    } catch (error) {
      rethrowUnlessNotFound(error);
      return [];
    }
  }

  async deletePath(path: string): Promise<void> {
    appendedParts.delete(path);
    try {
      const {parent, name} = await openParent(path);
      await parent.removeEntry(name, {recursive: true});
    } catch (error) {
      rethrowUnlessNotFound(error);
    }
  }

  /** Hands a copy of the file to the browser's downloads. */
  async downloadFile(path: string): Promise<void> {
    const file = await this.readFile(path);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([await file.arrayBuffer()], {type: 'application/octet-stream'}),
    );
    link.download = file.name;
    link.click();
  }
}
