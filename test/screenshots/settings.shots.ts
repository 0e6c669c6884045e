import {getButton, openTab} from '../e2e/support/fixtures';
import {answerDialog, getDialog} from '../e2e/support/importDriver';
import {createRallyPlay} from '../factories/plays';
import {expect, test} from './fixtures';

const FREE_USER = {isPro: false};
const PRO_DIALOG = 'Chalkpoint Pro';

test('settings and the Pro dialog of a free user', async ({
  page,
  launchApp,
  captureScreen,
}) => {
  await launchApp({settings: FREE_USER, query: {billing: 'pending'}});
  await openTab(page, 'Settings');
  await captureScreen('settings-free');
  await getButton(page, 'Dark mode').tap();
  await captureScreen('pro-offer');
  await answerDialog(page, PRO_DIALOG, 'Unlock for $9.99');
  await expect(getDialog(page, PRO_DIALOG).getByRole('status')).toBeVisible();
  await captureScreen('pro-pending');
  await answerDialog(page, PRO_DIALOG, 'Close');
  await captureScreen('settings-pro-pending');
});

test('an unreachable store', async ({page, launchApp, captureScreen}) => {
  await launchApp({settings: FREE_USER, query: {billing: 'unreachable'}});
  await openTab(page, 'Settings');
  await getButton(page, 'Unlock').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('pro-store-unreachable');
});

test('settings of a Pro user', async ({page, launchApp, captureScreen}) => {
  await launchApp({
    settings: {
      isPro: true,
      shareName: 'Wednesday evening performance squad 2027',
      lastBackupAt: new Date().toISOString(),
    },
  });
  await openTab(page, 'Settings');
  await captureScreen('settings-pro');
  await getButton(page, 'Default sport').tap();
  await captureScreen('settings-default-sport');
  await answerDialog(page, 'Default sport', 'Close');
  await getButton(page, 'Name on shares').tap();
  await captureScreen('settings-share-name');
  await page.getByRole('textbox', {name: 'Your name'}).fill('Ana '.repeat(12));
  await captureScreen('settings-share-name-too-long');
});

for (const behavior of ['signedOut', 'full', 'unreachable', 'android']) {
  test(`backup store: ${behavior}`, async ({
    page,
    launchApp,
    captureScreen,
  }) => {
    await launchApp({plays: [createRallyPlay()], query: {backup: behavior}});
    await openTab(page, 'Settings');
    await getButton(page, 'Back up now').tap();
    await expect(page.getByText(/Backup saved|Couldn't back up/)).toBeVisible();
    await getButton(page, 'Import').scrollIntoViewIfNeeded();
    await captureScreen(`settings-backup-${behavior}`);
  });
}
