import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {ErrorBoundary} from 'components/ErrorBoundary';
import type {Point} from 'domain/geometry';

const OPEN_DURATION_MS = 240;
const CLOSE_DURATION_MS = 160;
/** Outlasts both transitions. */
const DOUBLE_TAP_TIMEOUT_MS = 250;
const DOUBLE_TAP_RADIUS_DP = 28;

interface OverlayState {
  /** 0 while hidden and 1 while fully shown. */
  visibility: SharedValue<number>;
  isTop: boolean;
}

const OverlayStateContext = createContext<OverlayState | null>(null);

export function useOverlayState(): OverlayState {
  const state = useContext(OverlayStateContext);
  if (state === null) {
    throw new Error(
      'A Sheet or Dialog must be mounted through useOpenOverlay.',
    );
  }
  return state;
}

interface OverlayLayerProps {
  isTop: boolean;
  isClosing: boolean;
  onClose: () => void;
  onClosed: () => void;
  children: ReactNode;
}

/**
 * Runs one overlay's opening and closing transitions. The second tap of a double tap reaches
 * neither a new overlay nor the screen behind a closed one; a touch elsewhere on that screen does.
 */
export function OverlayLayer({
  isTop,
  isClosing,
  onClose,
  onClosed,
  children,
}: OverlayLayerProps): ReactElement {
  const visibility = useSharedValue(0);
  const [isOpening, setIsOpening] = useState(true);
  const [lastTouch, setLastTouch] = useState<Point | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!isClosing) {
      visibility.set(
        withTiming(1, {
          duration: OPEN_DURATION_MS,
          easing: Easing.out(Easing.cubic),
        }),
      );
      return undefined;
    }
    visibility.set(withTiming(0, {duration: CLOSE_DURATION_MS}));
    const timer = setTimeout(onClosed, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isClosing, onClosed, visibility]);

  const state = useMemo(() => ({visibility, isTop}), [visibility, isTop]);
  return (
    <View
      collapsable={false}
      aria-hidden={!isTop}
      onStartShouldSetResponderCapture={({nativeEvent}) => {
        setLastTouch({x: nativeEvent.pageX, y: nativeEvent.pageY});
        return false;
      }}
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        isClosing && styles.closing,
      ]}>
      <View
        collapsable={false}
        style={[StyleSheet.absoluteFill, isClosing && styles.inert]}>
        <OverlayStateContext value={state}>
          <ErrorBoundary onBack={onClose}>{children}</ErrorBoundary>
        </OverlayStateContext>
      </View>
      {isOpening && !isClosing && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
      {isClosing && lastTouch && (
        <View
          collapsable={false}
          style={[styles.doubleTapArea, {left: lastTouch.x, top: lastTouch.y}]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {overflow: 'hidden'},
  closing: {pointerEvents: 'box-none'},
  inert: {pointerEvents: 'none'},
  doubleTapArea: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_RADIUS_DP,
    height: 2 * DOUBLE_TAP_RADIUS_DP,
    margin: -DOUBLE_TAP_RADIUS_DP,
  },
});
