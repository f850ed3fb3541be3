import type { Segment } from '../layout/segments';
import { hasKeyword, includesKind } from '../text/keywords';
import type { AmountMention } from './amountRoles';
import { isPaymentDate, type DateMention } from './dateRoles';

const MAX_DEDUCTION_COUNT = 3;

/** True if the amount follows a tax and equals that tax plus the amount before it. */
function isNetPlusTax(amounts: AmountMention[], index: number): boolean {
  const [net, tax, gross] = [amounts[index - 2], amounts[index - 1], amounts[index]];
  return (
    !!net &&
    !!gross &&
    tax?.role === 'tax' &&
    tax.value.amountMinor > 0 &&
    // A row of net, tax and gross may cover one tax rate only.
    (tax.segment.rowIndex !== gross.segment.rowIndex || includesKind(gross.label.preceding, 'inclusive')) &&
    net.value.amountMinor + tax.value.amountMinor === gross.value.amountMinor
  );
}

/** True if the amount is an earlier total less the deductions between them. */
function isRemainingBalance(amounts: AmountMention[], index: number): boolean {
  let sum = amounts[index]?.value.amountMinor ?? 0;
  const earlier = amounts.slice(Math.max(0, index - MAX_DEDUCTION_COUNT - 1), index).reverse();
  for (const [deductionCount, { role, value }] of earlier.entries()) {
    if (role === 'total' || role === 'grossTotal') return deductionCount > 0 && value.amountMinor === sum;
    if (role !== 'unrelated' && value.amountMinor >= 0) return false;
    sum += Math.abs(value.amountMinor);
  }
  return false;
}

/** True if the amount is the only one in a sentence that sets a payment date without a condition. */
function isInPaymentSentence(
  amounts: AmountMention[],
  index: number,
  paymentSegments: Set<Segment>,
): boolean {
  const segment = amounts[index]?.segment;
  return (
    !!segment &&
    segment.isProse &&
    paymentSegments.has(segment) &&
    amounts[index - 1]?.segment !== segment &&
    amounts[index + 1]?.segment !== segment &&
    !hasKeyword(segment, 'grammar', 'condition') &&
    !hasKeyword(segment, 'date', 'instalment', 'discount', 'next')
  );
}

/** Gives a role to the amounts whose label is unknown, from arithmetic or a payment date in their sentence. */
export function inferAmountRoles(amounts: AmountMention[], dates: DateMention[]): AmountMention[] {
  const paymentSegments = new Set(dates.filter(isPaymentDate).map(({ segment }) => segment));
  return amounts.map((amount, index) => {
    const hasUnknownLabel = amount.role === 'unlabelled' || amount.role === 'generic';
    // "Incl. VAT" labels either the tax or the gross amount.
    const isAmbiguousTax = amount.role === 'tax' && includesKind(amount.label.preceding, 'inclusive');
    if ((hasUnknownLabel || isAmbiguousTax) && isNetPlusTax(amounts, index))
      return { ...amount, role: 'grossTotal' };
    if (!hasUnknownLabel) return amount;
    if (isRemainingBalance(amounts, index)) return { ...amount, role: 'payable' };
    return isInPaymentSentence(amounts, index, paymentSegments) ? { ...amount, role: 'total' } : amount;
  });
}
