const FIRST_SURROGATE = 0xd800;
const LAST_SURROGATE = 0xdfff;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the first `maxLength` code points; never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

function isStorableCharacter(character: string): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  return (
    codePoint !== 0 &&
    (codePoint < FIRST_SURROGATE || codePoint > LAST_SURROGATE)
  );
}

/** Removes NUL and lone surrogates, which PostgreSQL cannot store. */
export function sanitizeText(text: string): string {
  return Array.from(text).filter(isStorableCharacter).join('');
}

/** Converts typed or pasted text to one trimmed, storable line of at most `maxLength` code points. */
export function normalizeTextLine(text: string, maxLength: number): string {
  const line = sanitizeText(text).replace(/\s+/g, ' ').trim();
  return truncateText(line, maxLength).trim();
}
