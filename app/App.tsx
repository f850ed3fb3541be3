import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { FormattersContext } from '@/context/FormattersContext';
import { ServicesContext } from '@/context/ServicesContext';
import { TodayProvider } from '@/context/TodayContext';
import type { Services } from '@/core/ports/services';
import { createFormatters } from '@/models/formatters';
import { FONT_ASSETS } from '@/styles/typography';
import { SessionRoot } from './SessionRoot';

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const formatters = useMemo(() => createFormatters(services.deviceInfo.locale), [services]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <ServicesContext value={services}>
          <FormattersContext value={formatters}>
            <TodayProvider>
              <SessionRoot canRender={areFontsLoaded || fontError !== null} />
            </TodayProvider>
          </FormattersContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
