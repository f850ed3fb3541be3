import { MIN_CONFIDENCE_THRESHOLD, type Candidate, type ExtractedField } from './extraction';

const MAX_ALTERNATIVE_COUNT = 3;
const MIN_ALTERNATIVE_CONFIDENCE = 0.25;
const MAX_CONFIDENCE = 0.99;
/** A winner with a smaller lead over a different value is marked for checking. */
const MIN_LEAD = 0.06;
const CONTESTED_CONFIDENCE = 0.7;

/**
 * Selects the candidate with the highest score, the earliest among equals. Scores may exceed 1.
 * `isRival` returns false for two values that would both be right.
 */
export function selectCandidate<Value>(
  candidates: Candidate<Value>[],
  isRival: (best: Value, other: Value) => boolean = () => true,
): ExtractedField<Value> {
  const candidateByValue = new Map<string, Candidate<Value>>();
  for (const candidate of [...candidates].sort((first, second) => second.confidence - first.confidence)) {
    const key = JSON.stringify(candidate.value);
    if (candidate.confidence >= MIN_ALTERNATIVE_CONFIDENCE && !candidateByValue.has(key))
      candidateByValue.set(key, candidate);
  }
  const ranking = [...candidateByValue.values()];
  const [best, ...others] = ranking;
  if (!best || best.confidence < MIN_CONFIDENCE_THRESHOLD)
    return {
      value: null,
      confidence: 0,
      region: null,
      alternativeCandidates: ranking.slice(0, MAX_ALTERNATIVE_COUNT),
    };
  const isContested = others.some(
    (other) => best.confidence - other.confidence < MIN_LEAD && isRival(best.value, other.value),
  );
  const confidence = Math.min(best.confidence, isContested ? CONTESTED_CONFIDENCE : MAX_CONFIDENCE);
  const alternativeCandidates = others
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map((other) => ({ ...other, confidence: Math.min(other.confidence, confidence) }));
  return { value: best.value, region: best.region, confidence, alternativeCandidates };
}
