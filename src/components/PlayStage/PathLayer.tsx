import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {Shapes} from 'components/DisplayListView/Shapes';
import type {Playhead} from 'components/playback/Playhead';
import {usePlayheadOrder} from 'components/playback/usePlayheadOrder';
import type {Path, Play} from 'domain/play/types';
import {getVisiblePaths, type Focus} from 'drawing/focus';
import {drawHandles, getPathHandles} from 'drawing/handles';
import {drawPathHighlight, drawPlayPath} from 'drawing/paths';
import {fadeShapes} from 'drawing/shapes';
import type {Viewport} from 'drawing/viewport';
import type {LayerProps} from './layerProps';

interface PathShapesProps {
  play: Play;
  path: Path;
  viewport: Viewport;
  alpha: number;
  hasMarker: boolean;
  isSelected: boolean;
}

/** Memoized, so that a new step renders only the few paths whose opacity changes. */
const PathShapes = memo(
  ({play, path, viewport, alpha, hasMarker, isSelected}: PathShapesProps) => {
    const shapes = useMemo(
      () => [
        ...(isSelected ? drawPathHighlight(path, viewport) : []),
        ...drawPlayPath(play, path, viewport, hasMarker),
      ],
      [play, path, viewport, hasMarker, isSelected],
    );
    return <Shapes shapes={fadeShapes(shapes, alpha)} />;
  },
);

interface PathLayerProps extends LayerProps {
  playback: Playhead;
  activeOrder: number;
}

export const PathLayer = memo(
  ({
    play,
    viewport,
    selectedId,
    hiddenIds,
    playback,
    activeOrder,
  }: PathLayerProps) => {
    const playheadOrder = usePlayheadOrder(playback);
    const isStopped = playback.status === 'stopped';
    const isEditable = isStopped || playback.pausedMoment !== null;
    const focus: Focus = {
      status: playback.status,
      activeOrder: isStopped ? activeOrder : playheadOrder,
      selectedId,
    };
    const handles = (
      isEditable ? getPathHandles(play, viewport, focus) : []
    ).filter(({pathId}) => !hiddenIds.includes(pathId));
    return (
      <View style={StyleSheet.absoluteFill}>
        <Svg aria-hidden width={viewport.width} height={viewport.height}>
          {getVisiblePaths(play, focus)
            .filter(({path}) => !hiddenIds.includes(path.id))
            .map(({path, alpha}) => (
              <PathShapes
                key={path.id}
                play={play}
                path={path}
                viewport={viewport}
                alpha={alpha}
                hasMarker={isStopped}
                isSelected={path.id === selectedId}
              />
            ))}
          <Shapes shapes={drawHandles(play, handles, viewport, selectedId)} />
        </Svg>
      </View>
    );
  },
);
