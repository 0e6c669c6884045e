import {getEquipment, getPlayers} from 'domain/play/records';
import type {Path, Play} from 'domain/play/types';
import {getPathColor, type CourtTheme} from './colors';
import {drawCourt} from './court';
import type {PathShape} from './displayList';
import {EQUIPMENT_PAINTERS} from './equipment';
import {drawDashes, projectRebound} from './paths';
import {drawPlayerDisc} from './pieces';
import {mergePaths} from './shapes';
import {drawCrescent, drawLine, splitArrow} from './shotStroke';
import {projectCurve, projectPoint, type Viewport} from './viewport';

/** Later steps would turn a small picture into a tangle. */
const MAX_STEP_COUNT = 6;

function drawPathOutline(
  play: Play,
  path: Path,
  viewport: Viewport,
  scale: number,
): PathShape[] {
  const style = {color: getPathColor(play, path), scale};
  const curve = projectCurve(viewport, path);
  if (path.kind === 'move') {
    return [drawDashes(curve, style)];
  }
  const rebound = projectRebound(viewport, path);
  const {shaft, head} = splitArrow(rebound ?? curve, style);
  const flight = rebound ? curve : shaft;
  const ending = rebound ? [drawLine(shaft, style), head] : [head];
  switch (path.shotType) {
    case 'slice':
      return [drawCrescent(flight, style), ...ending];
    case 'lob':
      return [
        {
          ...drawLine(flight, style),
          strokeWidth: 4.5 * scale,
          dash: [0.1, 9 * scale],
        },
        ...ending,
      ];
    default:
      return [drawLine(flight, style), ...ending];
  }
}

/**
 * Draws the start of a play without text, in a number of paths that does not grow with the play.
 * The surround is left to the caller.
 */
export function drawThumbnail(
  play: Play,
  viewport: Viewport,
  theme: CourtTheme,
): PathShape[] {
  const scale = 0.2 + viewport.surface.width / 400;
  const tokenScale = scale * 0.9;
  const equipment = getEquipment(play).flatMap(item =>
    EQUIPMENT_PAINTERS[item.kind](projectPoint(viewport, item), tokenScale),
  );
  const paths = play.paths
    .filter(path => path.order < MAX_STEP_COUNT)
    .flatMap(path => drawPathOutline(play, path, viewport, scale));
  const players = getPlayers(play).map(player =>
    drawPlayerDisc(player, projectPoint(viewport, player), tokenScale),
  );
  return [
    ...drawCourt(play.sport, viewport, theme),
    ...mergePaths(equipment),
    ...mergePaths(paths),
    ...mergePaths(players),
  ];
}
