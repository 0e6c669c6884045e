import {
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';

/** `KeyboardAvoidingView` must be told its distance from the top of the window, which notices change. */
export function KeyboardAvoidingArea({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  const [topDp, setTopDp] = useState(0);
  return (
    <View
      ref={containerRef}
      onLayout={() =>
        containerRef.current?.measureInWindow((_x, y) => setTopDp(y))
      }
      style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topDp}
        style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
