import type {z} from 'zod';
import {
  frameSchema,
  stringingSchema,
  type Frame,
  type Stringing,
} from '../bag/schema';
import {normalizePlay} from '../play/normalizePlay';
import {playSchema} from '../play/schema';
import type {Play} from '../play/types';

export interface VersionedRecord {
  id: string;
  /** In canonical UTC, so two values compare as strings. */
  updatedAt: string;
}

function parseRecord<Output extends VersionedRecord>(
  schema: z.ZodType<Output>,
  value: unknown,
): Output | null {
  const {data} = schema.safeParse(value);
  // The store keys plain objects by id, where `__proto__` or `constructor` cannot be a key.
  return data === undefined || data.id in Object.prototype ? null : data;
}

/** Returns null for an invalid play, and otherwise the play with its invariants restored. */
export function parsePlay(value: unknown): Play | null {
  const play = parseRecord(playSchema, value);
  return play && normalizePlay(play);
}

export function parseFrame(value: unknown): Frame | null {
  return parseRecord(frameSchema, value);
}

export function parseStringing(value: unknown): Stringing | null {
  return parseRecord(stringingSchema, value);
}

/** Returns the newest record of each id. On a tie the earlier element of `records` wins. */
export function keepNewestById<Item extends VersionedRecord>(
  records: Item[],
): Item[] {
  const newestById = new Map<string, Item>();
  for (const record of records) {
    const newest = newestById.get(record.id);
    if (newest === undefined || record.updatedAt > newest.updatedAt) {
      newestById.set(record.id, record);
    }
  }
  return [...newestById.values()];
}
