import type { LedgerLine } from '../../contract/leaveBalances';
import { addDays, addMonths, earlier, firstDayOf, later, monthOf, type IsoDate } from '../dates';
import { inForce, type Dated } from '../timeline';
import { leaveYearOf, within, type LeaveYear, type YearStart } from './years';

// Every figure here is a multiple of half a day, which a number holds exactly.

export interface LeaveTerms extends Dated {
  annualQuota: number;
  accrual: 'yearly' | 'monthly';
  prorated: boolean;
  carryOverCap: number;
}

/** One employee's leave of one paid type. */
export interface Account {
  yearStarts: readonly YearStart[];
  terms: readonly LeaveTerms[];
  joinDate: IsoDate;
  exitDate: IsoDate | null;
  /** When records began. Nothing carries over from earlier years, whose leave is not known. */
  keptFrom: IsoDate;
  /** What was taken, returned, adjusted or imported, in every year. */
  entries: readonly LedgerLine[];
}

export function totalDays(items: readonly { days: number }[]): number {
  return items.reduce((total, { days }) => total + days, 0);
}

export function termsFor(terms: readonly LeaveTerms[], year: LeaveYear): LeaveTerms {
  return inForce(terms, year.end);
}

const monthNumber = (date: IsoDate): number =>
  Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

function grantsIn({ terms, joinDate, exitDate }: Account, year: LeaveYear): LedgerLine[] {
  const { annualQuota, accrual, prorated } = termsFor(terms, year);
  const first = later(year.start, joinDate);
  const last = earlier(year.end, exitDate ?? year.end);
  if (last < first) {
    return [];
  }
  const earnedIn = (months: number): number => Math.round((annualQuota * months) / 6) / 2;
  if (accrual === 'yearly') {
    const months = monthNumber(year.end) - monthNumber(prorated ? first : year.start) + 1;
    return [{ kind: 'grant', date: first, days: earnedIn(months) }];
  }
  // The running total is rounded, so that twelve months come to the quota exactly.
  return Array.from({ length: monthNumber(last) - monthNumber(first) + 1 }, (_, index) => ({
    kind: 'grant',
    date: later(first, firstDayOf(addMonths(monthOf(first), index))),
    days: earnedIn(index + 1) - earnedIn(index),
  }));
}

/** What is left at the end of a year with these lines, and how much of it the next year keeps. */
function closing(
  account: Account,
  year: LeaveYear,
  lines: readonly LedgerLine[],
): { left: number; kept: number } {
  const left = Math.max(0, totalDays(lines));
  const cap = year.end < account.keptFrom ? 0 : termsFor(account.terms, year).carryOverCap;
  return { left, kept: Math.min(left, cap) };
}

function broughtInto(account: Account, { start }: LeaveYear): LedgerLine[] {
  if (start <= account.keptFrom) {
    return [];
  }
  const previous = leaveYearOf(account.yearStarts, addDays(start, -1));
  const { left, kept } = closing(account, previous, ledgerOf(account, previous));
  return [
    { kind: 'carry_over', date: start, days: left },
    { kind: 'lapse', date: start, days: kept - left },
  ];
}

/** A whole year's lines by date, with the grants that are still to come. */
export function ledgerOf(account: Account, year: LeaveYear): LedgerLine[] {
  return [
    ...broughtInto(account, year),
    ...grantsIn(account, year),
    ...within(year, account.entries),
  ]
    .filter(line => line.days !== 0)
    .sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
}

/** A year's ledger without the days that accrue after `date`, and how many those are. */
export function statementOn(
  account: Account,
  year: LeaveYear,
  date: IsoDate,
): { lines: LedgerLine[]; toAccrue: number } {
  const all = ledgerOf(account, year);
  const accruedUntil = later(date, account.joinDate);
  const lines = all.filter(line => line.kind !== 'grant' || line.date <= accruedUntil);
  return { lines, toAccrue: totalDays(all) - totalDays(lines) };
}

/** The most paid days that can be taken by `date` while all leave approved for later stays covered. */
export function spendable(account: Account, date: IsoDate): number {
  const year = leaveYearOf(account.yearStarts, date);
  const lines = ledgerOf(account, year);
  const { left, kept } = closing(account, year, lines);

  const countsAllYear = ({ kind }: LedgerLine): boolean =>
    kind === 'adjustment' || kind === 'opening';
  const limits = lines
    .filter(line => line.kind === 'grant' && line.date > date)
    .map(grant => totalDays(lines.filter(line => line.date < grant.date || countsAllYear(line))));
  if (kept > 0 && account.entries.some(entry => entry.date > year.end)) {
    limits.push(left - kept + spendable(account, addDays(year.end, 1)));
  }
  return Math.max(0, Math.min(left, ...limits));
}
