import {SPORTS} from 'domain/court';
import {PATTERNS} from 'domain/patterns';
import {
  getPatternSections,
  type CourtChoice,
  type PatternCategory,
} from 'scenes/patterns/patternSections';

const TENNIS_SINGLES: CourtChoice = {sport: 'tennis', format: 'singles'};

function getSectionTitles(category: PatternCategory, choice: CourtChoice) {
  return getPatternSections(category, choice).map(section => section.title);
}

test('every pattern is listed exactly once', () => {
  const listedIds = [...SPORTS, 'drills' as const]
    .flatMap(category => getPatternSections(category, TENNIS_SINGLES))
    .flatMap(section => section.patterns.map(pattern => pattern.id));

  expect(listedIds.sort()).toEqual(PATTERNS.map(pattern => pattern.id).sort());
});

test('the chosen format comes first', () => {
  expect(
    getSectionTitles('tennis', {sport: 'tennis', format: 'doubles'}),
  ).toEqual(['Doubles', 'Singles']);
});

test('the drills of the chosen sport come first', () => {
  expect(
    getSectionTitles('drills', {sport: 'padel', format: 'doubles'}),
  ).toEqual(['Padel', 'Tennis', 'Pickleball']);
});

test('a section without patterns is left out', () => {
  expect(getSectionTitles('padel', TENNIS_SINGLES)).toEqual(['Doubles']);
});
