import {test, type Page} from '@playwright/test';
import type {Narration} from 'data/narration/narrationSchema';
import {decodeRow} from 'data/storage/rowFormat';
import {narrationTable} from 'data/storage/rowTables';
import {getDistance} from 'domain/geometry';
import type {Play} from 'domain/play/types';
import {buildTimeline, getPlayStateAt} from 'domain/playback/timeline';
import {getVideoViewport, VIDEO_SIZE} from 'drawing/export/videoLayout';
import {projectPoint} from 'drawing/viewport';
import {findBall, type Image} from './decodeMedia';
import {expect, getButton, openPlay, type LaunchOptions} from './fixtures';
import {readRows} from './storage';

export const PRO_OPTIONS = {settings: {isPro: true}, query: {pro: '1'}};

const EXPORT_TIMEOUT_MS = 70_000;
/** Less than half of the ball's radius. */
const BALL_TOLERANCE_DP = 3;

export function getShareSheet(page: Page) {
  return page.getByRole('dialog', {name: 'Share play'});
}

export async function openShareSheet(page: Page) {
  await getButton(page, 'Share').tap();
  await expect(getShareSheet(page)).toBeVisible();
}

export async function closeShareSheet(page: Page) {
  await getButton(page, 'Close').tap();
  await expect(page.getByTestId('scrim')).toHaveCount(0);
}

/** Launches the app with `play` and opens its Share sheet. */
export async function launchShareSheet(
  {
    page,
    launchApp,
  }: {page: Page; launchApp: (options: LaunchOptions) => Promise<void>},
  play: Play,
  options: LaunchOptions = {},
) {
  await launchApp({plays: [play], ...options});
  await openPlay(page, play.title);
  await openShareSheet(page);
}

export async function waitForExport(page: Page) {
  await expect(getButton(page, 'Save to Photos')).toBeVisible({
    timeout: EXPORT_TIMEOUT_MS,
  });
}

/** Waits for the export, presses `buttonName`, and returns the path of the file that it hands over. */
export async function downloadExport(page: Page, buttonName = 'Share') {
  await waitForExport(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).tap(),
  ]);
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  return path;
}

/** Starts a recording from the recorder's first state, and waits out the countdown. */
export async function startRecording(page: Page) {
  await getButton(page, 'Record').tap();
  await expect(getButton(page, 'Finish')).toBeVisible();
}

export async function recordTake(page: Page) {
  await startRecording(page);
  await expect(page.getByText('0:00 / 1:00')).toBeHidden();
  await getButton(page, 'Finish').tap();
  await expect(getButton(page, 'Accept')).toBeVisible();
}

export async function readStoredNarrations(page: Page): Promise<Narration[]> {
  return Object.values(await readRows(page, 'narration:')).map(text =>
    decodeRow(narrationTable, text),
  );
}

/** Returns the names in a directory of the preview's file system, such as `cache/exports`. */
export function listFileNames(page: Page, directoryPath: string) {
  return page.evaluate(async names => {
    let directory = await navigator.storage.getDirectory();
    for (const name of names) {
      directory = await directory.getDirectoryHandle(name, {create: true});
    }
    return Array.fromAsync(directory.keys());
  }, directoryPath.split('/'));
}

/** Checks that an exported image shows the ball where the timeline has it at `playTimeMs`. */
export function expectBallAt(image: Image, play: Play, playTimeMs: number) {
  const {ball} = getPlayStateAt(buildTimeline(play), playTimeMs);
  const scale = image.widthPx / VIDEO_SIZE.width;
  const expected = projectPoint(getVideoViewport(scale), ball!.position);
  expect(
    getDistance(findBall(image), expected) / scale,
    `distance of the ball from the timeline at ${playTimeMs} ms`,
  ).toBeLessThan(BALL_TOLERANCE_DP);
}
