import {
  createContext,
  useContext,
  useEffect,
  useMemo,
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

const OPEN_DURATION_MS = 240;
const CLOSE_DURATION_MS = 160;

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

/** Runs one overlay's opening and closing transitions. */
export function OverlayLayer({
  isTop,
  isClosing,
  onClose,
  onClosed,
  children,
}: OverlayLayerProps): ReactElement {
  const visibility = useSharedValue(0);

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
    const timer = setTimeout(onClosed, CLOSE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing, onClosed, visibility]);

  const state = useMemo(() => ({visibility, isTop}), [visibility, isTop]);
  return (
    <View
      collapsable={false}
      aria-hidden={!isTop}
      style={[styles.layer, isClosing && styles.closing]}>
      <OverlayStateContext value={state}>
        <ErrorBoundary onBack={onClose}>{children}</ErrorBoundary>
      </OverlayStateContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
  },
  closing: {pointerEvents: 'none'},
});
