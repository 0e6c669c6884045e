import {useEffect, useState} from 'react';
import {useShowToast} from 'components/Toast';
import {selectIsPurchasePending} from 'data/billing/billingSlice';
import {purchasePro, restorePro} from 'data/billing/thunks';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {selectIsPro} from 'data/settings/settingsSlice';
import {translate} from 'i18n';
import {useServices} from 'services/ServicesContext';

type Failure = 'storeUnreachable' | 'purchaseFailed' | 'notOwned';

interface ProUpgradeViewModel {
  /** The store's localized price, or null until it is known. */
  price: string | null;
  activeRequest: 'price' | 'purchase' | 'restore' | null;
  failure: Failure | null;
  isPurchasePending: boolean;
  purchase: () => Promise<void>;
  restore: () => Promise<void>;
}

export function useProUpgradeViewModel(
  onClose: () => void,
): ProUpgradeViewModel {
  const dispatch = useAppDispatch();
  const {billing} = useServices();
  const showToast = useShowToast();
  const isPro = useAppSelector(selectIsPro);
  const isPurchasePending = useAppSelector(selectIsPurchasePending);
  const [price, setPrice] = useState<string | null>(null);
  const [activeRequest, setActiveRequest] =
    useState<ProUpgradeViewModel['activeRequest']>('price');
  const [failure, setFailure] = useState<Failure | null>(null);

  useEffect(() => {
    void billing
      .getProPrice()
      .then(setPrice, () => setFailure('storeUnreachable'))
      .finally(() => setActiveRequest(null));
  }, [billing]);

  // Pro can also arrive from the store while the dialog is open, when a purchase is approved.
  useEffect(() => {
    if (isPro) {
      showToast({message: translate('pro.unlocked')});
      onClose();
    }
  }, [isPro, onClose, showToast]);

  async function purchase(): Promise<void> {
    setActiveRequest('purchase');
    setFailure(null);
    if ((await dispatch(purchasePro())) === 'failed') {
      setFailure('purchaseFailed');
    }
    setActiveRequest(null);
  }

  async function restore(): Promise<void> {
    setActiveRequest('restore');
    setFailure(null);
    const result = await dispatch(restorePro());
    if (result === 'notOwned') {
      setFailure('notOwned');
    } else if (result === 'failed') {
      setFailure('storeUnreachable');
    }
    setActiveRequest(null);
  }

  return {price, activeRequest, failure, isPurchasePending, purchase, restore};
}
