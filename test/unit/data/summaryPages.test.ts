import {
  deletePlay,
  openPlay,
  playEdited,
  selectPlaySummaries,
} from 'data/plays';
import {MAX_SINGLE_SUMMARY_COUNT} from 'data/storage/loadSummaries';
import {flushStorage} from 'data/storage/thunks';
import {createStorageRows} from '../../../dev/sampleData/createStorageRows';
import {createEmptyPlay} from '../../factories/plays';
import {createTestStore} from '../../factories/store';
import {InMemoryKeyValueStore} from '../../fakes/InMemoryKeyValueStore';

const PLAYS = Array.from(
  {length: MAX_SINGLE_SUMMARY_COUNT + 1},
  (_, index) => ({
    ...createEmptyPlay({title: `Play ${index}`}),
    id: `play-${index}`,
  }),
);
const TITLES = PLAYS.map(play => play.title).sort();

async function launch(keyValueStore: InMemoryKeyValueStore) {
  const store = await createTestStore({keyValueStore});
  await store.dispatch(flushStorage());
  return store;
}

async function createPackedDevice() {
  const device = new InMemoryKeyValueStore(createStorageRows({plays: PLAYS}));
  return {device, store: await launch(device)};
}

async function createDeviceWithEdit() {
  const {device, store} = await createPackedDevice();
  await store.dispatch(openPlay('play-0'));
  store.dispatch(playEdited({...PLAYS[0], title: 'Renamed'}));
  await store.dispatch(flushStorage());
  return device;
}

async function readTitles(device: InMemoryKeyValueStore) {
  return selectPlaySummaries((await launch(device)).getState())
    .map(summary => summary.title)
    .sort();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a launch replaces many single summary rows with pages', async () => {
  const {device} = await createPackedDevice();
  expect(
    [...device.rows.keys()].filter(key => key.startsWith('summary')),
  ).toEqual(['summaryPage:0', 'summaryPage:1', 'summaryPage:2']);
});

test('the pages list every play', async () => {
  const {device} = await createPackedDevice();
  expect(await readTitles(device)).toEqual(TITLES);
});

test('an edit writes no page', async () => {
  const device = await createDeviceWithEdit();
  expect(device.writtenKeys.at(-1)).toEqual(['summary:play-0', 'play:play-0']);
});

test('an edit overrides its entry in the pages', async () => {
  expect(await readTitles(await createDeviceWithEdit())).toContain('Renamed');
});

test('a corrupt single row is rebuilt from its play, not from the pages', async () => {
  const device = await createDeviceWithEdit();
  device.rows.set('summary:play-0', '{');
  expect(await readTitles(device)).toContain('Renamed');
});

test('a deleted play does not return from the pages', async () => {
  const {device, store} = await createPackedDevice();
  store.dispatch(deletePlay('play-0', 0));
  await jest.advanceTimersByTimeAsync(1000);
  expect(await readTitles(device)).not.toContain('Play 0');
});

test('a corrupt page loses no play', async () => {
  const {device} = await createPackedDevice();
  device.rows.set('summaryPage:1', '{');
  expect(await readTitles(device)).toEqual(TITLES);
});

test('a full disk postpones the packing and loses no play', async () => {
  const rows = createStorageRows({plays: PLAYS});
  const device = new InMemoryKeyValueStore(rows);
  device.isWriteFailing = true;
  expect(await readTitles(device)).toEqual(TITLES);
  expect(Object.fromEntries(device.rows)).toEqual(rows);
});
