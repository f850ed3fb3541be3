import { showErrorToast } from '@/components/ui/toasts';
import { useSharedStore } from '@/context/ArchiveContext';
import type { ExportRequest } from '@/models/export';
import { createExportStore } from '@/store/exportStore';

export const SHARE_FAILURE_MESSAGE = 'Couldn’t open the share sheet. Please try again.';

/** A failed export becomes a step of the store, so only the share sheet can reject. */
export function useStartExport(): (request: ExportRequest) => void {
  const { startExport } = useSharedStore(createExportStore);
  return (request) => {
    startExport(request).catch((error: unknown) => showErrorToast(error, SHARE_FAILURE_MESSAGE));
  };
}
