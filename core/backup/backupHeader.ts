import { concatBytes, decodeUtf8, encodeHex, encodeUtf8 } from '@/core/bytes';
import { UserFacingError } from '@/core/errors';
import type { CryptoProvider } from '@/core/ports/cryptoProvider';
import type { FileReader } from '@/core/ports/fileSystem';
import { DamagedBackupError, TruncatedBackupError, WrongPassphraseError } from './backupErrors';

// The header is FORMAT_ID, the scrypt parameters log2(N), r and p, the salt, the key check and the checksum.
export const FORMAT_ID = 'DFB1';
const PARAMETER_OFFSET = FORMAT_ID.length;
const SALT_OFFSET = PARAMETER_OFFSET + 3;
const SALT_LENGTH = 16;
const KEY_CHECK_OFFSET = SALT_OFFSET + SALT_LENGTH;
const KEY_CHECK_LENGTH = 16;
const CHECKSUM_OFFSET = KEY_CHECK_OFFSET + KEY_CHECK_LENGTH;
const CHECKSUM_LENGTH = 8;
export const HEADER_LENGTH = CHECKSUM_OFFSET + CHECKSUM_LENGTH;

/** N = 2^15, r = 8, p = 3 needs 32 MiB, which any phone can spare. */
const SCRYPT_PARAMETERS = Uint8Array.of(15, 8, 3);

function getChecksum(crypto: CryptoProvider, bytes: Uint8Array): Uint8Array {
  const hash = crypto.createSha256();
  hash.update(bytes);
  return hash.digest().subarray(0, CHECKSUM_LENGTH);
}

/** Keyboards compose accented letters differently, so the passphrase is normalised. */
async function deriveKeys(crypto: CryptoProvider, passphrase: string, salt: Uint8Array) {
  const [logN = 0, r = 0, p = 0] = SCRYPT_PARAMETERS;
  const passphraseBytes = encodeUtf8(passphrase.normalize('NFKC'));
  const rootKey = await crypto.derivePassphraseKey(passphraseBytes, salt, { N: 2 ** logN, r, p });
  return {
    key: crypto.deriveKey(rootKey, 'duefolio backup encryption'),
    keyCheck: crypto.deriveKey(rootKey, 'duefolio backup key check').subarray(0, KEY_CHECK_LENGTH),
  };
}

export async function createHeader(crypto: CryptoProvider, passphrase: string) {
  const salt = crypto.getRandomBytes(SALT_LENGTH);
  const { key, keyCheck } = await deriveKeys(crypto, passphrase, salt);
  const fields = concatBytes([encodeUtf8(FORMAT_ID), SCRYPT_PARAMETERS, salt, keyCheck]);
  return { key, header: concatBytes([fields, getChecksum(crypto, fields)]) };
}

/** Throws `UserFacingError` unless the file starts with an intact header of this format. */
export function readHeader(crypto: CryptoProvider, reader: FileReader): Uint8Array {
  const header = reader.read(0, HEADER_LENGTH);
  const formatId = decodeUtf8(header.subarray(0, PARAMETER_OFFSET));
  if (!formatId.startsWith('DFB')) {
    throw new UserFacingError(
      `Expected header ${FORMAT_ID}, received ${formatId}`,
      'This file isn’t a Duefolio backup. Choose one that ends in “.duefolio”.',
    );
  }
  if (header.length < HEADER_LENGTH) throw new TruncatedBackupError(header.length);
  const checksum = getChecksum(crypto, header.subarray(0, CHECKSUM_OFFSET));
  if (encodeHex(checksum) !== encodeHex(header.subarray(CHECKSUM_OFFSET))) throw new DamagedBackupError(0);
  const parameters = encodeHex(header.subarray(PARAMETER_OFFSET, SALT_OFFSET));
  if (formatId !== FORMAT_ID || parameters !== encodeHex(SCRYPT_PARAMETERS)) {
    throw new UserFacingError(
      `Format ${formatId} with scrypt parameters 0x${parameters} is not supported`,
      'This backup was made by a newer version of Duefolio. Update the app to restore it.',
    );
  }
  return header;
}

/** Returns the key of the backup's frames. Throws `WrongPassphraseError`. */
export async function deriveBackupKey(crypto: CryptoProvider, header: Uint8Array, passphrase: string) {
  const { key, keyCheck } = await deriveKeys(crypto, passphrase, header.slice(SALT_OFFSET, KEY_CHECK_OFFSET));
  if (encodeHex(keyCheck) !== encodeHex(header.subarray(KEY_CHECK_OFFSET, CHECKSUM_OFFSET))) {
    throw new WrongPassphraseError();
  }
  return key;
}
