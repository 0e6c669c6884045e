import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {useAnnouncement} from 'components/useAnnouncement';
import {translate} from 'i18n';
import {useIsNarrow} from 'theme/useIsNarrow';
import {useStyles} from './styles';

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
  const isNarrow = useIsNarrow();
  return (
    <Card style={styles.row}>
      {!isNarrow && (
        <View style={[styles.circle, styles.pendingCircle]}>{symbol}</View>
      )}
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

interface MessageCardProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Replaces an option that failed. */
export function FailureCard({
  icon,
  title,
  message,
  onRetry,
}: MessageCardProps & {onRetry: () => void}): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card role="alert" style={[styles.row, styles.failure]}>
      {!isNarrow && (
        <View style={[styles.circle, styles.failureCircle]}>
          <Icon name={icon} color="danger" />
        </View>
      )}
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

/** A disabled option that is not dimmed, because `message` has to stay readable. */
export function UnavailableCard({
  icon,
  title,
  message,
}: MessageCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card
      accessible
      role="button"
      aria-disabled
      aria-label={title}
      accessibilityHint={message}
      style={[styles.row, styles.unavailable]}>
      <View style={styles.circle}>
        <Icon name={icon} color="textSecondary" />
      </View>
      <View style={styles.texts}>
        <Text variant="subheading" color="textSecondary">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
    </Card>
  );
}
