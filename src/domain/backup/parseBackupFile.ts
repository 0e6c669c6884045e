import {z} from 'zod';
import {FORMAT_VERSION} from '../formatVersion';
import {BACKUP_APP_ID, REPLACEMENT_CHARACTER} from './backupFormat';
import {ImportError} from './ImportError';

const headerSchema = z.object({
  app: z.literal(BACKUP_APP_ID),
  formatVersion: z.int().min(1),
});

const recordListsSchema = z.object({
  plays: z.array(z.unknown()),
  frames: z.array(z.unknown()),
  stringings: z.array(z.unknown()),
});

/** The records of a backup file, not validated yet. */
export type RecordLists = z.infer<typeof recordListsSchema>;

function parseJson(text: string): unknown {
  try {
    // `trimStart` removes a byte-order mark too.
    return JSON.parse(text.trimStart());
  } catch (error) {
    throw new ImportError('unreadableFile', `Invalid JSON: ${String(error)}`);
  }
}

function parseWithSchema<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new ImportError('unreadableFile', z.prettifyError(result.error));
  }
  return result.data;
}

export function assertSupportedVersion(formatVersion: number): void {
  if (formatVersion > FORMAT_VERSION) {
    throw new ImportError(
      'newerVersion',
      `formatVersion ${formatVersion} is newer than the supported ${FORMAT_VERSION}.`,
    );
  }
}

/** Checks everything except the records themselves. Throws `ImportError`. */
export function parseBackupFile(text: string): RecordLists {
  const json = parseJson(text);
  // A newer file may have other lists, so its version is checked first.
  assertSupportedVersion(parseWithSchema(headerSchema, json).formatVersion);
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new ImportError('wrongEncoding', 'The file is not valid UTF-8.');
  }
  return parseWithSchema(recordListsSchema, json);
}
