export interface CipherParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

export interface ScryptParameters {
  N: number;
  r: number;
  p: number;
}

export const KEY_LENGTH = 32;
export const NONCE_LENGTH = 12;
export const TAG_LENGTH = 16;

export interface CryptoProvider {
  getRandomBytes(byteCount: number): Uint8Array;
  createUuid(): string;
  /** AES-256-GCM. Returns the ciphertext followed by the tag. */
  encrypt(plaintext: Uint8Array, parameters: CipherParameters): Uint8Array;
  /** Throws if authentication fails. */
  decrypt(ciphertextAndTag: Uint8Array, parameters: CipherParameters): Uint8Array;
  /** HKDF-SHA-256 with an empty salt. Returns `KEY_LENGTH` bytes. */
  deriveKey(key: Uint8Array, info: string): Uint8Array;
  /** scrypt. Returns `KEY_LENGTH` bytes. */
  derivePassphraseKey(
    passphrase: Uint8Array,
    salt: Uint8Array,
    parameters: ScryptParameters,
  ): Promise<Uint8Array>;
  createSha256(): { update(bytes: Uint8Array): unknown; digest(): Uint8Array };
}
