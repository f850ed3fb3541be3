import type { Archive } from '@/core/archive/Archive';
import { getSetting, setSetting, type Setting } from '@/core/database/settings';
import { createQueryStore } from './queryStore';

export type ThemeMode = 'light' | 'dark' | 'system';

export const THEME_MODE_SETTING: Setting<ThemeMode> = { key: 'themeMode', defaultValue: 'system' };

export function createAppearanceStore({ database }: Archive) {
  return createQueryStore(() => getSetting(database, THEME_MODE_SETTING), {
    setThemeMode: (mode: ThemeMode) =>
      database.write((transaction) => setSetting(transaction, THEME_MODE_SETTING, mode)),
  });
}
