import { concatBytes, encodeUtf8 } from '@/core/bytes';
import { NONCE_LENGTH, TAG_LENGTH, type CryptoProvider } from '@/core/ports/cryptoProvider';

export const SEAL_OVERHEAD = NONCE_LENGTH + TAG_LENGTH;

export interface SealParameters {
  crypto: CryptoProvider;
  key: Uint8Array;
  associatedData: string;
}

/** Encrypts with AES-256-GCM under a fresh nonce. Returns nonce, ciphertext and tag. */
export function sealBytes(
  plaintext: Uint8Array,
  { crypto, key, associatedData }: SealParameters,
): Uint8Array {
  const nonce = crypto.getRandomBytes(NONCE_LENGTH);
  return concatBytes([
    nonce,
    crypto.encrypt(plaintext, { key, nonce, associatedData: encodeUtf8(associatedData) }),
  ]);
}

/** Inverse of `sealBytes`. Throws if authentication fails. */
export function unsealBytes(
  sealedBytes: Uint8Array,
  { crypto, key, associatedData }: SealParameters,
): Uint8Array {
  if (sealedBytes.length < SEAL_OVERHEAD) {
    throw new RangeError(
      `sealedBytes must have at least ${SEAL_OVERHEAD} bytes, received ${sealedBytes.length}`,
    );
  }
  return crypto.decrypt(sealedBytes.subarray(NONCE_LENGTH), {
    key,
    nonce: sealedBytes.subarray(0, NONCE_LENGTH),
    associatedData: encodeUtf8(associatedData),
  });
}
