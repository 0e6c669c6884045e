import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {findOpenStringing} from 'domain/bag/ledger';
import type {FrameRecord} from 'domain/bag/schema';
import {MIN_SAMPLE_COUNT, type TensionHistory} from 'domain/bag/tensionHistory';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {useFrameActions} from 'scenes/bag/useFrameActions';
import {radii, spacing} from 'theme';
import {HistoryCard} from '../HistoryCard';
import {SetupPanel} from '../SetupPanel';
import {SpecTiles} from '../SpecTiles';

interface FrameOverviewProps {
  record: FrameRecord;
  history: TensionHistory | null;
  today: string;
}

/** Everything on a frame's screen except its ledger. */
export function FrameOverview({
  record,
  history,
  today,
}: FrameOverviewProps): ReactElement {
  const {frame, stringings} = record;
  const {openRestring, flagFrame} = useFrameActions();
  return (
    <View style={styles.overview}>
      <SetupPanel latest={stringings.at(-1)} today={today} />
      <SpecTiles frame={frame} />
      <View style={styles.actions}>
        <Button
          label={translate('bag.logRestring')}
          onPress={() => openRestring(record)}
          style={styles.mainAction}
        />
        {findOpenStringing(stringings) && (
          <Button
            variant="secondary"
            icon="flag-outline"
            label={translate('bag.flagBroken')}
            onPress={() => flagFrame(frame)}
            style={styles.action}
          />
        )}
      </View>
      {frame.notes ? (
        <Card style={styles.notes}>
          <Text variant="label" color="textSecondary">
            {translate('bag.frame.notes')}
          </Text>
          <Text selectable>{frame.notes}</Text>
        </Card>
      ) : null}
      {history && history.samples.length >= MIN_SAMPLE_COUNT && (
        <HistoryCard history={history} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {gap: spacing.md, paddingBottom: spacing.lg},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  mainAction: {flexGrow: 4, paddingHorizontal: spacing.md},
  action: {flexGrow: 1, paddingHorizontal: spacing.md},
  notes: {gap: 2, padding: spacing.md, borderRadius: radii.button},
});
