import {createLargestPlay, createRallyPlay} from '../factories/plays';
import {getButton, getPlayCard} from '../e2e/support/fixtures';
import {writeRows} from '../e2e/support/storage';
import {getCenter} from '../e2e/support/touch';
import {expect, test} from './fixtures';

const RALLY = createRallyPlay({updatedAt: new Date().toISOString()});

test('empty playbook and the New play sheet', async ({
  page,
  launchApp,
  captureScreen,
}) => {
  await launchApp();
  await captureScreen('playbook-empty');
  await getButton(page, 'New play').tap();
  await captureScreen('new-play');
  await page.getByRole('radio', {name: 'Padel'}).tap();
  await captureScreen('new-play-padel');
});

test('playbook', async ({page, touch, launchApp, captureScreen}) => {
  await launchApp({plays: [RALLY, createLargestPlay()]});
  await captureScreen('playbook');
  await page.getByRole('searchbox').fill('tweener');
  await captureScreen('playbook-no-results');
  await getButton(page, 'Show all plays').tap();
  const center = await getCenter(getPlayCard(page, RALLY.title));
  await touch.press(center);
  await touch.moveAlong([center, {x: center.x - 130, y: center.y}]);
  await captureScreen('playbook-swipe');
  await touch.release();
  await captureScreen('playbook-deleted');
  await getButton(page, /^More for/)
    .first()
    .tap();
  await captureScreen('playbook-actions');
});

test('storage notices', async ({page, launchApp, captureScreen}) => {
  await writeRows(page, {'play:broken': '{'});
  await launchApp({plays: [RALLY]});
  await captureScreen('storage-corrupt-row');
  await page.evaluate(() =>
    history.replaceState(null, '', '?storage=writeError'),
  );
  await getButton(page, 'Dismiss').tap();
  await getButton(page, /^More for/).tap();
  await getButton(page, 'Duplicate').tap();
  await captureScreen('storage-write-failed');
});

test('a screen that fails to render', async ({
  page,
  launchApp,
  captureScreen,
}) => {
  await launchApp({plays: [RALLY]});
  // The search normalizes its query while the playbook renders.
  await page.evaluate(() => {
    Object.assign(Object.getPrototypeOf('') as object, {normalize: undefined});
  });
  await page.getByRole('searchbox').fill('serve');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen('screen-error');
});

test('launch states', async ({page, captureScreen}) => {
  await page.goto('/?storage=slowRead');
  await expect(page.getByText('taking longer than usual')).toBeVisible();
  await captureScreen('launch-slow');
  await writeRows(page, {'settings:app': '{"formatVersion":99}'});
  await page.goto('/?storage=readError');
  await captureScreen('launch-failed');
  await page.goto('/');
  await captureScreen('launch-newer-format');
});
