import type {Page} from '@playwright/test';
import type {FrameRecord} from 'domain/bag/schema';
import {decodeRow} from 'data/storage/rowFormat';
import {frameTable} from 'data/storage/rowTables';
import {test as base, expect, getButton, openTab} from './fixtures';
import {readRows} from './storage';

export {expect};

interface Fixtures {
  /** Launches the app on My Bag. The default `now` is 21 days after `buildStringing`'s day. */
  openBag: (frames: FrameRecord[], now?: string) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  timezoneId: 'UTC',
  openBag: ({page, launchApp}, provide) =>
    provide(async (frames, now = '2026-03-22T12:00:00Z') => {
      await page.clock.install({time: now});
      await launchApp({frames});
      await openTab(page, 'My Bag');
    }),
});

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', {name, exact: true});
}

export function getFrameCard(page: Page, name: string) {
  return page
    .getByTestId('frame-card')
    .filter({has: page.getByText(name, {exact: true})});
}

export async function openFrame(page: Page, name = 'Match frame 1') {
  await getFrameCard(page, name).getByText(name, {exact: true}).tap();
  await expect(getButton(page, 'Edit frame')).toBeVisible();
}

/** Asserts each row's first line, from the top of the list. The list recycles rows out of DOM order. */
export async function expectLedger(page: Page, expectedTitles: string[]) {
  const readTitles = () =>
    page.getByTestId('ledger-row').evaluateAll(rows =>
      rows
        .map(row => ({
          top: row.getBoundingClientRect().top,
          title: row.ariaLabel?.split(', ')[0],
        }))
        .sort((first, second) => first.top - second.top)
        .map(({title}) => title),
    );
  await expect.poll(readTitles).toEqual(expectedTitles);
}

export async function openEntry(page: Page, title: string) {
  await page.getByTestId('ledger-row').filter({hasText: title}).tap();
}

export async function openRestring(page: Page) {
  await getButton(page, 'Log restring').tap();
  await expect(page.getByRole('dialog', {name: 'Log restring'})).toBeVisible();
}

/** Opens the sheet from the board's play menu. */
export async function openFlagSheet(page: Page) {
  await getButton(page, /Edit the title and more$/).tap();
  await getButton(page, 'Flag a broken string').tap();
  await expect(page.getByRole('dialog', {name: 'Flag broken'})).toBeVisible();
}

export async function chooseDay(page: Page, label: string, day: string) {
  await getButton(page, new RegExp(`^${label},`)).tap();
  await page.getByLabel(label, {exact: true}).fill(day);
}

/** Taps a button that closes every sheet and dialog, and waits until they are gone. */
export async function closeWith(page: Page, buttonName: string | RegExp) {
  await getButton(page, buttonName).tap();
  await expect(page.getByTestId('scrim')).toHaveCount(0);
}

/** Use it with `expect.poll`, because autosave is asynchronous. */
export async function readStoredStringings(page: Page) {
  return Object.values(await readRows(page, 'frame:')).flatMap(
    text => decodeRow(frameTable, text).stringings,
  );
}
