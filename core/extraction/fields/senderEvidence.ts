import { countWords, hasKeyword } from '../text/keywords';
import {
  containsKeyword,
  hasPartyLabel,
  isAddress,
  isGenericPhrase,
  isOrganisation,
  isStandalone,
  precedesCapitalHeading,
  precedesHeading,
} from './nameContext';
import type { NameMention } from './senderNames';

const REGISTRATION_PATTERN = /^\W{0,3}(\p{L}{1,8}[ .:]{1,3}){0,3}\(?[A-Z]{0,3}\d{5}/u;
/** A word that changes case too often to be a name, as OCR makes of ornaments. */
const GARBLED_WORD_PATTERN = /\p{Ll}\p{Lu}\p{Ll}{1,2}\p{Lu}/u;

function getHeaderScore({ hasLegalForm, segment }: NameMention, rank: number): number {
  const rowPenalty = segment.rowIndex / 200;
  if (rank === 0) return 0.53 - rowPenalty;
  return (rank === 1 || hasLegalForm ? 0.32 : 0.22) - rowPenalty;
}

/** Scores what the position and the neighbours of one mention say. `rank` counts the rows with a name above it. */
export function scoreMention(name: NameMention, rank: number): number {
  const { segment, end, value } = name;
  const { cell, rowFraction, rowIndex, above, below } = segment;
  const isOwnCell = isStandalone(name);
  const isInHeader = isOwnCell && cell.pageIndex === 0 && (rowIndex < 7 || rowFraction < 0.2);
  const isBank = containsKeyword(name, 'bank') || hasPartyLabel(name, 'bank');
  const isSignature = [above, above?.above].some((other) => other && hasKeyword(other, 'party', 'closing'));
  const isBelowAddress = !!above && isAddress(above) && !isOrganisation(name);
  const isLowerCasePhrase = /^\S+( \S+)* \p{Ll}{4}/u.test(value) && !isOrganisation(name);
  const isSentenceFragment =
    !isOrganisation(name) && segment.text !== cell.text && segment.parts.length === 1;
  const startsHeading = !name.hasLegalForm && precedesHeading(name) && !precedesCapitalHeading(name);
  const startsFooter = countWords(segment, 0, name.start) === 0 && rowFraction > 0.85;
  const isFirstPageSentence = cell.pageIndex === 0 && countWords(segment) > 8;
  const hasAddressBelow = !!below && (isAddress(below) || REGISTRATION_PATTERN.test(below.text));
  const evidence: [boolean, number][] = [
    [name.hasLegalForm, isFirstPageSentence ? 0.5 : 0.42],
    [!name.hasLegalForm && isOrganisation(name), 0.2],
    [hasPartyLabel(name, 'issuerLabel'), segment.isProse ? 0.3 : 0.5],
    [isInHeader, getHeaderScore(name, rank)],
    [isInHeader && cell.fontScale > 1.3, 0.16],
    [isOwnCell && isAddress(segment, end), 0.25],
    [isOwnCell && hasAddressBelow, 0.12],
    [startsFooter, 0.12],
    [isOwnCell && isSignature, isOrganisation(name) ? 0.35 : 0.15],
    [isBank && !isInHeader, -0.45],
    [hasPartyLabel(name, 'thirdPartyLabel'), -0.45],
    [isBelowAddress, -0.15],
    [isSentenceFragment, -0.2],
    [isGenericPhrase(name), -0.25],
    [startsHeading, -0.2],
    [/^[\p{Ll}(]/u.test(value), -0.06],
    [isLowerCasePhrase, -0.12],
    [GARBLED_WORD_PATTERN.test(value), -0.25],
    [value.length <= 3, -0.15],
  ];
  return evidence.reduce((score, [isPresent, weight]) => score + (isPresent ? weight : 0), 0);
}
