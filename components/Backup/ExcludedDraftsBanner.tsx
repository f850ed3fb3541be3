import { useNavigation } from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import { Banner } from '@/components/ui/Banner';
import { useQueryStore } from '@/context/ArchiveContext';
import { formatCount } from '@/models/formatters';
import { createDraftIdsStore } from '@/store/draftStore';

/** A backup holds no drafts, so they are lost with the phone unless the user saves them first. */
export function ExcludedDraftsBanner() {
  const navigation = useNavigation();
  const { data: draftIds = [] } = useQueryStore(createDraftIdsStore);
  if (draftIds.length === 0) return null;
  return (
    <Banner
      icon={FileClock}
      tone="warning"
      message={`${formatCount(draftIds.length, 'unsaved document')} won’t be in the backup.`}
      action={{ label: 'Review and save', onPress: () => navigation.navigate('ReviewQueue') }}
    />
  );
}
