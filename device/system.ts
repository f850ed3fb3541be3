import Constants from 'expo-constants';
import * as ExpoHaptics from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState as NativeAppState, Linking, Platform } from 'react-native';
import type {
  AppLifecycle,
  AppState,
  DeviceInfo,
  Haptics,
  Network,
  SystemSettings,
} from '@/core/ports/system';

export function getDeviceInfo(): DeviceInfo {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: Constants.expoConfig?.version ?? '',
    locale: locale.languageTag,
    currency: locale.currencyCode ?? 'EUR',
    // expo-localization numbers Sunday as 1.
    firstWeekday: (calendar.firstWeekday ?? 2) - 1,
  };
}

function toAppState(nativeState: string): AppState {
  return nativeState === 'active' || nativeState === 'background' ? nativeState : 'inactive';
}

export const appLifecycle: AppLifecycle = {
  getState: () => toAppState(NativeAppState.currentState),
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (state) => listener(toAppState(state)));
    return () => subscription.remove();
  },
};

export const systemSettings: SystemSettings = { open: () => Linking.openSettings() };

export const haptics: Haptics = {
  playImpact: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  playSelection: () => void ExpoHaptics.selectionAsync(),
  playSuccess: () => void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};

export const network: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected === true,
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected === true));
    return () => subscription.remove();
  },
};
