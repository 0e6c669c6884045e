import {settingsChanged} from 'data/settings/settingsSlice';
import {trackEvent} from 'data/stats';
import type {AppThunk} from 'data/store';
import type {PurchaseResult} from 'services/Billing';
import {hasErrorCode} from 'services/ServiceError';
import {purchaseDeferred} from './billingSlice';

export type RestoreResult = 'restored' | 'notOwned' | 'cancelled' | 'failed';

/** Only a successful query changes `isPro`, so Pro stays while the store is unreachable. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const wasPro = getState().settings.isPro;
    const isPro = await services.billing.isPro().catch(() => wasPro);
    // A purchase that finished during the query is newer than the query's result.
    if (getState().settings.isPro === wasPro) {
      dispatch(settingsChanged({isPro}));
    }
  };
}

export function purchasePro(): AppThunk<Promise<PurchaseResult | 'failed'>> {
  return async (dispatch, _getState, {services}) => {
    const result = await services.billing
      .purchasePro()
      .catch(() => 'failed' as const);
    if (result === 'purchased') {
      dispatch(settingsChanged({isPro: true}));
      dispatch(trackEvent('pro_purchased'));
    } else if (result === 'pending') {
      dispatch(purchaseDeferred());
    }
    return result;
  };
}

export function restorePro(): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, _getState, {services}) => {
    try {
      const isPro = await services.billing.restore();
      dispatch(settingsChanged({isPro}));
      return isPro ? 'restored' : 'notOwned';
    } catch (error) {
      return hasErrorCode(error, 'cancelled') ? 'cancelled' : 'failed';
    }
  };
}
