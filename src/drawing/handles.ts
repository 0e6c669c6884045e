import {getDistance, getPointOnCurve, type Point} from 'domain/geometry';
import {findPath} from 'domain/play/records';
import {getSteps} from 'domain/play/steps';
import type {Path, Play} from 'domain/play/types';
import {COLORS, getPathColor} from './colors';
import {FONT_FAMILIES, type DisplayList} from './displayList';
import {isStepInFocus, type Focus} from './focus';
import {drawCircle} from './shapes';
import {drawText} from './text/drawText';
import {
  getSymbolScale,
  projectCurve,
  projectPoint,
  type Viewport,
} from './viewport';

export const HANDLE_RADIUS_DP = 10;
const SELECTED_HANDLE_RADIUS_DP = 14;
const GRIP_RADIUS_DP = 11;
/** On a shorter move, a handle would touch the player or the marker. */
const MIN_NUMBERED_MOVE_LENGTH_DP = 56;

/** A point of a path that can be dragged, in dp. */
export interface PathHandle extends Point {
  pathId: string;
  kind: 'midpoint' | 'end' | 'bounce' | 'rebound';
}

function getMidpointHandle(path: Path, viewport: Viewport): PathHandle {
  const midpoint = projectPoint(viewport, getPointOnCurve(path, 0.5));
  return {pathId: path.id, kind: 'midpoint', ...midpoint};
}

function getSelectionHandles(path: Path, viewport: Viewport): PathHandle[] {
  const createHandle = (kind: PathHandle['kind'], point: Point) => ({
    pathId: path.id,
    kind,
    ...projectPoint(viewport, point),
  });
  const handles = [createHandle('end', path.end)];
  if (path.kind === 'shot' && path.bounceFraction !== null) {
    handles.push(
      createHandle('bounce', getPointOnCurve(path, path.bounceFraction)),
    );
  }
  if (path.kind === 'shot' && path.reboundEnd !== null) {
    handles.push(createHandle('rebound', path.reboundEnd));
  }
  return [...handles, getMidpointHandle(path, viewport)];
}

/** Returns the paths that carry their step's number: its shot, or else its long moves. */
export function getNumberedPaths(play: Play, viewport: Viewport): Path[] {
  const minLength = MIN_NUMBERED_MOVE_LENGTH_DP * getSymbolScale(viewport);
  const isLong = (path: Path) => {
    const {start, end} = projectCurve(viewport, path);
    return getDistance(start, end) >= minLength;
  };
  return getSteps(play).flatMap(({shot, moves}): Path[] =>
    shot ? [shot] : moves.filter(isLong),
  );
}

/** Returns the visible handles in painting order: the active step's, then the selection's, on top. */
export function getPathHandles(
  play: Play,
  viewport: Viewport,
  focus: Focus,
): PathHandle[] {
  if (focus.status === 'playing') {
    return [];
  }
  const stepCount = getSteps(play).length;
  const selectedPath = findPath(play, focus.selectedId);
  const getRank = (path: Path) => Number(path.order === focus.activeOrder);
  const midpoints = getNumberedPaths(play, viewport)
    .filter(path => isStepInFocus(path.order, stepCount, focus))
    .filter(path => path !== selectedPath)
    .sort((a, b) => getRank(a) - getRank(b) || a.order - b.order)
    .map(path => getMidpointHandle(path, viewport));
  return selectedPath
    ? [...midpoints, ...getSelectionHandles(selectedPath, viewport)]
    : midpoints;
}

/** Draws the midpoint handle of `path` with its step's number. */
export function drawNumberedHandle(
  play: Play,
  path: Path,
  center: Point,
  scale: number,
  isSelected: boolean,
): DisplayList {
  const color = isSelected ? COLORS.ink : getPathColor(play, path);
  const radius =
    (isSelected ? SELECTED_HANDLE_RADIUS_DP : HANDLE_RADIUS_DP) * scale;
  const number = String(path.order + 1);
  const fontSize = radius * (isSelected || number.length > 1 ? 1 : 1.2);
  return [
    drawCircle(center, radius, {
      fill: isSelected ? COLORS.white : COLORS.ink,
      stroke: color,
      strokeWidth: 1.6 * scale,
    }),
    drawText(number, center, fontSize, {
      fill: color,
      fontFamily: FONT_FAMILIES.black,
    }),
  ];
}

/** A ring, so that the ball, marker or bounce mark inside it stays visible. */
function drawGrip(center: Point, radius: number): DisplayList {
  return [
    drawCircle(center, radius, {stroke: COLORS.ink, strokeWidth: 4.5}),
    drawCircle(center, radius, {stroke: COLORS.white, strokeWidth: 2.5}),
  ];
}

export function drawHandles(
  play: Play,
  handles: PathHandle[],
  viewport: Viewport,
  selectedId: string | null,
): DisplayList {
  const scale = getSymbolScale(viewport);
  return handles.flatMap(handle => {
    const path = findPath(play, handle.pathId);
    return path && handle.kind === 'midpoint'
      ? drawNumberedHandle(play, path, handle, scale, path.id === selectedId)
      : drawGrip(handle, GRIP_RADIUS_DP * scale);
  });
}
