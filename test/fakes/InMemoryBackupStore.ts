import type {BackupStore, BackupStoreStatus} from 'services/BackupStore';
import {ServiceError} from 'services/ServiceError';
import type {InMemoryFileStore} from './InMemoryFileStore';

export class InMemoryBackupStore implements BackupStore {
  readonly provider = 'icloud';
  readonly deviceName = 'iPhone';
  quotaBytes: number | null = null;
  status: BackupStoreStatus = 'available';
  /** Makes every call except `getStatus` reject. */
  isUnavailable = false;

  /** `files` is the text by file name; two stores that share it are one account. */
  constructor(
    private readonly fileStore: InMemoryFileStore,
    readonly files = new Map<string, string>(),
  ) {}

  getStatus() {
    return Promise.resolve(this.status);
  }

  async listFiles() {
    await this.connect();
    return [...this.files].map(([fileName, text]) => ({
      fileName,
      sizeBytes: Buffer.byteLength(text),
    }));
  }

  async saveFile(sourcePath: string, fileName: string) {
    await this.connect();
    this.files.set(fileName, this.fileStore.files.get(sourcePath)!);
  }

  async readFile(fileName: string) {
    await this.connect();
    return this.files.get(fileName)!;
  }

  async deleteFile(fileName: string) {
    await this.connect();
    this.files.delete(fileName);
  }

  private connect() {
    return this.isUnavailable
      ? Promise.reject(new ServiceError('unavailable', 'Store unavailable.'))
      : Promise.resolve();
  }
}
