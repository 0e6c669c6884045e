import {
  checkBackupStore,
  listGenerations,
} from 'data/backup/backupStoreQueries';
import {runBackup} from 'data/backup/runBackup';
import {playsSaved} from 'data/plays';
import {encodeRow} from 'data/storage/rowFormat';
import {buildFrameRecord} from '../../../factories/bag';
import {createDevice} from '../../../factories/device';
import {createRallyPlay} from '../../../factories/plays';

const NOW = new Date(2027, 0, 20, 12);
const PLAY = createRallyPlay({id: 'play'});

beforeEach(() => jest.useFakeTimers({now: NOW, advanceTimers: true}));
afterEach(() => jest.useRealTimers());

async function backUpTwice(device: Awaited<ReturnType<typeof createDevice>>) {
  await device.store.dispatch(runBackup());
  jest.advanceTimersByTime(60_000);
  return device.store.dispatch(runBackup());
}

test('a backup is listed with its device and content', async () => {
  const {store} = await createDevice({
    plays: [PLAY],
    frames: [buildFrameRecord()],
  });
  expect(await store.dispatch(runBackup())).toBe('saved');
  expect(await store.dispatch(listGenerations())).toMatchObject([
    {
      deviceName: 'iPhone',
      playCount: 1,
      frameCount: 1,
      createdAtMs: Date.parse(store.getState().settings.lastBackupAt!),
    },
  ]);
});

test('a backup leaves no local file', async () => {
  const {store, fileStore} = await createDevice({plays: [PLAY]});
  await store.dispatch(runBackup());
  expect(fileStore.files.size).toBe(0);
});

test('an empty device writes no backup', async () => {
  const {store, backupStore} = await createDevice();
  expect(await store.dispatch(runBackup())).toBe('empty');
  expect(backupStore.files.size).toBe(0);
});

test('only one backup runs at a time', async () => {
  const {store} = await createDevice({plays: [PLAY]});
  expect(
    await Promise.all([
      store.dispatch(runBackup()),
      store.dispatch(runBackup()),
    ]),
  ).toEqual(['saved', 'running']);
});

test('a second backup on one day replaces the first', async () => {
  const device = await createDevice({plays: [PLAY]});
  await backUpTwice(device);
  expect(device.backupStore.files.size).toBe(1);
});

test('no generation is deleted while a corrupt row exists', async () => {
  const device = await createDevice({
    plays: [PLAY, createRallyPlay({id: 'corrupt'})],
    rows: {'play:corrupt': '{'},
  });
  await backUpTwice(device);
  expect(device.backupStore.files.size).toBe(2);
});

test('no earlier day expires while a play that was never shown has an invalid value', async () => {
  const {store, backupStore} = await createDevice({
    plays: [PLAY, createRallyPlay({id: 'corrupt'})],
    rows: {'play:corrupt': encodeRow({...PLAY, id: 'corrupt', sport: 7})},
  });
  const DAY_COUNT = 10;
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    await store.dispatch(runBackup());
    jest.advanceTimersByTime(24 * 60 * 60_000);
  }
  expect(backupStore.files.size).toBe(DAY_COUNT);
});

test('a change during a backup leaves another one due', async () => {
  const {store, backupStore} = await createDevice({plays: [PLAY]});
  jest.spyOn(backupStore, 'saveFile').mockImplementation(() => {
    store.dispatch(playsSaved([createRallyPlay()]));
    return Promise.resolve();
  });
  await store.dispatch(runBackup());
  expect(store.getState().settings.isBackupDue).toBe(true);
});

test.each(['signedOut', 'full'] as const)(
  'a store that is %s is reported and not written to',
  async status => {
    const {store, backupStore} = await createDevice({plays: [PLAY]});
    backupStore.status = status;
    await store.dispatch(runBackup());
    expect(store.getState().backup.problem).toBe(status);
    expect(backupStore.files.size).toBe(0);
  },
);

test('a failed backup keeps the earlier one and its time', async () => {
  const {store, backupStore} = await createDevice({plays: [PLAY]});
  await store.dispatch(runBackup());
  const files = new Map(backupStore.files);
  const {lastBackupAt} = store.getState().settings;
  jest.advanceTimersByTime(60_000);
  backupStore.isUnavailable = true;
  expect(await store.dispatch(runBackup())).toBe('failed');
  expect(backupStore.files).toEqual(files);
  expect(store.getState().settings.lastBackupAt).toBe(lastBackupAt);
});

test('a full disk stays reported until a backup succeeds', async () => {
  const {store, fileStore} = await createDevice({plays: [PLAY]});
  fileStore.isDiskFull = true;
  await store.dispatch(runBackup());
  await store.dispatch(checkBackupStore());
  expect(store.getState().backup.problem).toBe('diskFull');
  fileStore.isDiskFull = false;
  await store.dispatch(runBackup());
  expect(store.getState().backup.problem).toBeNull();
});

test('signing in clears the notice', async () => {
  const {store, backupStore} = await createDevice({plays: [PLAY]});
  backupStore.status = 'signedOut';
  await store.dispatch(checkBackupStore());
  backupStore.status = 'available';
  await store.dispatch(checkBackupStore());
  expect(store.getState().backup.problem).toBeNull();
});

test('a backup over the quota is kept and reported', async () => {
  const {store, backupStore} = await createDevice({plays: [PLAY]});
  backupStore.quotaBytes = 100;
  expect(await store.dispatch(runBackup())).toBe('overQuota');
  expect(backupStore.files.size).toBe(1);
});
