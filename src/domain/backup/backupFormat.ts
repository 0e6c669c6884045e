import type {Frame, Stringing} from '../bag/schema';

/** The value of `app`, by which a backup file is recognised whatever its name. */
export const BACKUP_APP_ID = 'chalkpoint';

export const MAX_BACKUP_FILE_SIZE_BYTES = 100_000_000;

/** What a decoder outputs for bytes that are not UTF-8. A backup file holds it only escaped. */
export const REPLACEMENT_CHARACTER = '\ufffd';

/** The bag as a backup file holds it: each stringing names its frame. */
export interface FlatBag {
  frames: Frame[];
  stringings: Stringing[];
}

export function serializeRecord(record: object): string {
  return JSON.stringify(record).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}
