/**
 * Android derives a file's MIME type from its URL only when the name has no punctuation, so this
 * also escapes the characters that `encodeURIComponent` leaves.
 */
export function getFileUrl(path: string): string {
  const encodedPath = encodeURIComponent(path)
    .replace(/[!'*~]/g, character => `%${character.charCodeAt(0).toString(16)}`)
    .replace(/%2F/g, '/');
  return `file://${encodedPath}`;
}
