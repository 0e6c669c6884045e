import {getButton} from '../e2e/support/fixtures';
import {launchShareSheet, waitForExport} from '../e2e/support/shareDriver';
import {createTimedPlay} from '../factories/exports';
import {
  createEmptyPlay,
  createLargestPlay,
  createRallyPlay,
} from '../factories/plays';
import {expect, test} from './fixtures';

const play = createRallyPlay();

test('share sheet and export progress', async ({
  page,
  launchApp,
  captureScreen,
}) => {
  await launchShareSheet({page, launchApp}, play, {query: {export: 'slow'}});
  await captureScreen('share');
  await getButton(page, 'GIF').tap();
  await expect(page.getByText(/Making your GIF… [1-9]/)).toBeVisible();
  await captureScreen('share-progress');
});

test('export result', async ({page, launchApp, captureScreen}) => {
  await launchShareSheet({page, launchApp}, play);
  await getButton(page, 'GIF').tap();
  await waitForExport(page);
  await captureScreen('share-result');
  await getButton(page, 'Save to Photos').tap();
  await captureScreen('share-result-saved');
});

test('Photos denied', async ({page, launchApp, captureScreen}) => {
  await launchShareSheet({page, launchApp}, createTimedPlay(1, 300), {
    query: {photos: 'denied'},
  });
  await getButton(page, 'GIF').tap();
  await waitForExport(page);
  await getButton(page, 'Save to Photos').tap();
  await captureScreen('share-photos-denied');
});

test('full disk, offline and an empty play', async ({
  page,
  launchApp,
  captureScreen,
}) => {
  await launchShareSheet({page, launchApp}, createEmptyPlay(), {
    query: {disk: 'full', network: 'offline'},
  });
  await captureScreen('share-empty-offline');
  await getButton(page, 'GIF').tap();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('share-disk-full');
});

test('interrupted export and failed link', async ({
  page,
  launchApp,
  captureScreen,
}) => {
  await launchShareSheet({page, launchApp}, play, {
    query: {export: 'interrupted', share: 'fail'},
  });
  await getButton(page, 'Video').tap();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('share-interrupted');
  await getButton(page, 'Live link').tap();
  await captureScreen('share-link-failed');
});

test('live link', async ({page, launchApp, captureScreen}) => {
  await launchShareSheet({page, launchApp}, play, {query: {share: 'slow'}});
  await getButton(page, 'Live link').tap();
  await captureScreen('share-link-creating');
  await expect(page.getByTestId('share-link')).toBeVisible();
  await captureScreen('share-link');
});

test('longest play and texts', async ({page, launchApp, captureScreen}) => {
  const {title, situation} = createLargestPlay();
  await launchShareSheet(
    {page, launchApp},
    {...createTimedPlay(30, 3000), title, situation},
    {
      settings: {
        isPro: true,
        shareName: 'Maximiliane Wolfeschlegelstein Academy',
      },
    },
  );
  await captureScreen('share-longest');
});
