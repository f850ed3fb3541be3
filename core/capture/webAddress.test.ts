import fc from 'fast-check';
import { parseWebAddress } from './webAddress';

test.each([
  [' https://example.com/bill.pdf ', 'https://example.com/bill.pdf'],
  ['example.com/my bill.pdf', 'https://example.com/my%20bill.pdf'],
  ['example.com:8443/bill.pdf', 'https://example.com:8443/bill.pdf'],
  ['HTTPS://Example.com/Bill.pdf', 'https://example.com/Bill.pdf'],
])('accepts %j', (text, url) => {
  expect(parseWebAddress(text)).toEqual({ url });
});

test.each([
  ['', 'invalid'],
  ['my gas bill', 'invalid'],
  ['https://name:secret@example.com/bill.pdf', 'invalid'],
  ['http://example.com/bill.pdf', 'insecure'],
  ['file:///bill.pdf', 'insecure'],
])('rejects %j as %s', (text, error) => {
  expect(parseWebAddress(text)).toEqual({ error });
});

test('returns only https URLs for any text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.webUrl()), (text) => {
      const result = parseWebAddress(text);
      expect('error' in result || result.url.startsWith('https://')).toBe(true);
    }),
  );
});
