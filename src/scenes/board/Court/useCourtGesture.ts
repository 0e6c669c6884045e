import {useCallback, useEffect, useLayoutEffect, useRef} from 'react';
import {AppState, Platform} from 'react-native';
import {
  usePanGesture,
  type GestureTouchEvent,
  type PanGesture,
} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import type {Point} from 'domain/geometry';
import type {BoardCommand} from '../gestures/commands';
import {LONG_PRESS_DURATION_MS} from '../gestures/constants';
import {
  IDLE,
  reduceGesture,
  type GestureEvent,
  type GestureState,
} from '../gestures/gestureReducer';
import type {BoardSnapshot} from '../gestures/snapshot';

interface CourtGestureOptions {
  snapshot: BoardSnapshot;
  onStateChange: (state: GestureState) => void;
  onCommand: (command: BoardCommand) => void;
}

const CANCEL: GestureEvent = {type: 'cancel'};

function getFingers({allTouches}: GestureTouchEvent): Point[] {
  'worklet';
  return allTouches.map(({x, y}) => ({x, y}));
}

/**
 * Feeds every touch to the gesture reducer. The reducer calls the play's edits, which are not
 * worklets, so the callbacks on the UI thread only forward their events to the JavaScript thread.
 */
export function useCourtGesture(options: CourtGestureOptions): PanGesture {
  const latestOptions = useRef(options);
  const state = useRef(IDLE);
  const longPressTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const sendEvent = useCallback((event: GestureEvent): void => {
    const {snapshot, onStateChange, onCommand} = latestOptions.current;
    const transition = reduceGesture(state.current, event, snapshot);
    if (event.type === 'down' || transition.state.name !== 'pressed') {
      clearTimeout(longPressTimer.current);
    }
    if (event.type === 'down') {
      longPressTimer.current = setTimeout(
        () => sendEvent({type: 'longPress'}),
        LONG_PRESS_DURATION_MS,
      );
    }
    if (transition.state !== state.current) {
      state.current = transition.state;
      onStateChange(transition.state);
    }
    transition.commands.forEach(onCommand);
  }, []);

  useLayoutEffect(() => {
    latestOptions.current = options;
    // An undo by another finger replaces the play that the drag was computed from.
    const {current} = state;
    if (
      'edit' in current &&
      current.edit.snapshot.play !== options.snapshot.play
    ) {
      sendEvent(CANCEL);
    }
  });

  // Rotation, a resize and unmounting all end the gesture.
  const {fittedViewport} = options.snapshot;
  useEffect(() => () => sendEvent(CANCEL), [fittedViewport, sendEvent]);

  useEffect(() => {
    const cancel = () => sendEvent(CANCEL);
    const subscriptions = [
      AppState.addEventListener('change', cancel),
      // On Android, a system dialog or the notification shade does not change the app's state.
      ...(Platform.OS === 'android'
        ? [AppState.addEventListener('blur', cancel)]
        : []),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [sendEvent]);

  // A pan ends by itself when the last finger lifts; only its raw touches are used.
  return usePanGesture({
    minDistance: 0,
    onTouchesDown: event => {
      'worklet';
      scheduleOnRN(sendEvent, {type: 'down', fingers: getFingers(event)});
    },
    onTouchesMove: event => {
      'worklet';
      scheduleOnRN(sendEvent, {type: 'move', fingers: getFingers(event)});
    },
    onTouchesUp: event => {
      'worklet';
      scheduleOnRN(sendEvent, {type: 'up', fingers: getFingers(event)});
    },
    onTouchesCancel: () => {
      'worklet';
      scheduleOnRN(sendEvent, CANCEL);
    },
  });
}
