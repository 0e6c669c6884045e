import {DEFAULT_SETTINGS, type Settings} from 'data/settings/settingsSchema';
import type {KeyValueStore} from 'services/KeyValueStore';
import {getRowChanges} from './getRowChanges';
import {loadSummaries} from './loadSummaries';
import type {PersistedState} from './persistedState';
import {getRowIds, getRowKey, type RowTable} from './rowFormat';
import {RowReader} from './RowReader';
import {
  frameTable,
  narrationTable,
  SETTINGS_ROW_ID,
  settingsTable,
} from './rowTables';
import {RowWriter} from './RowWriter';

const SETTINGS_ROW_KEY = getRowKey(settingsTable, SETTINGS_ROW_ID);

/** Stands in for a corrupt settings row, in which the user may have turned stats off. */
const FALLBACK_SETTINGS: Settings = {...DEFAULT_SETTINGS, statsEnabled: false};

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
    this.reader = new RowReader(store, (key, text) =>
      this.reportCorruptRow(key, text),
    );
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
    const defaultSettings = keys.includes(SETTINGS_ROW_KEY)
      ? FALLBACK_SETTINGS
      : DEFAULT_SETTINGS;
    return {
      plays: {summaries, documents: {}, history: null},
      bag,
      narrations,
      settings: settings[SETTINGS_ROW_ID] ?? defaultSettings,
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

  /** Removes or resets the corrupt rows, so that they are not reported again. Their copies stay. */
  dismissCorruptRows(): void {
    this.writer.enqueue(
      this.status.corruptKeys.map(key => ({
        recordKey: key,
        rows: {[key]: key === SETTINGS_ROW_KEY ? FALLBACK_SETTINGS : null},
      })),
    );
    this.updateStatus({corruptKeys: []});
  }

  /** The copy goes through the write queue, so that a full disk does not fail the read. */
  private reportCorruptRow(key: string, text: string): void {
    if (!this.status.corruptKeys.includes(key)) {
      const copyKey = `corrupt:${key}`;
      this.writer.enqueue([{recordKey: copyKey, rows: {[copyKey]: text}}]);
      this.updateStatus({corruptKeys: [...this.status.corruptKeys, key]});
    }
  }

  private updateStatus(change: Partial<StorageStatus>): void {
    this.status = {...this.status, ...change};
    this.listeners.forEach(listener => listener());
  }
}
