import type {Route} from '@playwright/test';
import {SERVER_URL} from '../e2e/support/browserConfig';
import {getButton} from '../e2e/support/fixtures';
import {
  BOARD_URL,
  openWebCopy,
  readLinkUrl,
  refuseStorageWrites,
  startWebDraft,
} from '../e2e/support/links';
import {createLargestPlay, createRallyPlay} from '../factories/plays';
import {expect, test} from './fixtures';

test.skip(
  ({themeName}) => themeName === 'dark',
  'The pages have no dark theme.',
);

test('unknown link', async ({page, captureScreen}) => {
  await page.goto(`${SERVER_URL}/p/AAAAAAAAAA`);
  await captureScreen('link-not-found');
});

test('web board before its script loads', async ({page, captureScreen}) => {
  await page.route('**/assets/*.js', route => route.abort());
  await page.goto(BOARD_URL);
  await captureScreen('web-board-loading');
});

test('web board start and drafts', async ({page, captureScreen}) => {
  await page.goto(BOARD_URL);
  await getButton(page, 'Blank court').waitFor();
  await captureScreen('web-board-start');

  await openWebCopy(page, createLargestPlay());
  await openWebCopy(page, createRallyPlay());
  await page.evaluate(() => localStorage.setItem('play:corrupt', '{'));
  await page.goto(BOARD_URL);
  await page.getByRole('status').scrollIntoViewIfNeeded();
  await captureScreen('web-board-drafts');
});

test('web board editor and sending', async ({page, captureScreen}) => {
  await openWebCopy(page, createRallyPlay());
  await captureScreen('web-board-editor');

  const pendingRoute = new Promise<Route>(
    resolve => void page.route('**/shares', resolve, {times: 1}),
  );
  await getButton(page, 'Send to my board').tap();
  await captureScreen('web-board-sending');

  await (await pendingRoute).abort();
  await getButton(page, 'Retry').waitFor();
  await captureScreen('web-board-send-failed');

  await getButton(page, 'Retry').tap();
  await readLinkUrl(page);
  await captureScreen('web-board-sent');
});

test('web board that cannot save', async ({page, captureScreen}) => {
  await refuseStorageWrites(page);
  await startWebDraft(page, 'Padel');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('web-board-not-saving');
});

test('web board that cannot open a copy', async ({page, captureScreen}) => {
  await page.route('**/shares/*', route => route.abort(), {times: 1});
  await page.goto(`${BOARD_URL}?from=AAAAAAAAAA`);
  await getButton(page, 'Retry').waitFor();
  await captureScreen('web-board-copy-failed');

  await getButton(page, 'Retry').tap();
  await page.getByText('This link is no longer available').waitFor();
  await captureScreen('web-board-copy-not-found');
});
