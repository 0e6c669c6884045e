import type {Generation} from 'domain/backup/generations';
import {
  findExpiredGenerations,
  type RetentionOptions,
} from 'domain/backup/retention';
import {buildGenerationLabel} from '../../../factories/backup';

/** `localTime` has no zone, and is also the generation's file name. */
function buildGeneration(
  localTime: string,
  overrides: Partial<Generation> = {},
): Generation {
  return {
    ...buildGenerationLabel({
      installationId: 'own',
      createdAtMs: Date.parse(localTime),
    }),
    fileNames: [localTime],
    sizeBytes: 10,
    isComplete: true,
    ...overrides,
  };
}

const CURRENT = buildGeneration('2027-01-20T12:00');
const FOREIGN = buildGeneration('2026-01-01T12:00', {installationId: 'other'});

function findExpiredNames(
  others: Generation[],
  options: Partial<RetentionOptions> = {},
) {
  const generations = [CURRENT, ...others].sort(
    (first, second) => second.createdAtMs - first.createdAtMs,
  );
  return findExpiredGenerations(generations, {
    current: CURRENT,
    restoredGenerations: {},
    quotaBytes: null,
    ...options,
  }).flatMap(({fileNames}) => fileNames);
}

function buildAtNoon(days: string[]) {
  return days.map(day => buildGeneration(`${day}T12:00`));
}

test('a day keeps only its last generation', () => {
  expect(findExpiredNames([buildGeneration('2027-01-20T09:00')])).toEqual([
    '2027-01-20T09:00',
  ]);
});

test('the generation from before a delete is kept too', () => {
  const beforeDelete = buildGeneration('2027-01-20T09:00', {playCount: 40});
  const afterDelete = buildGeneration('2027-01-20T10:00');
  expect(findExpiredNames([beforeDelete, afterDelete])).toEqual([
    '2027-01-20T10:00',
  ]);
});

test('the latest seven days with a backup are kept', () => {
  const days = [19, 18, 17, 15, 14, 12, 11].map(day => `2027-01-${day}`);
  expect(findExpiredNames(buildAtNoon(days))).toEqual(['2027-01-11T12:00']);
});

test('the last generation of the latest three months is kept', () => {
  const week = [19, 18, 17, 16, 15, 14].map(day => `2027-01-${day}`);
  const earlier = ['2026-12-30', '2026-12-02', '2026-11-05', '2026-10-05'];
  expect(findExpiredNames(buildAtNoon([...week, ...earlier]))).toEqual([
    '2026-12-02T12:00',
    '2026-10-05T12:00',
  ]);
});

test('the new generation is kept after the clock was set back', () => {
  expect(findExpiredNames([buildGeneration('2027-01-20T15:00')])).toEqual([]);
});

test('an interrupted generation expires', () => {
  const partial = buildGeneration('2027-01-19T12:00', {isComplete: false});
  expect(findExpiredNames([partial])).toEqual(['2027-01-19T12:00']);
});

test('the oldest generations give way to the quota', () => {
  const earlier = buildAtNoon(['2027-01-19', '2027-01-18', '2027-01-17']);
  expect(findExpiredNames(earlier, {quotaBytes: 25})).toEqual([
    '2027-01-17T12:00',
    '2027-01-18T12:00',
  ]);
});

test('nothing is deleted for a quota that cannot be met', () => {
  const earlier = buildAtNoon(['2027-01-19']);
  expect(findExpiredNames(earlier, {quotaBytes: 5})).toEqual([]);
});

test("another installation's generation is kept over the quota until it is restored", () => {
  const restoredGenerations = {other: FOREIGN.createdAtMs};
  expect(findExpiredNames([FOREIGN], {quotaBytes: 15})).toEqual([]);
  expect(
    findExpiredNames([FOREIGN], {quotaBytes: 15, restoredGenerations}),
  ).toEqual(FOREIGN.fileNames);
});

test('a restored generation is kept while there is space', () => {
  const restoredGenerations = {other: FOREIGN.createdAtMs};
  expect(findExpiredNames([FOREIGN], {restoredGenerations})).toEqual([]);
});
