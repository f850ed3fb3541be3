import { useState } from 'react';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { showSuccessToast } from '@/components/ui/toasts';
import { formatCount } from '@/models/formatters';
import { useSaveAction } from './useSaveAction';

interface SaveConfidentButtonProps {
  draftIds: string[];
  onSave(draftIds: string[], signal: AbortSignal, onSaved: () => void): Promise<void>;
}

export function SaveConfidentButton({ draftIds, onSave }: SaveConfidentButtonProps) {
  const [run, setRun] = useState<{ draftCount: number; cancel(): void } | null>(null);
  const [savedCount, setSavedCount] = useState(0);
  const save = useSaveAction(async () => {
    const abortController = new AbortController();
    const progress = { savedCount: 0 };
    setSavedCount(0);
    setRun({ draftCount: draftIds.length, cancel: () => abortController.abort() });
    await onSave(draftIds, abortController.signal, () => setSavedCount(++progress.savedCount)).finally(() =>
      setRun(null),
    );
    showSuccessToast(`Saved ${formatCount(progress.savedCount, 'document')}`);
  }, 'Couldn’t save them all. The rest are still here.');

  return (
    <>
      <Button
        label={`Save all that are sure (${draftIds.length})`}
        isDisabled={draftIds.length === 0}
        onPress={save.run}
      />
      {run && (
        <BottomSheet title="Saving" isDismissible={false} onClose={run.cancel}>
          <ProgressBar
            fraction={savedCount / run.draftCount}
            label={`${savedCount} of ${run.draftCount} saved`}
          />
          <Button label="Cancel" variant="secondary" onPress={run.cancel} />
        </BottomSheet>
      )}
    </>
  );
}
