import {
  deletePlay,
  openPlay,
  playEdited,
  playOpened,
  playsSaved,
  readPlays,
  selectPlaySummaries,
} from 'data/plays';
import {settingsChanged} from 'data/settings/settingsSlice';
import {NewerFormatError} from 'data/storage/rowFormat';
import {RETRY_DELAY_MS} from 'data/storage/RowWriter';
import {getRowStorage} from 'data/storage/thunks';
import type {AppStore} from 'data/store';
import {createStorageRows} from '../../../dev/sampleData/createStorageRows';
import {
  createEmptyPlay,
  createLargestPlay,
  createRallyPlay,
} from '../../factories/plays';
import {createTestStore} from '../../factories/store';
import {InMemoryKeyValueStore} from '../../fakes/InMemoryKeyValueStore';

const AUTOSAVE_LIMIT_MS = 1000;
const FIRST_PLAY = createRallyPlay({id: 'first'});
const SECOND_PLAY = createRallyPlay({id: 'second'});

function createDevice(extraRows: Record<string, string> = {}) {
  return new InMemoryKeyValueStore({
    ...createStorageRows({plays: [FIRST_PLAY, SECOND_PLAY]}),
    ...extraRows,
  });
}

function launch(keyValueStore: InMemoryKeyValueStore) {
  return createTestStore({keyValueStore});
}

function waitForAutosave() {
  return jest.advanceTimersByTimeAsync(AUTOSAVE_LIMIT_MS);
}

function getPlayIds(store: AppStore) {
  return selectPlaySummaries(store.getState())
    .map(summary => summary.id)
    .sort();
}

function getStatus(store: AppStore) {
  return store.dispatch(getRowStorage()).getStatus();
}

async function renameFirstPlay(store: AppStore, title: string) {
  await store.dispatch(openPlay('first'));
  store.dispatch(playEdited({...FIRST_PLAY, title}));
}

async function readFirstTitleAfterRestart(device: InMemoryKeyValueStore) {
  const store = await launch(device);
  return (await store.dispatch(readPlays(['first']))).get('first')?.title;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('autosave', () => {
  test('an edit is stored within 1 s', async () => {
    const device = createDevice();
    await renameFirstPlay(await launch(device), 'Renamed');
    await waitForAutosave();
    expect(await readFirstTitleAfterRestart(device)).toBe('Renamed');
  });

  test('an edit writes only its own play and summary, in one transaction', async () => {
    const device = createDevice();
    await renameFirstPlay(await launch(device), 'Renamed');
    await waitForAutosave();
    expect(device.writtenKeys).toEqual([['summary:first', 'play:first']]);
  });

  test('launching and opening a play write nothing', async () => {
    const device = createDevice();
    await (await launch(device)).dispatch(openPlay('first'));
    await waitForAutosave();
    expect(device.writtenKeys).toEqual([]);
  });

  test('a draft that was never edited is not stored', async () => {
    const device = new InMemoryKeyValueStore();
    (await launch(device)).dispatch(playOpened(createEmptyPlay()));
    await waitForAutosave();
    expect(device.rows.size).toBe(0);
  });

  test('settings survive a restart', async () => {
    const device = createDevice();
    (await launch(device)).dispatch(settingsChanged({defaultSport: 'padel'}));
    await waitForAutosave();
    expect((await launch(device)).getState().settings.defaultSport).toBe(
      'padel',
    );
  });

  test('500 plays of 30 paths return from a store that cannot read a value above 2 MB', async () => {
    const largestPlay = createLargestPlay();
    const plays = Array.from({length: 500}, (_, index) => ({
      ...largestPlay,
      id: `play-${index}`,
    }));
    const device = new InMemoryKeyValueStore();
    (await launch(device)).dispatch(playsSaved(plays));
    await waitForAutosave();
    const store = await launch(device);
    const restoredPlays = await store.dispatch(readPlays(getPlayIds(store)));
    expect(plays.map(play => restoredPlays.get(play.id))).toEqual(plays);
  }, 60_000);
});

describe('a failed write', () => {
  async function failWrite() {
    const device = createDevice();
    const store = await launch(device);
    device.isWriteFailing = true;
    await renameFirstPlay(store, 'Renamed');
    await waitForAutosave();
    return {device, store};
  }

  test('is reported', async () => {
    const {store} = await failWrite();
    expect(getStatus(store).hasWriteFailed).toBe(true);
  });

  test('is retried without a further edit', async () => {
    const {device, store} = await failWrite();
    device.isWriteFailing = false;
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(getStatus(store).hasWriteFailed).toBe(false);
    expect(await readFirstTitleAfterRestart(device)).toBe('Renamed');
  });

  test('gives way to a later edit of the same play', async () => {
    const {device, store} = await failWrite();
    device.isWriteFailing = false;
    await renameFirstPlay(store, 'Renamed again');
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(await readFirstTitleAfterRestart(device)).toBe('Renamed again');
  });
});

describe('a failed read', () => {
  test('at launch creates no store and writes nothing', async () => {
    const device = createDevice();
    device.isReadFailing = true;
    await expect(launch(device)).rejects.toThrow('getMany failed.');
    await waitForAutosave();
    expect(device.rows).toEqual(createDevice().rows);
  });

  test('of one play keeps it in the playbook', async () => {
    const device = createDevice();
    const store = await launch(device);
    device.isReadFailing = true;
    await expect(store.dispatch(openPlay('first'))).rejects.toThrow();
    expect(getPlayIds(store)).toEqual(['first', 'second']);
  });

  test('a read that takes a minute loses nothing', async () => {
    const device = createDevice();
    const keys = [...device.rows.keys()];
    device.getAllKeys = () =>
      new Promise(resolve => setTimeout(() => resolve(keys), 60_000));
    const launching = launch(device);
    await jest.advanceTimersByTimeAsync(61_000);
    expect(getPlayIds(await launching)).toEqual(['first', 'second']);
  });

  test('a row of a newer format stops the launch and writes nothing', async () => {
    const device = createDevice({
      'summary:first': '{"formatVersion":2,"value":{}}',
    });
    await expect(launch(device)).rejects.toThrow(NewerFormatError);
    expect(device.writtenKeys).toEqual([]);
  });
});

describe.each([
  '',
  '{"formatVersion":1,"val',
  'null',
  '{"formatVersion":1,"value":{"id":7}}',
])('the corrupt play row %j', text => {
  async function openCorruptPlay() {
    const device = createDevice({'play:first': text});
    const store = await launch(device);
    await store.dispatch(openPlay('first'));
    await waitForAutosave();
    return {device, store};
  }

  test('is kept and copied', async () => {
    const {device} = await openCorruptPlay();
    expect([
      device.rows.get('play:first'),
      device.rows.get('corrupt:play:first'),
    ]).toEqual([text, text]);
  });

  test('is reported at the next launch too, while other plays open', async () => {
    const {device} = await openCorruptPlay();
    const store = await launch(device);
    expect(getStatus(store).corruptKeys).toEqual(['play:first']);
    expect(await store.dispatch(openPlay('second'))).toBe(true);
  });

  test('is no longer reported once the play has been imported again', async () => {
    const {store} = await openCorruptPlay();
    store.dispatch(playsSaved([FIRST_PLAY]));
    await waitForAutosave();
    expect(getStatus(store).corruptKeys).toEqual([]);
  });

  test('leaves its copy when dismissed', async () => {
    const {device, store} = await openCorruptPlay();
    store.dispatch(getRowStorage()).dismissCorruptRows();
    await waitForAutosave();
    expect(
      [...device.rows.keys()].filter(key => key.endsWith('first')),
    ).toEqual(['corrupt:play:first']);
  });
});

describe('a corrupt row on a full disk', () => {
  async function launchOnFullDisk() {
    const device = createDevice({'frame:corrupt': '{'});
    device.isWriteFailing = true;
    return {device, store: await launch(device)};
  }

  test('does not stop the launch', async () => {
    const {store} = await launchOnFullDisk();
    expect(getPlayIds(store)).toEqual(['first', 'second']);
  });

  test('is copied once there is space', async () => {
    const {device} = await launchOnFullDisk();
    await waitForAutosave();
    device.isWriteFailing = false;
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(device.rows.get('corrupt:frame:corrupt')).toBe('{');
  });
});

describe('a corrupt settings row', () => {
  test('does not turn stats on', async () => {
    const store = await launch(createDevice({'settings:app': '{'}));
    expect(store.getState().settings.statsEnabled).toBe(false);
  });

  test('does not turn stats on at the launch after it was dismissed', async () => {
    const device = createDevice({'settings:app': '{'});
    (await launch(device)).dispatch(getRowStorage()).dismissCorruptRows();
    await waitForAutosave();
    const store = await launch(device);
    expect(store.getState().settings.statsEnabled).toBe(false);
    expect(getStatus(store).corruptKeys).toEqual([]);
  });
});

test('a corrupt summary is rebuilt from its play', async () => {
  const device = createDevice({'summary:first': '{'});
  await launch(device);
  await waitForAutosave();
  expect(device.rows).toEqual(createDevice().rows);
});

describe('a deleted play', () => {
  const UNDO_WINDOW_MS = 5000;

  test('loses its rows after the undo window', async () => {
    const device = createDevice();
    (await launch(device)).dispatch(deletePlay('first', UNDO_WINDOW_MS));
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS + AUTOSAVE_LIMIT_MS);
    expect([...device.rows.keys()].sort()).toEqual([
      'play:second',
      'summary:second',
    ]);
  });

  test('stays deleted after a restart inside the undo window', async () => {
    const device = createDevice();
    (await launch(device)).dispatch(deletePlay('first', UNDO_WINDOW_MS));
    await waitForAutosave();
    expect(
      Object.keys((await launch(device)).getState().plays.summaries),
    ).toEqual(['second']);
  });

  test('is kept when it is imported inside the undo window', async () => {
    const store = await launch(createDevice());
    store.dispatch(deletePlay('first', UNDO_WINDOW_MS));
    store.dispatch(playsSaved([FIRST_PLAY]));
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS);
    expect(getPlayIds(store)).toEqual(['first', 'second']);
  });
});
