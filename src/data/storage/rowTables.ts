import {frameRecordSchema, type FrameRecord} from 'domain/bag/schema';
import {playSchema} from 'domain/play/schema';
import type {Play} from 'domain/play/types';
import {narrationSchema, type Narration} from 'data/narration/narrationSchema';
import {isPlaySummary, type PlaySummary} from 'data/plays/playSummary';
import {settingsSchema, type Settings} from 'data/settings/settingsSchema';
import type {RowTable} from './rowFormat';

export const playTable: RowTable<Play> = {
  name: 'play',
  parse: value => playSchema.parse(value),
};

export const summaryTable: RowTable<PlaySummary> = {
  name: 'summary',
  isDerived: true,
  parse: value => {
    if (!isPlaySummary(value)) {
      throw new Error('Row value is not a PlaySummary.');
    }
    return value;
  },
};

export const summaryPageTable: RowTable<PlaySummary[]> = {
  name: 'summaryPage',
  isDerived: true,
  parse: value => {
    if (!Array.isArray(value) || !value.every(isPlaySummary)) {
      throw new Error('Row value is not an array of PlaySummary.');
    }
    return value;
  },
};

export const frameTable: RowTable<FrameRecord> = {
  name: 'frame',
  parse: value => frameRecordSchema.parse(value),
};

/** Keyed by play id. */
export const narrationTable: RowTable<Narration> = {
  name: 'narration',
  parse: value => narrationSchema.parse(value),
};

export const settingsTable: RowTable<Settings> = {
  name: 'settings',
  parse: value => settingsSchema.parse(value),
};

export const SETTINGS_ROW_ID = 'app';
