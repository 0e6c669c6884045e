import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** Non-consumable products on StoreKit 2 and Play Billing. */
export interface Spec extends TurboModule {
  getPrice(productId: string): Promise<string>;
  /** Resolves with `purchased`, `pending` or `cancelled`. */
  purchaseProduct(productId: string): Promise<string>;
  /** Also acknowledges any purchase that Play would otherwise refund. */
  isProductOwned(productId: string): Promise<boolean>;
  /** Refreshes the device's purchase records; the App Store asks the user to sign in. */
  syncPurchases(): Promise<void>;
  /** A change outside `purchaseProduct`. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export const NativeBilling =
  TurboModuleRegistry.getEnforcing<Spec>('ChalkpointBilling');
