import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {DisplayListView} from 'components/DisplayListView';
import {Sprite} from 'components/PlayStage/Sprite';
import {COLORS} from 'drawing/colors';
import type {Size} from 'drawing/viewport';
import {MAX_DRAFT_SEGMENT_COUNT} from './describeDraft';
import type {DraftContent, DraftView} from './useDraft';

const SEGMENT_SIZE_DP = 16;
/** Wider than a fingertip, so that the ring shows around it. */
const SNAP_RING_SIZE_DP = 64;

type GeometryProps = Pick<DraftView, 'geometry'>;

function SegmentView({geometry, index}: GeometryProps & {index: number}) {
  const style = useAnimatedStyle(() => {
    const {segments} = geometry.get();
    if (index >= segments.length) {
      return {opacity: 0};
    }
    const {x, y, angle, length, width, color} = segments[index];
    return {
      opacity: 1,
      backgroundColor: color,
      transform: [
        {translateX: x},
        {translateY: y},
        {rotate: `${angle.toFixed(4)}rad`},
        {scaleX: length / SEGMENT_SIZE_DP},
        {scaleY: width / SEGMENT_SIZE_DP},
      ],
    };
  });
  return <Animated.View style={[styles.segment, style]} />;
}

/** Mounted before any drag, so that the first event has nothing to create. */
const Strokes = memo(({geometry}: GeometryProps) => {
  const snapRingStyle = useAnimatedStyle(() => {
    const point = geometry.get().snapPoint;
    return point
      ? {opacity: 1, transform: [{translateX: point.x}, {translateY: point.y}]}
      : {opacity: 0};
  });
  return (
    <>
      {Array.from({length: MAX_DRAFT_SEGMENT_COUNT}, (_, index) => (
        <SegmentView key={index} geometry={geometry} index={index} />
      ))}
      <Animated.View style={[styles.snapRing, snapRingStyle]} />
    </>
  );
});

function PosedSprite({
  geometry,
  sprite: {key, shapes, bounds},
}: GeometryProps & {sprite: DraftContent['sprites'][number]}) {
  const style = useAnimatedStyle(() => {
    const pose = geometry.get().poses[key];
    if (!pose) {
      return {opacity: 0};
    }
    return {
      opacity: 1,
      transform: [
        {translateX: pose.x},
        {translateY: pose.y},
        {rotate: `${(pose.angle ?? 0).toFixed(4)}rad`},
      ],
    };
  });
  return (
    <Sprite
      testID={`draft-${key}`}
      shapes={shapes}
      bounds={bounds}
      style={style}
    />
  );
}

/**
 * Draws the result of a drag from small transformed views, because Android redraws a whole `Svg`
 * for any change in it.
 */
export function DraftLayer({
  geometry,
  content,
  size: {width, height},
}: Pick<DraftView, 'geometry' | 'content'> & {size: Size}): ReactElement {
  return (
    <View aria-hidden style={[styles.layer, !content && styles.hidden]}>
      {content && content.finishedShots.length > 0 && (
        <DisplayListView
          shapes={content.finishedShots}
          width={width}
          height={height}
        />
      )}
      <Strokes geometry={geometry} />
      {content?.sprites.map(sprite => (
        <PosedSprite key={sprite.key} geometry={geometry} sprite={sprite} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  hidden: {opacity: 0},
  segment: {
    position: 'absolute',
    left: -SEGMENT_SIZE_DP / 2,
    top: -SEGMENT_SIZE_DP / 2,
    width: SEGMENT_SIZE_DP,
    height: SEGMENT_SIZE_DP,
  },
  snapRing: {
    position: 'absolute',
    left: -SNAP_RING_SIZE_DP / 2,
    top: -SNAP_RING_SIZE_DP / 2,
    width: SNAP_RING_SIZE_DP,
    height: SNAP_RING_SIZE_DP,
    borderRadius: SNAP_RING_SIZE_DP / 2,
    borderWidth: 2,
    borderColor: COLORS.white,
  },
});
