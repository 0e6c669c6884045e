import {getPointOnCurve} from 'domain/geometry';
import {getCues, getPlayers} from 'domain/play/records';
import {PENDING_FEED_ID, type Tool} from 'scenes/board/gestures/snapshot';
import {
  createEmptyPlay,
  createLargestPlay,
  createRallyPlay,
  createSinglesPlay,
} from '../../../factories/plays';
import {getCue, getMove, getShot} from '../../domain/play/support/inspectPlay';
import {
  BoardSimulator,
  expectNear,
  locateMeters,
} from './support/BoardSimulator';

const EMPTY_POINT = locateMeters(6, 10);

function createRallyBoard(tool: Tool) {
  const board = new BoardSimulator(createRallyPlay());
  board.tool = tool;
  const stroke = board.locate(
    getPointOnCurve(getShot(board.play, 'shot-2'), 0.65),
  );
  return {board, stroke, getNewCue: () => getCues(board.play)[2]};
}

test.each(['player', 'cone', 'target', 'basket'] as const)(
  'a tap on empty court drops a %s with a haptic',
  tool => {
    const board = new BoardSimulator(createEmptyPlay());
    board.tool = tool;
    board.tap(EMPTY_POINT);
    expect(board.play.pieces.map(({kind}) => kind)).toEqual([tool]);
    expectNear(board.locate(board.play.pieces[0]), EMPTY_POINT);
    expect(board.getHaptics()).toEqual(['drop']);
  },
);

test('a tap outside the surface drops nothing', () => {
  const board = new BoardSimulator(createEmptyPlay());
  board.tap({x: 340, y: 100});
  expect(board.commands).toEqual([]);
});

test('a slow tap on empty court still drops', () => {
  const board = new BoardSimulator(createEmptyPlay());
  board.longPress(EMPTY_POINT);
  expect(getPlayers(board.play)).toHaveLength(1);
});

test('a tap on empty court only clears a selection', () => {
  const {board} = createRallyBoard('cone');
  board.selectedId = 'shot-1';
  board.tap(EMPTY_POINT);
  expect(board.commands).toEqual([{type: 'select', id: null}]);
});

test('a tap past a limit reports it and changes nothing', () => {
  const board = new BoardSimulator(createSinglesPlay());
  board.tap(EMPTY_POINT);
  expect(board.commands).toMatchObject([{error: {limit: 'players'}}]);
});

test('a tap on a stroke selects its path', () => {
  const {board, stroke} = createRallyBoard('player');
  board.tap(stroke);
  expect(board.selectedId).toBe('shot-2');
});

describe('with the Cue tool', () => {
  test('a tap on a shot pins a cue to that point', () => {
    const {board, stroke, getNewCue} = createRallyBoard('cue');
    board.tap(stroke);
    expect(getNewCue().pathId).toBe('shot-2');
    expectNear(board.locate(getNewCue()), stroke);
  });

  test('a tap while paused places a cue at that moment', () => {
    const {board, stroke, getNewCue} = createRallyBoard('cue');
    board.pauseAt({order: 1, fraction: 0.25});
    board.tap(stroke);
    expect(getNewCue()).toMatchObject({
      pathId: null,
      timing: {order: 1, fraction: 0.25},
    });
  });

  test('a tap elsewhere places a cue that is always visible', () => {
    const {board, getNewCue} = createRallyBoard('cue');
    board.tap(EMPTY_POINT);
    expect(getNewCue().timing).toBeNull();
  });

  test('a tap on a cue selects it', () => {
    const {board} = createRallyBoard('cue');
    board.tap(board.locate(getCue(board.play, 'cue-1')));
    expect(board.selectedId).toBe('cue-1');
  });

  test('a long press selects and places nothing', () => {
    const {board, stroke} = createRallyBoard('cue');
    board.longPress(stroke);
    expect(board.selectedId).toBe('shot-2');
    expect(board.pastPlays).toEqual([]);
  });

  test('the limit is reported before any text is typed', () => {
    const play = createLargestPlay();
    const pieces = play.pieces.map(piece => ({...piece, x: 0, y: 0}));
    const board = new BoardSimulator({...play, pieces});
    board.tool = 'cue';
    board.tap({x: 318, y: 598});
    expect(board.commands).toMatchObject([{error: {limit: 'cues'}}]);
  });
});

describe('with the Feed tool', () => {
  test('a tap on a player’s marker gives them a new ball', () => {
    const {board} = createRallyBoard('feed');
    board.tap(board.locate(getMove(board.play, 'player-a', 2).end));
    expect(board.play.pendingFeed?.pieceId).toBe('player-a');
  });

  test('a tap on empty court leaves a ball that can be selected', () => {
    const {board} = createRallyBoard('feed');
    board.tap(EMPTY_POINT);
    board.tool = 'player';
    board.tap(EMPTY_POINT);
    expect(board.selectedId).toBe(PENDING_FEED_ID);
  });
});
