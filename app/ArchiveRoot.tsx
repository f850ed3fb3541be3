import { CaptureSheets } from '@/components/Capture/CaptureSheets';
import { ReminderEffects } from '@/components/Deadlines/ReminderEffects';
import { LockGate } from '@/components/Lock/LockGate';
import { LicenseEffects } from '@/components/Purchase/LicenseEffects';
import { SyncEffects } from '@/components/Sync/SyncEffects';
import { PortalHost } from '@/components/ui/Portal';
import { ToastHost } from '@/components/ui/toasts';
import { useQueryStore } from '@/context/ArchiveContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { createAppearanceStore, type ThemeMode } from '@/store/appearanceStore';
import { RootNavigator } from './RootNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function ArchiveRoot({ initialThemeMode }: { initialThemeMode: ThemeMode }) {
  const { data: themeMode = initialThemeMode } = useQueryStore(createAppearanceStore);
  return (
    <ThemeProvider mode={themeMode}>
      <LockGate>
        <ThemedNavigationContainer>
          <PortalHost>
            <RootNavigator />
            <CaptureSheets />
            <ReminderEffects />
            <LicenseEffects />
            <SyncEffects />
          </PortalHost>
        </ThemedNavigationContainer>
        <ToastHost />
      </LockGate>
    </ThemeProvider>
  );
}
