import type {Page} from '@playwright/test';
import {
  createNewPlay,
  expect,
  getButton,
  getPlayCard,
  test,
} from './support/fixtures';
import {getPatternCard, selectCategory} from './support/patterns';
import {readStoredPlays} from './support/storage';

const TITLE = 'Serve +1 wide';

async function openPreview(page: Page) {
  await getButton(page, 'Start from a pattern').tap();
  await getPatternCard(page, TITLE).tap();
  return page.getByRole('dialog', {name: TITLE});
}

async function startFromPattern(page: Page) {
  await openPreview(page);
  await getButton(page, 'Use this pattern').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a preview animates, and closing it saves nothing', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  const ball = (await openPreview(page)).getByTestId('ball');

  // The sheet itself slides vertically, so only x shows that the ball moves.
  const firstX = (await ball.boundingBox())?.x;
  await expect.poll(async () => (await ball.boundingBox())?.x).not.toBe(firstX);

  await getButton(page, 'Close').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'Back').tap();
  await expect(page.getByText('No plays yet')).toBeVisible();
});

test('using a pattern opens a saved copy on the board', async ({
  page,
  launchApp,
}) => {
  await launchApp();

  await startFromPattern(page);

  await expect(page.getByTestId('court-surface')).toBeVisible();
  await expect(page.getByTestId('player-B')).toBeVisible();
  await expect
    .poll(() => readStoredPlays(page))
    .toMatchObject([{title: TITLE, sourceTemplateId: 'serve-plus-one-wide'}]);
});

test('Back from the board returns to the playbook, which lists the copy', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await startFromPattern(page);

  await getButton(page, 'Back').tap();

  await expect(getPlayCard(page, TITLE)).toBeVisible();
});

test('editing a copy leaves the pattern as it was', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await startFromPattern(page);
  await page.getByRole('heading', {name: TITLE}).tap();
  await page.getByRole('button', {name: 'Mirror'}).tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'Back').tap();

  await getButton(page, 'Patterns').tap();
  await getPatternCard(page, TITLE).tap();
  await getButton(page, 'Use this pattern').tap();

  const getServerSides = async () =>
    (await readStoredPlays(page))
      .map(play => (play.pieces[0].x > 0.5 ? 'deuce' : 'ad'))
      .sort();
  await expect.poll(getServerSides).toEqual(['ad', 'deuce']);
});

test('a category shows only its own patterns', async ({page, launchApp}) => {
  await launchApp();
  await getButton(page, 'Start from a pattern').tap();

  await selectCategory(page, 'Drills');

  await expect(getPatternCard(page, 'Spanish cross')).toBeVisible();
  await expect(getPatternCard(page, TITLE)).toHaveCount(0);
});

for (const {sport, expectedTitle} of [
  {sport: 'Tennis', expectedTitle: 'Planned poach'},
  {sport: 'Pickleball', expectedTitle: 'Third-shot drop'},
]) {
  test(`the library opens on ${sport} doubles when the New play sheet chose it`, async ({
    page,
    launchApp,
  }) => {
    await launchApp();

    await createNewPlay(page, {sport, format: 'Doubles', start: 'Pattern'});

    await expect(getPatternCard(page, expectedTitle)).toBeInViewport();
  });
}

test('without a choice the library opens on the default sport', async ({
  page,
  launchApp,
}) => {
  await launchApp({settings: {defaultSport: 'padel'}});

  await getButton(page, 'Start from a pattern').tap();

  await expect(getPatternCard(page, 'Serve to the glass')).toBeInViewport();
});
