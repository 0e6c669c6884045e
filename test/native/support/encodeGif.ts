import {execFile} from 'node:child_process';
import {pipeline} from 'node:stream/promises';
import {promisify} from 'node:util';
import {compileCpp, OPTIMIZED_FLAGS} from './compileCpp';

export interface RgbaFrame {
  rgba: Uint8Array | Uint8ClampedArray;
  repeatCount: number;
}

export interface GifRequest {
  outputPath: string;
  widthPx: number;
  heightPx: number;
  framesPerSecond: number;
  /** `#RRGGBB` colours. */
  palette: string[];
  frames: Iterable<RgbaFrame> | AsyncIterable<RgbaFrame>;
}

export interface GifMeasurements {
  /** Time inside the encoder, without process start-up or reading the frames. */
  encodeMs: number;
  /** The sum of all of the encoder's heap allocations, which bounds its peak memory. */
  allocatedBytes: number;
}

async function* serializeFrames(frames: GifRequest['frames']) {
  for await (const {rgba, repeatCount} of frames) {
    yield Buffer.from(Int32Array.of(repeatCount).buffer);
    yield Buffer.from(rgba);
  }
}

/** Encodes raw frames with the C++ encoder that ships in the app; compiles it on first use. */
export async function encodeGif(
  request: GifRequest,
  compilerFlags = OPTIMIZED_FLAGS,
): Promise<GifMeasurements> {
  const execution = promisify(execFile)(
    compileCpp('test/native/cpp/encodeGif.cpp', compilerFlags),
    [
      request.outputPath,
      ...[request.widthPx, request.heightPx, request.framesPerSecond].map(
        String,
      ),
      ...request.palette.map(color => color.slice(1)),
    ],
  );
  const [input, output] = await Promise.allSettled([
    pipeline(serializeFrames(request.frames), execution.child.stdin!),
    execution,
  ]);
  // The encoder's own message explains a broken pipe, so it is reported first.
  if (output.status === 'rejected') {
    throw output.reason;
  }
  if (input.status === 'rejected') {
    throw input.reason;
  }
  return JSON.parse(output.value.stdout) as GifMeasurements;
}
