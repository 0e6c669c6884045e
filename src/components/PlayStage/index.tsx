import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Playhead} from 'components/playback/Playhead';
import {resolveOrder, type ActiveOrder} from 'domain/play/ball';
import type {Play} from 'domain/play/types';
import type {CueLayout} from 'drawing/cueLayout';
import type {Viewport} from 'drawing/viewport';
import {CourtLayer} from './CourtLayer';
import {MovingPieces} from './MovingPieces';
import {PathLayer} from './PathLayer';
import {RestingBall} from './RestingBall';
import {StoppedPieces} from './StoppedPieces';

export {PieceView} from './PieceView';

interface PlayStageProps {
  play: Play;
  playback: Playhead;
  viewport: Viewport;
  /** `layOutCues(play, viewport)`; the caller computes it, since it also hit-tests the labels. */
  cueLayouts: CueLayout[];
  activeOrder?: ActiveOrder;
  selectedId?: string | null;
  /** Pieces and paths that the caller draws itself while they are dragged. */
  hiddenIds?: readonly string[];
  isBallHidden?: boolean;
}

const NO_IDS: readonly string[] = [];

/**
 * Shows a play at its playhead. It is the size of `viewport` at any zoom, is transparent outside
 * the court, and takes no touches.
 */
export const PlayStage = memo(
  ({
    play,
    playback,
    viewport,
    cueLayouts,
    activeOrder = null,
    selectedId = null,
    hiddenIds = NO_IDS,
    isBallHidden = false,
  }: PlayStageProps) => {
    const layerProps = {play, viewport, selectedId, hiddenIds};
    const order = resolveOrder(play, activeOrder);
    const isStopped = playback.status === 'stopped';
    const isEditable = isStopped || playback.pausedMoment !== null;
    const {x: left, y: top, ...surfaceSize} = viewport.surface;
    // Under the moving pieces while paused, so that the halo does not tint the ball.
    const restingBall = isEditable && !isBallHidden && (
      <RestingBall
        play={play}
        viewport={viewport}
        activeOrder={order}
        isStopped={isStopped}
      />
    );
    return (
      <View
        aria-hidden
        style={[
          styles.stage,
          {width: viewport.width, height: viewport.height},
        ]}>
        <View
          testID="court-surface"
          style={[styles.surface, {left, top, ...surfaceSize}]}
        />
        <CourtLayer {...layerProps} />
        <PathLayer {...layerProps} playback={playback} activeOrder={order} />
        {!isStopped && restingBall}
        {isStopped ? (
          <StoppedPieces
            {...layerProps}
            activeOrder={order}
            cueLayouts={cueLayouts}
          />
        ) : (
          <MovingPieces
            {...layerProps}
            timeline={playback.timeline}
            timeMs={playback.timeMs}
            cueLayouts={cueLayouts}
            isBallHidden={isBallHidden}
          />
        )}
        {isStopped && restingBall}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  stage: {overflow: 'hidden', pointerEvents: 'none'},
  surface: {position: 'absolute'},
});
