const MAX_TAG_LENGTH = 40;

/** Returns the message to show beside the field, or null for a valid title. */
export function validateTitle(title: string): string | null {
  return title.trim() === '' ? 'Give the document a title.' : null;
}

/** Returns the message to show beside the field, or null for a valid tag. */
export function validateTag(tag: string): string | null {
  const length = [...tag.trim()].length;
  if (length === 0) return 'Type a tag first.';
  return length > MAX_TAG_LENGTH ? `Use at most ${MAX_TAG_LENGTH} characters.` : null;
}
