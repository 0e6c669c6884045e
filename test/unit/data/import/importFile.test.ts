import {applyImport} from 'data/import/applyImport';
import {planImport} from 'data/import/planImport';
import {buildBackupText, type BackupContent} from '../../../factories/backup';
import {buildFrameRecord} from '../../../factories/bag';
import {createDevice} from '../../../factories/device';
import {createEmptyPlay, createRallyPlay} from '../../../factories/plays';

const OWN_FRAME = buildFrameRecord({id: 'own'});
const OTHER_FRAME = buildFrameRecord({id: 'other'});
const MANY_PLAYS = Array.from({length: 450}, () => createEmptyPlay());
const LARGE_FILE = buildBackupText({plays: MANY_PLAYS});
const CHOICES = {keepsBoth: true, includesBag: true};

test('nothing is written before the import is confirmed', async () => {
  const device = await createDevice();
  await device.planSource(
    buildBackupText({plays: [createRallyPlay()], frames: [OWN_FRAME]}),
  );
  expect(device.keyValueStore.writtenKeys).toEqual([]);
});

test('frames are counted as added, updated or skipped', async () => {
  const unchanged = buildFrameRecord({id: 'unchanged'});
  const restrung = buildFrameRecord({id: 'own'}, [
    {},
    {strungOn: '2026-04-01'},
  ]);
  const device = await createDevice({frames: [OWN_FRAME, unchanged]});
  const result = await device.importSource(
    buildBackupText({frames: [restrung, unchanged, OTHER_FRAME]}),
  );
  expect(result.frames).toEqual({added: 1, updated: 1, skipped: 1});
});

test('the bag can be left out', async () => {
  const device = await createDevice({frames: [OWN_FRAME]});
  await device.importSource(
    buildBackupText({plays: [createRallyPlay()], frames: [OTHER_FRAME]}),
    {includesBag: false},
  );
  expect(device.getStoredFrames()).toEqual([OWN_FRAME]);
});

test.each([
  ['shares no frame with the local bag', [OWN_FRAME], true],
  ['shares a frame with the local bag', [OWN_FRAME, OTHER_FRAME], false],
  ['meets an empty bag', [], false],
])('a bag that %s: isForeignBag', async (_name, frames, expected) => {
  const device = await createDevice({frames});
  const plan = await device.planSource(
    buildBackupText({plays: [createRallyPlay()], frames: [OTHER_FRAME]}),
  );
  expect(plan.isForeignBag).toBe(expected);
});

test('Pro is never taken from a file', async () => {
  const {store, importSource} = await createDevice();
  await importSource(
    buildBackupText(
      {plays: [createRallyPlay()]},
      {isPro: true, settings: {isPro: true}},
    ),
  );
  expect(store.getState().settings.isPro).toBe(false);
});

test('progress is reported after each stored batch', async () => {
  const device = await createDevice();
  const plan = await device.planSource(LARGE_FILE);
  const reports: number[][] = [];
  await device.store.dispatch(
    applyImport(plan, CHOICES, fraction =>
      reports.push([fraction, device.getStoredPlays().length]),
    ),
  );
  expect(reports).toEqual([
    [1 / 3, 200],
    [2 / 3, 400],
    [1, 450],
  ]);
});

test('reading stops when it is cancelled', async () => {
  const device = await createDevice();
  device.fileStore.files.set('/file', LARGE_FILE);
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await expect(
    device.store.dispatch(
      planImport(
        {kind: 'file', url: '/file'},
        {copyTitleSuffix: '', onProgress, signal: controller.signal},
      ),
    ),
  ).rejects.toMatchObject({code: 'cancelled'});
  expect(onProgress).toHaveBeenCalledTimes(1);
});

describe('an import whose writes start to fail', () => {
  const localPlay = createRallyPlay();

  async function interruptImport() {
    const device = await createDevice({plays: [localPlay]});
    const plan = await device.planSource(LARGE_FILE);
    const error: unknown = await device.store
      .dispatch(
        applyImport(plan, CHOICES, () => {
          device.keyValueStore.isWriteFailing = true;
        }),
      )
      .catch((reason: unknown) => reason);
    const rows = Object.fromEntries(device.keyValueStore.rows);
    device.keyValueStore.isWriteFailing = false;
    return {device, error, rows};
  }

  test('reports the failure', async () => {
    const {error} = await interruptImport();
    expect(error).toMatchObject({reason: 'storageFailed'});
  });

  test('is completed by a retry', async () => {
    const {device} = await interruptImport();
    await device.importSource(LARGE_FILE);
    expect(device.getStoredPlays()).toHaveLength(MANY_PLAYS.length + 1);
  });

  test('is completed by repeating it after a restart', async () => {
    const {rows} = await interruptImport();
    const device = await createDevice({rows});
    const {plays} = await device.importSource(LARGE_FILE);
    expect(plays).toEqual({added: 250, updated: 0, skipped: 200});
    expect(device.getStoredPlays()).toContainEqual(localPlay);
  });
});

test.each<['plays' | 'frames', BackupContent]>([
  ['plays', {plays: [createRallyPlay()]}],
  ['frames', {frames: [OWN_FRAME]}],
])(
  'a retry counts the %s of the failed attempt as added',
  async (kind, content) => {
    const {store, keyValueStore, planSource} = await createDevice();
    const plan = await planSource(buildBackupText(content));
    const attemptImport = () =>
      store.dispatch(applyImport(plan, CHOICES, () => undefined));
    keyValueStore.isWriteFailing = true;
    await expect(attemptImport()).rejects.toThrow();
    keyValueStore.isWriteFailing = false;

    const result = await attemptImport();

    expect(result[kind]).toEqual({added: 1, updated: 0, skipped: 0});
  },
);

test('imported plays do not stay in memory', async () => {
  const {store, importSource} = await createDevice();
  await importSource(LARGE_FILE);
  expect(store.getState().plays.documents).toEqual({});
});
