import {filterSummaries} from 'data/plays/filterSummaries';
import {summarizePlay} from 'data/plays/playSummary';
import {createEmptyPlay, createRallyPlay} from '../../factories/plays';

const SUMMARIES = [
  createRallyPlay(),
  createEmptyPlay({sport: 'padel', title: 'Víbora wide'}),
  createEmptyPlay({title: 'Søren’s Rückhand (*)'}),
].map(summarizePlay);

test.each([
  ['a title in another case', 'SERVE +1', ['Serve +1 wide']],
  ['a situation typed with a hyphen', '30-30', ['Serve +1 wide']],
  ['a cue', 'open court', ['Serve +1 wide']],
  ['a title without its accents', 'vibora', ['Víbora wide']],
  [
    'letters that have no decomposition',
    "soren's ruckhand",
    ['Søren’s Rückhand (*)'],
  ],
  [
    'words in any order, with stray spaces',
    '  wide   serve ',
    ['Serve +1 wide'],
  ],
  ['pattern characters as text', '(*', ['Søren’s Rückhand (*)']],
  ['nothing for an unknown word', 'tweener', []],
])('search finds %s', (_, query, expectedTitles) => {
  expect(
    filterSummaries(SUMMARIES, query, 'all').map(summary => summary.title),
  ).toEqual(expectedTitles);
});

test('the sport filter narrows a search', () => {
  expect(filterSummaries(SUMMARIES, 'wide', 'padel')).toMatchObject([
    {title: 'Víbora wide'},
  ]);
});
