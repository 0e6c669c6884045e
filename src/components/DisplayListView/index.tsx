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
    return (
      <Svg
        aria-hidden
        width={width}
        height={height}
        viewBox={`${x} ${y} ${width} ${height}`}>
        <Shapes shapes={shapes} />
      </Svg>
    );
  },
);
