import type {ReactElement, ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Backdrop} from 'components/Overlay/Backdrop';
import {useOverlayState} from 'components/Overlay/OverlayLayer';
import {Text} from 'components/Text';
import {createStylesHook, radii, spacing} from 'theme';

interface DialogCardProps {
  /** The accessible name. */
  label: string;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A centred modal card with any content. */
export function DialogCard({
  label,
  onClose,
  style,
  children,
}: DialogCardProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {visibility} = useOverlayState();
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{scale: 0.94 + 0.06 * visibility.get()}],
  }));
  return (
    <Backdrop alignment="center" onDismiss={onClose}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        style={[
          styles.card,
          {marginBottom: insets.bottom + spacing.md},
          style,
          transitionStyle,
        ]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Animated.View>
    </Backdrop>
  );
}

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** Further content and the buttons, main action first. */
  children: ReactNode;
}

export function Dialog({
  title,
  message,
  onClose,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <DialogCard label={title} onClose={onClose}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
      )}
      {children}
    </DialogCard>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    card: {
      width: '100%',
      maxWidth: 400,
      flexShrink: 1,
      overflow: 'hidden',
      borderRadius: radii.card + 4,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.sheet,
    },
    scrollView: {flexGrow: 0},
    content: {gap: spacing.md, padding: spacing.xl},
    message: {marginTop: -spacing.xs, marginBottom: spacing.xs},
  }),
);
