import { useDecryptedUri } from '@/components/Document/viewer/useDecryptedUri';
import { useViewerSession } from '@/components/Document/viewer/useViewerSession';
import type { DraftPage } from '@/core/capture/draft';

/** Renders `page` at full resolution, and again after a rotation, which replaces its thumbnail. */
export function usePageImage(page: DraftPage) {
  const session = useViewerSession();
  return useDecryptedUri(page.thumbnailPath, (signal) =>
    session.renderPage(page, signal).finally(() => session.deletePlaintextFiles()),
  );
}
