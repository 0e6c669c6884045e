import {getButton, openTab} from '../e2e/support/fixtures';
import {
  answerDialog,
  getDialog,
  writeBackupStoreFiles,
} from '../e2e/support/importDriver';
import {buildGenerationFileName} from '../factories/backup';
import {expect, test} from './fixtures';

const DAY_MS = 86_400_000;

for (const [name, query] of Object.entries<Record<string, string>>({
  empty: {},
  'signed-out': {backup: 'signedOut'},
  failed: {backup: 'unreachable'},
})) {
  test(`restore: ${name}`, async ({page, launchApp, captureScreen}) => {
    await launchApp({query});
    await openTab(page, 'Settings');
    await getButton(page, 'Restore').tap();
    await expect(getButton(page, /Retry|Import a file/)).toBeVisible();
    await captureScreen(`restore-${name}`);
  });
}

test('restore: loading', async ({page, launchApp, captureScreen}) => {
  await launchApp();
  await page.evaluate(() => {
    navigator.storage.getDirectory = () => new Promise(() => undefined);
  });
  await openTab(page, 'Settings');
  await getButton(page, 'Restore').tap();
  await captureScreen('restore-loading');
});

test('the offer and the list', async ({page, launchApp, captureScreen}) => {
  const fileNames = [0, 1, 4, 40, 400].map((ageDays, index) =>
    buildGenerationFileName({
      installationId: index < 3 ? 'phone' : 'tablet',
      deviceName: index < 3 ? 'iPhone' : 'iPad',
      createdAtMs: Date.now() - ageDays * DAY_MS,
      playCount: 42 - 9 * index,
      frameCount: index < 3 ? 3 : 1,
    }),
  );
  await launchApp();
  await writeBackupStoreFiles(
    page,
    Object.fromEntries(fileNames.map(fileName => [fileName, ''])),
  );
  await page.goto('/');
  await expect(getDialog(page, 'Restore your backup?')).toBeVisible();
  await captureScreen('restore-offer');
  await answerDialog(page, 'Restore your backup?', 'Not now');
  await openTab(page, 'Settings');
  await getButton(page, 'Restore').tap();
  await expect(page.getByRole('heading', {name: 'iPad'})).toBeVisible();
  await captureScreen('restore-list');
});
