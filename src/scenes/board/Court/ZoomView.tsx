import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {Shapes} from 'components/DisplayListView/Shapes';
import {getEquipment, getPlayers} from 'domain/play/records';
import {getCourtColors} from 'drawing/colors';
import {drawCourt} from 'drawing/court';
import {getVisiblePaths} from 'drawing/focus';
import {drawPlayPath} from 'drawing/paths';
import {drawEquipment, drawToken} from 'drawing/pieces';
import {fadeShapes} from 'drawing/shapes';
import {getSymbolScale, projectPoint, type Viewport} from 'drawing/viewport';
import {useTheme} from 'theme';
import type {BoardSnapshot} from '../gestures/snapshot';
import type {Zoom} from '../gestures/zoom';

/** Returns the transform, about a view's centre, that takes the fitted court to `zoom`. */
function getZoomTransform({width, height, surface}: Viewport, zoom: Zoom) {
  'worklet';
  const growth = zoom.scale - 1;
  return {
    x: zoom.x * surface.width + growth * (width / 2 - surface.x),
    y: zoom.y * surface.height + growth * (height / 2 - surface.y),
    scale: zoom.scale,
  };
}

/** The whole zoomed court at low resolution. It fills what a pan or pinch uncovers. */
const Underlay = memo(({snapshot}: {snapshot: BoardSnapshot}) => {
  const {play, viewport, fittedViewport, focus} = snapshot;
  const {name: themeName} = useTheme();
  const {x: left, y: top, width, height} = fittedViewport.surface;
  const zoomed = viewport.surface;
  const isStopped = focus.status === 'stopped';
  const scale = getSymbolScale(viewport);
  const shapes = [
    ...drawCourt(play.sport, viewport, themeName),
    ...drawEquipment(getEquipment(play), viewport),
    ...getVisiblePaths(play, focus).flatMap(({path, alpha}) =>
      fadeShapes(drawPlayPath(play, path, viewport, isStopped), alpha),
    ),
    ...(isStopped ? getPlayers(play) : []).flatMap(player =>
      drawToken(player, projectPoint(viewport, player), scale),
    ),
  ];
  return (
    <View style={[styles.underlay, {left, top}]}>
      <Svg
        aria-hidden
        width={width}
        height={height}
        viewBox={`${zoomed.x} ${zoomed.y} ${zoomed.width} ${zoomed.height}`}>
        <Shapes shapes={shapes} />
      </Svg>
    </View>
  );
});

interface ZoomViewProps {
  snapshot: BoardSnapshot;
  liveZoom: SharedValue<Zoom>;
  /** Drawn at `snapshot.zoom`. */
  children: ReactNode;
}

/**
 * The outer view applies the live zoom and the inner one undoes the rendered zoom. They cancel at
 * rest, so the court is sharp, and a new zoom is adopted in one commit without a flicker.
 */
export function ZoomView({
  snapshot,
  liveZoom,
  children,
}: ZoomViewProps): ReactElement {
  const {play, fittedViewport, zoom} = snapshot;
  const {surround} = getCourtColors(play.sport, useTheme().name);
  const liveStyle = useAnimatedStyle(() => {
    const {x, y, scale} = getZoomTransform(fittedViewport, liveZoom.get());
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });
  const rendered = getZoomTransform(fittedViewport, zoom);
  const inverseTransform = [
    {scale: 1 / rendered.scale},
    {translateX: -rendered.x},
    {translateY: -rendered.y},
  ];
  return (
    <Animated.View style={[styles.fill, liveStyle]}>
      {zoom.scale > 1 && <Underlay snapshot={snapshot} />}
      <View
        style={[
          styles.fill,
          {backgroundColor: surround, transform: inverseTransform},
        ]}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  underlay: {position: 'absolute'},
});
