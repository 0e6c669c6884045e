import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {
  createStylesHook,
  radii,
  shadows,
  spacing,
  TOUCH_TARGET_DP,
} from 'theme';

const MESSAGE_DURATION_MS = 3000;
export const ACTION_TOAST_DURATION_MS = 5000;

/** Clears the tab bar with its floating button, and the board's playback bar. */
const BOTTOM_OFFSET_DP = 140;

interface Toast {
  message: string;
  action?: {label: string; onPress: () => void};
}

type ShowToast = (toast: Toast | null) => void;

const ShowToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a toast, replacing the current one; null only removes it. */
export function useShowToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (showToast === null) {
    throw new Error('useShowToast requires a ToastProvider.');
  }
  return showToast;
}

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TOAST_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && (
        <View
          style={[
            styles.container,
            {bottom: insets.bottom + BOTTOM_OFFSET_DP},
          ]}>
          <View
            role="status"
            style={[styles.toast, !toast.action && styles.transparentToTouch]}>
            <Text
              variant="bodyStrong"
              color="onDark"
              numberOfLines={4}
              style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable
                label={toast.action.label}
                onPress={() => {
                  setToast(null);
                  toast.action?.onPress();
                }}
                style={styles.action}>
                <Text variant="bodyStrong" color="accent">
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        </View>
      )}
    </ShowToastContext>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.button,
      borderWidth: 1,
      borderColor: colors.accentBorder,
      backgroundColor: colors.header,
      boxShadow: shadows.floating,
    },
    transparentToTouch: {pointerEvents: 'none'},
    message: {
      flexShrink: 1,
      maxWidth: 480,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    action: {
      minHeight: TOUCH_TARGET_DP,
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
    },
  }),
);
