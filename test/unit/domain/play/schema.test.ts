import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {getLimitUsage, PLAY_LIMITS} from 'domain/play/PlayLimitError';
import {normalizePlay} from 'domain/play/normalizePlay';
import {playSchema} from 'domain/play/schema';
import {createLargestPlay} from '../../../factories/plays';

const FIXTURE_DIRECTORY = join(__dirname, '../../../fixtures/plays');

function readFixture(fileName: string): unknown {
  return JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8'));
}

function listFixtures(directory: string): string[] {
  return readdirSync(join(FIXTURE_DIRECTORY, directory)).map(
    fileName => `${directory}/${fileName}`,
  );
}

test.each(listFixtures('valid'))(
  '%s is accepted, also after normalization',
  fileName => {
    const play = normalizePlay(playSchema.parse(readFixture(fileName)));

    expect(playSchema.parse(play)).toEqual(play);
  },
);

test.each(listFixtures('invalid'))('%s is rejected', fileName => {
  expect(playSchema.safeParse(readFixture(fileName)).success).toBe(false);
});

test('absent optional fields become null', () => {
  const play = playSchema.parse(
    readFixture('valid/absent-optional-fields.json'),
  );

  expect(play).toMatchObject({
    sourceTemplateId: null,
    shareId: null,
    pendingFeed: {pieceId: null},
    pieces: [{}, {timing: null, pathId: null}],
    paths: [{fromPieceId: null, bounceFraction: null, reboundEnd: null}],
  });
});

test('an instant with an offset is converted to UTC', () => {
  const play = playSchema.parse(readFixture('valid/instant-with-offset.json'));

  expect(play.updatedAt).toBe('2027-01-04T09:05:00.000Z');
});

test('a play at every limit survives a JSON round trip unchanged', () => {
  const play = createLargestPlay();

  for (const limit of PLAY_LIMITS) {
    const {count, maxCount} = getLimitUsage(play, limit);
    expect(count).toBe(maxCount);
  }
  expect(playSchema.parse(JSON.parse(JSON.stringify(play)))).toEqual(play);
});

test('an oversized array gives one issue, not one for each item', () => {
  const play = {...createLargestPlay(), paths: new Array(10000).fill(null)};

  expect(playSchema.safeParse(play).error?.issues).toHaveLength(1);
});
