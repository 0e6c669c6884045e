import type {DisplayList} from 'drawing/displayList';

export type MediaFormat = 'gif' | 'mp4';

export interface ExportOptions {
  format: MediaFormat;
  /** Exists only after `finishExport` resolves. Its directory must exist. */
  outputPath: string;
  widthPx: number;
  heightPx: number;
  /** Pixels per display list unit. */
  scale: number;
  framesPerSecond: number;
  /** GIF: at most 255 `#RRGGBB` colours; each pixel takes the nearest. Empty for MP4. */
  palette: string[];
  /** MP4: a recording that starts at time 0 and is cut at the end of the video. */
  audioPath: string | null;
}

export interface VideoFrame {
  /** When present, replaces the cached opaque background for this and later frames. */
  background?: DisplayList;
  /** Drawn over the background. */
  foreground: DisplayList;
  /** The number of frame intervals for which this image is shown. */
  repeatCount: number;
}

/**
 * Encodes one file at a time, off the UI thread. A failure rejects with `diskFull`, `interrupted`
 * or `cancelled` where that is the cause, and leaves no file.
 */
export interface MediaExporter {
  beginExport(options: ExportOptions): Promise<void>;
  /** Resolves when the frames are encoded, which gives the caller backpressure and progress. */
  appendFrames(frames: VideoFrame[]): Promise<void>;
  finishExport(): Promise<void>;
  /** Stops at the next frame and deletes partial files; resolves when no export is running. */
  cancelExport(): Promise<void>;
}
