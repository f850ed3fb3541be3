import { getSetting } from '@/core/database/settings';
import { BILLING_TIMEOUT_MS } from '@/core/license/billingTimeout';
import { PURCHASE_TOKEN_NAME } from '@/core/license/entitlement';
import { isLicensed, LICENSE_SETTING } from '@/core/license/license';
import { createTestArchive } from '@/test/createTestArchive';
import { FAKE_PURCHASE_TOKEN } from '@/test/FakeBilling';
import { createProductStore, createPurchaseStore } from './licenseStore';

async function createPurchaseContext(outcome = 'success') {
  const { archive, services } = await createTestArchive();
  services.billing.outcome = outcome;
  const store = createPurchaseStore(archive);
  return { ...services, ...store.getState(), archive, database: archive.database, store };
}

/** Returns a licensed archive whose purchase the store does not list. */
async function createUnlistedPurchaseContext() {
  const context = await createPurchaseContext();
  await context.buy();
  context.billing.entitlement = { status: 'notOwned' };
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('buy', () => {
  test('unlocks and sets verifiedAt', async () => {
    const { buy, database, clock } = await createPurchaseContext();

    await buy();

    expect(await getSetting(database, LICENSE_SETTING)).toEqual({
      unlocked: true,
      verifiedAt: clock.getNow().toISOString(),
    });
  });

  test('stores the token in secure storage only', async () => {
    const { buy, database, secureStorage } = await createPurchaseContext();

    await buy();

    expect(await secureStorage.get(PURCHASE_TOKEN_NAME)).toBe(FAKE_PURCHASE_TOKEN);
    expect(JSON.stringify(await database.query('SELECT * FROM settings'))).not.toContain(FAKE_PURCHASE_TOKEN);
  });

  test.each(['cancelled', 'unreachable', 'pending'])('does not unlock after %s', async (outcome) => {
    const { buy, database } = await createPurchaseContext(outcome);

    expect(await buy()).toBe(outcome);
    expect(await isLicensed(database)).toBe(false);
  });

  test('times out without unlocking if the store is slow', async () => {
    const { buy, database } = await createPurchaseContext('slow');

    const outcome = buy();
    await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);

    expect(await outcome).toBe('timeout');
    expect(await isLicensed(database)).toBe(false);
  });

  test('unlocks if the purchase succeeds after the timeout', async () => {
    const { buy, billing, database } = await createPurchaseContext('slow');
    void buy();
    await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);

    billing.releaseRequests();
    await jest.advanceTimersByTimeAsync(0);

    expect(await isLicensed(database)).toBe(true);
  });
});

describe('restore', () => {
  test('unlocks for an account that owns the product', async () => {
    const { restore, billing, database } = await createPurchaseContext();
    billing.completePurchase();

    await restore();

    expect(await isLicensed(database)).toBe(true);
  });

  test('does not unlock for an account without a purchase', async () => {
    const { restore, database } = await createPurchaseContext();

    expect(await restore()).toBe('notOwned');
    expect(await isLicensed(database)).toBe(false);
  });
});

describe('refreshEntitlement', () => {
  test('keeps a purchase pending while the store does not list it', async () => {
    const { buy, refreshEntitlement, store } = await createPurchaseContext('pending');
    await buy();

    await refreshEntitlement();

    expect(store.getState().isPending).toBe(true);
  });

  test('unlocks when a pending purchase completes', async () => {
    const { buy, refreshEntitlement, billing, database, store } = await createPurchaseContext('pending');
    await buy();
    billing.completePurchase();

    await refreshEntitlement();

    expect(await isLicensed(database)).toBe(true);
    expect(store.getState().isPending).toBe(false);
  });

  test('unlocks a paid purchase that could not be stored at first', async () => {
    const { buy, refreshEntitlement, secureStorage, database } = await createPurchaseContext();
    jest.spyOn(secureStorage, 'set').mockRejectedValueOnce(new Error('Keychain unavailable'));
    await expect(buy()).rejects.toThrow('Keychain unavailable');

    await refreshEntitlement();

    expect(await isLicensed(database)).toBe(true);
  });

  test('revokes a refunded purchase and deletes its token', async () => {
    const { refreshEntitlement, database, secureStorage } = await createUnlistedPurchaseContext();

    await refreshEntitlement();

    expect(await isLicensed(database)).toBe(false);
    expect(await secureStorage.get(PURCHASE_TOKEN_NAME)).toBeNull();
  });

  test.each([
    ['the phone is offline', ({ network }) => network.setOnline(false)],
    ['the store is unreachable', ({ billing }) => (billing.outcome = 'unreachable')],
    [
      'the query rejects',
      ({ billing }) => jest.spyOn(billing, 'currentEntitlement').mockRejectedValue(new Error('Disconnected')),
    ],
  ])('keeps the licence if %s', async (_condition, applyCondition) => {
    const context = await createUnlistedPurchaseContext();
    applyCondition(context);

    await context.refreshEntitlement();

    expect(await isLicensed(context.database)).toBe(true);
  });

  test('keeps a licence that was bought during a slow query', async () => {
    const { buy, refreshEntitlement, billing, database } = await createPurchaseContext();
    billing.currentEntitlement = async () => {
      await buy();
      return { status: 'notOwned' };
    };

    await refreshEntitlement();

    expect(await isLicensed(database)).toBe(true);
  });

  test('notifies no subscriber if the licence is unchanged', async () => {
    const { buy, refreshEntitlement, database } = await createPurchaseContext();
    await buy();
    const listener = jest.fn();
    database.subscribe(listener);

    await refreshEntitlement();

    expect(listener).not.toHaveBeenCalled();
  });
});

test('loadProduct times out if the store is slow', async () => {
  const { archive } = await createPurchaseContext('slow');
  const store = createProductStore(archive);

  void store.getState().loadProduct();
  await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);

  expect(store.getState().product).toBe('timeout');
});
