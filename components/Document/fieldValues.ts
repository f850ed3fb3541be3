import type { FieldValues } from '@/components/Fields/fieldLabels';
import type { DocumentChanges } from '@/core/documents/updateDocument';
import { getMoney } from '@/models/money';
import type { DocumentData } from '@/store/documentStore';

/** `expiryDate` is null because a saved document keeps its expiry as a deadline. */
export function toFieldValues({ document, binder }: DocumentData): FieldValues {
  const { title, type, sender, docDate, dueDate } = document;
  return { title, type, sender, docDate, dueDate, amount: getMoney(document), expiryDate: null, binder };
}

export function toDocumentChanges(values: Partial<FieldValues>): DocumentChanges {
  const { amount, binder, type, expiryDate: _expiryDate, ...columns } = values;
  const changes: DocumentChanges = columns;
  if (type !== undefined) changes.type = type ?? 'other';
  if (binder?.id) changes.binderId = binder.id;
  if (amount !== undefined) {
    changes.amountMinor = amount?.amountMinor ?? null;
    changes.currency = amount?.currency ?? null;
  }
  return changes;
}
