import {
  MONDAY_TO_FRIDAY,
  type BranchTerms,
  type CalendarEntry,
  type Week,
} from '../rules/calendar';
import { BEGINNING, type IsoDate } from '../rules/dates';
import { minorUnits, type Currency, type Money } from '../rules/money';
import {
  calculatePay,
  type MonthTerms,
  type Pay,
  type PayInputs,
} from '../rules/payroll/calculate';
import type { Formula, PayRule } from '../rules/payroll/payRules';
import { payMonthOf } from '../rules/payroll/periods';
import type { DayAway } from '../rules/payroll/unpaidDays';

export const INR: Currency = { code: 'INR', digits: 2 };
export const rupees = (amount: number): Money => minorUnits(Math.round(amount * 100));

export const SPLIT = [
  { id: 'basic', name: 'Basic', percent: 50 },
  { id: 'rent', name: 'House rent', percent: 20 },
  { id: 'rest', name: 'Other', percent: 30 },
];

export const feb = (day: number): IsoDate => `2027-02-${String(day).padStart(2, '0')}`;

export const unpaidLeave = (...dates: IsoDate[]): DayAway[] =>
  dates.map(date => ({ date, days: 1, cause: 'unpaid_leave' }));

export const absent = (date: IsoDate, days: number = 1): DayAway => ({
  date,
  days,
  cause: 'absent',
});

export const closed = (
  kind: CalendarEntry['kind'],
  start: IsoDate,
  end: IsoDate = start,
): CalendarEntry => ({ name: kind, kind, start, end, branchId: null });

export function rule(name: string, kind: PayRule['kind'], formula: Formula): PayRule {
  return {
    id: name,
    name,
    kind,
    formula,
    branchId: null,
    employeeId: null,
    firstMonth: '2027-01',
    lastMonth: null,
  };
}

export function percentOf(
  percent: number,
  options: Partial<Extract<Formula, { type: 'percent' }>> = {},
): Formula {
  return {
    type: 'percent',
    percent,
    partId: null,
    cap: null,
    ceiling: null,
    rounding: 'exact',
    ...options,
  };
}

/** What differs from February 2027, Monday to Friday, on 30,000. Changes are keyed by their date. */
interface PayCase extends Partial<Omit<PayInputs, 'employment'> & Omit<MonthTerms, 'payMonth'>> {
  month?: string;
  joinDate?: IsoDate;
  exitDate?: IsoDate | null;
  salary?: Money;
  rises?: Record<IsoDate, Money>;
  ownWeeks?: Record<IsoDate, Week>;
  branchWeeks?: Record<IsoDate, Partial<BranchTerms>>;
  entries?: CalendarEntry[];
}

function timeline<Value, Entry>(
  first: Value,
  changes: Record<IsoDate, Value> = {},
  entryOf: (value: Value) => Entry,
): (Entry & { startsOn: IsoDate })[] {
  return Object.entries({ [BEGINNING]: first, ...changes })
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([startsOn, value]) => ({ ...entryOf(value), startsOn }));
}

const BRANCH = {
  lat: 0,
  lng: 0,
  radiusM: 200,
  workStart: '09:00',
  workEnd: null,
  graceMin: 10,
  week: MONDAY_TO_FRIDAY,
  weekdayOffs: [],
};

export function payOf(given: PayCase): Pay {
  const { month = '2027-02', joinDate = '2026-01-01', exitDate = null, entries = [] } = given;
  const terms = timeline({}, given.branchWeeks, change => ({ ...BRANCH, ...change }));
  const payMonth = payMonthOf({ termsByBranch: new Map([['main', terms]]), entries }, month);
  const employment = {
    joinDate,
    exitDate,
    postings: timeline(null, given.ownWeeks, week => ({ branchId: 'main', week })),
    salaries: timeline(given.salary ?? rupees(30_000), given.rises, gross => ({ gross })),
  };
  return calculatePay(
    { payMonth, currency: INR, split: [], deductAbsence: true, yearEnd: '2027-03', ...given },
    { employment, away: [], rules: [], ...given },
  );
}
