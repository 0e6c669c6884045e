import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {FilterChips} from 'components/FilterChips';
import {SPORTS} from 'domain/court';
import {translate} from 'i18n';
import {spacing} from 'theme';
import {usePlaybookViewModel} from '../usePlaybookViewModel';
import {PlayList, type PlayListOptions} from './PlayList';
import {SearchField} from './SearchField';

const SPORT_OPTIONS = [
  {value: 'all' as const, label: translate('playbook.allSports')},
  ...SPORTS.map(sport => ({
    value: sport,
    label: translate(`common.sport.${sport}`),
  })),
];

interface PlayBrowserProps extends PlayListOptions {
  /** Floats over the list, and is hidden when no play matches. */
  children?: ReactNode;
}

/** The search box, the sport filter and the plays that match them. */
export function PlayBrowser({
  children,
  ...listOptions
}: PlayBrowserProps): ReactElement {
  const {
    matches,
    filterKey,
    query,
    setQuery,
    sportFilter,
    setSportFilter,
    clearFilters,
    nowMs,
  } = usePlaybookViewModel();
  return (
    <View style={styles.container}>
      <SearchField value={query} onChange={setQuery} />
      <FilterChips
        label={translate('playbook.sportFilter')}
        options={SPORT_OPTIONS}
        value={sportFilter}
        onChange={setSportFilter}
      />
      {matches.length > 0 ? (
        <PlayList
          {...listOptions}
          summaries={matches}
          filterKey={filterKey}
          nowMs={nowMs}
        />
      ) : (
        <EmptyState
          icon="magnify"
          title={translate('playbook.noResults.title')}
          message={
            query.trim()
              ? translate('playbook.noResults.forQuery', {query: query.trim()})
              : translate('playbook.noResults.forSport')
          }>
          <Button
            variant="secondary"
            label={translate('playbook.noResults.showAll')}
            onPress={clearFilters}
          />
        </EmptyState>
      )}
      {matches.length > 0 && children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, gap: 10, paddingTop: spacing.xs},
});
