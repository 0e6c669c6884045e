import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Frame, Stringing} from 'domain/bag/schema';
import {useCardStyles} from 'components/Card';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {spacing} from 'theme';
import {formatStrings, formatTensions} from '../labels';
import {Racket} from '../Racket';

interface FrameOptionProps {
  frame: Frame;
  stringing: Stringing;
  frameIndex: number;
  onPress: () => void;
}

export function FrameOption({
  frame,
  stringing,
  frameIndex,
  onPress,
}: FrameOptionProps): ReactElement {
  const cardStyles = useCardStyles();
  return (
    <Touchable
      label={translate('bag.flagSheet.flagFrame', {name: frame.name})}
      onPress={onPress}
      style={[cardStyles.card, styles.row]}>
      <Racket frameIndex={frameIndex} height={56} stringBed="intact" />
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={2}>
          {frame.name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {`${formatTensions(stringing)} · ${formatStrings(stringing)}`}
        </Text>
      </View>
      <Icon name="flag-outline" color="danger" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
});
