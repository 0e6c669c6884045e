import {z} from 'zod';
import {formatDay} from 'domain/bag/calendarDay';
import type {DayRange} from 'domain/bag/dayRanges';
import type {Correction} from 'domain/bag/ledgerEdits';
import {FEELS, type Feel} from 'domain/bag/schema';
import {translate} from 'i18n';
import {findDayError} from '../fieldRules';
import {createJobRule, type StringJobForm} from '../stringJobRules';

export interface CorrectionInput extends StringJobForm {
  ending: 'intact' | 'broken';
  /** Ignored unless `ending` is 'broken'. */
  brokenOn: string;
  endFeel: Feel | null;
}

function findBreakDayError(
  {job, brokenOn}: Correction,
  range: DayRange,
  today: string,
): string | undefined {
  if (brokenOn === null) {
    return undefined;
  }
  if (brokenOn < job.strungOn) {
    return translate('bag.errors.brokenBeforeStrung', {
      day: formatDay(job.strungOn, today),
    });
  }
  return findDayError(brokenOn, range, today);
}

export function createCorrectionRule(
  range: DayRange,
  today: string,
): z.ZodType<Correction, CorrectionInput> {
  return z
    .object({
      job: createJobRule(range, today),
      ending: z.enum(['intact', 'broken']),
      brokenOn: z.string(),
      endFeel: z.enum(FEELS).nullable(),
    })
    .transform(({job, ending, brokenOn, endFeel}) => ({
      job,
      brokenOn: ending === 'broken' ? brokenOn : null,
      endFeel,
    }))
    .superRefine((correction, context) => {
      const message = findBreakDayError(correction, range, today);
      if (message !== undefined) {
        context.addIssue({code: 'custom', path: ['brokenOn'], message});
      }
    });
}
