/** 60 code points and an extension fit the 255-byte limit of a path segment. */
const MAX_CODE_POINT_COUNT = 60;
const FORBIDDEN_CHARACTERS = /[<>:"/\\|?*]/g;
/** Control characters, lone surrogates, noncharacters and the bidirectional controls that disguise an extension. */
const NON_PRINTING_CHARACTERS = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069\ufffe\uffff]/gu;
const WINDOWS_DEVICE_NAME = /^(con|conin\$|conout\$|prn|aux|nul|(com|lpt)[0-9¹²³]) *(\.|$)/i;

/** Returns `name` as one path segment that Windows accepts and that is never empty, `.` or `..`. */
export function toPathSegment(name: string): string {
  const printableName = name
    .normalize('NFC')
    .replace(NON_PRINTING_CHARACTERS, ' ')
    .replace(FORBIDDEN_CHARACTERS, '_')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const segment = [...printableName]
    .slice(0, MAX_CODE_POINT_COUNT)
    .join('')
    .replace(/[. ]+$/, '');
  return segment === '' || WINDOWS_DEVICE_NAME.test(segment) ? `_${segment}` : segment;
}
