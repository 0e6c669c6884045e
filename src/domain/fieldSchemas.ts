import {z} from 'zod';
import {sanitizeText} from './text';

export const idSchema = z.string().regex(/^[A-Za-z0-9_-]{1,40}$/);

/** An ISO 8601 instant. The output is UTC with milliseconds, so instants compare as strings. */
export const instantSchema = z.iso
  .datetime({offset: true})
  .transform(instant => new Date(instant).toISOString())
  .pipe(z.iso.datetime());

/** zod counts a string's length in code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, {abort: true})
    .refine(
      text => sanitizeText(text) === text,
      'Text must not contain NUL or a lone surrogate',
    );
}

/** Accepts an absent field or null, and outputs null for both. */
export function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}
