import {frameSchema, stringingSchema} from 'domain/bag/schema';
import {buildFrame, buildStringing} from '../../../factories/bag';

test('absent optional fields of a frame become null', () => {
  const {id, name, createdAt, updatedAt} = buildFrame();

  expect(frameSchema.parse({id, name, createdAt, updatedAt})).toEqual(
    buildFrame({swingWeight: null, balanceMm: null, weightG: null}),
  );
});

test('absent end fields of a stringing become null', () => {
  const absentEnd = {
    endedOn: undefined,
    endReason: undefined,
    endFeel: undefined,
  };

  expect(stringingSchema.parse(buildStringing(absentEnd))).toEqual(
    buildStringing(),
  );
});

test('a name is limited in code points', () => {
  const name = '🎾'.repeat(40);

  expect(frameSchema.parse(buildFrame({name})).name).toBe(name);
});

test.each([{name: ''}, {name: 'a'.repeat(41)}, {weightG: -1}, {id: 'a/b'}])(
  'a frame with %j is rejected',
  overrides => {
    expect(frameSchema.safeParse(buildFrame(overrides)).success).toBe(false);
  },
);

test.each([
  {mainsTension: 95},
  {crossesTension: 19.9},
  {unit: 'kg' as const},
  {mains: ''},
  {strungOn: '2026-02-30'},
  {endedOn: '2026-03-22T00:00:00Z'},
])('a stringing with %j is rejected', overrides => {
  expect(stringingSchema.safeParse(buildStringing(overrides)).success).toBe(
    false,
  );
});
