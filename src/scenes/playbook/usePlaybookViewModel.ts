import {useEffect, useMemo, useState} from 'react';
import {useAppSelector} from 'data/hooks';
import {selectPlaySummaries, type PlaySummary} from 'data/plays';
import {filterSummaries, type SportFilter} from 'data/plays/filterSummaries';

const CLOCK_INTERVAL_MS = 60_000;

interface PlaybookViewModel {
  matches: PlaySummary[];
  /** Changes whenever `matches` comes from another query or filter. */
  filterKey: string;
  query: string;
  setQuery: (query: string) => void;
  sportFilter: SportFilter;
  setSportFilter: (sportFilter: SportFilter) => void;
  clearFilters: () => void;
  nowMs: number;
}

function useCurrentMinute(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}

export function usePlaybookViewModel(): PlaybookViewModel {
  const summaries = useAppSelector(selectPlaySummaries);
  const [query, setQuery] = useState('');
  const [sportFilter, setSportFilter] = useState<SportFilter>('all');
  const matches = useMemo(
    () => filterSummaries(summaries, query, sportFilter),
    [summaries, query, sportFilter],
  );
  const clearFilters = (): void => {
    setQuery('');
    setSportFilter('all');
  };
  return {
    matches,
    filterKey: `${sportFilter} ${query}`,
    query,
    setQuery,
    sportFilter,
    setSportFilter,
    clearFilters,
    nowMs: useCurrentMinute(),
  };
}
