import {useEffect} from 'react';
import {useEntitlementSync} from 'data/billing/useEntitlementSync';
import {useAppDispatch} from 'data/hooks';
import {trackEvent} from 'data/stats';

/** Mounted once, for the life of the app. */
export function useSettingsTasks(): void {
  const dispatch = useAppDispatch();
  useEntitlementSync();
  useEffect(() => dispatch(trackEvent('app_opened')), [dispatch]);
}
