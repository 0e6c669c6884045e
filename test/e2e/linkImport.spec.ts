import {createRallyPlay} from '../factories/plays';
import {expect, openPlay, test} from './support/fixtures';
import {answerDialog, getDialog, openUrl} from './support/importDriver';
import {publishPlay} from './support/links';
import {readStoredPlays} from './support/storage';

const PLAY = createRallyPlay();
const QUESTION = 'Import 1 play?';

test('a link that launches the app asks, then opens the play on the board', async ({
  page,
}) => {
  const {url} = await publishPlay(PLAY, 'Club juniors');
  await page.goto(`/?open=${encodeURIComponent(url)}`);
  await expect(getDialog(page, QUESTION)).toContainText(
    'Shared by Club juniors',
  );
  await answerDialog(page, QUESTION, 'Import');
  await expect(page.getByTestId('court-surface')).toBeVisible();
  expect(await readStoredPlays(page)).toEqual([PLAY]);
});

test('a link to a play that is already here opens it without a question', async ({
  page,
  launchApp,
}) => {
  const {shareId} = await publishPlay(PLAY);
  await launchApp({plays: [PLAY]});
  await openUrl(page, `chalkpoint://p/${shareId}`);
  await expect(page.getByTestId('court-surface')).toBeVisible();
  expect(await readStoredPlays(page)).toEqual([PLAY]);
});

test('a link to another version of the open play opens as a copy', async ({
  page,
  launchApp,
}) => {
  const {url} = await publishPlay({...PLAY, title: 'Other'});
  await launchApp({plays: [PLAY]});
  await openPlay(page, PLAY.title);
  await openUrl(page, url);
  await answerDialog(page, QUESTION, 'Import');
  await expect(
    page.getByRole('heading', {name: 'Other (imported)'}),
  ).toBeVisible();
  expect(await readStoredPlays(page)).toContainEqual(PLAY);
});

test('an unknown link is no longer available', async ({page, launchApp}) => {
  await launchApp();
  await openUrl(page, 'chalkpoint://p/0000000000');
  await expect(
    getDialog(page, 'This link is no longer available'),
  ).toBeVisible();
});

test('a link opened offline imports after Retry', async ({
  page,
  context,
  launchApp,
}) => {
  const {url} = await publishPlay(PLAY);
  await launchApp();
  await context.setOffline(true);
  await openUrl(page, url);
  await expect(getDialog(page, 'Needs a connection')).toBeVisible();
  await context.setOffline(false);
  await page.getByRole('button', {name: 'Retry'}).tap();
  await answerDialog(page, QUESTION, 'Import');
  await expect(page.getByTestId('court-surface')).toBeVisible();
});

test('a link from a newer version says to update', async ({
  page,
  launchApp,
}) => {
  await page.route('**/shares/*', route =>
    route.fulfill({json: {formatVersion: 99, playJson: {}}}),
  );
  await launchApp();
  await openUrl(page, 'chalkpoint://p/0000000000');
  await expect(getDialog(page, 'Update Chalkpoint')).toBeVisible();
});
