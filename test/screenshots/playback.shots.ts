import type {Page} from '@playwright/test';
import {getButton, openPlay} from '../e2e/support/fixtures';
import {PlaybackDriver} from '../e2e/support/playbackDriver';
import type {TouchDriver} from '../e2e/support/touch';
import {createLongestDrill, createPadelPlay} from '../factories/playbackPlays';
import {createLargestPlay, createRallyPlay} from '../factories/plays';
import {test} from './fixtures';

async function scrubTo(page: Page, touch: TouchDriver, fraction: number) {
  const playback = new PlaybackDriver(page);
  await touch.drag([
    await playback.getSliderPoint(0.5),
    await playback.getSliderPoint(fraction),
  ]);
}

test('a rally', async ({page, touch, launchApp, captureScreen}) => {
  const play = createRallyPlay();
  await launchApp({plays: [play]});
  await openPlay(page, play.title);
  await captureScreen('playback-stopped');
  await getButton(page, 'Next shot').tap();
  await captureScreen('playback-end-of-shot');
  await page.getByRole('switch', {name: 'Loop'}).tap();
  await getButton(page, 'Speed 1×').tap();
  await scrubTo(page, touch, 0.95);
  await captureScreen('playback-paused');
});

for (const [name, play, fraction] of [
  ['playback-lob', createPadelPlay(), 0.14],
  ['playback-thirty-steps', createLongestDrill(), 0.75],
  ['playback-largest-play', createLargestPlay(), 0.3],
] as const) {
  test(name, async ({page, touch, launchApp, captureScreen}) => {
    await launchApp({plays: [play]});
    await openPlay(page, play.title);
    await scrubTo(page, touch, fraction);
    await captureScreen(name);
  });
}

test('a crowded stopped board', async ({page, launchApp, captureScreen}) => {
  const play = createLargestPlay();
  await launchApp({plays: [play]});
  await openPlay(page, play.title);
  await captureScreen('playback-crowded-cues');
});
