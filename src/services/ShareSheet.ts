export interface SharedFile {
  /** A path inside `FileStore.cacheDirectory`. */
  path: string;
  mimeType: string;
}

/** The system share sheet. Each promise resolves with false when the user dismisses it. */
export interface ShareSheet {
  shareFiles(files: SharedFile[], title: string): Promise<boolean>;
  shareUrl(url: string, title: string): Promise<boolean>;
}
