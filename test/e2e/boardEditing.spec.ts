import {getPointOnCurve} from 'domain/geometry';
import {addMove, addShot} from 'domain/play/edits';
import {getCues, getPlayers, getShots} from 'domain/play/records';
import {
  addPlayers,
  createEmptyPlay,
  createLargestPlay,
  createRallyPlay,
  createSinglesPlay,
} from '../factories/plays';
import {getMove, getShot} from '../unit/domain/play/support/inspectPlay';
import {expect, test} from './support/boardFixtures';
import {TABLET_VIEWPORT} from './support/browserConfig';
import {getButton, getPlayCard, openPlay} from './support/fixtures';
import {readStoredPlays} from './support/storage';
import {getBox} from './support/touch';

const rally = createRallyPlay();
const MENU_BUTTON = /Edit the title/;

test.describe('the shot inspector', () => {
  test.beforeEach(async ({openBoard, board}) => {
    await openBoard(rally);
    await board.longPress(getPointOnCurve(getShot(rally, 'shot-2'), 0.65));
  });

  test('changes the type', async ({page, waitForPlay}) => {
    await page.getByRole('radio', {name: 'Lob'}).tap();
    await waitForPlay(play => getShot(play, 'shot-2').shotType === 'lob');
  });

  test('changes the duration by a tenth of a second', async ({
    page,
    waitForPlay,
  }) => {
    await getButton(page, 'Longer').tap();
    await waitForPlay(play => getShot(play, 'shot-2').durationMs === 1100);
  });

  test('removes the bounce', async ({page, waitForPlay}) => {
    await page.getByRole('switch', {name: 'Bounce', checked: true}).tap();
    await waitForPlay(play => getShot(play, 'shot-2').bounceFraction === null);
  });

  test('adds a pinned cue', async ({page, board, waitForPlay}) => {
    await getButton(page, 'Add cue').tap();
    await board.enterText('Deep return');
    await waitForPlay(play => getCues(play)[2]?.pathId === 'shot-2');
  });

  test('deletes the shot and gives way to the playback bar', async ({
    page,
    waitForPlay,
  }) => {
    await getButton(page, 'Delete').tap();
    await waitForPlay(play => getShots(play).length === 2);
    await expect(getButton(page, 'Play')).toBeVisible();
  });
});

test('in doubles, the inspector passes a shot to the partner', async ({
  page,
  openBoard,
  board,
  waitForPlay,
}) => {
  const players = addPlayers(createEmptyPlay({format: 'doubles'}), {
    a1: [2.8, 12.6],
    a2: [-2.6, 7],
  });
  const play = addShot(players, {end: {x: 0.3, y: 0.15}});
  await openBoard(play);
  await board.tap(getPointOnCurve(play.paths[0], 0.5));

  await getButton(page, /^Hitter/).tap();

  await waitForPlay(({paths}) => paths[0].fromPieceId === 'a2');
});

test('the player inspector changes a label', async ({
  page,
  openBoard,
  board,
}) => {
  await openBoard(rally);
  await board.tap(await board.getPlayerPosition('A'));

  await getButton(page, /^Edit label/).tap();
  await page.getByRole('textbox').fill('Mia');
  await page.keyboard.press('Enter');

  await expect(page.getByTestId('player-Mia')).toBeVisible();
});

test('the player inspector changes a team', async ({
  page,
  openBoard,
  board,
  waitForPlay,
}) => {
  await openBoard(rally);
  await board.tap(await board.getPlayerPosition('A'));

  await page.getByRole('radio', {name: 'Team B'}).tap();

  await waitForPlay(play => getPlayers(play)[0].team === 'B');
});

test.describe('the inspector of a move', () => {
  const footwork = addMove(createSinglesPlay(), {
    playerId: 'player-a',
    end: {x: 0.3, y: 0.6},
  });

  test('changes the duration in a step without a shot', async ({
    page,
    openBoard,
    board,
    waitForPlay,
  }) => {
    const [move] = footwork.paths;
    await openBoard(footwork);
    await board.tap(move.end);

    await getButton(page, 'Longer').tap();

    await waitForPlay(({paths}) => paths[0].durationMs > move.durationMs);
  });

  test('has no duration in a step with a shot', async ({
    page,
    openBoard,
    board,
  }) => {
    await openBoard(rally);

    await board.tap(getMove(rally, 'player-a', 2).end);

    await expect(page.getByText('A moves in step 3')).toBeVisible();
    await expect(getButton(page, 'Longer')).toHaveCount(0);
  });

  test('deletes it', async ({page, openBoard, board, waitForPlay}) => {
    await openBoard(footwork);
    await board.tap(footwork.paths[0].end);

    await getButton(page, 'Delete').tap();

    await waitForPlay(({paths}) => paths.length === 0);
  });
});

test.describe('the play menu', () => {
  test.beforeEach(async ({page, openBoard}) => {
    await openBoard(rally);
    await getButton(page, MENU_BUTTON).tap();
  });

  test('saves the title and situation when it is closed', async ({
    page,
    waitForPlay,
  }) => {
    await page.getByRole('textbox', {name: 'Title'}).fill('  Kick serve ');
    await page.getByRole('textbox', {name: 'Situation'}).fill('Ad out');
    await getButton(page, 'Close').tap();
    await waitForPlay(
      play => play.title === 'Kick serve' && play.situation === 'Ad out',
    );
  });

  test('mirrors the play and keeps a title typed just before', async ({
    page,
    waitForPlay,
  }) => {
    await page.getByRole('textbox', {name: 'Title'}).fill('Ad side');
    await getButton(page, 'Mirror').tap();
    const play = await waitForPlay(saved => getPlayers(saved)[0].x < 0.5);
    expect(play.title).toBe('Ad side');
  });

  test('opens a duplicate and keeps the original', async ({page}) => {
    await getButton(page, 'Duplicate').tap();
    await expect(getButton(page, MENU_BUTTON)).toContainText('copy');
    await expect.poll(() => readStoredPlays(page)).toHaveLength(2);
  });

  test('offers to flag a broken string', async ({page}) => {
    await getButton(page, 'Flag a broken string').tap();
    await expect(page.getByRole('dialog', {name: /broken/i})).toBeVisible();
  });

  test('clears the court as one undo step', async ({page, waitForPlay}) => {
    await getButton(page, 'Clear').tap();
    await waitForPlay(({pieces}) => pieces.length === 0);
    await getButton(page, 'Undo').tap();
    await waitForPlay(({paths}) => paths.length === rally.paths.length);
  });
});

test('opening the share sheet pauses playback', async ({page, openBoard}) => {
  await openBoard(createLargestPlay());
  await getButton(page, 'Play from the start').tap();
  await expect(getButton(page, 'Pause')).toBeVisible();

  await getButton(page, 'Share').tap();
  await getButton(page, 'Close').tap();

  await expect(getButton(page, 'Pause')).toHaveCount(0);
  await expect(getButton(page, 'Stop')).toBeEnabled();
});

test.describe('on a tablet', () => {
  test.use({viewport: TABLET_VIEWPORT});

  test('the playbook panel opens another play beside it', async ({
    page,
    launchApp,
  }) => {
    await launchApp({plays: [rally, createRallyPlay({title: 'Second play'})]});
    await openPlay(page, rally.title);

    await getPlayCard(page, 'Second play').filter({visible: true}).tap();

    await expect(getButton(page, MENU_BUTTON)).toContainText('Second play');
  });

  test('the playbook panel collapses', async ({page, openBoard}) => {
    await openBoard(rally);
    const cards = page.getByTestId('play-card').filter({visible: true});
    await expect(cards).toHaveCount(1);

    await getButton(page, 'Plays').tap();

    await expect(cards).toHaveCount(0);
  });
});

test.describe('on a tablet under 960 dp wide', () => {
  test.use({viewport: {width: 820, height: 1180}});

  test('tools sit at both edges', async ({page, openBoard}) => {
    await openBoard(rally);

    expect((await getBox(getButton(page, 'Mirror'))).x).toBeLessThan(40);
    expect((await getBox(getButton(page, 'Cue'))).x).toBeGreaterThan(720);
  });

  test('the playbook slides in beside a narrower court', async ({
    page,
    openBoard,
    board,
  }) => {
    await openBoard(rally);
    const {width} = await board.getSurfaceBox();

    await getButton(page, 'Plays').tap();

    await expect(
      page.getByTestId('play-card').filter({visible: true}),
    ).toHaveCount(1);
    await expect
      .poll(async () => (await board.getSurfaceBox()).width)
      .toBeLessThan(width);
  });
});
