import type { DocumentScanner } from '@/core/ports/documentScanner';

export function createDocumentScanner(): DocumentScanner {
  return {};
}
