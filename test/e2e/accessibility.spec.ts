import type {Page} from '@playwright/test';
import {getPointOnCurve} from 'domain/geometry';
import {createSampleBag} from '../../dev/sampleData/bag';
import {buildBackupText} from '../factories/backup';
import {createRallyPlay} from '../factories/plays';
import {findAccessibilityProblems} from './support/accessibility';
import {closeWith, openFlagSheet, openFrame} from './support/bagDriver';
import {BoardDriver} from './support/boardDriver';
import {expect, getButton, openPlay, openTab, test} from './support/fixtures';
import {answerDialog, getDialog, pickFile} from './support/importDriver';
import {getPatternCard} from './support/patterns';
import {openShareSheet} from './support/shareDriver';

const PLAY = createRallyPlay();
const FRAMES = createSampleBag();

// Without transitions, contrast is never measured in the middle of a fade.
test.use({reducedMotion: 'reduce'});

async function expectAccessible(page: Page, screenName: string) {
  expect.soft(await findAccessibilityProblems(page), screenName).toEqual([]);
}

/** Opens a sheet or dialog with the button named `buttonName`, checks it, and closes it. */
async function expectAccessibleOverlay(
  page: Page,
  buttonName: string | RegExp,
) {
  await getButton(page, buttonName).first().tap();
  await getButton(page, 'Close').tap({trial: true});
  await expectAccessible(page, String(buttonName));
  await closeWith(page, 'Close');
}

for (const themeName of ['light', 'dark']) {
  test.describe(`in ${themeName} mode, WCAG 2.1 AA is met by`, () => {
    test.beforeEach(({launchApp}) =>
      launchApp({
        plays: [PLAY],
        frames: FRAMES,
        settings: {isPro: true, darkMode: themeName === 'dark'},
        query: {pro: '1'},
      }),
    );

    test('the playbook and the pattern library', async ({page}) => {
      await expectAccessible(page, 'playbook');
      await expectAccessibleOverlay(page, /^More for/);
      await expectAccessibleOverlay(page, 'New play');
      await getButton(page, 'New play').tap();
      await closeWith(page, 'Pattern');
      await expectAccessible(page, 'pattern library');
      await getPatternCard(page, 'Serve +1 wide').tap();
      await expectAccessible(page, 'pattern preview');
    });

    test('the board', async ({page, touch}) => {
      await openPlay(page, PLAY.title);
      await expectAccessible(page, 'board');
      await expectAccessibleOverlay(page, /Edit the title/);
      await new BoardDriver(page, touch).tap(
        getPointOnCurve(PLAY.paths[0], 0.5),
      );
      await expect(page.getByRole('radio', {name: 'Slice'})).toBeVisible();
      await expectAccessible(page, 'shot inspector');
      await openFlagSheet(page);
      await expectAccessible(page, 'Flag broken');
    });

    test('sharing and narration', async ({page}) => {
      await openPlay(page, PLAY.title);
      await openShareSheet(page);
      await expectAccessible(page, 'Share play');
      await getButton(page, 'Narrated video').tap();
      await getButton(page, 'Record').tap({trial: true});
      await expectAccessible(page, 'narration');
    });

    test('My Bag', async ({page}) => {
      await openTab(page, 'My Bag');
      await expectAccessible(page, 'bag');
      await expectAccessibleOverlay(page, 'Log restring');
      await openFrame(page);
      await expectAccessible(page, 'frame');
      await expectAccessibleOverlay(page, 'More actions');
      await expectAccessibleOverlay(page, /lb · \d+ days/);
      await getButton(page, 'Edit frame').tap();
      await expectAccessible(page, 'frame form');
    });

    test('Settings, import and Restore', async ({page}) => {
      await openTab(page, 'Settings');
      await expectAccessible(page, 'settings');
      await expectAccessibleOverlay(page, 'Default sport');
      await expectAccessibleOverlay(page, 'Name on shares');
      const plays = [createRallyPlay({id: 'imported'})];
      await pickFile(page, buildBackupText({plays, frames: FRAMES}));
      await expect(getDialog(page, 'Import 1 play?')).toBeVisible();
      await expectAccessible(page, 'import question');
      await answerDialog(page, 'Import 1 play?', 'Import');
      await expect(getDialog(page, 'Import complete')).toBeVisible();
      await expectAccessible(page, 'import result');
      await closeWith(page, 'Done');
      await getButton(page, 'Restore').tap();
      await expectAccessible(page, 'restore');
    });
  });
}

test("WCAG 2.1 AA is met by a free user's first screens", async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await expectAccessible(page, 'empty playbook');
  await openTab(page, 'My Bag');
  await expectAccessible(page, 'empty bag');
  await openTab(page, 'Settings');
  await expectAccessible(page, 'settings');
  await expectAccessibleOverlay(page, 'Unlock');
});
