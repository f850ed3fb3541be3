import type { Archive } from '@/core/archive/Archive';
import { createBinder } from '@/core/binders/createBinder';
import type { ReviewValues } from '@/core/capture/draft';
import { createBinderInput, type Binder, type BinderInput } from '@/models/binder';
import { addDocument } from './addDocument';
import { createLetterPdf, type Letter } from './letterPdf';

export function addBinder(archive: Archive, name: string, input: Partial<BinderInput> = {}): Promise<Binder> {
  return createBinder(archive, { ...createBinderInput([]), name, ...input });
}

/** Saves an invoice from Brightwell Energy dated 4 January 2027, unless `values` differ, and returns its id. */
export async function addLetter(
  archive: Archive,
  binder: Binder,
  values: Partial<ReviewValues> = {},
  letter: Partial<Letter> = {},
): Promise<string> {
  const sender = 'Brightwell Energy';
  const pdf = await createLetterPdf({ sender, heading: 'Invoice', rows: ['Meter 4471 0932'], ...letter });
  return addDocument(archive, pdf, {
    title: 'Electricity',
    type: 'invoice',
    sender,
    docDate: '2027-01-04',
    amount: null,
    dueDate: null,
    expiryDate: null,
    isPaid: false,
    binder,
    ...values,
  });
}
