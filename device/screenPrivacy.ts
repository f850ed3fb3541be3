import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenPrivacy } from '@/core/ports/screenPrivacy';

const MAX_BLUR_INTENSITY = 1;

export function createScreenPrivacy(): ScreenPrivacy {
  let callCount = 0;
  return {
    protectWindow() {
      if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
      // The library ignores a repeated key, but a recreated activity needs FLAG_SECURE again.
      return preventScreenCaptureAsync(`window-${++callCount}`);
    },
  };
}
