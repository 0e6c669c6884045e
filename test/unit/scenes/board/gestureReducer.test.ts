import {unprojectPoint} from 'drawing/viewport';
import {FIT_ZOOM} from 'scenes/board/gestures/zoom';
import {createRallyPlay, createSinglesPlay} from '../../../factories/plays';
import {
  BoardSimulator,
  expectNear,
  locateMeters,
  offsetBy,
} from './support/BoardSimulator';

const FOCAL_POINT = {x: 120, y: 400};
const FAR = locateMeters(3, -10);

function getFingers(scale: number) {
  return [-40, 40].map(gap => offsetBy(FOCAL_POINT, 0, gap * scale));
}

/** Leaves both fingers down. */
function createPinchedBoard(scale: number) {
  const board = new BoardSimulator(createSinglesPlay());
  board.tool = 'cone';
  board.send({type: 'down', fingers: getFingers(1).slice(0, 1)});
  board.send({type: 'down', fingers: getFingers(1)});
  board.send({type: 'move', fingers: getFingers(scale)});
  return board;
}

function createZoomedBoard(scale: number) {
  const board = createPinchedBoard(scale);
  board.send({type: 'up', fingers: getFingers(scale)});
  return board;
}

describe('a pinch', () => {
  test('zooms about its focal point', () => {
    const {viewport} = new BoardSimulator(createSinglesPlay()).snapshot;
    const board = createZoomedBoard(2);
    expect(board.zoom.scale).toBe(2);
    expectNear(
      board.locate(unprojectPoint(viewport, FOCAL_POINT)),
      FOCAL_POINT,
    );
  });

  test('stops at 4×', () => {
    expect(createZoomedBoard(6).zoom.scale).toBe(4);
  });

  test('stops at the fitted court', () => {
    expect(createZoomedBoard(0.5).zoom).toEqual(FIT_ZOOM);
  });

  test('ignores the remaining finger until it lifts', () => {
    const board = createZoomedBoard(2);
    const {zoom} = board;
    board.moveAlong([getFingers(2)[0], FAR]);
    board.send({type: 'up', fingers: [FAR]});
    expect(board.commands).toEqual([{type: 'zoom', zoom}]);
  });

  test('keeps its zoom when it is cancelled', () => {
    const board = createPinchedBoard(2);
    board.send({type: 'cancel'});
    expect(board.zoom.scale).toBe(2);
  });

  test('that never ends does not block the next drag', () => {
    const board = createPinchedBoard(1);
    board.drag(board.locateBall(), FAR);
    expect(board.play.paths).toHaveLength(1);
  });
});

describe('a drag on empty court', () => {
  test('pans while zoomed in', () => {
    const board = createZoomedBoard(2);
    const point = unprojectPoint(board.snapshot.viewport, FOCAL_POINT);
    board.drag(FOCAL_POINT, offsetBy(FOCAL_POINT, 30, 50));
    expectNear(board.locate(point), offsetBy(FOCAL_POINT, 30, 50));
  });

  test('cannot pan the court off the screen', () => {
    const board = createZoomedBoard(2);
    board.drag(FOCAL_POINT, offsetBy(FOCAL_POINT, 900, 900));
    expect(board.zoom).toEqual({scale: 2, x: 0, y: 0});
  });

  test('does nothing at 1×', () => {
    const board = new BoardSimulator(createSinglesPlay());
    board.drag(FOCAL_POINT, FAR);
    expect(board.commands).toEqual([]);
  });
});

describe('a draft is discarded', () => {
  test('by a second finger', () => {
    const board = new BoardSimulator(createSinglesPlay());
    board.press(board.locateBall(), FAR);
    board.send({type: 'down', fingers: [FAR, FOCAL_POINT]});
    board.send({type: 'up', fingers: [FAR, FOCAL_POINT]});
    board.send({type: 'up', fingers: [FAR]});
    expect(board.pastPlays).toEqual([]);
  });

  test('by a cancellation', () => {
    const board = new BoardSimulator(createSinglesPlay());
    board.press(board.locateBall(), FAR);
    board.send({type: 'cancel'});
    board.send({type: 'up', fingers: [FAR]});
    expect(board.pastPlays).toEqual([]);
  });
});

test('a tap during playback only pauses it', () => {
  const board = new BoardSimulator(createRallyPlay());
  board.tool = 'cone';
  board.isPlaying = true;
  board.tap(locateMeters(6, 10));
  expect(board.commands).toEqual([{type: 'pause'}]);
});
