import type {Sport} from 'domain/court';
import type {PlaySummary} from './playSummary';
import {normalizeSearchText} from './searchText';

export type SportFilter = Sport | 'all';

/** Keeps the plays whose title, situation and cues contain every word of `query`, in any order. */
export function filterSummaries(
  summaries: PlaySummary[],
  query: string,
  sportFilter: SportFilter,
): PlaySummary[] {
  const words = normalizeSearchText(query).match(/\S+/g) ?? [];
  return words.reduce(
    (matches, word) =>
      matches.filter(summary => summary.searchText.includes(word)),
    sportFilter === 'all'
      ? summaries
      : summaries.filter(summary => summary.sport === sportFilter),
  );
}
