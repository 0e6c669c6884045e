import fc from 'fast-check';
import {getPointOnCurve} from 'domain/geometry';
import {SHOT_TYPES, type Shot, type ShotType} from 'domain/play/types';
import {
  getBallHeight,
  getFlyingBall,
  getPulse,
} from 'domain/playback/ballFlight';
import {createPadelPlay} from '../../../factories/playbackPlays';
import {createRallyPlay} from '../../../factories/plays';
import {expectSamePoint, getShot} from '../play/support/inspectPlay';

const baseShot = getShot(createRallyPlay(), 'shot-3');

function buildShot(
  shotType: ShotType,
  bounceFraction: number | null = null,
): Shot {
  return {...baseShot, shotType, bounceFraction};
}

describe('the height', () => {
  test('is lowest for a slice, then flat, topspin and lob', () => {
    const getMidHeight = (type: ShotType) =>
      getBallHeight(buildShot(type), 0.5);
    const types = [...SHOT_TYPES].sort(
      (a, b) => getMidHeight(a) - getMidHeight(b),
    );
    expect(types).toEqual(['slice', 'flat', 'topspin', 'lob']);
  });

  test('of topspin peaks late and dips', () => {
    const shot = buildShot('topspin');
    expect(getBallHeight(shot, 0.7)).toBeGreaterThan(getBallHeight(shot, 0.3));
  });

  test('is zero at the bounce and rises after it', () => {
    const shot = buildShot('lob', 0.7);
    expect(getBallHeight(shot, 0.7)).toBe(0);
    expect(getBallHeight(shot, 0.85)).toBeGreaterThan(0);
  });

  test('stays between 0 and 1 wherever the bounce is', () => {
    const fraction = fc.integer({min: 0, max: 20}).map(value => value / 20);
    fc.assert(
      fc.property(
        fc.constantFrom(...SHOT_TYPES),
        fc.option(fraction),
        fraction,
        (type, bounceFraction, shotFraction) => {
          const height = getBallHeight(
            buildShot(type, bounceFraction),
            shotFraction,
          );
          return height >= 0 && height <= 1;
        },
      ),
    );
  });
});

describe('the tail', () => {
  test('trails the ball in flight', () => {
    const {position, tailEnd} = getFlyingBall(baseShot, 0.5);
    expect(tailEnd.y).toBeGreaterThan(position.y);
  });

  test('is gone when the shot ends', () => {
    const {position, tailEnd} = getFlyingBall(baseShot, 1);
    expect(tailEnd).toEqual(position);
  });
});

describe('the pulse', () => {
  const shot = buildShot('flat', 0.9);

  test('starts at the bounce', () => {
    expect(getPulse(shot, 0.89)).toBeNull();
    expectSamePoint(getPulse(shot, 0.95)!.position, getPointOnCurve(shot, 0.9));
  });

  test('is over when the shot ends', () => {
    expect(getPulse(shot, 1)).toBeNull();
  });

  test('also marks a padel wall', () => {
    const lob = getShot(createPadelPlay(), 'lob');
    expectSamePoint(getPulse(lob, 0.85)!.position, lob.end);
  });
});
