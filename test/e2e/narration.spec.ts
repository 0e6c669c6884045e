import type {Page} from '@playwright/test';
import type {Play} from 'domain/play/types';
import {TITLE_CARD_DURATION_MS} from 'drawing/export/schedule';
import {createTimedPlay} from '../factories/exports';
import {
  decodeFrame,
  measurePeakVolume,
  probeMedia,
} from './support/decodeMedia';
import {expect, getButton, test, type LaunchOptions} from './support/fixtures';
import {
  closeShareSheet,
  downloadExport,
  expectBallAt,
  launchShareSheet,
  listFileNames,
  openShareSheet,
  PRO_OPTIONS,
  readStoredNarrations,
  recordTake,
  startRecording,
} from './support/shareDriver';
import {getCenter} from './support/touch';

const shortPlay = createTimedPlay(1, 300);

async function launchRecorder(
  app: Parameters<typeof launchShareSheet>[0],
  play: Play,
  query: LaunchOptions['query'] = {},
) {
  await launchShareSheet(app, play, {
    ...PRO_OPTIONS,
    query: {...PRO_OPTIONS.query, ...query},
  });
  await getButton(app.page, 'Narrated video').tap();
}

function listRecordings(page: Page) {
  return listFileNames(page, 'documents/narrations');
}

/** Accepts the take under review and returns to the board. */
async function acceptTake(page: Page) {
  await getButton(page, 'Accept').tap();
  await expect(getButton(page, 'Accept')).toHaveCount(0);
  await closeShareSheet(page);
}

/** Returns the start of the first frame at or after `timeMs` whose time is a multiple of 100 ms. */
function roundUpToFrame(timeMs: number) {
  return Math.ceil(timeMs / 100) * 100;
}

test('the narrated video has the audio and reproduces a pause', async ({
  page,
  launchApp,
}) => {
  test.slow();
  const play = createTimedPlay(3, 3000);
  await launchRecorder({page, launchApp}, play);
  await startRecording(page);
  await expect(page.getByText(/0:0[3-9] \/ 1:00/)).toBeVisible();
  await getButton(page, 'Pause').tap();
  await page.waitForTimeout(1000);
  await getButton(page, 'Resume').tap();
  await getButton(page, 'Finish').tap();
  await getButton(page, 'Accept').tap();

  const path = await downloadExport(page);

  const [{pauses}] = await readStoredNarrations(page);
  const [{startMs, endMs}] = pauses;
  const pausedPlayTimeMs = startMs - TITLE_CARD_DURATION_MS;
  const resumedMs = roundUpToFrame(endMs + 600);
  expectBallAt(
    decodeFrame(path, roundUpToFrame(startMs)),
    play,
    pausedPlayTimeMs,
  );
  expectBallAt(
    decodeFrame(path, roundUpToFrame(endMs - 200)),
    play,
    pausedPlayTimeMs,
  );
  expectBallAt(
    decodeFrame(path, resumedMs),
    play,
    pausedPlayTimeMs + resumedMs - endMs,
  );
  const {codecs, durationMs} = probeMedia(path);
  expect(Math.abs(durationMs - 12_600 - (endMs - startMs))).toBeLessThan(80);
  expect(codecs).toEqual(['h264', 'opus']);
  expect(measurePeakVolume(path)).toBeGreaterThan(-40);
});

test('the countdown runs from 3, and cancelling it records nothing', async ({
  page,
  launchApp,
}) => {
  await page.clock.install();
  await launchRecorder({page, launchApp}, shortPlay);
  await expect(page.getByTestId('scrim')).toHaveCount(0);
  await page.clock.pauseAt(Date.now() + 60_000);

  await getButton(page, 'Record').tap();
  await expect(page.getByRole('timer')).toHaveText('3');
  await page.clock.runFor(2000);
  await expect(page.getByRole('timer')).toHaveText('1');
  await getButton(page, 'Cancel').tap();

  await expect(getButton(page, 'Record')).toBeVisible();
  expect(await listRecordings(page)).toEqual([]);
});

test('recording stops at the 60 s limit and keeps the take', async ({
  page,
  launchApp,
}) => {
  await page.clock.install();
  await launchRecorder({page, launchApp}, shortPlay);
  await startRecording(page);

  await page.clock.fastForward(60_000);

  await expect(page.getByText('stopped at the 60-second limit')).toBeVisible();
  await expect(page.getByText('0:00 / 1:00')).toBeVisible();
  await expect(getButton(page, 'Accept')).toBeVisible();
});

test('a denied microphone says how to enable it, before any countdown', async ({
  page,
  launchApp,
}) => {
  await launchRecorder({page, launchApp}, shortPlay, {microphone: 'denied'});

  await getButton(page, 'Record').tap();

  await expect(page.getByRole('alert')).toContainText('turn on Microphone');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveCount(0);
});

test('a full disk is reported', async ({page, launchApp}) => {
  await launchRecorder({page, launchApp}, shortPlay, {disk: 'full'});
  await startRecording(page);

  await getButton(page, 'Finish').tap();

  await expect(page.getByText('Your device is out of space')).toBeVisible();
});

test('leaving the app stops the recording and keeps the take', async ({
  page,
  launchApp,
}) => {
  await launchRecorder({page, launchApp}, shortPlay);
  await startRecording(page);

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect(page.getByText('stopped when you left the app')).toBeVisible();
  await expect(getButton(page, 'Accept')).toBeVisible();
});

test('listening back plays the take to its end', async ({page, launchApp}) => {
  await launchRecorder({page, launchApp}, shortPlay);
  await recordTake(page);

  await getButton(page, 'Listen back').tap();

  await expect(page.getByText(/0:0[1-9] \/ 0:/)).toBeVisible();
  await expect(getButton(page, 'Listen back')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('leaving with a take that was not accepted asks first, then deletes it', async ({
  page,
  launchApp,
}) => {
  await launchRecorder({page, launchApp}, shortPlay);
  await recordTake(page);
  expect(await listRecordings(page)).toHaveLength(1);

  await getButton(page, 'Back').tap();
  await getButton(page, 'Discard').tap();

  await expect.poll(() => listRecordings(page)).toEqual([]);
});

test('accepting a re-recorded take replaces the earlier audio', async ({
  page,
  launchApp,
}) => {
  await launchRecorder({page, launchApp}, shortPlay);
  await recordTake(page);
  await acceptTake(page);
  const [firstName] = await listRecordings(page);
  await openShareSheet(page);
  await getButton(page, 'Listen back or re-record').tap();

  await getButton(page, 'Re-record').tap();
  await recordTake(page);
  await acceptTake(page);

  await expect
    .poll(() => listRecordings(page))
    .toEqual([expect.not.stringContaining(firstName)]);
});

test('after an edit the sheet says that the play changed, and offers to re-record', async ({
  page,
  launchApp,
  touch,
}) => {
  await launchRecorder({page, launchApp}, shortPlay);
  await recordTake(page);
  await acceptTake(page);
  const start = await getCenter(page.getByTestId('player-A'));
  await touch.drag([start, {x: start.x - 100, y: start.y - 80}]);

  await openShareSheet(page);

  await expect(
    page.getByText('The play changed since you recorded'),
  ).toBeVisible();
  await getButton(page, 'Re-record').tap();
  await expect(getButton(page, 'Record')).toBeVisible();
});

test('a narration survives a restart, and goes when its play does', async ({
  page,
  launchApp,
}) => {
  await launchRecorder({page, launchApp}, shortPlay);
  await recordTake(page);
  await acceptTake(page);
  await expect.poll(() => readStoredNarrations(page)).toHaveLength(1);
  await launchApp(PRO_OPTIONS);

  await getButton(page, /^More/).tap();
  await getButton(page, 'Delete').tap();
  await expect(getButton(page, 'Undo')).toBeVisible();
  expect(await listRecordings(page)).toHaveLength(1);

  await expect.poll(() => listRecordings(page)).toEqual([]);
  expect(await readStoredNarrations(page)).toEqual([]);
});
