import {getDistanceMeters} from 'domain/court';
import {getPointOnCurve} from 'domain/geometry';
import {isHitterInReach} from 'domain/play/ball';
import {
  addMove,
  addShot,
  deletePath,
  mirrorPlay,
  movePathEnd,
  reshapePath,
  setPathDuration,
  setShotHitter,
  setShotType,
  straightenPath,
} from 'domain/play/edits';
import {findMove, getShots} from 'domain/play/records';
import {
  addPlayers,
  createEmptyPlay,
  createPoint,
  createRallyPlay,
  createSinglesPlay,
} from '../../../../factories/plays';
import {
  expectSamePoint,
  getMove,
  getSagMeters,
  getShot,
} from '../support/inspectPlay';

const rally = createRallyPlay();
const HANDLE = createPoint(-4, 1);

describe('a curve', () => {
  test('passes through its dragged handle', () => {
    expectSamePoint(
      getPointOnCurve(
        getShot(reshapePath(rally, 'shot-3', HANDLE), 'shot-3'),
        0.5,
      ),
      HANDLE,
    );
  });

  test('can be straightened', () => {
    const play = straightenPath(rally, 'shot-1');

    expect(getSagMeters(play, getShot(play, 'shot-1'))).toBeCloseTo(0, 2);
  });

  test('bends more by default from flat to topspin to slice', () => {
    const [flat, topspin, slice] = (['flat', 'topspin', 'slice'] as const).map(
      shotType => {
        const play = setShotType(rally, 'shot-3', shotType);
        return getSagMeters(play, getShot(play, 'shot-3'));
      },
    );

    expect(flat).toBeLessThan(topspin);
    expect(topspin).toBeLessThan(slice);
  });

  test('is still a default after mirroring', () => {
    expect(setShotType(mirrorPlay(rally), 'shot-3', 'slice')).toEqual(
      mirrorPlay(setShotType(rally, 'shot-3', 'slice')),
    );
  });

  test('that was reshaped survives a change of type', () => {
    const reshaped = reshapePath(rally, 'shot-3', HANDLE);

    expect(
      getShot(setShotType(reshaped, 'shot-3', 'lob'), 'shot-3').control,
    ).toEqual(getShot(reshaped, 'shot-3').control);
  });

  test('that was reshaped keeps its bend when its start moves', () => {
    const reshaped = reshapePath(rally, 'shot-3', HANDLE);

    const play = movePathEnd(reshaped, 'shot-2', createPoint(-1.2, 9.6));

    expect(getSagMeters(play, getShot(play, 'shot-3'))).toBeCloseTo(
      getSagMeters(reshaped, getShot(reshaped, 'shot-3')),
      1,
    );
  });
});

describe('a duration', () => {
  const SHORT_END = createPoint(0, -2);

  test('that is the default follows the length', () => {
    expect(
      getShot(movePathEnd(rally, 'shot-3', SHORT_END), 'shot-3').durationMs,
    ).toBe(797);
  });

  test('that was set survives a new length and type', () => {
    const slowed = setPathDuration(rally, 'shot-3', 2000);

    const play = setShotType(
      movePathEnd(slowed, 'shot-3', SHORT_END),
      'shot-3',
      'lob',
    );

    expect(getShot(play, 'shot-3').durationMs).toBe(2000);
  });

  test.each([
    [0, 300],
    [9000, 3000],
  ])('of %d ms is clamped to %d ms', (durationMs, expectedMs) => {
    expect(
      getShot(setPathDuration(rally, 'shot-1', durationMs), 'shot-2').startMs,
    ).toBe(expectedMs);
  });

  test('cannot be set on a move that runs with a shot', () => {
    expect(setPathDuration(rally, 'approach', 2000)).toBe(rally);
  });
});

describe('moving the end of a shot', () => {
  const END = createPoint(3, 11);

  test('moves the start of the reply and its hitter', () => {
    const play = movePathEnd(rally, 'shot-2', END);

    expectSamePoint(getShot(play, 'shot-3').start, END);
    expect(
      getDistanceMeters('tennis', getMove(play, 'player-a', 1).end, END),
    ).toBeCloseTo(1.12, 1);
  });

  test('gives a move to a hitter who was already standing at the ball', () => {
    const toReceiver = addShot(createSinglesPlay(), {
      id: 'first',
      end: createPoint(-4, -12.4),
    });
    const replied = addShot(toReceiver, {id: 'reply', end: END});

    const play = movePathEnd(replied, 'first', createPoint(2, -11));

    expect(isHitterInReach(play, getShot(play, 'reply'))).toBe(true);
  });

  test('leaves a hitter who was sent away from the ball', () => {
    const away = addMove(rally, {
      playerId: 'player-a',
      activeOrder: 1,
      end: createPoint(4, 4),
    });

    expect(
      getMove(movePathEnd(away, 'shot-2', END), 'player-a', 1).end,
    ).toEqual(getMove(away, 'player-a', 1).end);
  });
});

describe('changing the hitter', () => {
  const doubles = addPlayers(createEmptyPlay({format: 'doubles'}), {
    a1: [3, 9],
    a2: [-3, 4],
    b1: [-3, -11],
    b2: [3, -11],
  });
  const opened = addShot(doubles, {id: 'feed', end: createPoint(-0.5, -9)});
  const play = addShot(opened, {id: 'reply', end: createPoint(0, 9)});

  test('hands the move to the ball to the partner', () => {
    const changed = setShotHitter(play, 'reply', 'b2');

    expect(getShot(changed, 'reply').fromPieceId).toBe('b2');
    expect(isHitterInReach(changed, getShot(changed, 'reply'))).toBe(true);
    expect(findMove(changed, 'b1', 0)).toBeUndefined();
  });

  test('of a feed starts it from the partner', () => {
    const changed = setShotHitter(play, 'feed', 'a2');

    expect(
      getDistanceMeters(
        'tennis',
        getShot(changed, 'feed').start,
        createPoint(-3, 4),
      ),
    ).toBeCloseTo(1.12, 2);
  });

  test('to an opponent changes nothing', () => {
    expect(setShotHitter(play, 'reply', 'a1')).toBe(play);
  });
});

describe('deleting', () => {
  test('a move keeps its step', () => {
    expect(deletePath(rally, 'approach').paths).toEqual(
      rally.paths.filter(path => path.id !== 'approach'),
    );
  });

  test('a shot removes its step, and the following shot keeps its start across the net', () => {
    const play = deletePath(rally, 'shot-2');

    expect(play.paths).toHaveLength(rally.paths.length - 2);
    expect(getShot(play, 'shot-3')).toMatchObject({
      order: 1,
      start: getShot(rally, 'shot-3').start,
    });
  });

  test('two shots joins the following shot to the resting ball again', () => {
    const fourShots = addShot(rally, {id: 'shot-4', end: createPoint(0, 9)});

    const play = deletePath(deletePath(fourShots, 'shot-2'), 'shot-3');

    expect(getShot(play, 'shot-4').start).toEqual(getShot(play, 'shot-1').end);
    expect(getShots(play).every(shot => isHitterInReach(play, shot))).toBe(
      true,
    );
  });

  test('the only shot returns the ball to its hitter', () => {
    const play = createSinglesPlay();

    expect(
      deletePath(addShot(play, {id: 'shot', end: createPoint(3, -9)}), 'shot'),
    ).toEqual(play);
  });
});
