import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import { useEffect } from 'react';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAction } from '@/components/ui/useAction';
import { useSharedStore } from '@/context/ArchiveContext';
import type { ExportProgress } from '@/core/export/exportDocuments';
import { formatByteCount } from '@/models/formatters';
import { createExportStore } from '@/store/exportStore';
import { ExportSummary } from './ExportSummary';
import { SHARE_FAILURE_MESSAGE, useStartExport } from './useStartExport';

/** The part of the progress bar that the preparing phase fills. */
const PREPARING_FRACTION = 0.15;

function describeProgress(progress: ExportProgress | null): { fraction: number; label: string } {
  if (!progress) return { fraction: 0, label: 'Getting ready' };
  const { phase, completed, total } = progress;
  return phase === 'preparing'
    ? {
        fraction: (completed / total) * PREPARING_FRACTION,
        label: `Checking document ${completed + 1} of ${total}`,
      }
    : {
        fraction: PREPARING_FRACTION + (completed / total) * (1 - PREPARING_FRACTION),
        label: `${formatByteCount(completed)} of ${formatByteCount(total)}`,
      };
}

/** Shows the sheet of the current export step. Leaving the screen cancels the export. */
export function ExportSheets() {
  const { step, shareResult, closeExport } = useSharedStore(createExportStore);
  const startExport = useStartExport();
  const share = useAction(shareResult, SHARE_FAILURE_MESSAGE);
  const choose = useAction(
    (chooseDirectory: () => Promise<void>) => chooseDirectory(),
    'Couldn’t open that folder. Choose another one.',
  );
  useEffect(() => closeExport, [closeExport]);

  switch (step.name) {
    case 'idle':
      return null;
    case 'running':
      return (
        <BottomSheet
          title="Exporting"
          message="Keep Duefolio open until it finishes."
          isDismissible={false}
          onClose={closeExport}
        >
          <ProgressBar {...describeProgress(step.progress)} />
          <Button label="Cancel" variant="secondary" onPress={closeExport} />
        </BottomSheet>
      );
    case 'choosingDirectory':
      return (
        <BottomSheet
          title="Choose where to save"
          message={`This export is too large for one file. It will be saved as ${step.zipCount} ZIP files, each with its own table.`}
          isDismissible={false}
          onClose={closeExport}
        >
          <Button
            label="Choose a folder"
            icon={FolderOpen}
            onPress={() => choose.run(step.chooseDirectory)}
          />
          <Button label="Cancel" variant="secondary" onPress={closeExport} />
        </BottomSheet>
      );
    case 'done':
      return (
        <BottomSheet
          title={step.result.zipUri ? 'Your export is ready' : 'Your export is saved'}
          onClose={closeExport}
        >
          <ExportSummary result={step.result} />
          {step.result.zipUri && (
            <Button label="Share" icon={Share} isBusy={share.isBusy} onPress={share.run} />
          )}
          <Button label="Done" variant="secondary" onPress={closeExport} />
        </BottomSheet>
      );
    case 'failed':
      return (
        <BottomSheet title="Couldn’t export" message={step.message} onClose={closeExport}>
          <Button label="Try again" onPress={() => startExport(step.request)} />
          <Button label="Close" variant="secondary" onPress={closeExport} />
        </BottomSheet>
      );
  }
}
