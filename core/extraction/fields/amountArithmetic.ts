import type { AmountMention, AmountRole } from '../values/amountRoles';

export const TOTAL_ROLES: AmountRole[] = ['payable', 'grossTotal', 'total', 'premium'];
/** The number of neighbouring amounts that arithmetic is checked against. */
const ARITHMETIC_WINDOW = 6;
export const MAX_CASH_ROUNDING_MINOR = 5;

export const getMagnitude = ({ value }: AmountMention) => Math.abs(value.amountMinor);

export function getLargestMagnitude(amounts: AmountMention[]): number {
  return amounts.reduce((largest, amount) => Math.max(largest, getMagnitude(amount)), 0);
}

/** True if the amount is the sum of two earlier amounts or of the run before it, or is tender less change. */
export function isConfirmedByArithmetic(amounts: AmountMention[], index: number, magnitude: number): boolean {
  const earlier = amounts
    .slice(Math.max(0, index - ARITHMETIC_WINDOW), index)
    .filter((other) => getMagnitude(other) > 0);
  const terms = earlier.map(getMagnitude);
  if (terms.some((term, termIndex) => terms.includes(magnitude - term, termIndex + 1))) return true;
  let sum = 0;
  if (earlier.reverse().some(({ value }, count) => (sum += value.amountMinor) === magnitude && count > 0))
    return true;
  const later = amounts.slice(index + 1, index + 1 + ARITHMETIC_WINDOW);
  const change = later.find(({ role }) => role === 'change');
  return (
    !!change &&
    later.some((other) => other !== change && getMagnitude(other) - getMagnitude(change) === magnitude)
  );
}

/** True if a total that follows differs only by cash rounding. */
export function isRoundedLater(amounts: AmountMention[], index: number, magnitude: number): boolean {
  return amounts.slice(index + 1, index + 4).some((other) => {
    const difference = Math.abs(getMagnitude(other) - magnitude);
    const isRounded = getMagnitude(other) % MAX_CASH_ROUNDING_MINOR === 0;
    return (
      TOTAL_ROLES.includes(other.role) && isRounded && difference > 0 && difference < MAX_CASH_ROUNDING_MINOR
    );
  });
}

/** True if a later balance is the amount less the deductions between them. */
export function isReducedLater(amounts: AmountMention[], index: number, magnitude: number): boolean {
  let remainder = magnitude;
  return amounts.slice(index + 1, index + 1 + ARITHMETIC_WINDOW).some((other) => {
    const isBalance = other.role === 'payable' || other.role === 'credit';
    if (
      isBalance &&
      remainder !== magnitude &&
      remainder !== 0 &&
      Math.abs(remainder) === getMagnitude(other)
    )
      return true;
    remainder -= getMagnitude(other);
    return false;
  });
}
