import {getDistanceMeters} from 'domain/court';
import {getBall, getShotSource} from 'domain/play/ball';
import {
  addMove,
  addPiece,
  addShot,
  placeFeed,
  removePendingFeed,
} from 'domain/play/edits';
import {snapShotEnd} from 'domain/play/snapShotEnd';
import {
  addPlayers,
  createEmptyPlay,
  createPoint,
  createRallyPlay,
  createSinglesPlay,
} from '../../../factories/plays';
import {expectSamePoint, getPiece, getShot} from './support/inspectPlay';

describe('the ball', () => {
  test('is absent until a player or basket is dropped', () => {
    const play = addPiece(createEmptyPlay(), {
      kind: 'cone',
      position: createPoint(0, 5),
    });

    expect(getBall(play, null)).toBeNull();
  });

  test('is held beside the first player dropped', () => {
    const play = createSinglesPlay();

    expect(getBall(play, null)).toMatchObject({
      holderId: 'player-a',
      isFeed: true,
    });
    expect(
      getDistanceMeters(
        'tennis',
        play.pendingFeed!,
        getPiece(play, 'player-a'),
      ),
    ).toBeCloseTo(1.12, 2);
  });

  test('stays with its holder through footwork', () => {
    const end = createPoint(-3, 8);
    const play = addMove(createSinglesPlay(), {playerId: 'player-a', end});

    expect(getDistanceMeters('tennis', play.pendingFeed!, end)).toBeCloseTo(
      1.12,
      2,
    );
  });

  test('rests at the end of the shot of the active step', () => {
    const play = createRallyPlay();

    expect(getBall(play, 0)).toEqual({
      position: getShot(play, 'shot-1').end,
      isFeed: false,
      holderId: 'player-b',
    });
    expect(getBall(play, null)).toEqual({
      position: getShot(play, 'shot-3').end,
      isFeed: false,
      holderId: null,
    });
  });

  test('is the pending feed until that is removed', () => {
    const rally = createRallyPlay();
    const play = placeFeed(rally, {position: createPoint(-4, 3)});

    expectSamePoint(getBall(play, null)!.position, createPoint(-4, 3));
    expect(getBall(removePendingFeed(play), null)).toEqual(
      getBall(rally, null),
    );
  });
});

describe('a holder', () => {
  function createPlayWithBallAt(x: number, y: number) {
    const play = addPlayers(createEmptyPlay(), {
      hitter: [0, 8],
      receiver: [0, -0.5],
    });
    return addShot(play, {end: createPoint(x, y)});
  }

  test('is within 1.5 m of the ball', () => {
    expect(
      getShotSource(createPlayWithBallAt(1.4, -0.5), 'receiver', null),
    ).toMatchObject({isFeed: false});
    expect(
      getShotSource(createPlayWithBallAt(1.6, -0.5), 'receiver', null),
    ).toBeNull();
  });

  test('is on the side of the ball', () => {
    expect(
      getShotSource(createPlayWithBallAt(0, 0.5), 'receiver', null),
    ).toBeNull();
  });

  test('beside a basket feeds a new ball', () => {
    const play = addPiece(createSinglesPlay(), {
      kind: 'basket',
      position: createPoint(-2.2, -12.8),
    });

    expect(getShotSource(play, 'player-b', null)).toMatchObject({
      isFeed: true,
      holderId: 'player-b',
    });
  });
});

describe('the end of a shot', () => {
  const request = {start: createPoint(1, 12), order: -1, radiusMeters: 1};

  test('snaps to the centre of a target', () => {
    const position = createPoint(2, -9);
    const play = addPiece(createSinglesPlay(), {
      kind: 'target',
      id: 'target',
      position,
    });

    expect(
      snapShotEnd(play, {...request, end: createPoint(2.5, -9.5)}),
    ).toEqual({pieceId: 'target', point: position});
  });

  test('snaps beside a player, who then needs no move', () => {
    const play = createSinglesPlay();
    const snap = snapShotEnd(play, {
      ...request,
      end: createPoint(-3.2, -12.8),
    })!;

    const rally = addShot(addShot(play, {end: snap.point}), {
      end: createPoint(0, 9),
    });

    expect(
      getDistanceMeters('tennis', snap.point, getPiece(play, 'player-b')),
    ).toBeCloseTo(1.12, 1);
    expect(rally.paths.map(path => path.kind)).toEqual(['shot', 'shot']);
  });

  test('does not snap beyond the radius or to the hitter', () => {
    const play = createSinglesPlay();

    expect(
      snapShotEnd(play, {...request, end: createPoint(-2, -12.8)}),
    ).toBeNull();
    expect(
      snapShotEnd(play, {...request, end: createPoint(0.9, 12.6)}),
    ).toBeNull();
  });
});
