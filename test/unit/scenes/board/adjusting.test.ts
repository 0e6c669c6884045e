import {getPointOnCurve, interpolatePoint} from 'domain/geometry';
import {addPiece, addShot} from 'domain/play/edits';
import {getPathPointAt} from 'domain/play/pathProgress';
import {
  addPlayers,
  createEmptyPlay,
  createPoint,
  createRallyPlay,
  createSinglesPlay,
} from '../../../factories/plays';
import {
  getBouncePoint,
  getCue,
  getMove,
  getPiece,
  getShot,
} from '../../domain/play/support/inspectPlay';
import {
  BoardSimulator,
  expectNear,
  locateMeters,
  offsetBy,
} from './support/BoardSimulator';

const PLAYER_B = locateMeters(-3.2, -12.8);
const FAR = locateMeters(2, -9);

function createRallyBoard(selectedId: string | null = null) {
  const board = new BoardSimulator(createRallyPlay());
  board.selectedId = selectedId;
  return board;
}

function locateHandle(board: BoardSimulator, shotId: string) {
  return board.locate(getPointOnCurve(getShot(board.play, shotId), 0.5));
}

describe('pieces', () => {
  test('a drag moves a selected player’s start', () => {
    const board = new BoardSimulator(createSinglesPlay());
    board.tap(PLAYER_B);
    board.drag(PLAYER_B, FAR);
    expectNear(board.locate(getPiece(board.play, 'player-b')), FAR);
  });

  test('a drag after a long press moves a player’s start', () => {
    const board = new BoardSimulator(createSinglesPlay());
    board.longPress(PLAYER_B, FAR);
    expectNear(board.locate(getPiece(board.play, 'player-b')), FAR);
  });

  test('a cone keeps its offset from the finger', () => {
    const position = createPoint(0, 5);
    const board = new BoardSimulator(
      addPiece(createEmptyPlay(), {kind: 'cone', id: 'cone', position}),
    );
    board.drag(offsetBy(locateMeters(0, 5), 12, 0), offsetBy(FAR, 12, 0));
    expectNear(board.locate(getPiece(board.play, 'cone')), FAR);
  });
});

describe('paths', () => {
  test('the curve stays under a dragged midpoint handle', () => {
    const board = createRallyBoard();
    board.drag(locateHandle(board, 'shot-3'), locateMeters(6, 1));
    expectNear(locateHandle(board, 'shot-3'), locateMeters(6, 1));
  });

  test('a handle within 8 dp of the chord snaps to straight', () => {
    const board = createRallyBoard();
    const {start, end} = getShot(board.play, 'shot-1');
    const chordMidpoint = board.locate(interpolatePoint(start, end, 0.5));
    board.drag(locateHandle(board, 'shot-1'), offsetBy(chordMidpoint, 7, 0));
    expectNear(locateHandle(board, 'shot-1'), chordMidpoint);
    expect(board.getHaptics()).toEqual(['snap']);
  });

  test('a selected shot’s end takes the next shot’s start with it', () => {
    const board = createRallyBoard('shot-1');
    board.drag(board.locate(getShot(board.play, 'shot-1').end), FAR);
    expectNear(board.locate(getShot(board.play, 'shot-2').start), FAR);
  });

  test('a selected shot’s bounce mark slides along the curve', () => {
    const board = createRallyBoard('shot-1');
    const shot = getShot(board.play, 'shot-1');
    board.drag(
      board.locate(getBouncePoint(shot)),
      board.locate(getPointOnCurve(shot, 0.9)),
    );
    expect(getShot(board.play, 'shot-1').bounceFraction).toBeCloseTo(0.9);
  });

  test('an earlier marker moves the end of its own move', () => {
    const board = createRallyBoard();
    const marker = board.locate(getMove(board.play, 'player-a', 1).end);
    board.drag(marker, offsetBy(marker, 30, 0));
    expectNear(
      board.locate(getMove(board.play, 'player-a', 1).end),
      offsetBy(marker, 30, 0),
    );
  });

  test('a selected padel shot’s rebound can be moved', () => {
    const players = addPlayers(createEmptyPlay({sport: 'padel'}), {a: [2, 6]});
    const board = new BoardSimulator(
      addShot(players, {id: 'lob', end: {x: 0.5, y: 0}}),
    );
    board.selectedId = 'lob';
    const locateRebound = () =>
      board.locate(getShot(board.play, 'lob').reboundEnd ?? {x: 0, y: 0});
    board.drag(locateRebound(), FAR);
    expectNear(locateRebound(), FAR);
  });
});

describe('a pinned cue', () => {
  function dragCueNearShot(gapDp: number) {
    const board = createRallyBoard();
    const point = getPathPointAt(getShot(board.play, 'shot-3'), 0.65);
    board.drag(
      board.locate(getCue(board.play, 'cue-2')),
      offsetBy(board.locate(point), gapDp, 0),
    );
    return getCue(board.play, 'cue-2');
  }

  test('slides along its path', () => {
    const cue = dragCueNearShot(20);
    expect(cue.pathId).toBe('shot-3');
    expect(cue.timing?.fraction).toBeCloseTo(0.65, 1);
  });

  test('is unpinned when pulled more than 32 dp away', () => {
    expect(dragCueNearShot(40).pathId).toBeNull();
  });
});
