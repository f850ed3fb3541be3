import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TextSheet } from '@/components/ui/TextSheet';
import { useAction } from '@/components/ui/useAction';
import { useSharedStore } from '@/context/ArchiveContext';
import { createCaptureStore } from '@/store/captureStore';

/** Shows the sheet of the current capture step. */
export function CaptureSheets() {
  const navigation = useNavigation();
  const { step, importFromPicker, chooseSource, cancel } = useSharedStore(createCaptureStore);
  const pick = useAction(async (source: 'files' | 'photos') => {
    const draftId = await importFromPicker(source);
    if (draftId) navigation.navigate('Review', { draftId });
  });

  switch (step.name) {
    case 'idle':
      return null;
    case 'choosingSource':
      return (
        <BottomSheet title="Add a document" onClose={cancel}>
          <DividedList>
            <ListRow
              isFlush
              icon={Images}
              title="Photos"
              subtitle="One or many"
              onPress={() => pick.run('photos')}
            />
            <ListRow
              isFlush
              icon={FolderOpen}
              title="Files"
              subtitle="PDFs and images"
              onPress={() => pick.run('files')}
            />
          </DividedList>
        </BottomSheet>
      );
    case 'reading':
      return (
        <BottomSheet title="Reading on this phone" isDismissible={false} onClose={cancel}>
          <ProgressBar
            fraction={step.pageIndex / step.pageCount}
            label={`Page ${step.pageIndex + 1} of ${step.pageCount}`}
          />
          <Button label="Cancel" variant="secondary" onPress={cancel} />
        </BottomSheet>
      );
    case 'enteringPassword':
      return (
        <TextSheet
          title="This PDF needs a password"
          message="You only need to enter it once."
          label="Password"
          submitLabel="Open"
          error={step.isRetry ? 'That password didn’t open it. Try again.' : null}
          inputProps={{ secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false }}
          onSubmit={step.submitPassword}
          onClose={cancel}
        />
      );
    case 'failed':
      return (
        <BottomSheet title="Nothing was added" message={step.message} onClose={cancel}>
          <Button label="Choose another" onPress={chooseSource} />
          <Button label="Close" variant="secondary" onPress={cancel} />
        </BottomSheet>
      );
  }
}
