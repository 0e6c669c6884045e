import type {KeyValueStore} from 'services/KeyValueStore';

/** Android's limits on the size of a row and on the keys of one query. */
const MAX_READABLE_LENGTH = 2_000_000;
const MAX_KEY_COUNT = 999;

export class InMemoryKeyValueStore implements KeyValueStore {
  readonly rows: Map<string, string>;
  /** The keys of each successful `setMany` call. */
  readonly writtenKeys: string[][] = [];
  isReadFailing = false;
  isWriteFailing = false;

  constructor(rows: Record<string, string> = {}) {
    this.rows = new Map(Object.entries(rows));
  }

  getAllKeys() {
    return Promise.resolve([...this.rows.keys()]);
  }

  getMany(keys: string[]) {
    const entries = keys.map(key => [key, this.rows.get(key) ?? null] as const);
    const hasOversizedRow = entries.some(
      ([, text]) => (text?.length ?? 0) > MAX_READABLE_LENGTH,
    );
    if (this.isReadFailing || hasOversizedRow || keys.length > MAX_KEY_COUNT) {
      return Promise.reject(new Error('getMany failed.'));
    }
    return Promise.resolve(Object.fromEntries(entries));
  }

  setMany(entries: Record<string, string>) {
    const keys = Object.keys(entries);
    if (this.isWriteFailing || keys.length > MAX_KEY_COUNT) {
      return Promise.reject(new Error('setMany failed.'));
    }
    keys.forEach(key => this.rows.set(key, entries[key]));
    this.writtenKeys.push(keys);
    return Promise.resolve();
  }

  removeMany(keys: string[]) {
    keys.forEach(key => this.rows.delete(key));
    return Promise.resolve();
  }
}
