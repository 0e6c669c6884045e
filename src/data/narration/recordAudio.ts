import {MAX_VIDEO_DURATION_MS} from 'drawing/export/schedule';
import type {Services} from 'services/Services';
import {getNarrationDirectory, getNarrationPath} from './narrationFiles';

const COUNTDOWN_SECONDS = 3;

interface RecordingControls {
  /** Ends the countdown or the recording. */
  signal: AbortSignal;
  onCountdown: (remainingSeconds: number) => void;
  /** Receives the epoch time of the first audio sample. */
  onStart: (startedAtMs: number) => void;
}

function waitForTimeoutOrAbort(
  timeoutMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, signal.aborted ? 0 : timeoutMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/**
 * Counts down, then records to `fileName` until the abort or the video limit. Resolves with the
 * recording's duration, or with null after an abort during the countdown. A failure leaves no file.
 */
export async function recordAudio(
  {audioRecorder, fileStore}: Pick<Services, 'audioRecorder' | 'fileStore'>,
  fileName: string,
  {signal, onCountdown, onStart}: RecordingControls,
): Promise<number | null> {
  for (let seconds = COUNTDOWN_SECONDS; seconds > 0; seconds--) {
    onCountdown(seconds);
    await waitForTimeoutOrAbort(1000, signal);
    if (signal.aborted) {
      return null;
    }
  }
  const path = getNarrationPath(fileStore, fileName);
  try {
    await fileStore.createDirectory(getNarrationDirectory(fileStore));
    await audioRecorder.startRecording(path);
    const startedAtMs = Date.now();
    onStart(startedAtMs);
    await waitForTimeoutOrAbort(MAX_VIDEO_DURATION_MS, signal);
    const durationMs = signal.aborted
      ? Math.min(Date.now() - startedAtMs, MAX_VIDEO_DURATION_MS)
      : MAX_VIDEO_DURATION_MS;
    await audioRecorder.stopRecording();
    return durationMs;
  } catch (error) {
    await fileStore.deletePath(path);
    throw error;
  }
}
