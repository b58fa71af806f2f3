import { expect, test } from 'vitest';
import { describeFormula, describeInstalments } from './describePay';

const percent = { type: 'percent', percent: 12, partId: null, cap: null, ceiling: null };

test.each([
  [{ type: 'fixed', amount: 1600, prorated: true }, '1600 a month, by paid days'],
  [{ ...percent, partId: 'b', cap: 1800, rounding: 'exact' }, '12% of earned Basic, at most 1800'],
  [
    { ...percent, ceiling: 21000, rounding: 'up' },
    '12% of earned pay, rounded up, for salaries up to 21000',
  ],
  [{ type: 'slab', slabs: [{ from: 15000, amount: 150 }] }, '150 from 15000'],
  [{ type: 'yearly', amount: 9000 }, '9000 a year'],
])('formula %# in words', (formula, words) => {
  expect(describeFormula(formula, [{ id: 'b', name: 'Basic' }], String)).toBe(words);
});

test.each([
  [20_000, 6000, '3 instalments of 6,000, then 2,000'],
  [12_000, 6000, '2 instalments of 6,000'],
  [500, 6000, '1 instalment of 500'],
  [0, 6000, null],
  [500, 0, null],
])('%i at %i a month is %s', (owed, instalment, words) => {
  expect(describeInstalments(owed, instalment, { code: 'JPY', digits: 0 })).toBe(words);
});
