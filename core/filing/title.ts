import type { ReviewValues } from '@/core/capture/draft';
import { DOCUMENT_TYPE_LABELS } from '@/models/document';

export function createTitle({ sender, type }: Pick<ReviewValues, 'sender' | 'type'>): string {
  const noun = type === null || type === 'other' ? 'Document' : DOCUMENT_TYPE_LABELS[type];
  return sender === null ? noun : `${sender} ${noun.toLowerCase()}`;
}
