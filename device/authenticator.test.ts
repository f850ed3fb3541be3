import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { createAuthenticator } from './authenticator';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1 },
}));

beforeEach(() => {
  jest.resetAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(1);
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'not_enrolled' }, 'failed'],
])('maps %j to %s on a phone with a passcode', async (libraryResult, expectedResult) => {
  authenticateAsync.mockResolvedValue(libraryResult);

  expect(await createAuthenticator().authenticate('Unlock')).toBe(expectedResult);
});

test('leaves the passcode fallback enabled', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await createAuthenticator().authenticate('Unlock');

  expect(authenticateAsync.mock.lastCall[0].disableDeviceFallback).toBeUndefined();
});

test('returns noScreenLock without a prompt on a phone without a passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(0);

  expect(await createAuthenticator().authenticate('Unlock')).toBe('noScreenLock');
  expect(authenticateAsync).not.toHaveBeenCalled();
});
