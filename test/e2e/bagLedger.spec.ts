import {buildFrameRecord} from '../factories/bag';
import {createRallyPlay} from '../factories/plays';
import {
  chooseDay,
  closeWith,
  expect,
  expectLedger,
  getField,
  getFrameCard,
  getRadio,
  openEntry,
  openFlagSheet,
  openFrame,
  openRestring,
  readStoredStringings,
  test,
} from './support/bagDriver';
import {getButton, openPlay} from './support/fixtures';

const BROKEN = {endedOn: '2026-03-10', endReason: 'broken'} as const;

test.describe('Flag broken', () => {
  test('acceptance 9: the badge shows broken and the ledger closes the stringing', async ({
    page,
    openBag,
  }) => {
    await openBag([buildFrameRecord()]);

    await getButton(page, 'Flag broken').tap();

    await expect(
      getFrameCard(page, 'Match frame 1').getByText('Broken', {exact: true}),
    ).toBeVisible();
    await openFrame(page);
    await expectLedger(page, ['53 lb · 21 days · broken']);
  });

  test("on the frame's screen can be undone", async ({page, openBag}) => {
    await openBag([buildFrameRecord()]);
    await openFrame(page);
    await getButton(page, 'Flag broken').tap();
    await expect(page.getByTestId('current-setup')).toContainText('Broken');

    await getButton(page, 'Undo').tap();

    await expectLedger(page, ['53 lb · day 21']);
  });

  test("from the board's play menu flags the chosen frame", async ({
    page,
    launchApp,
  }) => {
    const play = createRallyPlay();
    const spare = buildFrameRecord({id: 'frame-2', name: 'Spare'});
    await launchApp({plays: [play], frames: [buildFrameRecord(), spare]});
    await openPlay(page, play.title);
    await openFlagSheet(page);

    await closeWith(page, 'Flag Spare broken');

    await expect
      .poll(() => readStoredStringings(page))
      .toMatchObject([{endReason: null}, {endReason: 'broken'}]);
  });

  test('a later restring rates the broken stringing and keeps its end', async ({
    page,
    openBag,
  }) => {
    await openBag([buildFrameRecord({}, [BROKEN])]);
    await openFrame(page);
    await openRestring(page);

    await getRadio(page, 'Dialed').tap();
    await closeWith(page, 'Save restring');

    await expectLedger(page, [
      '53 lb · day 0',
      '53 lb · 9 days · broken · dialed',
    ]);
  });
});

test.describe('a mistaken entry', () => {
  test.beforeEach(async ({page, openBag}) => {
    await openBag([
      buildFrameRecord({}, [{endFeel: 'dead'}, {strungOn: '2026-03-15'}]),
    ]);
    await openFrame(page);
  });

  test('can be corrected, and its neighbour follows', async ({page}) => {
    await openEntry(page, 'day 7');
    await getField(page, 'Mains tension').fill('51');
    await chooseDay(page, 'Strung on', '2026-03-20');
    await closeWith(page, 'Save entry');

    await expectLedger(page, ['51 / 53 lb · day 2', '53 lb · 19 days · dead']);
  });

  test('can be given a break and another feel', async ({page}) => {
    await openEntry(page, '14 days');
    await getRadio(page, 'Broken').tap();
    await chooseDay(page, 'Broke on', '2026-03-11');
    await getRadio(page, 'Board').tap();
    await closeWith(page, 'Save entry');

    await expectLedger(page, [
      '53 lb · day 7',
      '53 lb · 10 days · broken · board',
    ]);
  });

  test('can be deleted, which puts the previous strings back in play', async ({
    page,
  }) => {
    await openEntry(page, 'day 7');
    await closeWith(page, 'Delete entry');

    await expectLedger(page, ['53 lb · day 21']);
  });
});

test('the third finished stringing of a model brings the chart and summary', async ({
  page,
  openBag,
}) => {
  const model = 'Blade 98';
  await openBag([
    buildFrameRecord({model}, [{mainsTension: 51}]),
    buildFrameRecord({id: 'frame-2', name: 'Spare', model}, [
      {strungOn: '2026-01-01', mainsTension: 52, endFeel: 'dialed'},
      {strungOn: '2026-01-28', mainsTension: 56, endFeel: 'board'},
      {strungOn: '2026-02-09'},
    ]),
  ]);
  await openFrame(page);
  const chart = page.getByRole('img', {name: /^Chart of mains tension/});
  await expect(page.getByText(/^One more finished stringing/)).toBeVisible();
  await expect(chart).toBeHidden();

  await openRestring(page);
  await getRadio(page, 'Dialed').tap();
  await closeWith(page, 'Save restring');

  await expect(chart).toBeVisible();
  await expect(
    page.getByText('Dialed at 51–52 lb · lasts about 24 days'),
  ).toBeVisible();
});
