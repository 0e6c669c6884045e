import {
  useEffect,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** Leaves room for a label below the pin. */
const PIN_CLEARANCE_DP = 64;
const SHIFT_DURATION_MS = 200;

interface PinInViewProps {
  /** In dp from this view's top; null while no text is typed. */
  pinY: number | null;
  /** The top edge of the text field, in window coordinates. */
  barTop: number | null;
  children: ReactNode;
}

/** Slides its children up while the keyboard and the text field would cover the pin. */
export function PinInView({
  pinY,
  barTop,
  children,
}: PinInViewProps): ReactElement {
  const frame = useRef<ComponentRef<typeof View>>(null);
  const shift = useSharedValue(0);

  useEffect(() => {
    const slideTo = (offset: number) =>
      shift.set(withTiming(offset, {duration: SHIFT_DURATION_MS}));
    if (pinY === null || barTop === null) {
      slideTo(0);
      return undefined;
    }
    let isCurrent = true;
    frame.current?.measureInWindow((_x, top) => {
      if (isCurrent) {
        slideTo(Math.min(0, barTop - (top + pinY + PIN_CLEARANCE_DP)));
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [pinY, barTop, shift]);

  const shiftStyle = useAnimatedStyle(() => ({
    transform: [{translateY: shift.get()}],
  }));
  return (
    <View
      ref={frame}
      collapsable={false}
      style={[StyleSheet.absoluteFill, pinY !== null && styles.inert]}>
      <Animated.View style={[StyleSheet.absoluteFill, shiftStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // On Android, gestures pass through an overlay that has no background, such as the field's.
  inert: {pointerEvents: 'none'},
});
