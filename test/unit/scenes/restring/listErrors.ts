import type {z} from 'zod';

/** Returns the first message for each invalid field of `input`, by the field's path. */
export function listErrors(rule: z.ZodType, input: unknown) {
  const issues = rule.safeParse(input).error?.issues ?? [];
  return Object.fromEntries(
    [...issues].reverse().map(({path, message}) => [path.join('.'), message]),
  );
}
