import {getDistance, getPointOnCurve} from 'domain/geometry';
import {findIncomingShot} from 'domain/play/ball';
import {addMove} from 'domain/play/edits';
import {getPlayers, getShots} from 'domain/play/records';
import type {Play} from 'domain/play/types';
import {getStepEndMs} from 'domain/playback/stepEnd';
import {
  buildTimeline,
  getMomentAt,
  getPlayStateAt,
  getTimeAtMoment,
} from 'domain/playback/timeline';
import {
  createFootworkPlay,
  createLongestDrill,
  createPadelPlay,
} from '../../../factories/playbackPlays';
import {
  createPoint,
  createRallyPlay,
  createSinglesPlay,
} from '../../../factories/plays';
import {
  expectSamePoint,
  getMove,
  getPiece,
  getShot,
} from '../play/support/inspectPlay';
import {checkRandomPlays} from './checkRandomPlays';

const rally = createRallyPlay();

function getStateAt(play: Play, order: number, fraction: number) {
  const timeline = buildTimeline(play);
  return getPlayStateAt(timeline, getTimeAtMoment(timeline, {order, fraction}));
}

test('the duration is the sum of the shots', () => {
  const sumMs = getShots(rally).reduce((sum, shot) => sum + shot.durationMs, 0);
  expect(buildTimeline(rally).durationMs).toBe(sumMs);
});

test('at a boundary, the step that just ended is the current one', () => {
  const timeline = buildTimeline(rally);
  const boundaryMs = getStepEndMs(timeline.steps[0]);
  expect(getMomentAt(timeline, boundaryMs)).toEqual({order: 0, fraction: 1});
  expect(getMomentAt(timeline, boundaryMs + 1).order).toBe(1);
});

test('the last frame holds after the end', () => {
  const timeline = buildTimeline(rally);
  expect(getPlayStateAt(timeline, timeline.durationMs + 60_000)).toEqual(
    getPlayStateAt(timeline, timeline.durationMs),
  );
});

test('a play without paths has its players at their start and no ball', () => {
  const play = createSinglesPlay();
  const state = getPlayStateAt(buildTimeline(play), 500);
  expectSamePoint(state.players['player-a'], getPiece(play, 'player-a'));
  expect(state.ball).toBeNull();
});

describe('the ball', () => {
  test('follows the quadratic curve', () => {
    expectSamePoint(
      getStateAt(rally, 1, 0.3).ball!.position,
      getPointOnCurve(getShot(rally, 'shot-2'), 0.3),
    );
  });

  test('reaches a padel wall at four fifths of the shot, and then its rebound point', () => {
    const play = createPadelPlay();
    const lob = getShot(play, 'lob');
    expectSamePoint(getStateAt(play, 0, 0.8).ball!.position, lob.end);
    expectSamePoint(getStateAt(play, 0, 1).ball!.position, lob.reboundEnd!);
  });

  test('starts again from the basket at each feed', () => {
    const play = createLongestDrill();
    expectSamePoint(
      getStateAt(play, 1, 1e-6).ball!.position,
      getShot(play, 'feed-2').start,
    );
  });

  test('is absent from a footwork drill', () => {
    expect(getStateAt(createFootworkPlay(), 0, 0.5).ball).toBeNull();
  });
});

describe('a player', () => {
  const play = addMove(rally, {playerId: 'player-b', end: createPoint(2, -9)});
  const move = getMove(play, 'player-b', 2);

  test('arrives as the ball does', () => {
    expectSamePoint(getStateAt(play, 2, 1).players['player-b'], move.end);
  });

  test('starts slowly', () => {
    const distance = getDistance(
      move.start,
      getStateAt(play, 2, 0.1).players['player-b'],
    );
    expect(distance).toBeLessThan(0.05 * getDistance(move.start, move.end));
  });

  test('waits at the end of a move that is shorter than its step', () => {
    const footwork = createFootworkPlay();
    expectSamePoint(
      getStateAt(footwork, 0, 0.75).players['player-b'],
      getMove(footwork, 'player-b', 0).end,
    );
  });
});

describe('in any play', () => {
  /** The fastest legal curve covers less than this, in surface units, in one millisecond. */
  const MAX_DISTANCE_PER_MS = 0.03;

  function getFramePairs(play: Play) {
    const timeline = buildTimeline(play);
    return timeline.steps.flatMap(step =>
      [0, 0.25, 0.5, 0.8].map(fraction => {
        const timeMs = step.startMs + fraction * step.durationMs;
        return {
          step,
          fraction,
          before: getPlayStateAt(timeline, timeMs),
          after: getPlayStateAt(timeline, timeMs + 0.01),
        };
      }),
    );
  }

  test('players never jump', () => {
    checkRandomPlays(play => {
      for (const {before, after} of getFramePairs(play)) {
        for (const {id} of getPlayers(play)) {
          expect(
            getDistance(before.players[id], after.players[id]),
          ).toBeLessThan(0.01 * MAX_DISTANCE_PER_MS);
        }
      }
    });
  });

  test('the ball never jumps within a rally', () => {
    checkRandomPlays(play => {
      const rallyPairs = getFramePairs(play).filter(
        ({step, fraction, before}) =>
          before.ball &&
          (fraction > 0 || !step.shot || findIncomingShot(play, step.shot)),
      );
      for (const {before, after} of rallyPairs) {
        expect(
          getDistance(before.ball!.position, after.ball!.position),
        ).toBeLessThan(0.01 * MAX_DISTANCE_PER_MS);
      }
    });
  });
});
