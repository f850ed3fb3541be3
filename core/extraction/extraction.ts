import type { CalendarDate } from '@/models/calendarDate';
import type { DocumentType } from '@/models/document';
import type { Money } from '@/models/money';
import type { Rectangle } from '@/models/page';
import type { PageText } from '@/models/pageText';

export const HIGH_CONFIDENCE_THRESHOLD = 0.8;
export const MIN_CONFIDENCE_THRESHOLD = 0.5;

/** A rectangle in fractions of the page size. */
export interface PageRegion extends Rectangle {
  pageIndex: number;
}

export interface Candidate<Value> {
  value: Value;
  confidence: number;
  region: PageRegion | null;
}

export interface ExtractedField<Value> {
  /** Null if no candidate reaches `MIN_CONFIDENCE_THRESHOLD`. */
  value: Value | null;
  confidence: number;
  region: PageRegion | null;
  alternativeCandidates: Candidate<Value>[];
}

export type Topic =
  | 'utilities'
  | 'telecom'
  | 'insurance'
  | 'home'
  | 'health'
  | 'vehicle'
  | 'tax'
  | 'education'
  | 'work'
  | 'pets'
  | 'banking'
  | 'warranties';

export interface Duration {
  count: number;
  unit: 'day' | 'businessDay' | 'week' | 'month' | 'year';
}

/** When notice must be given: by a stated day, or a period before the expiry date. */
export type Notice = { lastDay: CalendarDate } | { period: Duration };

export interface ExtractionInput {
  pages: PageText[];
  locale: string;
  defaultCurrency: string;
  today: CalendarDate;
  knownSenders: string[];
}

export interface Extraction {
  type: ExtractedField<DocumentType>;
  sender: ExtractedField<string>;
  docDate: ExtractedField<CalendarDate>;
  amount: ExtractedField<Money>;
  dueDate: ExtractedField<CalendarDate>;
  expiryDate: ExtractedField<CalendarDate>;
  expiryKind: 'expiry' | 'renewal';
  notice: Notice | null;
  isDirectDebit: boolean;
  /** True for an unpaid invoice in which no due date was found. */
  isDueDateMissing: boolean;
  /** The document's heading, if it says more than the name of its type. */
  subjectLine: string | null;
  topic: Topic | null;
}
