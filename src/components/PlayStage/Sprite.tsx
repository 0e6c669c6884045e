import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {DisplayListView} from 'components/DisplayListView';
import type {DisplayList} from 'drawing/displayList';
import type {Rect} from 'drawing/viewport';

interface SpriteProps {
  shapes: DisplayList;
  /** The area that `shapes` paint, relative to the parent's top left corner. */
  bounds: Rect;
  style?: ComponentProps<typeof Animated.View>['style'];
  testID?: string;
}

/** A small drawing that moves or fades as a view, so that no Svg is redrawn. */
export function Sprite({
  shapes,
  bounds,
  style,
  testID,
}: SpriteProps): ReactElement {
  const {x: left, y: top, width, height} = bounds;
  return (
    <Animated.View
      testID={testID}
      style={[styles.sprite, {left, top, width, height}, style]}>
      <DisplayListView shapes={shapes} {...bounds} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sprite: {position: 'absolute'},
});
