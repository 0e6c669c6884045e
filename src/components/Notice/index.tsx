import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Button} from 'components/Button';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {useAnnouncement} from 'components/useAnnouncement';
import {createStylesHook, radii, spacing} from 'theme';
import {useIsNarrow} from 'theme/useIsNarrow';

interface NoticeProps {
  message: string;
  tone?: 'info' | 'danger';
  icon?: IconName;
  action?: {label: string; onPress: () => void};
  style?: StyleProp<ViewStyle>;
}

/** A message that stays in the layout until its cause is gone. */
export function Notice({
  message,
  tone = 'info',
  icon,
  action,
  style,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  useAnnouncement(message);
  const isDanger = tone === 'danger';
  return (
    <View
      role={isDanger ? 'alert' : 'status'}
      style={[
        styles.notice,
        isNarrow ? styles.column : styles.row,
        styles[tone],
        style,
      ]}>
      <View style={[styles.row, !isNarrow && styles.fill]}>
        {' '}
        <Icon
          name={
            icon ?? (isDanger ? 'alert-circle-outline' : 'information-outline')
          }
          size={20}
          color={isDanger ? 'danger' : 'textSecondary'}
        />
        <Text variant="caption" style={styles.fill}>
          {message}
        </Text>
      </View>
      {action && <Button variant="secondary" size="small" {...action} />}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    notice: {padding: spacing.md, borderRadius: radii.button},
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    column: {gap: spacing.sm},
    info: {backgroundColor: colors.control},
    danger: {backgroundColor: colors.dangerTint},
    fill: {flex: 1},
  }),
);
