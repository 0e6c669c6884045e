import {exportMedia} from 'data/export/exportMedia';
import {createExportRequest, createTimedPlay} from '../../../factories/exports';
import {createRallyPlay} from '../../../factories/plays';
import {FakeMediaExporter} from '../../../fakes/FakeMediaExporter';
import {InMemoryFileStore} from '../../../fakes/InMemoryFileStore';

let fileStore: InMemoryFileStore;
let mediaExporter: FakeMediaExporter;
let controller: AbortController;

beforeEach(() => {
  fileStore = new InMemoryFileStore();
  mediaExporter = new FakeMediaExporter(fileStore);
  controller = new AbortController();
});

function runExport({
  play = createRallyPlay(),
  onProgress = (_fraction: number) => {},
} = {}) {
  return exportMedia({fileStore, mediaExporter}, createExportRequest(play), {
    signal: controller.signal,
    onProgress,
  });
}

test('the file is in the cache directory, where the share sheet can read it', async () => {
  const path = await runExport();

  expect(path).toMatch(/^\/cache\/exports\/[^/]+\/serve-1-wide\.gif$/);
  expect([...fileStore.files.keys()]).toEqual([path]);
});

test('a second export does not replace the first', async () => {
  expect(await runExport()).not.toBe(await runExport());
});

test('progress rises to 1', async () => {
  const fractions: number[] = [];

  await runExport({onProgress: fraction => fractions.push(fraction)});

  expect(fractions.length).toBeGreaterThan(5);
  expect(fractions).toEqual([...fractions].sort());
  expect(fractions.at(-1)).toBe(1);
});

test('the longest play is sent in batches of at most 10 frames', async () => {
  await runExport({play: createTimedPlay(30, 3000)});

  expect(Math.max(...mediaExporter.batches.map(batch => batch.length))).toBe(
    10,
  );
});

test('an abort cancels the encoder once and sends no more frames', async () => {
  await expect(
    runExport({onProgress: () => controller.abort()}),
  ).rejects.toMatchObject({code: 'cancelled'});

  expect(mediaExporter.batches).toHaveLength(1);
  expect(mediaExporter.cancelCount).toBe(1);
});

test('an abort before the encoder starts leaves it unstarted', async () => {
  const result = runExport();

  controller.abort();

  await expect(result).rejects.toMatchObject({code: 'cancelled'});
  expect(mediaExporter.options).toBeNull();
});

test('an abort while the file is being finished deletes it', async () => {
  const finishExport = mediaExporter.finishExport.bind(mediaExporter);
  mediaExporter.finishExport = () =>
    finishExport().then(() => controller.abort());

  await expect(runExport()).rejects.toMatchObject({code: 'cancelled'});

  expect(fileStore.files.size).toBe(0);
});

test('a failure keeps its cause and releases the encoder', async () => {
  fileStore.isDiskFull = true;

  await expect(runExport()).rejects.toMatchObject({code: 'diskFull'});

  expect(mediaExporter.cancelCount).toBe(1);
});
