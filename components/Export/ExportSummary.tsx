import FileArchive from 'lucide-react-native/icons/file-archive';
import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Banner } from '@/components/ui/Banner';
import { DividedList } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/context/ThemeContext';
import type { ExportResult } from '@/core/export/exportDocuments';
import { formatByteCount, formatCount } from '@/models/formatters';
import { getToneColors } from '@/styles/colors';

export function ExportSummary({ result }: { result: ExportResult }) {
  const { colors } = useTheme();
  const { documentCount, zipCount, byteCount, damagedDocuments } = result;
  return (
    <>
      <ListRow
        isFlush
        leading={<IconBox icon={FileArchive} size={48} {...getToneColors(colors, 'accent')} />}
        title={formatCount(documentCount, 'document')}
        subtitle={`${formatCount(zipCount, 'ZIP file')} · ${formatByteCount(byteCount)}`}
      />
      {damagedDocuments.length > 0 && (
        <>
          <Banner
            icon={TriangleAlert}
            tone="warning"
            message="The pages below are damaged and were left out. Their documents are still in the table."
          />
          <DividedList>
            {damagedDocuments.map(({ id, title, pageNumbers }) => (
              <ListRow
                key={id}
                isFlush
                leading={<IconBox icon={FileX} foreground={colors.warning} />}
                title={title}
                subtitle={`${pageNumbers.length === 1 ? 'Page' : 'Pages'} ${pageNumbers.join(', ')}`}
              />
            ))}
          </DividedList>
        </>
      )}
    </>
  );
}
