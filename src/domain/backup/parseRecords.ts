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
import {InvalidRecord} from './InvalidRecord';

export interface VersionedRecord {
  id: string;
  /** In canonical UTC, so two values compare as strings. */
  updatedAt: string;
}

function parseRecord<Output extends VersionedRecord>(
  schema: z.ZodType<Output>,
  value: unknown,
): Output | InvalidRecord {
  const {data, error} = schema.safeParse(value);
  if (error) {
    return new InvalidRecord(value, error.issues[0].path.join('.'));
  }
  // The store keys plain objects by id, where `__proto__` or `constructor` cannot be a key.
  return data.id in Object.prototype ? new InvalidRecord(value, 'id') : data;
}

/** A valid play is returned with its invariants restored. */
export function parsePlay(value: unknown): Play | InvalidRecord {
  const play = parseRecord(playSchema, value);
  return play instanceof InvalidRecord ? play : normalizePlay(play);
}

export function parseFrame(value: unknown): Frame | InvalidRecord {
  return parseRecord(frameSchema, value);
}

/** A stringing is valid only when its frame is one of `frameIds`. */
export function parseStringing(
  value: unknown,
  frameIds: Set<string>,
): Stringing | InvalidRecord {
  const stringing = parseRecord(stringingSchema, value);
  return stringing instanceof InvalidRecord || frameIds.has(stringing.frameId)
    ? stringing
    : new InvalidRecord(value, 'frameId');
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
