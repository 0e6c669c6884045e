import type {Page} from '@playwright/test';
import type {ExportRequest} from 'data/export/exportMedia';
import {getEncodingOptions} from 'data/export/mediaFormats';
import {buildTimeline} from 'domain/playback/timeline';
import {
  FINAL_HOLD_DURATION_MS,
  TITLE_CARD_DURATION_MS,
} from 'drawing/export/schedule';
import {createExportRequest, createTimedPlay} from '../factories/exports';
import {createRallyPlay} from '../factories/plays';
import {encodeGif} from '../native/support/encodeGif';
import {
  decodeFrame,
  measureDifference,
  probeMedia,
} from './support/decodeMedia';
import {expect, getButton, test} from './support/fixtures';
import {renderFrames} from './support/renderFrames';
import {
  downloadExport,
  expectBallAt,
  launchShareSheet,
} from './support/shareDriver';

const play = createRallyPlay();
const playDurationMs = buildTimeline(play).durationMs;
const STILL_DURATION_MS = TITLE_CARD_DURATION_MS + FINAL_HOLD_DURATION_MS;
/** Each is the start of a frame at both 25 and 30 frames a second. The last is in the hold. */
const SAMPLED_PLAY_TIMES_MS = [400, 1200, 2200, 3600];

async function expectRallyFile(
  page: Page,
  path: string,
  request: ExportRequest,
) {
  const {value: titleCard} = await renderFrames(page, request).next();
  expect(measureDifference(decodeFrame(path, 0), titleCard!)).toBeLessThan(3);
  for (const playTimeMs of SAMPLED_PLAY_TIMES_MS) {
    const image = decodeFrame(path, TITLE_CARD_DURATION_MS + playTimeMs);
    expectBallAt(image, play, playTimeMs);
  }
  const errorMs =
    probeMedia(path).durationMs - playDurationMs - STILL_DURATION_MS;
  expect(Math.abs(errorMs)).toBeLessThanOrEqual(20);
}

async function encodeWithShippedEncoder(page: Page, request: ExportRequest) {
  const outputPath = test.info().outputPath('native.gif');
  await encodeGif({
    ...getEncodingOptions('gif', request.content.play.sport),
    outputPath,
    frames: renderFrames(page, request),
  });
  return outputPath;
}

test('the C++ encoder turns rendered frames into the title card, the play and a hold', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  const request = createExportRequest(play);

  const path = await encodeWithShippedEncoder(page, request);

  await expectRallyFile(page, path, request);
});

test('the GIF delays of a 3,000 ms play sum to its length plus the hold, and none is under 20 ms', async ({
  page,
  launchApp,
}) => {
  await launchApp();

  const path = await encodeWithShippedEncoder(
    page,
    createExportRequest(createTimedPlay(3, 1000)),
  );

  const [titleCardDelayMs, ...delaysMs] = probeMedia(path).frameDelaysMs;
  const totalMs = delaysMs.reduce((sum, delayMs) => sum + delayMs);
  expect(titleCardDelayMs).toBe(TITLE_CARD_DURATION_MS);
  expect(Math.abs(totalMs - 3000 - FINAL_HOLD_DURATION_MS)).toBeLessThanOrEqual(
    20,
  );
  expect(Math.min(...delaysMs)).toBeGreaterThanOrEqual(20);
});

test('a shared GIF shows the title card, the play and a hold', async ({
  page,
  launchApp,
}) => {
  await launchShareSheet({page, launchApp}, play);

  await getButton(page, 'GIF').tap();
  const path = await downloadExport(page);

  expect(path).toMatch(/\/serve-1-wide\.gif$/);
  expect(probeMedia(path)).toMatchObject({
    codecs: ['gif'],
    widthPx: 432,
    heightPx: 768,
  });
  await expectRallyFile(page, path, createExportRequest(play, 'gif'));
});

test('a shared video shows the title card, the play and a hold', async ({
  page,
  launchApp,
}) => {
  await launchShareSheet({page, launchApp}, play);

  await getButton(page, 'Video').tap();
  const path = await downloadExport(page);

  expect(probeMedia(path)).toMatchObject({
    codecs: ['h264'],
    widthPx: 720,
    heightPx: 1280,
  });
  await expectRallyFile(page, path, createExportRequest(play, 'mp4'));
});

test('at 0.5× the play takes twice as long', async ({page, launchApp}) => {
  await launchShareSheet({page, launchApp}, play);

  await page.getByRole('radio', {name: '0.5×'}).tap();
  await getButton(page, 'GIF').tap();
  const path = await downloadExport(page);

  const errorMs =
    probeMedia(path).durationMs - 2 * playDurationMs - STILL_DURATION_MS;
  expect(Math.abs(errorMs)).toBeLessThanOrEqual(20);
  expectBallAt(decodeFrame(path, TITLE_CARD_DURATION_MS + 2400), play, 1200);
});
