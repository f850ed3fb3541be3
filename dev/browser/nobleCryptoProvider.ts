import { gcm } from '@noble/ciphers/aes';
import { hkdf } from '@noble/hashes/hkdf';
import { scryptAsync } from '@noble/hashes/scrypt';
import { sha256 } from '@noble/hashes/sha2';
import { KEY_LENGTH, type CryptoProvider } from '@/core/ports/cryptoProvider';

/** Web Crypto is asynchronous and has no scrypt, so the preview uses the noble libraries. */
export const nobleCryptoProvider: CryptoProvider = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  createUuid: () => crypto.randomUUID(),
  encrypt: (plaintext, { key, nonce, associatedData }) => gcm(key, nonce, associatedData).encrypt(plaintext),
  decrypt: (ciphertextAndTag, { key, nonce, associatedData }) =>
    gcm(key, nonce, associatedData).decrypt(ciphertextAndTag),
  deriveKey: (key, info) => hkdf(sha256, key, undefined, info, KEY_LENGTH),
  derivePassphraseKey: (passphrase, salt, parameters) =>
    scryptAsync(passphrase, salt, { ...parameters, dkLen: KEY_LENGTH }),
  createSha256: () => sha256.create(),
};
