import type {Page} from '@playwright/test';
import {getDistance, getPointOnCurve} from 'domain/geometry';
import {getPlayers, getShots} from 'domain/play/records';
import {buildTimeline} from 'domain/playback/timeline';
import {createRallyPlay} from '../factories/plays';
import {expect, getButton, openPlay, test as base} from './support/fixtures';
import {PlaybackDriver} from './support/playbackDriver';
import {getBox} from './support/touch';

const rally = createRallyPlay();
const shots = getShots(rally);
const {durationMs, cues} = buildTimeline(rally);

/** `playback` opens the rally on the board and freezes the clock. */
const test = base.extend<{playback: PlaybackDriver}>({
  playback: async ({page, launchApp}, provide) => {
    const playback = new PlaybackDriver(page);
    await playback.installClock();
    await launchApp({plays: [rally]});
    await openPlay(page, rally.title);
    await expect(playback.getSlider()).toBeVisible();
    await playback.freezeClock();
    await provide(playback);
  },
});

async function getPlayheadSeconds(page: Page) {
  return parseFloat(await page.getByTestId('playback-time').inputValue());
}

test('acceptance 4: Play and Next shot twice rest the ball at the end of shot 2, and Stop returns the pieces', async ({
  playback,
}) => {
  await playback.press('Play');
  await playback.advanceClock(200);
  await playback.press('Next shot');
  await playback.press('Next shot');
  await playback.advanceClock(1000);
  await playback.expectPosition('ball', shots[1].end);
  for (const player of getPlayers(rally)) {
    const position = await playback.getPosition(`player-${player.label}`);
    expect(getDistance(position, player)).toBeGreaterThan(0.03);
  }

  await playback.press('Stop');
  for (const player of getPlayers(rally)) {
    await playback.expectPosition(`player-${player.label}`, player);
  }
});

test('the ball flies along the curve', async ({playback}) => {
  await playback.press('Play');
  await playback.advanceClock(450);
  const position = await playback.getPosition('ball');
  const distances = Array.from({length: 101}, (_, index) =>
    getDistance(position, getPointOnCurve(shots[0], 0.3 + index * 0.004)),
  );
  expect(Math.min(...distances)).toBeLessThan(0.004);
});

test('Pause holds the playhead, and Play resumes from it', async ({
  page,
  playback,
}) => {
  await playback.press('Play');
  await playback.advanceClock(1200);
  await playback.press('Pause');
  const pausedSeconds = await getPlayheadSeconds(page);
  await playback.advanceClock(1000);
  expect(await getPlayheadSeconds(page)).toBe(pausedSeconds);

  await playback.press('Play');
  await playback.advanceClock(500);
  expect(await getPlayheadSeconds(page)).toBeGreaterThan(pausedSeconds + 0.3);
});

test('the last frame holds, and Play restarts', async ({page, playback}) => {
  await playback.press('Play');
  await playback.advanceClock(durationMs + 500);
  await playback.expectPosition('ball', shots[2].end);
  await playback.press('Play');
  await playback.advanceClock(100);
  expect(await getPlayheadSeconds(page)).toBeLessThan(0.5);
});

test('Next shot wraps from the end, and Previous shot goes back one', async ({
  playback,
}) => {
  for (let pressCount = 0; pressCount < 5; pressCount++) {
    await playback.press('Next shot');
  }
  await playback.expectPosition('ball', shots[1].end);
  await playback.press('Previous shot');
  await playback.expectPosition('ball', shots[0].end);
});

test('switching to 2× during playback doubles the speed', async ({
  page,
  playback,
}) => {
  await playback.press('Play');
  await playback.press('Speed 1×');
  const startSeconds = await getPlayheadSeconds(page);
  await playback.advanceClock(1000);
  expect((await getPlayheadSeconds(page)) - startSeconds).toBeCloseTo(2, 0);
});

test('Loop starts the play again', async ({page, playback}) => {
  await page.getByRole('switch', {name: 'Loop'}).tap();
  await playback.press('Play');
  await playback.advanceClock(durationMs + 1400);
  await expect(getButton(page, 'Pause')).toBeVisible();
  expect(await getPlayheadSeconds(page)).toBeLessThan(1);
});

test('dragging the scrubber moves the playhead both ways', async ({
  page,
  touch,
  playback,
}) => {
  for (const [from, to] of [
    [0.1, 0.8],
    [0.8, 0.25],
  ]) {
    await touch.drag([
      await playback.getSliderPoint(from),
      await playback.getSliderPoint(to),
    ]);
    await playback.advanceClock(100);
    expect(
      Math.abs((await getPlayheadSeconds(page)) * 1000 - to * durationMs),
    ).toBeLessThan(80);
  }
  await expect(getButton(page, 'Play')).toBeVisible();
});

test("a tap on a segment pauses at that step's end", async ({
  touch,
  playback,
}) => {
  await touch.tap(await playback.getSliderPoint(0.4));
  await playback.expectPosition('ball', shots[1].end);
  await expect(playback.getSlider()).toHaveAttribute(
    'aria-valuetext',
    'Step 2 of 3: Flat',
  );
});

test('a cue appears when the ball gets there, at the place it has on the stopped board', async ({
  page,
  playback,
}) => {
  const cue = page.getByTestId('cue-cue-2');
  const stoppedBox = await getBox(cue);
  await playback.press('Play');
  await playback.advanceClock(cues[1].window!.startMs - 300);
  await expect(cue).toHaveCSS('opacity', '0');
  await playback.advanceClock(450);
  await expect(cue).toHaveCSS('opacity', '1');
  expect(await getBox(cue)).toEqual(stoppedBox);
});

test('leaving the app pauses', async ({page, playback}) => {
  await playback.press('Play');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(getButton(page, 'Play')).toBeVisible();
});

test.describe('with reduced motion', () => {
  test.use({contextOptions: {reducedMotion: 'reduce'}});

  test('the ball flies without a tail', async ({page, playback}) => {
    await playback.press('Play');
    await playback.advanceClock(400);
    expect(await getPlayheadSeconds(page)).toBeGreaterThan(0.2);
    await expect(page.getByTestId('ball-tail')).toHaveCount(0);
  });
});
