import {getDayRange} from 'domain/bag/dayRanges';
import {
  createCorrectionRule,
  type CorrectionInput,
} from 'scenes/restring/CorrectionSheet/correctionRule';
import {createJobInput} from 'scenes/restring/stringJobRules';
import {buildFrameRecord} from '../../../factories/bag';
import {listErrors} from './listErrors';

const TODAY = '2026-04-01';
const {stringings} = buildFrameRecord({}, [{}, {strungOn: '2026-03-22'}]);
const rule = createCorrectionRule(getDayRange(stringings, 0, TODAY), TODAY);
const input: CorrectionInput = {
  job: createJobInput(stringings[0]),
  ending: 'broken',
  brokenOn: '2026-03-10',
  endFeel: null,
};

test.each([
  ['2026-02-28', "Can't be before 1 Mar, when these strings went in."],
  ['2026-03-23', "Can't be after 22 Mar, when the frame was restrung."],
])('a break on %s names the day that it passed', (brokenOn, expected) => {
  expect(listErrors(rule, {...input, brokenOn})).toEqual({brokenOn: expected});
});

test('a start after the next stringing names that day', () => {
  const job = {...input.job, strungOn: '2026-03-23'};

  expect(listErrors(rule, {...input, job, ending: 'intact'})).toEqual({
    'job.strungOn': "Can't be after 22 Mar, when the frame was restrung.",
  });
});

test('the day of a break is ignored for strings that did not break', () => {
  expect(
    rule.parse({...input, ending: 'intact', brokenOn: '2030-01-01'}).brokenOn,
  ).toBeNull();
});
