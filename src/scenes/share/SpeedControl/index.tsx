import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Notice} from 'components/Notice';
import {SegmentedControl} from 'components/SegmentedControl';
import {Text} from 'components/Text';
import {
  createSchedule,
  EXPORT_SPEEDS,
  type ExportSpeed,
} from 'drawing/export/schedule';
import {translate} from 'i18n';
import {spacing} from 'theme';
import {formatDuration} from '../formatDuration';

interface SpeedControlProps {
  playDurationMs: number;
  speed: ExportSpeed;
  disabled?: boolean;
  onChange: (speed: ExportSpeed) => void;
}

/** Shows how long the export will last, and says when the play has to run faster to fit. */
export function SpeedControl({
  playDurationMs,
  speed,
  disabled,
  onChange,
}: SpeedControlProps): ReactElement {
  const schedule = createSchedule(playDurationMs, {speed});
  return (
    <>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{translate('share.speed.label')}</Text>
          <Text variant="caption" color="textSecondary">
            {translate('share.speed.duration', {
              duration: formatDuration(schedule.durationMs),
            })}
          </Text>
        </View>
        <SegmentedControl
          label={translate('share.speed.label')}
          options={EXPORT_SPEEDS.map(option => ({
            value: String(option),
            label: translate('share.speed.value', {speed: option}),
            disabled,
          }))}
          value={String(speed)}
          onChange={value => onChange(Number(value) as ExportSpeed)}
        />
      </View>
      {schedule.speed > speed && (
        <Notice
          icon="timer-outline"
          message={translate('share.speed.fitted', {
            speed: Math.ceil(schedule.speed * 100) / 100,
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1, paddingLeft: spacing.xs},
});
