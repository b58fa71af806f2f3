import type { IsoMonth } from '../dates';
import { formatMonth } from '../format';
import { groupBy } from '../grouping';
import { minorUnits, subtract, sum, type Currency, type Money } from '../money';
import { netOf, totalsOf, type PayLine } from './lines';
import { figure } from './wording';

/** One person's finalized month, as it was paid and as it would be calculated now. */
export interface Revisited {
  month: IsoMonth;
  fresh: readonly PayLine[];
  /** The lines of the month's payslip, if there was one. */
  original: readonly PayLine[];
  /** The arrears for this month that have been settled since. */
  settled: readonly PayLine[];
}

// Manual lines and advances stand as they were, and a yearly amount evens itself out.
const earnedInMonth = (lines: readonly PayLine[]): PayLine[] =>
  lines.filter(line => line.source === 'salary' || line.source === 'rule');

/** Earned pay is one account, and each rule is another. */
const accountOf = (line: PayLine): string => `${line.refId} ${line.kind === 'employer'}`;

const balanceOf = (lines: readonly PayLine[]): Money =>
  sum([netOf(lines), totalsOf(lines).employerContributions]);

const sizeOf = (amount: Money): Money => minorUnits(Math.abs(amount));

function explainEarned(lines: readonly PayLine[], currency: Currency): string {
  const lop = lines.find(line => line.kind === 'lop');
  return lines.length === 0
    ? 'not employed'
    : `gross of ${figure(totalsOf(lines).gross, currency)} ${lop ? `less ${lop.working}` : 'with no unpaid days'}`;
}

/** What is still to be paid or recovered for a month: a line for earned pay and one for each rule. */
export function arrearsFor(revisited: Revisited, currency: Currency): PayLine[] {
  const { month, fresh, original, settled } = revisited;
  const dueBy = groupBy(earnedInMonth(fresh), accountOf);
  const paidBy = groupBy([...earnedInMonth(original), ...settled], accountOf);

  return [...new Set([...dueBy.keys(), ...paidBy.keys()])].flatMap((account): PayLine[] => {
    const due = dueBy.get(account) ?? [];
    const paid = paidBy.get(account) ?? [];
    const difference = subtract(balanceOf(due), balanceOf(paid));
    const [origin] = [...due, ...paid];
    if (!origin || difference === 0) {
      return [];
    }
    const { refId } = origin;
    const isEmployers = origin.kind === 'employer';
    const [kind, earnedName] =
      difference > 0
        ? (['allowance', 'Salary arrears'] as const)
        : (['deduction', 'Salary overpaid'] as const);
    const basis = refId
      ? (due[0]?.working ?? 'the rule gives nothing')
      : explainEarned(due, currency);
    const [now, before] = [due, paid].map(lines => figure(sizeOf(balanceOf(lines)), currency));
    return [
      {
        kind: isEmployers ? 'employer' : kind,
        source: 'arrears',
        label:
          refId && origin.forMonth
            ? origin.label
            : `${refId ? origin.label : earnedName} for ${formatMonth(month)}`,
        amount: isEmployers ? difference : sizeOf(difference),
        working: `${formatMonth(month)} now comes to ${now} (${basis}), against ${before} so far`,
        refId,
        forMonth: month,
      },
    ];
  });
}
