import {getEquipment, getPlayers, getShots} from 'domain/play/records';
import {getSteps, type Step} from 'domain/play/steps';
import type {Play, Shot} from 'domain/play/types';
import {getPathColor, type CourtTheme} from './colors';
import {drawCourt} from './court';
import type {PathShape} from './displayList';
import {EQUIPMENT_PAINTERS} from './equipment';
import {drawDashes, projectRebound} from './paths';
import {drawPlayerDisc} from './pieces';
import {mergePaths} from './shapes';
import {drawCrescent, drawLine, splitArrow} from './shotStroke';
import {projectCurve, projectPoint, type Viewport} from './viewport';

/** Later shots would turn a small picture into a tangle. */
const MAX_SHOT_COUNT = 6;

function drawShotOutline(
  play: Play,
  shot: Shot,
  viewport: Viewport,
  scale: number,
): PathShape[] {
  const style = {color: getPathColor(play, shot), scale};
  const curve = projectCurve(viewport, shot);
  const rebound = projectRebound(viewport, shot);
  const {shaft, head} = splitArrow(rebound ?? curve, style);
  const flight = rebound ? curve : shaft;
  const ending = rebound ? [drawLine(shaft, style), head] : [head];
  switch (shot.shotType) {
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

function drawStepOutline(
  play: Play,
  {shot, moves}: Step,
  viewport: Viewport,
  scale: number,
): PathShape[] {
  // Footwork is the subject of its step, so it is as heavy as a shot.
  const moveScale = shot ? scale : 1.7 * scale;
  const dashes = moves.map(move =>
    drawDashes(projectCurve(viewport, move), {
      color: getPathColor(play, move),
      scale: moveScale,
    }),
  );
  return shot
    ? [...dashes, ...drawShotOutline(play, shot, viewport, scale)]
    : dashes;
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
  const paths = getSteps(play)
    .slice(0, getShots(play)[MAX_SHOT_COUNT]?.order)
    .flatMap(step => drawStepOutline(play, step, viewport, scale));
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
