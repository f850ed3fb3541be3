import nodeCrypto from 'node:crypto';
import fc from 'fast-check';
import { createCryptoProvider } from '@/device/cryptoProvider';
import { formatRecoveryCode, parseRecoveryCode, SYNC_KEY_LENGTH } from './recoveryCode';

const crypto = createCryptoProvider(nodeCrypto);
const syncKeys = fc.uint8Array({ minLength: SYNC_KEY_LENGTH, maxLength: SYNC_KEY_LENGTH });

test('formats a key as eight groups of four characters', () => {
  expect(formatRecoveryCode(crypto, new Uint8Array(SYNC_KEY_LENGTH))).toMatch(/^(0000-){6}00\w\w-\w{4}$/);
});

test('parses a code typed in lower case, with spaces and look-alike characters', () => {
  fc.assert(
    fc.property(syncKeys, (syncKey) => {
      const typedCode = formatRecoveryCode(crypto, syncKey)
        .toLowerCase()
        .replaceAll('-', ' ')
        .replaceAll('0', 'o')
        .replace('1', 'l')
        .replaceAll('1', 'I');

      expect(parseRecoveryCode(crypto, ` ${typedCode}\n`)).toEqual(syncKey);
    }),
  );
});

test('rejects a code with one wrong character', () => {
  fc.assert(
    fc.property(syncKeys, fc.nat(31), (syncKey, index) => {
      const characters = [...formatRecoveryCode(crypto, syncKey).replaceAll('-', '')];
      characters[index] = characters[index] === 'A' ? 'B' : 'A';

      expect(parseRecoveryCode(crypto, characters.join(''))).toBeNull();
    }),
  );
});

test('returns null for arbitrary text', () => {
  fc.assert(fc.property(fc.string({ unit: 'binary' }), (text) => parseRecoveryCode(crypto, text) === null));
});
