import {z} from 'zod';
import {getDayRange} from 'domain/bag/dayRanges';
import {MAX_TEXT_LENGTHS, SPEC_RANGES, type SpecName} from 'domain/bag/limits';
import type {FrameDetails, StringJob} from 'domain/bag/schema';
import {sanitizeText} from 'domain/text';
import {translate} from 'i18n';
import {
  allowBlank,
  createLengthRule,
  createLineRule,
  createNumberRule,
} from 'scenes/restring/fieldRules';
import {
  createJobRule,
  type StringJobForm,
  type StringJobInput,
} from 'scenes/restring/stringJobRules';

export type FrameDetailsInput = Record<keyof FrameDetails, string>;

export interface FrameInput extends StringJobForm {
  details: FrameDetailsInput;
}

export interface FrameOutput {
  details: FrameDetails;
  job: StringJob | null;
}

export function createDetailsInput(frame?: FrameDetails): FrameDetailsInput {
  return {
    name: frame?.name ?? '',
    model: frame?.model ?? '',
    weightG: String(frame?.weightG ?? ''),
    swingWeight: String(frame?.swingWeight ?? ''),
    balanceMm: String(frame?.balanceMm ?? ''),
    notes: frame?.notes ?? '',
  };
}

function createSpecRule(name: SpecName) {
  const message = translate('bag.errors.specRange', {
    min: SPEC_RANGES[name].min,
    max: translate(`bag.spec.${name}.value`, {value: SPEC_RANGES[name].max}),
  });
  return allowBlank(createNumberRule(SPEC_RANGES[name], message));
}

function isBlankJob(job: StringJobInput): boolean {
  const texts = [job.mains, job.crosses, job.mainsTension, job.crossesTension];
  return texts.every(text => text.trim() === '');
}

/** The job is optional as a whole: once any of its texts is filled in, all its rules apply. */
export function createFrameRule(
  today: string,
): z.ZodType<FrameOutput, FrameInput> {
  return z.object({
    details: z.object({
      name: createLineRule(MAX_TEXT_LENGTHS.name).refine(
        Boolean,
        translate('bag.errors.nameRequired'),
      ),
      model: allowBlank(createLineRule(MAX_TEXT_LENGTHS.model)),
      weightG: createSpecRule('weightG'),
      swingWeight: createSpecRule('swingWeight'),
      balanceMm: createSpecRule('balanceMm'),
      notes: allowBlank(
        z
          .string()
          .transform(text => sanitizeText(text).trim())
          .pipe(createLengthRule(MAX_TEXT_LENGTHS.notes)),
      ),
    }),
    job: z
      .custom<StringJobInput>()
      .transform(job => (isBlankJob(job) ? null : job))
      .pipe(createJobRule(getDayRange([], 0, today), today).nullable()),
  });
}
