import {getDistance, type Point} from 'domain/geometry';
import {beginDrag} from './beginDrag';
import type {BoardCommand} from './commands';
import {TAP_SLOP_DP} from './constants';
import {continueDrag, finishDrag, type EditDrag} from './dragging';
import {findTapTarget} from './hitTest';
import type {BoardSnapshot} from './snapshot';
import {resolveTap, selectTarget} from './taps';
import {panZoom, pinchZoom, type FingerPair, type Zoom} from './zoom';

/** Points are in dp. `zoom` is the live zoom, which the board adopts when the gesture ends. */
export type GestureState =
  | {name: 'idle'}
  /** `canTap` is false once the touch has paused playback or selected by a long press. */
  | {name: 'pressed'; origin: Point; canTap: boolean}
  | {name: 'dragging'; origin: Point; edit: EditDrag}
  /** A drag on empty court pans. */
  | {name: 'dragging'; origin: Point; zoom: Zoom}
  | {name: 'pinching'; origins: FingerPair; startZoom: Zoom; zoom: Zoom};

/** `fingers` lists every finger on the court in a stable order; for `up`, the one that lifts too. */
export type GestureEvent =
  | {type: 'down' | 'move' | 'up'; fingers: Point[]}
  | {type: 'longPress'}
  | {type: 'cancel'};

export interface Transition {
  state: GestureState;
  commands: BoardCommand[];
}

export const IDLE: GestureState = {name: 'idle'};

/** Discards a draft. A zoom is kept, so that the court does not jump. */
function cancelGesture(state: GestureState): Transition {
  return {
    state: IDLE,
    commands: 'zoom' in state ? [{type: 'zoom', zoom: state.zoom}] : [],
  };
}

/** Starts from whatever the state is, so that recovery never depends on an end event. */
function handleDown(
  state: GestureState,
  [first, second]: Point[],
  snapshot: BoardSnapshot,
): Transition {
  const isPlaying = snapshot.focus.status === 'playing';
  const {commands} = cancelGesture(state);
  const zoom = 'zoom' in state ? state.zoom : snapshot.zoom;
  return {
    state: second
      ? {name: 'pinching', origins: [first, second], startZoom: zoom, zoom}
      : {name: 'pressed', origin: first, canTap: !isPlaying},
    commands: isPlaying ? [...commands, {type: 'pause'}] : commands,
  };
}

function startDragging(origin: Point, snapshot: BoardSnapshot): GestureState {
  const {play, zoom} = snapshot;
  const drag = beginDrag(snapshot, origin);
  if (drag === null) {
    // At 1× there is nothing to pan, and `idle` ignores the rest of the touch.
    return zoom.scale > 1 ? {name: 'dragging', origin, zoom} : IDLE;
  }
  const edit: EditDrag = {snapshot, drag, result: {play, kind: 'other'}};
  return {name: 'dragging', origin, edit};
}

function handleMove(
  state: GestureState,
  fingers: Point[],
  snapshot: BoardSnapshot,
): Transition {
  const {fittedViewport} = snapshot;
  const [first, second] = fingers;
  if (state.name === 'idle') {
    return {state, commands: []};
  }
  if (state.name === 'pinching') {
    if (!second) {
      return cancelGesture(state);
    }
    const {startZoom, origins} = state;
    const zoom = pinchZoom(fittedViewport, startZoom, origins, [first, second]);
    return {state: {...state, zoom}, commands: []};
  }
  if (second) {
    return handleDown(state, fingers, snapshot);
  }
  if (state.name === 'pressed') {
    return getDistance(state.origin, first) < TAP_SLOP_DP
      ? {state, commands: []}
      : handleMove(startDragging(state.origin, snapshot), fingers, snapshot);
  }
  if ('zoom' in state) {
    const zoom = panZoom(fittedViewport, snapshot.zoom, state.origin, first);
    return {state: {...state, zoom}, commands: []};
  }
  const {edit, commands} = continueDrag(state.edit, state.origin, first);
  return {state: {...state, edit}, commands};
}

/** After a pinch the state is `idle`, which ignores the remaining finger until it lifts. */
function handleUp(
  previousState: GestureState,
  fingers: Point[],
  snapshot: BoardSnapshot,
): Transition {
  // A quick flick can report its last position only in the event that ends it.
  const {state, commands} = handleMove(previousState, fingers, snapshot);
  if ('edit' in state) {
    return {state: IDLE, commands: [...commands, ...finishDrag(state.edit)]};
  }
  if (state.name === 'pressed' && state.canTap) {
    return {state: IDLE, commands: resolveTap(snapshot, state.origin)};
  }
  return {
    state: IDLE,
    commands: [...commands, ...cancelGesture(state).commands],
  };
}

/** A finger that rests on the ball has yet to draw its shot, so it selects nothing. */
function handleLongPress(
  state: GestureState,
  snapshot: BoardSnapshot,
): Transition {
  if (state.name !== 'pressed') {
    return {state, commands: []};
  }
  const target = findTapTarget(snapshot, state.origin);
  return target && target.kind !== 'ball'
    ? {state: {...state, canTap: false}, commands: selectTarget(target)}
    : {state, commands: []};
}

/** The one state machine for every touch on the court. */
export function reduceGesture(
  state: GestureState,
  event: GestureEvent,
  snapshot: BoardSnapshot,
): Transition {
  switch (event.type) {
    case 'down':
      return handleDown(state, event.fingers, snapshot);
    case 'move':
      return handleMove(state, event.fingers, snapshot);
    case 'up':
      return handleUp(state, event.fingers, snapshot);
    case 'longPress':
      return handleLongPress(state, snapshot);
    case 'cancel':
      return cancelGesture(state);
  }
}
