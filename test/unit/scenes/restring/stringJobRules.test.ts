import {getDayRange} from 'domain/bag/dayRanges';
import type {Stringing} from 'domain/bag/schema';
import {
  createJobInput,
  createJobRule,
  type StringJobInput,
} from 'scenes/restring/stringJobRules';
import {buildStringing, buildStringJob} from '../../../factories/bag';
import {listErrors} from './listErrors';

const TODAY = '2026-03-22';

function createRule(previous: Partial<Stringing> = {}) {
  const range = getDayRange([buildStringing(previous)], 1, TODAY);
  return createJobRule(range, TODAY);
}

function buildInput(overrides: Partial<StringJobInput>) {
  return {...createJobInput(buildStringJob({strungOn: TODAY})), ...overrides};
}

test.each([
  ['lb', '20'],
  ['lb', '90'],
  ['kg', '10'],
  ['kg', '40'],
] as const)('the limit %s %s is allowed', (unit, mainsTension) => {
  const input = buildInput({unit, mainsTension, crossesTension: ''});

  expect(listErrors(createRule(), input)).toEqual({});
});

test.each([
  ['lb', '95', 'Tension must be between 20 and 90 lb.'],
  ['lb', '', 'Tension must be between 20 and 90 lb.'],
  ['lb', 'tight', 'Tension must be between 20 and 90 lb.'],
  ['kg', '9,9', 'Tension must be between 10 and 40 kg.'],
] as const)('%s %j names the range', (unit, mainsTension, expected) => {
  const input = buildInput({unit, mainsTension, crossesTension: ''});

  expect(listErrors(createRule(), input)).toEqual({mainsTension: expected});
});

test('blank crosses take the name and tension of the mains', () => {
  const input = buildInput({crosses: ' ', crossesTension: ''});

  expect(createRule().parse(input)).toEqual(buildStringJob({strungOn: TODAY}));
});

test('stray spaces and a NUL are removed from a name', () => {
  const input = buildInput({mains: '  Hyper-G \u0000 120\n'});

  expect(createRule().parse(input).mains).toBe('Hyper-G 120');
});

test('every invalid field has its message at once', () => {
  const input = buildInput({
    mains: ' ',
    crosses: 'a'.repeat(61),
    crossesTension: '5',
    strungOn: '2026-03-23',
  });

  expect(listErrors(createRule(), input)).toEqual({
    mains: "Enter the string's name.",
    crosses: 'Use at most 60 characters.',
    crossesTension: 'Tension must be between 20 and 90 lb.',
    strungOn: "Can't be in the future. Choose 22 Mar or earlier.",
  });
});

test('a day before the previous stringing names that day', () => {
  const input = buildInput({strungOn: '2026-02-28'});

  expect(listErrors(createRule(), input)).toEqual({
    strungOn: "Can't be before 1 Mar, when the previous strings went in.",
  });
});

test('a day before a break names the day of the break', () => {
  const rule = createRule({endedOn: '2026-03-10', endReason: 'broken'});

  expect(listErrors(rule, buildInput({strungOn: '2026-03-09'}))).toEqual({
    strungOn: "Can't be before 10 Mar, when the previous strings broke.",
  });
});

test('a day that was logged in a time zone further east is still allowed', () => {
  const strungOn = '2026-03-23';

  expect(listErrors(createRule({strungOn}), buildInput({strungOn}))).toEqual(
    {},
  );
});
