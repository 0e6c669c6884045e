import type {Page} from '@playwright/test';
import {getDistance} from 'domain/geometry';
import {getCues, getShots} from 'domain/play/records';
import {createRallyPlay} from '../factories/plays';
import {BoardDriver} from './support/boardDriver';
import {expect, test} from './support/boardFixtures';
import {SERVER_URL} from './support/browserConfig';
import {createNewPlay, getButton} from './support/fixtures';
import {answerDialog, openUrl} from './support/importDriver';
import {publishPlay, readLinkUrl, waitForWebEditor} from './support/links';
import {readStoredPlays} from './support/storage';
import {TouchDriver} from './support/touch';

const MARKUP = '</script><img src=x><b>"&amp;';

async function createLiveLink(page: Page) {
  await getButton(page, 'Share').click();
  await getButton(page, 'Live link').click();
  return page.getByTestId('share-link').innerText();
}

test('a play goes from the app to a browser, is edited on the web and is imported again', async ({
  page,
  browser,
  board,
  launchApp,
}) => {
  const recipientContext = await browser.newContext();
  const recipient = await recipientContext.newPage();
  const webBoard = new BoardDriver(
    recipient,
    await TouchDriver.create(recipient),
  );

  const liveLink = await test.step('draw and share', async () => {
    await page.bringToFront();
    await launchApp();
    await createNewPlay(page);
    await board.drawRally();
    return createLiveLink(page);
  });

  await test.step('watch the ball move in a fresh browser context', async () => {
    const [play] = await readStoredPlays(page);
    const shots = getShots(play);
    await recipient.goto(liveLink);
    await expect(
      recipient.getByRole('heading', {name: play.title}),
    ).toBeVisible();
    await expect
      .poll(
        async () => getDistance(await webBoard.getBallPosition(), shots[2].end),
        {intervals: [50]},
      )
      .toBeLessThan(0.01);
    await getButton(recipient, 'Stop').tap();
    await expect
      .poll(async () => (await webBoard.getBallPosition()).y)
      .toBeGreaterThan(0.8);
  });

  const sentLink = await test.step('edit a copy and send it', async () => {
    await recipient.getByRole('link', {name: 'Edit a copy'}).tap();
    await waitForWebEditor(recipient);
    await webBoard.dragBall({x: 0.7, y: 0.8});
    await getButton(recipient, 'Send to my board').click();
    return readLinkUrl(recipient);
  });
  await recipientContext.close();

  await test.step('import the copy beside the original', async () => {
    await openUrl(page, sentLink);
    await answerDialog(page, 'Import 1 play?', 'Import');
    await expect
      .poll(async () =>
        (await readStoredPlays(page)).map(play => getShots(play).length).sort(),
      )
      .toEqual([3, 4]);
  });
});

test('"Open in app" is a URL that the app imports', async ({
  page,
  launchApp,
}) => {
  const play = createRallyPlay();
  await page.goto((await publishPlay(play)).url);
  const appUrl = await page
    .getByRole('link', {name: 'Open in app'})
    .getAttribute('href');

  await launchApp();
  await openUrl(page, appUrl ?? '');
  await answerDialog(page, 'Import 1 play?', 'Import');

  await expect
    .poll(() => readStoredPlays(page))
    .toMatchObject([{title: play.title, paths: play.paths}]);
});

test('markup in a title, situation, cue or share name stays text', async ({
  page,
}) => {
  const rally = createRallyPlay({title: MARKUP, situation: MARKUP});
  const [cue] = getCues(rally);
  const pieces = rally.pieces.map(piece =>
    piece === cue ? {...cue, label: MARKUP} : piece,
  );
  const injectedElements = page.locator('img[src=x], b');

  await page.goto((await publishPlay({...rally, pieces}, MARKUP)).url);
  await getButton(page, 'Next shot').tap();

  await expect(page.getByRole('heading')).toHaveText(MARKUP);
  await expect(page.locator('.share-name')).toHaveText(MARKUP);
  await expect(page.getByRole('status')).toContainText(MARKUP);
  await expect(injectedElements).toHaveCount(0);

  await page.getByRole('link', {name: 'Edit a copy'}).tap();

  await waitForWebEditor(page);
  await expect(page.getByRole('heading')).toHaveText(MARKUP);
  await expect(injectedElements).toHaveCount(0);
});

test('a live link plays without an API call or a blocked resource', async ({
  page,
}) => {
  const problems: string[] = [];
  page.on('request', request => {
    if (['fetch', 'xhr'].includes(request.resourceType())) {
      problems.push(request.url());
    }
  });
  page.on(
    'console',
    message => message.type() === 'error' && problems.push(message.text()),
  );

  await page.goto((await publishPlay(createRallyPlay())).url);
  await expect(page.getByTestId('title-card')).toBeVisible();
  await expect(page.getByTestId('title-card')).toBeHidden();

  expect(problems).toEqual([]);
});

test('an unknown link leads to the web board', async ({page}) => {
  await page.goto(`${SERVER_URL}/p/AAAAAAAAAA`);
  await expect(page.getByRole('heading')).toHaveText(
    'This link is no longer available',
  );

  await page.getByRole('link', {name: 'Draw your own play'}).tap();

  await expect(getButton(page, 'Blank court')).toBeVisible();
});
