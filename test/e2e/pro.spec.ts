import type {Page} from '@playwright/test';
import {createRallyPlay} from '../factories/plays';
import {expect, getButton, openPlay, openTab, test} from './support/fixtures';
import {answerDialog, getDialog, uninstallApp} from './support/importDriver';

const PRO_DIALOG = 'Chalkpoint Pro';
const BUY_BUTTON = 'Unlock for $9.99';

async function openProDialog(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Unlock').tap();
}

async function reportEntitlement(page: Page, isOwned: boolean) {
  await page.evaluate(
    detail => window.dispatchEvent(new CustomEvent('entitlement', {detail})),
    isOwned,
  );
}

/** A free user has a locked button in its place. */
function getDarkModeSwitch(page: Page) {
  return page.getByRole('switch', {name: 'Dark mode'});
}

test('acceptance 5: buying Pro unlocks narration and the name on the title card', async ({
  page,
  launchApp,
}) => {
  const play = createRallyPlay();
  await launchApp({plays: [play]});
  await openPlay(page, play.title);
  await getButton(page, 'Share').tap();
  const titleCard = page.getByRole('img', {name: /^Title card/});
  await expect(titleCard).toHaveAccessibleName(/Chalkpoint$/);

  await getButton(page, 'Narrated video, locked, Pro').tap();
  await expect(page.getByText('Narrated videos are part of Pro')).toBeVisible();
  await answerDialog(page, PRO_DIALOG, BUY_BUTTON);
  await expect(getButton(page, 'Narrated video')).toBeEnabled();

  await getButton(page, 'Edit your name on shares').tap();
  await page.getByRole('textbox', {name: 'Your name'}).fill('Club juniors');
  await getButton(page, 'Save').tap();
  await expect(titleCard).toHaveAccessibleName(/Club juniors$/);
});

test('the dialog names the feature that was tapped', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await openTab(page, 'Settings');
  await getButton(page, 'Dark mode').tap();
  await expect(getDialog(page, PRO_DIALOG)).toContainText(
    'Dark mode is part of Pro',
  );
});

for (const [behavior, buttonName, message] of [
  ['fail', BUY_BUTTON, /didn't go through/],
  ['unreachable', 'Restore purchase', /Couldn't reach the store/],
  ['cancel', 'Restore purchase', /No Pro purchase was found/],
] as const) {
  test(`"${buttonName}" with billing=${behavior} shows a message and unlocks nothing`, async ({
    page,
    launchApp,
  }) => {
    await launchApp({query: {billing: behavior}});
    await openProDialog(page);
    await answerDialog(page, PRO_DIALOG, buttonName);
    await expect(page.getByRole('alert')).toHaveText(message);
    await answerDialog(page, PRO_DIALOG, 'Close');
    await expect(getButton(page, 'Unlock')).toBeVisible();
  });
}

test('a cancelled purchase shows no error', async ({page, launchApp}) => {
  await launchApp({query: {billing: 'cancel'}});
  await openProDialog(page);
  await answerDialog(page, PRO_DIALOG, BUY_BUTTON);
  await expect(getButton(page, 'Restore purchase')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a pending purchase unlocks Pro when it is approved', async ({
  page,
  launchApp,
}) => {
  await launchApp({query: {billing: 'pending'}});
  await openProDialog(page);
  await answerDialog(page, PRO_DIALOG, BUY_BUTTON);
  await expect(getDialog(page, PRO_DIALOG)).toContainText(
    'waiting for approval',
  );
  await reportEntitlement(page, true);
  await expect(getDarkModeSwitch(page)).toBeVisible();
});

test('a refund locks Pro again', async ({page, launchApp}) => {
  await launchApp({query: {pro: '1'}});
  await openTab(page, 'Settings');
  await expect(getDarkModeSwitch(page)).toBeVisible();
  await reportEntitlement(page, false);
  await expect(getButton(page, 'Unlock')).toBeVisible();
});

test('Pro is kept while the store is unreachable', async ({
  page,
  launchApp,
}) => {
  await launchApp({settings: {isPro: true}, query: {billing: 'unreachable'}});
  await openTab(page, 'Settings');
  await expect(getDarkModeSwitch(page)).toBeVisible();
});

test('Pro returns after a reinstall', async ({page, launchApp}) => {
  await launchApp();
  await openProDialog(page);
  await answerDialog(page, PRO_DIALOG, BUY_BUTTON);
  await expect(getDarkModeSwitch(page)).toBeVisible();
  await uninstallApp(page);
  await launchApp();
  await openTab(page, 'Settings');
  await expect(getDarkModeSwitch(page)).toBeVisible();
});
