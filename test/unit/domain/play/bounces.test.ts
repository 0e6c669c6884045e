import {convertToMeters, getDistanceMeters, type Sport} from 'domain/court';
import {getPointOnCurve} from 'domain/geometry';
import {getBall} from 'domain/play/ball';
import {
  addPiece,
  addShot,
  moveBounce,
  movePathEnd,
  moveReboundEnd,
  setShotType,
  toggleBounce,
} from 'domain/play/edits';
import {
  addPlayers,
  createEmptyPlay,
  createPoint,
  createRallyPlay,
  createSinglesPlay,
} from '../../../factories/plays';
import {
  expectSamePoint,
  getBounceMeters,
  getBouncePoint,
  getShot,
} from './support/inspectPlay';

describe('a serve', () => {
  test('released in the diagonal box bounces there and carries on to the receiver', () => {
    const release = createPoint(-2, -5);

    const serve = getShot(
      addShot(createSinglesPlay(), {id: 'serve', end: release}),
      'serve',
    );

    expectSamePoint(getBouncePoint(serve), release);
    expect(convertToMeters('tennis', serve.end).y).toBeCloseTo(-12.3, 1);
  });

  test('at a sharp angle stops short of the edge of the surface', () => {
    const release = createPoint(-4, -1.5);

    const serve = getShot(
      addShot(createSinglesPlay(), {id: 'serve', end: release}),
      'serve',
    );

    expectSamePoint(getBouncePoint(serve), release);
    expect(serve.end.x).toBeGreaterThan(0.04);
  });

  test('drawn through the box bounces inside it and keeps its end', () => {
    const end = createPoint(-4, -12);

    const play = addShot(createSinglesPlay(), {id: 'serve', end});

    expectSamePoint(getShot(play, 'serve').end, end);
    expect(getBounceMeters(play, 'serve').x).toBeLessThan(0);
    expect(getBounceMeters(play, 'serve').y).toBeGreaterThan(-6.4);
    expect(getBounceMeters(play, 'serve').y).toBeLessThan(-5);
  });

  test('into the other box is an ordinary shot', () => {
    const play = addShot(createSinglesPlay(), {
      id: 'serve',
      end: createPoint(2, -5),
    });

    expect(getShot(play, 'serve').bounceFraction).toBeNull();
  });

  test('is not a feed from inside the court or from beside a basket', () => {
    const insideCourt = addPlayers(createEmptyPlay(), {coach: [1, 9]});
    const besideBasket = addPiece(createSinglesPlay(), {
      kind: 'basket',
      position: createPoint(0, 12.6),
    });

    for (const play of [insideCourt, besideBasket]) {
      expect(
        getShot(addShot(play, {id: 'feed', end: createPoint(-2, -5)}), 'feed')
          .bounceFraction,
      ).toBeNull();
    }
  });

  test.each<[Sport, number]>([
    ['padel', 7.5],
    ['pickleball', 7],
  ])('in %s is struck from that sport’s line', (sport, depth) => {
    const release = createPoint(-1.5, -5, sport);
    const play = addPlayers(createEmptyPlay({sport}), {server: [1.5, depth]});

    expectSamePoint(
      getBouncePoint(
        getShot(addShot(play, {id: 'serve', end: release}), 'serve'),
      ),
      release,
    );
  });

  test('still bounces in its box after a change of type', () => {
    const served = addShot(createSinglesPlay(), {
      id: 'serve',
      end: createPoint(-3.9, -6),
    });

    const bounce = getBounceMeters(
      setShotType(served, 'serve', 'flat'),
      'serve',
    );

    expect(bounce.x).toBeGreaterThan(-4.115);
    expect(bounce.y).toBeGreaterThan(-6.4);
  });
});

describe('a rally shot', () => {
  function createRepliedShot(sport: Sport, x: number, y: number) {
    const play = addPlayers(createEmptyPlay({sport}), {
      hitter: [0, 4],
      receiver: [0, -6],
    });
    const withShot = addShot(play, {id: 'shot', end: createPoint(x, y, sport)});
    return addShot(withShot, {end: createPoint(0, 4, sport)});
  }

  test.each<[Sport, number, boolean]>([
    ['tennis', 11, true],
    ['tennis', 4, false],
    ['padel', 8, true],
    ['padel', 3, false],
    ['pickleball', 1.8, true],
    ['pickleball', 3, false],
    ['pickleball', 6, true],
  ])(
    'in %s, replied to %d m from the net, bounces: %s',
    (sport, depth, isExpected) => {
      const shot = getShot(createRepliedShot(sport, 1, -depth), 'shot');

      expect(shot.bounceFraction !== null).toBe(isExpected);
    },
  );

  test('that ends outside the court bounces inside the lines', () => {
    const bounce = getBounceMeters(
      createRepliedShot('tennis', 6.5, -14.5),
      'shot',
    );

    expect(bounce.x).toBeLessThan(4.115);
    expect(bounce.y).toBeGreaterThan(-11.885);
  });

  test('that was volleyed bounces once its end moves behind the service line', () => {
    const play = movePathEnd(
      createRepliedShot('tennis', 1, -4),
      'shot',
      createPoint(1, -11),
    );

    expect(getBounceMeters(play, 'shot').y).toBeCloseTo(-8.3, 0);
  });

  test('without a reply ends where it lands', () => {
    expect(getShot(createRallyPlay(), 'shot-3').bounceFraction).toBeNull();
  });

  test('keeps its bounce on the far side when its end moves towards the net', () => {
    const play = movePathEnd(createRallyPlay(), 'shot-2', createPoint(0, 1));

    expect(getBounceMeters(play, 'shot-2').y).toBeGreaterThan(0);
  });
});

describe('a bounce mark', () => {
  test('slides along the curve', () => {
    const play = createRallyPlay();
    const point = getPointOnCurve(getShot(play, 'shot-2'), 0.6);

    expect(
      getShot(moveBounce(play, 'shot-2', point), 'shot-2').bounceFraction,
    ).toBeCloseTo(0.6, 3);
  });

  test('can be removed and restored', () => {
    const play = createRallyPlay();
    const removed = toggleBounce(play, 'shot-2');

    expect(getShot(removed, 'shot-2').bounceFraction).toBeNull();
    expect(toggleBounce(removed, 'shot-2')).toEqual(play);
  });

  test('stays removed when another reply is inserted', () => {
    const removed = toggleBounce(createRallyPlay(), 'shot-2');

    const play = addShot(removed, {activeOrder: 1, end: createPoint(0, -9)});

    expect(getShot(play, 'shot-2').bounceFraction).toBeNull();
  });
});

describe('a padel shot dragged into a wall', () => {
  function createWallShot(x: number, y: number) {
    const play = addPlayers(createEmptyPlay({sport: 'padel'}), {
      hitter: [0, 4],
      receiver: [0, -4],
    });
    return addShot(play, {id: 'lob', end: createPoint(x, y, 'padel')});
  }

  test('bounces, ends at the wall and rebounds 2 m', () => {
    const play = createWallShot(1, -11);
    const {end, reboundEnd} = getShot(play, 'lob');

    expectSamePoint(end, createPoint(1, -10, 'padel'));
    expect(getBounceMeters(play, 'lob').y).toBeGreaterThan(-10);
    expect(getDistanceMeters('padel', end, reboundEnd!)).toBeCloseTo(2, 2);
    expect(reboundEnd!.y).toBeGreaterThan(end.y);
    expect(getBall(play, null)?.position).toEqual(reboundEnd);
  });

  test('carries on along a side wall', () => {
    const {end, reboundEnd} = getShot(createWallShot(5.5, -6), 'lob');

    expect(reboundEnd!.x).toBeLessThan(end.x);
    expect(reboundEnd!.y).toBeLessThan(end.y);
  });

  test('has a draggable rebound that the reply starts from', () => {
    const point = createPoint(3, -8, 'padel');
    const replied = addShot(createWallShot(1, -11), {
      id: 'reply',
      end: createPoint(0, 4, 'padel'),
    });

    expectSamePoint(
      getShot(moveReboundEnd(replied, 'lob', point), 'reply').start,
      point,
    );
  });

  test('loses its rebound when its end leaves the wall', () => {
    const play = movePathEnd(
      createWallShot(1, -11),
      'lob',
      createPoint(1, -8, 'padel'),
    );

    expect(getShot(play, 'lob').reboundEnd).toBeNull();
  });
});
