import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTheme } from '@/context/ThemeContext';

export function ThemedNavigationContainer({ children }: { children: ReactNode }) {
  const { colors, isDark } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
