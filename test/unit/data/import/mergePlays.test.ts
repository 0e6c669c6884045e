import {applyImport} from 'data/import/applyImport';
import {
  openPlay,
  playDeletionChanged,
  playEdited,
  selectCanUndo,
  selectOpenPlay,
  selectPlaySummaries,
} from 'data/plays';
import {flushStorage} from 'data/storage/thunks';
import {setTitle} from 'domain/play/edits';
import {MAX_TITLE_LENGTH} from 'domain/play/limits';
import {buildBackupText} from '../../../factories/backup';
import {createDevice} from '../../../factories/device';
import {createRallyPlay} from '../../../factories/plays';

const LOCAL = createRallyPlay({id: 'play', title: 'Local'});
const OLDER = {...LOCAL, title: 'Older', updatedAt: '2020-01-01T00:00:00.000Z'};
const NEWER = {...LOCAL, title: 'Newer', updatedAt: '2090-01-01T00:00:00.000Z'};

async function createDeviceWithEdit() {
  const device = await createDevice({plays: [LOCAL]});
  await device.store.dispatch(openPlay(LOCAL.id));
  device.store.dispatch(playEdited(setTitle(LOCAL, 'Edited')));
  return device;
}

function getSortedTitles(plays: Array<{title: string}>) {
  return plays.map(({title}) => title).sort();
}

test.each([
  ['an identical play', LOCAL],
  ['an older play', OLDER],
])('%s is skipped', async (_name, play) => {
  const device = await createDevice({plays: [LOCAL]});
  const result = await device.importSource(buildBackupText({plays: [play]}));
  expect(result.plays).toEqual({added: 0, updated: 0, skipped: 1});
  expect(device.getStoredPlays()).toEqual([LOCAL]);
});

test('a newer play is added as a copy with "Keep both"', async () => {
  const device = await createDevice({plays: [LOCAL]});
  const result = await device.importSource(buildBackupText({plays: [NEWER]}));
  expect(result.plays).toEqual({added: 1, updated: 0, skipped: 0});
  expect(device.getStoredPlays()).toContainEqual(LOCAL);
  expect(device.getStoredPlays()).toContainEqual({
    ...NEWER,
    id: expect.any(String) as string,
    title: 'Newer (imported)',
  });
});

test('a newer play replaces the local one without "Keep both"', async () => {
  const device = await createDevice({plays: [LOCAL]});
  const result = await device.importSource(buildBackupText({plays: [NEWER]}), {
    keepsBoth: false,
  });
  expect(result.plays).toEqual({added: 0, updated: 1, skipped: 0});
  expect(device.getStoredPlays()).toEqual([NEWER]);
});

test('a newer play with the same content is not copied', async () => {
  const device = await createDevice({plays: [LOCAL]});
  const play = {...LOCAL, updatedAt: NEWER.updatedAt};
  await device.importSource(buildBackupText({plays: [play]}));
  expect(device.getStoredPlays()).toEqual([play]);
});

test('different content with the same timestamp is a conflict', async () => {
  const device = await createDevice({plays: [LOCAL]});
  const text = buildBackupText({plays: [{...LOCAL, title: 'Other'}]});
  expect((await device.planSource(text)).plays[0].relation).toBe('conflict');
});

test('importing a file again makes no second copy', async () => {
  const device = await createDevice({plays: [LOCAL]});
  await device.importSource(buildBackupText({plays: [NEWER]}));
  await device.importSource(buildBackupText({plays: [NEWER]}));
  expect(device.getStoredPlays()).toHaveLength(2);
});

test("a copy's title stays within the limit and keeps its suffix", async () => {
  const device = await createDevice({plays: [LOCAL]});
  const play = {...NEWER, title: '🎾'.repeat(MAX_TITLE_LENGTH)};
  await device.importSource(buildBackupText({plays: [play]}));
  expect(getSortedTitles(device.getStoredPlays())).toEqual([
    'Local',
    `${'🎾'.repeat(49)} (imported)`,
  ]);
});

test('of two plays with one id in a file, the newer imports', async () => {
  const device = await createDevice();
  await device.importSource(buildBackupText({plays: [NEWER, OLDER]}));
  expect(device.getStoredPlays()).toEqual([NEWER]);
});

test('a play marked deleted in a file deletes nothing', async () => {
  const device = await createDevice({plays: [LOCAL]});
  const plays = [{...NEWER, deleted: true}, createRallyPlay()];
  await device.importSource(buildBackupText({plays}), {keepsBoth: false});
  expect(device.getStoredPlays()).toContainEqual(LOCAL);
});

test('a deleted play returns, even from an older file', async () => {
  const {store, importSource} = await createDevice({plays: [LOCAL]});
  store.dispatch(playDeletionChanged({playId: LOCAL.id, deleted: true}));
  await importSource(buildBackupText({plays: [OLDER]}));
  expect(getSortedTitles(selectPlaySummaries(store.getState()))).toEqual([
    'Older',
  ]);
});

test('a corrupt play is replaced, even from an older file', async () => {
  const device = await createDevice({
    plays: [LOCAL],
    rows: {'play:play': '{"formatVersion":1,"val'},
  });
  await device.importSource(buildBackupText({plays: [OLDER]}));
  expect(device.getStoredPlays()).toEqual([OLDER]);
});

test('an edit that is not stored yet survives an older backup', async () => {
  const device = await createDeviceWithEdit();
  await device.importSource(buildBackupText({plays: [LOCAL]}), {
    keepsBoth: false,
  });
  expect(getSortedTitles(device.getStoredPlays())).toEqual(['Edited']);
});

test('a delete undone while the question is open is not overwritten', async () => {
  const device = await createDevice({plays: [LOCAL]});
  const {store} = device;
  store.dispatch(playDeletionChanged({playId: LOCAL.id, deleted: true}));
  const plan = await device.planSource(buildBackupText({plays: [OLDER]}));
  store.dispatch(playDeletionChanged({playId: LOCAL.id, deleted: false}));
  const choices = {keepsBoth: false, includesBag: true};
  await store.dispatch(applyImport(plan, choices, () => undefined));
  await store.dispatch(flushStorage());
  expect(device.getStoredPlays()).toEqual([LOCAL]);
});

test('replacing the open play shows the new content and clears its undo history', async () => {
  const {store, importSource} = await createDeviceWithEdit();
  await importSource(buildBackupText({plays: [NEWER]}), {keepsBoth: false});
  expect(selectOpenPlay(store.getState(), LOCAL.id)).toEqual(NEWER);
  expect(selectCanUndo(store.getState(), LOCAL.id)).toBe(false);
});

test('keeping both leaves the undo history of the open play', async () => {
  const {store, importSource} = await createDeviceWithEdit();
  await importSource(buildBackupText({plays: [NEWER]}));
  expect(selectCanUndo(store.getState(), LOCAL.id)).toBe(true);
});
