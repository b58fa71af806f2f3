import fc from 'fast-check';
import { expect, test } from 'vitest';
import { closed, feb, INR, payOf, percentOf, rule, SPLIT } from '../../test/pay';
import { sum } from '../money';
import { arrearsFor } from './arrears';
import { netOf, totalsOf } from './lines';
import { ROUNDINGS, RULE_KINDS } from './payRules';
import { fitRecoveries } from './recoveries';
import { UNPAID_CAUSES } from './unpaidDays';

const day = fc.integer({ min: 1, max: 28 }).map(feb);
const money = fc.nat(9_000_000);
const few = arbitrary => fc.array(arbitrary, { maxLength: 3 });
const changes = arbitrary => fc.dictionary(day, arbitrary, { maxKeys: 2 });
const week = fc.array(fc.constantFrom(0, 0.5, 1), { minLength: 7, maxLength: 7 });

const formula = fc.oneof(
  fc.record({ type: fc.constant('fixed'), amount: money, prorated: fc.boolean() }),
  fc.record({ type: fc.constant('slab'), slabs: few(fc.record({ from: money, amount: money })) }),
  fc
    .tuple(
      fc.nat(10_000),
      fc.record({
        partId: fc.constantFrom(null, 'basic'),
        cap: fc.option(money),
        ceiling: fc.option(money),
        rounding: fc.constantFrom(...ROUNDINGS),
      }),
    )
    .map(([hundredths, options]) => percentOf(hundredths / 100, options)),
);

const month = fc.record({
  joinDate: fc.oneof(fc.constant('2026-01-01'), day),
  exitDate: fc.oneof(fc.constant(null), day),
  salary: money,
  rises: changes(money),
  ownWeeks: changes(week),
  branchWeeks: changes(fc.record({ week })),
  entries: few(
    fc
      .tuple(fc.constantFrom('holiday', 'vacation', 'makeup'), day, day)
      .map(entry => closed(...entry)),
  ),
  away: fc.array(
    fc.record({
      date: day,
      days: fc.constantFrom(0.5, 1),
      cause: fc.constantFrom(...UNPAID_CAUSES),
    }),
  ),
  split: fc.constantFrom([], SPLIT),
  rules: few(fc.tuple(fc.constantFrom(...RULE_KINDS), formula)).map(rules =>
    rules.map((terms, index) => rule(`Rule ${index}`, ...terms)),
  ),
});

const extras = fc.record({
  manual: few(
    fc.record({
      kind: fc.constantFrom('allowance', 'deduction'),
      label: fc.constant('Manual'),
      rate: money,
      quantity: fc.constantFrom(undefined, 0.33, 2.5),
    }),
  ),
  advances: few(
    fc.record({
      amount: money,
      instalment: money,
      firstMonth: fc.constant('2027-01'),
      recovered: fc.constant(0),
    }),
  ),
});

const RUNS = { seed: 1, numRuns: 300 };

test('lines are whole minor units that add up to the totals', () => {
  fc.assert(
    fc.property(month, extras, (given, added) => {
      const pay = payOf({ ...given, ...added });
      const totalOf = kind =>
        sum(pay.lines.filter(line => line.kind === kind).map(line => line.amount));
      expect(pay.lines.every(({ amount }) => Number.isInteger(amount) && amount >= 0)).toBe(true);
      expect([pay.gross, pay.allowances, pay.lopDeduction, pay.otherDeductions]).toEqual(
        ['salary', 'allowance', 'lop', 'deduction'].map(totalOf),
      );
      expect(pay.net).toBe(pay.gross + pay.allowances - pay.lopDeduction - pay.otherDeductions);
      expect(pay.gross).toBe(payOf({ ...given, split: [] }).gross);
      expect(pay.lopDeduction).toBeLessThanOrEqual(pay.gross);
      expect(pay.paidDays).toBeGreaterThanOrEqual(0);
    }),
    RUNS,
  );
});

test('an advance never makes a net negative, or a negative one worse', () => {
  fc.assert(
    fc.property(month, extras, (given, { manual, advances }) => {
      const floor = Math.min(0, payOf({ ...given, manual }).net);
      expect(payOf({ ...given, manual, advances }).net).toBeGreaterThanOrEqual(floor);
    }),
    RUNS,
  );
});

test('after any back-dated changes, a month’s pay and its arrears equal a fresh calculation', () => {
  const laterRuns = fc.array(fc.tuple(month, money), { maxLength: 4 });
  fc.assert(
    fc.property(month, laterRuns, month, (first, between, last) => {
      const original = payOf(first).lines;
      const settled = [];
      const arrearsIf = given =>
        arrearsFor({ month: '2027-02', fresh: payOf(given).lines, original, settled }, INR);
      // The runs in between have only so much pay to recover from.
      for (const [given, room] of between) {
        const arrears = arrearsIf(given);
        settled.push(
          ...arrears.filter(line => line.kind !== 'deduction'),
          ...fitRecoveries(
            arrears.filter(line => line.kind === 'deduction'),
            room,
            INR,
          ),
        );
      }
      settled.push(...arrearsIf(last));

      const paid = [...original, ...settled];
      const fresh = payOf(last);
      for (const refId of [undefined, 'Rule 0', 'Rule 1', 'Rule 2']) {
        const under = lines => netOf(lines.filter(line => line.refId === refId));
        expect(under(paid)).toBe(under(fresh.lines));
      }
      expect(totalsOf(paid).employerContributions).toBe(fresh.employerContributions);
      expect(arrearsIf(last)).toEqual([]);
    }),
    RUNS,
  );
});
