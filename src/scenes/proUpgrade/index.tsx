import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {DialogCard} from 'components/Dialog';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {darkTheme, ThemeContext} from 'theme';
import {useIsNarrow} from 'theme/useIsNarrow';
import {PRO_FEATURE_ICONS, PRO_FEATURES, type ProFeature} from './proFeatures';
import {useStyles} from './styles';
import {useProUpgradeViewModel} from './useProUpgradeViewModel';

interface ProUpgradeDialogProps {
  /** The locked feature that was tapped, if any. */
  feature: ProFeature | null;
  onClose: () => void;
}

function FeatureList(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.features}>
      {PRO_FEATURES.map(feature => (
        <View key={feature} style={styles.feature}>
          <View style={styles.checkCircle}>
            <Icon name="check" size={16} color="onAccent" />
          </View>
          <View style={styles.texts}>
            <Text variant="subheading">
              {translate(`pro.features.${feature}.title`)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {translate(`pro.features.${feature}.description`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

/** Closes by itself once Pro is unlocked. The card is dark in both themes. */
export function ProUpgradeDialog({
  feature,
  onClose,
}: ProUpgradeDialogProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const {price, activeRequest, failure, isPurchasePending, purchase, restore} =
    useProUpgradeViewModel(onClose);
  return (
    <DialogCard
      label={translate('pro.name')}
      onClose={onClose}
      style={styles.card}>
      <ThemeContext value={darkTheme}>
        <View style={styles.glow} />
        <View style={styles.topRow}>
          <Text variant="overline" color="accent" style={styles.texts}>
            {translate('pro.name')}
          </Text>
          <IconButton
            icon="close"
            label={translate('common.close')}
            onPress={onClose}
          />
        </View>
        <Text role="heading" variant={isNarrow ? 'title' : 'display'}>
          {translate('pro.headline')}
        </Text>
        {feature && (
          <View style={styles.lockedFeature}>
            <Icon name={PRO_FEATURE_ICONS[feature]} size={20} color="accent" />
            <Text variant="bodyStrong" style={styles.texts}>
              {translate(`pro.locked.${feature}`)}
            </Text>
          </View>
        )}
        <FeatureList />
        {failure && (
          <Notice
            tone="danger"
            message={translate(`pro.messages.${failure}`)}
          />
        )}
        {isPurchasePending && !failure && (
          <Notice
            icon="clock-outline"
            message={translate('pro.messages.pending')}
          />
        )}
        <Button
          label={
            price === null
              ? translate('pro.unlockWithoutPrice')
              : translate('pro.unlockForPrice', {price})
          }
          isBusy={activeRequest === 'price' || activeRequest === 'purchase'}
          disabled={activeRequest === 'restore'}
          onPress={() => void purchase()}
        />
        <Button
          variant="onDark"
          size="small"
          label={translate('pro.restore')}
          isBusy={activeRequest === 'restore'}
          disabled={activeRequest === 'purchase'}
          onPress={() => void restore()}
          style={styles.restoreButton}
        />
      </ThemeContext>
    </DialogCard>
  );
}
