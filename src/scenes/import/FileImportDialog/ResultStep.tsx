import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from 'components/Button';
import {ListSection} from 'components/ListSection';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import type {ImportCounts, ImportResult} from 'data/import/applyImport';
import {translate} from 'i18n';
import {spacing} from 'theme';
import {ImportDialog} from '../ImportDialog';

const OUTCOMES = ['added', 'updated', 'skipped'] as const;

interface CountsCardProps {
  title: string;
  counts: ImportCounts;
}

function CountsCard({title, counts}: CountsCardProps): ReactElement | null {
  if (OUTCOMES.every(outcome => counts[outcome] === 0)) {
    return null;
  }
  return (
    <ListSection title={title}>
      <View
        accessible
        role="group"
        aria-label={translate('backup.import.done.summary', {title, ...counts})}
        style={styles.counts}>
        {OUTCOMES.map(outcome => (
          <View key={outcome} style={styles.count}>
            <Text
              variant="title"
              color={counts[outcome] > 0 ? 'text' : 'textSecondary'}>
              {counts[outcome]}
            </Text>
            <Text variant="caption" color="textSecondary">
              {translate(`backup.import.done.${outcome}`)}
            </Text>
          </View>
        ))}
      </View>
    </ListSection>
  );
}

interface ResultStepProps {
  result: ImportResult;
  onClose: () => void;
}

export function ResultStep({
  result: {plays, frames, unreadableCount},
  onClose,
}: ResultStepProps): ReactElement {
  const hasChanges = [plays, frames].some(
    ({added, updated}) => added + updated > 0,
  );
  return (
    <ImportDialog
      icon="check"
      tone="accent"
      title={translate(
        `backup.import.done.${hasChanges ? 'title' : 'unchangedTitle'}`,
      )}
      onClose={onClose}>
      <CountsCard
        title={translate('backup.import.done.plays')}
        counts={plays}
      />
      <CountsCard
        title={translate('backup.import.done.frames')}
        counts={frames}
      />
      {unreadableCount > 0 && (
        <Notice
          tone="danger"
          message={translate('backup.import.done.unreadable', {
            count: unreadableCount,
          })}
        />
      )}
      <Button label={translate('common.done')} onPress={onClose} />
    </ImportDialog>
  );
}

const styles = StyleSheet.create({
  counts: {flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm},
  count: {flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.xs},
});
