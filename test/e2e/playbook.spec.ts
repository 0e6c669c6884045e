import type {Page} from '@playwright/test';
import {createEmptyPlay, createRallyPlay} from '../factories/plays';
import {
  createNewPlay,
  expect,
  getButton,
  getPlayCard,
  test,
} from './support/fixtures';
import {readStoredPlays} from './support/storage';
import {getCenter, type TouchDriver} from './support/touch';

const RALLY = createRallyPlay();
const PADEL_PLAY = createEmptyPlay({sport: 'padel', title: 'Víbora'});

async function swipeCard(
  page: Page,
  touch: TouchDriver,
  title: string,
  distanceDp: number,
) {
  const center = await getCenter(getPlayCard(page, title));
  await touch.drag([
    {x: center.x + 100, y: center.y},
    {x: center.x + 100 - distanceDp, y: center.y},
  ]);
}

test('acceptance 1: a fresh install shows the empty playbook', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await expect(page.getByText('No plays yet')).toBeVisible();
  await expect(getButton(page, 'New play')).toBeVisible();
  await expect(getButton(page, 'Start from a pattern')).toBeVisible();
});

test('search finds a play by its cue text', async ({page, launchApp}) => {
  await launchApp({plays: [RALLY, PADEL_PLAY]});
  await page.getByRole('searchbox').fill('OPEN court');
  await expect(
    page.getByTestId('play-card').filter({visible: true}),
  ).toHaveText([/Serve \+1 wide/]);
});

test('the sport filter shows only that sport', async ({page, launchApp}) => {
  await launchApp({plays: [RALLY, PADEL_PLAY]});
  await page.getByRole('radio', {name: 'Padel'}).tap();
  await expect(
    page.getByTestId('play-card').filter({visible: true}),
  ).toHaveText([/Víbora/]);
});

test('a search without results leads back to every play', async ({
  page,
  launchApp,
}) => {
  await launchApp({plays: [RALLY, PADEL_PLAY]});
  await page.getByRole('searchbox').fill('tweener');
  await getButton(page, 'Show all plays').tap();
  await expect(page.getByTestId('play-card')).toHaveCount(2);
});

test('a swipe deletes a play, and Undo brings it back unchanged', async ({
  page,
  touch,
  launchApp,
}) => {
  await launchApp({plays: [RALLY]});
  await swipeCard(page, touch, RALLY.title, 220);
  await expect(page.getByText('No plays yet')).toBeVisible();
  await getButton(page, 'Undo').tap();
  await expect(getPlayCard(page, RALLY.title)).toBeVisible();
  expect(await readStoredPlays(page)).toEqual([RALLY]);
});

test('the card below a swiped card can be opened', async ({
  page,
  touch,
  launchApp,
}) => {
  await launchApp({
    plays: [{...RALLY, updatedAt: '2027-01-05T09:00:00.000Z'}, PADEL_PLAY],
  });
  await swipeCard(page, touch, RALLY.title, 220);
  await expect(getPlayCard(page, RALLY.title)).toBeHidden();
  await getPlayCard(page, PADEL_PLAY.title).tap();
  await expect(page.getByTestId('court-surface')).toBeVisible();
});

test('a play deleted from its menu leaves storage after the undo window', async ({
  page,
  launchApp,
}) => {
  await launchApp({plays: [RALLY, PADEL_PLAY]});
  await getButton(page, `More for ${RALLY.title}`).tap();
  await getButton(page, 'Delete').tap();
  await expect.poll(() => readStoredPlays(page)).toEqual([PADEL_PLAY]);
});

test('Duplicate adds a copy', async ({page, launchApp}) => {
  await launchApp({plays: [RALLY]});
  await getButton(page, `More for ${RALLY.title}`).tap();
  await getButton(page, 'Duplicate').tap();
  await expect(getPlayCard(page, 'Serve +1 wide copy')).toBeVisible();
});

test('a vertical drag on a card scrolls the list', async ({
  page,
  touch,
  launchApp,
}) => {
  await launchApp({
    plays: Array.from({length: 30}, (_, index) => ({
      ...RALLY,
      id: `play-${index}`,
    })),
  });
  await expect(page.getByTestId('play-card').first()).toBeVisible();
  await touch.drag([
    {x: 200, y: 600},
    {x: 200, y: 250},
  ]);
  await expect
    .poll(() => page.getByTestId('play-list').evaluate(list => list.scrollTop))
    .toBeGreaterThan(200);
});

test('a playbook that the board covers mounts no further cards', async ({
  page,
  launchApp,
}) => {
  await launchApp({
    plays: Array.from({length: 200}, (_, index) => ({
      ...RALLY,
      id: `play-${index}`,
    })),
  });
  await page.getByTestId('play-card').first().tap();
  await getButton(page, 'Next shot').tap();
  expect(await page.getByTestId('play-card').count()).toBeLessThan(30);
});

test('padel is doubles only', async ({page, launchApp}) => {
  await launchApp();
  await getButton(page, 'New play').tap();
  await page.getByRole('radio', {name: 'Padel'}).tap();
  await expect(page.getByRole('radio', {name: 'Singles'})).toBeDisabled();
  await expect(page.getByRole('radio', {name: 'Doubles'})).toBeChecked();
});

test('the New play sheet starts on the default sport', async ({
  page,
  launchApp,
}) => {
  await launchApp({settings: {defaultSport: 'pickleball'}});
  await getButton(page, 'New play').tap();
  await expect(page.getByRole('radio', {name: 'Pickleball'})).toBeChecked();
});

test('a drill starts with a player and a ball in place', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await createNewPlay(page, {start: 'Drill'});
  await expect(page.getByTestId('player-A')).toBeVisible();
  await expect(page.getByTestId('ball')).toBeVisible();
});

test('a new play that was never touched does not stay in the list', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await createNewPlay(page);
  await getButton(page, 'Back').tap();
  await expect(page.getByText('No plays yet')).toBeVisible();
});
