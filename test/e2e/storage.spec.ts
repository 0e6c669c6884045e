import type {Page} from '@playwright/test';
import {createStorageRows} from '../../dev/sampleData/createStorageRows';
import {createRallyPlay} from '../factories/plays';
import {
  expect,
  getButton,
  getPlayCard,
  openPlay,
  test,
} from './support/fixtures';
import {readRows, readStoredPlays, writeRows} from './support/storage';

const RALLY = createRallyPlay();

function setStorageBehavior(page: Page, behavior: string) {
  return page.evaluate(
    query => history.replaceState(null, '', query),
    `?storage=${behavior}`,
  );
}

test('a read error at launch offers Retry, which finds every play', async ({
  page,
}) => {
  await writeRows(page, createStorageRows({plays: [RALLY]}));
  await page.goto('/?storage=readError');
  await expect(page.getByText("Couldn't open your playbook")).toBeVisible();
  await setStorageBehavior(page, 'ok');
  await getButton(page, 'Retry').tap();
  await expect(getPlayCard(page, RALLY.title)).toBeVisible();
});

test('a slow read at launch says so and loses nothing', async ({page}) => {
  await writeRows(page, createStorageRows({plays: [RALLY]}));
  await page.goto('/?storage=slowRead');
  await expect(page.getByText('taking longer than usual')).toBeVisible();
  await expect(getPlayCard(page, RALLY.title)).toBeVisible();
});

test('a corrupt row is reported and kept while other plays open', async ({
  page,
  launchApp,
}) => {
  await writeRows(page, {'play:corrupt': '{"formatVer'});
  await launchApp({plays: [RALLY]});
  await expect(page.getByText("1 saved item couldn't be read")).toBeVisible();
  await openPlay(page, RALLY.title);
  expect(await readRows(page, 'play:corrupt')).toEqual({
    'play:corrupt': '{"formatVer',
  });
});

test('corrupt settings are reported without a pointer to backups, which hold none', async ({
  page,
}) => {
  await writeRows(page, {'settings:app': '{'});
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText(
    "Your settings or a voice-over couldn't be read",
  );
});

test('a failed write is shown until a retry stores it', async ({
  page,
  launchApp,
}) => {
  await launchApp({plays: [RALLY], query: {storage: 'writeError'}});
  await getButton(page, `More for ${RALLY.title}`).tap();
  await getButton(page, 'Duplicate').tap();
  const notice = page.getByText("Your latest changes aren't saved yet");
  await expect(notice).toBeVisible();
  await setStorageBehavior(page, 'ok');
  await expect(notice).toBeHidden();
  await expect.poll(() => readStoredPlays(page)).toHaveLength(2);
});
