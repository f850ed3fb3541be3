import Info from 'lucide-react-native/icons/info';
import { Footnote } from '@/components/ui/Footnote';
import { BackButton, Screen } from '@/components/ui/Screen';
import { useServices } from '@/context/ServicesContext';
import { AppearanceCard } from './AppearanceCard';

export function SettingsScreen() {
  const { appVersion } = useServices().deviceInfo;
  return (
    <Screen title="Settings" leading={<BackButton />}>
      <AppearanceCard />
      <Footnote icon={Info} text={`Duefolio ${appVersion}`} />
    </Screen>
  );
}
