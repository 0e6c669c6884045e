import {useEffect, type ReactElement, type ReactNode} from 'react';
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook, spacing} from 'theme';
import {useOverlayState} from './OverlayLayer';

interface BackdropProps {
  alignment: 'bottom' | 'center';
  /** Leaves the screen behind undimmed. */
  isTransparent?: boolean;
  /** Called by a tap on the scrim, Android's back button and the screen reader's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** The scrim behind a sheet or dialog. Keeps `children` clear of the keyboard and the status bar. */
export function Backdrop({
  alignment,
  isTransparent = false,
  onDismiss,
  children,
}: BackdropProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {visibility, isTop} = useOverlayState();
  const scrimStyle = useAnimatedStyle(() => ({opacity: visibility.get()}));
  const touchStyle = isTop ? styles.transparentToTouch : styles.inert;

  useEffect(() => {
    if (Platform.OS !== 'android' || !isTop) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onDismiss();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isTop, onDismiss]);

  return (
    <View onAccessibilityEscape={onDismiss} style={styles.fill}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          !isTransparent && styles.scrim,
          scrimStyle,
        ]}>
        <Pressable
          testID="scrim"
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, touchStyle]}>
        <View
          style={[
            styles.content,
            touchStyle,
            styles[alignment],
            {paddingTop: insets.top + spacing.md},
          ]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    fill: {flex: 1},
    scrim: {backgroundColor: colors.scrim},
    transparentToTouch: {pointerEvents: 'box-none'},
    inert: {pointerEvents: 'none'},
    content: {flex: 1, alignItems: 'center'},
    bottom: {justifyContent: 'flex-end'},
    center: {justifyContent: 'center', paddingHorizontal: spacing.lg},
  }),
);
