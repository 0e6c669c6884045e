import {useEffect, useState} from 'react';
import {NewerFormatError} from 'data/storage/rowFormat';
import {createAppStore, type AppStore} from 'data/store';
import type {Services} from 'services/Services';

const SLOW_LOAD_THRESHOLD_MS = 3000;

export type LaunchStatus = 'loading' | 'slow' | 'failed' | 'newerFormat';

interface LaunchViewModel {
  /** Null until storage has been read. */
  store: AppStore | null;
  status: LaunchStatus;
  retry: () => void;
}

export function useLaunchViewModel(services: Services): LaunchViewModel {
  const [store, setStore] = useState<AppStore | null>(null);
  const [status, setStatus] = useState<LaunchStatus>('loading');
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const timer = setTimeout(() => setStatus('slow'), SLOW_LOAD_THRESHOLD_MS);
    void createAppStore(services)
      .then(setStore, error =>
        setStatus(error instanceof NewerFormatError ? 'newerFormat' : 'failed'),
      )
      .finally(() => clearTimeout(timer));
  }, [services, attemptCount]);

  const retry = (): void => {
    setStatus('loading');
    setAttemptCount(attemptCount + 1);
  };
  return {store, status, retry};
}
