import type { ReviewValues } from '@/core/capture/draft';
import { DOCUMENT_TYPE_LABELS } from '@/models/document';
import type { Formatters } from '@/models/formatters';

export type FieldValues = Omit<ReviewValues, 'isPaid'>;
export type FieldName = keyof FieldValues;

export const FIELD_LABELS: Record<FieldName, string> = {
  title: 'Title',
  type: 'Type',
  sender: 'Sender',
  docDate: 'Date',
  amount: 'Amount',
  dueDate: 'Due',
  expiryDate: 'Expires',
  binder: 'Binder',
};

/** Returns null for an empty field. */
export function formatField(
  name: FieldName,
  values: FieldValues,
  formatters: Formatters,
  dateStyle: 'long' | 'medium' = 'long',
): string | null {
  switch (name) {
    case 'title':
    case 'sender':
      return values[name];
    case 'type':
      return values.type && DOCUMENT_TYPE_LABELS[values.type];
    case 'amount':
      return values.amount && formatters.formatMoney(values.amount);
    case 'binder':
      return values.binder.name;
    default:
      return values[name] && formatters.formatDate(values[name], dateStyle);
  }
}
