import {DEFAULT_SETTINGS} from 'data/settings/settingsSchema';
import type {KeyValueStore} from 'services/KeyValueStore';
import {getRowChanges} from './getRowChanges';
import {loadSummaries} from './loadSummaries';
import type {PersistedState} from './persistedState';
import {getRowIds, type RowTable} from './rowFormat';
import {RowReader} from './RowReader';
import {
  frameTable,
  narrationTable,
  SETTINGS_ROW_ID,
  settingsTable,
} from './rowTables';
import {RowWriter} from './RowWriter';

export interface StorageStatus {
  /** True from a failed write until a retry succeeds. */
  hasWriteFailed: boolean;
  /** The rows that failed validation and have been neither replaced nor dismissed. */
  corruptKeys: string[];
}

/** Keeps the persisted slices in the key-value store, one row per record. */
export class RowStorage {
  readonly reader: RowReader;
  readonly writer: RowWriter;
  private status: StorageStatus = {hasWriteFailed: false, corruptKeys: []};
  private readonly listeners = new Set<() => void>();

  constructor(private readonly store: KeyValueStore) {
    this.reader = new RowReader(store, key => {
      if (!this.status.corruptKeys.includes(key)) {
        this.updateStatus({corruptKeys: [...this.status.corruptKeys, key]});
      }
    });
    this.writer = new RowWriter(store, hasWriteFailed => {
      if (hasWriteFailed !== this.status.hasWriteFailed) {
        this.updateStatus({hasWriteFailed});
      }
    });
  }

  readonly getStatus = (): StorageStatus => this.status;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads everything except the plays themselves. Rejects on a storage error or a newer format. */
  async loadState(): Promise<PersistedState> {
    const {store, reader, writer} = this;
    const keys = await store.getAllKeys();
    const readTable = <Value>(
      table: RowTable<Value>,
    ): Promise<Record<string, Value>> =>
      reader.readRows(table, getRowIds(table, keys));
    const [summaries, bag, narrations, settings] = await Promise.all([
      loadSummaries({store, reader, writer}, keys),
      readTable(frameTable),
      readTable(narrationTable),
      readTable(settingsTable),
    ]);
    return {
      plays: {summaries, documents: {}, history: null},
      bag,
      narrations,
      settings: settings[SETTINGS_ROW_ID] ?? DEFAULT_SETTINGS,
    };
  }

  saveChanges(previous: PersistedState, next: PersistedState): void {
    const {corruptKeys} = this.status;
    const changes = getRowChanges(previous, next, corruptKeys);
    this.writer.enqueue(changes);
    const remainingKeys = corruptKeys.filter(
      key => !changes.some(change => change.rows[key]),
    );
    if (remainingKeys.length < corruptKeys.length) {
      this.updateStatus({corruptKeys: remainingKeys});
    }
  }

  /** Removes the corrupt rows, so that they are not reported again. Their copies stay. */
  dismissCorruptRows(): void {
    this.writer.enqueue(
      this.status.corruptKeys.map(key => ({
        recordKey: key,
        rows: {[key]: null},
      })),
    );
    this.updateStatus({corruptKeys: []});
  }

  private updateStatus(change: Partial<StorageStatus>): void {
    this.status = {...this.status, ...change};
    this.listeners.forEach(listener => listener());
  }
}
