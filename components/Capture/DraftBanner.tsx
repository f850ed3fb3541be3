import { useNavigation } from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import { Banner } from '@/components/ui/Banner';
import { useQueryStore, useSharedStore } from '@/context/ArchiveContext';
import { formatCount } from '@/models/formatters';
import { createBatchImportStore } from '@/store/batchImportStore';
import { createDraftIdsStore } from '@/store/draftStore';

/** Offers to resume unsaved captures and a running batch. */
export function DraftBanner() {
  const navigation = useNavigation();
  const { data: draftIds = [] } = useQueryStore(createDraftIdsStore);
  const { progress, failures } = useSharedStore(createBatchImportStore);
  const [firstDraftId] = draftIds;
  const openQueue = () => navigation.navigate('ReviewQueue');

  if (progress) {
    const message = `Reading file ${progress.finishedCount + 1} of ${progress.fileCount}.`;
    return (
      <Banner
        icon={FileClock}
        tone="accent"
        message={message}
        action={{ label: 'Review', onPress: openQueue }}
      />
    );
  }
  if (failures.length > 0) {
    const message = `${formatCount(failures.length, 'file')} couldn’t be added.`;
    return (
      <Banner
        icon={FileClock}
        tone="warning"
        message={message}
        action={{ label: 'Review', onPress: openQueue }}
      />
    );
  }
  if (firstDraftId === undefined) return null;
  return (
    <Banner
      icon={FileClock}
      tone="accent"
      message={`You have ${formatCount(draftIds.length, 'unsaved document')}.`}
      action={{
        label: 'Resume',
        onPress:
          draftIds.length > 1 ? openQueue : () => navigation.navigate('Review', { draftId: firstDraftId }),
      }}
    />
  );
}
