import {addDays, getToday} from 'domain/bag/calendarDay';
import {createSampleBag} from '../../dev/sampleData/bag';
import {
  chooseDay,
  closeWith,
  getField,
  getFrameCard,
  getRadio,
  openEntry,
  openFlagSheet,
  openFrame,
} from '../e2e/support/bagDriver';
import {getButton, openPlay, openTab} from '../e2e/support/fixtures';
import {buildFrameRecord} from '../factories/bag';
import {createRallyPlay} from '../factories/plays';
import {test} from './fixtures';

const LONGEST_NAME = 'Tournament frame with the leather grip 2';

function buildLongestTextRecord() {
  const job = {
    mains: 'Luxilon Big Banger ALU Power Rough 125 in silver, from reel',
    crosses: 'Babolat Touch VS natural gut 130, prestretched ten per cent',
    mainsTension: 23.75,
    crossesTension: 22.25,
    unit: 'kg',
  } as const;
  return buildFrameRecord(
    {
      name: LONGEST_NAME,
      model: 'Pro Staff RF97 Autograph v13, Laver Cup edition, grip size 3',
      notes: 'Silicone in the handle and lead under the bumper. '.repeat(10),
    },
    [900, 500, 300, 200].map(daysAgo => ({
      ...job,
      strungOn: addDays(getToday(), -daysAgo),
      ...(daysAgo === 300 && {endReason: 'broken', endFeel: 'board'}),
    })),
  );
}

test('first frame', async ({page, launchApp, captureScreen}) => {
  await launchApp();
  await openTab(page, 'My Bag');
  await captureScreen('bag-empty');
  await getButton(page, 'Add frame').tap();
  await captureScreen('frame-form-add');

  await getField(page, 'Mains tension').fill('95');
  await getField(page, 'Weight').fill('11.4');
  await getButton(page, 'Save frame').tap();
  await captureScreen('frame-form-errors');
  await getButton(page, 'Back').tap();
  await captureScreen('frame-form-discard');
  await closeWith(page, 'Keep editing');

  await getField(page, 'Name').fill('Spare');
  await getField(page, 'Mains tension').fill('');
  await getField(page, 'Weight').fill('');
  await getButton(page, 'Save frame').tap();
  await captureScreen('bag-unstrung');
  await openFrame(page, 'Spare');
  await captureScreen('frame-unstrung');
  await getButton(page, 'Log restring').tap();
  await captureScreen('restring-first');
});

test('bag and frames', async ({page, launchApp, captureScreen}) => {
  await launchApp({frames: createSampleBag()});
  await openTab(page, 'My Bag');
  await captureScreen('bag');
  await openFrame(page);
  await captureScreen('frame');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 700);
  await captureScreen('frame-ledger');

  await getButton(page, 'More actions').tap();
  await captureScreen('frame-menu');
  await getButton(page, 'Delete frame').tap();
  await captureScreen('frame-delete');
  await closeWith(page, 'Cancel');
  await getButton(page, 'Back').tap();

  await openFrame(page, 'Match frame 2');
  await captureScreen('frame-broken');
  await getButton(page, 'Edit frame').tap();
  await captureScreen('frame-form-edit');
});

test('restring', async ({page, launchApp, captureScreen}) => {
  await launchApp({frames: createSampleBag()});
  await openTab(page, 'My Bag');
  await getFrameCard(page, 'Match frame 1')
    .getByRole('button', {name: 'Log restring'})
    .tap();
  await getRadio(page, 'Dialed').tap();
  await captureScreen('restring');
  await getField(page, 'Mains').tap();
  await getButton(page, 'Skip').tap();
  await captureScreen('restring-suggestions');

  await getField(page, 'Mains tension').fill('95');
  await chooseDay(page, 'Strung on', addDays(getToday(), -30));
  await getButton(page, 'Save restring').tap();
  await captureScreen('restring-errors');
});

test('flag and correct', async ({page, launchApp, captureScreen}) => {
  await launchApp({frames: createSampleBag()});
  await openTab(page, 'My Bag');
  await openFrame(page);
  await getButton(page, 'Flag broken').tap();
  await captureScreen('frame-flagged');
  await openEntry(page, '6 days');
  await captureScreen('correction');
});

for (const [name, frames] of Object.entries({
  'flag-sheet': createSampleBag(),
  'flag-sheet-empty': [],
})) {
  test(name, async ({page, launchApp, captureScreen}) => {
    const play = createRallyPlay();
    await launchApp({frames, plays: [play]});
    await openPlay(page, play.title);
    await openFlagSheet(page);
    await captureScreen(name);
  });
}

test('longest texts', async ({page, launchApp, captureScreen}) => {
  await launchApp({frames: [buildLongestTextRecord(), ...createSampleBag()]});
  await openTab(page, 'My Bag');
  await captureScreen('bag-longest-text');
  await openFrame(page, LONGEST_NAME);
  await captureScreen('frame-longest-text');
  await getButton(page, 'Log restring').tap();
  await captureScreen('restring-longest-text');
});
