import type {Page} from '@playwright/test';
import {createTimedPlay} from '../factories/exports';
import {createEmptyPlay, createRallyPlay} from '../factories/plays';
import {probeMedia} from './support/decodeMedia';
import {expect, getButton, test} from './support/fixtures';
import {
  closeShareSheet,
  downloadExport,
  getShareSheet,
  launchShareSheet,
  listFileNames,
  PRO_OPTIONS,
  waitForExport,
} from './support/shareDriver';
import {getCenter} from './support/touch';

const play = createRallyPlay();

function listExports(page: Page) {
  return listFileNames(page, 'cache/exports');
}

async function startSlowVideo(page: Page) {
  await getButton(page, 'Video').tap();
  await expect(page.getByText(/Making your video… [1-9]/)).toBeVisible();
}

test('acceptance 6: cancelling a video leaves no file and a usable board', async ({
  page,
  launchApp,
  touch,
}) => {
  await launchShareSheet({page, launchApp}, play, {query: {export: 'slow'}});
  await startSlowVideo(page);

  await getButton(page, 'Cancel').tap();

  await expect(getButton(page, 'Video')).toBeEnabled();
  expect(await listExports(page)).toEqual([]);
  await closeShareSheet(page);
  const start = await getCenter(page.getByTestId('player-B'));
  await touch.drag([start, {x: start.x + 120, y: start.y + 30}]);
  await expect(getButton(page, 'Undo')).toBeEnabled();
});

test('acceptance 7: offline, Live link is disabled and a GIF still exports', async ({
  page,
  context,
  launchApp,
}) => {
  await launchShareSheet({page, launchApp}, play);

  await context.setOffline(true);

  await expect(getButton(page, 'Live link')).toBeDisabled();
  await expect(getButton(page, 'Live link')).toContainText(
    'Needs a connection',
  );
  await getButton(page, 'GIF').tap();
  expect(probeMedia(await downloadExport(page)).codecs).toEqual(['gif']);
});

test('closing the sheet cancels its export', async ({page, launchApp}) => {
  await launchShareSheet({page, launchApp}, play, {query: {export: 'slow'}});
  await startSlowVideo(page);

  await closeShareSheet(page);

  await expect.poll(() => listExports(page)).toEqual([]);
});

test('the other options are disabled during an export', async ({
  page,
  launchApp,
}) => {
  await launchShareSheet({page, launchApp}, play, {query: {export: 'slow'}});

  await startSlowVideo(page);

  for (const name of ['GIF', 'Live link', /^Narrated video/]) {
    await expect(getButton(page, name)).toBeDisabled();
  }
});

for (const [query, message] of [
  [{disk: 'full'}, 'Your device is out of space'],
  [{export: 'interrupted'}, 'It was interrupted'],
] as const) {
  test(`a failed export says "${message}" and leaves no file`, async ({
    page,
    launchApp,
  }) => {
    await launchShareSheet({page, launchApp}, createTimedPlay(1, 300), {query});

    await getButton(page, 'GIF').tap();

    await expect(getShareSheet(page).getByRole('alert')).toContainText(message);
    await expect(getButton(page, 'Retry')).toBeEnabled();
    expect(await listExports(page)).toEqual([]);
  });
}

test('Save to Photos saves the file once', async ({page, launchApp}) => {
  await launchShareSheet({page, launchApp}, createTimedPlay(1, 300));
  await getButton(page, 'GIF').tap();

  const path = await downloadExport(page, 'Save to Photos');

  expect(probeMedia(path).codecs).toEqual(['gif']);
  await expect(page.getByText('Saved to Photos')).toBeVisible();
  await expect(getButton(page, 'Save to Photos')).toBeHidden();
});

test('when Photos is denied, the share sheet is offered', async ({
  page,
  launchApp,
}) => {
  await launchShareSheet({page, launchApp}, createTimedPlay(1, 300), {
    query: {photos: 'denied'},
  });
  await getButton(page, 'GIF').tap();
  await waitForExport(page);

  await getButton(page, 'Save to Photos').tap();

  await expect(page.getByRole('alert')).toContainText(
    "isn't allowed to add to Photos",
  );
  expect(await downloadExport(page, 'Share instead')).toMatch(/\.gif$/);
});

test('earlier exports are removed at launch', async ({page, launchApp}) => {
  await launchShareSheet({page, launchApp}, createTimedPlay(1, 300));
  await getButton(page, 'GIF').tap();
  await waitForExport(page);
  expect(await listExports(page)).toHaveLength(1);

  await launchApp();

  await expect.poll(() => listExports(page)).toEqual([]);
});

test('the sheet says first that a 90 s play runs faster to fit', async ({
  page,
  launchApp,
}) => {
  await launchShareSheet({page, launchApp}, createTimedPlay(30, 3000));

  await expect(page.getByText('will run at 1.6× to fit')).toBeVisible();
  await expect(page.getByText('Runs for 60 seconds')).toBeVisible();
});

test('an empty play is announced as still, and exports its title card and court', async ({
  page,
  launchApp,
}) => {
  await launchShareSheet({page, launchApp}, createEmptyPlay());

  await expect(page.getByText('Nothing moves in this play yet')).toBeVisible();
  await getButton(page, 'GIF').tap();
  expect(probeMedia(await downloadExport(page)).frameDelaysMs).toEqual([
    2000, 1600,
  ]);
});

test('a free user sees the app mark, and Narrated video offers Pro', async ({
  page,
  launchApp,
}) => {
  await launchShareSheet({page, launchApp}, play, {
    settings: {shareName: 'Club juniors'},
  });
  await expect(
    page.getByRole('img', {name: /^Title card.*Chalkpoint$/}),
  ).toBeVisible();

  await getButton(page, 'Narrated video, locked, Pro').tap();

  await expect(page.getByText('Narrated videos are part of Pro')).toBeVisible();
});

test('a Pro user edits the name on the title card', async ({
  page,
  launchApp,
}) => {
  await launchShareSheet({page, launchApp}, play, PRO_OPTIONS);

  await getButton(page, 'Edit your name on shares').tap();
  await page.getByRole('textbox').fill('Club juniors');
  await getButton(page, 'Save').tap();

  await expect(page.getByRole('img', {name: /^Title card/})).toContainText(
    'Club juniors',
  );
});
