import type { ReviewValues } from '@/core/capture/draft';
import { findLegalForms } from '@/core/extraction/fields/legalForms';
import { analyzeText } from '@/core/extraction/text/keywords';
import { DOCUMENT_TYPE_LABELS } from '@/models/document';

function removeLegalForm(sender: string): string {
  const form = findLegalForms(analyzeText(sender)).at(-1);
  const isSuffix = form !== undefined && form.start > 0 && form.end >= sender.length - 1;
  return isSuffix ? sender.slice(0, form.start).replace(/[ ,&]{1,4}$/, '') : sender;
}

/** Returns "Electricity bill – Fenwick Power" with a `subjectLine`, and "Fenwick Power invoice" without. */
export function createTitle(
  { sender, type }: Pick<ReviewValues, 'sender' | 'type'>,
  subjectLine: string | null,
): string {
  const noun = type === null || type === 'other' ? 'Document' : DOCUMENT_TYPE_LABELS[type];
  if (sender === null) return subjectLine ?? noun;
  const name = removeLegalForm(sender);
  if (subjectLine === null) return `${name} ${noun.toLowerCase()}`;
  return subjectLine.toLowerCase().includes(name.toLowerCase()) ? subjectLine : `${subjectLine} – ${name}`;
}
