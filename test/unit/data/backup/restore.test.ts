import {
  findRestoreOffer,
  listGenerations,
} from 'data/backup/backupStoreQueries';
import {runBackup} from 'data/backup/runBackup';
import {playsSaved} from 'data/plays';
import {formatGenerationFileName} from 'domain/backup/generations';
import {
  buildBackupText,
  buildGenerationFileName,
  buildGenerationLabel,
} from '../../../factories/backup';
import {buildFrameRecord} from '../../../factories/bag';
import {createDevice} from '../../../factories/device';
import {createRallyPlay} from '../../../factories/plays';

const PLAYS = ['first', 'second'].map(id => createRallyPlay({id}));
const FRAMES = [buildFrameRecord()];
const FILE_NAME = buildGenerationFileName();
const FILE_TEXT = buildBackupText({plays: PLAYS, frames: FRAMES});

function createBackupFiles() {
  return new Map([[FILE_NAME, FILE_TEXT]]);
}

async function createFreshInstall(backupFiles = createBackupFiles()) {
  const device = await createDevice({backupFiles});
  const generation = (await device.store.dispatch(findRestoreOffer()))!;
  return {...device, source: {kind: 'generation', generation} as const};
}

describe('the restore offer', () => {
  test('is the newest complete generation', async () => {
    const partial = buildGenerationLabel({createdAtMs: 3});
    const fileNames = [
      buildGenerationFileName({createdAtMs: 1}),
      buildGenerationFileName({createdAtMs: 2}),
      formatGenerationFileName(partial, 0, 2),
    ];
    const {source} = await createFreshInstall(
      new Map(fileNames.map(fileName => [fileName, ''])),
    );
    expect(source.generation.createdAtMs).toBe(2);
  });

  test('passes over a generation that a wrong clock dated in the future', async () => {
    const fileNames = [1, Date.parse('2099-01-01')].map(createdAtMs =>
      buildGenerationFileName({createdAtMs}),
    );
    const {source} = await createFreshInstall(
      new Map(fileNames.map(fileName => [fileName, ''])),
    );
    expect(source.generation.createdAtMs).toBe(1);
  });

  test.each([
    ['has a play', {plays: PLAYS}],
    ['has backed up before', {settings: {installationId: 'own'}}],
    ['has declined it', {settings: {isRestoreOfferDeclined: true}}],
  ])('is not made to a device that %s', async (_name, content) => {
    const backupFiles = createBackupFiles();
    const {store} = await createDevice({...content, backupFiles});
    expect(await store.dispatch(findRestoreOffer())).toBeNull();
  });

  test('is still made after a failed listing', async () => {
    const {store, backupStore} = await createFreshInstall();
    backupStore.isUnavailable = true;
    expect(await store.dispatch(findRestoreOffer())).toBeNull();
    backupStore.isUnavailable = false;
    expect(await store.dispatch(findRestoreOffer())).not.toBeNull();
  });
});

test("a fresh install restores another installation's backup", async () => {
  const previous = await createDevice({plays: PLAYS, frames: FRAMES});
  await previous.store.dispatch(runBackup());
  const device = await createFreshInstall(previous.backupStore.files);
  await device.importSource(device.source);
  expect(device.getStoredPlays()).toEqual(PLAYS);
  expect(device.getStoredFrames()).toEqual(FRAMES);
});

test('a split generation is restored from all of its files', async () => {
  const device = await createFreshInstall(
    new Map(
      PLAYS.map((play, index) => [
        formatGenerationFileName(buildGenerationLabel(), index, 2),
        buildBackupText({plays: [play]}),
      ]),
    ),
  );
  await device.importSource(device.source);
  expect(device.getStoredPlays()).toEqual(PLAYS);
});

test('a backup that cannot be downloaded is reported', async () => {
  const {backupStore, planSource, source} = await createFreshInstall();
  backupStore.isUnavailable = true;
  await expect(planSource(source)).rejects.toMatchObject({
    reason: 'downloadFailed',
  });
});

test('a fresh install cannot overwrite the earlier backup, even over the quota', async () => {
  const {store, backupStore} = await createFreshInstall();
  backupStore.quotaBytes = FILE_TEXT.length;
  store.dispatch(playsSaved([createRallyPlay()]));
  await store.dispatch(runBackup());
  expect(backupStore.files.get(FILE_NAME)).toBe(FILE_TEXT);
});

test.each([
  ['in full gives way to the quota', true, false],
  ['without its bag stays over the quota', false, true],
])('a backup restored %s', async (_name, includesBag, isKept) => {
  const {store, backupStore, importSource, source} = await createFreshInstall();
  backupStore.quotaBytes = 1.5 * FILE_TEXT.length;
  await importSource(source, {includesBag});
  await store.dispatch(runBackup());
  expect(backupStore.files.has(FILE_NAME)).toBe(isKept);
});

test('a corrupt frame returns from the backup before it, after a later backup without it', async () => {
  const backupFiles = createBackupFiles();
  const {installationId} = buildGenerationLabel();
  const device = await createDevice({
    plays: PLAYS,
    rows: {'frame:frame-1': '{'},
    settings: {installationId},
    backupFiles,
  });
  await device.store.dispatch(runBackup());
  const generations = await device.store.dispatch(listGenerations());
  const generation = generations.find(({fileNames}) =>
    fileNames.includes(FILE_NAME),
  )!;

  await device.importSource({kind: 'generation', generation});

  expect(device.getStoredFrames()).toEqual(FRAMES);
});
