import fc from 'fast-check';
import {closePauses, getPlayProgress, togglePause} from 'data/narration/pauses';
import {
  createSchedule,
  EXPORT_SPEEDS,
  getPlayTimeAt,
  type ExportSpeed,
} from 'drawing/export/schedule';

/** Returns the schedule after the user presses Pause or Resume at each of `timesMs`. */
function pressPauseAt(
  timesMs: number[],
  playDurationMs = 3000,
  speed: ExportSpeed = 1,
) {
  return timesMs.reduce(
    (schedule, timeMs) =>
      createSchedule(playDurationMs, {
        speed,
        pauses: togglePause(schedule, timeMs),
      }),
    createSchedule(playDurationMs, {speed}),
  );
}

test('Pause and Resume record one interval', () => {
  expect(pressPauseAt([2500, 4000]).pauses).toEqual([
    {startMs: 2500, endMs: 4000},
  ]);
});

test('a paused play resumes by itself in time to end within 60 s', () => {
  const schedule = pressPauseAt([2500]);

  expect(
    [55_000, 56_000, 58_400].map(timeMs => getPlayProgress(schedule, timeMs)),
  ).toEqual(['paused', 'noPauseLeft', 'ended']);
});

test('a play that has ended cannot be paused', () => {
  expect(pressPauseAt([5000]).pauses).toEqual([]);
});

test('a play that fills the 60 s cannot be paused', () => {
  expect(pressPauseAt([5000], 90_000).pauses).toEqual([]);
});

test('finishing while paused ends the pause', () => {
  expect(closePauses(pressPauseAt([2500]).pauses, 9000)).toEqual([
    {startMs: 2500, endMs: 9000},
  ]);
});

test('whatever is pressed, the video shows the whole play at one speed within 60 s', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(60_000), {maxLength: 12}),
      fc.nat(90_000),
      fc.constantFrom(...EXPORT_SPEEDS),
      (timesMs, playDurationMs, speed) => {
        timesMs.sort((first, second) => first - second);
        const schedule = pressPauseAt(timesMs, playDurationMs, speed);

        expect(schedule.durationMs).toBeLessThanOrEqual(60_000);
        expect(getPlayTimeAt(schedule, schedule.durationMs)).toBe(
          playDurationMs,
        );
        expect(schedule.speed).toBeCloseTo(
          createSchedule(playDurationMs, {speed}).speed,
          6,
        );
      },
    ),
  );
});
