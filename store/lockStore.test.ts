import { yieldToEventLoop } from '@/core/async';
import { getSetting } from '@/core/database/settings';
import { LOCK_SETTING, LOCK_TIMEOUT_MS } from '@/core/lock/lockSetting';
import { enableLock } from '@/dev/scenarios/lock';
import { advanceClock, returnFromBackground } from '@/test/appState';
import { createTestArchive, createTestServices } from '@/test/createTestArchive';
import { createLockStore } from './lockStore';

async function launchStore({ isEnabled = true, result = 'success', appState = 'active' } = {}) {
  const services = createTestServices();
  if (isEnabled) await enableLock(services);
  services.authenticator.result = result;
  services.appLifecycle.setState(appState);
  const { archive } = await createTestArchive(services);
  const store = createLockStore(archive);
  await store.getState().loadSetting();
  const unsubscribe = store.getState().observeAppState();
  await yieldToEventLoop();
  return { ...services, services, archive, store, unsubscribe };
}

/** Returns an unlocked store whose further prompts stay open. */
async function launchUnlockedStore() {
  const context = await launchStore();
  context.authenticator.result = 'manual';
  return context;
}

describe('at launch', () => {
  test('unlocks after a successful automatic prompt', async () => {
    const { store, authenticator } = await launchStore();

    expect(authenticator.promptCount).toBe(1);
    expect(store.getState().isLocked).toBe(false);
  });

  test.each(['cancelled', 'failed', 'noScreenLock', 'manual'])('stays locked after %s', async (result) => {
    const { store } = await launchStore({ result });

    expect(store.getState()).toMatchObject({ isLocked: true, hasBeenUnlocked: false });
  });

  test('stays locked if the authenticator rejects', async () => {
    const { store, authenticator } = await launchStore({ result: 'cancelled' });
    authenticator.authenticate = () => Promise.reject(new Error('Missing activity'));

    await store.getState().unlock();

    expect(store.getState()).toMatchObject({ isLocked: true, lastResult: 'failed' });
  });

  test('delays the prompt until the app is active', async () => {
    const { authenticator, appLifecycle } = await launchStore({ appState: 'inactive' });
    expect(authenticator.promptCount).toBe(0);

    appLifecycle.setState('active');

    expect(authenticator.promptCount).toBe(1);
  });

  test('does not prompt with the lock off', async () => {
    const { store, authenticator } = await launchStore({ isEnabled: false });

    expect(authenticator.promptCount).toBe(0);
    expect(store.getState().isLocked).toBe(false);
  });
});

describe('the background timeout', () => {
  test.each([
    [LOCK_TIMEOUT_MS - 1, false],
    [LOCK_TIMEOUT_MS, true],
  ])('after %i ms isLocked is %s', async (durationMs, isLocked) => {
    const { store, services } = await launchUnlockedStore();

    returnFromBackground(services, durationMs);

    expect(store.getState().isLocked).toBe(isLocked);
  });

  test('does not apply with the lock off', async () => {
    const { store, services } = await launchStore({ isEnabled: false, result: 'manual' });

    returnFromBackground(services, LOCK_TIMEOUT_MS);

    expect(store.getState().isLocked).toBe(false);
  });

  test('does not add up separate absences', async () => {
    const { store, services } = await launchUnlockedStore();

    returnFromBackground(services, LOCK_TIMEOUT_MS - 1);
    returnFromBackground(services, LOCK_TIMEOUT_MS - 1);

    expect(store.getState().isLocked).toBe(false);
  });

  test('does not count inactive time', async () => {
    const { store, services, appLifecycle } = await launchUnlockedStore();

    appLifecycle.setState('inactive');
    advanceClock(services, LOCK_TIMEOUT_MS);
    appLifecycle.setState('active');

    expect(store.getState().isLocked).toBe(false);
  });

  test('elapses although the wall clock is set back', async () => {
    const { store, services, appLifecycle, clock } = await launchUnlockedStore();
    const departureTime = clock.getNow();

    appLifecycle.setState('background');
    advanceClock(services, LOCK_TIMEOUT_MS);
    clock.setNow(departureTime);
    appLifecycle.setState('active');

    expect(store.getState().isLocked).toBe(true);
  });

  test('passes through no state that is both active and unlocked', async () => {
    const { store, services } = await launchUnlockedStore();
    const states = [];
    store.subscribe((state) => states.push(state));

    returnFromBackground(services, LOCK_TIMEOUT_MS);

    expect(states.filter(({ isAppActive, isLocked }) => isAppActive && !isLocked)).toEqual([]);
  });

  test('locks when the app state is no longer observed', async () => {
    const { store, unsubscribe } = await launchUnlockedStore();

    unsubscribe();

    expect(store.getState().isLocked).toBe(true);
  });
});

describe('the state changes of a prompt', () => {
  test.each([
    ['inactive', 'success'],
    ['inactive', 'cancelled'],
    ['background', 'success'],
    ['background', 'cancelled'],
  ])('%s during a prompt that ends with %s causes no second prompt', async (appState, result) => {
    const { store, authenticator, appLifecycle } = await launchStore({ result: 'manual' });

    appLifecycle.setState(appState);
    authenticator.closePrompt(result);
    await yieldToEventLoop();
    appLifecycle.setState('active');

    expect(authenticator.promptCount).toBe(1);
    expect(store.getState().isLocked).toBe(result !== 'success');
  });

  test('a slow passcode entry that succeeds before the app is active unlocks', async () => {
    const { store, services, authenticator, appLifecycle } = await launchStore({ result: 'manual' });

    appLifecycle.setState('background');
    advanceClock(services, LOCK_TIMEOUT_MS);
    authenticator.closePrompt('success');
    await yieldToEventLoop();
    appLifecycle.setState('active');

    expect(store.getState().isLocked).toBe(false);
  });

  test('a slow passcode entry that succeeds after the app is active unlocks', async () => {
    const { store, services, authenticator } = await launchStore({ result: 'manual' });

    returnFromBackground(services, LOCK_TIMEOUT_MS);
    authenticator.closePrompt('success');
    await yieldToEventLoop();

    expect(authenticator.promptCount).toBe(1);
    expect(store.getState().isLocked).toBe(false);
  });

  test('an abandoned prompt does not suspend the timeout', async () => {
    const { store, services, authenticator } = await launchUnlockedStore();
    const change = store.getState().setEnabled(false);

    returnFromBackground(services, LOCK_TIMEOUT_MS);
    authenticator.closePrompt('cancelled');
    await change;

    expect(store.getState()).toMatchObject({ isLocked: true, isEnabled: true });
  });
});

describe('changing the setting', () => {
  test.each([true, false])('stores %s after authentication', async (isEnabled) => {
    const { store, archive } = await launchStore({ isEnabled: !isEnabled });

    await store.getState().setEnabled(isEnabled);

    expect(await getSetting(archive.database, LOCK_SETTING)).toBe(isEnabled);
  });

  test.each([true, false])('does not store %s after a cancelled prompt', async (isEnabled) => {
    const { store, archive, authenticator } = await launchStore({ isEnabled: !isEnabled });
    authenticator.result = 'cancelled';

    await store.getState().setEnabled(isEnabled);

    expect(await getSetting(archive.database, LOCK_SETTING)).toBe(!isEnabled);
  });

  test('keeps the lock on after a failed prompt', async () => {
    const { store, authenticator } = await launchStore();
    authenticator.result = 'failed';

    await expect(store.getState().setEnabled(false)).rejects.toThrow('failed');
    expect(store.getState().isEnabled).toBe(true);
  });
});

describe('without a screen lock', () => {
  test('the lock cannot be turned on', async () => {
    const { store } = await launchStore({ isEnabled: false, result: 'noScreenLock' });

    await expect(store.getState().setEnabled(true)).rejects.toMatchObject({
      userMessage: expect.stringContaining('Set a passcode'),
    });
  });

  test('the lock can be turned off', async () => {
    const { store, authenticator } = await launchStore();
    authenticator.result = 'noScreenLock';

    await store.getState().setEnabled(false);

    expect(store.getState().isEnabled).toBe(false);
  });

  test('the bypass ends once the phone has a screen lock again', async () => {
    const { store, authenticator } = await launchStore({ result: 'noScreenLock' });
    authenticator.result = 'cancelled';

    await store.getState().unlockWithoutScreenLock();

    expect(store.getState().isLocked).toBe(true);
  });
});
