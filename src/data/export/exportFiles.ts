import {normalizeSearchText} from 'data/plays/searchText';
import type {FileStore} from 'services/FileStore';
import type {MediaFormat} from 'services/MediaExporter';

const FALLBACK_BASE_NAME = 'play';
const MAX_BASE_NAME_LENGTH = 80;

export function getExportDirectory({cacheDirectory}: FileStore): string {
  return `${cacheDirectory}/exports`;
}

/** Returns a name of ASCII letters, digits and hyphens, which Photos and every share target accept. */
export function createExportFileName(
  title: string,
  format: MediaFormat,
): string {
  const words = normalizeSearchText(title)
    .replace(/'/g, '')
    .match(/[a-z0-9]+/g);
  // Unicode decomposition can make a title many times longer.
  return `${words?.join('-').slice(0, MAX_BASE_NAME_LENGTH) ?? FALLBACK_BASE_NAME}.${format}`;
}
