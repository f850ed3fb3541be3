import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { Banner } from '@/components/ui/Banner';
import { Footnote } from '@/components/ui/Footnote';
import { useQueryStore, useSharedStore } from '@/context/ArchiveContext';
import { createDocumentSyncStore, createSyncActivityStore } from '@/store/syncStatusStore';

export function DocumentSyncStatus({ documentId }: { documentId: string }) {
  const navigation = useNavigation();
  const { data: syncState } = useQueryStore(createDocumentSyncStore, documentId);
  const { failureMessage } = useSharedStore(createSyncActivityStore);
  if (syncState === 'synced') return <Footnote icon={CloudCheck} text="Synced to iCloud" />;
  if (syncState === 'pending') return <Footnote icon={CloudUpload} text="Waiting to sync" />;
  if (syncState !== 'error') return null;
  return (
    <Banner
      icon={CloudAlert}
      tone="warning"
      message={`Not synced. ${failureMessage ?? 'A file of this document is damaged on this phone.'}`}
      action={{ label: 'Open iCloud sync', onPress: () => navigation.navigate('Sync') }}
    />
  );
}
