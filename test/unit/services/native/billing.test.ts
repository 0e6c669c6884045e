import {setImmediate as flushPromises} from 'node:timers/promises';
import {billing} from 'services/native/billing';
import {proProductId} from '../../../../app.json';
import {NativeBilling} from '../../../../modules/specs/NativeBilling';

jest.mock('../../../../modules/specs/NativeBilling', () => ({
  NativeBilling: {
    isProductOwned: jest.fn(),
    syncPurchases: jest.fn(),
    onPurchasesChanged: jest.fn(),
  },
}));

const store = jest.mocked(NativeBilling);

async function emitPurchasesChanged() {
  await store.onPurchasesChanged.mock.lastCall?.[0]();
  await flushPromises();
}

beforeEach(() => jest.resetAllMocks());

test('restoring reports ownership as it is after synchronizing', async () => {
  const ownedProductIds: string[] = [];
  store.isProductOwned.mockImplementation(id =>
    Promise.resolve(ownedProductIds.includes(id)),
  );
  store.syncPurchases.mockImplementation(async () => {
    await flushPromises();
    ownedProductIds.push(proProductId);
  });
  await expect(billing.restore()).resolves.toBe(true);
});

test('a dismissed sign-in rejects instead of reporting no purchase', async () => {
  store.syncPurchases.mockRejectedValue({code: 'cancelled'});
  await expect(billing.restore()).rejects.toMatchObject({
    name: 'ServiceError',
    code: 'cancelled',
  });
});

test('a refund is reported to subscribers', async () => {
  const listener = jest.fn();
  store.isProductOwned.mockResolvedValue(false);
  billing.subscribe(listener);
  await emitPurchasesChanged();
  expect(listener.mock.calls).toEqual([[false]]);
});

test('an unreachable store is not reported as a refund', async () => {
  const listener = jest.fn();
  store.isProductOwned.mockRejectedValue({code: 'unavailable'});
  billing.subscribe(listener);
  await emitPurchasesChanged();
  expect(listener).not.toHaveBeenCalled();
});
