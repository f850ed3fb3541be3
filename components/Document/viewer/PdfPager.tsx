import { useServices } from '@/context/ServicesContext';
import type { ViewerSession } from '@/core/documents/ViewerSession';
import type { PdfViewProps } from '@/core/ports/pdfViewer';
import type { PageContent } from '@/models/page';
import { PageStatus } from './PageStatus';
import { useDecryptedUri } from './useDecryptedUri';

export interface PagerProps extends Pick<PdfViewProps, 'ref' | 'initialPageIndex' | 'onPageChange'> {
  session: ViewerSession;
}

/** Shows every page of the file in the native viewer, so it suits only an unedited PDF. */
export function PdfPager({ session, pdf, ...viewProps }: PagerProps & { pdf: PageContent }) {
  const { PdfView } = useServices().pdfViewer;
  const { uri, error, setError, retry } = useDecryptedUri(pdf.filePath, () =>
    session.getPdfUri(pdf.filePath),
  );
  if (uri === undefined) return <PageStatus error={error} onRetry={retry} />;
  return <PdfView {...viewProps} uri={uri} password={pdf.pdfPassword} onError={setError} />;
}
