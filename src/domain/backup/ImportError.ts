import type {InvalidRecord} from './InvalidRecord';

export type ImportFailure =
  | 'unreadableFile'
  | 'wrongEncoding'
  | 'fileTooLarge'
  | 'emptyFile'
  | 'newerVersion'
  | 'downloadFailed'
  | 'storageFailed'
  | 'linkNotFound'
  | 'linkUnreachable'
  | 'unreadableLink';

/** A failure of an import that the user is told about by its `reason`. */
export class ImportError extends Error {
  readonly reason: ImportFailure;
  /** The first record at fault, when the file itself was readable. */
  readonly invalidRecord: InvalidRecord | undefined;

  constructor(
    reason: ImportFailure,
    message: string,
    invalidRecord?: InvalidRecord,
  ) {
    super(message);
    this.name = 'ImportError';
    this.reason = reason;
    this.invalidRecord = invalidRecord;
  }
}

/** Files and links reject with `ImportError`, so any other error of an import came from storage. */
export function convertToImportError(error: unknown): ImportError {
  return error instanceof ImportError
    ? error
    : new ImportError('storageFailed', String(error));
}
