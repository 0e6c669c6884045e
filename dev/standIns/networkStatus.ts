import type {NetworkStatus} from 'services/NetworkStatus';

/** Follows the browser's connection unless `isForcedOffline` is set. */
export function createNetworkStatus(isForcedOffline: boolean): NetworkStatus {
  return {
    subscribe(listener) {
      const reportStatus = (): void =>
        listener(navigator.onLine && !isForcedOffline);
      const subscription = new AbortController();
      for (const eventName of ['online', 'offline']) {
        window.addEventListener(eventName, reportStatus, {
          signal: subscription.signal,
        });
      }
      reportStatus();
      return () => subscription.abort();
    },
  };
}
