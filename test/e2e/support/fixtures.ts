import {test as base, expect, type Page} from '@playwright/test';
import {
  createStorageRows,
  type StorageContent,
} from '../../../dev/sampleData/createStorageRows';
import {writeRows} from './storage';
import {TouchDriver} from './touch';

export {expect};

export interface LaunchOptions extends StorageContent {
  /** Query parameters that select stand-in behavior. */
  query?: Record<string, string>;
}

interface Fixtures {
  /** Starts the app on a device that holds the given content, and waits for the tab bar. */
  launchApp: (options?: LaunchOptions) => Promise<void>;
  touch: TouchDriver;
  failOnPageError: void;
}

export const test = base.extend<Fixtures>({
  launchApp: ({page}, provide) =>
    provide(async ({query, ...content} = {}) => {
      await writeRows(page, createStorageRows(content));
      await page.goto(`/?${new URLSearchParams(query).toString()}`);
      await expect(page.getByRole('tab', {name: 'Playbook'})).toBeVisible({
        timeout: 60_000,
      });
    }),
  touch: async ({page}, provide) => provide(await TouchDriver.create(page)),
  failOnPageError: [
    async ({page}, provide) => {
      const messages: string[] = [];
      page.on('pageerror', error =>
        messages.push(error.stack ?? error.message),
      );
      await provide();
      expect(messages).toEqual([]);
    },
    {auto: true},
  ],
});

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

export async function openTab(
  page: Page,
  name: 'Playbook' | 'My Bag' | 'Settings',
) {
  await page.getByRole('tab', {name}).tap();
}

/** A play's card is named by its title, followed by its details. */
export function getPlayCard(page: Page, title: string) {
  return page
    .getByTestId('play-card')
    .filter({has: page.getByText(title, {exact: true})});
}

export async function openPlay(page: Page, title: string) {
  await getPlayCard(page, title).tap();
  await expect(page.getByTestId('court-surface')).toBeVisible();
}

/** Goes from the playbook through the New play sheet to the board. */
export async function createNewPlay(
  page: Page,
  {sport = 'Tennis', format = 'Singles', start = 'Blank court'} = {},
) {
  await getButton(page, 'New play').tap();
  const sheet = page.getByRole('dialog', {name: 'New play'});
  await sheet.getByRole('radio', {name: sport}).tap();
  await sheet.getByRole('radio', {name: format}).tap();
  await sheet.getByRole('button', {name: start}).tap();
  await expect(page.getByTestId('scrim')).toHaveCount(0);
}
