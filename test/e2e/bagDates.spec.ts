import {buildFrameRecord} from '../factories/bag';
import {
  closeWith,
  expect,
  expectLedger,
  getFrameCard,
  openEntry,
  openFrame,
  openRestring,
  readStoredStringings,
  test,
} from './support/bagDriver';
import {getButton} from './support/fixtures';

// At each of these times, the day in UTC is not the local day, 2026-03-22.
for (const [timezoneId, now] of [
  ['America/Los_Angeles', '2026-03-22T23:30:00-07:00'],
  ['Pacific/Auckland', '2026-03-22T00:30:00+13:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({timezoneId});

    test('a restring near midnight has the local date, also after a re-save', async ({
      page,
      openBag,
    }) => {
      await openBag([buildFrameRecord()], now);
      await openFrame(page);
      await openRestring(page);
      await closeWith(page, 'Save restring');

      await openEntry(page, 'day 0');
      await getButton(page, 'Increase mains tension').tap();
      await closeWith(page, 'Save entry');

      await expect
        .poll(() => readStoredStringings(page))
        .toMatchObject([
          {endedOn: '2026-03-22'},
          {strungOn: '2026-03-22', mainsTension: 54},
        ]);
    });
  });
}

// New York's clocks go forward on 8 March. Havana's skip midnight on that day.
for (const [timezoneId, strungOn, expectedTitle] of [
  ['America/New_York', '2026-03-01', '53 lb · 21 days'],
  ['America/Havana', '2026-03-08', '53 lb · 14 days'],
]) {
  test.describe(timezoneId, () => {
    test.use({timezoneId});

    test('a lifespan over a clock change counts whole days', async ({
      page,
      openBag,
    }) => {
      await openBag([buildFrameRecord({}, [{strungOn}])]);
      await openFrame(page);
      await openRestring(page);
      await closeWith(page, 'Save restring');

      await expectLedger(page, ['53 lb · day 0', expectedTitle]);
    });
  });
}

test('the day count advances at each midnight while the bag is open', async ({
  page,
  openBag,
}) => {
  await openBag([buildFrameRecord()], '2026-03-22T23:30:00Z');
  const card = getFrameCard(page, 'Match frame 1');
  await expect(card).toContainText('Day 21');

  await page.clock.fastForward('31:00');
  await expect(card).toContainText('Day 22');

  await page.clock.fastForward('24:00:00');
  await expect(card).toContainText('Day 23');
});

test('the day count catches up when the app returns from the background', async ({
  page,
  openBag,
}) => {
  await openBag([buildFrameRecord()]);
  const card = getFrameCard(page, 'Match frame 1');
  await expect(card).toContainText('Day 21');

  // Setting the time fires no timer, as in a suspended app.
  await page.clock.setSystemTime('2026-03-25T08:00:00Z');
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );

  await expect(card).toContainText('Day 24');
});
