import { expect, test } from 'vitest';
import { absent, closed, feb, payOf, rupees, SPLIT, unpaidLeave } from '../../test/pay';
import { BEGINNING, datesBetween, datesIn } from '../dates';
import { toDecimal } from '../money';
import { reasonsForChange } from './comparison';
import { financialYearOf } from './financialYear';

const MONDAY_TO_WEDNESDAY = [1, 1, 1, 0, 0, 0, 0];
const MONDAY_TO_SATURDAY = [1, 1, 1, 1, 1, 1, 0];
const ALTERNATE_SATURDAYS = [2, 4].map(nth => ({ nth, weekday: 6 }));
const march = { month: '2027-03' };
const allFebruary = kind => [closed(kind, feb(1), feb(28))];

// prettier-ignore
test.each([
  // case, what differs, gross, lopDays, lopDeduction, working days
  ['a plain month', {}, 30_000, 0, 0, 20],
  ['two unpaid days', { away: unpaidLeave(feb(9), feb(10)) }, 30_000, 2, 3000, 20],
  ['three unpaid days in March', { ...march, away: unpaidLeave(...datesBetween('2027-03-01', '2027-03-03')) }, 30_000, 3, 3913.04, 23],
  ['unpaid leave and an absence, rounded together', { ...march, away: [...unpaidLeave('2027-03-01', '2027-03-02'), absent('2027-03-03')] }, 30_000, 3, 3913.04, 23],
  ['all of March unpaid', { ...march, away: unpaidLeave(...datesIn('2027-03')) }, 30_000, 23, 30_000, 23],
  ['unpaid leave around a weekend and a holiday', { away: unpaidLeave(...datesBetween(feb(19), feb(23))), entries: [closed('holiday', feb(22))] }, 30_000, 2, 3157.89, 19],
  ['a paid half day and no check-in', { away: [absent(feb(9), 0.5)] }, 30_000, 0.5, 750, 20],
  ['unpaid leave and an absence on one date', { away: [...unpaidLeave(feb(9)), absent(feb(9))] }, 30_000, 1, 1500, 20],
  ['absence where it is not deducted', { deductAbsence: false, away: [absent(feb(8)), ...unpaidLeave(feb(9))] }, 30_000, 1, 1500, 20],
  ['joining on the 15th', { joinDate: feb(15) }, 15_000, 0, 0, 20],
  ['a rise from the 15th', { rises: { [feb(15)]: rupees(36_000) } }, 33_000, 0, 0, 20],
  ['an unpaid day on each side of a rise', { rises: { [feb(15)]: rupees(36_000) }, away: unpaidLeave(feb(12), feb(15)) }, 33_000, 2, 3300, 20],
  ['unpaid leave after the last day', { exitDate: feb(12), away: unpaidLeave(feb(22)) }, 15_000, 0, 0, 20],
  ['going part-time from the 15th', { ownWeeks: { [feb(15)]: MONDAY_TO_WEDNESDAY }, rises: { [feb(15)]: rupees(18_000) } }, 24_000, 0, 0, 16],
  ['a part-timer’s unpaid Wednesday and Thursday', { salary: rupees(18_000), ownWeeks: { [BEGINNING]: MONDAY_TO_WEDNESDAY }, away: unpaidLeave(feb(3), feb(4)) }, 18_000, 1, 1500, 12],
  ['the 2nd and 4th Saturday off', { salary: rupees(22_000), branchWeeks: { [BEGINNING]: { week: MONDAY_TO_SATURDAY, weekdayOffs: ALTERNATE_SATURDAYS } }, away: unpaidLeave(feb(6), feb(13)) }, 22_000, 1, 1000, 22],
  ['an unpaid half Saturday', { salary: rupees(22_000), branchWeeks: { [BEGINNING]: { week: [1, 1, 1, 1, 1, 0.5, 0] } }, away: unpaidLeave(feb(6)) }, 22_000, 0.5, 500, 22],
  ['a branch that opens on Saturdays from the 15th', { branchWeeks: { [feb(15)]: { week: MONDAY_TO_SATURDAY } }, away: unpaidLeave(feb(9), feb(20)) }, 30_000, 2, 2750, 22],
  ['an absence in a month that is mostly vacation', { entries: [closed('vacation', feb(3), feb(28))], away: [absent(feb(1)), absent(feb(9))] }, 30_000, 1, 1500, 20],
  ['unpaid leave through a vacation', { entries: allFebruary('vacation'), away: unpaidLeave(...datesIn('2027-02')) }, 30_000, 20, 30_000, 20],
  ['no working days', { entries: allFebruary('holiday'), away: unpaidLeave(feb(9)) }, 30_000, 0, 0, 28],
  ['joining in a month with no working days', { entries: allFebruary('holiday'), joinDate: feb(22) }, 7500, 0, 0, 28],
  ['having left the month before', { exitDate: '2027-01-31' }, 0, 0, 0, 0],
])('%s', (_, given, gross, lopDays, lopDeduction, workingDays) => {
  expect(payOf(given)).toMatchObject({
    gross: rupees(gross),
    lopDays,
    lopDeduction: rupees(lopDeduction),
    net: rupees(gross - lopDeduction),
    workingDays,
  });
});

test.each([
  ['JPY', 0, 300_000, '13043', '300,000 ÷ 23 days × 1: 1 March, unpaid leave'],
  ['KWD', 3, 900_000, '39.130', '900 ÷ 23 days × 1: 1 March, unpaid leave'],
])('an unpaid day is rounded to the minor unit of %s', (code, digits, salary, cost, working) => {
  const currency = { code, digits };
  const pay = payOf({ ...march, currency, salary, away: unpaidLeave('2027-03-01') });
  expect(toDecimal(pay.lopDeduction, currency)).toBe(cost);
  expect(pay.lines[1].working).toBe(working);
});

// prettier-ignore
test.each([
  [{}, '30,000 a month'],
  [{ rises: { [feb(15)]: rupees(30_000) } }, '30,000 a month'],
  [{ rises: { [feb(15)]: rupees(36_000) } }, '30,000 ÷ 20 days × 10 (1 to 14 February) + 36,000 ÷ 20 days × 10 (15 to 28 February)'],
  [{ entries: allFebruary('holiday'), joinDate: feb(28) }, '30,000 ÷ 28 calendar days × 1 (28 February)'],
  [{ away: unpaidLeave(feb(10), feb(9)) }, '30,000 ÷ 20 days × 2: 9 and 10 February, unpaid leave'],
  [{ away: [absent(feb(3), 0.5), ...unpaidLeave(feb(9))] }, '30,000 ÷ 20 days × 1.5: 3 February, absent for half a day; 9 February, unpaid leave'],
  [{ split: SPLIT }, 'Gross less Basic and House rent. Gross is 30,000 a month'],
])('a line explains itself, case %#', (given, working) => {
  expect(payOf(given).lines.at(-1).working).toBe(working);
});

test('the last part of a split takes what rounding leaves', () => {
  const { lines } = payOf({ split: SPLIT, salary: rupees(100.03) });
  expect(lines.map(line => line.amount)).toEqual([50.02, 20.01, 30].map(rupees));
});

test('a manual line can be a quantity times a rate', () => {
  const manual = [{ kind: 'allowance', label: 'Lectures', rate: rupees(600), quantity: 14 }];
  expect(payOf({ manual }).lines[1]).toMatchObject({ amount: rupees(8400), working: '14 × 600' });
});

test('a net that deductions make negative is never clamped', () => {
  const manual = [{ kind: 'deduction', label: 'Damage', rate: rupees(31_000) }];
  expect(payOf({ manual }).net).toBe(rupees(-1000));
});

const ADVANCE = {
  id: 'a',
  amount: rupees(20_000),
  instalment: rupees(6000),
  firstMonth: '2027-02',
  recovered: 0,
};

// prettier-ignore
test.each([
  ['the first instalment', {}, {}, 6000],
  ['the last', { recovered: rupees(18_000) }, {}, 2000],
  ['nothing before its first month', { firstMonth: '2027-03' }, {}, 0],
  ['no more than the pay', {}, { exitDate: feb(3) }, 4500],
  ['nothing from no pay', {}, { away: unpaidLeave(...datesIn('2027-02')) }, 0],
])('an advance recovers %s', (_, advance, given, recovered) => {
  const pay = payOf({ ...given, advances: [{ ...ADVANCE, ...advance }] });
  expect(pay.otherDeductions).toBe(rupees(recovered));
});

test('a change from last month is explained by its largest causes', () => {
  const manual = [{ kind: 'allowance', label: 'Exam duty', rate: rupees(500) }];
  const now = payOf({ split: SPLIT, salary: rupees(36_000), away: unpaidLeave(feb(9)) });
  expect(reasonsForChange(now.lines, payOf({ manual }).lines)).toEqual([
    { label: 'Gross', effect: rupees(6000) },
    { label: 'Leave without pay', effect: rupees(-1800) },
    { label: 'Exam duty last month', effect: rupees(-500) },
  ]);
});

test.each([
  ['2027-03', 4, '2026-04', '2027-03'],
  ['2027-04', 4, '2027-04', '2028-03'],
  ['2027-12', 1, '2027-01', '2027-12'],
])('%s, in a financial year from month %i, lies in %s to %s', (month, start, first, last) => {
  expect(financialYearOf(month, start)).toEqual({ first, last });
});
