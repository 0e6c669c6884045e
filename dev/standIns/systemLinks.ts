import type {SystemLinks} from 'services/SystemLinks';

/** `?open=<url>` is the launch URL. An `openurl` event on the window carries a later one as `detail`. */
export function createSystemLinks(query: URLSearchParams): SystemLinks {
  const pendingUrls = query.getAll('open');
  let currentListener: ((url: string) => void) | null = null;

  function deliverPendingUrls(): void {
    if (currentListener) {
      pendingUrls.splice(0).forEach(url => currentListener?.(url));
    }
  }

  window.addEventListener('openurl', event => {
    pendingUrls.push((event as CustomEvent<string>).detail);
    deliverPendingUrls();
  });

  return {
    subscribe(listener) {
      currentListener = listener;
      deliverPendingUrls();
      return () => {
        currentListener = null;
      };
    },

    openSettings() {
      window.dispatchEvent(new CustomEvent('opensettings'));
      return Promise.resolve();
    },
  };
}
