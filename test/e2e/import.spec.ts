import {buildBackupText} from '../factories/backup';
import {buildFrameRecord} from '../factories/bag';
import {createRallyPlay, createSinglesPlay} from '../factories/plays';
import {expect, test} from './support/boardFixtures';
import {getButton, getPlayCard, openTab} from './support/fixtures';
import {
  answerDialog,
  confirmImport,
  createDocumentUrl,
  getDialog,
  openUrl,
  pickFile,
} from './support/importDriver';
import {readRows, readStoredPlays} from './support/storage';

const PLAY = createRallyPlay({updatedAt: '2020-01-01T00:00:00.000Z'});
const FILE_TEXT = buildBackupText({plays: [PLAY]});
const NEWER_PLAY = {
  ...createSinglesPlay(),
  id: PLAY.id,
  title: 'Newer',
  updatedAt: '2090-01-01T00:00:00.000Z',
};
const NEWER_FILE_URL = createDocumentUrl(
  buildBackupText({plays: [NEWER_PLAY]}),
);
const QUESTION = 'Import 1 play?';
const EMPTY_SPOT = {x: 0.1, y: 0.7};

test('a picked file imports under any name, with a byte-order mark', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await pickFile(page, `\ufeff${FILE_TEXT}`, 'attachment (1).txt');
  await answerDialog(page, QUESTION, 'Import');
  await expect(
    page.getByRole('group', {name: 'Plays: 1 added, 0 updated, 0 skipped'}),
  ).toBeVisible();
  await getButton(page, 'Done').tap();
  await openTab(page, 'Playbook');
  await expect(getPlayCard(page, PLAY.title)).toBeVisible();
});

test('a file that launches the app imports', async ({page}) => {
  await page.goto(`/?open=${encodeURIComponent(createDocumentUrl(FILE_TEXT))}`);
  await confirmImport(page);
  await expect(getPlayCard(page, PLAY.title)).toBeVisible();
});

test('Cancel imports nothing', async ({page, launchApp}) => {
  await launchApp();
  await openUrl(page, createDocumentUrl(FILE_TEXT));
  await answerDialog(page, QUESTION, 'Cancel');
  await expect(page.getByTestId('scrim')).toHaveCount(0);
  expect(await readStoredPlays(page)).toEqual([]);
});

for (const [name, content, title] of [
  ['truncated', FILE_TEXT.slice(0, -9), "This file couldn't be read"],
  ['newer', buildBackupText({}, {formatVersion: 99}), 'Update Chalkpoint'],
]) {
  test(`a ${name} file is refused and changes nothing`, async ({
    page,
    launchApp,
  }) => {
    await launchApp({plays: [NEWER_PLAY]});
    await pickFile(page, content);
    await answerDialog(page, title, 'Close');
    expect(await readStoredPlays(page)).toEqual([NEWER_PLAY]);
  });
}

test('the question says how many records cannot be read', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  const text = buildBackupText({plays: [PLAY, {}, {...PLAY, sport: 'golf'}]});
  await openUrl(page, createDocumentUrl(text));
  await expect(getDialog(page, QUESTION)).toContainText(
    "2 items can't be read",
  );
});

test('"Keep both" is on by default', async ({page, launchApp}) => {
  await launchApp({plays: [PLAY]});
  await openUrl(page, NEWER_FILE_URL);
  await expect(getDialog(page, QUESTION)).toContainText('1 newer than yours');
  await confirmImport(page);
  await expect(getPlayCard(page, PLAY.title)).toBeVisible();
  await expect(getPlayCard(page, 'Newer (imported)')).toBeVisible();
});

test("a friend's frames stay out unless their switch is turned on", async ({
  page,
  launchApp,
}) => {
  await launchApp({frames: [buildFrameRecord({id: 'own'})]});
  const url = createDocumentUrl(
    buildBackupText({plays: [PLAY], frames: [buildFrameRecord()]}),
  );
  const countFrames = async () =>
    Object.keys(await readRows(page, 'frame:')).length;
  await openUrl(page, url);
  await confirmImport(page);
  expect(await countFrames()).toBe(1);

  await openUrl(page, url);
  await page.getByRole('switch', {name: 'Include 1 frame'}).tap();
  await confirmImport(page);
  expect(await countFrames()).toBe(2);
});

test('an edit survives an older backup that is opened right after it', async ({
  page,
  board,
  openBoard,
}) => {
  await openBoard(PLAY);
  await board.selectTool('Cone');
  await board.tap(EMPTY_SPOT);
  await openUrl(page, createDocumentUrl(FILE_TEXT));
  await answerDialog(page, QUESTION, 'Import');
  await answerDialog(page, 'Nothing new to import', 'Done');
  const [stored] = await readStoredPlays(page);
  expect(stored.pieces.map(piece => piece.kind)).toContain('cone');
});

test('replacing the open play updates the board and ends its undo history', async ({
  page,
  board,
  openBoard,
}) => {
  await openBoard(PLAY);
  await board.selectTool('Cone');
  await board.tap(EMPTY_SPOT);
  await expect(getButton(page, 'Undo')).toBeEnabled();
  await openUrl(page, NEWER_FILE_URL);
  await page.getByRole('switch', {name: 'Keep both'}).tap();
  await confirmImport(page);
  await expect(page.getByRole('heading', {name: 'Newer'})).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('an import that cannot be stored says so, and Retry completes it', async ({
  page,
  launchApp,
}) => {
  await launchApp({query: {storage: 'writeError'}});
  await openUrl(page, createDocumentUrl(FILE_TEXT));
  await answerDialog(page, QUESTION, 'Import');
  await expect(getDialog(page, "The import didn't finish")).toBeVisible();
  await page.evaluate(() => history.replaceState(null, '', '/'));
  await answerDialog(page, "The import didn't finish", 'Retry');
  await expect(getButton(page, 'Done')).toBeVisible();
  expect(await readStoredPlays(page)).toEqual([PLAY]);
});
