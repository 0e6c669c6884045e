import {SPORTS, type Sport} from 'domain/court';
import {PLAY_FORMATS, type Play, type PlayFormat} from 'domain/play/types';
import {normalizeSearchText} from './searchText';

/** What the playbook needs to list, sort and search a play without reading it. */
export interface PlaySummary {
  id: string;
  title: string;
  situation: string;
  sport: Sport;
  format: PlayFormat;
  isDrill: boolean;
  shotCount: number;
  searchText: string;
  updatedAtMs: number;
  /** True from a delete until its undo window ends. */
  deleted: boolean;
}

export function summarizePlay(play: Play): PlaySummary {
  const {id, title, situation, sport, format, pieces, paths} = play;
  const cueTexts = pieces
    .filter(piece => piece.kind === 'cue')
    .map(cue => cue.label);
  return {
    id,
    title,
    situation,
    sport,
    format,
    isDrill: pieces.some(
      piece => piece.kind === 'basket' || piece.kind === 'cone',
    ),
    shotCount: paths.filter(path => path.kind === 'shot').length,
    searchText: normalizeSearchText([title, situation, ...cueTexts].join('\n')),
    updatedAtMs: Date.parse(play.updatedAt),
    deleted: false,
  };
}

/** Launch checks every summary, which a zod schema does too slowly without a JIT. */
export function isPlaySummary(value: unknown): value is PlaySummary {
  const summary = value as PlaySummary | null | undefined;
  return (
    typeof summary?.id === 'string' &&
    typeof summary.title === 'string' &&
    typeof summary.situation === 'string' &&
    SPORTS.includes(summary.sport) &&
    PLAY_FORMATS.includes(summary.format) &&
    typeof summary.isDrill === 'boolean' &&
    typeof summary.shotCount === 'number' &&
    typeof summary.searchText === 'string' &&
    typeof summary.updatedAtMs === 'number' &&
    typeof summary.deleted === 'boolean'
  );
}
