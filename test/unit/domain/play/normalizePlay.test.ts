import {normalizePlay} from 'domain/play/normalizePlay';
import {playSchema} from 'domain/play/schema';
import cueTimingPlay from '../../../fixtures/plays/valid/repairable-cue-timing.json';
import orderGapsPlay from '../../../fixtures/plays/valid/repairable-order-gaps.json';
import tennisReboundPlay from '../../../fixtures/plays/valid/repairable-rebound-outside-padel.json';
import twoMovesPlay from '../../../fixtures/plays/valid/repairable-two-moves-in-one-step.json';
import rallyPlay from '../../../fixtures/plays/valid/three-shot-rally.json';
import {getCue} from './support/inspectPlay';

function importPlay(json: unknown) {
  return normalizePlay(playSchema.parse(json));
}

test('a consistent play keeps its content', () => {
  expect(importPlay(rallyPlay)).toEqual(rallyPlay);
});

test('paths are sorted, renumbered and timed, and a move takes the duration of its shot', () => {
  expect(importPlay(orderGapsPlay).paths).toMatchObject([
    {id: 'shot-1', order: 0, startMs: 0, durationMs: 900},
    {id: 'move-1', order: 0, startMs: 0, durationMs: 900},
    {id: 'shot-2', order: 1, startMs: 900},
  ]);
});

test('of two moves by one player in a step, the later is kept', () => {
  expect(importPlay(twoMovesPlay).paths).toMatchObject([{id: 'move-2'}]);
});

test('a cue timed after the last step appears at the end of the play', () => {
  expect(getCue(importPlay(cueTimingPlay), 'cue-1').timing).toEqual({
    order: 0,
    fraction: 1,
  });
});

test('a pinned cue without timing is unpinned', () => {
  expect(getCue(importPlay(cueTimingPlay), 'cue-2').pathId).toBeNull();
});

test('a rebound is removed outside padel', () => {
  expect(importPlay(tennisReboundPlay).paths).toMatchObject([
    {reboundEnd: null},
  ]);
});

test('coordinates are rounded to 4 decimals', () => {
  const pieces = [{...orderGapsPlay.pieces[0], x: 0.123456}];

  expect(importPlay({...orderGapsPlay, pieces}).pieces[0].x).toBe(0.1235);
});
