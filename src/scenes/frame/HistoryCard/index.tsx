import {memo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import type {TensionHistory} from 'domain/bag/tensionHistory';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {translate, type MessageKey} from 'i18n';
import {spacing} from 'theme';
import {Chart} from './Chart';
import {CHART_HEIGHT_DP} from './chartLayout';
import {formatSource, formatSummary} from './historyLabels';
import {MARKER_OUTCOMES, Markers, type MarkerOutcome} from './Markers';

const LEGEND_MARKER_DP = 16;
const LEGEND_POINTS = [{x: LEGEND_MARKER_DP / 2, y: LEGEND_MARKER_DP / 2}];

const LEGEND_LABELS: Record<MarkerOutcome, MessageKey> = {
  dialed: 'bag.feel.dialed.label',
  board: 'bag.feel.board.label',
  dead: 'bag.feel.dead.label',
  broken: 'bag.status.broken',
  unrated: 'bag.feelQuestion.skipped',
};

/** Reports the user's own record of tension against lifespan. It gives no advice. */
export const HistoryCard = memo(function HistoryCardView({
  history,
}: {
  history: TensionHistory;
}): ReactElement {
  const [widthDp, setWidthDp] = useState(0);
  const usedOutcomes = MARKER_OUTCOMES.filter(outcome =>
    history.samples.some(sample => sample.outcome === outcome),
  );
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="overline" color="link">
        {translate('bag.history.title')}
      </Text>
      <Text variant="subheading">{formatSummary(history)}</Text>
      <Text variant="caption" color="textSecondary">
        {formatSource(history)}
      </Text>
      <View
        accessible
        role="img"
        aria-label={translate('bag.history.chart')}
        onLayout={event => setWidthDp(event.nativeEvent.layout.width)}
        style={styles.figure}>
        <Text variant="label" color="textSecondary">
          {translate('bag.history.lifespanAxis')}
        </Text>
        <View style={styles.chart}>
          {widthDp > 0 && <Chart history={history} widthDp={widthDp} />}
        </View>
        <Text variant="label" color="textSecondary" style={styles.tensionAxis}>
          {translate('bag.history.tensionAxis', {unit: history.current.unit})}
        </Text>
        <View style={styles.legend}>
          {usedOutcomes.map(outcome => (
            <View key={outcome} style={styles.legendItem}>
              <Svg width={LEGEND_MARKER_DP} height={LEGEND_MARKER_DP}>
                <Markers outcome={outcome} points={LEGEND_POINTS} />
              </Svg>
              <Text variant="label">{translate(LEGEND_LABELS[outcome])}</Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: 2, padding: spacing.lg},
  figure: {marginTop: spacing.md},
  chart: {height: CHART_HEIGHT_DP, marginTop: -spacing.xs},
  tensionAxis: {textAlign: 'right'},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    marginTop: spacing.sm,
  },
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
