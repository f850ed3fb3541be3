import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { showErrorToast } from '@/components/ui/toasts';
import { useQueryStore } from '@/context/ArchiveContext';
import { createAppearanceStore } from '@/store/appearanceStore';

const THEME_OPTIONS = [
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
  { value: 'system', label: 'System', icon: Smartphone },
] as const;

export function AppearanceCard() {
  const { data: themeMode = 'system', setThemeMode } = useQueryStore(createAppearanceStore);
  return (
    <Card isPadded>
      <AppText variant="bodyStrong">Appearance</AppText>
      <SegmentedControl
        options={THEME_OPTIONS}
        value={themeMode}
        onChange={(mode) => setThemeMode(mode).catch(showErrorToast)}
      />
    </Card>
  );
}
