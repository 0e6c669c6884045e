import type {KeyValueStore} from 'services/KeyValueStore';
import {MAX_BATCH_KEY_COUNT} from './batches';
import {encodeRow} from './rowFormat';

export const RETRY_DELAY_MS = 2000;

/** A change holds at most two rows: a play and its summary. */
const MAX_BATCH_CHANGE_COUNT = MAX_BATCH_KEY_COUNT / 2;

/** The rows of one record, which are written in one transaction. */
export interface RowChange {
  recordKey: string;
  /** An object is encoded, a string is written as it is, and null removes the row. */
  rows: Record<string, object | string | null>;
}

/** Writes changes through one queue, and keeps a failed change until it is written. */
export class RowWriter {
  private readonly pendingRows = new Map<string, RowChange['rows']>();
  private queue: Promise<void> = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: KeyValueStore,
    private readonly onWriteFinished: (hasFailed: boolean) => void,
  ) {}

  enqueue(changes: RowChange[]): void {
    for (const {recordKey, rows} of changes) {
      const mergedRows = {...this.pendingRows.get(recordKey), ...rows};
      // Deleting first moves the record to the end of the map.
      this.pendingRows.delete(recordKey);
      this.pendingRows.set(recordKey, mergedRows);
    }
    void this.flush();
  }

  /** Resolves with whether every change so far is stored. After a failure it retries by itself. */
  flush(): Promise<boolean> {
    const result = this.queue.then(() => this.writePendingRows());
    this.queue = result.then(isStored => this.onWriteFinished(!isStored));
    return result;
  }

  private async writePendingRows(): Promise<boolean> {
    clearTimeout(this.retryTimer);
    try {
      while (this.pendingRows.size > 0) {
        await this.writeBatch();
      }
      return true;
    } catch {
      this.retryTimer = setTimeout(() => void this.flush(), RETRY_DELAY_MS);
      return false;
    }
  }

  private async writeBatch(): Promise<void> {
    // The newest changes go first, so that an edit does not wait behind a bulk write.
    const batch = [...this.pendingRows].slice(-MAX_BATCH_CHANGE_COUNT);
    const rows = batch.flatMap(([, recordRows]) => Object.entries(recordRows));
    const removedKeys = rows
      .filter(([, value]) => value === null)
      .map(([key]) => key);
    const entries = rows
      .filter(([, value]) => value !== null)
      .map(
        ([key, value]) =>
          [key, typeof value === 'string' ? value : encodeRow(value)] as const,
      );
    // Removals go first, because they free space on a full disk.
    if (removedKeys.length > 0) {
      await this.store.removeMany(removedKeys);
    }
    if (entries.length > 0) {
      await this.store.setMany(Object.fromEntries(entries));
    }
    for (const [recordKey, recordRows] of batch) {
      // A record that changed again during the write stays pending.
      if (this.pendingRows.get(recordKey) === recordRows) {
        this.pendingRows.delete(recordKey);
      }
    }
  }
}
