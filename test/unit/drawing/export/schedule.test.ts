import {createSchedule, getPlayTimeAt} from 'drawing/export/schedule';

test('a video is the title card, the play and a hold', () => {
  const schedule = createSchedule(3000, {speed: 1});

  expect(schedule.durationMs).toBe(6600);
  expect(
    [0, 1999, 2000, 3500, 5000, 6600].map(timeMs =>
      getPlayTimeAt(schedule, timeMs),
    ),
  ).toEqual([null, null, 0, 1500, 3000, 3000]);
});

test('0.5× slows the play but not the title card or the hold', () => {
  const schedule = createSchedule(3000, {speed: 0.5});

  expect(schedule.durationMs).toBe(9600);
  expect(getPlayTimeAt(schedule, 4000)).toBe(1000);
});

test('a 90 s play runs faster to end within 60 s, title card and hold included', () => {
  const schedule = createSchedule(90_000, {speed: 1});

  expect(schedule.durationMs).toBeCloseTo(60_000);
  expect(getPlayTimeAt(schedule, 58_400)).toBeCloseTo(90_000);
});

test('a 40 s play at 0.5× runs as slowly as the limit allows', () => {
  expect(createSchedule(40_000, {speed: 0.5}).speed).toBeCloseTo(0.709);
});

test('a pause holds the picture and delays the rest of the play', () => {
  const pauses = [{startMs: 3000, endMs: 7000}];
  const schedule = createSchedule(3000, {speed: 1, pauses});

  expect(schedule.durationMs).toBe(10_600);
  expect(
    [3000, 6999, 7500].map(timeMs => getPlayTimeAt(schedule, timeMs)),
  ).toEqual([1000, 1000, 1500]);
});

test('a pause on the title card extends the title card', () => {
  const pauses = [{startMs: 500, endMs: 5500}];
  const schedule = createSchedule(3000, {speed: 1, pauses});

  expect(getPlayTimeAt(schedule, 6999)).toBeNull();
  expect(getPlayTimeAt(schedule, 7000)).toBe(0);
});

test('audio that outlasts the play holds the last frame', () => {
  const schedule = createSchedule(3000, {speed: 1, durationMs: 20_000});

  expect(schedule.durationMs).toBe(20_000);
  expect(getPlayTimeAt(schedule, 20_000)).toBe(3000);
});

test('audio is cut at 60 s', () => {
  expect(createSchedule(3000, {speed: 1, durationMs: 61_000}).durationMs).toBe(
    60_000,
  );
});

test('a play that grew after its narration still ends inside the video', () => {
  const pauses = [{startMs: 3000, endMs: 53_000}];
  const schedule = createSchedule(30_000, {speed: 1, pauses});

  expect(getPlayTimeAt(schedule, schedule.durationMs)).toBe(30_000);
});
