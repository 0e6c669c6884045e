function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares two JSON values; key order is ignored. */
export function isDeepEqual<T>(first: T, second: T): boolean {
  if (first === second) {
    return true;
  }
  if (!isRecord(first) || !isRecord(second)) {
    return false;
  }
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every(key => isDeepEqual(first[key], second[key]))
  );
}
