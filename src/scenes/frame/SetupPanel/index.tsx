import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDay} from 'domain/bag/calendarDay';
import {getBreakDay} from 'domain/bag/ledger';
import type {Stringing} from 'domain/bag/schema';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {StatusTag} from 'scenes/bag/StatusTag';
import {COMPACT_MAX_FONT_SCALE, spacing} from 'theme';

function formatDays(stringing: Stringing, today: string): string {
  const breakDay = getBreakDay(stringing);
  const strungOn = formatDay(stringing.strungOn, today);
  return breakDay === null
    ? translate('bag.frame.strungOn', {strungOn})
    : translate('bag.frame.brokenOn', {brokenOn: formatDay(breakDay, today)});
}

interface SetupPanelProps {
  /** The frame's latest stringing. */
  latest: Stringing | undefined;
  today: string;
}

export function SetupPanel({latest, today}: SetupPanelProps): ReactElement {
  if (latest === undefined) {
    return (
      <Card variant="panel" style={styles.panel}>
        <Text variant="heading" color="onDark">
          {translate('bag.strings.none')}
        </Text>
        <Text color="onDarkSecondary">
          {translate('bag.frame.noStringsMessage')}
        </Text>
      </Card>
    );
  }
  return (
    <Card testID="current-setup" variant="panel" style={styles.panel}>
      <View style={styles.header}>
        <Text variant="overline" color="accent" style={styles.column}>
          {formatDays(latest, today)}
        </Text>
        <StatusTag latest={latest} today={today} tone="onDark" />
      </View>
      <View style={styles.columns}>
        {(['mains', 'crosses'] as const).map(direction => (
          <View key={direction} style={styles.column}>
            <View style={styles.tensionRow}>
              <Text
                variant="display"
                color="onDark"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={styles.tension}>
                {latest[`${direction}Tension`]}
              </Text>
              <Text variant="captionStrong" color="onDark">
                {translate(`bag.strings.${direction}Caption`, {
                  unit: latest.unit,
                })}
              </Text>
            </View>
            <Text variant="bodyStrong" color="onDarkSecondary">
              {latest[direction]}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.xs, padding: spacing.lg + 2},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  columns: {flexDirection: 'row', gap: spacing.sm},
  column: {flex: 1},
  tensionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  tension: {fontSize: 40, lineHeight: 50},
});
