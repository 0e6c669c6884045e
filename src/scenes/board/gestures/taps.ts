import {clampToSurface} from 'domain/court';
import type {Point} from 'domain/geometry';
import {isSamePoint} from 'domain/play/coordinates';
import {addPiece, placeFeed} from 'domain/play/edits';
import {PlayLimitError} from 'domain/play/PlayLimitError';
import {canHoldBall, findPath, findPiece} from 'domain/play/records';
import type {Play} from 'domain/play/types';
import {unprojectPoint} from 'drawing/viewport';
import {
  catchLimit,
  requestCue,
  type BoardCommand,
  type EditKind,
} from './commands';
import {findEligibleTarget, findTapTarget} from './hitTest';
import type {BoardSnapshot} from './snapshot';
import type {Target} from './targets';

const DESELECT: BoardCommand = {type: 'select', id: null};

export function selectTarget({id}: Target): BoardCommand[] {
  return [
    {type: 'select', id},
    {type: 'haptic', kind: 'select'},
  ];
}

function dropItem(play: Play, kind: EditKind): BoardCommand[] {
  return [
    {type: 'edit', play, kind},
    {type: 'haptic', kind: 'drop'},
  ];
}

/** A marker stands for its player. */
function getHolderId(play: Play, {kind, id}: Target): string | null {
  const pieceId = kind === 'marker' ? findPath(play, id)?.fromPieceId : id;
  const piece = findPiece(play, pieceId ?? null);
  return piece && canHoldBall(piece) ? piece.id : null;
}

function placeFeedAt(
  snapshot: BoardSnapshot,
  point: Point,
  position: Point,
): BoardCommand[] {
  const {play} = snapshot;
  const holder = findEligibleTarget(
    snapshot,
    point,
    target => getHolderId(play, target) !== null,
  );
  const pieceId = holder && getHolderId(play, holder);
  return dropItem(placeFeed(play, {position, pieceId}), 'placeFeed');
}

function placeCueAt(
  snapshot: BoardSnapshot,
  point: Point,
  position: Point,
): BoardCommand[] {
  const {play, pausedMoment} = snapshot;
  const pathTarget = pausedMoment
    ? null
    : findEligibleTarget(snapshot, point, ({kind}) => kind === 'stroke');
  return [
    requestCue(play, {position, pathId: pathTarget?.id, timing: pausedMoment}),
  ];
}

function placeItem(snapshot: BoardSnapshot, point: Point): BoardCommand[] {
  const {play, viewport, tool} = snapshot;
  const position = unprojectPoint(viewport, point);
  if (!isSamePoint(position, clampToSurface(position))) {
    return [];
  }
  switch (tool) {
    case 'cue':
      return placeCueAt(snapshot, point, position);
    case 'feed':
      return placeFeedAt(snapshot, point, position);
    default:
      return dropItem(
        addPiece(play, {kind: tool, position}),
        tool === 'player' ? 'placePlayer' : 'other',
      );
  }
}

/** Returns what a tap at `point`, in dp, does. */
export function resolveTap(
  snapshot: BoardSnapshot,
  point: Point,
): BoardCommand[] {
  const {tool, focus} = snapshot;
  const target = findTapTarget(snapshot, point);
  const placesOnTargets = tool === 'cue' || tool === 'feed';
  if (target && (!placesOnTargets || target.kind === 'cue')) {
    return selectTarget(target);
  }
  const hasSelection = focus.selectedId !== null;
  if (!target && hasSelection) {
    return [DESELECT];
  }
  const commands = catchLimit(() => placeItem(snapshot, point));
  if (commands instanceof PlayLimitError) {
    return [{type: 'reportLimit', error: commands}];
  }
  return hasSelection ? [DESELECT, ...commands] : commands;
}
