import fc from 'fast-check';
import {exportBackup} from 'data/backup/exportBackup';
import {writeBackupFiles} from 'data/backup/writeBackupFiles';
import {openPlay, playDeletionChanged, playEdited} from 'data/plays';
import {setSituation, setTitle} from 'domain/play/edits';
import {bagArbitrary} from '../../../factories/backup';
import {buildFrameRecord} from '../../../factories/bag';
import {createDevice} from '../../../factories/device';
import {createRallyPlay} from '../../../factories/plays';
import {
  editSequenceArbitrary,
  runEditSequence,
} from '../../domain/play/support/editArbitraries';

const FIRST = createRallyPlay({id: 'first'});
const SECOND = createRallyPlay({id: 'second'});

const playArbitrary = fc
  .tuple(editSequenceArbitrary, fc.string({unit: 'binary', maxLength: 40}))
  .map(([sequence, text]) =>
    setSituation(runEditSequence(sequence).at(-1)!, text),
  );

async function importIntoNewDevice(...texts: string[]) {
  const device = await createDevice();
  for (const text of texts) {
    await device.importSource(text);
  }
  return {plays: device.getStoredPlays(), frames: device.getStoredFrames()};
}

test(
  'export then import returns every play, frame and stringing unchanged',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(playArbitrary, {minLength: 1, maxLength: 3}),
        bagArbitrary,
        async (plays, frames) => {
          const device = await createDevice({plays, frames});
          expect(await importIntoNewDevice(await device.exportText())).toEqual({
            plays: device.getStoredPlays(),
            frames,
          });
        },
      ),
      {numRuns: 30},
    ),
  60_000,
);

test('a title with the replacement character survives', async () => {
  const play = createRallyPlay({title: 'Pasted \ufffd text'});
  const {exportText} = await createDevice({plays: [play]});
  expect((await importIntoNewDevice(await exportText())).plays).toEqual([play]);
});

test('a file holds no settings, Pro status or narration', async () => {
  const {exportText} = await createDevice({
    plays: [FIRST],
    settings: {isPro: true},
  });
  expect(Object.keys(JSON.parse(await exportText()) as object).sort()).toEqual([
    'app',
    'exportedAt',
    'formatVersion',
    'frames',
    'plays',
    'stringings',
  ]);
});

test('a deleted play is left out', async () => {
  const {store, exportText} = await createDevice({plays: [FIRST, SECOND]});
  store.dispatch(playDeletionChanged({playId: FIRST.id, deleted: true}));
  expect(JSON.parse(await exportText())).toMatchObject({plays: [SECOND]});
});

test('a corrupt play is left out', async () => {
  const {exportText} = await createDevice({
    plays: [FIRST, SECOND],
    rows: {'play:first': '{"formatVersion":1,"value":null}'},
  });
  expect(JSON.parse(await exportText())).toMatchObject({plays: [SECOND]});
});

test('an edit that is not stored yet is included', async () => {
  const {store, exportText} = await createDevice({plays: [FIRST]});
  await store.dispatch(openPlay(FIRST.id));
  store.dispatch(playEdited(setTitle(FIRST, 'Edited')));
  expect(JSON.parse(await exportText())).toMatchObject({
    plays: [{title: 'Edited'}],
  });
});

test('the share sheet gets a dated file of the backup type', async () => {
  const {store, sharedFiles} = await createDevice({plays: [FIRST]});
  await store.dispatch(exportBackup('Backup'));
  expect(sharedFiles).toEqual([
    {
      path: expect.stringMatching(
        /^\/cache\/.*\/playbook-\d{4}-\d\d-\d\d\.chalkpoint$/,
      ) as string,
      mimeType: 'application/vnd.chalkpoint+json',
    },
  ]);
});

test('an empty device exports nothing', async () => {
  const {store} = await createDevice();
  expect(await store.dispatch(exportBackup('Backup'))).toBe('empty');
});

test('a full disk is reported', async () => {
  const {store, fileStore} = await createDevice({plays: [FIRST]});
  fileStore.isDiskFull = true;
  expect(await store.dispatch(exportBackup('Backup'))).toBe('diskFull');
});

test('a failed read shares nothing and leaves no partial file', async () => {
  const device = await createDevice({plays: [FIRST]});
  device.keyValueStore.isReadFailing = true;
  expect(await device.store.dispatch(exportBackup('Backup'))).toBe('failed');
  expect([...device.sharedFiles, ...device.fileStore.files]).toEqual([]);
});

test('a backup over the size limit is split into files that each import', async () => {
  const maxFileSizeBytes = 80_000;
  const plays = Array.from({length: 100}, () =>
    createRallyPlay({title: '球'.repeat(60)}),
  );
  const frames = [buildFrameRecord()];
  const device = await createDevice({plays, frames});
  const {paths} = await device.store.dispatch(
    writeBackupFiles({getPath: index => `/cache/${index}`, maxFileSizeBytes}),
  );
  const texts = paths.map(path => device.fileStore.files.get(path)!);
  expect(
    Math.max(...texts.map(text => Buffer.byteLength(text))),
  ).toBeLessThanOrEqual(maxFileSizeBytes);
  expect(await importIntoNewDevice(...texts)).toEqual({
    plays: device.getStoredPlays(),
    frames,
  });
}, 60_000);
