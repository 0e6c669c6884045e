import type {FrameRecord} from 'domain/bag/schema';
import type {Play} from 'domain/play/types';
import {summarizePlay} from 'data/plays/playSummary';
import {DEFAULT_SETTINGS, type Settings} from 'data/settings/settingsSchema';
import {encodeRow, getRowKey} from 'data/storage/rowFormat';
import {
  frameTable,
  playTable,
  SETTINGS_ROW_ID,
  settingsTable,
  summaryTable,
} from 'data/storage/rowTables';

export interface StorageContent {
  plays?: Play[];
  frames?: FrameRecord[];
  settings?: Partial<Settings>;
}

/** Returns the rows of a device that holds `content`. */
export function createStorageRows({
  plays = [],
  frames = [],
  settings,
}: StorageContent): Record<string, string> {
  const rows: Record<string, string> = {};
  for (const play of plays) {
    rows[getRowKey(playTable, play.id)] = encodeRow(play);
    rows[getRowKey(summaryTable, play.id)] = encodeRow(summarizePlay(play));
  }
  for (const record of frames) {
    rows[getRowKey(frameTable, record.frame.id)] = encodeRow(record);
  }
  if (settings) {
    rows[getRowKey(settingsTable, SETTINGS_ROW_ID)] = encodeRow({
      ...DEFAULT_SETTINGS,
      ...settings,
    });
  }
  return rows;
}
