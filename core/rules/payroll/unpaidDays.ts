import type { Calendar } from '../calendar';
import { monthOf, type IsoDate } from '../dates';
import { groupBy } from '../grouping';
import { subtract, sum, type Currency, type Money } from '../money';
import { plus, ratio, rounded } from './exact';
import type { PayLine } from './lines';
import { payMonthOf, periodsOf, type Employment, type Period } from './periods';
import { explainPayFor, payFor } from './salary';
import { dayNumber, listedDates } from './wording';

export const UNPAID_CAUSES = ['unpaid_leave', 'absent'] as const;

/** A day or half a day of unpaid leave or closed absence. A date may have several. */
export interface DayAway {
  date: IsoDate;
  days: number;
  cause: (typeof UNPAID_CAUSES)[number];
}

export interface UnpaidDay extends DayAway {
  /** Its part of the deduction. The parts add up to it exactly. */
  cost: Money;
}

export const isWithin = ({ start, end }: Pick<Period, 'start' | 'end'>, date: IsoDate): boolean =>
  start <= date && date <= end;

export const countDays = (entries: readonly { days: number }[]): number =>
  entries.reduce((count, { days }) => count + days, 0);

/** The days that cost pay, in order. No date costs more than it is worth. */
export function unpaidDaysOf(periods: readonly Period[], away: readonly DayAway[]): UnpaidDay[] {
  const unpaid: UnpaidDay[] = [];
  let lost = ratio(0);
  const inOrder = [...away].sort((a, b) => dayNumber(a.date) - dayNumber(b.date));
  for (const [date, parts] of groupBy(inOrder, day => day.date)) {
    const period = periods.find(candidate => isWithin(candidate, date));
    const worth = period?.workDays[dayNumber(date) - dayNumber(period.start)];
    if (!period || !worth) {
      continue;
    }
    const claimed = (cause: DayAway['cause']): number =>
      countDays(parts.filter(part => part.cause === cause));
    const onLeave = Math.min(claimed('unpaid_leave'), worth.share);
    const daysBy = {
      unpaid_leave: onLeave,
      absent: Math.min(claimed('absent'), worth.due - onLeave),
    };
    for (const cause of UNPAID_CAUSES.filter(candidate => daysBy[candidate] > 0)) {
      const before = rounded(lost);
      lost = plus(lost, payFor(period, daysBy[cause]));
      unpaid.push({ date, days: daysBy[cause], cause, cost: subtract(rounded(lost), before) });
    }
  }
  return unpaid;
}

function explainCauses(unpaid: readonly UnpaidDay[]): string {
  const byCause = groupBy(
    unpaid,
    ({ cause, days }) =>
      `${cause === 'absent' ? 'absent' : 'unpaid leave'}${days < 1 ? ' for half a day' : ''}`,
  );
  return [...byCause]
    .map(([cause, days]) => `${listedDates(days.map(day => day.date))}, ${cause}`)
    .join('; ');
}

/** One line for all unpaid days, whatever their causes, so that they are rounded once. */
export function lossOfPayLine(
  periods: readonly Period[],
  unpaid: readonly UnpaidDay[],
  currency: Currency,
): PayLine {
  const workings = periods.flatMap(period => {
    const days = unpaid.filter(day => isWithin(period, day.date));
    return days.length > 0
      ? `${explainPayFor(period, countDays(days), currency)}: ${explainCauses(days)}`
      : [];
  });
  return {
    kind: 'lop',
    source: 'salary',
    label: 'Leave without pay',
    amount: sum(unpaid.map(day => day.cost)),
    working: workings.join('. '),
  };
}

/** What unpaid leave on these dates, in any months, takes from gross pay. A date may repeat. */
export function costOfUnpaidLeave(
  calendar: Calendar,
  employment: Employment,
  leave: readonly { date: IsoDate; days: number }[],
): Money {
  const away = leave.map((day): DayAway => ({ ...day, cause: 'unpaid_leave' }));
  return sum(
    [...groupBy(away, day => monthOf(day.date))]
      .flatMap(([month, days]) =>
        unpaidDaysOf(periodsOf(payMonthOf(calendar, month), employment), days),
      )
      .map(day => day.cost),
  );
}
