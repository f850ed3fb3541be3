import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { DividedList } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useSharedStore } from '@/context/ArchiveContext';
import type { PickedFile } from '@/core/ports/filePicker';
import { createCaptureStore } from '@/store/captureStore';

export function PhotoGroupingSheet({ files }: { files: PickedFile[] }) {
  const { importPhotos, cancel } = useSharedStore(createCaptureStore);
  return (
    <BottomSheet title={`Add ${files.length} photos as`} onClose={cancel}>
      <DividedList>
        <ListRow
          isFlush
          icon={FileText}
          title="One document"
          subtitle={`${files.length} pages, in the order you chose`}
          onPress={() => importPhotos(files, 'oneDocument')}
        />
        <ListRow
          isFlush
          icon={Files}
          title="Separate documents"
          subtitle="One for each photo"
          onPress={() => importPhotos(files, 'oneEach')}
        />
      </DividedList>
    </BottomSheet>
  );
}
