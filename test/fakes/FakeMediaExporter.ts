import type {FileStore} from 'services/FileStore';
import type {
  ExportOptions,
  MediaExporter,
  VideoFrame,
} from 'services/MediaExporter';

/** Records what it is given, and writes an empty file on `finishExport`. */
export class FakeMediaExporter implements MediaExporter {
  options: ExportOptions | null = null;
  readonly batches: VideoFrame[][] = [];
  cancelCount = 0;

  constructor(private readonly fileStore: FileStore) {}

  beginExport(options: ExportOptions) {
    this.options = options;
    return Promise.resolve();
  }

  appendFrames(frames: VideoFrame[]) {
    this.batches.push(frames);
    return Promise.resolve();
  }

  finishExport() {
    return this.fileStore.writeText(this.options!.outputPath, '');
  }

  cancelExport() {
    this.cancelCount += 1;
    return Promise.resolve();
  }
}
