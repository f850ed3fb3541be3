import { HIGH_CONFIDENCE_THRESHOLD } from '@/core/extraction/extraction';
import type { Draft } from './draft';
import type { Proposal } from './proposal';

export const PROPOSED_FIELD_NAMES = [
  'type',
  'sender',
  'docDate',
  'amount',
  'dueDate',
  'expiryDate',
  'binder',
] as const;

export type ProposedFieldName = (typeof PROPOSED_FIELD_NAMES)[number];
export type FieldStatus = 'corrected' | 'confident' | 'uncertain' | 'empty';

export function getFieldStatus(
  name: ProposedFieldName,
  proposal: Proposal,
  corrections: Draft['corrections'],
): FieldStatus {
  const { extraction, values, binderConfidence } = proposal;
  if (name in corrections) return 'corrected';
  if (name === 'dueDate' && extraction.isDueDateMissing) return 'uncertain';
  if (values[name] === null) return 'empty';
  const confidence = name === 'binder' ? binderConfidence : extraction[name].confidence;
  return confidence >= HIGH_CONFIDENCE_THRESHOLD ? 'confident' : 'uncertain';
}

export function listUncertainFields(
  proposal: Proposal,
  corrections: Draft['corrections'],
): ProposedFieldName[] {
  return PROPOSED_FIELD_NAMES.filter((name) => getFieldStatus(name, proposal, corrections) === 'uncertain');
}
