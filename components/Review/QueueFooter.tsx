import { useState } from 'react';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { showSuccessToast } from '@/components/ui/toasts';
import { formatCount } from '@/models/formatters';
import type { QueueItem } from '@/store/reviewQueueStore';
import { useSaveAction } from './useSaveAction';

interface QueueFooterProps {
  items: QueueItem[];
  onOpen(draftId: string): void;
  onSave(draftIds: string[], signal: AbortSignal, onSaved: () => void): Promise<void>;
}

/** Saves the confident drafts. If there are none, it opens the next draft, leaving duplicates for last. */
export function QueueFooter({ items, onOpen, onSave }: QueueFooterProps) {
  const draftIds = items.filter(({ status }) => status === 'confident').map(({ summary }) => summary.id);
  const nextItem = items.find(({ status }) => status !== 'duplicate') ?? items[0];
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
      {draftIds.length > 0 ? (
        <Button label={`Save all that are sure (${draftIds.length})`} onPress={save.run} />
      ) : (
        nextItem && <Button label="Check the next one" onPress={() => onOpen(nextItem.summary.id)} />
      )}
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
