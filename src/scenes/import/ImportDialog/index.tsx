import {type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {DialogCard} from 'components/Dialog';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {useAnnouncement} from 'components/useAnnouncement';
import {radii, spacing, useTheme, type ColorName} from 'theme';

const TONE_COLORS = {
  neutral: {fill: 'control', content: 'text'},
  accent: {fill: 'accent', content: 'onAccent'},
  danger: {fill: 'dangerTint', content: 'danger'},
} satisfies Record<string, {fill: ColorName; content: ColorName}>;

/** In a shorter window the icon's space goes to the buttons. */
const MIN_ICON_WINDOW_HEIGHT_DP = 640;

interface ImportDialogProps {
  icon: IconName;
  tone?: keyof typeof TONE_COLORS;
  title: string;
  message?: string;
  onClose: () => void;
  children: ReactNode;
}

/** One step of an import. A screen reader announces each new title. */
export function ImportDialog({
  icon,
  tone = 'neutral',
  title,
  message,
  onClose,
  children,
}: ImportDialogProps): ReactElement {
  const {colors} = useTheme();
  const {height} = useWindowDimensions();
  const {fill, content} = TONE_COLORS[tone];
  useAnnouncement(title);
  return (
    <DialogCard label={title} onClose={onClose}>
      <View style={styles.heading}>
        {height >= MIN_ICON_WINDOW_HEIGHT_DP && (
          <View style={[styles.iconCircle, {backgroundColor: colors[fill]}]}>
            <Icon name={icon} size={28} color={content} />
          </View>
        )}
        <Text role="heading" variant="heading" style={styles.text}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" style={styles.text}>
            {message}
          </Text>
        )}
      </View>
      {children}
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs},
  iconCircle: {
    width: 56,
    height: 56,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: {textAlign: 'center'},
});
