/// <reference types="./gifenc" />
import {GIFEncoder, nearestColorIndex, type Palette} from 'gifenc';
import type {ExportOptions} from 'services/MediaExporter';
import type {FrameEncoder} from './FrameEncoder';

const KEEP_PREVIOUS_IMAGE = 1;

export function parsePalette(colors: string[]): Palette {
  return colors.map(color =>
    [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16)),
  );
}

/** Like the phone's encoder, leaves the pixels that did not change transparent. */
export function createGifEncoder(
  context: OffscreenCanvasRenderingContext2D,
  {widthPx, heightPx, framesPerSecond, palette: colors}: ExportOptions,
): FrameEncoder {
  const palette = parsePalette(colors);
  const transparentIndex = palette.length;
  const encoder = GIFEncoder();
  const indicesByPixel = new Map<number, number>();
  // No opaque pixel is 0, so the whole first frame counts as changed.
  let previousPixels = new Uint32Array(widthPx * heightPx);
  let isFirstFrame = true;

  function readChangedIndices(): Uint8Array {
    const {data} = context.getImageData(0, 0, widthPx, heightPx);
    const pixels = new Uint32Array(data.buffer);
    const indices = new Uint8Array(pixels.length).fill(transparentIndex);
    for (let offset = 0; offset < pixels.length; offset++) {
      const pixel = pixels[offset];
      if (pixel !== previousPixels[offset]) {
        if (!indicesByPixel.has(pixel)) {
          const rgb = [...data.subarray(offset * 4, offset * 4 + 3)];
          indicesByPixel.set(pixel, nearestColorIndex(palette, rgb));
        }
        indices[offset] = indicesByPixel.get(pixel)!;
      }
    }
    previousPixels = pixels;
    return indices;
  }

  return {
    appendFrame(repeatCount) {
      encoder.writeFrame(readChangedIndices(), widthPx, heightPx, {
        palette: isFirstFrame ? [...palette, [0, 0, 0]] : undefined,
        delay: (repeatCount * 1000) / framesPerSecond,
        transparent: !isFirstFrame,
        transparentIndex,
        dispose: KEEP_PREVIOUS_IMAGE,
      });
      isFirstFrame = false;
      // The timer lets the page handle input between frames.
      return new Promise(resolve => setTimeout(resolve));
    },
    finish() {
      encoder.finish();
      return Promise.resolve(new Blob([encoder.bytes()]));
    },
    cancel: () => Promise.resolve(),
  };
}
