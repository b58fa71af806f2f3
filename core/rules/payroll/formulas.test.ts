import { expect, test } from 'vitest';
import { feb, INR, payOf, percentOf, rule, rupees, SPLIT, unpaidLeave } from '../../test/pay';
import { addMonths } from '../dates';
import { evaluateExample } from './formulas';
import { ruleApplies } from './payRules';

const slabsFrom = (...starts) => ({
  type: 'slab',
  slabs: starts.map((from, index) => ({ from: rupees(from), amount: rupees(100 * (index + 1)) })),
});

// prettier-ignore
test.each([
  [{ type: 'fixed', amount: rupees(1000), prorated: false }, 1000, '1,000 a month'],
  [{ type: 'fixed', amount: rupees(1000), prorated: true }, 900, '1,000 a month, for 18 of 20 days'],
  [percentOf(12, { partId: 'basic' }), 1620, '12% of 13,500 earned Basic'],
  [percentOf(12, { cap: rupees(1800) }), 1800, '12% of 27,000 earned pay, capped at 1,800'],
  [percentOf(0.75), 202.5, '0.75% of 27,000 earned pay'],
  [percentOf(0.75, { rounding: 'nearest' }), 203, '0.75% of 27,000 earned pay, rounded'],
  [percentOf(0.73, { rounding: 'up' }), 198, '0.73% of 27,000 earned pay, rounded up'],
  [percentOf(1, { rounding: 'up' }), 270, '1% of 27,000 earned pay, rounded up'],
  [percentOf(0.77, { rounding: 'down' }), 207, '0.77% of 27,000 earned pay, rounded down'],
  [percentOf(1, { ceiling: rupees(30_000) }), 270, '1% of 27,000 earned pay'],
  [percentOf(1, { ceiling: rupees(29_000) }), 0, 'Only for salaries up to 29,000'],
  [slabsFrom(10_000, 27_000, 27_000.01), 200, 'Earned pay of 27,000 is in the slab from 27,000'],
  [slabsFrom(28_000), 0, 'Earned pay of 27,000 is below the first slab'],
  [{ type: 'yearly', amount: rupees(9000) }, 4500, '9,000 a year ÷ 2 months left'],
])('on 30,000 with two unpaid days, rule %# gives the same in a payslip and an example', (formula, amount, working) => {
  const worked = { amount: rupees(amount), working };
  const rules = [rule('Rule', 'deduction', formula)];
  const { lines } = payOf({ split: SPLIT, away: unpaidLeave(feb(9), feb(10)), rules });
  expect(lines.filter(line => line.refId)).toMatchObject(amount ? [worked] : []);

  const example = { currency: INR, split: SPLIT, monthlySalary: rupees(30_000), unpaidDays: 2, monthsLeft: 2 };
  expect(evaluateExample(formula, example)).toEqual(worked);
});

test('an employer’s contribution stands beside the net', () => {
  const rules = [
    rule('Travel', 'allowance', percentOf(5)),
    rule('Fund', 'deduction', percentOf(10)),
    rule('Pension', 'employer', percentOf(8)),
  ];
  expect(payOf({ rules })).toMatchObject({
    allowances: rupees(1500),
    otherDeductions: rupees(3000),
    employerContributions: rupees(2400),
    net: rupees(28_500),
  });
});

test('a yearly amount that is raised in October is met exactly by the year’s end', () => {
  let taken = 0;
  for (let index = 0; index < 12; index++) {
    const amount = rupees(index < 6 ? 10_000 : 25_000);
    const rules = [rule('Tax', 'deduction', { type: 'yearly', amount })];
    taken += payOf({
      month: addMonths('2026-04', index),
      rules,
      takenThisYear: { Tax: taken },
    }).otherDeductions;
  }
  expect(taken).toBe(rupees(25_000));
});

test('a yearly amount takes nothing once it is met, and the rest in its own last month', () => {
  const tax = rule('Tax', 'deduction', { type: 'yearly', amount: rupees(9000) });
  expect(payOf({ rules: [tax], takenThisYear: { Tax: rupees(9500) } }).otherDeductions).toBe(0);
  expect(payOf({ rules: [{ ...tax, lastMonth: '2027-02' }] }).otherDeductions).toBe(rupees(9000));
});

test.each([
  [{}, true],
  [{ firstMonth: '2027-03' }, false],
  [{ lastMonth: '2027-02' }, true],
  [{ lastMonth: '2027-01' }, false],
  [{ branchId: 'main' }, true],
  [{ branchId: 'north' }, false],
  [{ employeeId: 'meera' }, true],
  [{ employeeId: 'arjun' }, false],
])('a rule with %j applies to Meera of the main branch in February: %s', (fields, applies) => {
  const dated = { ...rule('Fund', 'deduction', percentOf(1)), ...fields };
  expect(ruleApplies(dated, '2027-02', { employeeId: 'meera', branchId: 'main' })).toBe(applies);
});
