import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Folder from 'lucide-react-native/icons/folder';
import Globe from 'lucide-react-native/icons/globe';
import Image from 'lucide-react-native/icons/image';
import ScanText from 'lucide-react-native/icons/scan-text';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/context/FormattersContext';
import { toCalendarDate } from '@/models/calendarDate';
import type { Document, DocumentSource } from '@/models/document';
import { formatCount } from '@/models/formatters';

const SOURCES: Record<DocumentSource, { icon: LucideIcon; label: string }> = {
  camera: { icon: Camera, label: 'Scanned' },
  photos: { icon: Image, label: 'From Photos' },
  files: { icon: Folder, label: 'From Files' },
  web: { icon: Globe, label: 'From the web' },
};

/** The link to the recognised text, and when and from where the document was added. */
export function DocumentOrigin({ document }: { document: Document }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const source = SOURCES[document.source];
  const host = document.sourceUrl?.split(/[/?#]/)[2];
  return (
    <ListCard>
      <ListRow
        icon={ScanText}
        title="Recognised text"
        subtitle="Select and copy"
        onPress={() => navigation.navigate('DocumentText', { documentId: document.id })}
      />
      <ListRow
        icon={source.icon}
        title={`Added ${formatDate(toCalendarDate(new Date(document.createdAt)), 'medium')}`}
        subtitle={`${host ? `From ${host}` : source.label} · ${formatCount(document.pageCount, 'page')}`}
      />
    </ListCard>
  );
}
