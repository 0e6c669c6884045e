import type {Page} from '@playwright/test';
import type {Play} from 'domain/play/types';
import {createRallyPlay} from '../factories/plays';
import {expect, getButton, test} from './support/fixtures';
import {
  closeShareSheet,
  launchShareSheet,
  openShareSheet,
  PRO_OPTIONS,
} from './support/shareDriver';
import {getCenter} from './support/touch';

const play = createRallyPlay();

/** Answers each `POST /shares` with the next of `statuses`, and returns the posted bodies. */
async function mockShareRoute(page: Page, statuses: number[]) {
  const bodies: {playJson: Play; shareName: string | null}[] = [];
  await page.route('/shares', route => {
    const count = bodies.push(
      route.request().postDataJSON() as (typeof bodies)[0],
    );
    return route.fulfill({
      status: statuses[count - 1],
      json: {shareId: `shareId00${count}`},
    });
  });
  return bodies;
}

test('the sheet says who can watch before a link is made', async ({
  page,
  launchApp,
}) => {
  await launchShareSheet({page, launchApp}, play);

  await expect(getButton(page, 'Live link')).toContainText(
    'Anyone with the link can watch',
  );
});

test('a new link is shown and goes to the system share sheet', async ({
  page,
  launchApp,
}) => {
  await launchShareSheet({page, launchApp}, play, {query: {share: 'ok'}});
  const shared = await page.evaluateHandle(() => {
    const urls: string[] = [];
    window.addEventListener('shareUrl', event =>
      urls.push((event as CustomEvent<string>).detail),
    );
    return urls;
  });

  await getButton(page, 'Live link').tap();
  await getButton(page, 'Share link').tap();

  const url = await page.getByTestId('share-link').innerText();
  expect(url).toMatch(/\/p\/\w{10}$/);
  expect(await shared.jsonValue()).toEqual([url]);
});

test('a server error offers Retry, which creates the link', async ({
  page,
  launchApp,
}) => {
  await mockShareRoute(page, [503, 201]);
  await launchShareSheet({page, launchApp}, play);

  await getButton(page, 'Live link').tap();
  await expect(page.getByText("Couldn't create link")).toBeVisible();
  await getButton(page, 'Retry').tap();

  await expect(page.getByTestId('share-link')).toContainText('/p/shareId002');
});

test('a request without a response times out', async ({page, launchApp}) => {
  await page.route('/shares', () => undefined);
  await launchShareSheet({page, launchApp}, play);

  await getButton(page, 'Live link').tap();

  await expect(page.getByText('Creating your link…')).toBeVisible();
  await expect(page.getByText("Couldn't create link")).toBeVisible({
    timeout: 25_000,
  });
});

test('a pending link can be cancelled', async ({page, launchApp}) => {
  await page.route('/shares', () => undefined);
  await launchShareSheet({page, launchApp}, play);
  await getButton(page, 'Live link').tap();

  await getButton(page, 'Cancel').tap();

  await expect(getButton(page, 'Live link')).toBeEnabled();
});

test('Live link follows the connection while the sheet is open', async ({
  page,
  context,
  launchApp,
}) => {
  await launchShareSheet({page, launchApp}, play);

  await context.setOffline(true);
  await expect(getButton(page, 'Live link')).toBeDisabled();
  await context.setOffline(false);
  await expect(getButton(page, 'Live link')).toBeEnabled();
});

test('each link posts the play as it is now', async ({
  page,
  launchApp,
  touch,
}) => {
  const bodies = await mockShareRoute(page, [201, 201]);
  await launchShareSheet({page, launchApp}, play);
  await getButton(page, 'Live link').tap();
  await expect(page.getByTestId('share-link')).toBeVisible();
  await closeShareSheet(page);

  const start = await getCenter(page.getByTestId('ball'));
  await touch.drag([start, {x: start.x - 100, y: start.y + 380}]);
  await openShareSheet(page);
  await getButton(page, 'Live link').tap();

  await expect(page.getByTestId('share-link')).toContainText('/p/shareId002');
  const shotCounts = bodies.map(
    ({playJson}) => playJson.paths.filter(path => path.kind === 'shot').length,
  );
  expect(shotCounts).toEqual([3, 4]);
});

test("a Pro user's link carries their name", async ({page, launchApp}) => {
  const bodies = await mockShareRoute(page, [201]);
  await launchShareSheet({page, launchApp}, play, {
    ...PRO_OPTIONS,
    settings: {isPro: true, shareName: 'Club juniors'},
  });

  await getButton(page, 'Live link').tap();

  await expect.poll(() => bodies[0]?.shareName).toBe('Club juniors');
});
