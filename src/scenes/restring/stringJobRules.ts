import {z} from 'zod';
import type {DayRange} from 'domain/bag/dayRanges';
import {MAX_TEXT_LENGTHS, TENSION_RANGES} from 'domain/bag/limits';
import type {StringJob, TensionUnit} from 'domain/bag/schema';
import {translate} from 'i18n';
import {
  allowBlank,
  createLineRule,
  createNumberRule,
  findDayError,
} from './fieldRules';

export interface StringJobInput {
  mains: string;
  crosses: string;
  mainsTension: string;
  crossesTension: string;
  unit: TensionUnit;
  strungOn: string;
}

/** The part of a form that `StringJobFields` edits. */
export interface StringJobForm {
  job: StringJobInput;
}

export function createBlankJobInput(
  unit: TensionUnit,
  strungOn: string,
): StringJobInput {
  const texts = {mains: '', crosses: '', mainsTension: '', crossesTension: ''};
  return {...texts, unit, strungOn};
}

export function createJobInput(job: StringJob): StringJobInput {
  return {
    mains: job.mains,
    crosses: job.crosses,
    mainsTension: String(job.mainsTension),
    crossesTension: String(job.crossesTension),
    unit: job.unit,
    strungOn: job.strungOn,
  };
}

function createUnitRule(unit: TensionUnit, range: DayRange, today: string) {
  const nameRule = createLineRule(MAX_TEXT_LENGTHS.stringName);
  const tensionRule = createNumberRule(
    TENSION_RANGES[unit],
    translate('bag.errors.tensionRange', {...TENSION_RANGES[unit], unit}),
  );
  return z.object({
    mains: nameRule.refine(Boolean, translate('bag.errors.stringRequired')),
    crosses: allowBlank(nameRule),
    mainsTension: tensionRule,
    crossesTension: allowBlank(tensionRule),
    unit: z.literal(unit),
    strungOn: z.string().superRefine((day, context) => {
      const message = findDayError(day, range, today);
      if (message !== undefined) {
        context.addIssue(message);
      }
    }),
  });
}

/** A blank crosses field takes the value of the mains. */
export function createJobRule(
  range: DayRange,
  today: string,
): z.ZodType<StringJob, StringJobInput> {
  return z
    .discriminatedUnion('unit', [
      createUnitRule('lb', range, today),
      createUnitRule('kg', range, today),
    ])
    .transform(job => ({
      ...job,
      crosses: job.crosses ?? job.mains,
      crossesTension: job.crossesTension ?? job.mainsTension,
    }));
}
