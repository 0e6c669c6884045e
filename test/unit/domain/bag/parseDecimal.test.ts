import {parseDecimal} from 'domain/bag/parseDecimal';

test.each([
  ['23,5', 23.5],
  ['52.5', 52.5],
  ['52.', 52],
  [' 53\u00a0', 53],
  ['\ufeff53', 53],
  ['５２．５', 52.5],
])('%j is read as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '.', '5 2', '52.5.1', '-52', '5e1', '0x30', 'Infinity'])(
  '%j is not a number',
  text => {
    expect(parseDecimal(text)).toBeNaN();
  },
);
