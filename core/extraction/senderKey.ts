/** Returns the key that spelling variants of a sender's name share. */
export function toSenderKey(sender: string): string {
  return sender
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
