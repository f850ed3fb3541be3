import type { Candidate, PageRegion } from '@/core/extraction/extraction';
import type { ReviewValues } from './draft';
import { PROPOSED_FIELD_NAMES, type ProposedFieldName } from './fieldStatus';
import type { Proposal } from './proposal';

type FieldCandidate = Omit<Candidate<ReviewValues[ProposedFieldName]>, 'confidence'>;

const EXPIRING_TYPES: ReviewValues['type'][] = ['policy', 'warranty', 'contract', 'certificate'];

function listCandidates(name: ProposedFieldName, { extraction }: Proposal): FieldCandidate[] {
  if (name === 'binder') return [];
  const { value, region, alternativeCandidates } = extraction[name];
  return value === null ? alternativeCandidates : [{ value, region }, ...alternativeCandidates];
}

function isCurrentValue(name: ProposedFieldName, { values }: Proposal, { value }: FieldCandidate): boolean {
  const currentValue = values[name];
  if (name !== 'amount' || values.amount === null) return value === currentValue;
  const { amountMinor, currency } = value as NonNullable<ReviewValues['amount']>;
  return amountMinor === values.amount.amountMinor && currency === values.amount.currency;
}

/** Returns the values found on the pages other than the current one, so a correction can be undone. */
export function listAlternativeValues(
  name: ProposedFieldName,
  proposal: Proposal,
): FieldCandidate['value'][] {
  return listCandidates(name, proposal)
    .filter((candidate) => !isCurrentValue(name, proposal, candidate))
    .map(({ value }) => value);
}

/** Returns where the field's current value was read, or null for a value that is not on the pages. */
export function getFieldRegion(name: ProposedFieldName, proposal: Proposal): PageRegion | null {
  return (
    listCandidates(name, proposal).find((candidate) => isCurrentValue(name, proposal, candidate))?.region ??
    null
  );
}

/** Omits the expiry date unless one was found or entered, or the document's type usually has one. */
export function listVisibleFields(proposal: Proposal): ProposedFieldName[] {
  const { type, expiryDate } = proposal.values;
  const isExpiryVisible =
    expiryDate !== null || EXPIRING_TYPES.includes(type) || listCandidates('expiryDate', proposal).length > 0;
  return PROPOSED_FIELD_NAMES.filter((name) => name !== 'expiryDate' || isExpiryVisible);
}
