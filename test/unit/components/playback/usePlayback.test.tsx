import {act, renderHook} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {usePlayback, type Playback} from 'components/playback/usePlayback';
import {
  addShot,
  clearPlay,
  deletePath,
  setPathDuration,
} from 'domain/play/edits';
import type {Play} from 'domain/play/types';
import {createPoint, createRallyPlay} from '../../../factories/plays';

const rally = setPathDuration(
  setPathDuration(createRallyPlay(), 'shot-1', 1000),
  'shot-2',
  1000,
);

// One fake clock for the file: Reanimated's frame loop outlives a test.
jest.useFakeTimers();

async function renderPlayback() {
  const {result, rerender} = await renderHook(
    (play: Play) => usePlayback(play),
    {initialProps: rally},
  );
  const advanceClock = (durationMs: number) =>
    act(() => jest.advanceTimersByTimeAsync(durationMs));
  const run = (command: (playback: Playback) => void) =>
    act(() => command(result.current));
  return {result, rerender, advanceClock, run};
}

test('the play ends paused on its last frame', async () => {
  const {result, advanceClock, run} = await renderPlayback();
  await run(playback => playback.start());
  await advanceClock(4000);
  expect(result.current.pausedMoment).toEqual({order: 2, fraction: 1});
});

test('the caller does not render during playback', async () => {
  const {result, advanceClock, run} = await renderPlayback();
  await run(playback => playback.start());
  const playingValue = result.current;
  await advanceClock(2500);
  expect(result.current.timeMs.get()).toBeGreaterThan(2000);
  expect(result.current).toBe(playingValue);
});

test('leaving the app pauses', async () => {
  const {result, advanceClock, run} = await renderPlayback();
  await run(playback => playback.start());
  await advanceClock(500);
  const [, handleChange] =
    jest.mocked(AppState).addEventListener.mock.lastCall!;
  await act(() => handleChange('background'));
  expect(result.current.status).toBe('paused');
});

test('restart plays from the beginning', async () => {
  const {result, run} = await renderPlayback();
  await run(playback => playback.goToNextShot());
  await run(playback => playback.restart());
  expect(result.current.status).toBe('playing');
  expect(result.current.timeMs.get()).toBe(0);
});

test('pausing a stopped play leaves it stopped', async () => {
  const {result, run} = await renderPlayback();
  await run(playback => playback.pause());
  expect(result.current.status).toBe('stopped');
});

describe('while paused', () => {
  test('the playhead keeps its moment when an earlier shot gets longer', async () => {
    const {result, rerender, run} = await renderPlayback();
    await run(playback => playback.pauseAt({order: 1, fraction: 0.5}));
    await rerender(setPathDuration(rally, 'shot-1', 2000));
    expect(result.current.timeMs.get()).toBe(2500);
  });

  test('the playhead can go to a step that the same update adds', async () => {
    const {result, rerender} = await renderPlayback();
    await act(async () => {
      result.current.pauseAt({order: 3, fraction: 1});
      await rerender(addShot(rally, {end: createPoint(0, 9)}));
    });
    expect(result.current.pausedMoment).toEqual({order: 3, fraction: 1});
  });

  test('deleting the step under the playhead moves it to the end', async () => {
    const {result, rerender, run} = await renderPlayback();
    await run(playback => playback.pauseAt({order: 2, fraction: 0.5}));
    await rerender(deletePath(rally, 'shot-3'));
    expect(result.current.pausedMoment).toEqual({order: 1, fraction: 1});
  });

  test('clearing the play stops it', async () => {
    const {result, rerender, run} = await renderPlayback();
    await run(playback => playback.goToNextShot());
    await rerender(clearPlay(rally));
    expect(result.current.status).toBe('stopped');
  });
});
