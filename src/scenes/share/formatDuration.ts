import {translate} from 'i18n';

/** Formats 6400 as "6 seconds". */
export function formatDuration(durationMs: number): string {
  return translate('share.seconds', {count: Math.round(durationMs / 1000)});
}
