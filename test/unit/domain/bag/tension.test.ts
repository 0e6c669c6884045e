import {convertTension, stepTension} from 'domain/bag/tension';

test.each([
  [53, 'lb', 'kg', 24],
  [24, 'kg', 'lb', 52.9],
  [23.75, 'kg', 'kg', 23.75],
] as const)('%d %s in %s is %d', (tension, source, target, expected) => {
  expect(convertTension(tension, source, target)).toBe(expected);
});

test.each([
  [52, 'lb', 1, 53],
  [52.9, 'lb', 1, 53],
  [52.9, 'lb', -1, 52],
  [24, 'kg', -1, 23.5],
  [90, 'lb', 1, 90],
  [95, 'lb', -1, 90],
  [10, 'kg', -1, 10],
  [NaN, 'kg', 1, 24],
] as const)(
  '%d %s stepped by %d is %d',
  (tension, unit, direction, expected) => {
    expect(stepTension(tension, unit, direction)).toBe(expected);
  },
);
