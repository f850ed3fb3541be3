import type { CalendarDate } from './calendarDate';

export const DOCUMENT_TYPES = [
  'invoice',
  'receipt',
  'policy',
  'warranty',
  'contract',
  'certificate',
  'other',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  invoice: 'Invoice',
  receipt: 'Receipt',
  policy: 'Policy',
  warranty: 'Warranty',
  contract: 'Contract',
  certificate: 'Certificate',
  other: 'Other',
};

export const DOCUMENT_SOURCES = ['camera', 'photos', 'files', 'web'] as const;
export type DocumentSource = (typeof DOCUMENT_SOURCES)[number];

export type SyncState = 'local' | 'pending' | 'synced' | 'error';

export interface Document {
  id: string;
  binderId: string;
  title: string;
  type: DocumentType;
  sender: string | null;
  /** `toSenderKey(sender)`. */
  senderKey: string | null;
  docDate: CalendarDate | null;
  amountMinor: number | null;
  currency: string | null;
  dueDate: CalendarDate | null;
  /** Name of the dominant colour of the first page. */
  colourTag: string | null;
  ocrText: string;
  tags: string[];
  notes: string;
  source: DocumentSource;
  sourceUrl: string | null;
  pageCount: number;
  createdAt: string;
  updatedAt: string;
  syncState: SyncState;
}

/** The columns that a document list shows. */
export interface DocumentSummary extends Pick<
  Document,
  'id' | 'binderId' | 'title' | 'type' | 'sender' | 'docDate' | 'amountMinor' | 'currency' | 'createdAt'
> {
  binderName: string;
  binderColour: string;
  thumbnailPath: string | null;
}
