import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney } from './format';
import { minorUnits, parseMoney, scale, toDecimal } from './money';

const currency = digits => ({ code: 'XXX', digits });

test.each([
  ['30000', 2, 3, '3913.04'],
  ['30000', 2, 23, '30000.00'],
  ['300000', 0, 1, '13043'],
  ['900', 3, 1, '39.130'],
])('%s with %i decimals, for %i of 23 days, is %s', (gross, digits, days, share) => {
  expect(toDecimal(scale(parseMoney(gross, currency(digits)), days, 23), currency(digits))).toBe(
    share,
  );
});

test('halves round away from zero', () => {
  expect([scale(minorUnits(5), 1, 2), scale(minorUnits(-5), 1, 2)]).toEqual([3, -3]);
});

test.each(['1.005', '1e3', '', '1,000'])('%j is no amount with two decimals', text => {
  expect(parseMoney(text, currency(2))).toBeNull();
});

test('an amount survives being written and read', () => {
  fc.assert(
    fc.property(fc.maxSafeInteger(), fc.constantFrom(0, 2, 3), (units, digits) => {
      expect(parseMoney(toDecimal(minorUnits(units), currency(digits)), currency(digits))).toBe(
        units,
      );
    }),
    { seed: 1 },
  );
});

test.each([
  ['120000.00', 'INR', '₹1,20,000.00'],
  ['-1234567.50', 'USD', '−$1,234,567.50'],
  ['39.130', 'KWD', 'KWD 39.130'],
])('%s %s shows as %s', (decimal, code, shown) => {
  expect(formatMoney(decimal, code)).toBe(shown);
});
