import {interpolatePoint, type Point} from 'domain/geometry';
import {getBall} from 'domain/play/ball';
import {addCue} from 'domain/play/edits';
import {getLastOrder} from 'domain/play/records';
import type {Play} from 'domain/play/types';
import {getActiveOrder} from 'domain/playback/navigation';
import type {Moment} from 'domain/playback/timeline';
import {layOutCues} from 'drawing/cueLayout';
import {fitViewport, projectPoint} from 'drawing/viewport';
import type {BoardCommand} from 'scenes/board/gestures/commands';
import {
  IDLE,
  reduceGesture,
  type GestureEvent,
  type GestureState,
} from 'scenes/board/gestures/gestureReducer';
import {
  getChosenOrder,
  type BoardSnapshot,
  type Tool,
} from 'scenes/board/gestures/snapshot';
import {applyZoom, FIT_ZOOM} from 'scenes/board/gestures/zoom';

/** A tennis surface of this size has 20 dp to the metre. */
export const FITTED_VIEWPORT = fitViewport({width: 320, height: 600});

const EVENTS_PER_SEGMENT = 10;

/** Runs the gesture reducer and carries out its commands, without React. Points are in dp. */
export class BoardSimulator {
  state: GestureState = IDLE;
  tool: Tool = 'player';
  selectedId: string | null = null;
  pausedMoment: Moment | null = null;
  isPlaying = false;
  zoom = FIT_ZOOM;
  readonly pastPlays: Play[] = [];
  readonly commands: BoardCommand[] = [];

  constructor(public play: Play) {}

  get snapshot(): BoardSnapshot {
    const {play, zoom, tool, selectedId, pausedMoment} = this;
    const viewport = applyZoom(FITTED_VIEWPORT, zoom);
    const restingStatus = pausedMoment ? 'paused' : 'stopped';
    return {
      play,
      fittedViewport: FITTED_VIEWPORT,
      zoom,
      viewport,
      cueLayouts: layOutCues(play, viewport),
      focus: {
        status: this.isPlaying ? 'playing' : restingStatus,
        activeOrder: getActiveOrder(play, selectedId, pausedMoment),
        selectedId,
      },
      pausedMoment,
      tool,
    };
  }

  /** Converts surface coordinates to dp. */
  locate(point: Point): Point {
    return projectPoint(applyZoom(FITTED_VIEWPORT, this.zoom), point);
  }

  locateBall(): Point {
    const ball = getBall(this.play, getChosenOrder(this.snapshot));
    if (ball === null) {
      throw new Error('The play has no ball.');
    }
    return this.locate(ball.position);
  }

  getHaptics() {
    return this.commands.flatMap(command =>
      command.type === 'haptic' ? [command.kind] : [],
    );
  }

  send(event: GestureEvent) {
    const {state, commands} = reduceGesture(this.state, event, this.snapshot);
    this.state = state;
    commands.forEach(command => this.runCommand(command));
  }

  /** Puts a finger down at the first point and moves it through the others. */
  press(...points: Point[]) {
    this.send({type: 'down', fingers: [points[0]]});
    this.moveAlong(points);
  }

  moveAlong(points: Point[]) {
    points.slice(1).forEach((point, index) => {
      for (let count = 1; count <= EVENTS_PER_SEGMENT; count++) {
        const fraction = count / EVENTS_PER_SEGMENT;
        const finger = interpolatePoint(points[index], point, fraction);
        this.send({type: 'move', fingers: [finger]});
      }
    });
  }

  drag(...points: Point[]) {
    this.press(...points);
    this.send({type: 'up', fingers: points.slice(-1)});
  }

  tap(point: Point) {
    this.drag(point);
  }

  longPress(...points: Point[]) {
    this.press(points[0]);
    this.send({type: 'longPress'});
    this.moveAlong(points);
    this.send({type: 'up', fingers: points.slice(-1)});
  }

  undo() {
    this.send({type: 'cancel'});
    this.play = this.pastPlays.pop() ?? this.play;
    this.selectedId = null;
    this.pauseAt(this.pausedMoment);
  }

  pauseAt(moment: Moment | null) {
    const lastOrder = getLastOrder(this.play);
    this.isPlaying = false;
    this.pausedMoment =
      moment && lastOrder >= 0
        ? {...moment, order: Math.min(moment.order, lastOrder)}
        : null;
  }

  private commit(play: Play) {
    this.pastPlays.push(this.play);
    this.play = play;
  }

  private runCommand(command: BoardCommand) {
    this.commands.push(command);
    switch (command.type) {
      case 'edit':
        return this.commit(command.play);
      case 'writeCue':
        return this.commit(
          addCue(this.play, {...command.placement, text: 'Split step'}),
        );
      case 'select':
        this.selectedId = command.id;
        return;
      case 'zoom':
        this.zoom = command.zoom;
        return;
      case 'pause':
        return this.pauseAt({order: 0, fraction: 0.5});
      case 'pauseAt':
        return this.pauseAt(command.moment);
    }
  }
}

/** Converts metres from the centre of a tennis net to dp at 1×. */
export function locateMeters(x: number, y: number): Point {
  return {x: 160 + 20 * x, y: 300 + 20 * y};
}

export function offsetBy(point: Point, x: number, y: number): Point {
  return {x: point.x + x, y: point.y + y};
}

export function expectNear(actual: Point, expected: Point) {
  expect(actual.x).toBeCloseTo(expected.x, 0);
  expect(actual.y).toBeCloseTo(expected.y, 0);
}
