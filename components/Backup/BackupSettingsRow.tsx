import { useNavigation } from '@react-navigation/native';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import { ListRow } from '@/components/ui/ListRow';
import { useQueryStore } from '@/context/ArchiveContext';
import { createBackupStatusStore } from '@/store/backupStore';
import { useLastBackupLabel } from './useLastBackupLabel';

export function BackupSettingsRow() {
  const navigation = useNavigation();
  const { data } = useQueryStore(createBackupStatusStore);
  return (
    <ListRow
      icon={HardDriveDownload}
      title="Back up to a file"
      subtitle={useLastBackupLabel(data?.lastBackupDate)}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
