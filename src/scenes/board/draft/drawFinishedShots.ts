import {getPointOnCurve} from 'domain/geometry';
import {findPath, getPlayers} from 'domain/play/records';
import type {DisplayList} from 'drawing/displayList';
import {drawNumberedHandle} from 'drawing/handles';
import {drawPlayPath} from 'drawing/paths';
import {drawToken} from 'drawing/pieces';
import {getSymbolScale, projectPoint} from 'drawing/viewport';
import type {EditDrag} from '../gestures/dragging';

/** Draws the shots and automatic moves that a rally stroke has finished so far. */
export function drawFinishedShots({snapshot, drag}: EditDrag): DisplayList {
  const {viewport} = snapshot;
  const scale = getSymbolScale(viewport);
  const play = drag.rally?.play ?? snapshot.play;
  const paths = play.paths.filter(({id}) => !findPath(snapshot.play, id));
  const handles = paths
    .filter(({kind}) => kind === 'shot')
    .flatMap(shot => {
      const center = projectPoint(viewport, getPointOnCurve(shot, 0.5));
      return drawNumberedHandle(play, shot, center, scale, false);
    });
  // This layer lies above the stage, so the players are drawn again over the starts of their paths.
  const hasTokens = paths.length > 0 && snapshot.pausedMoment === null;
  const tokens = (hasTokens ? getPlayers(play) : []).flatMap(player =>
    drawToken(player, projectPoint(viewport, player), scale),
  );
  return [
    ...paths.flatMap(path => drawPlayPath(play, path, viewport, true)),
    ...handles,
    ...tokens,
  ];
}
