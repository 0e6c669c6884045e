import type {Page} from '@playwright/test';
import {getPointOnCurve} from 'domain/geometry';
import {getPathPointAt} from 'domain/play/pathProgress';
import {getCues, getEquipment} from 'domain/play/records';
import {createRallyPlay, createSinglesPlay} from '../factories/plays';
import {getCue, getShot} from '../unit/domain/play/support/inspectPlay';
import {expect, expectNear, test} from './support/boardFixtures';
import {getButton} from './support/fixtures';
import {getBox} from './support/touch';

const rally = createRallyPlay();
const LONGEST_TEXT = 'Split step as the opponent makes contact';

test('a cue is pinned to the tapped point of a shot and follows a reshape', async ({
  openBoard,
  board,
  waitForPlay,
}) => {
  const shot = getShot(rally, 'shot-2');
  await openBoard(rally);

  await board.addCue(getPointOnCurve(shot, 0.7), 'Take it early');
  const pinned = await waitForPlay(saved => getCues(saved).length === 3);
  expectNear(getCues(pinned)[2], getPointOnCurve(shot, 0.7));

  await board.drag(getPointOnCurve(shot, 0.5), {x: 0.05, y: 0.55});
  const play = await waitForPlay(saved => saved.updatedAt > pinned.updatedAt);
  expectNear(getCues(play)[2], getPathPointAt(getShot(play, 'shot-2'), 0.7));
});

test('a cue placed while paused takes that moment', async ({
  page,
  openBoard,
  board,
  waitForPlay,
}) => {
  await openBoard(rally);
  await getButton(page, 'Next shot').tap();

  await board.addCue({x: 0.8, y: 0.8}, 'Recover');

  const play = await waitForPlay(saved => getCues(saved).length === 3);
  expect(getCues(play)[2].timing).toEqual({order: 0, fraction: 1});
});

test('a tap outside the field keeps the typed text', async ({
  page,
  openBoard,
  board,
  waitForPlay,
}) => {
  await openBoard(createSinglesPlay());
  await board.selectTool('Cue');
  await board.tap({x: 0.5, y: 0.7});
  await page.getByRole('textbox').fill('Stay low');
  // Waits until the overlay takes touches.
  await page.getByRole('textbox').tap({trial: true});

  await board.tap({x: 0.5, y: 0.3});

  await waitForPlay(saved => getCues(saved)[0]?.label === 'Stay low');
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('Escape closes the field and keeps the typed text', async ({
  page,
  openBoard,
  board,
  waitForPlay,
}) => {
  await openBoard(createSinglesPlay());
  await board.selectTool('Cue');
  await board.tap({x: 0.5, y: 0.7});
  await page.getByRole('textbox').fill('Stay low');

  await page.keyboard.press('Escape');

  await waitForPlay(play => getCues(play)[0]?.label === 'Stay low');
});

test('the field stops at 40 code points', async ({page, openBoard, board}) => {
  await openBoard(createSinglesPlay());
  await board.selectTool('Cue');
  await board.tap({x: 0.5, y: 0.7});

  await page.getByRole('textbox').fill('🎾'.repeat(41));

  await expect(page.getByRole('textbox')).toHaveValue('🎾'.repeat(40));
});

test('the inspector edits a cue’s text', async ({
  page,
  openBoard,
  board,
  waitForPlay,
}) => {
  await openBoard(rally);
  await board.tap(getCue(rally, 'cue-1'));

  await getButton(page, /^Edit text/).tap();
  await page.getByRole('textbox').fill('Serve wide');
  await page.keyboard.press('Enter');

  await waitForPlay(saved => getCue(saved, 'cue-1').label === 'Serve wide');
});

test('the inspector makes a cue always visible', async ({
  page,
  openBoard,
  board,
  waitForPlay,
}) => {
  await openBoard(rally);
  await board.tap(getCue(rally, 'cue-1'));

  await page.getByRole('switch', {name: 'Always visible'}).tap();

  await waitForPlay(saved => getCue(saved, 'cue-1').timing === null);
});

test.describe('on a 375 × 667 screen', () => {
  const viewport = {width: 375, height: 667};
  const keyboardHeight = 300;
  test.use({viewport});

  // A browser shows no keyboard, so each of these takes its height in one of the phones' two ways.
  const keyboards = {
    'shrinks the window': (page: Page) =>
      page.setViewportSize({
        ...viewport,
        height: viewport.height - keyboardHeight,
      }),
    'covers the court': (page: Page) =>
      page.getByTestId('scrim').evaluate((scrim, height) => {
        const backdrop = scrim.parentElement?.parentElement;
        backdrop?.style.setProperty('padding-bottom', `${height}px`);
      }, keyboardHeight),
  };

  for (const [behavior, openKeyboard] of Object.entries(keyboards)) {
    test(`field and pin stay above a keyboard that ${behavior}, and later taps land correctly`, async ({
      page,
      openBoard,
      board,
      waitForPlay,
    }) => {
      const pin = {x: 0.25, y: 0.9};
      await openBoard(createSinglesPlay());
      const surfaceBox = await board.getSurfaceBox();
      await board.selectTool('Cue');
      await board.tap(pin);
      const field = page.getByRole('textbox');
      await field.fill(LONGEST_TEXT);

      await openKeyboard(page);

      await expect(async () => {
        const fieldBox = await getBox(field);
        const [{y: pinY}] = await board.convertToPage(pin);
        expect(fieldBox.y + fieldBox.height).toBeLessThan(
          viewport.height - keyboardHeight,
        );
        expect(pinY).toBeLessThan(fieldBox.y - 20);
        expect(pinY).toBeGreaterThan(90);
      }).toPass();

      await page.keyboard.press('Enter');
      await page.setViewportSize(viewport);
      await expect(field).toHaveCount(0);
      await expect.poll(() => board.getSurfaceBox()).toEqual(surfaceBox);
      await board.selectTool('Cone');
      await board.tap({x: 0.7, y: 0.3});

      const play = await waitForPlay(saved => getEquipment(saved).length === 1);
      expectNear(getEquipment(play)[0], {x: 0.7, y: 0.3});
      expect(getCues(play)[0].label).toBe(LONGEST_TEXT);
    });
  }
});

test('while zoomed in, a new cue at the edge of the court has its label in view', async ({
  page,
  touch,
  openBoard,
  board,
}) => {
  await openBoard(createSinglesPlay());
  await board.spreadFingers({x: 0.5, y: 0.6}, 2.5);
  await touch.release();
  await board.selectTool('Cue');
  const rail = await getBox(getButton(page, 'Cue'));

  await touch.tap({x: rail.x - 20, y: rail.y});
  await board.enterText('Split step');

  const label = await getBox(page.getByText('Split step'));
  expect(label.x + label.width).toBeLessThan(rail.x);
});
