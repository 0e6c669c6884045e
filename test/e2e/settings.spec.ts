import type {Page} from '@playwright/test';
import {expect, getButton, openTab, test} from './support/fixtures';
import {answerDialog, getDialog} from './support/importDriver';
import {readRows} from './support/storage';

const PRO_USER = {settings: {isPro: true}, query: {pro: '1'}};

async function typeShareName(page: Page, text: string) {
  await openTab(page, 'Settings');
  await getButton(page, 'Name on shares').tap();
  await page.getByRole('textbox', {name: 'Your name'}).fill(text);
}

function waitForSettingsRow(page: Page, expectedText: string) {
  return expect
    .poll(async () => (await readRows(page, 'settings:'))['settings:app'])
    .toContain(expectedText);
}

test('a new play starts on the default sport', async ({page, launchApp}) => {
  await launchApp();
  await openTab(page, 'Settings');
  await getButton(page, 'Default sport').tap();
  await page.getByRole('radio', {name: 'Pickleball'}).tap();
  await openTab(page, 'Playbook');
  await getButton(page, 'New play').tap();
  await expect(
    getDialog(page, 'New play').getByRole('radio', {name: 'Pickleball'}),
  ).toBeChecked();
});

test('dark mode is still on after a restart', async ({page, launchApp}) => {
  await launchApp(PRO_USER);
  await openTab(page, 'Settings');
  await page.getByRole('switch', {name: 'Dark mode'}).tap();
  await waitForSettingsRow(page, '"darkMode":true');
  await page.reload();
  await expect(page.getByRole('tablist')).toHaveCSS(
    'background-color',
    'rgb(17, 20, 18)',
  );
});

test('the name on shares is saved without stray spaces', async ({
  page,
  launchApp,
}) => {
  await launchApp(PRO_USER);
  await typeShareName(page, '  Club   juniors 🎾 ');
  await getButton(page, 'Save').tap();
  await waitForSettingsRow(page, '"shareName":"Club juniors 🎾"');
});

test('a name over the limit names the limit', async ({page, launchApp}) => {
  await launchApp(PRO_USER);
  await typeShareName(page, '🎾'.repeat(40));
  await expect(getButton(page, 'Save')).toBeEnabled();
  await page.keyboard.type('x');
  await expect(page.getByRole('alert')).toHaveText(/40 characters or fewer/);
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('a typed name is not lost without a question', async ({
  page,
  launchApp,
}) => {
  await launchApp(PRO_USER);
  await typeShareName(page, 'Ana');
  await getButton(page, 'Close').tap();
  await answerDialog(page, 'Discard your changes?', 'Keep editing');
  await expect(page.getByRole('textbox')).toHaveValue('Ana');
});

test('stats are sent until the switch is turned off', async ({
  page,
  launchApp,
}) => {
  const eventNames: string[] = [];
  await page.route('**/events', route => {
    eventNames.push((route.request().postDataJSON() as {name: string}).name);
    return route.fulfill({status: 204});
  });
  await launchApp();
  await openTab(page, 'Settings');
  await page.getByRole('switch', {name: 'Anonymous stats'}).tap();
  await getButton(page, 'Unlock').tap();
  await getButton(page, 'Unlock for $9.99').tap();
  await expect(page.getByRole('switch', {name: 'Dark mode'})).toBeVisible();
  expect(eventNames).toEqual(['app_opened']);
});

test('a failed stats request shows nothing', async ({page, launchApp}) => {
  const failedRequest = page.waitForEvent('requestfailed', request =>
    request.url().endsWith('/events'),
  );
  await page.route('**/events', route => route.abort());
  await launchApp();
  await failedRequest;
  await openTab(page, 'Settings');
  await expect(page.getByRole('alert')).toHaveCount(0);
});
