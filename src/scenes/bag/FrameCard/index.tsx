import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {getStringBed} from 'domain/bag/ledger';
import type {FrameRecord} from 'domain/bag/schema';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {describeFrame, formatSetup} from '../labels';
import {Racket} from '../Racket';
import {StatusTag} from '../StatusTag';
import type {FrameActions} from '../useFrameActions';
import {styles} from './styles';

const RACKET_HEIGHT_DP = 96;

interface FrameCardProps {
  record: FrameRecord;
  frameIndex: number;
  today: string;
  actions: FrameActions;
  onOpen: (frameId: string) => void;
}

export const FrameCard = memo(function FrameCardView({
  record,
  frameIndex,
  today,
  actions,
  onOpen,
}: FrameCardProps): ReactElement {
  const {frame, stringings} = record;
  const latest = stringings.at(-1);
  const stringBed = getStringBed(stringings);
  const isInPlay = stringBed === 'intact';
  return (
    <Card testID="frame-card" style={styles.card}>
      <Touchable
        label={describeFrame(record, today)}
        onPress={() => onOpen(frame.id)}
        style={styles.summary}>
        <Racket
          frameIndex={frameIndex}
          height={RACKET_HEIGHT_DP}
          stringBed={stringBed}
        />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="subheading" numberOfLines={2} style={styles.name}>
              {frame.name}
            </Text>
            {latest && <StatusTag latest={latest} today={today} />}
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {formatSetup(latest)}
          </Text>
          {latest && (
            <View style={styles.tensionRow}>
              <Text variant="title">
                {`${latest.mainsTension} / ${latest.crossesTension}`}
              </Text>
              <Text variant="caption" color="textSecondary">
                {translate('bag.strings.tensionCaption', {unit: latest.unit})}
              </Text>
            </View>
          )}
        </View>
      </Touchable>
      <View style={styles.actions}>
        <Button
          variant={isInPlay ? 'tonal' : 'strong'}
          size="small"
          icon="autorenew"
          label={translate('bag.logRestring')}
          onPress={() => actions.openRestring(record)}
          style={styles.action}
        />
        {isInPlay && (
          <Button
            variant="tonal"
            size="small"
            icon="flag-outline"
            label={translate('bag.flagBroken')}
            onPress={() => actions.flagFrame(frame)}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
});
