import {Linking} from 'react-native';
import type {SystemLinks} from '../SystemLinks';

/** Listens from the moment it is called, because `Linking` drops events that have no listener. */
export function createSystemLinks(): SystemLinks {
  const listeners = new Set<(url: string) => void>();
  const pendingUrls: string[] = [];
  let lastEventUrl: string | null = null;

  function deliverUrl(url: string): void {
    if (listeners.size === 0) {
      pendingUrls.push(url);
    }
    listeners.forEach(listener => listener(url));
  }

  Linking.addEventListener('url', ({url}) => {
    lastEventUrl = url;
    deliverUrl(url);
  });
  void Linking.getInitialURL().then(url => {
    // On Android an intent that arrives during start-up is both an event and the initial URL.
    if (url && url !== lastEventUrl) {
      deliverUrl(url);
    }
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      pendingUrls.splice(0).forEach(deliverUrl);
      return () => void listeners.delete(listener);
    },
    openSettings: () => Linking.openSettings(),
  };
}
