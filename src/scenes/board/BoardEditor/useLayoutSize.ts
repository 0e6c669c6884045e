import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from 'drawing/viewport';

/** Returns a view's size, null until it is laid out, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [
  Size | null,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = ({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    // A screen that another one covers can report an empty layout.
    if (width > 0 && height > 0) {
      setSize({width, height});
    }
  };
  return [size, handleLayout];
}
