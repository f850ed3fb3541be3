import { concatBytes } from '@/core/bytes';
import type { CryptoProvider } from '@/core/ports/cryptoProvider';

export const SYNC_KEY_LENGTH = 16;

const CHECKSUM_LENGTH = 4;
/** Crockford's Base32. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const LOOKALIKE_CHARACTERS: Record<string, string> = { O: '0', I: '1', L: '1', U: 'V' };
const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{32}$`);

/** Regroups the bits of `values`, most significant first. */
function convertBitWidth(values: number[], inputWidth: number, outputWidth: number): number[] {
  const bits = values.map((value) => value.toString(2).padStart(inputWidth, '0')).join('');
  return Array.from({ length: bits.length / outputWidth }, (_, index) =>
    parseInt(bits.slice(index * outputWidth, (index + 1) * outputWidth), 2),
  );
}

function encodeWithChecksum(crypto: CryptoProvider, syncKey: Uint8Array): string {
  const hash = crypto.createSha256();
  hash.update(syncKey);
  const bytes = concatBytes([syncKey, hash.digest().subarray(0, CHECKSUM_LENGTH)]);
  return convertBitWidth([...bytes], 8, 5)
    .map((value) => ALPHABET[value])
    .join('');
}

/** Returns eight groups of four characters, separated by hyphens. */
export function formatRecoveryCode(crypto: CryptoProvider, syncKey: Uint8Array): string {
  return encodeWithChecksum(crypto, syncKey).replace(/.{4}(?!$)/g, '$&-');
}

/** Returns the sync key, or null if the length or checksum is wrong. Case, separators and look-alikes are ignored. */
export function parseRecoveryCode(crypto: CryptoProvider, text: string): Uint8Array | null {
  const code = text
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/./g, (character) => LOOKALIKE_CHARACTERS[character] ?? character);
  if (!CODE_PATTERN.test(code)) return null;
  const values = Array.from(code, (character) => ALPHABET.indexOf(character));
  const syncKey = Uint8Array.from(convertBitWidth(values, 5, 8).slice(0, SYNC_KEY_LENGTH));
  return encodeWithChecksum(crypto, syncKey) === code ? syncKey : null;
}
