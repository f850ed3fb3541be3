import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { useQueryStore } from '@/context/ArchiveContext';
import { estimateTableByteCount } from '@/core/export/exportSize';
import { ZIP_LIMITS } from '@/core/export/zipParts';
import type { ExportRequest } from '@/models/export';
import { formatByteCount, formatCount } from '@/models/formatters';
import { createAttachmentSizeStore, createExportCountStore } from '@/store/exportPreviewStore';
import { useStartExport } from './useStartExport';

function describeOutput(
  { format, withFiles }: ExportRequest,
  documentCount?: number,
  attachmentByteCount?: number,
) {
  if (documentCount === 0) return 'No documents match this choice';
  const fileByteCount = withFiles ? attachmentByteCount : 0;
  if (documentCount === undefined || fileByteCount === undefined) return 'Working out the size…';
  const byteCount = fileByteCount + estimateTableByteCount(format, documentCount);
  const files = fileByteCount > ZIP_LIMITS.maxByteCount ? 'Several ZIP files' : 'One ZIP file';
  return `${files}, about ${formatByteCount(byteCount)}`;
}

export function ExportFooter({ request }: { request: ExportRequest }) {
  const startExport = useStartExport();
  const countQuery = useQueryStore(createExportCountStore, request.scope);
  const sizeQuery = useQueryStore(createAttachmentSizeStore, request.scope);
  const documentCount = countQuery.data;
  return (
    <>
      {countQuery.hasError || sizeQuery.hasError ? (
        <Footnote icon={CircleAlert} text="Couldn’t work out the size" />
      ) : (
        <Footnote icon={FileArchive} text={describeOutput(request, documentCount, sizeQuery.data)} />
      )}
      <Button
        icon={Share}
        label={documentCount ? `Export ${formatCount(documentCount, 'document')}` : 'Export'}
        isDisabled={documentCount === 0}
        onPress={() => startExport(request)}
      />
    </>
  );
}
