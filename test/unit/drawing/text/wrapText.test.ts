import {measureText} from 'drawing/text/measureText';
import {fitText, wrapText} from 'drawing/text/wrapText';

test('lines break between words', () => {
  expect(
    wrapText('split step early', 12, measureText('split step', 12)),
  ).toEqual(['split step', 'early']);
});

test('tabs, line breaks and repeated spaces count as one space', () => {
  expect(wrapText(' split\n\tstep  early ', 12, 500)).toEqual([
    'split step early',
  ]);
});

test.each([
  ['a joined emoji', '👩🏽‍🏫'],
  ['a letter with a combining accent', 'e\u0301'],
])('a break never splits %s', (_, character) => {
  expect(wrapText(character.repeat(2), 12, 1)).toEqual([character, character]);
});

test('text takes the largest size at which it fits', () => {
  const maxWidth = measureText('Approach', 20);
  expect(
    fitText('Approach', {maxWidth, maxLineCount: 2, fontSizes: [30, 20, 10]}),
  ).toEqual({lines: ['Approach'], fontSize: 20});
});

test('text that fits at no size ends in an ellipsis within the width', () => {
  const {lines} = fitText('stay low '.repeat(9), {
    maxWidth: 80,
    maxLineCount: 1,
    fontSizes: [12],
  });
  expect(lines).toEqual([expect.stringMatching(/^stay low.*…$/)]);
  expect(measureText(lines[0], 12)).toBeLessThanOrEqual(80);
});
