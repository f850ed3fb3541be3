import { parseAmountInput } from '@/models/amountInput';
import { addCalendarDays, createCalendarDate, type CalendarDate } from '@/models/calendarDate';
import type { DocumentType } from '@/models/document';
import type { Money } from '@/models/money';
import {
  MIN_CONFIDENCE_THRESHOLD,
  type Candidate,
  type ExtractedField,
  type Extraction,
  type ExtractionInput,
} from './extraction';
import { buildRows, type Row } from './layout';
import { ENGLISH } from './vocabulary/english';

const DATE_PATTERN = /\b(\d{1,2})(?:[./](\d{2})(?:[./](\d{4}))?| ([a-z]{3})[a-z]* (\d{4}))\b/i;
const AMOUNT_PATTERN = /[£€$]? ?\d[\d.,]{0,14}[.,]\d{2}\b( ?€)?/;

function selectCandidate<Value>(candidates: Candidate<Value>[]): ExtractedField<Value> {
  const [best, ...others] = [...candidates].sort((first, second) => second.confidence - first.confidence);
  if (!best || best.confidence < MIN_CONFIDENCE_THRESHOLD) {
    return { value: null, confidence: 0, region: null, alternativeCandidates: candidates.slice(0, 2) };
  }
  const distinct = others.filter(({ value }) => JSON.stringify(value) !== JSON.stringify(best.value));
  return { ...best, alternativeCandidates: distinct.slice(0, 2) };
}

function findDates(rows: Row[], label: RegExp, earliestDate: CalendarDate): Candidate<CalendarDate>[] {
  return rows.flatMap(({ text, region }) => {
    const [, day, monthNumber, numericYear, monthName, namedYear] =
      (label.test(text) && DATE_PATTERN.exec(text)) || [];
    const month = monthName
      ? ENGLISH.monthPrefixes.indexOf(monthName.toLowerCase()) + 1
      : Number(monthNumber);
    const statedYear = numericYear ?? namedYear;
    const earliestYear = Number(earliestDate.slice(0, 4));
    const value = (statedYear ? [Number(statedYear)] : [earliestYear, earliestYear + 1])
      .map((year) => createCalendarDate(year, month, Number(day)))
      .find((date) => date !== null && (statedYear || date >= earliestDate));
    return value ? [{ value, region, confidence: statedYear ? 0.85 : 0.7 }] : [];
  });
}

function findTotals(rows: Row[], defaultCurrency: string): Candidate<Money>[] {
  return rows
    .flatMap(({ text, region }) => {
      const [amountText = ''] = (ENGLISH.totalLabel.test(text) && AMOUNT_PATTERN.exec(text)) || [];
      const result = parseAmountInput(amountText, defaultCurrency);
      return 'money' in result ? [{ value: result.money, region, confidence: 0.85 }] : [];
    })
    .sort((first, second) => second.value.amountMinor - first.value.amountMinor);
}

function findTypes(rows: Row[]): Candidate<DocumentType>[] {
  return rows.flatMap(({ text, region }, rowIndex) =>
    Object.entries(ENGLISH.typeKeywords)
      .filter(([, keyword]) => keyword.test(text))
      .map(([type]) => ({ value: type as DocumentType, region, confidence: rowIndex < 8 ? 0.85 : 0.55 })),
  );
}

export function extractFields({ pages, today, defaultCurrency }: ExtractionInput): Extraction {
  const rows = buildRows(pages);
  const fallbackDate = addCalendarDays(today, -60);
  const rowsWithoutDueLabel = rows.filter(({ text }) => !ENGLISH.dueDateLabel.test(text));
  const rowsWithoutTotalLabel = rows.filter(({ text }) => !ENGLISH.totalLabel.test(text));
  const type = selectCandidate(findTypes(rows));
  const docDate = selectCandidate(findDates(rowsWithoutDueLabel, ENGLISH.issueDateLabel, fallbackDate));
  const dueDate = selectCandidate(
    findDates(rowsWithoutTotalLabel, ENGLISH.dueDateLabel, docDate.value ?? fallbackDate),
  );
  return {
    type,
    sender: selectCandidate(
      rows
        .slice(0, 1)
        .map(({ firstCellText, region }) => ({ value: firstCellText, region, confidence: 0.6 })),
    ),
    docDate,
    amount: selectCandidate(findTotals(rows, defaultCurrency)),
    dueDate,
    expiryDate: selectCandidate(findDates(rows, ENGLISH.expiryDateLabel, docDate.value ?? fallbackDate)),
    expiryKind: 'expiry',
    isDirectDebit: false,
    isDueDateMissing: type.value === 'invoice' && dueDate.value === null,
  };
}
