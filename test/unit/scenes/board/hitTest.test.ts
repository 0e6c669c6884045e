import {getPointOnCurve} from 'domain/geometry';
import {addMove, addPiece, addShot, straightenPath} from 'domain/play/edits';
import {findDragTarget, findTapTarget} from 'scenes/board/gestures/hitTest';
import {
  addPlayers,
  createEmptyPlay,
  createPoint,
  createRallyPlay,
  createSinglesPlay,
} from '../../../factories/plays';
import {getCue, getShot} from '../../domain/play/support/inspectPlay';
import {BoardSimulator, locateMeters, offsetBy} from './support/BoardSimulator';

function createConeBoard(...xs: number[]) {
  return new BoardSimulator(
    xs.reduce(
      (play, x, index) =>
        addPiece(play, {
          kind: 'cone',
          id: `cone-${index}`,
          position: createPoint(x, 0),
        }),
      createEmptyPlay(),
    ),
  );
}

test.each([1, 4])('a piece is hit within 22 dp at %d×', scale => {
  const board = createConeBoard(0);
  board.zoom = {scale, x: (1 - scale) / 2, y: (1 - scale) / 2};
  const center = board.locate(board.play.pieces[0]);
  expect(findTapTarget(board.snapshot, offsetBy(center, 21, 0))).not.toBeNull();
  expect(findTapTarget(board.snapshot, offsetBy(center, 23, 0))).toBeNull();
});

describe('a stroke', () => {
  const players = addPlayers(createEmptyPlay(), {a: [0, 12]});
  const start = players.pendingFeed ?? {x: 0, y: 0};
  const shot = addShot(players, {id: 'shot', end: {x: start.x, y: 0.1}});
  const board = new BoardSimulator(straightenPath(shot, 'shot'));
  const point = board.locate({x: start.x, y: 0.7});

  test('is hit within 12 dp', () => {
    const {snapshot} = board;
    expect(findTapTarget(snapshot, offsetBy(point, 11, 0))?.id).toBe('shot');
    expect(findTapTarget(snapshot, offsetBy(point, 13, 0))).toBeNull();
  });

  test('cannot be dragged', () => {
    expect(findDragTarget(board.snapshot, point)).toBeNull();
  });
});

test('the nearest target wins', () => {
  const {snapshot} = createConeBoard(0, 1);
  expect(findTapTarget(snapshot, locateMeters(0.4, 0))?.id).toBe('cone-0');
});

test('the selection wins over a nearer target', () => {
  const board = createConeBoard(0, 1);
  board.selectedId = 'cone-1';
  expect(findTapTarget(board.snapshot, locateMeters(0, 0))?.id).toBe('cone-1');
});

test('a tie goes to a player’s latest position', () => {
  const playerId = 'player-b';
  const away = addMove(createSinglesPlay(), {
    playerId,
    end: createPoint(3, -6),
  });
  const back = addMove(away, {
    playerId,
    id: 'return',
    end: createPoint(-3.2, -12.8),
  });
  const {snapshot} = new BoardSimulator(back);
  expect(findDragTarget(snapshot, locateMeters(-3.2, -12.8))?.id).toBe(
    'return',
  );
});

test('a player who has run to a cone wins over it', () => {
  const position = createPoint(3, -6);
  const play = addMove(
    addPiece(createSinglesPlay(), {kind: 'cone', position}),
    {
      playerId: 'player-b',
      id: 'run',
      end: createPoint(3.3, -6),
    },
  );
  const {snapshot} = new BoardSimulator(play);
  expect(findDragTarget(snapshot, locateMeters(3, -6))?.id).toBe('run');
});

test('a cue is hit on its label', () => {
  const {snapshot} = new BoardSimulator(createRallyPlay());
  const {cueId, box} = snapshot.cueLayouts[0];
  const center = offsetBy(box, box.width / 2, box.height / 2);
  expect(findTapTarget(snapshot, center)?.id).toBe(cueId);
});

describe('while paused', () => {
  const board = new BoardSimulator(createRallyPlay());
  board.pauseAt({order: 0, fraction: 0.1});

  test('a later shot is not hit', () => {
    const point = getPointOnCurve(getShot(board.play, 'shot-2'), 0.6);
    expect(findTapTarget(board.snapshot, board.locate(point))).toBeNull();
  });

  test('a cue that has not appeared is not hit', () => {
    const dot = board.locate(getCue(board.play, 'cue-2'));
    expect(findTapTarget(board.snapshot, dot)).toBeNull();
  });
});
