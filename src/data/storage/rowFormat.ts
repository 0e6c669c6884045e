import {FORMAT_VERSION} from 'domain/formatVersion';

/** The rows whose keys are `<name>:<id>`. */
export interface RowTable<Value> {
  name: string;
  /** True when a corrupt row loses no data, because it can be rebuilt. */
  isDerived?: boolean;
  /** Throws when `value` is invalid. */
  parse: (value: unknown) => Value;
}

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(
      `Row formatVersion ${formatVersion} is newer than the supported ${FORMAT_VERSION}.`,
    );
    this.name = 'NewerFormatError';
  }
}

export function getRowKey(table: RowTable<unknown>, id: string): string {
  return `${table.name}:${id}`;
}

export function getRowIds(table: RowTable<unknown>, keys: string[]): string[] {
  const prefix = getRowKey(table, '');
  return keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}

export function encodeRow(value: unknown): string {
  return JSON.stringify({formatVersion: FORMAT_VERSION, value});
}

/** Throws `NewerFormatError` for a later release's row, and another error for a corrupt one. */
export function decodeRow<Value>(table: RowTable<Value>, text: string): Value {
  const {formatVersion, value} = JSON.parse(text) as {
    formatVersion: unknown;
    value: unknown;
  };
  if (typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(formatVersion);
  }
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`Row formatVersion must be ${FORMAT_VERSION}.`);
  }
  return table.parse(value);
}
