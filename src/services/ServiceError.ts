export type ServiceErrorCode =
  | 'cancelled'
  | 'diskFull'
  | 'fileTooLarge'
  | 'interrupted'
  | 'notFound'
  | 'permissionDenied'
  | 'unavailable';

/** A failure that the user interface distinguishes by `code`. */
export class ServiceError extends Error {
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ServiceErrorCode): boolean {
  return error instanceof ServiceError && error.code === code;
}
