import type {PlaysState} from 'data/plays/playsSlice';
import type {PersistedState} from './persistedState';
import {getRowKey, type RowTable} from './rowFormat';
import {
  frameTable,
  narrationTable,
  playTable,
  SETTINGS_ROW_ID,
  settingsTable,
  summaryTable,
} from './rowTables';
import type {RowChange} from './RowWriter';

/** Returns the ids that were added, removed, or whose value is another object. */
function getChangedIds(
  previous: Record<string, object>,
  next: Record<string, object>,
): string[] {
  if (previous === next) {
    return [];
  }
  return [
    ...Object.keys(next).filter(id => next[id] !== previous[id]),
    ...Object.keys(previous).filter(id => next[id] === undefined),
  ];
}

function getTableChanges<Value extends object>(
  table: RowTable<Value>,
  previous: Record<string, Value>,
  next: Record<string, Value>,
): RowChange[] {
  return getChangedIds(previous, next).map(id => {
    const key = getRowKey(table, id);
    return {recordKey: key, rows: {[key]: next[id] ?? null}};
  });
}

/** Every saved revision replaces the play's summary, so drafts and opened plays cause no write. */
function getPlayChanges(
  previous: PlaysState,
  next: PlaysState,
  corruptKeys: string[],
): RowChange[] {
  return getChangedIds(previous.summaries, next.summaries).map(id => {
    const playKey = getRowKey(playTable, id);
    const summary = next.summaries[id];
    const rows: RowChange['rows'] = {
      [getRowKey(summaryTable, id)]: summary ?? null,
    };
    if (summary && next.documents[id]) {
      rows[playKey] = next.documents[id];
    } else if (!summary && !corruptKeys.includes(playKey)) {
      rows[playKey] = null;
    }
    return {recordKey: playKey, rows};
  });
}

/** Compares two states by reference. The play rows in `corruptKeys` are never removed. */
export function getRowChanges(
  previous: PersistedState,
  next: PersistedState,
  corruptKeys: string[],
): RowChange[] {
  return [
    ...getPlayChanges(previous.plays, next.plays, corruptKeys),
    ...getTableChanges(frameTable, previous.bag, next.bag),
    ...getTableChanges(narrationTable, previous.narrations, next.narrations),
    ...getTableChanges(
      settingsTable,
      {[SETTINGS_ROW_ID]: previous.settings},
      {[SETTINGS_ROW_ID]: next.settings},
    ),
  ];
}
