import {memo} from 'react';
import Svg from 'react-native-svg';
import type {DisplayList} from 'drawing/displayList';
import {Shapes} from './Shapes';

interface DisplayListViewProps {
  shapes: DisplayList;
  width: number;
  height: number;
  /** The display list coordinates of the view's top left corner. */
  x?: number;
  y?: number;
}

/** Decorative: the view that contains it provides the accessible name. */
export const DisplayListView = memo(
  ({shapes, width, height, x = 0, y = 0}: DisplayListViewProps) => {
    // On a phone, Svg truncates a fractional size, which would scale the viewBox down.
    const size = {width: Math.ceil(width), height: Math.ceil(height)};
    return (
      <Svg
        aria-hidden
        {...size}
        viewBox={`${x} ${y} ${size.width} ${size.height}`}>
        <Shapes shapes={shapes} />
      </Svg>
    );
  },
);
