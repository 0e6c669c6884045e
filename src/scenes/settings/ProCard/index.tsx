import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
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

interface ProCardProps {
  isPro: boolean;
  onUnlock: () => void;
}

export function ProCard({isPro, onUnlock}: ProCardProps): ReactElement {
  const isPurchasePending = useAppSelector(selectIsPurchasePending);
  const isNarrow = useIsNarrow();
  const lockedStatus = isPurchasePending ? 'pending' : 'offer';
  return (
    <Card variant="panel" style={styles.card}>
      {!isNarrow && <AppMark size={44} />}
      <View style={styles.texts}>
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
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  texts: {flex: 1},
});
