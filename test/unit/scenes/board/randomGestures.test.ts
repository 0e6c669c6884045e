import fc from 'fast-check';
import {SPORTS} from 'domain/court';
import type {Point} from 'domain/geometry';
import {addPiece, clearPlay} from 'domain/play/edits';
import {normalizePlay} from 'domain/play/normalizePlay';
import {playSchema} from 'domain/play/schema';
import {
  describeDraft,
  MAX_DRAFT_SEGMENT_COUNT,
} from 'scenes/board/draft/describeDraft';
import {TOOLS} from 'scenes/board/gestures/snapshot';
import {getPointTargets} from 'scenes/board/gestures/targets';
import {
  addPlayers,
  createEmptyPlay,
  createRallyPlay,
} from '../../../factories/plays';
import {BoardSimulator, expectNear, offsetBy} from './support/BoardSimulator';

const pointArbitrary = fc.record({
  x: fc.integer({min: -30, max: 350}),
  y: fc.integer({min: -30, max: 630}),
});

const actionArbitrary = fc.record({
  kind: fc.constantFrom(
    ...(['drag', 'drag', 'drag', 'tap', 'tap', 'longPress'] as const),
    ...(['press', 'move', 'up', 'secondFinger', 'cancel'] as const),
    ...(['undo', 'pause', 'play', 'stop', 'tool'] as const),
  ),
  /** Most touches start on a target, since few random points would hit one. */
  targetIndex: fc.option(fc.nat(), {freq: 4}),
  points: fc.array(pointArbitrary, {minLength: 2, maxLength: 4}),
  index: fc.nat(),
});

type Action = typeof actionArbitrary extends fc.Arbitrary<infer T> ? T : never;

const playArbitrary = fc.oneof(
  fc.constant(createRallyPlay()),
  fc.constantFrom(...SPORTS).map(sport =>
    addPlayers(createEmptyPlay({sport, format: 'doubles'}), {
      a: [2, 6],
      b: [-2, -6],
    }),
  ),
);

function getOrigin(board: BoardSimulator, action: Action): Point {
  const targets = getPointTargets(board.snapshot);
  return action.targetIndex === null || targets.length === 0
    ? action.points[0]
    : targets[action.targetIndex % targets.length].anchor;
}

function runAction(board: BoardSimulator, action: Action) {
  const {kind, points, index} = action;
  const stroke = [getOrigin(board, action), ...points.slice(1)];
  switch (kind) {
    case 'drag':
    case 'longPress':
    case 'press':
      return board[kind](...stroke);
    case 'tap':
      return board.tap(stroke[0]);
    case 'move':
    case 'up':
      return board.send({
        type: kind,
        fingers: points.slice(0, 1 + (index % 2)),
      });
    case 'secondFinger':
      board.send({type: 'down', fingers: points});
      return board.send({type: 'move', fingers: stroke});
    case 'cancel':
      return board.send({type: 'cancel'});
    case 'undo':
      return board.undo();
    case 'pause':
      return board.pauseAt({order: index % 5, fraction: (index % 11) / 10});
    case 'stop':
      return board.pauseAt(null);
    case 'play':
      board.pauseAt(null);
      board.isPlaying = board.play.paths.length > 0;
      return;
    case 'tool':
      board.tool = TOOLS[index % TOOLS.length];
  }
}

function expectInvariants({play, zoom, state}: BoardSimulator) {
  expect(normalizePlay(playSchema.parse(play))).toEqual(play);
  expect(zoom.scale).toBeGreaterThanOrEqual(1);
  expect(zoom.scale).toBeLessThanOrEqual(4);
  if ('edit' in state) {
    const {segments} = describeDraft(state.edit);
    expect(segments.length).toBeLessThanOrEqual(MAX_DRAFT_SEGMENT_COUNT);
    expect(
      segments.every(({x, y, angle}) => Number.isFinite(x + y + angle)),
    ).toBe(true);
  }
}

/** Replaces the play, so that nothing else is under the finger, and leaves the gesture state alone. */
function expectWorkingDrag(board: BoardSimulator) {
  const position = {x: 0.5, y: 0.5};
  board.play = addPiece(clearPlay(board.play), {kind: 'cone', position});
  board.pauseAt(null);
  // An unfinished pinch still has to hand over its zoom, which moves the cone on screen.
  board.zoom = 'zoom' in board.state ? board.state.zoom : board.zoom;
  const origin = board.locate(position);
  board.drag(origin, offsetBy(origin, 40, 40));
  expectNear(board.locate(board.play.pieces[0]), offsetBy(origin, 40, 40));
}

test('random gestures keep the play valid and end with a working drag', () => {
  fc.assert(
    fc.property(
      playArbitrary,
      fc.array(actionArbitrary, {minLength: 10, maxLength: 40, size: 'max'}),
      (play, actions) => {
        const board = new BoardSimulator(play);
        for (const action of actions) {
          runAction(board, action);
          expectInvariants(board);
        }
        expectWorkingDrag(board);
      },
    ),
    {numRuns: 60},
  );
});
