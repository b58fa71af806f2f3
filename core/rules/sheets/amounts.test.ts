import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountReadings, markFor, marksInUse } from './amounts';

function read(text, others = [], decimalPlaces = 2) {
  const readings = amountReadings(text);
  const mark = markFor(readings, marksInUse([text, ...others].map(amountReadings)), decimalPlaces);
  return mark ? readings[mark] : 'ask';
}

test.each([
  ['30000', '30000'],
  ['30,000', '30000'],
  ['30.000', '30000'],
  ['1,20,000', '120000'],
  ['30.000,50', '30000.50'],
  ['30,000.50', '30000.50'],
  ['30 000,5', '30000.5'],
  ['30’000.50', '30000.50'],
  ['12,5', '12.5'],
  ['0.125', '0.125'],
  ['Rs.500', '500'],
  ['Rs. 30,000/-', '30000'],
  ['₹ 1,20,000.00', '120000.00'],
  ['US$1,234,567', '1234567'],
  ['$.50', '0.50'],
  ['30.000,- €', '30000'],
  ['30000 INR', '30000'],
  ['-₹500', '-500'],
  ['３００', '300'],
  ['3,00,00', undefined],
  ['1.2.3', undefined],
  ['20000-30000', undefined],
  ['#REF!', undefined],
  ['3.000050E+04', '30000.5'],
  ['1.20E+05', undefined],
])('%s is %s', (text, decimal) => {
  expect(read(text)).toBe(decimal);
});

test.each([
  ['30,000', ['30.000,50'], 2, '30000'],
  ['833.333', ['1250.5'], 2, 'ask'],
  ['833.333', ['1250,5'], 2, '833333'],
  ['900.000', [], 3, '900.000'],
  ['900.000', ['1.200,500'], 3, '900000'],
  ['1,200', ['950.5'], 3, '1200'],
  ['1,200', [], 3, 'ask'],
])('%s beside %j, in a currency of %i places, is %s', (text, others, places, decimal) => {
  expect(read(text, others, places)).toBe(decimal);
});

test('any amount reads back from the way that any of these regions writes it', () => {
  const formats = ['en-US', 'en-IN', 'de-DE', 'fr-FR', 'de-CH'].map(
    locale => new Intl.NumberFormat(locale),
  );
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(...formats), (cents, format) => {
      expect(Number(read(format.format(cents / 100)))).toBe(cents / 100);
    }),
    { seed: 1, numRuns: 500 },
  );
});
