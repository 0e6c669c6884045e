import type {Page} from '@playwright/test';
import type {Play} from 'domain/play/types';
import {getButton} from '../e2e/support/fixtures';
import {publishPlay} from '../e2e/support/links';
import {
  createLargestPlay,
  createRallyPlay,
  createSinglesPlay,
} from '../factories/plays';
import {expect, test} from './fixtures';

test.skip(
  ({themeName}) => themeName === 'dark',
  'The link page has one theme.',
);

/** Reduced motion keeps the page on its title card. */
async function openLink(page: Page, play: Play, shareName?: string) {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await page.goto((await publishPlay(play, shareName)).url);
  await expect(page.getByTestId('title-card')).toBeVisible();
}

async function seek(page: Page, fraction: number) {
  const slider = page.getByRole('slider');
  const width = await slider.evaluate(element => element.clientWidth);
  await slider.tap({position: {x: width * fraction, y: 22}});
}

test('a rally', async ({page, captureScreen}) => {
  await openLink(page, createRallyPlay());
  await captureScreen('link-player-title-card');
  await seek(page, 0.94);
  await captureScreen('link-player-paused');
  await getButton(page, 'Stop').tap();
  await captureScreen('link-player-stopped');
});

test('the longest texts', async ({page, captureScreen}) => {
  await openLink(
    page,
    createLargestPlay(),
    'Ana María Fernández, Riverside Academy',
  );
  await captureScreen('link-player-longest-title-card');
  await seek(page, 0.4);
  await captureScreen('link-player-longest-paused');
});

test('a play without paths', async ({page, captureScreen}) => {
  await openLink(page, createSinglesPlay());
  await getButton(page, 'Play').tap();
  await captureScreen('link-player-empty');
});
