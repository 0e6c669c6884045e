import {
  advanceTime,
  getNextSpeed,
  getResumeTimeMs,
  LOOP_HOLD_MS,
} from 'domain/playback/clock';
import {buildTimeline} from 'domain/playback/timeline';
import {createRallyPlay} from '../../../factories/plays';

const timeline = buildTimeline(createRallyPlay());
const {durationMs} = timeline;

test('time stops at the end', () => {
  expect(advanceTime(timeline, durationMs - 5, 16, false)).toBe(durationMs);
});

test('a loop holds its last frame and then starts again', () => {
  expect(
    advanceTime(timeline, durationMs, LOOP_HOLD_MS - 1, true),
  ).toBeGreaterThan(durationMs);
  expect(advanceTime(timeline, durationMs, LOOP_HOLD_MS + 10, true)).toBe(10);
});

test('Play resumes from a pause', () => {
  expect(getResumeTimeMs(timeline, 700)).toBe(700);
});

test('Play restarts from the end', () => {
  expect(getResumeTimeMs(timeline, durationMs)).toBe(0);
});

test('the speed cycles through 1×, 2× and 0.5×', () => {
  expect([getNextSpeed(1), getNextSpeed(2), getNextSpeed(0.5)]).toEqual([
    2, 0.5, 1,
  ]);
});
