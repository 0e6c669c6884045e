import {BACKUP_DEBOUNCE_MS, BackupScheduler} from 'data/backup/BackupScheduler';
import {frameRecordsSaved} from 'data/bag/bagSlice';
import {playsSaved} from 'data/plays';
import {settingsChanged} from 'data/settings/settingsSlice';
import {buildFrameRecord} from '../../../factories/bag';
import {createDevice} from '../../../factories/device';
import {createRallyPlay} from '../../../factories/plays';

const BACKED_UP_CONTENT = {
  plays: [createRallyPlay()],
  settings: {isBackupDue: false},
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launch(options: Parameters<typeof createDevice>[0]) {
  const device = await createDevice(options);
  const stopScheduler = new BackupScheduler(device.store).start();
  const saveFile = jest.spyOn(device.backupStore, 'saveFile');
  return {...device, stopScheduler, saveFile};
}

function waitForBackup() {
  return jest.advanceTimersByTimeAsync(2 * BACKUP_DEBOUNCE_MS);
}

test.each([
  ['a play', playsSaved([createRallyPlay()])],
  ['the bag', frameRecordsSaved([buildFrameRecord()])],
])('a change to %s is backed up once', async (_name, action) => {
  const {store, saveFile} = await launch(BACKED_UP_CONTENT);
  store.dispatch(action);
  await waitForBackup();
  expect(saveFile).toHaveBeenCalledTimes(1);
});

test('a launch and a changed setting cause no backup', async () => {
  const {store, saveFile} = await launch(BACKED_UP_CONTENT);
  store.dispatch(settingsChanged({defaultSport: 'padel'}));
  await waitForBackup();
  expect(saveFile).not.toHaveBeenCalled();
});

test('no backup runs while changes keep coming', async () => {
  const {store, saveFile} = await launch(BACKED_UP_CONTENT);
  for (let index = 0; index < 3; index++) {
    store.dispatch(playsSaved([createRallyPlay()]));
    await jest.advanceTimersByTimeAsync(BACKUP_DEBOUNCE_MS - 1);
  }
  expect(saveFile).not.toHaveBeenCalled();
});

test('a backup missed before the app was killed runs after the next launch', async () => {
  const killed = await launch(BACKED_UP_CONTENT);
  killed.store.dispatch(playsSaved([createRallyPlay()]));
  await jest.advanceTimersByTimeAsync(1000);
  killed.stopScheduler();

  const rows = Object.fromEntries(killed.keyValueStore.rows);
  const {saveFile} = await launch({rows});
  await waitForBackup();
  expect(saveFile).toHaveBeenCalledTimes(1);
});
