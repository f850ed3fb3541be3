import type { AnalyzedDocument } from '../analyzeDocument';
import type { Segment } from '../layout/segments';
import { getKeywords, hasKeyword } from '../text/keywords';

function statesPayment(segment: Segment): boolean {
  if (hasKeyword(segment, 'grammar', 'condition') || hasKeyword(segment, 'amount', 'unrelated')) return false;
  const isBesideNumber = [segment, segment.right, segment.below].some((other) =>
    /\d[.,]\d\d/.test(other?.text ?? ''),
  );
  if (hasKeyword(segment, 'status', 'paid')) return segment.isProse || !isBesideNumber;
  return (
    segment.tokens.length === 1 && getKeywords(segment, 'status', 'paidStamp').length === 1 && !isBesideNumber
  );
}

/** True if the last balance is zero, or the text says that the document has been paid. */
export function isPaidDocument({ segments, amounts }: AnalyzedDocument): boolean {
  const balances = amounts.filter(({ role, segment }) => role === 'payable' && !segment.isProse);
  return balances.at(-1)?.value.amountMinor === 0 || segments.some(statesPayment);
}
