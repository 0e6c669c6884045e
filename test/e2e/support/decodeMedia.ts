import {execFileSync, spawnSync} from 'node:child_process';
import type {Point} from 'domain/geometry';

export interface Image {
  widthPx: number;
  rgba: Uint8Array;
}

interface Probe {
  format: {duration: string};
  streams: {codec_name: string; width: number; height: number}[];
  packets: {codec_type: string; duration_time: string}[];
}

const MAX_BUFFER_BYTES = 64 * 1024 * 1024;

/** Reads a GIF or MP4 file's structure with ffprobe. */
export function probeMedia(path: string) {
  const {format, streams, packets} = JSON.parse(
    execFileSync(
      'ffprobe',
      [
        ...['-v', 'error', '-of', 'json'],
        // Without it, ffprobe reports a GIF delay below 20 ms as 100 ms.
        ...(path.endsWith('.gif') ? ['-min_delay', '0'] : []),
        ...['-show_format', '-show_streams', '-show_packets', path],
      ],
      {encoding: 'utf8', maxBuffer: MAX_BUFFER_BYTES},
    ),
  ) as Probe;
  const frameDelaysMs = packets
    .filter(packet => packet.codec_type === 'video')
    .map(packet => Number(packet.duration_time) * 1000);
  return {
    codecs: streams.map(stream => stream.codec_name),
    widthPx: streams[0].width,
    heightPx: streams[0].height,
    durationMs: Number(format.duration) * 1000,
    frameDelaysMs,
  };
}

/** Decodes the image that is on screen at `timeMs`, which must be a multiple of 10. */
export function decodeFrame(path: string, timeMs: number): Image {
  const rgba = execFileSync(
    'ffmpeg',
    [
      ...['-v', 'error', '-i', path],
      ...['-vf', `fps=100,select=eq(n\\,${timeMs / 10})`, '-vsync', '0'],
      ...['-frames:v', '1', '-f', 'rawvideo', '-pix_fmt', 'rgba', '-'],
    ],
    {maxBuffer: MAX_BUFFER_BYTES},
  );
  return {widthPx: probeMedia(path).widthPx, rgba};
}

/** Returns the loudest sample in dB; silence is about -91. */
export function measurePeakVolume(path: string) {
  const {stderr} = spawnSync(
    'ffmpeg',
    ['-i', path, '-vn', '-af', 'volumedetect', '-f', 'null', '-'],
    {encoding: 'utf8'},
  );
  return Number(/max_volume: (\S+) dB/.exec(stderr)?.[1]);
}

/** Returns the mean difference of a colour channel, from 0 to 255. */
export function measureDifference(first: Image, second: Image) {
  const sum = first.rgba.reduce(
    (total, value, index) => total + Math.abs(value - second.rgba[index]),
    0,
  );
  return sum / (first.rgba.length * 0.75);
}

/** Returns the median position of the pixels in the ball's yellow, which nothing else is drawn in. */
export function findBall({widthPx, rgba}: Image): Point {
  const xs: number[] = [];
  const ys: number[] = [];
  for (let offset = 0; offset < rgba.length; offset += 4) {
    const [red, green, blue] = [
      rgba[offset],
      rgba[offset + 1],
      rgba[offset + 2],
    ];
    if (red > 234 && green > 246 && blue < 125) {
      xs.push((offset / 4) % widthPx);
      ys.push(Math.floor(offset / 4 / widthPx));
    }
  }
  const getMedian = (values: number[]) =>
    values.sort((first, second) => first - second)[
      Math.floor(values.length / 2)
    ];
  return {x: getMedian(xs), y: getMedian(ys)};
}
