/** Local files. Paths are plain, without a `file://` scheme. Writes reject with `diskFull`. */
export interface FileStore {
  /** Temporary files. The system share sheet can read only this directory. */
  readonly cacheDirectory: string;
  /** Permanent files. The path can change between app updates, so store file names only. */
  readonly documentDirectory: string;
  /** Creates or replaces a UTF-8 file, and creates its parent directories. */
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  createDirectory(path: string): Promise<void>;
  /** Resolves with the file names in `path`; empty when the directory does not exist. */
  listFileNames(path: string): Promise<string[]>;
  /** Deletes a file or a directory tree; resolves when `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /** Opens the platform's document picker; resolves with a URL, or null on dismissal. */
  pickDocument(): Promise<string | null>;
  /**
   * Reads a picked or opened document as UTF-8. Rejects with `fileTooLarge`, before reading it,
   * when it exceeds `maxSizeBytes`.
   */
  readDocument(url: string, maxSizeBytes: number): Promise<string>;
}
