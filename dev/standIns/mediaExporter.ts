import type {
  ExportOptions,
  MediaExporter,
  VideoFrame,
} from 'services/MediaExporter';
import {ServiceError} from 'services/ServiceError';
import type {BrowserFileSystem} from './browserFileSystem';
import type {FrameEncoder} from './encoders/FrameEncoder';
import {
  createFrameRenderer,
  type FrameRenderer,
} from './encoders/frameRenderer';
import {createGifEncoder} from './encoders/gifEncoder';
import {createMp4Encoder} from './encoders/mp4Encoder';

interface Session {
  outputPath: string;
  renderer: FrameRenderer;
  encoder: FrameEncoder;
}

/** The delay for each frame of `?export=slow`, which leaves time to watch and cancel an export. */
const SLOW_FRAME_DELAY_MS = 300;

/** Writes real GIF and MP4 files. `behavior` can be `slow` or `interrupted`. */
export class BrowserMediaExporter implements MediaExporter {
  private session: Session | null = null;
  private isCanceled = false;
  private runningStep: Promise<void> = Promise.resolve();

  constructor(
    private readonly fileSystem: BrowserFileSystem,
    private readonly behavior: string | null,
  ) {}

  beginExport(options: ExportOptions): Promise<void> {
    this.isCanceled = false;
    return (this.runningStep = this.openSession(options));
  }

  appendFrames(frames: VideoFrame[]): Promise<void> {
    return (this.runningStep = this.encodeFrames(frames));
  }

  finishExport(): Promise<void> {
    return (this.runningStep = this.writeFile());
  }

  async cancelExport(): Promise<void> {
    this.isCanceled = true;
    await Promise.allSettled([this.runningStep]);
    await this.session?.encoder.cancel();
    this.session = null;
  }

  private async openSession(options: ExportOptions): Promise<void> {
    const renderer = await createFrameRenderer(options);
    const encoder = await this.createEncoder(renderer, options);
    this.session = {outputPath: options.outputPath, renderer, encoder};
  }

  private async createEncoder(
    {context}: FrameRenderer,
    options: ExportOptions,
  ): Promise<FrameEncoder> {
    if (options.format === 'gif') {
      return createGifEncoder(context, options);
    }
    const recording =
      options.audioPath === null
        ? null
        : await this.fileSystem.readFile(options.audioPath);
    return createMp4Encoder(context, options, recording);
  }

  private async encodeFrames(frames: VideoFrame[]): Promise<void> {
    for (const frame of frames) {
      const {renderer, encoder} = this.getSession();
      renderer.drawFrame(frame);
      await encoder.appendFrame(frame.repeatCount);
      if (this.behavior === 'slow') {
        await new Promise(resolve => setTimeout(resolve, SLOW_FRAME_DELAY_MS));
      }
    }
    if (this.behavior === 'interrupted') {
      throw new ServiceError('interrupted', 'Simulated interruption.');
    }
  }

  private async writeFile(): Promise<void> {
    const {encoder, outputPath} = this.getSession();
    const file = await encoder.finish();
    this.session = null;
    await this.fileSystem.writeFile(outputPath, file);
  }

  private getSession(): Session {
    if (this.isCanceled || this.session === null) {
      throw new ServiceError('cancelled', 'No export is running.');
    }
    return this.session;
  }
}
