import {urlScheme} from '../../../app.json';

export type OpenedUrl =
  {kind: 'link'; shareId: string} | {kind: 'file'; url: string};

const LINK_PREFIX = new RegExp(`^(?:${urlScheme}:/*|https?://[^/]*/?)`, 'i');

/**
 * Returns null for a link that only opens the app. The host is not checked: the system delivers
 * only the app's own, and a share is always fetched from the app's own server.
 */
export function parseOpenedUrl(url: string): OpenedUrl | null {
  if (!LINK_PREFIX.test(url)) {
    return {kind: 'file', url};
  }
  // Whatever follows the id is dropped, such as a query or a sentence's full stop.
  const match = /^p\/([A-Za-z0-9]+)/.exec(url.replace(LINK_PREFIX, ''));
  return match && {kind: 'link', shareId: match[1]};
}
