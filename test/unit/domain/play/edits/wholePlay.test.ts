import {
  addCue,
  addMove,
  addPiece,
  addShot,
  clearPlay,
  deletePath,
  mirrorPlay,
  reshapePath,
  setSituation,
  setTitle,
} from 'domain/play/edits';
import {PlayLimitError} from 'domain/play/PlayLimitError';
import {getShots} from 'domain/play/records';
import type {Play} from 'domain/play/types';
import {
  createLargestPlay,
  createPoint,
  createRallyPlay,
  createSinglesPlay,
} from '../../../../factories/plays';
import {expectSamePoint, getShot} from '../support/inspectPlay';

const rally = createRallyPlay();

test('mirroring swaps left and right', () => {
  expectSamePoint(
    getShot(mirrorPlay(rally), 'shot-3').end,
    createPoint(-3.4, -10.2),
  );
});

test('clearing empties the court and keeps the title', () => {
  expect(clearPlay(rally)).toMatchObject({
    title: rally.title,
    pieces: [],
    paths: [],
    pendingFeed: null,
  });
});

test('a blank title is ignored, and a blank situation is stored', () => {
  expect(setTitle(rally, ' ')).toBe(rally);
  expect(setSituation(rally, ' ').situation).toBe('');
});

test('an edit that changes nothing returns the same play', () => {
  expect(setTitle(rally, ` ${rally.title} `)).toBe(rally);
});

test('an edit keeps the identity of the records that it does not change', () => {
  const play = reshapePath(rally, 'shot-3', createPoint(0, 0));

  expect(play.paths[0]).toBe(rally.paths[0]);
  expect(play.pieces[0]).toBe(rally.pieces[0]);
});

describe('limits', () => {
  const largest = createLargestPlay();
  const position = createPoint(0, 9);

  test.each<[PlayLimitError, () => Play]>([
    [
      new PlayLimitError('players', 2),
      () => addPiece(createSinglesPlay(), {kind: 'player', position}),
    ],
    [
      new PlayLimitError('players', 4),
      () => addPiece(largest, {kind: 'player', position}),
    ],
    [
      new PlayLimitError('equipment', 20),
      () => addPiece(largest, {kind: 'cone', position}),
    ],
    [
      new PlayLimitError('cues', 30),
      () => addCue(largest, {text: 'One more', position}),
    ],
    [new PlayLimitError('paths', 30), () => addShot(largest, {end: position})],
    [
      new PlayLimitError('paths', 30),
      () =>
        addMove(largest, {
          playerId: 'player-a2',
          activeOrder: 0,
          end: position,
        }),
    ],
  ])('%s', (expectedError, applyEdit) => {
    expect(applyEdit).toThrow(expectedError);
  });

  test('at 29 paths a shot is drawn without its automatic move', () => {
    const move = largest.paths.find(path => path.kind === 'move')!;
    const almostFull = deletePath(largest, move.id);

    const play = addShot(almostFull, {end: position});

    expect(play.paths).toHaveLength(30);
    expect(getShots(play)).toHaveLength(getShots(almostFull).length + 1);
  });
});
