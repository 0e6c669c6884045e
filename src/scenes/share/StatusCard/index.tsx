import {useEffect, type ReactElement, type ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {createStylesHook, radii, spacing, TOUCH_TARGET_DP} from 'theme';

interface PendingCardProps {
  /** Drawn on the accent colour. */
  symbol: ReactNode;
  title: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** Replaces an option while it runs. */
export function PendingCard({
  symbol,
  title,
  onCancel,
  children,
}: PendingCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.row}>
      <View style={[styles.circle, styles.pendingCircle]}>{symbol}</View>
      <View style={[styles.texts, styles.pendingTexts]}>
        <Text variant="bodyStrong">{title}</Text>
        {children}
      </View>
      <Button
        variant="tonal"
        size="small"
        label={translate('common.cancel')}
        onPress={onCancel}
      />
    </Card>
  );
}

interface FailureCardProps {
  icon: IconName;
  title: string;
  message: string;
  onRetry: () => void;
}

/** Replaces an option that failed. */
export function FailureCard({
  icon,
  title,
  message,
  onRetry,
}: FailureCardProps): ReactElement {
  const styles = useStyles();
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${title}. ${message}`),
    [title, message],
  );
  return (
    <Card role="alert" style={[styles.row, styles.failure]}>
      <View style={[styles.circle, styles.failureCircle]}>
        <Icon name={icon} color="danger" />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
      <Button
        variant="strong"
        size="small"
        label={translate('common.retry')}
        onPress={onRetry}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
    },
    circle: {
      width: TOUCH_TARGET_DP,
      height: TOUCH_TARGET_DP,
      borderRadius: radii.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    texts: {flex: 1},
    pendingCircle: {backgroundColor: colors.accent},
    pendingTexts: {gap: 6},
    failure: {borderColor: colors.danger},
    failureCircle: {backgroundColor: colors.dangerTint},
  }),
);
