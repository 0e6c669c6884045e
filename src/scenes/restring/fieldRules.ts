import {z} from 'zod';
import {formatDay} from 'domain/bag/calendarDay';
import type {DayRange} from 'domain/bag/dayRanges';
import type {NumberRange} from 'domain/bag/limits';
import {parseDecimal} from 'domain/bag/parseDecimal';
import {normalizeTextLine} from 'domain/text';
import {translate} from 'i18n';

/** A rule for a text field: its input is what the user typed. */
type FieldRule<Output> = z.ZodType<Output, string>;

export function createLengthRule(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, translate('bag.errors.tooLong', {max: maxLength}));
}

/** Text that is too long gets a message instead of being cut. */
export function createLineRule(maxLength: number): FieldRule<string> {
  return z
    .string()
    .transform(text => normalizeTextLine(text, Infinity))
    .pipe(createLengthRule(maxLength));
}

export function createNumberRule(
  {min, max}: NumberRange,
  message: string,
): FieldRule<number> {
  return z
    .string()
    .transform(parseDecimal)
    .pipe(z.number(message).min(min, message).max(max, message));
}

/** Outputs null for a blank field, and applies `rule` to any other. */
export function allowBlank<Output>(
  rule: FieldRule<Output>,
): FieldRule<Output | null> {
  return z
    .string()
    .transform(text => (normalizeTextLine(text, Infinity) ? text : null))
    .pipe(rule.nullable());
}

/** Returns the message for a `day` outside `range`, which names the bound that it passed. */
export function findDayError(
  day: string,
  {earliest, latest}: DayRange,
  today: string,
): string | undefined {
  if (earliest && day < earliest.day) {
    return translate(`bag.errors.tooEarly.${earliest.event}`, {
      day: formatDay(earliest.day, today),
    });
  }
  if (day > latest.day) {
    return translate(`bag.errors.tooLate.${latest.event}`, {
      day: formatDay(latest.day, today),
    });
  }
  return undefined;
}
