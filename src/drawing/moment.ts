import type {Point} from 'domain/geometry';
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
  type Pose,
} from './ball';
import {getCourtColors, type CourtTheme} from './colors';
import {drawCourt} from './court';
import {collapseCrowdedCues} from './cueCrowding';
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

function drawPose(
  pose: Pose | null,
  drawSymbol: (center: Point, scale: number) => DisplayList,
): DisplayList {
  return pose ? fadeShapes(drawSymbol(pose, pose.scale), pose.alpha) : [];
}

/** The shadow lies under `pieces` and the ball above them. */
function drawForeground(
  {ball, pulse}: PlayState,
  pieces: DisplayList,
  viewport: Viewport,
  isMotionReduced: boolean,
): DisplayList {
  if (!ball) {
    return pieces;
  }
  const ballPose = getBallPose(ball, viewport);
  const tailEnd = projectPoint(viewport, ball.tailEnd);
  const effects = [
    ...drawPose(pulse && getPulsePose(pulse, viewport), drawPulse),
    ...drawTail(ballPose, tailEnd, ballPose.scale),
  ];
  return [
    ...drawPose(getShadowPose(ball, viewport), drawBallShadow),
    ...(isMotionReduced ? [] : effects),
    ...pieces,
    ...drawPose(ballPose, drawBall),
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
  const cueLayouts = layOutCues(play, viewport);
  const cues = cueLayouts.map(layout => ({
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
    const cueShapes = cues.flatMap(({id, shapes}) =>
      fadeShapes(shapes, state.cueOpacities[id]),
    );
    backgrounds[state.order] ??= drawBackground({
      status: 'playing',
      activeOrder: state.order,
      selectedId: null,
    });
    // A cue on a move appears where its player is, so its dot would cover their label.
    const pieces = [...cueShapes, ...drawPlayers(state)];
    return {
      background: backgrounds[state.order],
      foreground: drawForeground(state, pieces, viewport, isMotionReduced),
    };
  };

  const drawOverview = (): MomentLayers => {
    const state = getPlayStateAt(timeline, 0);
    const pieces = [
      ...drawPlayers(state),
      ...collapseCrowdedCues(play, cueLayouts, OVERVIEW_FOCUS).flatMap(layout =>
        drawCue(layout),
      ),
    ];
    return {
      background: drawBackground(OVERVIEW_FOCUS),
      foreground: drawForeground(state, pieces, viewport, isMotionReduced),
    };
  };

  return {timeline, drawMoment, drawOverview};
}
