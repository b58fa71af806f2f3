import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MONDAY_TO_FRIDAY, type BranchTerms, type Week } from '../calendar';
import { addDays, BEGINNING } from '../dates';
import { charge, paidDays } from './charging';
import { countDates, type Half } from './counting';
import { ledgerOf, spendable, totalDays, type Account, type LeaveTerms } from './ledger';
import { CALENDAR_YEARS, leaveYearOf, nameOfYear, yearAfter } from './years';

const year = (number: number) => leaveYearOf(CALENDAR_YEARS, `${number}-01-01`);

function accountWith(terms: Partial<LeaveTerms> = {}, rest: Partial<Account> = {}): Account {
  const usual = { annualQuota: 10, accrual: 'yearly', prorated: false, carryOverCap: 0 } as const;
  return {
    yearStarts: CALENDAR_YEARS,
    terms: [{ startsOn: BEGINNING, ...usual, ...terms }],
    joinDate: '2020-01-01',
    exitDate: null,
    keptFrom: '2027-01-31',
    entries: [],
    ...rest,
  };
}

const took = (days: number, date: string): Partial<Account> => ({
  entries: [{ kind: 'taken', date, days: -days }],
});

function datesOf(start: string, end: string, half: Half | null = null, week = MONDAY_TO_FRIDAY) {
  const terms = { startsOn: BEGINNING, week, weekdayOffs: [] } as unknown as BranchTerms;
  const posting = {
    startsOn: BEGINNING,
    branchId: 'main',
    week: null,
    workStart: null,
    checkInRequired: true,
  };
  return countDates(
    { termsByBranch: new Map([['main', [terms]]]), entries: [] },
    { joinDate: '2020-01-01', exitDate: null, postings: [posting] },
    { start, end, half },
    { paid: true },
  );
}

describe('leave years', () => {
  test.each([
    [1, '2027-12-31', '2027-01-01', '2027-12-31', '2027'],
    [4, '2027-03-31', '2026-04-01', '2027-03-31', '2026–27'],
    [3, '2027-03-01', '2027-03-01', '2028-02-29', '2027–28'],
  ])('starting in month %i, %s falls in %s to %s', (month, date, start, end, name) => {
    expect(leaveYearOf([{ startsOn: BEGINNING, month }], date)).toEqual({ start, end });
    expect(nameOfYear({ start, end })).toBe(name);
  });

  test('follow each other without gap or overlap across a change of month', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 12 }), fc.nat(1200), (month, offset) => {
        const starts = [...CALENDAR_YEARS, { startsOn: '2028-01-01', month }];
        const date = addDays('2026-06-01', offset);
        const found = leaveYearOf(starts, date);
        expect(found.start <= date && date <= found.end).toBe(true);
        expect(yearAfter(starts, found).start).toBe(addDays(found.end, 1));
      }),
      { seed: 1 },
    );
  });
});

const HALF_SATURDAYS: Week = [1, 1, 1, 1, 1, 0.5, 0];

test.each([
  ['a week', '2027-02-08', '2027-02-14', null, MONDAY_TO_FRIDAY, 5],
  ['a week with half Saturdays', '2027-02-08', '2027-02-14', null, HALF_SATURDAYS, 5.5],
  ['a second half', '2027-02-08', '2027-02-08', 'second', MONDAY_TO_FRIDAY, 0.5],
  ['the first half of a half Saturday', '2027-02-13', '2027-02-13', 'first', HALF_SATURDAYS, 0.5],
  ['the second half of a half Saturday', '2027-02-13', '2027-02-13', 'second', HALF_SATURDAYS, 0],
] as const)('the working days in %s', (_name, start, end, half, week, days) => {
  expect(totalDays(datesOf(start, end, half, week))).toBe(days);
});

const MONTHLY = { annualQuota: 12, accrual: 'monthly' } as const;

test.each<[string, Partial<LeaveTerms>, Partial<Account>, number]>([
  ['a joiner gets the whole quota', {}, { joinDate: '2027-09-20' }, 10],
  ['a prorated joiner gets four months', { prorated: true }, { joinDate: '2027-09-20' }, 3.5],
  ['twelve uneven months make the quota', { accrual: 'monthly' }, {}, 10],
  ['accrual stops with the exit month', MONTHLY, { exitDate: '2027-03-02' }, 3],
  ['a year after the exit grants nothing', {}, { exitDate: '2026-12-31' }, 0],
  ['years before the records carry nothing over', { carryOverCap: 10 }, {}, 10],
  ['carry-over builds up to its cap', { carryOverCap: 25 }, { keptFrom: '2024-01-01' }, 35],
  [
    'an overdrawn year leaves no debt',
    { carryOverCap: 5 },
    { keptFrom: '2026-01-01', ...took(12, '2026-05-04') },
    10,
  ],
])('in 2027, %s', (_name, terms, rest, days) => {
  expect(totalDays(ledgerOf(accountWith(terms, rest), year(2027)))).toBe(days);
});

test.each<[string, Partial<LeaveTerms>, Partial<Account>, number]>([
  ['only what has accrued', MONTHLY, {}, 3],
  ['days that December’s leave does not need', MONTHLY, took(5, '2027-12-06'), 3],
  ['none that April’s leave needs', MONTHLY, took(3, '2027-04-05'), 1],
  ['none that next year’s leave needs', { carryOverCap: 6 }, took(14, '2028-01-10'), 6],
  ['nothing of an overdrawn balance', {}, took(12, '2027-02-01'), 0],
])('March can spend %s', (_name, terms, rest, days) => {
  expect(spendable(accountWith(terms, rest), '2027-03-15')).toBe(days);
});

test('unpaid days stay unpaid when the balance grows later', () => {
  const dates = datesOf('2027-02-08', '2027-02-12');
  const approved = charge(accountWith({ annualQuota: 2 }), dates);
  const richer = accountWith({ annualQuota: 20 }, { entries: approved.entries });
  expect(charge(richer, dates, approved.charges)).toEqual({ ...approved, entries: [] });
});

test('under any terms, approvals in any order overdraw no year, and withdrawal undoes each', () => {
  const terms = fc.record({
    annualQuota: fc.nat(30).map(halves => halves / 2),
    accrual: fc.constantFrom('yearly', 'monthly'),
    carryOverCap: fc.nat(12),
  });
  const requests = fc.array(fc.tuple(fc.nat(800), fc.nat(20)), { maxLength: 8 });
  fc.assert(
    fc.property(terms, requests, (chosen, spans) => {
      const account = accountWith(chosen);
      for (const [offset, length] of spans) {
        const start = addDays('2027-01-01', offset);
        const { charges, entries } = charge(account, datesOf(start, addDays(start, length)));
        account.entries = [...account.entries, ...entries];
        expect(totalDays(entries) + paidDays(charges)).toBe(0);
        expect(totalDays(charge(account, [], charges).entries)).toBe(paidDays(charges));
      }
      for (const number of [2027, 2028, 2029]) {
        expect(totalDays(ledgerOf(account, year(number)))).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 2, numRuns: 300 },
  );
});
