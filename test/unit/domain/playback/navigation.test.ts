import {
  getActiveOrder,
  getNextShotMoment,
  getPreviousShotMoment,
} from 'domain/playback/navigation';
import {getStepEndMs} from 'domain/playback/stepEnd';
import {buildTimeline} from 'domain/playback/timeline';
import {createRallyPlay, createSinglesPlay} from '../../../factories/plays';

const play = createRallyPlay();
const timeline = buildTimeline(play);
const [firstEndMs, secondEndMs, lastEndMs] = timeline.steps.map(getStepEndMs);

test.each([
  ['the beginning', 0, 0],
  ['the middle of shot 2', firstEndMs + 100, 1],
  ['the end of shot 2', secondEndMs, 2],
  ['the end of the play', lastEndMs, 0],
])(
  'Next shot from %s (%d ms) goes to the end of step index %d',
  (_, timeMs, order) => {
    expect(getNextShotMoment(timeline, timeMs)).toEqual({order, fraction: 1});
  },
);

test.each([
  ['the middle of shot 2', firstEndMs + 100, {order: 0, fraction: 1}],
  ['the end of shot 2', secondEndMs, {order: 0, fraction: 1}],
  ['the end of shot 1', firstEndMs, {order: 0, fraction: 0}],
  ['the beginning', 0, {order: 0, fraction: 0}],
])('Previous shot from %s (%d ms) goes to %j', (_, timeMs, moment) => {
  expect(getPreviousShotMoment(timeline, timeMs)).toEqual(moment);
});

describe('the active step', () => {
  const pausedMoment = {order: 1, fraction: 0.5};

  test("is the selected path's", () => {
    expect(getActiveOrder(play, 'shot-1', pausedMoment)).toBe(0);
  });

  test('is otherwise the one under a paused playhead', () => {
    expect(getActiveOrder(play, 'player-a', pausedMoment)).toBe(1);
  });

  test('is otherwise the last', () => {
    expect(getActiveOrder(play, null, null)).toBe(2);
  });

  test('is -1 in a play without paths', () => {
    expect(getActiveOrder(createSinglesPlay(), null, null)).toBe(-1);
  });
});
