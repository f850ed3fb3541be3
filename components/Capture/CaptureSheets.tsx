import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useSharedStore } from '@/context/ArchiveContext';
import { formatByteCount } from '@/models/formatters';
import { createCaptureStore } from '@/store/captureStore';
import { createPasswordPromptStore } from '@/store/passwordPromptStore';
import { PasswordSheet } from './PasswordSheet';
import { PhotoGroupingSheet } from './PhotoGroupingSheet';
import { CameraDeniedSheet, SourceSheet } from './SourceSheet';
import { useCaptureNavigation, useIncomingShares } from './useCaptureEffects';
import { WebAddressSheet } from './WebAddressSheet';

function StepSheet({ isPromptOpen }: { isPromptOpen: boolean }) {
  const { step, targetDraftId, choosePageSource, enterAddress, cancel } = useSharedStore(createCaptureStore);
  const cancelButton = <Button label="Cancel" variant="secondary" onPress={cancel} />;
  const closeButton = <Button label="Close" variant="secondary" onPress={cancel} />;

  switch (step.name) {
    case 'idle':
      return null;
    case 'choosingSource':
      return <SourceSheet />;
    case 'cameraDenied':
      return <CameraDeniedSheet />;
    case 'groupingPhotos':
      return <PhotoGroupingSheet files={step.files} />;
    case 'enteringAddress':
      return <WebAddressSheet initialAddress={step.address} />;
    case 'downloading':
      return (
        <BottomSheet title="Downloading" isDismissible={false} onClose={cancel}>
          <ProgressBar
            fraction={step.totalByteCount ? step.byteCount / step.totalByteCount : 0}
            label={step.byteCount === 0 ? 'Connecting' : `${formatByteCount(step.byteCount)} received`}
          />
          {cancelButton}
        </BottomSheet>
      );
    case 'downloadFailed':
      return (
        <BottomSheet title="Couldn’t download" message={step.message} onClose={cancel}>
          <Button label="Try again" onPress={() => enterAddress(step.address)} />
          {closeButton}
        </BottomSheet>
      );
    case 'reading':
      return isPromptOpen ? null : (
        <BottomSheet title="Reading on this phone" isDismissible={false} onClose={cancel}>
          <ProgressBar
            fraction={step.pageIndex / step.pageCount}
            label={`Page ${step.pageIndex + 1} of ${step.pageCount}`}
          />
          {cancelButton}
        </BottomSheet>
      );
    case 'failed':
      return (
        <BottomSheet title="Nothing was added" message={step.message} onClose={cancel}>
          <Button label="Choose another" onPress={() => choosePageSource(targetDraftId)} />
          {closeButton}
        </BottomSheet>
      );
  }
}

/** Shows the sheet of the current capture step, opens the screen that follows it, and receives shared files. */
export function CaptureSheets() {
  const { prompt } = useSharedStore(createPasswordPromptStore);
  useCaptureNavigation();
  useIncomingShares();
  return (
    <>
      <StepSheet isPromptOpen={prompt !== null} />
      {prompt && <PasswordSheet key={prompt.fileName} prompt={prompt} />}
    </>
  );
}
