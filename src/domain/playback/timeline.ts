import {clamp, type Point} from '../geometry';
import {getPathPointAt} from '../play/pathProgress';
import {getRestingPoint} from '../play/positions';
import {getCues, getPlayers} from '../play/records';
import {getSteps, type Step} from '../play/steps';
import type {CueTiming, Play} from '../play/types';
import {
  createRestingBall,
  getFlyingBall,
  getPulse,
  type Ball,
  type Pulse,
} from './ballFlight';
import {getCueOpacity, getCueWindow, type CueWindow} from './cueWindow';
import {getStepEndMs} from './stepEnd';

/** A time in a play that survives edits to other steps. */
export type Moment = CueTiming;

export interface TimelineStep extends Step {
  /** By player id: where each player stands when the step begins. */
  startPositions: Record<string, Point>;
  /** Where the ball lies during a step without a shot; null in a play without shots. */
  idleBallPosition: Point | null;
}

export interface TimelineCue {
  id: string;
  window: CueWindow | null;
}

/** Plain data, so that it can be copied to the UI thread. */
export interface Timeline {
  durationMs: number;
  steps: TimelineStep[];
  startPositions: Record<string, Point>;
  cues: TimelineCue[];
}

export interface PlayState {
  /** The step under the playhead; at a boundary, the step that just ended. */
  order: number;
  /** By player id. */
  players: Record<string, Point>;
  ball: Ball | null;
  pulse: Pulse | null;
  /** By cue id, from 0 to 1. */
  cueOpacities: Record<string, number>;
}

/** `play` must be normalized. */
export function buildTimeline(play: Play): Timeline {
  const playSteps = getSteps(play);
  const startPositions = Object.fromEntries(
    getPlayers(play).map(({id, x, y}) => [id, {x, y}]),
  );

  let positions = startPositions;
  let ballPosition = playSteps.find(step => step.shot)?.shot?.start ?? null;
  let durationMs = 0;
  const steps: TimelineStep[] = [];
  for (const step of playSteps) {
    steps.push({
      ...step,
      startPositions: positions,
      idleBallPosition: ballPosition,
    });
    for (const move of step.moves) {
      positions = {...positions, [move.fromPieceId]: move.end};
    }
    if (step.shot) {
      ballPosition = getRestingPoint(step.shot);
    }
    durationMs += step.durationMs;
  }

  const cues = getCues(play).map(cue => ({
    id: cue.id,
    window: getCueWindow(play, playSteps, cue),
  }));
  return {durationMs, steps, startPositions, cues};
}

/** At a step boundary, returns the end of the step that just ended. */
export function getMomentAt(timeline: Timeline, timeMs: number): Moment {
  'worklet';
  const {steps} = timeline;
  if (steps.length === 0) {
    return {order: 0, fraction: 0};
  }
  let order = 0;
  while (order < steps.length - 1 && timeMs > getStepEndMs(steps[order])) {
    order += 1;
  }
  const {startMs, durationMs} = steps[order];
  return {order, fraction: clamp((timeMs - startMs) / durationMs, 0, 1)};
}

/** A `moment` past the last step gives the end of the play. */
export function getTimeAtMoment(timeline: Timeline, moment: Moment): number {
  if (moment.order >= timeline.steps.length) {
    return timeline.durationMs;
  }
  const {startMs, durationMs} = timeline.steps[moment.order];
  return startMs + moment.fraction * durationMs;
}

/** The one source of motion for the board, the live link and exports. */
export function getPlayStateAt(timeline: Timeline, timeMs: number): PlayState {
  'worklet';
  const playTimeMs = clamp(timeMs, 0, timeline.durationMs);
  const {order, fraction} = getMomentAt(timeline, playTimeMs);
  const cueOpacities = Object.fromEntries(
    timeline.cues.map(cue => [cue.id, getCueOpacity(cue.window, playTimeMs)]),
  );
  if (timeline.steps.length === 0) {
    const players = timeline.startPositions;
    return {order, players, ball: null, pulse: null, cueOpacities};
  }

  const {shot, moves, startPositions, idleBallPosition} = timeline.steps[order];
  const players = {...startPositions};
  for (const move of moves) {
    const moveFraction =
      (fraction * timeline.steps[order].durationMs) / move.durationMs;
    players[move.fromPieceId] = getPathPointAt(move, Math.min(1, moveFraction));
  }
  const idleBall = idleBallPosition && createRestingBall(idleBallPosition);
  return {
    order,
    players,
    ball: shot ? getFlyingBall(shot, fraction) : idleBall,
    pulse: shot && getPulse(shot, fraction),
    cueOpacities,
  };
}
