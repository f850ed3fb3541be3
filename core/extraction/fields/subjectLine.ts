import { getKeywords, hasKeyword } from '../text/keywords';
import { MIN_TITLE_WEIGHT, type Heading } from './headings';

const MAX_SUBJECT_LENGTH = 48;
const MIN_COMPOUND_LENGTH = 12;

/** Returns the heading's text if it says more than the type's name, as "Your electricity bill" does. */
export function getSubjectLine({ segment, start, end, weight }: Heading): string | null {
  const possessive = getKeywords(segment, 'grammar', 'possessive').find((keyword) => keyword.start === 0);
  const [suffix] = [
    ...getKeywords(segment, 'grammar', 'numberMarker'),
    ...getKeywords(segment, 'date', 'dated'),
  ]
    .filter((keyword) => keyword.start >= end)
    .sort((first, second) => first.start - second.start);
  const text = segment.text.slice(possessive?.end ?? 0, suffix?.start).trim();
  const isSpecific = text.includes(' ') || end - start >= MIN_COMPOUND_LENGTH;
  const isClean =
    /^[\p{L} '’:&-]+( 20\d\d(\/\d\d)?)?$/u.test(text) && !hasKeyword(segment, 'party', 'legalForm');
  if (weight < MIN_TITLE_WEIGHT || !isSpecific || !isClean || text.length > MAX_SUBJECT_LENGTH) return null;
  const rest = text === text.toUpperCase() ? text.slice(1).toLowerCase() : text.slice(1);
  return text.charAt(0).toUpperCase() + rest;
}
