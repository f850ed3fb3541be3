import Lock from 'lucide-react-native/icons/lock';
import { ShelfIllustration } from '@/components/Library/ShelfIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { useSharedStore } from '@/context/ArchiveContext';
import { createCaptureStore } from '@/store/captureStore';

export function HomeEmptyState() {
  const { chooseSource } = useSharedStore(createCaptureStore);
  return (
    <>
      <EmptyState
        illustration={<ShelfIllustration />}
        title="No documents yet — scan or import your first one."
        message="Duefolio reads it, files it and reminds you before it is due."
      >
        <Button label="Import a file or photo" onPress={chooseSource} />
      </EmptyState>
      <Footnote icon={Lock} text="No account. Your papers stay on this phone." />
    </>
  );
}
