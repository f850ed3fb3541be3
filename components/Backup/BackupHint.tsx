import { useNavigation } from '@react-navigation/native';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import { Banner } from '@/components/ui/Banner';
import { useQueryStore } from '@/context/ArchiveContext';
import { UNCOPIED_DAY_LIMIT } from '@/core/backup/backupStatus';
import { createBackupHintStore } from '@/store/backupStore';

export function BackupHint() {
  const navigation = useNavigation();
  const { data: isOverdue } = useQueryStore(createBackupHintStore);
  if (!isOverdue) return null;
  return (
    <Banner
      icon={HardDriveDownload}
      message={`Some documents have had no copy outside this phone for over ${UNCOPIED_DAY_LIMIT} days.`}
      action={{ label: 'Back up', onPress: () => navigation.navigate('Backup') }}
    />
  );
}
