import {getPointOnCurve} from 'domain/geometry';
import {isHitterInReach} from 'domain/play/ball';
import {addMove, addShot} from 'domain/play/edits';
import {findPiece, getPlayers, getShots} from 'domain/play/records';
import {TOKEN_RADII_DP} from 'drawing/pieces';
import {
  createEmptyPlay,
  createLargestPlay,
  createSinglesPlay,
} from '../factories/plays';
import {expect, expectNear, test} from './support/boardFixtures';
import {createNewPlay, getButton} from './support/fixtures';
import {readStoredPlays} from './support/storage';
import {getBox, getCenter} from './support/touch';

const RALLY_ENDS = [
  {x: 0.7, y: 0.15},
  {x: 0.3, y: 0.8},
  {x: 0.25, y: 0.2},
];

test('acceptance 2: a new play with two players and a shot survives a restart', async ({
  page,
  launchApp,
  board,
  waitForPlay,
}) => {
  await launchApp();
  await createNewPlay(page);
  await board.tap({x: 0.56, y: 0.92}, {x: 0.3, y: 0.07});
  await board.dragBall(RALLY_ENDS[0]);
  const play = await waitForPlay(({paths}) => paths.length === 1);

  await page.reload();
  await page.getByTestId('play-card').tap();

  expectNear(await board.getPlayerPosition('A'), {x: 0.56, y: 0.92});
  expectNear(await board.getPlayerPosition('B'), {x: 0.3, y: 0.07});
  expectNear(await board.getBallPosition(), RALLY_ENDS[0]);
  expect(await readStoredPlays(page)).toEqual([play]);
});

test('acceptance 3: dragging the handle changes the arc, and playback follows it', async ({
  page,
  touch,
  openBoard,
  board,
  waitForPlay,
}) => {
  const play = addShot(createSinglesPlay(), {end: RALLY_ENDS[0]});
  const handle = {x: 0.25, y: 0.45};
  await openBoard(play);

  await board.drag(getPointOnCurve(play.paths[0], 0.5), handle);
  const {paths} = await waitForPlay(
    ({updatedAt}) => updatedAt !== play.updatedAt,
  );
  expectNear(getPointOnCurve(paths[0], 0.5), handle);

  const middle = await getCenter(page.getByRole('slider'));
  await touch.drag([{x: middle.x - 80, y: middle.y}, middle]);
  await expect(async () =>
    expectNear(await board.getBallPosition(), handle),
  ).toPass();
});

test('three drags give a three-shot rally in which each hitter reaches the ball', async ({
  openBoard,
  board,
  waitForPlay,
}) => {
  await openBoard(createSinglesPlay());

  for (const end of RALLY_ENDS) {
    await board.dragBall(end);
  }

  const play = await waitForPlay(saved => getShots(saved).length === 3);
  const shots = getShots(play);
  expect(shots.map(shot => shot.fromPieceId)).toEqual([
    'player-a',
    'player-b',
    'player-a',
  ]);
  expect(shots.every(shot => isHitterInReach(play, shot))).toBe(true);
});

test('three shots and three moves take two gestures', async ({
  openBoard,
  board,
  waitForPlay,
}) => {
  await openBoard(createSinglesPlay());

  await board.dragBall(...RALLY_ENDS);
  await board.drag(await board.getPlayerPosition('B'), {x: 0.5, y: 0.12});

  const play = await waitForPlay(({paths}) => paths.length === 6);
  expect(getShots(play)).toHaveLength(3);
  getShots(play).forEach((shot, index) =>
    expectNear(shot.end, RALLY_ENDS[index]),
  );
});

test('one undo removes a whole stroke, and redo restores it', async ({
  page,
  openBoard,
  board,
  waitForPlay,
}) => {
  await openBoard(createSinglesPlay());
  await board.dragBall(...RALLY_ENDS);
  await waitForPlay(({paths}) => paths.length === 5);

  await getButton(page, 'Undo').tap();
  await waitForPlay(({paths}) => paths.length === 0);
  await expect(getButton(page, 'Undo')).toBeDisabled();

  await getButton(page, 'Redo').tap();
  await waitForPlay(({paths}) => paths.length === 5);
});

test('the draft follows the finger before anything is saved', async ({
  page,

  openBoard,
  board,
}) => {
  await openBoard(createSinglesPlay());
  await board.startDrag(await board.getBallPosition(), RALLY_ENDS[0]);

  await expect(async () =>
    expectNear(await board.getPosition('draft-ball'), RALLY_ENDS[0]),
  ).toPass();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a long press and a drag move a player without drawing', async ({
  openBoard,
  board,
  waitForPlay,
}) => {
  await openBoard(createSinglesPlay());

  await board.longPress(await board.getPlayerPosition('B'), {x: 0.7, y: 0.2});

  const play = await waitForPlay(saved => getPlayers(saved)[1].x > 0.5);
  expectNear(getPlayers(play)[1], {x: 0.7, y: 0.2});
  expect(play.paths).toEqual([]);
});

test('a selected shot’s end can be dragged from under the ball', async ({
  openBoard,
  board,
  waitForPlay,
}) => {
  const play = addShot(createSinglesPlay(), {end: RALLY_ENDS[0]});
  await openBoard(play);
  await board.tap(getPointOnCurve(play.paths[0], 0.5));

  await board.dragBall({x: 0.5, y: 0.2});

  const {paths} = await waitForPlay(saved => saved.paths[0].end.x < 0.6);
  expect(paths).toHaveLength(1);
  expectNear(paths[0].end, {x: 0.5, y: 0.2});
});

test('while paused, a drag sets where a player finishes that step', async ({
  page,
  openBoard,
  board,
  waitForPlay,
}) => {
  await openBoard(createSinglesPlay());
  await board.dragBall(...RALLY_ENDS);
  await getButton(page, 'Next shot').tap();

  await board.drag(await board.getPlayerPosition('A'), {x: 0.5, y: 0.65});

  const {paths} = await waitForPlay(saved => saved.paths.length === 6);
  const move = paths.find(
    path => path.kind === 'move' && path.fromPieceId === 'player-a',
  );
  expect(move?.order).toBe(0);
  expectNear(await board.getPlayerPosition('A'), {x: 0.5, y: 0.65});
});

test('a touch during playback pauses it and drops nothing', async ({
  page,
  openBoard,
  board,
}) => {
  await openBoard(createLargestPlay());
  await getButton(page, 'Play').tap();
  await expect(getButton(page, 'Pause')).toBeVisible();

  await board.tap({x: 0.5, y: 0.02});

  await expect(getButton(page, 'Play')).toBeVisible();
  await expect(page.getByRole('status')).toHaveCount(0);
});

test('a limit shows a message and changes nothing', async ({
  page,
  openBoard,
  board,
}) => {
  await openBoard(createSinglesPlay());

  await board.tap({x: 0.5, y: 0.7});

  await expect(page.getByText('2 players at most')).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('first-use hints appear one at a time and do not return', async ({
  page,
  openBoard,
  board,
}) => {
  await openBoard(createEmptyPlay());
  const hint = page.getByRole('status');

  await expect(hint).toContainText('Tap to place a player');
  await board.tap({x: 0.56, y: 0.92}, {x: 0.3, y: 0.07});
  await expect(hint).toContainText('Drag from the ball to hit a shot');
  await board.dragBall(RALLY_ENDS[0]);
  await expect(hint).toContainText('Drag a player to move them');
  await board.drag({x: 0.3, y: 0.07}, {x: 0.5, y: 0.2});
  await expect(hint).toHaveCount(0);

  await getButton(page, 'Back').tap();
  await createNewPlay(page);
  await expect(page.getByTestId('court-surface')).toBeVisible();
  await expect(hint).toHaveCount(0);
});

test('a hint lies above the court once it would cover a shot', async ({
  page,
  openBoard,
  board,
}) => {
  await openBoard(createSinglesPlay());

  await board.dragBall(RALLY_ENDS[0]);

  const hint = await getBox(
    page.getByRole('status').filter({hasText: 'Drag a player'}),
  );
  const receiver = await getCenter(page.getByTestId('player-B'));
  expect(hint.y + hint.height).toBeLessThan(receiver.y - TOKEN_RADII_DP.player);
});

test('a drop gives a haptic', async ({page, openBoard, board}) => {
  await openBoard(createEmptyPlay());
  const haptics = await page.evaluateHandle(() => {
    const kinds: unknown[] = [];
    window.addEventListener('haptic', event =>
      kinds.push((event as CustomEvent).detail),
    );
    return kinds;
  });

  await board.tap({x: 0.5, y: 0.9});

  await expect.poll(() => haptics.jsonValue()).toEqual(['drop']);
});

test.describe('with a mouse', () => {
  test.use({hasTouch: false, isMobile: false});

  test('a drag re-aims a move', async ({
    page,
    launchApp,
    board,
    waitForPlay,
  }) => {
    const marker = {x: 0.5, y: 0.3};
    const play = addMove(addShot(createSinglesPlay(), {end: RALLY_ENDS[0]}), {
      playerId: 'player-b',
      end: marker,
    });
    await launchApp({plays: [play]});
    await page.getByTestId('play-card').click();
    const [from, to] = await board.convertToPage(marker, {x: 0.2, y: 0.3});

    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, {steps: 6});
    await page.mouse.up();

    const saved = await waitForPlay(({paths}) => paths[1].end.x < 0.4);
    expectNear(saved.paths[1].end, {x: 0.2, y: 0.3});
    expect(findPiece(saved, 'player-b')).toEqual(findPiece(play, 'player-b'));
  });
});
