import {splitIntoBatches} from 'data/storage/batches';
import {
  BACKUP_APP_ID,
  serializeRecord,
  type FlatBag,
} from 'domain/backup/backupFormat';
import {FORMAT_VERSION} from 'domain/formatVersion';
import type {FileStore} from 'services/FileStore';

const BAG_BATCH_RECORD_COUNT = 200;
const FILE_END = '\n]}\n';

export interface BackupFileOptions {
  getPath: (fileIndex: number) => string;
  maxFileSizeBytes: number;
}

/** An upper bound: a UTF-16 code unit outside ASCII takes at most three bytes in UTF-8. */
function estimateSizeBytes(text: string): number {
  return text.length + 2 * (text.match(/[\u0080-\uffff]/g)?.length ?? 0);
}

/**
 * Writes a backup in small appends, one record a line. Plays that would take a file over
 * `maxFileSizeBytes` continue in another file, which is a valid backup by itself.
 */
export class BackupFileWriter {
  readonly paths: string[] = [];
  private readonly exportedAt = new Date().toISOString();
  private sizeBytes = 0;
  private isListEmpty = true;

  constructor(
    private readonly fileStore: FileStore,
    private readonly options: BackupFileOptions,
  ) {}

  /** Starts a file with `bag`, and leaves its list of plays open. */
  async openFile(bag: FlatBag): Promise<void> {
    const path = this.options.getPath(this.paths.length);
    const header = `{"app":"${BACKUP_APP_ID}","formatVersion":${FORMAT_VERSION},"exportedAt":"${this.exportedAt}"`;
    await this.fileStore.writeText(path, header);
    this.paths.push(path);
    this.sizeBytes = header.length;

    await this.openList(',\n"frames":[');
    await this.appendBagRecords(bag.frames);
    await this.openList('\n],\n"stringings":[');
    await this.appendBagRecords(bag.stringings);
    await this.openList('\n],\n"plays":[');
  }

  async appendPlays(plays: object[]): Promise<void> {
    const lines = plays.map(serializeRecord).join(',\n');
    const linesSizeBytes = estimateSizeBytes(lines);
    const finalSizeBytes =
      this.sizeBytes + ',\n'.length + linesSizeBytes + FILE_END.length;
    if (finalSizeBytes > this.options.maxFileSizeBytes) {
      await this.closeFile();
      await this.openFile({frames: [], stringings: []});
    }
    await this.appendLines(lines, linesSizeBytes);
  }

  closeFile(): Promise<void> {
    return this.append(FILE_END, FILE_END.length);
  }

  private openList(text: string): Promise<void> {
    this.isListEmpty = true;
    return this.append(text, text.length);
  }

  private async appendBagRecords(records: object[]): Promise<void> {
    for (const batch of splitIntoBatches(records, BAG_BATCH_RECORD_COUNT)) {
      const lines = batch.map(serializeRecord).join(',\n');
      await this.appendLines(lines, estimateSizeBytes(lines));
    }
  }

  private async appendLines(lines: string, sizeBytes: number): Promise<void> {
    if (lines !== '') {
      const separator = this.isListEmpty ? '\n' : ',\n';
      this.isListEmpty = false;
      await this.append(separator + lines, separator.length + sizeBytes);
    }
  }

  private append(text: string, sizeBytes: number): Promise<void> {
    this.sizeBytes += sizeBytes;
    return this.fileStore.appendText(this.paths[this.paths.length - 1], text);
  }
}
