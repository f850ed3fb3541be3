import { getKeywords, type AnalyzedText } from '../text/keywords';
import type { Span } from '../text/tokens';

/** Between the parts of "GmbH & Co. KG" or "Co. (M) Sdn Bhd". */
const PART_GAP_PATTERN = /^[ .,&+(]{0,4}(\(\w{1,3}\) )?$/;
/** What follows "Limited" in "Limited Warranty" and "Company" in "Company no. 12". */
const ORDINARY_CONTINUATION_PATTERN = /^\.? (\p{Lu}|no\b|number|reg)|^\.?:/u;
/** "Denver, CO 80202" and "Kalmar, SE" name a region. */
const REGION_CODE_PATTERN = /^, (CO|SE)$/;

/** Returns the legal forms in `source`, with a form of several parts as one span. */
export function findLegalForms(source: AnalyzedText): Span[] {
  const { text } = source;
  const forms: (Span & { isAmbiguous: boolean })[] = [];
  for (const { kind, start, end } of getKeywords(source, 'party', 'legalForm', 'ambiguousLegalForm')) {
    const isAmbiguous = kind === 'ambiguousLegalForm';
    const previous = forms.at(-1);
    if (isAmbiguous && !/\p{Lu}/u.test(text.slice(start, end))) continue;
    if (previous && PART_GAP_PATTERN.test(text.slice(previous.end, start)))
      forms[forms.length - 1] = { start: previous.start, end, isAmbiguous: false };
    else if (!/['’@./-]/.test(text.charAt(start - 1))) forms.push({ start, end, isAmbiguous });
  }
  const isOrdinaryWord = ({ start, end }: Span) =>
    REGION_CODE_PATTERN.test(text.slice(start - 2, end)) ||
    (end - start > 4 && ORDINARY_CONTINUATION_PATTERN.test(text.slice(end, end + 8)));
  return forms.filter((form) => !form.isAmbiguous || !isOrdinaryWord(form));
}
