import type {Page} from '@playwright/test';
import {expect, getButton, openTab} from './fixtures';
import {writeRows} from './storage';

export function getDialog(page: Page, name: string | RegExp) {
  return page.getByRole('dialog', {name});
}

/** Taps a button of the dialog named `dialogName`. */
export async function answerDialog(
  page: Page,
  dialogName: string | RegExp,
  buttonName: string,
) {
  await getDialog(page, dialogName)
    .getByRole('button', {name: buttonName, exact: true})
    .tap();
}

/** Returns a URL that stands for a document with `text`. */
export function createDocumentUrl(text: string) {
  return `data:application/octet-stream;base64,${Buffer.from(text).toString('base64')}`;
}

/** Opens `url` in the running app, as a tap in another app does. */
export async function openUrl(page: Page, url: string) {
  await page.evaluate(
    detail => window.dispatchEvent(new CustomEvent('openurl', {detail})),
    url,
  );
}

/** Chooses a file through Settings > Import. */
export async function pickFile(
  page: Page,
  content: string | Buffer,
  name = 'playbook.chalkpoint',
) {
  await openTab(page, 'Settings');
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import').tap();
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** Confirms the open import question and closes its result. */
export async function confirmImport(page: Page) {
  await answerDialog(page, /^Import \d+/, 'Import');
  await answerDialog(page, 'Import complete', 'Done');
  await expect(page.getByTestId('scrim')).toHaveCount(0);
}

/** Leaves the app, and puts `files` (text by file name) in the backup store. */
export async function writeBackupStoreFiles(
  page: Page,
  files: Record<string, string>,
) {
  await writeRows(page, {});
  await page.evaluate(async entries => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle('backup', {create: true});
    for (const [fileName, text] of entries) {
      const handle = await directory.getFileHandle(fileName, {create: true});
      const stream = await handle.createWritable();
      await stream.write(text);
      await stream.close();
    }
  }, Object.entries(files));
}

/** Leaves the app and deletes its rows. The backup store and the store account stay. */
export async function uninstallApp(page: Page) {
  await writeRows(page, {});
  await page.evaluate(
    () =>
      new Promise(resolve => {
        indexedDB.deleteDatabase('chalkpoint').onsuccess = resolve;
      }),
  );
}
