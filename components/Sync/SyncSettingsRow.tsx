import { useNavigation } from '@react-navigation/native';
import { DividedList } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import type { SyncSummary } from '@/core/sync/syncState';
import { getToneColors } from '@/styles/colors';
import { SyncSwitch } from './SyncSwitch';
import { useSyncControls } from './useSyncControls';
import { useSyncStatus } from './useSyncStatus';

function StatusRow({ summary }: { summary: SyncSummary }) {
  const navigation = useNavigation();
  const { icon, tone, title, message } = useSyncStatus(summary);
  const toneColors = getToneColors(useTheme().colors, tone);
  return (
    <ListRow
      leading={<IconBox icon={icon} {...toneColors} />}
      title={title}
      subtitle={message}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}

function SyncRows() {
  const controls = useSyncControls();
  const summary = controls.query.data;
  return (
    <>
      <DividedList>
        <SyncSwitch controls={controls} />
        {summary?.isActive && <StatusRow summary={summary} />}
      </DividedList>
      {controls.sheet}
    </>
  );
}

/** Android has no iCloud, so it renders nothing there. */
export function SyncSettingsRow() {
  return useServices().deviceInfo.platform === 'ios' ? <SyncRows /> : null;
}
