import type {Page} from '@playwright/test';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {getShots} from 'domain/play/records';
import type {Play} from 'domain/play/types';
import {createRallyPlay, createSinglesPlay} from '../factories/plays';
import {PROJECT_ROOT} from './support/browserConfig';
import {expect, getButton, test} from './support/fixtures';
import {publishPlay} from './support/links';
import {PlaybackDriver} from './support/playbackDriver';

const FIXTURE_DIRECTORY = path.join(PROJECT_ROOT, 'test/fixtures/plays/valid');

const rally = createRallyPlay();
const shots = getShots(rally);

/** Opens the play's link with the clock frozen on the title card. */
async function openLink(page: Page, play: Play) {
  const playback = new PlaybackDriver(page);
  await playback.installClock();
  await playback.freezeClock();
  await page.goto((await publishPlay(play)).url);
  await expect(page.getByTestId('title-card')).toBeVisible();
  return playback;
}

test('a link opens on the title card and then plays to the end', async ({
  page,
}) => {
  const playback = await openLink(page, rally);
  await playback.advanceClock(1500);
  await expect(page.getByTestId('title-card')).toBeVisible();

  await playback.advanceClock(500);
  await expect(page.getByTestId('title-card')).toBeHidden();
  await expect(getButton(page, 'Pause')).toBeVisible();

  await playback.advanceClock(3200);
  await expect(getButton(page, 'Play')).toBeVisible();
  await playback.expectPosition('ball', shots[2].end);
});

test('the buttons of a link go shot by shot and stop', async ({page}) => {
  const playback = await openLink(page, rally);
  await playback.press('Next shot');
  await playback.press('Next shot');
  await playback.expectPosition('ball', shots[1].end);
  await playback.press('Previous shot');
  await playback.expectPosition('ball', shots[0].end);
  await playback.press('Stop');
  await playback.expectPosition('player-B', rally.pieces[1]);
});

test('a pause during the title card is not overridden by autoplay', async ({
  page,
}) => {
  const playback = await openLink(page, rally);
  await playback.press('Next shot');
  await playback.advanceClock(3000);
  await playback.expectPosition('ball', shots[0].end);
});

test('the keyboard controls a link', async ({page}) => {
  const playback = await openLink(page, rally);
  await page.keyboard.press('Space');
  await expect(getButton(page, 'Pause')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('status')).toHaveText(
    'Step 1 of 3: Slice. Pull them wide',
  );
  await page.keyboard.press('End');
  await playback.expectPosition('ball', shots[2].end);
  await page.keyboard.press('Escape');
  await playback.expectPosition('ball', shots[0].start);
});

test('dragging the scrubber of a link moves the playhead both ways', async ({
  page,
  touch,
}) => {
  const playback = await openLink(page, rally);
  await touch.drag([
    await playback.getSliderPoint(0.1),
    await playback.getSliderPoint(0.9),
  ]);
  await expect(playback.getSlider()).toHaveAttribute('aria-valuenow', '3');
  await touch.drag([
    await playback.getSliderPoint(0.9),
    await playback.getSliderPoint(0.5),
  ]);
  await expect(playback.getSlider()).toHaveAttribute('aria-valuenow', '2');
});

test('with reduced motion, a link waits on the title card for Play', async ({
  page,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  const playback = await openLink(page, rally);
  await playback.advanceClock(5000);
  await expect(page.getByTestId('title-card')).toBeVisible();
  await playback.press('Play');
  await expect(page.getByTestId('title-card')).toBeHidden();
});

test('a link to a play without paths shows the court and says so', async ({
  page,
}) => {
  const playback = await openLink(page, createSinglesPlay());
  await playback.advanceClock(2000);
  await expect(page.getByTestId('title-card')).toBeHidden();
  await expect(page.getByText('This play has no shots or moves')).toBeVisible();
  await expect(getButton(page, 'Play')).toBeDisabled();
});

test('every valid play runs without an error or a policy violation, normalized or not', async ({
  page,
}) => {
  const consoleErrors: string[] = [];
  page.on('console', message => {
    if (message.type() === 'error') {
      consoleErrors.push(message.text());
    }
  });
  const playback = new PlaybackDriver(page);
  await playback.installClock();
  await playback.freezeClock();
  for (const fileName of readdirSync(FIXTURE_DIRECTORY)) {
    const json = readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
    await page.goto((await publishPlay(JSON.parse(json) as Play)).url);
    await playback.press('Play');
    await page.keyboard.press('End');
    await expect(page.getByTestId('playback-time'), fileName).toHaveText(
      /^([\d.]+) \/ \1 s$/,
    );
  }
  expect(consoleErrors).toEqual([]);
});
