import { CaptureSheets } from '@/components/Capture/CaptureSheets';
import { ReminderEffects } from '@/components/Deadlines/ReminderEffects';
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
      <ThemedNavigationContainer>
        <PortalHost>
          <RootNavigator />
          <CaptureSheets />
          <ReminderEffects />
        </PortalHost>
      </ThemedNavigationContainer>
      <ToastHost />
    </ThemeProvider>
  );
}
