import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useStyles} from './styles';

const MAX_WIDTH_DP = 380;
const MAX_WINDOW_FRACTION = 0.44;
const SLIDE_DURATION_MS = 220;

/** Takes its width from the court at once, so the court is laid out once, and then slides in. */
export function SidePanel({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const width = Math.min(
    MAX_WIDTH_DP,
    Math.round(useWindowDimensions().width * MAX_WINDOW_FRACTION),
  );
  const offset = useSharedValue(-width);
  useEffect(
    () => offset.set(withTiming(0, {duration: SLIDE_DURATION_MS})),
    [offset],
  );
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));
  return (
    <Animated.View style={[styles.panel, {width}, slideStyle]}>
      {children}
    </Animated.View>
  );
}
