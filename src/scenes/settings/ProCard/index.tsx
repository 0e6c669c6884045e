import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppMark} from 'components/AppMark';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Tag} from 'components/Tag';
import {Text} from 'components/Text';
import {selectIsPurchasePending} from 'data/billing/billingSlice';
import {useAppSelector} from 'data/hooks';
import {translate} from 'i18n';
import {spacing} from 'theme';
import {useIsNarrow} from 'theme/useIsNarrow';

/** At a font scale of 1. With less space, the button or tag moves below the texts. */
const MIN_TEXT_WIDTH_DP = 120;

interface ProCardProps {
  isPro: boolean;
  onUnlock: () => void;
}

export function ProCard({isPro, onUnlock}: ProCardProps): ReactElement {
  const isPurchasePending = useAppSelector(selectIsPurchasePending);
  const isNarrow = useIsNarrow();
  const {fontScale} = useWindowDimensions();
  const lockedStatus = isPurchasePending ? 'pending' : 'offer';
  return (
    <Card variant="panel" style={styles.card}>
      {!isNarrow && <AppMark size={44} />}
      <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH_DP * fontScale}]}>
        <Text variant="subheading" color="onDark">
          {translate('pro.name')}
        </Text>
        <Text variant="caption" color="onDarkSecondary">
          {translate(`settings.proCard.${isPro ? 'owned' : lockedStatus}`)}
        </Text>
      </View>
      {isPro ? (
        <Tag
          tone="onDark"
          icon="check"
          label={translate('settings.proCard.unlocked')}
        />
      ) : (
        <Button
          size="small"
          label={translate('settings.proCard.unlock')}
          onPress={onUnlock}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  texts: {flexGrow: 1, flexShrink: 1},
});
