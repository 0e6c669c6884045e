import {SPORTS} from 'domain/court';
import {
  createDrill,
  createPlay,
  duplicatePlay,
  hasSameContent,
} from 'domain/play/createPlay';
import {mirrorPlay} from 'domain/play/edits';
import {playSchema} from 'domain/play/schema';
import {createRallyPlay} from '../../../factories/plays';

test('a padel play is always doubles', () => {
  expect(
    createPlay({sport: 'padel', format: 'singles', title: 'Lob'}).format,
  ).toBe('doubles');
});

test('a blank title is refused', () => {
  expect(() =>
    createPlay({sport: 'tennis', format: 'singles', title: ' '}),
  ).toThrow('title must not be blank');
});

test.each(SPORTS)(
  'a %s drill starts with a player and a basket that holds the ball',
  sport => {
    const drill = playSchema.parse(
      createDrill({sport, format: 'singles', title: 'Drill'}),
    );

    expect(drill.pieces).toMatchObject([
      {kind: 'basket'},
      {kind: 'player', team: 'A'},
    ]);
    expect(drill.pendingFeed?.pieceId).toBe(drill.pieces[0].id);
  },
);

test('a duplicate has a new id, no share and the same drawing', () => {
  const play = createRallyPlay({shareId: 'abcdefghij'});

  const duplicate = duplicatePlay(play, 'Copy');

  expect(duplicate.id).not.toBe(play.id);
  expect(duplicate).toMatchObject({
    title: 'Copy',
    shareId: null,
    pieces: play.pieces,
    paths: play.paths,
  });
});

test('the title of a duplicate is truncated to 60 code points', () => {
  expect(duplicatePlay(createRallyPlay(), '🎾'.repeat(61)).title).toBe(
    '🎾'.repeat(60),
  );
});

test('content comparison ignores identity and timestamps, but not geometry', () => {
  const play = createRallyPlay();

  expect(hasSameContent(play, duplicatePlay(play, play.title))).toBe(true);
  expect(hasSameContent(play, mirrorPlay(play))).toBe(false);
});
