import {getDistance, getPointOnCurve, type Point} from 'domain/geometry';
import {addShot} from 'domain/play/edits';
import {describeDraft} from 'scenes/board/draft/describeDraft';
import {
  createPoint,
  createRallyPlay,
  createSinglesPlay,
} from '../../../factories/plays';
import {getMove, getShot} from '../../domain/play/support/inspectPlay';
import {BoardSimulator, locateMeters} from './support/BoardSimulator';

function getDraft(board: BoardSimulator, ...points: Point[]) {
  board.press(...points);
  if (!('edit' in board.state)) {
    throw new Error('The drag edits nothing.');
  }
  return describeDraft(board.state.edit);
}

function locateHandle(board: BoardSimulator) {
  return board.locate(getPointOnCurve(getShot(board.play, 'shot-1'), 0.5));
}

test('a reshape stands in for its path and the cue pinned to it', () => {
  const board = new BoardSimulator(createRallyPlay());
  const draft = getDraft(board, locateHandle(board), locateMeters(5, -2));
  expect(draft.hiddenIds).toEqual(['shot-1', 'cue-1']);
});

test('a reshaped stroke passes under the finger', () => {
  const board = new BoardSimulator(createRallyPlay());
  const finger = locateMeters(5, -2);
  const {segments} = getDraft(board, locateHandle(board), finger);
  expect(
    segments.some(
      segment => getDistance(segment, finger) <= segment.length / 2,
    ),
  ).toBe(true);
});

test('a moved end shows the reply and its hitter following', () => {
  const board = new BoardSimulator(createRallyPlay());
  board.selectedId = 'shot-1';
  const end = board.locate(getShot(board.play, 'shot-1').end);
  expect(getDraft(board, end, locateMeters(2, -9)).hiddenIds).toEqual(
    expect.arrayContaining(['shot-2', getMove(board.play, 'player-b', 0).id]),
  );
});

test('a new shot keeps its sprites while the finger moves, so nothing is rendered', () => {
  const board = new BoardSimulator(createRallyPlay());
  const getSpriteKeys = (end: Point) =>
    getDraft(board, board.locateBall(), end).sprites.map(({key}) => key);
  expect(getSpriteKeys(locateMeters(-3, 9))).toEqual(
    getSpriteKeys(locateMeters(3, -3)),
  );
});

test("a move's draft leaves out the automatic move that it causes in a later step", () => {
  const corner = createPoint(3.5, -11.5);
  const play = [corner, createPoint(-3, 11), corner, createPoint(3, 11)].reduce(
    (current, end) => addShot(current, {end}),
    createSinglesPlay(),
  );
  const board = new BoardSimulator(play);
  board.pauseAt({order: 1, fraction: 1});
  const start = board.locate(getMove(play, 'player-b', 0).end);
  const finger = locateMeters(-3, -12.4);

  const {segments} = getDraft(board, start, finger);

  const draftLength = segments.reduce((sum, {length}) => sum + length, 0);
  expect(draftLength).toBeLessThan(getDistance(start, finger));
});
