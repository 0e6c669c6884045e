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

  constructor(reason: ImportFailure, message: string) {
    super(message);
    this.name = 'ImportError';
    this.reason = reason;
  }
}

/** Files and links reject with `ImportError`, so any other error of an import came from storage. */
export function getImportFailure(error: unknown): ImportFailure {
  return error instanceof ImportError ? error.reason : 'storageFailed';
}
