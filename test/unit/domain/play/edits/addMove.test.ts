import {addMove, setPathDuration} from 'domain/play/edits';
import {getSteps} from 'domain/play/steps';
import {
  createPoint,
  createRallyPlay,
  createSinglesPlay,
} from '../../../../factories/plays';
import {expectSamePoint, getMove, getShot} from '../support/inspectPlay';

const END = createPoint(-2, 6);

describe('before any shot', () => {
  const play = addMove(createSinglesPlay(), {
    id: 'first',
    playerId: 'player-a',
    end: createPoint(3, 9),
  });

  test('a second move by the same player starts a new step', () => {
    expect(
      addMove(play, {playerId: 'player-a', end: END}).paths.map(
        path => path.order,
      ),
    ).toEqual([0, 1]);
  });

  test('a move by another player joins the step', () => {
    expect(
      addMove(play, {playerId: 'player-b', end: END}).paths.map(
        path => path.order,
      ),
    ).toEqual([0, 0]);
  });

  test('a move in a chosen step is re-aimed', () => {
    const {paths} = addMove(play, {
      playerId: 'player-a',
      end: END,
      activeOrder: 0,
    });

    expect(paths).toMatchObject([{id: 'first', end: END}]);
  });

  test('a step lasts as long as its longest move', () => {
    const twoMoves = addMove(play, {
      playerId: 'player-b',
      end: createPoint(0, -12),
    });

    expect(
      getSteps(setPathDuration(twoMoves, 'first', 2500))[0].durationMs,
    ).toBe(2500);
  });
});

describe('in a rally', () => {
  const rally = createRallyPlay();

  test('a move joins the last step and lasts as long as its shot', () => {
    const play = addMove(rally, {
      playerId: 'player-b',
      end: createPoint(0, -12),
    });

    expect(getMove(play, 'player-b', 2).durationMs).toBe(
      getShot(play, 'shot-3').durationMs,
    );
  });

  test('a second move re-aims the first', () => {
    const play = addMove(rally, {playerId: 'player-a', end: END});

    expect(play.paths).toHaveLength(rally.paths.length);
    expectSamePoint(getMove(play, 'player-a', 2).end, END);
  });

  test('a move in an earlier step becomes the start of the next one', () => {
    const play = addMove(rally, {
      playerId: 'player-a',
      end: END,
      activeOrder: 0,
    });

    expectSamePoint(getMove(play, 'player-a', 1).start, END);
    expect(getMove(play, 'player-a', 1).end).toEqual(
      getMove(rally, 'player-a', 1).end,
    );
  });
});
