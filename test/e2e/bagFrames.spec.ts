import type {Page} from '@playwright/test';
import {buildBackupText} from '../factories/backup';
import {buildFrameRecord} from '../factories/bag';
import {
  chooseDay,
  closeWith,
  expect,
  expectLedger,
  getField,
  getFrameCard,
  openFrame,
  readStoredStringings,
  test,
} from './support/bagDriver';
import {getButton, openTab} from './support/fixtures';
import {answerDialog, createDocumentUrl, openUrl} from './support/importDriver';

async function chooseFrameAction(page: Page, name: string) {
  await openFrame(page);
  await getButton(page, 'More actions').tap();
  await getButton(page, name).tap();
}

test('acceptance 1: a fresh install shows the empty bag', async ({
  page,
  openBag,
}) => {
  await openBag([]);

  await expect(
    page.getByRole('heading', {name: 'Add your first frame'}),
  ).toBeVisible();
});

test('a frame added with its strings is there after a restart', async ({
  page,
  openBag,
}) => {
  await openBag([]);
  await getButton(page, 'Add frame').tap();
  await getField(page, 'Name').fill('Blade');
  await getField(page, 'Mains').fill('Hyper-G 120');
  await getField(page, 'Mains tension').fill('50');
  await chooseDay(page, 'Strung on', '2026-03-16');
  await getButton(page, 'Save frame').tap();
  await expect.poll(() => readStoredStringings(page)).toHaveLength(1);

  await page.reload();
  await openTab(page, 'My Bag');

  await expect(
    getButton(page, 'Blade, Hyper-G 120, full bed, 50 lb, Day 6'),
  ).toBeVisible();
});

test('a frame can be added with a name alone', async ({page, openBag}) => {
  await openBag([]);
  await getButton(page, 'Add frame').tap();
  await getField(page, 'Name').fill('Spare');

  await getButton(page, 'Save frame').tap();

  await expect(getButton(page, 'Spare, No strings logged yet')).toBeVisible();
});

test('bad input gets a message and stays in the form', async ({
  page,
  openBag,
}) => {
  await openBag([]);
  await getButton(page, 'Add frame').tap();
  await getField(page, 'Weight').fill('11.4');

  await getButton(page, 'Save frame').tap();

  await expect(page.getByRole('alert')).toHaveText([
    'Give the frame a name.',
    'Must be between 100 and 600 g.',
  ]);
  await expect(getField(page, 'Weight')).toHaveValue('11.4');
});

test('clearing the optional strings clears their messages', async ({
  page,
  openBag,
}) => {
  await openBag([]);
  await getButton(page, 'Add frame').tap();
  await getField(page, 'Name').fill('Spare');
  await getField(page, 'Mains tension').fill('95');
  await getButton(page, 'Save frame').tap();
  await expect(page.getByRole('alert')).toHaveCount(2);

  await getField(page, 'Mains tension').fill('');

  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('leaving a form with typed text asks first', async ({page, openBag}) => {
  await openBag([]);
  await getButton(page, 'Add frame').tap();
  await getField(page, 'Name').fill('Spare');

  await getButton(page, 'Back').tap();
  await closeWith(page, 'Keep editing');
  await expect(getField(page, 'Name')).toHaveValue('Spare');

  await getButton(page, 'Back').tap();
  await closeWith(page, 'Discard');
  await expect(page.getByText('Add your first frame')).toBeVisible();
});

test('an edit shows on the frame and keeps its ledger', async ({
  page,
  openBag,
}) => {
  await openBag([buildFrameRecord()]);
  await openFrame(page);
  await getButton(page, 'Edit frame').tap();
  await getField(page, 'Weight').fill('330,5');

  await getButton(page, 'Save frame').tap();

  await expect(page.getByText('330.5 g')).toBeVisible();
  await expectLedger(page, ['53 lb · day 21']);
});

test('a duplicate has the specs and no history', async ({page, openBag}) => {
  await openBag([buildFrameRecord()]);

  await chooseFrameAction(page, 'Duplicate frame');

  await expect(
    page.getByRole('heading', {name: 'Match frame 2'}),
  ).toBeVisible();
  await expect(page.getByText('323 g')).toBeVisible();
  await expectLedger(page, []);
});

test('deleting a frame with a history asks first', async ({page, openBag}) => {
  await openBag([buildFrameRecord()]);

  await chooseFrameAction(page, 'Delete frame');
  await expect(
    page.getByRole('dialog', {name: 'Delete Match frame 1?'}),
  ).toContainText('1 stringing');
  await closeWith(page, 'Delete');

  await expect(page.getByText('Add your first frame')).toBeVisible();
  await expect.poll(() => readStoredStringings(page)).toEqual([]);
});

test('a frame without a history is deleted at once, with undo', async ({
  page,
  openBag,
}) => {
  await openBag([buildFrameRecord({}, [])]);

  await chooseFrameAction(page, 'Delete frame');
  await expect(page.getByText('Add your first frame')).toBeVisible();
  await getButton(page, 'Undo').tap();

  await expect(getFrameCard(page, 'Match frame 1')).toBeVisible();
});

test('undoing a delete also returns what was imported while the menu was open', async ({
  page,
  openBag,
}) => {
  await openBag([buildFrameRecord({}, [])]);
  await openFrame(page);
  await getButton(page, 'More actions').tap();
  const frames = [buildFrameRecord()];
  await openUrl(page, createDocumentUrl(buildBackupText({frames})));
  await answerDialog(page, 'Import 1 frame?', 'Import');
  await answerDialog(page, 'Import complete', 'Done');
  await closeWith(page, 'Delete frame');

  await getButton(page, 'Undo').tap();

  await expect(getFrameCard(page, 'Match frame 1')).toContainText('53 / 53');
});
