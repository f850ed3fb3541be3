import type { DocumentType } from '@/models/document';
import type { Topic } from '../extraction';

/**
 * Comma-separated phrases. Case, accents and punctuation are ignored. `*word` and `word*` also match the end and
 * the start of a compound. Within a group, a phrase hides the shorter phrases that it contains.
 */
type Phrases = string;

export interface KeywordKinds {
  grammar:
    | 'commonWord' // Identifies the language and running text.
    | 'dateFiller' // Between day, month and year.
    | 'range' // Between the two dates of a period.
    | 'abbreviation' // Its full stop does not end a sentence.
    | 'possessive'
    | 'numberMarker'
    | 'condition'
    | 'nameConnector';
  unit: 'day' | 'businessDay' | 'week' | 'month' | 'year' | 'endOfMonth';
  /** Labels and prepositions of dates and durations. */
  date:
    | 'issue'
    | 'generic'
    | 'dated' // Links a document's name to its date.
    | 'on'
    | 'from'
    | 'until'
    | 'within'
    | 'after'
    | 'due'
    | 'payment'
    | 'debit'
    | 'discount'
    | 'net' // The payment term without a discount.
    | 'instalment'
    | 'paid'
    | 'start'
    | 'end'
    | 'term'
    | 'warranty'
    | 'notice'
    | 'purchase'
    | 'delivery'
    | 'inspection'
    | 'next'
    | 'unrelated';
  amount:
    | 'payable'
    | 'grossTotal'
    | 'total'
    | 'premium'
    | 'recurring'
    | 'price'
    | 'credit'
    | 'generic'
    | 'subtotal'
    | 'tax'
    | 'inclusive' // Cancels the `tax` keyword that follows it.
    | 'tendered'
    | 'change'
    | 'unrelated';
  status:
    'paid' | 'paidStamp' | 'unpaid' | 'dueImmediately' | 'creditNote' | 'reminder' | 'notInvoice' | 'renewal';
  /** Names of documents. */
  heading: DocumentType;
  /** Phrases that are typical of a document's body. */
  cue: DocumentType;
  party:
    | 'legalForm'
    | 'ambiguousLegalForm' // Also an ordinary word.
    | 'organisation'
    | 'bank'
    | 'issuerLabel'
    | 'recipientLabel'
    | 'thirdPartyLabel'
    | 'honorific'
    | 'greeting'
    | 'closing'
    | 'street'
    | 'notName';
  topic: Topic;
}

export type KeywordGroup = keyof KeywordKinds;

export interface Vocabulary {
  /** False if writers of the language use both day-first and month-first dates. */
  isAlwaysDayFirst: boolean;
  /** January to December. */
  months: Phrases[];
  numbers: Record<number, Phrases>;
  keywords: { [Group in KeywordGroup]: Record<KeywordKinds[Group], Phrases> };
}
