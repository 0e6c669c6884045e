import type {Locator, Page} from '@playwright/test';
import {buildFrameRecord} from '../factories/bag';
import {
  expect,
  expectLedger,
  openFrame,
  openRestring,
  test,
} from './support/bagDriver';
import {getButton} from './support/fixtures';
import {getCenter, type TouchDriver} from './support/touch';

const TAP_INTERVAL_MS = 150;

/** Pauses the clock between the taps, so that their interval is the same on a slow machine. */
async function doubleTap(page: Page, touch: TouchDriver, control: Locator) {
  await control.tap({trial: true});
  const center = await getCenter(control);
  await page.clock.pauseAt('2026-03-22T12:05:00Z');
  await touch.tap(center);
  await page.clock.runFor(TAP_INTERVAL_MS);
  await touch.tap(center);
  await page.clock.runFor(1000);
  await page.clock.resume();
}

test.beforeEach(async ({page, openBag}) => {
  await openBag([buildFrameRecord()]);
  await openFrame(page);
});

test('a double tap opens a sheet and leaves it open', async ({page, touch}) => {
  await doubleTap(page, touch, getButton(page, 'Log restring'));

  await expect(page.getByRole('dialog', {name: 'Log restring'})).toBeVisible();
});

test('a double tap on Save logs one restring', async ({page, touch}) => {
  await openRestring(page);

  await doubleTap(page, touch, getButton(page, 'Save restring'));

  await expectLedger(page, ['53 lb · day 0', '53 lb · 21 days']);
});

test('a double tap on a menu item leaves its question unanswered', async ({
  page,
  touch,
}) => {
  await getButton(page, 'More actions').tap();

  await doubleTap(page, touch, getButton(page, 'Delete frame'));

  await expect(page.getByRole('dialog', {name: /^Delete/})).toBeVisible();
});

test('a tap elsewhere reaches the screen while a sheet closes', async ({
  page,
  touch,
}) => {
  const backCenter = await getCenter(getButton(page, 'Back'));
  await openRestring(page);
  await getButton(page, 'Close').tap({trial: true});
  const closeCenter = await getCenter(getButton(page, 'Close'));
  await page.clock.pauseAt('2026-03-22T12:05:00Z');
  await touch.tap(closeCenter);
  await page.clock.runFor(TAP_INTERVAL_MS);
  await touch.tap(backCenter);
  await page.clock.resume();
  await expect(getButton(page, 'Add frame')).toBeVisible();
});
