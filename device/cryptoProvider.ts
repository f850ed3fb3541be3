import type NodeCrypto from 'node:crypto';
import { concatBytes } from '@/core/bytes';
import { KEY_LENGTH, TAG_LENGTH, type CryptoProvider } from '@/core/ports/cryptoProvider';

const CIPHER = 'aes-256-gcm';

export type NodeCryptoApi = Pick<
  typeof NodeCrypto,
  'createCipheriv' | 'createDecipheriv' | 'createHash' | 'hkdfSync' | 'randomBytes' | 'randomUUID' | 'scrypt'
>;

/** `api` is react-native-quick-crypto on a phone and node:crypto in tests. */
export function createCryptoProvider(api: NodeCryptoApi): CryptoProvider {
  return {
    getRandomBytes: (byteCount) => api.randomBytes(byteCount),
    createUuid: () => api.randomUUID(),
    encrypt(plaintext, { key, nonce, associatedData }) {
      const cipher = api.createCipheriv(CIPHER, key, nonce);
      cipher.setAAD(associatedData);
      return concatBytes([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },
    decrypt(ciphertextAndTag, { key, nonce, associatedData }) {
      // Both libraries accept a shorter tag, which is easier to forge.
      if (ciphertextAndTag.length < TAG_LENGTH) {
        throw new RangeError(
          `ciphertextAndTag must have at least ${TAG_LENGTH} bytes, received ${ciphertextAndTag.length}`,
        );
      }
      const decipher = api.createDecipheriv(CIPHER, key, nonce);
      decipher.setAAD(associatedData);
      decipher.setAuthTag(ciphertextAndTag.subarray(-TAG_LENGTH));
      return concatBytes([decipher.update(ciphertextAndTag.subarray(0, -TAG_LENGTH)), decipher.final()]);
    },
    // RFC 5869 defines an absent salt as 32 zero bytes.
    deriveKey: (key, info) =>
      new Uint8Array(api.hkdfSync('sha256', key, new Uint8Array(32), info, KEY_LENGTH)),
    derivePassphraseKey: (passphrase, salt, { N, r, p }) =>
      new Promise((resolve, reject) => {
        api.scrypt(passphrase, salt, KEY_LENGTH, { N, r, p, maxmem: 256 * N * r }, (error, key) =>
          error ? reject(error) : resolve(key),
        );
      }),
    createSha256: () => api.createHash('sha256'),
  };
}
