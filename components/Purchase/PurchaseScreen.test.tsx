import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { BILLING_TIMEOUT_MS } from '@/core/license/billingTimeout';
import { returnFromBackground } from '@/test/appState';
import { createTestServices } from '@/test/createTestArchive';
import { pressControl, renderApp } from '@/test/renderApp';

async function openPurchase(billingState = {}) {
  const services = createTestServices();
  Object.assign(services.billing, billingState);
  await renderApp(services);
  await pressControl('Settings');
  await pressControl('Remove the limit');
  await screen.findByText('Unlimited documents');
  return services;
}

test('buys at the localised price and returns to Settings', async () => {
  await openPurchase({ displayPrice: '17,99 €' });

  await pressControl('Buy for 17,99 €');

  expect(await screen.findByText('0 documents, and no limit')).toBeOnTheScreen();
});

test('restores a purchase from another phone', async () => {
  const { billing } = await openPurchase();
  billing.completePurchase();

  await pressControl('Restore purchase');

  expect(await screen.findByText('0 documents, and no limit')).toBeOnTheScreen();
});

test.each([
  ['cancelled', /nothing was charged/],
  ['unreachable', /Couldn’t reach the store/],
])('offers a retry after a purchase that is %s', async (outcome, expectedMessage) => {
  const { billing } = await openPurchase();
  await screen.findByRole('button', { name: /^Buy/ });
  billing.outcome = outcome;

  await pressControl(/^Buy/);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Buy/ })).toBeEnabled();
});

test('offers a retry after a slow purchase', async () => {
  const { billing } = await openPurchase();
  await screen.findByRole('button', { name: /^Buy/ });
  billing.outcome = 'slow';
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

  await pressControl(/^Buy/);
  const [handleTimeout] = setTimeoutSpy.mock.calls.find(([, delayMs]) => delayMs === BILLING_TIMEOUT_MS);
  setTimeoutSpy.mockRestore();
  await act(async () => handleTimeout());

  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Buy/ })).toBeEnabled();
  await act(async () => billing.releaseRequests());
});

test('loads the price on a retry after an unreachable store', async () => {
  const { billing } = await openPurchase({ outcome: 'unreachable' });
  await screen.findByText(/Couldn’t reach the store/);

  billing.outcome = 'success';
  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: 'Buy for £14.99' })).toBeOnTheScreen();
});

test.each([
  ['while the app is open', () => undefined],
  ['in the background', (services) => returnFromBackground(services, 0)],
])('unlocks when a pending purchase completes %s', async (_condition, changeAppState) => {
  const services = await openPurchase({ outcome: 'pending' });
  await pressControl(/^Buy/);
  await screen.findByText(/waiting for payment or approval/);

  services.billing.completePurchase();
  await act(async () => changeAppState(services));

  expect(await screen.findByText('0 documents, and no limit')).toBeOnTheScreen();
});

test('promises sync on iOS only', async () => {
  await openPurchase();

  expect(screen.queryAllByText(/sync/i)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});
