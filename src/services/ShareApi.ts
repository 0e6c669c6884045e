import type {Play} from 'domain/play/types';

export type StatsEventName =
  | 'app_opened'
  | 'play_created'
  | 'pattern_used'
  | 'gif_exported'
  | 'video_exported'
  | 'narration_exported'
  | 'link_created'
  | 'restring_logged'
  | 'backup_imported'
  | 'pro_purchased';

export interface StatsEvent {
  name: StatsEventName;
  /** An ISO 8601 instant. */
  ts: string;
  appVersion: string;
}

/** A share as the server returned it; `playJson` is validated on import. */
export interface SharedPlay {
  formatVersion: number;
  playJson: unknown;
  shareName?: string | null;
}

/** The Chalkpoint server. Every request rejects after 10 s without a response. */
export interface ShareApi {
  /** Resolves with the new share's id. */
  createShare(play: Play, shareName: string | null): Promise<string>;
  /** Rejects with `notFound` for an unknown `shareId`. */
  getShare(shareId: string): Promise<SharedPlay>;
  getShareUrl(shareId: string): string;
  sendEvent(event: StatsEvent): Promise<void>;
}
