import type { LedgerLine } from '../../contract/leaveBalances';
import { earlier, later, monthOf, type IsoDate } from '../dates';
import { groupBy } from '../grouping';
import type { Half, LeaveDate } from './counting';
import { spendable, totalDays, type Account } from './ledger';
import { leaveYearOf, within } from './years';

export interface Charge {
  date: IsoDate;
  half: Half;
  paid: boolean;
}

export interface Charging {
  charges: Charge[];
  /** What the ledger gains. */
  entries: LedgerLine[];
}

export function paidDays(charges: readonly Charge[]): number {
  return charges.filter(({ paid }) => paid).length / 2;
}

export function unpaidDays(charges: readonly Charge[]): number {
  return charges.length / 2 - paidDays(charges);
}

/** One entry for each month whose paid days differ, dated at the first difference. */
function entriesBetween(before: readonly Charge[], after: readonly Charge[]): LedgerLine[] {
  const moves = [
    ...before.filter(({ paid }) => paid).map(({ date }) => ({ date, days: 0.5 })),
    ...after.filter(({ paid }) => paid).map(({ date }) => ({ date, days: -0.5 })),
  ];
  const net = (of: typeof moves, keyOf: (date: IsoDate) => string): typeof moves =>
    [...groupBy(of, move => keyOf(move.date)).values()]
      .map(group => ({
        date: group.map(move => move.date).reduce(earlier),
        days: totalDays(group),
      }))
      .filter(move => move.days !== 0);
  return net(net(moves, String), monthOf).map(move => ({
    ...move,
    kind: move.days < 0 ? 'taken' : 'returned',
  }));
}

/**
 * What a request with these dates is charged, given what it `held` until now. An unpaid type has
 * no account. In each leave year the request keeps the paid days that it held while it has use for
 * them, only added days draw on the balance, and the unpaid days are the last ones.
 */
export function charge(
  account: Account | null,
  dates: readonly LeaveDate[],
  held: readonly Charge[] = [],
): Charging {
  const charges: Charge[] = dates.flatMap(({ date, halves }) =>
    halves.map(half => ({ date, half, paid: false })),
  );
  const entries: LedgerLine[] = [];
  let open = [...held, ...charges].map(({ date }) => date);

  while (account && open.length > 0) {
    const year = leaveYearOf(account.yearStarts, open.reduce(earlier));
    const [before, after] = [within(year, held), within(year, charges)];
    let covered = paidDays(before);
    if (after.length > before.length) {
      const soFar = { ...account, entries: [...account.entries, ...entries] };
      const lastDate = after.map(({ date }) => date).reduce(later);
      covered += Math.min((after.length - before.length) / 2, spendable(soFar, lastDate));
    }
    after.slice(0, covered * 2).forEach(half => (half.paid = true));
    entries.push(...entriesBetween(before, after));
    open = open.filter(date => date > year.end);
  }
  return { charges, entries };
}
