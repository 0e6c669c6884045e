import {buildBackupText} from '../factories/backup';
import {buildFrameRecord} from '../factories/bag';
import {
  chooseDay,
  closeWith,
  expect,
  expectLedger,
  getField,
  getRadio,
  openFrame,
  openRestring,
  readStoredStringings,
  test,
} from './support/bagDriver';
import {getButton} from './support/fixtures';
import {answerDialog, createDocumentUrl, openUrl} from './support/importDriver';

test('repeating the last job takes two taps', async ({page, openBag}) => {
  const job = {crosses: 'Natural gut 130', crossesTension: 54};
  await openBag([buildFrameRecord({}, [job])]);

  await getButton(page, 'Log restring').tap();
  await getButton(page, 'Save restring').tap();

  await expect
    .poll(() => readStoredStringings(page))
    .toMatchObject([
      {endedOn: '2026-03-22', endFeel: null},
      {...job, mainsTension: 53, strungOn: '2026-03-22', endedOn: null},
    ]);
});

test('a suggestion fills in a string from an earlier job', async ({
  page,
  openBag,
}) => {
  await openBag([
    buildFrameRecord({}, [{mains: 'Hyper-G 120', strungOn: '2026-02-01'}, {}]),
  ]);
  await openRestring(page);

  await getField(page, 'Crosses').fill('hyp');
  await getButton(page, 'Hyper-G 120').tap();

  await expect(getField(page, 'Crosses')).toHaveValue('Hyper-G 120');
});

test('a common string name fits its field on a 320 dp phone', async ({
  page,
  openBag,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openBag([buildFrameRecord({}, [{mains: 'ALU Power Rough 125'}])]);
  await openRestring(page);

  const overflowDp = await getField(page, 'Mains').evaluate(
    input => input.scrollWidth - input.clientWidth,
  );

  expect(overflowDp).toBe(0);
});

test.describe('on the sheet of a frame strung at 53 lb, 21 days ago', () => {
  test.beforeEach(async ({page, openBag}) => {
    await openBag([buildFrameRecord()]);
    await openFrame(page);
    await openRestring(page);
  });

  test('acceptance 8: the ledger shows 53 lb, 21 days, dead', async ({
    page,
  }) => {
    await getRadio(page, 'Dead').tap();
    await closeWith(page, 'Save restring');

    await expectLedger(page, ['53 lb · day 0', '53 lb · 21 days · dead']);
  });

  test('acceptance 10: 95 lb is blocked with a range message', async ({
    page,
  }) => {
    await getField(page, 'Mains tension').fill('95');
    await getButton(page, 'Save restring').tap();

    await expect(page.getByRole('alert')).toHaveText(
      'Tension must be between 20 and 90 lb.',
    );
    await expect(getField(page, 'Mains tension')).toHaveValue('95');
    await expectLedger(page, ['53 lb · day 21']);
  });

  test('a date before the previous stringing is blocked and names it', async ({
    page,
  }) => {
    await chooseDay(page, 'Strung on', '2026-02-27');
    await getButton(page, 'Save restring').tap();

    await expect(page.getByRole('alert')).toContainText('before 1 Mar');
    await expectLedger(page, ['53 lb · day 21']);
  });

  test('Skip drops a chosen feel', async ({page}) => {
    await getRadio(page, 'Board').tap();
    await getButton(page, 'Skip').tap();
    await closeWith(page, 'Save restring');

    await expectLedger(page, ['53 lb · day 0', '53 lb · 21 days']);
  });

  test('the steppers change each tension by itself', async ({page}) => {
    await getButton(page, 'Decrease mains tension').tap();
    await getButton(page, 'Increase crosses tension').tap();
    await closeWith(page, 'Save restring');

    await expectLedger(page, ['52 / 54 lb · day 0', '53 lb · 21 days']);
  });

  test('switching unit converts the values, and switching back restores them', async ({
    page,
  }) => {
    await getRadio(page, 'kg').tap();
    await expect(getField(page, 'Mains tension')).toHaveValue('24');
    await getField(page, 'Crosses tension').fill('25');

    await getRadio(page, 'lb').tap();

    await expect(getField(page, 'Mains tension')).toHaveValue('53');
    await expect(getField(page, 'Crosses tension')).toHaveValue('55.1');
  });

  test('a tension typed under the wrong unit is kept when the unit is corrected', async ({
    page,
  }) => {
    await getRadio(page, 'kg').tap();
    await getField(page, 'Mains tension').fill('55');

    await getRadio(page, 'lb').tap();

    await expect(getField(page, 'Mains tension')).toHaveValue('55');
  });

  test('a date before a stringing that was imported meanwhile is blocked', async ({
    page,
  }) => {
    await chooseDay(page, 'Strung on', '2026-03-05');
    const frames = [buildFrameRecord({}, [{}, {strungOn: '2026-03-10'}])];
    await openUrl(page, createDocumentUrl(buildBackupText({frames})));
    await answerDialog(page, 'Import 1 frame?', 'Import');
    await answerDialog(page, 'Import complete', 'Done');

    await getButton(page, 'Save restring').tap();

    await expect(page.getByRole('alert')).toContainText('before 10 Mar');
  });

  for (const [unit, text, expectedTitle] of [
    ['kg', '23,5', '23.5 kg · day 0'],
    ['lb', '52.5', '52.5 lb · day 0'],
  ]) {
    test(`${text} ${unit} typed one key at a time is saved, and the older row keeps its unit`, async ({
      page,
    }) => {
      await getRadio(page, unit).tap();
      for (const name of ['Mains tension', 'Crosses tension']) {
        await getField(page, name).clear();
        await getField(page, name).pressSequentially(text);
      }
      await closeWith(page, 'Save restring');

      await expectLedger(page, [expectedTitle, '53 lb · 21 days']);
    });
  }

  test('24 kg and then 53 lb each keep their value and unit', async ({
    page,
  }) => {
    await getRadio(page, 'kg').tap();
    await closeWith(page, 'Save restring');
    await openRestring(page);
    await getRadio(page, 'lb').tap();
    await getField(page, 'Mains tension').fill('53');
    await getField(page, 'Crosses tension').fill('53');
    await closeWith(page, 'Save restring');

    await expectLedger(page, [
      '53 lb · day 0',
      '24 kg · 0 days',
      '53 lb · 21 days',
    ]);
  });

  test('closing with typed text asks first', async ({page}) => {
    await getField(page, 'Mains').fill('Hyper-G 120');

    await getButton(page, 'Close').tap();
    await getButton(page, 'Keep editing').tap();

    await expect(getField(page, 'Mains')).toHaveValue('Hyper-G 120');
  });

  test('Undo takes a restring back', async ({page}) => {
    await getRadio(page, 'Dead').tap();
    await closeWith(page, 'Save restring');

    await getButton(page, 'Undo').tap();

    await expectLedger(page, ['53 lb · day 21']);
  });
});
