import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { MissingKeyScreen } from '@/components/Recovery/MissingKeyScreen';
import { FailureScreen } from '@/components/ui/FailureScreen';
import { PortalHost } from '@/components/ui/Portal';
import { ToastHost } from '@/components/ui/toasts';
import { ArchiveContext } from '@/context/ArchiveContext';
import { useServices } from '@/context/ServicesContext';
import { SessionContext } from '@/context/SessionContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { createSessionStore } from '@/store/sessionStore';
import { ArchiveRoot } from './ArchiveRoot';
import { ErrorBoundary } from './ErrorBoundary';

void SplashScreen.preventAutoHideAsync();

/** Opens the archive behind the splash screen, then shows the app or the reason why it did not open. */
export function SessionRoot({ canRender }: { canRender: boolean }) {
  const services = useServices();
  const [store] = useState(() => createSessionStore(services));
  const state = useStore(store);
  const { session, open, close } = state;
  const isVisible = canRender && session.status !== 'opening';

  useEffect(() => {
    void open();
    return () => void close();
  }, [open, close]);
  useEffect(() => {
    if (isVisible) SplashScreen.hide();
  }, [isVisible]);

  if (!isVisible) return null;
  return (
    <SessionContext value={state}>
      <ErrorBoundary>
        {session.status === 'ready' ? (
          <ArchiveContext key={session.id} value={session.archive}>
            <ArchiveRoot initialThemeMode={session.initialThemeMode} />
          </ArchiveContext>
        ) : (
          <ThemeProvider mode="system">
            <PortalHost>
              {session.status === 'failed' ? (
                <FailureScreen
                  title="Couldn’t open your documents"
                  message={session.message}
                  onRetry={open}
                />
              ) : (
                <MissingKeyScreen />
              )}
            </PortalHost>
            <ToastHost />
          </ThemeProvider>
        )}
      </ErrorBoundary>
    </SessionContext>
  );
}
