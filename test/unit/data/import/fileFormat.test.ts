import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {MAX_BACKUP_FILE_SIZE_BYTES} from 'domain/backup/backupFormat';
import {ImportError} from 'domain/backup/ImportError';
import {FORMAT_VERSION} from 'domain/formatVersion';
import {buildBackupText} from '../../../factories/backup';
import {buildFrameRecord, buildStringing} from '../../../factories/bag';
import {createDevice} from '../../../factories/device';
import {createRallyPlay} from '../../../factories/plays';
import {expectConsistentLedger} from '../../domain/bag/expectConsistentLedger';

const FILE_TEXT = readFileSync(
  join(__dirname, '../../../fixtures/backup/version-1.chalkpoint'),
  'utf8',
);
const FILE = JSON.parse(FILE_TEXT) as Record<string, unknown>;
const LOCAL_PLAY = createRallyPlay({id: 'local'});

/** Serializes `FILE` with each object's entries passed through `mapEntries`. */
function rewriteObjects(
  mapEntries: (entries: Array<[string, unknown]>) => Array<[string, unknown]>,
) {
  return JSON.stringify(FILE, (_key, value: unknown) =>
    typeof value === 'object' && value !== null && !Array.isArray(value)
      ? Object.fromEntries(mapEntries(Object.entries(value)))
      : value,
  );
}

/** Imports `text`, and checks that it is refused without a write or stores only valid records. */
async function expectSafeImport(text: string) {
  const device = await createDevice({plays: [LOCAL_PLAY]});
  const rowsBefore = new Map(device.keyValueStore.rows);
  try {
    await device.importSource(text);
  } catch (error) {
    expect(error).toBeInstanceOf(ImportError);
    expect(device.keyValueStore.rows).toEqual(rowsBefore);
  }
  expect(device.getStoredPlays()).toContainEqual(LOCAL_PLAY);
  for (const {stringings} of device.getStoredFrames()) {
    expectConsistentLedger(stringings);
  }
}

test.each([
  ['as written', FILE_TEXT],
  ['with a byte-order mark', `\ufeff${FILE_TEXT}`],
  ['with CRLF', FILE_TEXT.replaceAll('\n', '\r\n')],
  ['with reversed keys', rewriteObjects(entries => entries.reverse())],
  ['with unknown fields', rewriteObjects(entries => [...entries, ['new', 1]])],
  [
    'without its null fields',
    rewriteObjects(entries => entries.filter(([, value]) => value !== null)),
  ],
])('a version 1 file imports %s', async (_name, text) => {
  const device = await createDevice();
  await device.importSource(text);
  const [{frame, stringings}] = device.getStoredFrames();
  expect({
    plays: device.getStoredPlays(),
    frames: [frame],
    stringings,
  }).toEqual({
    plays: FILE.plays,
    frames: FILE.frames,
    stringings: FILE.stringings,
  });
});

test.each([
  ['an empty file', '', 'unreadableFile'],
  ['JSON null', 'null', 'unreadableFile'],
  ['deep nesting', '['.repeat(200_000), 'unreadableFile'],
  ["another app's file", buildBackupText({}, {app: 'x'}), 'unreadableFile'],
  ['a missing list', buildBackupText({}, {plays: null}), 'unreadableFile'],
  ['only invalid plays', buildBackupText({plays: [{}]}), 'unreadableFile'],
  ['no records', buildBackupText({}), 'emptyFile'],
  [
    'a newer version with other lists',
    JSON.stringify({app: 'chalkpoint', formatVersion: FORMAT_VERSION + 1}),
    'newerVersion',
  ],
  [
    'Latin-1 text',
    Buffer.from(FILE_TEXT.replace(/[–🎾]/gu, ''), 'latin1').toString('utf8'),
    'wrongEncoding',
  ],
])('%s is refused', async (_name, text, reason) => {
  const device = await createDevice();
  await expect(device.planSource(text)).rejects.toMatchObject({reason});
});

test('a file over the size limit is refused', async () => {
  const device = await createDevice();
  await expect(
    device.planSource(FILE_TEXT.padEnd(MAX_BACKUP_FILE_SIZE_BYTES + 1)),
  ).rejects.toMatchObject({reason: 'fileTooLarge'});
});

test('invalid records are counted, and the rest import', async () => {
  const device = await createDevice();
  const record = buildFrameRecord();
  const text = buildBackupText(
    {plays: [null, LOCAL_PLAY, {...LOCAL_PLAY, id: 'other', sport: 'golf'}]},
    {
      frames: [record.frame, 7],
      stringings: [
        ...record.stringings,
        buildStringing({id: 'tight', mainsTension: 95}),
        buildStringing({id: 'orphan', frameId: 'gone'}),
      ],
    },
  );
  expect(await device.importSource(text)).toMatchObject({unreadableCount: 5});
  expect(device.getStoredPlays()).toEqual([LOCAL_PLAY]);
  expect(device.getStoredFrames()).toEqual([record]);
});

test('an invalid record is named, with its field', async () => {
  const device = await createDevice();
  const paths = [{...LOCAL_PLAY.paths[0], kind: 'Shot'}];
  const text = buildBackupText({plays: [{...LOCAL_PLAY, paths}]});
  await expect(device.planSource(text)).rejects.toMatchObject({
    invalidRecord: {label: 'Serve +1 wide', fieldPath: 'paths.0.kind'},
  });
});

test.each(['__proto__', 'constructor', 'toString'])(
  'a record with the id %s is counted as unreadable',
  async id => {
    const device = await createDevice();
    const text = buildBackupText({
      plays: [LOCAL_PLAY, createRallyPlay({id})],
      frames: [buildFrameRecord({id}, [])],
    });
    expect(await device.importSource(text)).toMatchObject({unreadableCount: 2});
  },
);

test("a play's invariants are restored", async () => {
  const device = await createDevice();
  const paths = LOCAL_PLAY.paths.map(path => ({...path, startMs: 7}));
  await device.importSource(buildBackupText({plays: [{...LOCAL_PLAY, paths}]}));
  expect(device.getStoredPlays()).toEqual([LOCAL_PLAY]);
});

test('every truncation of a file is refused and changes nothing', async () => {
  const device = await createDevice({plays: [LOCAL_PLAY]});
  const stateBefore = device.store.getState();
  for (let length = 0; length < FILE_TEXT.trimEnd().length; length++) {
    await expect(
      device.planSource(FILE_TEXT.slice(0, length)),
    ).rejects.toMatchObject({reason: 'unreadableFile'});
  }
  expect(device.store.getState()).toBe(stateBefore);
}, 60_000);

test('no changed character crashes an import or damages stored data', () => {
  const text = JSON.stringify(FILE);
  return fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.nat(text.length - 1)),
      fc.constantFrom(...'09-e.,:"{}[]\\\0 x', '', '\ud83c'),
      (index, character) =>
        expectSafeImport(
          text.slice(0, index) + character + text.slice(index + 1),
        ),
    ),
  );
}, 60_000);

test('no changed value crashes an import or damages stored data', () => {
  const text = JSON.stringify(FILE);
  const values = [...text.matchAll(/(?<=":)("[^"]*"|[\w.-]+)/g)];
  return fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.constantFrom(...values)),
      fc.oneof(fc.json(), fc.constantFrom(...values.map(([value]) => value))),
      ({index, 0: value}, replacement) =>
        expectSafeImport(
          text.slice(0, index) + replacement + text.slice(index + value.length),
        ),
    ),
  );
}, 60_000);
