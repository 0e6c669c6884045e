import {getEquipment, getPlayers} from 'domain/play/records';
import type {Play} from 'domain/play/types';
import {
  buildTimeline,
  getPlayStateAt,
  type PlayState,
  type Timeline,
} from 'domain/playback/timeline';
import {
  drawBall,
  drawBallShadow,
  drawPulse,
  drawTail,
  getBallPose,
  getPulsePose,
  getShadowPose,
} from './ball';
import {getCourtColors, type CourtTheme} from './colors';
import {drawCourt} from './court';
import {layOutCues} from './cueLayout';
import {drawCue} from './cues';
import type {DisplayList} from './displayList';
import {getVisiblePaths} from './focus';
import {getRectData} from './pathData';
import {drawPlayPath} from './paths';
import {drawEquipment, drawToken} from './pieces';
import {drawPath, fadeShapes} from './shapes';
import {getSymbolScale, projectPoint, type Viewport} from './viewport';

export interface MomentLayers {
  /** Opaque. The same array is returned throughout a step, so a renderer can cache its bitmap. */
  background: DisplayList;
  foreground: DisplayList;
}

export interface MomentRenderer {
  timeline: Timeline;
  drawMoment: (timeMs: number) => MomentLayers;
}

function drawMotionEffects(
  {ball, pulse}: PlayState,
  viewport: Viewport,
): DisplayList {
  const shapes: DisplayList = [];
  if (pulse) {
    const pose = getPulsePose(pulse, viewport);
    shapes.push(...fadeShapes(drawPulse(pose, pose.scale), pose.alpha));
  }
  if (ball) {
    const pose = getBallPose(ball, viewport);
    const tailEnd = projectPoint(viewport, ball.tailEnd);
    shapes.push(...drawTail(pose, tailEnd, pose.scale));
  }
  return shapes;
}

function drawBallAndShadow({ball}: PlayState, viewport: Viewport): DisplayList {
  if (!ball) {
    return [];
  }
  const pose = getBallPose(ball, viewport);
  const shadow = getShadowPose(ball, viewport);
  return [
    ...fadeShapes(drawBallShadow(shadow, shadow.scale), shadow.alpha),
    ...drawBall(pose, pose.scale),
  ];
}

/** Prepares a normalized `play` for drawing at any time. Reduced motion omits the tail and pulse. */
export function createMomentRenderer(
  play: Play,
  viewport: Viewport,
  theme: CourtTheme,
  {isMotionReduced = false} = {},
): MomentRenderer {
  const timeline = buildTimeline(play);
  const scale = getSymbolScale(viewport);
  const cues = layOutCues(play, viewport).map(layout => ({
    id: layout.cueId,
    shapes: drawCue(layout),
  }));
  const court = [
    drawPath(getRectData({...viewport, x: 0, y: 0}), {
      fill: getCourtColors(play.sport, theme).surround,
    }),
    ...drawCourt(play.sport, viewport, theme),
    ...drawEquipment(getEquipment(play), viewport),
  ];
  const pathShapes = new Map(
    play.paths.map(path => [path, drawPlayPath(play, path, viewport, false)]),
  );
  const backgrounds: DisplayList[] = [];

  const drawBackground = (activeOrder: number): DisplayList => [
    ...court,
    ...getVisiblePaths(play, {
      status: 'playing',
      activeOrder,
      selectedId: null,
    }).flatMap(({path, alpha}) =>
      fadeShapes(pathShapes.get(path) ?? [], alpha),
    ),
  ];

  const drawMoment = (timeMs: number): MomentLayers => {
    const state = getPlayStateAt(timeline, timeMs);
    backgrounds[state.order] ??= drawBackground(state.order);
    return {
      background: backgrounds[state.order],
      foreground: [
        ...getPlayers(play).flatMap(player =>
          drawToken(
            player,
            projectPoint(viewport, state.players[player.id]),
            scale,
          ),
        ),
        ...cues.flatMap(({id, shapes}) =>
          fadeShapes(shapes, state.cueOpacities[id]),
        ),
        ...(isMotionReduced ? [] : drawMotionEffects(state, viewport)),
        ...drawBallAndShadow(state, viewport),
      ],
    };
  };

  return {timeline, drawMoment};
}
