import {useEffect, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import type {Playback} from 'components/playback/usePlayback';
import {PlayStage} from 'components/PlayStage';
import {DraftLayer} from '../draft/DraftLayer';
import {useDraft} from '../draft/useDraft';
import type {BoardCommand} from '../gestures/commands';
import {getChosenOrder, type BoardSnapshot} from '../gestures/snapshot';
import {getCourtAccessibility} from './getCourtAccessibility';
import {useCourtGesture} from './useCourtGesture';
import {ZoomView} from './ZoomView';

const FIT_DURATION_MS = 180;

interface CourtProps {
  snapshot: BoardSnapshot;
  playback: Playback;
  onCommand: (command: BoardCommand) => void;
  /** Lies over the court, except during a drag. */
  hint: ReactNode;
}

/** A browser follows a tap with mouse events, which would blur the text field that the tap opens. */
function preventMouseEvents(event: GestureResponderEvent): void {
  if (event.cancelable) {
    event.preventDefault();
  }
}

/** The play, the draft under the finger, and the view that takes every touch. */
export function Court({
  snapshot,
  playback,
  onCommand,
  hint,
}: CourtProps): ReactElement {
  const {play, viewport, cueLayouts, focus, zoom} = snapshot;
  const {geometry, content, showDraft} = useDraft();
  const liveZoom = useSharedValue(zoom);
  // After a gesture the two are already equal, so only Fit is seen to animate.
  useEffect(
    () => liveZoom.set(withTiming({...zoom}, {duration: FIT_DURATION_MS})),
    [liveZoom, zoom],
  );

  const gesture = useCourtGesture({
    snapshot,
    onCommand,
    onStateChange: state => {
      showDraft('edit' in state ? state.edit : null);
      if ('zoom' in state) {
        liveZoom.set(state.zoom);
      }
    },
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onTouchEnd={preventMouseEvents}
          style={StyleSheet.absoluteFill}
          {...getCourtAccessibility(snapshot, id =>
            onCommand({type: 'select', id}),
          )}>
          <ZoomView snapshot={snapshot} liveZoom={liveZoom}>
            <PlayStage
              play={play}
              playback={playback}
              viewport={viewport}
              cueLayouts={cueLayouts}
              activeOrder={getChosenOrder(snapshot)}
              selectedId={focus.selectedId}
              hiddenIds={
                content?.hiddenIds.length ? content.hiddenIds : undefined
              }
              isBallHidden={content?.isBallHidden}
            />
          </ZoomView>
          <DraftLayer geometry={geometry} content={content} size={viewport} />
        </View>
      </GestureDetector>
      {content === null && hint}
    </>
  );
}
