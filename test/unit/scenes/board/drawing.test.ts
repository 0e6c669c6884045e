import {getDistance} from 'domain/geometry';
import {addPiece, addShot} from 'domain/play/edits';
import {getShots} from 'domain/play/records';
import type {Play} from 'domain/play/types';
import {
  createLargestPlay,
  createPoint,
  createRallyPlay,
  createSinglesPlay,
} from '../../../factories/plays';
import {getMove, getPiece} from '../../domain/play/support/inspectPlay';
import {
  BoardSimulator,
  expectNear,
  locateMeters,
  offsetBy,
} from './support/BoardSimulator';

const PLAYER_A = locateMeters(0.9, 12.6);
const PLAYER_B = locateMeters(-3.2, -12.8);
const FAR = locateMeters(3, -10);
const NEAR = locateMeters(-3, 9);

function addEquipment(kind: 'basket' | 'target', x: number, y: number): Play {
  const position = createPoint(x, y);
  return addPiece(createSinglesPlay(), {kind, id: kind, position});
}

function getShotEnds(board: BoardSimulator) {
  return getShots(board.play).map(shot => board.locate(shot.end));
}

describe('a drag from the ball', () => {
  test('draws a shot to the finger', () => {
    const board = new BoardSimulator(createSinglesPlay());
    board.drag(board.locateBall(), FAR);
    expectNear(getShotEnds(board)[0], FAR);
  });

  test('draws nothing under 20 dp', () => {
    const board = new BoardSimulator(createSinglesPlay());
    board.drag(board.locateBall(), offsetBy(board.locateBall(), 0, -19));
    expect(board.commands).toEqual([]);
  });

  test('draws a shot when only its end event has moved', () => {
    const board = new BoardSimulator(createSinglesPlay());
    board.press(board.locateBall());
    board.send({type: 'up', fingers: [FAR]});
    expectNear(getShotEnds(board)[0], FAR);
  });

  test('still draws a shot after the finger has rested', () => {
    const board = new BoardSimulator(createRallyPlay());
    board.longPress(board.locateBall(), NEAR);
    expect(getShots(board.play)).toHaveLength(4);
  });

  test('snaps to the centre of a target, with one haptic', () => {
    const board = new BoardSimulator(addEquipment('target', 3, -10));
    board.drag(board.locateBall(), offsetBy(FAR, 9, 9), offsetBy(FAR, 6, 6));
    expectNear(getShotEnds(board)[0], FAR);
    expect(board.getHaptics()).toEqual(['snap']);
  });

  test('snaps beside the receiver, so that both stay visible', () => {
    const board = new BoardSimulator(createSinglesPlay());
    board.drag(board.locateBall(), PLAYER_B);
    expect(getDistance(getShotEnds(board)[0], PLAYER_B)).toBeGreaterThan(20);
  });

  test('while paused, inserts the shot after that step and pauses at its end', () => {
    const board = new BoardSimulator(createRallyPlay());
    board.pauseAt({order: 0, fraction: 1});
    board.drag(board.locateBall(), NEAR);
    expectNear(getShotEnds(board)[1], NEAR);
    expect(board.pausedMoment).toEqual({order: 1, fraction: 1});
  });

  test('at the path limit reports it once and changes nothing', () => {
    const board = new BoardSimulator({
      ...createLargestPlay(),
      pieces: createLargestPlay().pieces.filter(({kind}) => kind !== 'cue'),
    });
    board.drag(board.locateBall(), FAR, NEAR);
    expect(board.commands.map(({type}) => type)).toEqual(['reportLimit']);
  });
});

describe('a stroke that crosses the net and back', () => {
  test('ends each shot at the point farthest from the net', () => {
    const board = new BoardSimulator(createSinglesPlay());
    board.drag(board.locateBall(), FAR, NEAR, locateMeters(2, -7));
    const ends = getShotEnds(board);
    expect(ends).toHaveLength(3);
    expectNear(ends[0], FAR);
    expectNear(ends[1], NEAR);
  });

  test('is one edit, with a haptic for each split', () => {
    const board = new BoardSimulator(createSinglesPlay());
    board.drag(board.locateBall(), FAR, NEAR, FAR);
    expect(board.pastPlays).toHaveLength(1);
    expect(board.getHaptics()).toEqual(['drop', 'drop']);
  });

  test('draws a rally that ends where it began', () => {
    const board = new BoardSimulator(createSinglesPlay());
    board.drag(board.locateBall(), FAR, board.locateBall());
    expect(getShots(board.play)).toHaveLength(2);
  });

  test('is not split by an overshoot that is corrected on one side', () => {
    const board = new BoardSimulator(createSinglesPlay());
    board.drag(board.locateBall(), FAR, locateMeters(3, -2));
    expect(getShotEnds(board)).toHaveLength(1);
    expectNear(getShotEnds(board)[0], locateMeters(3, -2));
  });

  test('is not split by a finger that wavers on the net', () => {
    const board = new BoardSimulator(createSinglesPlay());
    const waver = [-0.3, 0.3, -0.3, 0.3].map(y => locateMeters(2, y));
    board.drag(board.locateBall(), ...waver, FAR);
    expect(getShots(board.play)).toHaveLength(1);
  });

  test('keeps the shots that fit within the path limit', () => {
    const board = new BoardSimulator(createSinglesPlay());
    const zigzag = Array.from({length: 40}, (_, index) =>
      index % 2 === 0 ? FAR : NEAR,
    );
    board.drag(board.locateBall(), ...zigzag);
    expect(board.play.paths).toHaveLength(30);
  });
});

describe('a drag from a holder', () => {
  test('is their move on their own side', () => {
    const board = new BoardSimulator(createSinglesPlay());
    board.drag(PLAYER_A, NEAR);
    expectNear(board.locate(getMove(board.play, 'player-a', 0).end), NEAR);
  });

  test('is a shot once it crosses the net', () => {
    const board = new BoardSimulator(createSinglesPlay());
    board.drag(PLAYER_A, FAR);
    expect(board.play.paths.map(({kind}) => kind)).toEqual(['shot']);
  });

  test('continues the rally from a shot that ended on them', () => {
    const board = new BoardSimulator(createSinglesPlay());
    board.drag(board.locateBall(), PLAYER_B);
    const [firstEnd] = getShotEnds(board);
    board.drag(PLAYER_B, NEAR);
    expect(getShotEnds(board)).toHaveLength(2);
    expect(getShotEnds(board)[0]).toEqual(firstEnd);
  });
});

describe('a drag from a basket', () => {
  const basket = locateMeters(3, -6);

  test('feeds a new ball each time it crosses the net', () => {
    const board = new BoardSimulator(addEquipment('basket', 3, -6));
    board.drag(basket, NEAR);
    board.drag(basket, locateMeters(3, 8));
    expect(getShots(board.play).map(shot => shot.isFeed)).toEqual([true, true]);
  });

  test('moves the basket on its own side', () => {
    const board = new BoardSimulator(addEquipment('basket', 3, -6));
    board.drag(basket, FAR);
    expectNear(board.locate(getPiece(board.play, 'basket')), FAR);
  });
});

describe('a drag from another player', () => {
  const served = addShot(createSinglesPlay(), {end: createPoint(3, -10)});
  const marker = locateMeters(-2, -6);

  test('draws their move in the active step', () => {
    const board = new BoardSimulator(served);
    board.drag(PLAYER_B, marker);
    expectNear(board.locate(getMove(board.play, 'player-b', 0).end), marker);
  });

  test('re-aims that move when it starts on their marker', () => {
    const board = new BoardSimulator(served);
    board.drag(PLAYER_B, marker);
    board.drag(marker, locateMeters(-4, -3));
    expect(board.play.paths).toHaveLength(2);
    expectNear(board.locate(board.play.paths[1].end), locateMeters(-4, -3));
  });

  test('starts a new footwork step from their marker before any shot', () => {
    const board = new BoardSimulator(createSinglesPlay());
    board.drag(PLAYER_B, marker);
    board.drag(marker, FAR);
    expect(board.play.paths.map(({order}) => order)).toEqual([0, 1]);
  });

  test('draws in the selected step and keeps the selection', () => {
    const board = new BoardSimulator(createRallyPlay());
    board.selectedId = 'shot-1';
    board.drag(PLAYER_A, locateMeters(3, 8));
    expect(getMove(board.play, 'player-a', 0)).toBeDefined();
    expect(board.selectedId).toBe('shot-1');
  });
});
