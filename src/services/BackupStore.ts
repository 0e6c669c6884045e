export type BackupStoreStatus = 'available' | 'signedOut' | 'full';

export interface BackupFileInfo {
  fileName: string;
  sizeBytes: number;
}

/** The platform's private backup container. */
export interface BackupStore {
  /** iCloud uploads each file. Android uploads the directory on its own schedule. */
  readonly provider: 'icloud' | 'android';
  /** The total size above which the platform uploads nothing, or null without such a limit. */
  readonly quotaBytes: number | null;
  /** The device model, such as "iPhone", which labels this installation's backups. */
  readonly deviceName: string;
  getStatus(): Promise<BackupStoreStatus>;
  /** Lists the files of every installation. A rejection means unknown, not empty. */
  listFiles(): Promise<BackupFileInfo[]>;
  /** Atomically copies the local file at `sourcePath` into the container as `fileName`. */
  saveFile(sourcePath: string, fileName: string): Promise<void>;
  /** Downloads the file if needed and resolves with its UTF-8 text. */
  readFile(fileName: string): Promise<string>;
  deleteFile(fileName: string): Promise<void>;
}
