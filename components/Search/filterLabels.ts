import type { AmountRange, DeadlineCondition, Filter, Period } from '@/core/search/searchQuery';
import { addCalendarDays, type CalendarDate } from '@/models/calendarDate';
import type { DocumentType } from '@/models/document';
import type { Formatters } from '@/models/formatters';
import { getDecimalCount } from '@/models/money';

const TYPE_LABELS: Record<DocumentType, string> = {
  invoice: 'Invoices',
  receipt: 'Receipts',
  policy: 'Policies',
  warranty: 'Warranties',
  contract: 'Contracts',
  certificate: 'Certificates',
  other: 'Other',
};

const DEADLINE_LABELS: Record<DeadlineCondition, string> = {
  due: 'Due',
  expiring: 'Expiring',
  overdue: 'Overdue',
  unpaid: 'Unpaid',
};

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the largest calendar unit that starts on `date`. */
function getStartingUnit(date: CalendarDate): 'year' | 'month' | 'day' {
  if (date.endsWith('-01-01')) return 'year';
  return date.endsWith('-01') ? 'month' : 'day';
}

/** Names whole years and months as such: "2026", "March 2026", "since 4 Mar 2026". */
function formatPeriod({ from, to }: Period, { formatDate }: Formatters): string {
  const units = [from, to && addCalendarDays(to, 1)].flatMap((date) => (date ? getStartingUnit(date) : []));
  const [fromText, toText] = [from, to].map((date) => {
    if (date === undefined) return undefined;
    if (units.includes('day')) return formatDate(date, 'medium');
    return units.includes('month') ? formatDate(date, 'monthYear') : date.slice(0, 4);
  });
  if (fromText && toText) return fromText === toText ? fromText : `${fromText} – ${toText}`;
  if (toText) return `up to ${toText}`;
  return fromText ? `from ${fromText} on` : '';
}

function formatAmountRange(range: AmountRange, mainCurrency: string, { formatMoney }: Formatters): string {
  const { minHundredths: min, maxHundredths: max, currency = mainCurrency } = range;
  const formatAmount = (hundredths: number) =>
    formatMoney(
      { amountMinor: (hundredths * 10 ** getDecimalCount(currency)) / 100, currency },
      { isRounded: hundredths % 100 === 0 },
    );
  if (min === undefined) {
    const limit = max ?? 0;
    return range.isExclusive ? `Under ${formatAmount(limit + 1)}` : `Up to ${formatAmount(limit)}`;
  }
  if (max === undefined)
    return range.isExclusive ? `Over ${formatAmount(min - 1)}` : `At least ${formatAmount(min)}`;
  return min === max ? formatAmount(min) : `${formatAmount(min)} – ${formatAmount(max)}`;
}

export function getFilterLabel(filter: Filter, mainCurrency: string, formatters: Formatters): string {
  switch (filter.kind) {
    case 'type':
      return TYPE_LABELS[filter.type];
    case 'sender':
      return filter.sender;
    case 'colour':
      return capitalizeText(filter.colour);
    case 'period':
      return capitalizeText(formatPeriod(filter.period, formatters));
    case 'amount':
      return formatAmountRange(filter.range, mainCurrency, formatters);
    case 'deadline': {
      const periodText = filter.condition === 'overdue' ? '' : formatPeriod(filter.period, formatters);
      return `${DEADLINE_LABELS[filter.condition]} ${periodText}`.trim();
    }
  }
}
