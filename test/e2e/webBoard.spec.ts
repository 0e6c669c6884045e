import type {Page} from '@playwright/test';
import {getShots} from 'domain/play/records';
import {playSchema} from 'domain/play/schema';
import {createRallyPlay} from '../factories/plays';
import {expect, test} from './support/boardFixtures';
import {getButton, getPlayCard} from './support/fixtures';
import {
  BOARD_URL,
  openWebCopy,
  readLinkUrl,
  refuseStorageWrites,
  serverShareApi,
  startWebDraft,
} from './support/links';

const NEAR_BASELINE = {x: 0.5, y: 0.9};
const FAR_BASELINE = {x: 0.3, y: 0.1};

/** Sends the open play and returns it as the server stored it. */
async function sendPlay(page: Page) {
  await getButton(page, 'Send to my board').click();
  const shareId = (await readLinkUrl(page)).slice(-10);
  return playSchema.parse((await serverShareApi.getShare(shareId)).playJson);
}

test('a new play has the chosen sport and format', async ({page}) => {
  await startWebDraft(page, 'Padel');

  expect(await sendPlay(page)).toMatchObject({
    sport: 'padel',
    format: 'doubles',
  });
});

test('a tap right after a quick drag is not lost', async ({page, board}) => {
  await openWebCopy(page, createRallyPlay());
  await board.dragBall({x: 0.7, y: 0.8});

  await getButton(page, 'Undo').tap();

  expect(getShots(await sendPlay(page))).toHaveLength(3);
});

test('a draft survives a reload', async ({page, board}) => {
  await startWebDraft(page);
  await board.drawRally();

  await page.reload();

  expect(getShots(await sendPlay(page))).toHaveLength(3);
});

test('opening a copy keeps the existing draft', async ({page, board}) => {
  await startWebDraft(page);
  await board.tap(NEAR_BASELINE);
  await expect(page.getByTestId('player-A')).toBeVisible();

  await openWebCopy(page, createRallyPlay());
  await getButton(page, 'Back').tap();
  await getPlayCard(page, 'Tennis play').tap();

  await expect(page.getByTestId('player-A')).toBeVisible();
});

test('a reload of an edited copy keeps the edit', async ({page, board}) => {
  await openWebCopy(page, createRallyPlay());
  await board.dragBall({x: 0.7, y: 0.8});

  await page.reload();

  expect(getShots(await sendPlay(page))).toHaveLength(4);
});

test('copying the same play twice makes one draft', async ({page}) => {
  const play = createRallyPlay();
  await openWebCopy(page, play);
  await openWebCopy(page, play);

  await getButton(page, 'Back').tap();

  await expect(getPlayCard(page, play.title)).toHaveCount(1);
});

test('an edit in one tab appears in another', async ({
  page,
  context,
  board,
}) => {
  await startWebDraft(page);
  const otherTab = await context.newPage();
  await otherTab.goto(page.url());
  await otherTab.getByTestId('court-surface').waitFor();

  await page.bringToFront();
  await board.tap(NEAR_BASELINE);

  await expect(otherTab.getByTestId('player-A')).toBeVisible();
});

test('a deleted draft stays deleted after a reload', async ({page}) => {
  await startWebDraft(page);
  await page.goBack();

  await getButton(page, 'Delete Tennis play').tap();
  await page.reload();

  await expect(getButton(page, 'Blank court')).toBeVisible();
  await expect(page.getByTestId('play-card')).toHaveCount(0);
});

test('Undo restores a deleted draft', async ({page}) => {
  await startWebDraft(page);
  await page.goBack();
  await getButton(page, 'Delete Tennis play').tap();

  await getButton(page, 'Undo').tap();
  await page.reload();

  await expect(getPlayCard(page, 'Tennis play')).toBeVisible();
});

test('an unreadable draft is reported and left unchanged', async ({page}) => {
  await page.goto(BOARD_URL);
  await page.evaluate(() => localStorage.setItem('play:corrupt', '{'));

  await startWebDraft(page);
  await getButton(page, 'Back').tap();

  await expect(page.getByText("1 draft couldn't be read")).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('play:corrupt'))).toBe(
    '{',
  );
});

test('a draft that cannot be stored is reported and can still be sent', async ({
  page,
  board,
}) => {
  await refuseStorageWrites(page);
  await startWebDraft(page);
  await board.tap(NEAR_BASELINE);

  await expect(page.getByRole('alert')).toContainText(
    "isn't saving your draft",
  );
  expect((await sendPlay(page)).pieces).toHaveLength(1);
});

test('a copy of an unknown share says that the link is gone', async ({
  page,
}) => {
  await page.goto(`${BOARD_URL}?from=AAAAAAAAAA`);

  await expect(
    page.getByText('This link is no longer available'),
  ).toBeVisible();
});

test('Retry creates the link after a server error', async ({page}) => {
  await startWebDraft(page);
  await page.route('**/shares', route => route.fulfill({status: 503}), {
    times: 1,
  });
  await getButton(page, 'Send to my board').tap();
  await expect(page.getByRole('alert')).toContainText("Couldn't create link");

  await getButton(page, 'Retry').tap();

  await expect(
    page.getByRole('img', {name: 'QR code for the link'}),
  ).toBeVisible();
});

test('sending while offline says that it needs a connection', async ({
  page,
  context,
}) => {
  await startWebDraft(page);
  await context.setOffline(true);

  await getButton(page, 'Send to my board').tap();

  await expect(page.getByRole('alert')).toContainText('Needs a connection');
});

test('drawing, playing and sending stay within the content security policy', async ({
  page,
  board,
}) => {
  const violations: string[] = [];
  await page.exposeFunction('reportViolation', (violation: string) =>
    violations.push(violation),
  );
  await page.addInitScript(
    "addEventListener('securitypolicyviolation', event => reportViolation(`${event.violatedDirective} ${event.blockedURI}`))",
  );

  await startWebDraft(page);
  await board.addCue({x: 0.8, y: 0.6}, 'Close in');
  await board.selectTool('Player');
  await board.drawRally();
  await getButton(page, 'Play').click();
  await sendPlay(page);

  expect(violations).toEqual([]);
});

test.describe('on a desktop', () => {
  test.use({
    viewport: {width: 1280, height: 720},
    hasTouch: false,
    isMobile: false,
  });

  test('a mouse draws a shot', async ({page, board}) => {
    await startWebDraft(page);
    const [near, far] = await board.convertToPage(NEAR_BASELINE, FAR_BASELINE);
    await page.mouse.click(near.x, near.y);
    const [ball] = await board.convertToPage(await board.getBallPosition());

    await page.mouse.move(ball.x, ball.y);
    await page.mouse.down();
    await page.mouse.move(far.x, far.y, {steps: 8});
    await page.mouse.up();

    expect(getShots(await sendPlay(page))).toHaveLength(1);
  });

  test('the keyboard undoes and redoes an edit', async ({page, board}) => {
    await startWebDraft(page);
    const [near] = await board.convertToPage(NEAR_BASELINE);
    await page.mouse.click(near.x, near.y);
    await expect(page.getByTestId('player-A')).toBeVisible();

    await page.keyboard.press('ControlOrMeta+z');
    await expect(page.getByTestId('player-A')).toBeHidden();
    await page.keyboard.press('ControlOrMeta+Shift+z');
    await expect(page.getByTestId('player-A')).toBeVisible();
  });

  test('Escape closes the link', async ({page}) => {
    await startWebDraft(page);
    await sendPlay(page);

    await page.keyboard.press('Escape');

    await expect(page.getByTestId('scrim')).toHaveCount(0);
  });

  test('Copy link puts the link on the clipboard', async ({page, context}) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await startWebDraft(page);
    await getButton(page, 'Send to my board').click();

    await getButton(page, 'Copy link').click();

    await expect(page.getByText('Link copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      await readLinkUrl(page),
    );
  });
});
