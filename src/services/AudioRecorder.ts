export interface AudioRecorder {
  /** The extension of recorded files, without the dot. */
  readonly fileExtension: string;
  /** Prompts when the user has not decided yet; resolves with whether recording is allowed. */
  requestPermission(): Promise<boolean>;
  /** Resolves when audio capture has started. The directory of `path` must exist. */
  startRecording(path: string): Promise<void>;
  stopRecording(): Promise<void>;
  /** Resolves when the sound has started. */
  startPlayback(path: string): Promise<void>;
  stopPlayback(): Promise<void>;
}
