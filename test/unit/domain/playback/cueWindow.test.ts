import {addCue, setPathDuration} from 'domain/play/edits';
import type {Play} from 'domain/play/types';
import {CUE_FADE_DURATION_MS, getStepCueTexts} from 'domain/playback/cueWindow';
import {
  buildTimeline,
  getMomentAt,
  getPlayStateAt,
  type Moment,
} from 'domain/playback/timeline';
import {createFootworkPlay} from '../../../factories/playbackPlays';
import {createRallyPlay} from '../../../factories/plays';

/** Three shots of the given durations, with the cue `cue` at `timing`. */
function buildPlay(durationsMs: number[], timing?: Moment): Play {
  const play = durationsMs.reduce(
    (current, durationMs, index) =>
      setPathDuration(current, `shot-${index + 1}`, durationMs),
    createRallyPlay(),
  );
  return addCue(play, {
    id: 'cue',
    text: 'Now',
    position: {x: 0.5, y: 0.7},
    timing,
  });
}

function getOpacityAt(play: Play, timeMs: number): number {
  return getPlayStateAt(buildTimeline(play), timeMs).cueOpacities.cue;
}

test('a cue appears at its moment', () => {
  const play = buildPlay([1000, 1000, 3000], {order: 1, fraction: 0.5});
  expect(getOpacityAt(play, 1499)).toBe(0);
  expect(getOpacityAt(play, 1500)).toBe(1);
});

test('a cue stays for 2 s when the next step ends sooner, and then fades', () => {
  const play = buildPlay([1000, 500, 3000], {order: 0, fraction: 0.5});
  expect(getOpacityAt(play, 2500)).toBe(1);
  expect(getOpacityAt(play, 2500 + CUE_FADE_DURATION_MS / 2)).toBe(0.5);
  expect(getOpacityAt(play, 2500 + CUE_FADE_DURATION_MS)).toBe(0);
});

test('a cue stays to the end of the next step when that is later', () => {
  const play = buildPlay([1000, 3000, 1000], {order: 0, fraction: 0.5});
  expect(getOpacityAt(play, 4000)).toBe(1);
  expect(getOpacityAt(play, 4000 + CUE_FADE_DURATION_MS)).toBe(0);
});

test('a cue whose fade would outlast the play stays visible on the last frame', () => {
  const play = buildPlay([1000, 1000, 600], {order: 0, fraction: 0.5});
  expect(getOpacityAt(play, 2600)).toBe(1);
});

test('a cue without a moment is always visible', () => {
  const play = buildPlay([3000, 3000, 3000]);
  expect([0, 9000].map(timeMs => getOpacityAt(play, timeMs))).toEqual([1, 1]);
});

test('a cue placed while paused is visible at that pause, although its moment is rounded up', () => {
  const durationsMs = [3000, 1000, 1000];
  const moment = getMomentAt(buildTimeline(buildPlay(durationsMs)), 2000);
  expect(getOpacityAt(buildPlay(durationsMs, moment), 2000)).toBe(1);
});

test('a cue on a move that is shorter than its step appears when the player gets there', () => {
  const play = createFootworkPlay();
  expect(getOpacityAt(play, 900)).toBe(0);
  expect(getOpacityAt(play, 1000)).toBe(1);
});

test("a step's cues are listed in the order in which they appear", () => {
  const play = buildPlay([1000, 1000, 1000], {order: 0, fraction: 0.1});
  expect(getStepCueTexts(play, 0)).toEqual(['Now', 'Pull them wide']);
});
