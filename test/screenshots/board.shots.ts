import type {Page} from '@playwright/test';
import {getPointOnCurve} from 'domain/geometry';
import {addPiece, addShot} from 'domain/play/edits';
import {findCue, findPath} from 'domain/play/records';
import type {Play} from 'domain/play/types';
import {BoardDriver} from '../e2e/support/boardDriver';
import {getButton, getPlayCard, openPlay} from '../e2e/support/fixtures';
import {
  addPlayers,
  createEmptyPlay,
  createLargestPlay,
  createRallyPlay,
  createSinglesPlay,
} from '../factories/plays';
import {expect, test as base} from './fixtures';

const test = base.extend<{showBoard: (play: Play) => Promise<BoardDriver>}>({
  showBoard: ({page, touch, launchApp}, provide) =>
    provide(async play => {
      await launchApp({plays: [play]});
      await openPlay(page, play.title);
      return new BoardDriver(page, touch);
    }),
});

const rally = createRallyPlay();

function getPathPoint(play: Play, pathId: string, t: number) {
  return getPointOnCurve(findPath(play, pathId) ?? play.paths[0], t);
}

function openMenu(page: Page) {
  return getButton(page, /Edit the title/).tap();
}

test('empty board and its hints', async ({showBoard, captureScreen}) => {
  const board = await showBoard(createEmptyPlay({title: 'New play'}));
  await captureScreen('board-empty');
  await board.tap({x: 0.56, y: 0.92}, {x: 0.3, y: 0.07});
  await captureScreen('board-hint');
  await board.tap({x: 0.5, y: 0.7});
  await captureScreen('board-limit');
});

test('rally and its inspectors', async ({showBoard, captureScreen}) => {
  const board = await showBoard(rally);
  await captureScreen('board');
  await board.tap(getPathPoint(rally, 'shot-1', 0.5));
  await captureScreen('board-shot');
  await board.tap(getPathPoint(rally, 'approach', 1));
  await captureScreen('board-move');
  await board.tap(await board.getPlayerPosition('A'));
  await captureScreen('board-player');
  await board.tap(findCue(rally, 'cue-2') ?? rally.pieces[0]);
  await captureScreen('board-cue');
});

test('doubles shot and equipment', async ({showBoard, captureScreen}) => {
  const cone = {x: 0.2, y: 0.62};
  const players = addPlayers(createEmptyPlay({format: 'doubles'}), {
    a1: [2.8, 12.6],
    a2: [-2.6, 7],
    b1: [-3.9, -12.6],
    b2: [2.2, -6.2],
  });
  const play = addShot(addPiece(players, {kind: 'cone', position: cone}), {
    id: 'serve',
    end: {x: 0.35, y: 0.33},
  });
  const board = await showBoard(play);
  await board.tap(getPathPoint(play, 'serve', 0.5));
  await captureScreen('board-shot-doubles');
  await board.tap(cone);
  await captureScreen('board-equipment');
});

test('rally stroke in progress', async ({showBoard, captureScreen}) => {
  const board = await showBoard(createSinglesPlay());
  await board.startDrag(
    await board.getBallPosition(),
    {x: 0.3, y: 0.33},
    {x: 0.35, y: 0.82},
    {x: 0.72, y: 0.2},
  );
  await captureScreen('board-stroke');
});

test('reshape in progress', async ({showBoard, captureScreen}) => {
  const board = await showBoard(rally);
  await board.startDrag(getPathPoint(rally, 'shot-1', 0.5), {
    x: 0.75,
    y: 0.42,
  });
  await captureScreen('board-reshape');
});

test('cue text entry', async ({page, showBoard, captureScreen}) => {
  const board = await showBoard(rally);
  await board.selectTool('Cue');
  await captureScreen('board-cue-hint');
  await board.tap(getPathPoint(rally, 'shot-2', 0.7));
  await page.getByRole('textbox').fill('Take it early');
  await captureScreen('board-cue-entry');
});

test('zoom and pan', async ({touch, showBoard, captureScreen}) => {
  const board = await showBoard(rally);
  await board.spreadFingers({x: 0.3, y: 0.25}, 2.2);
  await touch.release();
  await captureScreen('board-zoomed');
  await board.startDrag({x: 0.55, y: 0.4}, {x: 0.4, y: 0.25});
  await captureScreen('board-panning');
});

test('paused', async ({page, showBoard, captureScreen}) => {
  await showBoard(rally);
  await getButton(page, 'Next shot').tap();
  await getButton(page, 'Next shot').tap();
  await captureScreen('board-paused');
});

test('largest play and its menu', async ({page, showBoard, captureScreen}) => {
  await showBoard(createLargestPlay());
  await captureScreen('board-largest');
  await openMenu(page);
  await captureScreen('board-menu');
});

test('playbook panel toggled', async ({page, showBoard, captureScreen}) => {
  test.skip((page.viewportSize()?.width ?? 0) < 600, 'Phones have no panel.');
  await showBoard(rally);
  await getButton(page, 'Plays').tap();
  await expect(page.getByTestId('court-surface')).toBeVisible();
  await captureScreen('board-panel-toggled');
});

test('phone on its side', async ({page, showBoard, captureScreen}) => {
  test.skip(page.viewportSize()?.width !== 390, 'One phone size is enough.');
  await showBoard(rally);
  await page.setViewportSize({width: 844, height: 390});
  await captureScreen('board-sideways');
});

test('storage error', async ({page, launchApp, captureScreen}) => {
  await launchApp({plays: [rally]});
  const card = getPlayCard(page, rally.title);
  await expect(card).toBeVisible();
  await page.evaluate(() =>
    history.replaceState(null, '', '?storage=readError'),
  );
  await card.tap();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('board-read-failed');
});

test('play deleted from the panel', async ({
  page,
  showBoard,
  captureScreen,
}) => {
  test.skip((page.viewportSize()?.width ?? 0) < 960, 'The panel is closed.');
  await showBoard(rally);
  await getButton(page, `More for ${rally.title}`).tap();
  await getButton(page, 'Delete').tap();
  await expect(getButton(page, 'Back to the playbook')).toBeVisible();
  await captureScreen('board-missing');
});
