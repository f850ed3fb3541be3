import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import File from 'lucide-react-native/icons/file';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Receipt from 'lucide-react-native/icons/receipt';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Shield from 'lucide-react-native/icons/shield';
import Wrench from 'lucide-react-native/icons/wrench';
import type { DocumentType } from '@/models/document';

export const DOCUMENT_TYPE_ICONS: Record<DocumentType, LucideIcon> = {
  invoice: ReceiptText,
  receipt: Receipt,
  policy: Shield,
  warranty: Wrench,
  contract: FilePenLine,
  certificate: Award,
  other: File,
};
