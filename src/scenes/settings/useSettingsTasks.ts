import {useEffect} from 'react';
import {useAutomaticBackup} from 'data/backup/useAutomaticBackup';
import {useEntitlementSync} from 'data/billing/useEntitlementSync';
import {useAppDispatch} from 'data/hooks';
import {trackEvent} from 'data/stats';
import {useOpenedUrls} from 'scenes/import/useOpenedUrls';
import {useRestoreOffer} from 'scenes/restore/useRestoreOffer';

/** Mounted once, for the life of the app. */
export function useSettingsTasks(): void {
  const dispatch = useAppDispatch();
  useEntitlementSync();
  useAutomaticBackup();
  useOpenedUrls();
  useRestoreOffer();
  useEffect(() => dispatch(trackEvent('app_opened')), [dispatch]);
}
