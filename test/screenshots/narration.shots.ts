import {getButton} from '../e2e/support/fixtures';
import {
  closeShareSheet,
  launchShareSheet,
  openShareSheet,
  recordTake,
  waitForExport,
} from '../e2e/support/shareDriver';
import {getCenter} from '../e2e/support/touch';
import {createRallyPlay} from '../factories/plays';
import {expect, test} from './fixtures';

const play = createRallyPlay();
const settings = {isPro: true, shareName: 'Club juniors'};

test('recording', async ({page, launchApp, captureScreen}) => {
  await launchShareSheet({page, launchApp}, play, {settings});
  await getButton(page, 'Narrated video').tap();
  await page.getByRole('radio', {name: '0.5×'}).last().tap();
  await captureScreen('narration-ready');
  await getButton(page, 'Record').tap();
  await expect(page.getByText(/0:0[3-9] \/ 1:00/)).toBeVisible();
  await getButton(page, 'Pause').tap();
  await captureScreen('narration-paused');
  await getButton(page, 'Resume').tap();
  await captureScreen('narration-recording');
  await expect(page.getByText('The play has ended')).toBeVisible();
  await captureScreen('narration-ended');
  await getButton(page, 'Finish').tap();
  await captureScreen('narration-review');
  await getButton(page, 'Back').tap();
  await captureScreen('narration-discard');
});

test('countdown', async ({page, launchApp, captureScreen}) => {
  await launchShareSheet({page, launchApp}, play, {settings});
  await getButton(page, 'Narrated video').tap();
  await getButton(page, 'Record').tap();
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen('narration-countdown');
});

test('microphone denied', async ({page, launchApp, captureScreen}) => {
  await launchShareSheet({page, launchApp}, play, {
    settings,
    query: {microphone: 'denied'},
  });
  await getButton(page, 'Narrated video').tap();
  await getButton(page, 'Record').tap();
  await captureScreen('narration-microphone-denied');
});

test('recorded and changed since', async ({
  page,
  launchApp,
  captureScreen,
  touch,
}) => {
  test.slow();
  await launchShareSheet({page, launchApp}, play, {settings});
  await getButton(page, 'Narrated video').tap();
  await recordTake(page);
  await getButton(page, 'Accept').tap();
  await waitForExport(page);
  await captureScreen('share-narration-result');
  await getButton(page, 'More ways to share').tap();
  await getButton(page, 'Listen back or re-record').scrollIntoViewIfNeeded();
  await captureScreen('share-narration-recorded');
  await closeShareSheet(page);

  const start = await getCenter(page.getByTestId('ball'));
  await touch.drag([start, {x: start.x - 60, y: start.y + 240}]);
  await openShareSheet(page);
  await getButton(page, 'Re-record').scrollIntoViewIfNeeded();
  await captureScreen('share-narration-stale');
  await getButton(page, 'Re-record').tap();
  await captureScreen('narration-stale');
});
