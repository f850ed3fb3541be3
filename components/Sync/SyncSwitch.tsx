import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import Lock from 'lucide-react-native/icons/lock';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { SyncControls } from './useSyncControls';

export function SyncSwitch({ controls: { query, toggle } }: { controls: SyncControls }) {
  const navigation = useNavigation();
  const isLocked = query.data?.isLicensed === false;
  const isActive = query.data?.isActive ?? false;

  function getSubtitle(): string {
    if (isLocked) return 'Needs the full version';
    if (toggle.isBusy) return isActive ? 'Turning off…' : 'Connecting to iCloud…';
    if (query.data?.wasCopyReplaced) return 'Stopped: the iCloud copy was deleted or replaced';
    return 'Encrypted, in your own iCloud';
  }

  return (
    <SwitchRow
      icon={isLocked ? Lock : Cloud}
      title="iCloud sync"
      subtitle={getSubtitle()}
      value={isActive}
      isDisabled={query.data === undefined}
      onChange={(isEnabled) => (isLocked ? navigation.navigate('Purchase') : toggle.run(isEnabled))}
    />
  );
}
