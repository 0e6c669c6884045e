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
import {getVisiblePaths, type Focus} from './focus';
import {drawHandles, getPathHandles} from './handles';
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
  /** Draws the stopped play: numbered paths and all cues, with the pieces at their start. */
  drawOverview: () => MomentLayers;
}

/** A long play shows its first three steps at full strength. */
const OVERVIEW_FOCUS: Focus = {
  status: 'stopped',
  activeOrder: 1,
  selectedId: null,
};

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
  const backgrounds: DisplayList[] = [];

  const drawBackground = (focus: Focus): DisplayList => [
    ...court,
    ...getVisiblePaths(play, focus).flatMap(({path, alpha}) =>
      fadeShapes(
        drawPlayPath(play, path, viewport, focus.status === 'stopped'),
        alpha,
      ),
    ),
    ...drawHandles(play, getPathHandles(play, viewport, focus), viewport, null),
  ];

  const drawPlayers = ({players}: PlayState): DisplayList =>
    getPlayers(play).flatMap(player =>
      drawToken(player, projectPoint(viewport, players[player.id]), scale),
    );

  const drawMoment = (timeMs: number): MomentLayers => {
    const state = getPlayStateAt(timeline, timeMs);
    backgrounds[state.order] ??= drawBackground({
      status: 'playing',
      activeOrder: state.order,
      selectedId: null,
    });
    return {
      background: backgrounds[state.order],
      foreground: [
        ...drawPlayers(state),
        ...cues.flatMap(({id, shapes}) =>
          fadeShapes(shapes, state.cueOpacities[id]),
        ),
        ...(isMotionReduced ? [] : drawMotionEffects(state, viewport)),
        ...drawBallAndShadow(state, viewport),
      ],
    };
  };

  const drawOverview = (): MomentLayers => {
    const state = getPlayStateAt(timeline, 0);
    return {
      background: drawBackground(OVERVIEW_FOCUS),
      foreground: [
        ...drawPlayers(state),
        ...cues.flatMap(({shapes}) => shapes),
        ...drawBallAndShadow(state, viewport),
      ],
    };
  };

  return {timeline, drawMoment, drawOverview};
}
