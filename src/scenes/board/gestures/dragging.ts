import type {Point} from 'domain/geometry';
import {findPath, getLastOrder} from 'domain/play/records';
import {unprojectPoint} from 'drawing/viewport';
import {applyDrag} from './applyDrag';
import type {Drag} from './beginDrag';
import type {BoardCommand} from './commands';
import type {DragResult} from './dragResult';
import {advanceRally} from './rally';
import type {BoardSnapshot} from './snapshot';

/** A drag that edits the play. */
export interface EditDrag {
  /** The board when the drag began. */
  snapshot: BoardSnapshot;
  drag: Drag;
  result: DragResult;
}

/** Returns the feedback for what began between two events of one drag. */
function getFeedback(previous: EditDrag, next: EditDrag): BoardCommand[] {
  const {limitError, snap} = next.result;
  if (limitError && !previous.result.limitError) {
    return [{type: 'reportLimit', error: limitError}];
  }
  if (next.drag.rally?.play !== previous.drag.rally?.play) {
    return [{type: 'haptic', kind: 'drop'}];
  }
  return snap && snap.id !== previous.result.snap?.id
    ? [{type: 'haptic', kind: 'snap'}]
    : [];
}

/** `origin` and `pointer` are in dp. */
export function continueDrag(
  edit: EditDrag,
  origin: Point,
  pointer: Point,
): {edit: EditDrag; commands: BoardCommand[]} {
  const {snapshot} = edit;
  const point = unprojectPoint(snapshot.viewport, pointer);
  const rally =
    edit.drag.rally && advanceRally(snapshot, edit.drag.rally, point);
  const drag = {...edit.drag, rally};
  const result = applyDrag(snapshot, drag, origin, pointer);
  const next = {snapshot, drag, result};
  return {edit: next, commands: getFeedback(edit, next)};
}

/** Commits the drag as one edit, and makes what it drew the active step. */
export function finishDrag({snapshot, result}: EditDrag): BoardCommand[] {
  const {play, kind, drawnOrder} = result;
  if (play === snapshot.play) {
    return [];
  }
  const commands: BoardCommand[] = [{type: 'edit', play, kind}];
  if (drawnOrder === undefined) {
    return commands;
  }
  const isShot = kind === 'hitShot';
  // A selected path stays selected, so that several players can be given a move in its step.
  if (isShot || !findPath(play, snapshot.focus.selectedId)) {
    commands.push({type: 'select', id: null});
  }
  if (snapshot.pausedMoment || (isShot && drawnOrder < getLastOrder(play))) {
    commands.push({type: 'pauseAt', moment: {order: drawnOrder, fraction: 1}});
  }
  return commands;
}
