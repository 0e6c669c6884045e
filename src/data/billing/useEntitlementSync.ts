import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useAppDispatch} from 'data/hooks';
import {settingsChanged} from 'data/settings/settingsSlice';
import {useServices} from 'services/ServicesContext';
import {refreshEntitlement} from './thunks';

/** Follows the store's record of Pro: at launch, on resume, and on an approval or a refund. */
export function useEntitlementSync(): void {
  const dispatch = useAppDispatch();
  const {billing} = useServices();

  useEffect(() => {
    void dispatch(refreshEntitlement());
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void dispatch(refreshEntitlement());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(
    () => billing.subscribe(isPro => dispatch(settingsChanged({isPro}))),
    [billing, dispatch],
  );
}
