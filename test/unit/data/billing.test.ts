import {selectIsPurchasePending} from 'data/billing/billingSlice';
import {purchasePro, refreshEntitlement, restorePro} from 'data/billing/thunks';
import {
  selectIsDarkMode,
  selectIsPro,
  selectShareName,
  settingsChanged,
} from 'data/settings/settingsSlice';
import type {Billing} from 'services/Billing';
import {ServiceError} from 'services/ServiceError';
import {createFakeShareApi} from '../../../dev/standIns/shareApi';
import {createTestStore} from '../../factories/store';

const rejectRequest = () =>
  Promise.reject(new ServiceError('unavailable', 'Store unreachable.'));

async function createStore(billing: Partial<Billing>, isPro = false) {
  const store = await createTestStore({
    billing: billing as Billing,
    shareApi: createFakeShareApi('ok'),
  });
  store.dispatch(settingsChanged({isPro}));
  return store;
}

test.each([
  ['purchased', true],
  ['pending', false],
  ['cancelled', false],
] as const)('a purchase that is %s sets isPro to %s', async (result, isPro) => {
  const store = await createStore({purchasePro: () => Promise.resolve(result)});
  expect(await store.dispatch(purchasePro())).toBe(result);
  expect(selectIsPro(store.getState())).toBe(isPro);
});

test('a refused purchase leaves isPro false', async () => {
  const store = await createStore({purchasePro: rejectRequest});
  expect(await store.dispatch(purchasePro())).toBe('failed');
  expect(selectIsPro(store.getState())).toBe(false);
});

test('a purchase is pending until Pro is unlocked', async () => {
  const store = await createStore({
    purchasePro: () => Promise.resolve('pending'),
    isPro: () => Promise.resolve(true),
  });
  await store.dispatch(purchasePro());
  expect(selectIsPurchasePending(store.getState())).toBe(true);
  await store.dispatch(refreshEntitlement());
  expect(selectIsPurchasePending(store.getState())).toBe(false);
});

test.each([
  ['restored', () => Promise.resolve(true)],
  ['notOwned', () => Promise.resolve(false)],
  ['failed', rejectRequest],
  ['cancelled', () => Promise.reject(new ServiceError('cancelled', 'Closed.'))],
])('a restore can end as %s', async (expected, restore) => {
  const store = await createStore({restore});
  expect(await store.dispatch(restorePro())).toBe(expected);
  expect(selectIsPro(store.getState())).toBe(expected === 'restored');
});

test('Pro is kept while the store is unreachable', async () => {
  const store = await createStore({isPro: rejectRequest}, true);
  await store.dispatch(refreshEntitlement());
  expect(selectIsPro(store.getState())).toBe(true);
});

test('a refund turns off dark mode and the name on shares', async () => {
  const store = await createStore({isPro: () => Promise.resolve(false)}, true);
  store.dispatch(settingsChanged({darkMode: true, shareName: 'Ana'}));
  await store.dispatch(refreshEntitlement());
  expect(selectIsDarkMode(store.getState())).toBe(false);
  expect(selectShareName(store.getState())).toBeNull();
});

test('a query that started before a purchase does not undo it', async () => {
  const query = Promise.withResolvers<boolean>();
  const store = await createStore({
    isPro: () => query.promise,
    purchasePro: () => Promise.resolve('purchased'),
  });
  const refresh = store.dispatch(refreshEntitlement());
  await store.dispatch(purchasePro());
  query.resolve(false);
  await refresh;
  expect(selectIsPro(store.getState())).toBe(true);
});
