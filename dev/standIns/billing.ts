import type {Billing} from 'services/Billing';
import {ServiceError} from 'services/ServiceError';

const OWNERSHIP_KEY = 'standIn.ownsPro';
const PRICE = '$9.99';

function setOwnership(isOwned: boolean): void {
  localStorage.setItem(OWNERSHIP_KEY, String(isOwned));
}

/**
 * A store account that outlives the app's rows. `?billing=` selects `cancel`, `fail`, `pending` or
 * `unreachable`. An `entitlement` event on the window approves (`detail: true`) or refunds Pro.
 */
export function createBilling(query: URLSearchParams): Billing {
  const behavior = query.get('billing');
  if (query.has('pro') || query.get('theme') === 'dark') {
    setOwnership(true);
  }

  const respond = <Result>(result: Result): Promise<Result> =>
    behavior === 'unreachable'
      ? Promise.reject(new ServiceError('unavailable', 'Store unreachable.'))
      : Promise.resolve(result);
  const queryOwnership = (): Promise<boolean> =>
    respond(localStorage.getItem(OWNERSHIP_KEY) === 'true');

  return {
    getProPrice: () => respond(PRICE),
    isPro: queryOwnership,
    restore: queryOwnership,

    purchasePro() {
      switch (behavior) {
        case 'cancel':
          return respond('cancelled');
        case 'pending':
          return respond('pending');
        case 'fail':
        case 'unreachable':
          return Promise.reject(
            new ServiceError('unavailable', `Behavior is ${behavior}.`),
          );
        default:
          setOwnership(true);
          return respond('purchased');
      }
    },

    subscribe(listener) {
      const handleEvent = (event: Event): void => {
        const isOwned = (event as CustomEvent<boolean>).detail;
        setOwnership(isOwned);
        listener(isOwned);
      };
      window.addEventListener('entitlement', handleEvent);
      return () => window.removeEventListener('entitlement', handleEvent);
    },
  };
}
