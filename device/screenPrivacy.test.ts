import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createScreenPrivacy } from './screenPrivacy';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('blurs the app switcher and allows screenshots on iOS', async () => {
  Platform.OS = 'ios';

  await createScreenPrivacy().protectWindow();

  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
  expect(preventScreenCaptureAsync).not.toHaveBeenCalled();
});

test('sets the secure flag with a new key for each Android window', async () => {
  Platform.OS = 'android';
  const screenPrivacy = createScreenPrivacy();

  await screenPrivacy.protectWindow();
  await screenPrivacy.protectWindow();

  expect(new Set(preventScreenCaptureAsync.mock.calls.flat()).size).toBe(2);
});
