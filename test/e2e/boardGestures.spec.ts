import {getPointOnCurve} from 'domain/geometry';
import {addPiece, addShot} from 'domain/play/edits';
import {getEquipment, getShots} from 'domain/play/records';
import {createRallyPlay, createSinglesPlay} from '../factories/plays';
import {expect, expectNear, test} from './support/boardFixtures';
import {TABLET_VIEWPORT} from './support/browserConfig';
import {getButton, openPlay} from './support/fixtures';

const CONE = {x: 0.4, y: 0.6};
const FAR = {x: 0.7, y: 0.15};

function createConePlay() {
  return addPiece(createSinglesPlay(), {kind: 'cone', position: CONE});
}

test.describe('on a tablet', () => {
  test.use({viewport: TABLET_VIEWPORT});

  test('acceptance 11: after a pinch is interrupted by an alert, a drag moves a piece', async ({
    touch,
    openBoard,
    board,
    waitForPlay,
  }) => {
    await openBoard(createConePlay());
    await board.spreadFingers({x: 0.5, y: 0.5}, 1.5);

    // A system alert cancels the touches that are down.
    await touch.cancel();
    await board.drag(CONE, {x: 0.6, y: 0.4});

    const play = await waitForPlay(saved => getEquipment(saved)[0].y < 0.5);
    expectNear(getEquipment(play)[0], {x: 0.6, y: 0.4});
  });

  test('rotation discards the draft, and the next drag lands correctly', async ({
    page,
    touch,
    openBoard,
    board,
    waitForPlay,
  }) => {
    await openBoard(createSinglesPlay());
    await board.startDrag(await board.getBallPosition(), {x: 0.2, y: 0.2});
    await expect(page.getByTestId('draft-ball')).toBeVisible();

    const {width, height} = TABLET_VIEWPORT;
    await page.setViewportSize({width: height, height: width});
    await expect(page.getByTestId('draft-ball')).toHaveCount(0);
    await touch.release();
    await board.dragBall(FAR);

    const {paths} = await waitForPlay(saved => saved.paths.length > 0);
    expect(paths).toHaveLength(1);
    expectNear(paths[0].end, FAR);
  });
});

test('a drag works after a pinch that never gets an end event', async ({
  page,
  touch,
  openBoard,
  board,
  waitForPlay,
}) => {
  await openBoard(createConePlay());
  await board.spreadFingers({x: 0.5, y: 0.5}, 1.5);
  const listeners = await page.evaluateHandle(() => {
    const controller = new AbortController();
    window.addEventListener('pointerup', event => event.stopPropagation(), {
      capture: true,
      signal: controller.signal,
    });
    return controller;
  });
  await touch.release();
  await listeners.evaluate(controller => controller.abort());

  await board.drag(CONE, {x: 0.6, y: 0.4});

  await waitForPlay(saved => getEquipment(saved)[0].y < 0.5);
});

test('a drag works after a long press whose inspector was dismissed', async ({
  page,
  openBoard,
  board,
  waitForPlay,
}) => {
  await openBoard(createSinglesPlay());
  await board.longPress(await board.getPlayerPosition('B'));
  await getButton(page, 'Done').tap();

  await board.dragBall(FAR);

  await waitForPlay(saved => getShots(saved).length === 1);
});

test('a second finger during a shot leaves no path and no undo step', async ({
  page,
  touch,
  openBoard,
  board,
}) => {
  await openBoard(createSinglesPlay());
  const [ball] = await board.convertToPage(await board.getBallPosition());
  const finger = {x: ball.x, y: ball.y - 40};
  await touch.press(ball);
  await touch.moveAlong([ball, finger]);
  await expect(page.getByTestId('draft-ball')).toBeVisible();

  await touch.press(finger, {x: 100, y: 300});
  await touch.release();

  await expect(page.getByTestId('draft-ball')).toHaveCount(0);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('after a pinch to 2×, the remaining finger moves and drops nothing', async ({
  page,
  touch,
  openBoard,
  board,
}) => {
  await openBoard(createSinglesPlay());
  await board.selectTool('Cone');
  const fittedBox = await board.getSurfaceBox();
  const [first, second] = await board.spreadFingers({x: 0.5, y: 0.5}, 2);
  await touch.releaseFinger(1, second);
  await expect(getButton(page, 'Fit')).toBeVisible();
  const zoomedBox = await board.getSurfaceBox();

  await touch.moveAlong([first, {x: first.x + 60, y: first.y + 90}]);
  await touch.release();

  expect(zoomedBox.width / fittedBox.width).toBeCloseTo(2, 1);
  expectNear(await board.getSurfaceBox(), zoomedBox);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('leaving the app discards the draft', async ({
  page,
  touch,
  openBoard,
  board,
}) => {
  await openBoard(createSinglesPlay());
  await board.startDrag(await board.getBallPosition(), FAR);
  await expect(page.getByTestId('draft-ball')).toBeVisible();

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await touch.release();

  await expect(page.getByTestId('draft-ball')).toHaveCount(0);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('Fit returns to the whole court', async ({
  page,
  touch,
  openBoard,
  board,
}) => {
  await openBoard(createRallyPlay());
  const {width} = await board.getSurfaceBox();
  await board.spreadFingers({x: 0.3, y: 0.3}, 2);
  await touch.release();

  await getButton(page, 'Fit').tap();

  await expect
    .poll(async () => (await board.getSurfaceBox()).width)
    .toBeCloseTo(width);
  await expect(getButton(page, 'Fit')).toHaveCount(0);
});

test('one undo restores a curve after a long handle drag and an empty cue', async ({
  page,
  touch,
  openBoard,
  board,
  waitForPlay,
}) => {
  const play = addShot(createSinglesPlay(), {end: FAR});
  const [shot] = play.paths;
  await openBoard(play);
  await touch.drag(
    await board.convertToPage(getPointOnCurve(shot, 0.5), {x: 0.2, y: 0.5}),
    60,
  );
  await waitForPlay(({paths}) => paths[0].control.x < 0.2);
  await board.addCue({x: 0.8, y: 0.8}, '');

  await getButton(page, 'Undo').tap();

  const saved = await waitForPlay(({paths}) => paths[0].control.x > 0.2);
  expect(saved).toEqual({...play, updatedAt: saved.updatedAt});
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('after reopening, a drag from the receiver adds shot 2 and keeps shot 1', async ({
  page,
  openBoard,
  board,
  waitForPlay,
}) => {
  await openBoard(createSinglesPlay());
  const receiver = await board.getPlayerPosition('B');
  await board.dragBall(receiver);
  const {title, paths} = await waitForPlay(saved => saved.paths.length === 1);
  await page.reload();
  await openPlay(page, title);

  await board.drag(receiver, {x: 0.3, y: 0.8});

  const play = await waitForPlay(saved => getShots(saved).length === 2);
  expect(play.paths[0]).toEqual(paths[0]);
});

test('the undo history is cleared when the board closes', async ({
  page,
  openBoard,
  board,
}) => {
  const play = createSinglesPlay();
  await openBoard(play);
  await board.dragBall(FAR);
  await expect(getButton(page, 'Undo')).toBeEnabled();

  await getButton(page, 'Back').tap();
  await openPlay(page, play.title);

  await expect(getButton(page, 'Undo')).toBeDisabled();
});
