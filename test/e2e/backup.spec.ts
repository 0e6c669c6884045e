import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {BACKUP_DEBOUNCE_MS} from 'data/backup/BackupScheduler';
import {buildFrameRecord} from '../factories/bag';
import {createRallyPlay} from '../factories/plays';
import {
  expect,
  getButton,
  getPlayCard,
  openTab,
  test,
} from './support/fixtures';
import {
  answerDialog,
  confirmImport,
  createDocumentUrl,
  getDialog,
  openUrl,
  uninstallApp,
} from './support/importDriver';
import {readRows, readStoredPlays} from './support/storage';

const PLAYS = ['first', 'second'].map(id => createRallyPlay({id, title: id}));
const OFFER = 'Restore your backup?';

async function backUpNow(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Back up now').tap();
  await expect(page.getByText('Backup saved')).toBeVisible();
}

async function deletePlay(page: Page, title: string) {
  await openTab(page, 'Playbook');
  await getButton(page, `More for ${title}`).tap();
  await getButton(page, 'Delete').tap();
  await expect(getPlayCard(page, title)).toBeHidden();
}

test('acceptance 12: an exported file brings back all deleted plays', async ({
  page,
  launchApp,
}) => {
  await launchApp({plays: PLAYS});
  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await getButton(page, 'Export backup file').tap();
  const text = await readFile(await (await download).path(), 'utf8');

  for (const {title} of PLAYS) {
    await deletePlay(page, title);
  }
  await expect(page.getByText('No plays yet')).toBeVisible();
  await openUrl(page, createDocumentUrl(text));
  await expect(getDialog(page, 'Import 2 plays?')).toBeVisible();
  await confirmImport(page);

  await page.reload();
  await expect(page.getByTestId('play-card')).toHaveCount(2);
  expect(await readStoredPlays(page)).toEqual(PLAYS);
});

test('a backup runs by itself, and Settings shows its time', async ({
  page,
  launchApp,
}) => {
  await page.clock.install({time: new Date(2027, 0, 20, 9, 12)});
  await launchApp({plays: PLAYS});
  await openTab(page, 'Settings');
  await page.clock.fastForward(BACKUP_DEBOUNCE_MS);
  await expect(page.getByText(/^Today, 0?9:1\d/)).toBeVisible();
});

test('a deleted play is restored from the earlier backup', async ({
  page,
  launchApp,
}) => {
  await launchApp({plays: PLAYS});
  await backUpNow(page);
  await deletePlay(page, 'first');
  await backUpNow(page);
  await getButton(page, 'Restore').tap();
  await page.getByText('2 plays · 0 frames').tap();
  await confirmImport(page);
  expect(await readStoredPlays(page)).toEqual(PLAYS);
});

test('a fresh install offers the newest backup and restores it', async ({
  page,
  launchApp,
}) => {
  await launchApp({plays: PLAYS, frames: [buildFrameRecord()]});
  const frameRows = await readRows(page, 'frame:');
  await backUpNow(page);
  await uninstallApp(page);
  await page.goto('/');
  await expect(getDialog(page, OFFER)).toContainText('2 plays · 1 frame');
  await answerDialog(page, OFFER, 'Restore');
  await confirmImport(page);
  expect(await readStoredPlays(page)).toEqual(PLAYS);
  expect(await readRows(page, 'frame:')).toEqual(frameRows);
});

test('a declined backup stays under Restore', async ({page, launchApp}) => {
  await launchApp({plays: PLAYS});
  await backUpNow(page);
  await uninstallApp(page);
  await page.goto('/');
  await answerDialog(page, OFFER, 'Not now');
  await openTab(page, 'Settings');
  await getButton(page, 'Back up now').tap();
  await expect(page.getByText(/Nothing to back up yet/)).toBeVisible();
  await getButton(page, 'Restore').tap();
  await expect(page.getByRole('heading', {name: 'iPhone'})).toBeVisible();
  await expect(getButton(page, /^Today/)).toContainText('2 plays');
});

for (const [behavior, message] of [
  ['signedOut', /Sign in to iCloud/],
  ['full', /iCloud storage is full/],
] as const) {
  test(`Settings says why a store that is ${behavior} is unavailable`, async ({
    page,
    launchApp,
  }) => {
    await launchApp({plays: PLAYS, query: {backup: behavior}});
    await openTab(page, 'Settings');
    await expect(page.getByRole('alert')).toHaveText(message);
  });
}

test('on Android, Settings does not claim an upload', async ({
  page,
  launchApp,
}) => {
  await launchApp({plays: PLAYS, query: {backup: 'android'}});
  await backUpNow(page);
  await expect(page.getByText(/^Saved on this device/)).toBeVisible();
});
