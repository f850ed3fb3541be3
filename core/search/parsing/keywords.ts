import type { DocumentType } from '@/models/document';
import type { SearchColour } from '../colours';
import { createKeywordReader, createPattern, skipOptional, type Reading } from './reading';

const INSURANCE = 'insur[ae]nces?';

/** "Insurance" before another type is that type's topic: "insurance bill". */
const readTypeName = createKeywordReader<DocumentType>({
  policy: `${INSURANCE} (?:polic(?:y|ies)|contracts?|cover(?:age)?)|${INSURANCE}(?! (?:bill|invoice|receipt|cert))|polic(?:y|ies|ys)`,
  warranty: '(?:warr[ae]nt(?:y|ies|ys|ees?)|g(?:ua|au|a)r[ae]nt(?:ees?|y|ies))(?: (?:cards?|certificates?))?',
  invoice: 'inv(?:oi|io)ces?|bills?',
  receipt: '(?:till |sales )?rec(?:ei|ie)pts?|(?:till|sales) slips?|proofs? of (?:purchase|payment)',
  contract: 'contracts?|agreements?|leases?(?: (?:agreements?|contracts?))?',
  certificate: 'certificates?|certifications?|certs?',
  other: 'other (?:documents?|papers|paperwork)|uncategori[sz]ed|miscellaneous',
});

const readColourName = createKeywordReader<SearchColour>({
  navy: 'navy(?: blue)?',
  lime: 'lime(?: green)?',
  red: 'red',
  orange: 'orange',
  yellow: 'yellow',
  green: 'green',
  teal: 'teal|turquoise|cyan',
  blue: 'blue',
  purple: 'purple|violet|lilac',
  pink: 'pink|magenta',
  brown: 'brown|beige',
  grey: 'gr[ae]y',
  white: 'white',
});

const NUMBER_LABEL = createPattern('numbers?|no|nr|#');
const SHADE = createPattern('light|dark|pale|bright');
const COLOURED_OBJECTS =
  '(?:colou?red|colou?r|binders?|folders?|ones?|pages?|sheets?|letterhead|logo|header)';
const COLOURED_OBJECT = createPattern(COLOURED_OBJECTS);
const COLOURED_NOUN = createPattern(
  `${COLOURED_OBJECTS}|letters?|envelopes?|papers?|documents?|forms?|cards?|notes?|leaflets?`,
);

export function readType(text: string): Reading<DocumentType> | null {
  const type = readTypeName(text);
  return type && { ...type, rest: skipOptional(NUMBER_LABEL, type.rest) };
}

export function readColour(text: string): Reading<SearchColour> | null {
  const colour = readColourName(skipOptional(SHADE, text));
  return colour && { ...colour, rest: skipOptional(COLOURED_OBJECT, colour.rest) };
}

/** Returns true if `text` starts with a colour and a noun that it describes, such as "orange letter". */
export function isColouredNoun(text: string): boolean {
  const colour = readColourName(text);
  return colour !== null && COLOURED_NOUN.test(colour.rest);
}
