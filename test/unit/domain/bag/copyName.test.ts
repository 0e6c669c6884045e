import {getCopyName} from 'domain/bag/copyName';

test.each([
  ['Practice', 'Practice 2'],
  ['Match frame 1', 'Match frame 2'],
  ['Blade 98', 'Blade 98 2'],
])('a copy of %j is %j', (name, expected) => {
  expect(getCopyName(name, [name])).toBe(expected);
});

test('a number that is in use is skipped', () => {
  expect(getCopyName('Blade 1', ['Blade 1', 'Blade 2'])).toBe('Blade 3');
});

test('the longest name is shortened to fit its number', () => {
  expect(getCopyName('🎾'.repeat(40), [])).toBe(`${'🎾'.repeat(38)} 2`);
});
