import {getDistanceMeters} from 'domain/court';
import {isHitterInReach} from 'domain/play/ball';
import {createDrill} from 'domain/play/createPlay';
import {addMove, addShot, placeFeed} from 'domain/play/edits';
import {findMove, getShots} from 'domain/play/records';
import {
  addPlayers,
  createEmptyPlay,
  createPoint,
  createRallyPlay,
  createSinglesPlay,
} from '../../../../factories/plays';
import {getMove, getShot} from '../support/inspectPlay';

const FAR_CORNER = createPoint(3, -10);
const NEAR_CORNER = createPoint(-3, 10);

test('without a ball nothing is drawn', () => {
  const play = createEmptyPlay();

  expect(addShot(play, {end: FAR_CORNER})).toBe(play);
});

test('the first shot is a topspin feed by the holder and uses up the pending feed', () => {
  const play = addShot(createSinglesPlay(), {end: FAR_CORNER});

  expect(play.paths).toMatchObject([
    {fromPieceId: 'player-a', shotType: 'topspin', isFeed: true},
  ]);
  expect(play.pendingFeed).toBeNull();
});

test('the default duration is 600 ms plus 400 ms for each court length', () => {
  const fed = placeFeed(createEmptyPlay(), {position: createPoint(0, 5.9425)});

  expect(addShot(fed, {end: createPoint(0, -5.9425)}).paths[0].durationMs).toBe(
    800,
  );
});

test('three shots alternate hitters, each of whom reaches the ball', () => {
  const play = createRallyPlay();

  expect(
    getShots(play).map(shot => [shot.fromPieceId, isHitterInReach(play, shot)]),
  ).toEqual([
    ['player-a', true],
    ['player-b', true],
    ['player-a', true],
  ]);
});

describe('the automatic move', () => {
  const firstShotPlay = addShot(createSinglesPlay(), {end: FAR_CORNER});

  test('is in the previous step and stops beside the ball', () => {
    const move = getMove(
      addShot(firstShotPlay, {end: NEAR_CORNER}),
      'player-b',
      0,
    );

    expect(getDistanceMeters('tennis', move.end, FAR_CORNER)).toBeCloseTo(
      1.12,
      1,
    );
  });

  test('extends a move that the hitter already has there', () => {
    const moved = addMove(firstShotPlay, {
      id: 'step',
      playerId: 'player-b',
      end: createPoint(-1, -12),
    });

    const play = addShot(moved, {id: 'reply', end: NEAR_CORNER});

    expect(getMove(play, 'player-b', 0).id).toBe('step');
    expect(isHitterInReach(play, getShot(play, 'reply'))).toBe(true);
  });

  test('goes to the nearest player on the side of the ball', () => {
    const doubles = addPlayers(createEmptyPlay({format: 'doubles'}), {
      hitter: [3, 9],
      partner: [3, 0.5],
      left: [-4, -12],
      right: [3, -9],
    });

    const play = addShot(addShot(doubles, {end: createPoint(3, -1)}), {
      id: 'reply',
      end: NEAR_CORNER,
    });

    expect(getShot(play, 'reply').fromPieceId).toBe('right');
  });

  test('is not drawn for the last shot', () => {
    expect(firstShotPlay.paths).toHaveLength(1);
  });

  test('is not drawn for a feed', () => {
    const fed = placeFeed(firstShotPlay, {position: createPoint(3, -4)});

    expect(addShot(fed, {end: NEAR_CORNER}).paths).toMatchObject([
      {kind: 'shot'},
      {isFeed: true, fromPieceId: null},
    ]);
  });
});

test('each drag from a basket is a new ball', () => {
  let play = createDrill({sport: 'tennis', format: 'singles', title: 'Drill'});
  const basketId = play.pieces[0].id;
  for (let ballIndex = 0; ballIndex < 2; ballIndex++) {
    play = addShot(play, {fromPieceId: basketId, end: NEAR_CORNER});
    play = addShot(play, {end: FAR_CORNER});
  }

  expect(getShots(play).map(shot => shot.isFeed)).toEqual([
    true,
    false,
    true,
    false,
  ]);
  expect(getShots(play)[2].start).toEqual(getShots(play)[0].start);
});

describe('the first shot after footwork', () => {
  test('joins the last step', () => {
    const play = addMove(createSinglesPlay(), {
      playerId: 'player-b',
      end: createPoint(0, -12),
    });

    expect(
      getShot(addShot(play, {id: 'shot', end: FAR_CORNER}), 'shot').order,
    ).toBe(0);
  });

  test('starts a new step when its hitter moves in the last one', () => {
    const play = addMove(createSinglesPlay(), {
      playerId: 'player-a',
      end: createPoint(0, 8),
    });

    expect(
      getShot(addShot(play, {id: 'shot', end: FAR_CORNER}), 'shot').order,
    ).toBe(1);
  });
});

describe('inserting after an earlier step', () => {
  const rally = createRallyPlay();
  const oneInserted = addShot(rally, {
    id: 'first',
    activeOrder: 0,
    end: NEAR_CORNER,
  });

  test('renumbers the later steps', () => {
    expect(getShots(oneInserted).map(shot => shot.id)).toEqual([
      'shot-1',
      'first',
      'shot-2',
      'shot-3',
    ]);
    expect(findMove(oneInserted, 'player-a', 3)?.id).toBe('approach');
  });

  test('leaves the start of the following shot while the ball rests across the net', () => {
    expect(getShot(oneInserted, 'shot-2').start).toEqual(
      getShot(rally, 'shot-2').start,
    );
  });

  test('joins the following shot and its hitter to a ball that rests on their side', () => {
    const play = addShot(oneInserted, {
      id: 'second',
      activeOrder: 1,
      end: FAR_CORNER,
    });

    expect(getShot(play, 'shot-2').start).toEqual(getShot(play, 'second').end);
    expect(isHitterInReach(play, getShot(play, 'shot-2'))).toBe(true);
  });
});
