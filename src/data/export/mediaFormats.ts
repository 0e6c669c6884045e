import type {Sport} from 'domain/court';
import {createGifPalette} from 'drawing/export/palette';
import {VIDEO_SIZE} from 'drawing/export/videoLayout';
import type {ExportOptions, MediaFormat} from 'services/MediaExporter';

export const MEDIA_FORMATS = {
  // A GIF delay is a whole number of centiseconds, which 30 frames a second would not give.
  gif: {
    widthPx: 432,
    heightPx: 768,
    framesPerSecond: 25,
    mimeType: 'image/gif',
  },
  mp4: {
    widthPx: 720,
    heightPx: 1280,
    framesPerSecond: 30,
    mimeType: 'video/mp4',
  },
} as const;

export function getEncodingOptions(
  format: MediaFormat,
  sport: Sport,
): Omit<ExportOptions, 'outputPath' | 'audioPath'> {
  const {widthPx, heightPx, framesPerSecond} = MEDIA_FORMATS[format];
  return {
    format,
    widthPx,
    heightPx,
    scale: widthPx / VIDEO_SIZE.width,
    framesPerSecond,
    palette: format === 'gif' ? createGifPalette(sport) : [],
  };
}
