import {createId} from 'domain/createId';
import type {Schedule} from 'drawing/export/schedule';
import {generateVideoFrames, getFrameCount} from 'drawing/export/videoFrames';
import type {TitleCardContent} from 'drawing/titleCard';
import type {MediaFormat, VideoFrame} from 'services/MediaExporter';
import {ServiceError} from 'services/ServiceError';
import type {Services} from 'services/Services';
import {createExportFileName, getExportDirectory} from './exportFiles';
import {getEncodingOptions} from './mediaFormats';

/** Bounds the display lists in memory, and the time for which drawing holds the JavaScript thread. */
const BATCH_INTERVAL_COUNT = 10;

export interface ExportRequest {
  format: MediaFormat;
  content: TitleCardContent;
  schedule: Schedule;
  audioPath: string | null;
}

export interface ExportControls {
  signal: AbortSignal;
  /** Receives the encoded share of the frames, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

type ExportServices = Pick<Services, 'fileStore' | 'mediaExporter'>;

function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new ServiceError('cancelled', 'The export signal was aborted.');
  }
}

async function encodeFile(
  {mediaExporter}: ExportServices,
  {format, content, schedule, audioPath}: ExportRequest,
  outputPath: string,
  {signal, onProgress}: ExportControls,
): Promise<void> {
  const options = getEncodingOptions(format, content.play.sport);
  const {framesPerSecond} = options;
  const totalCount = getFrameCount(schedule.durationMs, framesPerSecond);
  await mediaExporter.beginExport({...options, outputPath, audioPath});

  let batch: VideoFrame[] = [];
  let drawnCount = 0;
  let encodedCount = 0;
  for (const frame of generateVideoFrames(content, schedule, framesPerSecond)) {
    throwIfAborted(signal);
    batch.push(frame);
    drawnCount += frame.repeatCount;
    if (
      drawnCount >= Math.min(totalCount, encodedCount + BATCH_INTERVAL_COUNT)
    ) {
      await mediaExporter.appendFrames(batch);
      batch = [];
      encodedCount = drawnCount;
      onProgress(encodedCount / totalCount);
    }
  }
  throwIfAborted(signal);
  await mediaExporter.finishExport();
}

/** Resolves with the path of the new file. After an abort or a failure, no file remains. */
export async function exportMedia(
  services: ExportServices,
  request: ExportRequest,
  controls: ExportControls,
): Promise<string> {
  const {fileStore, mediaExporter} = services;
  const {signal} = controls;
  // A share target may still be reading an earlier export of the same name.
  const directory = `${getExportDirectory(fileStore)}/${createId()}`;
  const outputPath = `${directory}/${createExportFileName(request.content.play.title, request.format)}`;

  // Called at most once, because a second call could cancel the next export.
  let cancellation: Promise<void> | undefined;
  const cancelEncoder = (): void => {
    cancellation ??= mediaExporter.cancelExport();
  };
  signal.addEventListener('abort', cancelEncoder);
  try {
    await fileStore.createDirectory(directory);
    throwIfAborted(signal);
    await encodeFile(services, request, outputPath, controls);
    throwIfAborted(signal);
    return outputPath;
  } catch (error) {
    cancelEncoder();
    await cancellation;
    await fileStore.deletePath(directory);
    throw error;
  } finally {
    signal.removeEventListener('abort', cancelEncoder);
  }
}
