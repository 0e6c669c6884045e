import {createSchedule, type Schedule} from 'drawing/export/schedule';
import {generateVideoFrames} from 'drawing/export/videoFrames';
import {createExportRequest, createTimedPlay} from '../../../factories/exports';
import {createRallyPlay} from '../../../factories/plays';

function drawFrames(play = createRallyPlay(), schedule?: Schedule) {
  const request = createExportRequest(play);
  return [
    ...generateVideoFrames(request.content, schedule ?? request.schedule, 25),
  ];
}

test('the title card is one long frame with the title, the situation and the app name', () => {
  const [{background, repeatCount}] = drawFrames();

  expect(repeatCount).toBe(50);
  expect(
    background!.flatMap(shape => (shape.kind === 'text' ? shape.text : [])),
  ).toEqual(
    expect.arrayContaining([
      'Serve +1 wide',
      '30–30, first serve',
      'Chalkpoint',
    ]),
  );
});

test('a background is sent once for the title card and once for each step', () => {
  expect(drawFrames().filter(frame => frame.background)).toHaveLength(4);
});

test('a cue is drawn from its moment, not before', () => {
  const showsCue = drawFrames().map(({foreground}) =>
    foreground.some(
      shape => shape.kind === 'text' && shape.text === 'Open court',
    ),
  );

  expect([showsCue[1], showsCue.at(-1)]).toEqual([false, true]);
});

test('a pause repeats one image instead of drawing it again', () => {
  const play = createTimedPlay(1, 1000);
  const pauses = [{startMs: 2400, endMs: 3400}];

  const frames = drawFrames(play, createSchedule(1000, {speed: 1, pauses}));

  expect(frames).toHaveLength(drawFrames(play).length);
  expect(frames[11].repeatCount).toBe(26);
});

test('a 90 s play gives exactly 60 s of frames', () => {
  const frames = drawFrames(createTimedPlay(30, 3000));

  expect(frames.reduce((sum, frame) => sum + frame.repeatCount, 0)).toBe(1500);
});
