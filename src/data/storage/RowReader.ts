import type {KeyValueStore} from 'services/KeyValueStore';
import {MAX_BATCH_KEY_COUNT, splitIntoBatches} from './batches';
import {
  decodeRow,
  getRowKey,
  NewerFormatError,
  type RowTable,
} from './rowFormat';

/** Reads and validates rows. */
export class RowReader {
  constructor(
    private readonly store: KeyValueStore,
    private readonly onCorruptRow: (key: string, text: string) => void,
  ) {}

  /** Resolves with the valid rows by id. Rejects on a storage error or a newer format. */
  async readRows<Value>(
    table: RowTable<Value>,
    ids: string[],
  ): Promise<Record<string, Value>> {
    const values: Record<string, Value> = {};
    const batches = splitIntoBatches(ids, MAX_BATCH_KEY_COUNT);
    await Promise.all(
      batches.map(batch => this.readBatch(table, batch, values)),
    );
    return values;
  }

  private async readBatch<Value>(
    table: RowTable<Value>,
    ids: string[],
    values: Record<string, Value>,
  ): Promise<void> {
    const keys = ids.map(id => getRowKey(table, id));
    const texts = await this.store.getMany(keys);
    for (const [index, key] of keys.entries()) {
      const text = texts[key];
      if (text === null) {
        continue;
      }
      try {
        values[ids[index]] = decodeRow(table, text);
      } catch (error) {
        if (error instanceof NewerFormatError) {
          throw error;
        }
        if (!table.isDerived) {
          this.onCorruptRow(key, text);
        }
      }
    }
  }
}
