export interface SystemLinks {
  /**
   * Delivers each link or document URL that opens the app exactly once, including the launch URL
   * and any that arrived before the subscription. Returns the unsubscribe function.
   */
  subscribe(listener: (url: string) => void): () => void;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
