import {useMemo} from 'react';
import {collapseCrowdedCues} from 'drawing/cueCrowding';
import {layOutCues} from 'drawing/cueLayout';
import {
  fitViewport,
  intersectRects,
  type Rect,
  type Size,
} from 'drawing/viewport';
import type {BoardSnapshot} from '../gestures/snapshot';
import {applyZoom} from '../gestures/zoom';
import type {BoardEditorViewModel} from './useBoardEditorViewModel';

/** Fits the court into `area`, the part of a stage of `size` that the rails leave free. */
export function useBoardSnapshot(
  {play, playback, focus, tool, zoom}: BoardEditorViewModel,
  {width, height}: Size,
  {x: areaLeft, width: areaWidth}: Rect,
): BoardSnapshot {
  const {pausedMoment} = playback;
  const fittedViewport = useMemo(() => {
    const {surface} = fitViewport({width: areaWidth, height});
    return {width, height, surface: {...surface, x: surface.x + areaLeft}};
  }, [width, height, areaLeft, areaWidth]);
  const viewport = useMemo(
    () => applyZoom(fittedViewport, zoom),
    [fittedViewport, zoom],
  );
  const fullCueLayouts = useMemo(() => {
    const area = {x: areaLeft, y: 0, width: areaWidth, height};
    return layOutCues(play, viewport, intersectRects(area, viewport.surface));
  }, [play, viewport, areaLeft, areaWidth, height]);
  const cueLayouts = useMemo(
    () => collapseCrowdedCues(play, fullCueLayouts, focus),
    [play, fullCueLayouts, focus],
  );
  return useMemo(
    () => ({
      play,
      fittedViewport,
      zoom,
      viewport,
      cueLayouts,
      focus,
      pausedMoment,
      tool,
    }),
    [
      play,
      fittedViewport,
      zoom,
      viewport,
      cueLayouts,
      focus,
      pausedMoment,
      tool,
    ],
  );
}
