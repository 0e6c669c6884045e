import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {ProgressBar} from 'components/ProgressBar';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {useStyles} from '../styles';

interface TimeReadoutProps {
  symbol?: ReactNode;
  title: string;
  hint: string;
  elapsedMs: number;
  totalMs: number;
}

/** Formats 64000 as "1:04". */
function formatClockTime(timeMs: number): string {
  const seconds = Math.round(timeMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function TimeReadout({
  symbol,
  title,
  hint,
  elapsedMs,
  totalMs,
}: TimeReadoutProps): ReactElement {
  const styles = useStyles();
  const shownMs = Math.min(elapsedMs, totalMs);
  return (
    <View style={styles.message}>
      <View style={styles.wrappingRow}>
        {symbol}
        <Text variant="subheading" style={styles.grow}>
          {title}
        </Text>
        <Text variant="bodyStrong" color="textSecondary" style={styles.time}>
          {translate('narration.time', {
            elapsed: formatClockTime(shownMs),
            total: formatClockTime(totalMs),
          })}
        </Text>
      </View>
      <ProgressBar label={title} fraction={shownMs / totalMs} />
      <Text variant="caption" color="textSecondary">
        {hint}
      </Text>
    </View>
  );
}
