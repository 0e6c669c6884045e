import {useState} from 'react';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {getMomentAt} from 'domain/playback/timeline';
import type {Playhead} from './Playhead';

/** Returns the step under the playhead. It renders its caller once per step, so call it in leaves. */
export function usePlayheadOrder({
  timeline,
  timeMs,
  pausedMoment,
}: Playhead): number {
  const [order, setOrder] = useState(0);
  useAnimatedReaction(
    () => getMomentAt(timeline, timeMs.get()).order,
    (currentOrder, previousOrder) => {
      if (currentOrder !== previousOrder) {
        scheduleOnRN(setOrder, currentOrder);
      }
    },
  );
  return pausedMoment?.order ?? Math.min(order, timeline.steps.length - 1);
}
