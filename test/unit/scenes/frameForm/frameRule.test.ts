import fc from 'fast-check';
import {frameSchema} from 'domain/bag/schema';
import {
  createDetailsInput,
  createFrameRule,
  type FrameDetailsInput,
} from 'scenes/frameForm/frameRule';
import {createBlankJobInput} from 'scenes/restring/stringJobRules';
import {buildFrame} from '../../../factories/bag';
import {listErrors} from '../restring/listErrors';

const TODAY = '2026-03-22';
const BLANK_JOB = createBlankJobInput('lb', TODAY);
const rule = createFrameRule(TODAY);

function buildInput(details: Partial<FrameDetailsInput>, job = BLANK_JOB) {
  return {details: {...createDetailsInput(), name: 'Spare', ...details}, job};
}

test('a name alone is enough', () => {
  expect(rule.parse(buildInput({}))).toEqual({
    details: {
      name: 'Spare',
      model: null,
      weightG: null,
      swingWeight: null,
      balanceMm: null,
      notes: null,
    },
    job: null,
  });
});

test('a spec accepts a decimal comma', () => {
  expect(rule.parse(buildInput({weightG: '323,5'})).details.weightG).toBe(
    323.5,
  );
});

test('notes keep their line breaks', () => {
  const {details} = rule.parse(buildInput({notes: ' Lead\nLeather '}));

  expect(details.notes).toBe('Lead\nLeather');
});

test.each([
  ['name', ' ', 'Give the frame a name.'],
  ['name', '🎾'.repeat(41), 'Use at most 40 characters.'],
  ['weightG', '11.4', 'Must be between 100 and 600 g.'],
  ['swingWeight', 'heavy', 'Must be between 50 and 600.'],
  ['balanceMm', '32.5', 'Must be between 100 and 500 mm.'],
])('%s of %j gets a message', (name, text, expected) => {
  expect(listErrors(rule, buildInput({[name]: text}))).toEqual({
    [`details.${name}`]: expected,
  });
});

test('a partly filled job is checked, not dropped', () => {
  const input = buildInput({}, {...BLANK_JOB, mains: 'Hyper-G 120'});

  expect(listErrors(rule, input)).toEqual({
    'job.mainsTension': 'Tension must be between 20 and 90 lb.',
  });
});

test('any text that the form accepts can be stored', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('a', ' ', '\n', '\u0000', '\ud83c', '🎾', '\ufeff'),
    maxLength: 45,
    size: 'max',
  });
  const textsArbitrary = fc.record({
    name: textArbitrary,
    model: textArbitrary,
    notes: textArbitrary,
  });
  fc.assert(
    fc.property(textsArbitrary, texts => {
      const {success, data} = rule.safeParse(buildInput(texts));
      fc.pre(success);

      expect(listErrors(frameSchema, buildFrame(data?.details))).toEqual({});
    }),
  );
});
