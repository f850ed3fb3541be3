import type { DocumentType } from '@/models/document';
import type { Money } from '@/models/money';
import type { AnalyzedDocument } from '../analyzeDocument';
import { MIN_CONFIDENCE_THRESHOLD, type Candidate } from '../extraction';
import { getRegion } from '../layout/segments';
import { includesKind } from '../text/keywords';
import type { AmountMention, AmountRole } from '../values/amountRoles';
import {
  getLargestMagnitude,
  getMagnitude,
  isConfirmedByArithmetic,
  isReducedLater,
  isRoundedLater,
  MAX_CASH_ROUNDING_MINOR,
  TOTAL_ROLES,
} from './amountArithmetic';

type RoleScores = Partial<Record<AmountRole, number>>;

const BILL_SCORES: RoleScores = {
  payable: 0.92,
  credit: 0.9,
  grossTotal: 0.8,
  total: 0.72,
  premium: 0.62,
  generic: 0.46,
  recurring: 0.42,
  price: 0.35,
  subtotal: 0.35,
  tendered: 0.3,
  unlabelled: 0.25,
};

const SCORES_BY_TYPE: Record<DocumentType, RoleScores> = {
  invoice: BILL_SCORES,
  receipt: {
    ...BILL_SCORES,
    payable: 0.84,
    grossTotal: 0.78,
    total: 0.76,
    credit: 0.4,
    tendered: 0.42,
    subtotal: 0.42,
  },
  policy: {
    premium: 0.76,
    payable: 0.8,
    grossTotal: 0.72,
    total: 0.64,
    recurring: 0.52,
    price: 0.5,
    tendered: 0.57,
    generic: 0.3,
  },
  contract: {
    total: 0.62,
    grossTotal: 0.62,
    payable: 0.56,
    recurring: 0.55,
    premium: 0.55,
    price: 0.52,
    generic: 0.3,
  },
  warranty: { price: 0.72, grossTotal: 0.66, total: 0.62 },
  certificate: { grossTotal: 0.35, total: 0.35, payable: 0.35 },
  other: { payable: 0.66, grossTotal: 0.62, total: 0.56, credit: 0.55, generic: 0.28 },
};

const isBill = (type: DocumentType) => type === 'invoice' || type === 'receipt';

/** Returns the magnitude of a bill's last sum, or else of the largest amount. */
function guessTotal(amounts: AmountMention[], type: DocumentType): number {
  const isCandidate = ({ role }: AmountMention) => role in SCORES_BY_TYPE[type];
  const lastSum = amounts.findLast(
    (mention, index) =>
      isCandidate(mention) && isConfirmedByArithmetic(amounts, index, getMagnitude(mention)),
  );
  return isBill(type) && lastSum
    ? getMagnitude(lastSum)
    : getLargestMagnitude(amounts.filter((mention) => isCandidate(mention) && mention.role !== 'tendered'));
}

function scoreContext({ label, segment, role, value }: AmountMention, type: DocumentType): number {
  const isColumnEntry =
    label.position === 'above' && (role === 'total' || /\d[.,]\d\d/.test(segment.below?.text ?? ''));
  const isTotalOfRole =
    (role === 'premium' && includesKind(label.preceding, 'total', 'grossTotal', 'payable')) ||
    (type === 'policy' && role === 'payable' && includesKind(label.preceding, 'premium')) ||
    (type === 'contract' && role === 'total' && includesKind(label.preceding, 'recurring'));
  const isIncidental = segment.isProse && type !== 'invoice' && type !== 'policy' && role !== 'recurring';
  const isDeduction = value.amountMinor < 0 && !TOTAL_ROLES.includes(role) && role !== 'credit';
  return (
    (isTotalOfRole ? 0.12 : 0) -
    (isColumnEntry ? 0.2 : 0) -
    (segment.isProse ? 0.06 : 0) -
    (isIncidental ? 0.14 : 0) -
    (isDeduction ? 0.2 : 0) -
    (segment.cell.pageIndex > 0 ? 0.08 : 0)
  );
}

export function findAmountCandidates(
  { amounts }: AnalyzedDocument,
  type: DocumentType,
  isCreditNote: boolean,
): Candidate<Money>[] {
  const roleScores = SCORES_BY_TYPE[type];

  const counts = new Map<number, number>();
  for (const magnitude of amounts.map(getMagnitude)) counts.set(magnitude, (counts.get(magnitude) ?? 0) + 1);
  const totals = amounts.filter(({ role, segment }) => TOTAL_ROLES.includes(role) && !segment.isProse);
  const leadingMagnitude = totals.length > 0 ? getLargestMagnitude(totals) : guessTotal(amounts, type);
  const largestPayableMagnitude = getLargestMagnitude(totals.filter(({ role }) => role === 'payable'));
  return amounts.flatMap((mention, index) => {
    const { role, value } = mention;
    const magnitude = getMagnitude(mention);
    const roleScore = roleScores[role];
    if (roleScore === undefined || magnitude === 0) return [];
    const isLeading =
      (totals.length > 0
        ? leadingMagnitude - magnitude < MAX_CASH_ROUNDING_MINOR
        : magnitude === leadingMagnitude) ||
      (type === 'invoice' && role === 'payable' && magnitude === largestPayableMagnitude);
    const confidence =
      roleScore +
      scoreContext(mention, type) +
      (isLeading ? 0.08 : 0) +
      ((counts.get(magnitude) ?? 0) > 1 ? 0.03 : 0) +
      (isConfirmedByArithmetic(amounts, index, magnitude) ? 0.08 : 0) -
      (isRoundedLater(amounts, index, magnitude) ? 0.25 : 0) -
      (type === 'invoice' && isReducedLater(amounts, index, magnitude) ? 0.2 : 0);
    // Without any total keyword, a bill's likeliest total is worth checking.
    const isFallback = isBill(type) && totals.length === 0 && isLeading;
    const amountMinor = isCreditNote || role === 'credit' ? -magnitude : value.amountMinor;
    return [
      {
        value: { ...value, amountMinor },
        confidence: isFallback ? Math.max(confidence, MIN_CONFIDENCE_THRESHOLD) : confidence,
        region: getRegion(mention),
      },
    ];
  });
}
