import nodeCrypto from 'node:crypto';
import { createCryptoProvider } from './cryptoProvider';

const crypto = createCryptoProvider(nodeCrypto);
const parameters = { key: new Uint8Array(32), nonce: new Uint8Array(12), associatedData: Uint8Array.of(1) };

test('rejects an empty message whose tag is truncated', () => {
  const truncatedTag = crypto.encrypt(new Uint8Array(0), parameters).subarray(0, 4);

  expect(() => crypto.decrypt(truncatedTag, parameters)).toThrow('at least 16 bytes');
});
