import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {formatDay} from 'domain/bag/calendarDay';
import {getLifespanDays, getOutcome} from 'domain/bag/ledger';
import type {Stringing} from 'domain/bag/schema';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {formatLedgerEntry, formatStrings} from 'scenes/bag/labels';
import {useTheme} from 'theme';
import {OUTCOME_COLORS} from 'theme/bagColors';
import {useIsNarrow} from 'theme/useIsNarrow';
import {useStyles} from './styles';

interface LedgerRowProps {
  stringing: Stringing;
  today: string;
  /** The lifespan whose bar fills the row. */
  fullBarDays: number;
  isFirst: boolean;
  isLast: boolean;
  onPress: (stringing: Stringing) => void;
}

/** The rows are separate list cells that together draw one card. */
export const LedgerRow = memo(function LedgerRowView({
  stringing,
  today,
  fullBarDays,
  isFirst,
  isLast,
  onPress,
}: LedgerRowProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const outcomeColors = OUTCOME_COLORS[useTheme().name];
  const title = formatLedgerEntry(stringing, today);
  const strings = formatStrings(stringing);
  const strungOn = formatDay(stringing.strungOn, today);
  const barStyle = {
    width: `${(100 * getLifespanDays(stringing, today)) / fullBarDays}%`,
    backgroundColor: outcomeColors[getOutcome(stringing)],
  } as const;
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      <Touchable
        testID="ledger-row"
        label={`${title}, ${strings}, ${strungOn}`}
        onPress={() => onPress(stringing)}
        style={[styles.row, !isLast && styles.divided]}>
        <View style={styles.rowHeader}>
          <Text variant="bodyStrong" style={styles.rowTitle}>
            {title}
          </Text>
          {!isNarrow && (
            <Text variant="caption" color="textSecondary" style={styles.rowDay}>
              {strungOn}
            </Text>
          )}
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {isNarrow ? `${strungOn} · ${strings}` : strings}
        </Text>
        <View style={[styles.bar, barStyle]} />
      </Touchable>
    </View>
  );
});
