import {deleteUnusedNarrationFiles} from 'data/narration/narrationFiles';
import {narrationSaved} from 'data/narration/narrationsSlice';
import {playDeletionChanged, playPurged, readPlays} from 'data/plays';
import {encodeRow} from 'data/storage/rowFormat';
import {getRowStorage} from 'data/storage/thunks';
import {createStorageRows} from '../../../../dev/sampleData/createStorageRows';
import {buildNarration} from '../../../factories/exports';
import {createRallyPlay} from '../../../factories/plays';
import {createTestStore} from '../../../factories/store';
import {InMemoryFileStore} from '../../../fakes/InMemoryFileStore';
import {InMemoryKeyValueStore} from '../../../fakes/InMemoryKeyValueStore';

const play = createRallyPlay({id: 'rally'});
const narration = buildNarration(play);
const DIRECTORY = '/documents/narrations';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Launches a device that holds `play`, its narration and its audio; `rows` replace stored rows. */
async function launchDevice(rows: Record<string, string> = {}) {
  const fileStore = new InMemoryFileStore();
  const keyValueStore = new InMemoryKeyValueStore({
    ...createStorageRows({plays: [play]}),
    'narration:rally': encodeRow(narration),
    ...rows,
  });
  await fileStore.writeText(`${DIRECTORY}/${narration.fileName}`, '');
  const store = await createTestStore({fileStore, keyValueStore});
  async function cleanUpAndList(onlyPlayId?: string) {
    await store.dispatch(deleteUnusedNarrationFiles(onlyPlayId));
    return fileStore.listFileNames(DIRECTORY);
  }
  return {store, fileStore, keyValueStore, cleanUpAndList};
}

test('audio stays during the undo window of its deleted play', async () => {
  const {store, cleanUpAndList} = await launchDevice();

  store.dispatch(playDeletionChanged({playId: play.id, deleted: true}));

  expect(await cleanUpAndList()).toEqual([narration.fileName]);
});

test('audio goes when its play is purged', async () => {
  const {store, cleanUpAndList} = await launchDevice();

  store.dispatch(playPurged(play.id));

  expect(await cleanUpAndList()).toEqual([]);
});

test('audio goes when a new take replaces it', async () => {
  const {store, fileStore, cleanUpAndList} = await launchDevice();
  const newTake = buildNarration(play, 'take-2');
  await fileStore.writeText(`${DIRECTORY}/${newTake.fileName}`, '');

  store.dispatch(narrationSaved(newTake));

  expect(await cleanUpAndList()).toEqual([newTake.fileName]);
});

test('replaced audio stays until the new take is stored', async () => {
  const {store, keyValueStore, cleanUpAndList} = await launchDevice();
  keyValueStore.isWriteFailing = true;

  store.dispatch(narrationSaved(buildNarration(play, 'take-2')));

  expect(await cleanUpAndList()).toEqual([narration.fileName]);
});

test('audio stays when its narration row is corrupt, even after the notice is dismissed', async () => {
  const {store, cleanUpAndList} = await launchDevice({'narration:rally': '{'});

  store.dispatch(getRowStorage()).dismissCorruptRows();

  expect(await cleanUpAndList()).toEqual([narration.fileName]);
});

test("audio stays when its own row and its play's row are both corrupt", async () => {
  const {store, cleanUpAndList} = await launchDevice({
    'narration:rally': '{',
    'play:rally': '{',
  });

  await store.dispatch(readPlays([play.id]));

  expect(await cleanUpAndList()).toEqual([narration.fileName]);
});

test("cleaning up one play leaves another play's recording in progress alone", async () => {
  const {fileStore, cleanUpAndList} = await launchDevice();
  await fileStore.writeText(`${DIRECTORY}/rally.take-2.m4a`, '');

  expect(await cleanUpAndList('other-play')).toHaveLength(2);
});
