import {
  countCodePoints,
  normalizeTextLine,
  sanitizeText,
  truncateText,
} from 'domain/text';

test('an emoji counts as one code point', () => {
  expect(countCodePoints('ab🎾')).toBe(3);
});

test('truncation never splits a surrogate pair', () => {
  expect(truncateText('abcd🎾e', 5)).toBe('abcd🎾');
});

test('sanitizing removes NUL and lone surrogates and keeps pairs', () => {
  expect(sanitizeText('a\u0000\ud83cb\udfbe🎾')).toBe('ab🎾');
});

test('a line has no byte-order mark, line breaks or stray spaces', () => {
  expect(normalizeTextLine('\ufeff  Split\r\n  step ', 40)).toBe('Split step');
});

test('a truncated line does not end in a space', () => {
  expect(normalizeTextLine('Split step', 6)).toBe('Split');
});
