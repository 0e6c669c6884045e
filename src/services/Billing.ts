export type PurchaseResult = 'purchased' | 'pending' | 'cancelled';

/** The one-time Pro unlock. Every promise rejects when the store refuses or is unreachable. */
export interface Billing {
  /** Resolves with the store's localized price. */
  getProPrice(): Promise<string>;
  purchasePro(): Promise<PurchaseResult>;
  /** Synchronizes with the store, which may ask the user to sign in; resolves with ownership. */
  restore(): Promise<boolean>;
  /** Queries ownership without any prompt. */
  isPro(): Promise<boolean>;
  /** Reports an approved pending purchase or a refund. Returns the unsubscribe function. */
  subscribe(listener: (isPro: boolean) => void): () => void;
}
