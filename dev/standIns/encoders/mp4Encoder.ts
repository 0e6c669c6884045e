import {
  AudioBufferSource,
  BufferTarget,
  CanvasSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import type {ExportOptions} from 'services/MediaExporter';
import type {FrameEncoder} from './FrameEncoder';

const VIDEO_BITS_PER_SECOND = 2_000_000;
const AUDIO_BITS_PER_SECOND = 64_000;
const SAMPLE_RATE_HZ = 48_000;

/** Returns the recording as mono samples, cut or padded to `durationSeconds`. */
async function decodeAudio(
  recording: Blob,
  durationSeconds: number,
): Promise<AudioBuffer> {
  const sampleCount = Math.round(durationSeconds * SAMPLE_RATE_HZ);
  const context = new OfflineAudioContext(1, sampleCount, SAMPLE_RATE_HZ);
  const source = new AudioBufferSourceNode(context, {
    buffer: await context.decodeAudioData(await recording.arrayBuffer()),
  });
  source.connect(context.destination);
  source.start();
  return context.startRendering();
}

/** Writes H.264 with Opus audio: Chromium on Linux has no AAC encoder. */
export async function createMp4Encoder(
  context: OffscreenCanvasRenderingContext2D,
  {framesPerSecond}: ExportOptions,
  recording: Blob | null,
): Promise<FrameEncoder> {
  const output = new Output({
    format: new Mp4OutputFormat({fastStart: 'in-memory'}),
    target: new BufferTarget(),
  });
  const video = new CanvasSource(context.canvas, {
    codec: 'avc',
    bitrate: VIDEO_BITS_PER_SECOND,
  });
  const audio = new AudioBufferSource({
    codec: 'opus',
    bitrate: AUDIO_BITS_PER_SECOND,
  });
  output.addVideoTrack(video, {frameRate: framesPerSecond});
  if (recording) {
    output.addAudioTrack(audio);
  }
  await output.start();
  let frameIndex = 0;

  return {
    async appendFrame(repeatCount) {
      for (let count = 0; count < repeatCount; count++) {
        await video.add(frameIndex++ / framesPerSecond, 1 / framesPerSecond);
      }
    },
    async finish() {
      video.close();
      if (recording) {
        await audio.add(
          await decodeAudio(recording, frameIndex / framesPerSecond),
        );
      }
      await output.finalize();
      return new Blob([output.target.buffer!]);
    },
    cancel: () => output.cancel(),
  };
}
