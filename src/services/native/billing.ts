import {proProductId} from '../../../app.json';
import {NativeBilling} from '../../../modules/specs/NativeBilling';
import type {Billing, PurchaseResult} from '../Billing';
import {convertNativeErrors} from './nativeErrors';

function isPro(): Promise<boolean> {
  return convertNativeErrors(NativeBilling.isProductOwned(proProductId));
}

export const billing: Billing = {
  isPro,

  getProPrice: () => convertNativeErrors(NativeBilling.getPrice(proProductId)),

  purchasePro: () =>
    convertNativeErrors(
      NativeBilling.purchaseProduct(proProductId) as Promise<PurchaseResult>,
    ),

  async restore() {
    await convertNativeErrors(NativeBilling.syncPurchases());
    return isPro();
  },

  subscribe(listener) {
    const subscription = NativeBilling.onPurchasesChanged(() => {
      // A failed query says nothing about ownership, so it is not reported.
      isPro().then(listener, () => {});
    });
    return () => subscription.remove();
  },
};
