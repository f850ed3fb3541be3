import fc from 'fast-check';
import { parseAmountInput } from './amountInput';
import { createFormatters } from './formatters';

test.each([
  ['84,50', 8450, 'EUR'],
  ['84.5', 8450, 'EUR'],
  ['1.234,56', 123456, 'EUR'],
  ['1,234.56', 123456, 'EUR'],
  ['1 234,56 €', 123456, 'EUR'],
  ['1.234.567', 123456700, 'EUR'],
  ['£1,200', 120000, 'GBP'],
  ["chf 1'200.-", 120000, 'CHF'],
  ['−12,00', -1200, 'EUR'],
  ['¥1,200', 1200, 'JPY'],
  ['0.125 KWD', 125, 'KWD'],
])('parses %s', (text, amountMinor, currency) => {
  expect(parseAmountInput(text, 'EUR')).toEqual({ money: { amountMinor, currency } });
});

test.each([
  ['1.234', 'ambiguous'],
  ['12.3456', 'tooManyDecimals'],
  ['1,2,3', 'notANumber'],
  ['84 50', 'notANumber'],
  ['12 pcs', 'unknownCurrency'],
  ['about 5', 'notANumber'],
  ['1234567890123', 'tooLarge'],
])('rejects %s as %s', (text, error) => {
  expect(parseAmountInput(text, 'EUR')).toEqual({ error });
});

test('parses back every formatted amount', () => {
  const locales = fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH', 'nl-NL', 'en-IN');
  fc.assert(
    fc.property(locales, fc.integer({ min: -1e11, max: 1e11 }), (locale, amountMinor) => {
      const money = { amountMinor, currency: 'EUR' };

      expect(parseAmountInput(createFormatters(locale).formatMoney(money), 'GBP')).toEqual({ money });
    }),
  );
});
