import type { Calendar } from '../calendar';
import { monthOf, type IsoDate } from '../dates';
import { groupBy } from '../grouping';
import { subtract, sum, type Currency, type Money } from '../money';
import { plus, ratio, rounded } from './exact';
import type { PayLine } from './lines';
import { payMonthOf, periodsOf, type Employment, type Period } from './periods';
import { explainPayFor, payFor } from './salary';
import { dayNumber, listedDates } from './wording';

/** A date with approved leave or a closed absence. Leave is counted in days: 0, 0.5 or 1. */
export interface DayAway {
  date: IsoDate;
  paidLeave: number;
  unpaidLeave: number;
  absent: boolean;
}

export const UNPAID_CAUSES = ['unpaid_leave', 'absent'] as const;

export interface UnpaidDay {
  date: IsoDate;
  days: number;
  cause: (typeof UNPAID_CAUSES)[number];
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
  for (const day of [...away].sort((a, b) => dayNumber(a.date) - dayNumber(b.date))) {
    const { date, paidLeave, unpaidLeave } = day;
    const period = periods.find(candidate => isWithin(candidate, date));
    const worth = period?.workDays[dayNumber(date) - dayNumber(period.start)];
    if (!period || !worth) {
      continue;
    }
    const daysBy = {
      unpaid_leave: Math.min(unpaidLeave, worth.share),
      absent: day.absent ? worth.due - paidLeave - unpaidLeave : 0,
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
  const away = [...groupBy(leave, day => day.date)].map(([date, parts]): DayAway => ({
    date,
    paidLeave: 0,
    unpaidLeave: countDays(parts),
    absent: false,
  }));
  return sum(
    [...groupBy(away, day => monthOf(day.date))]
      .flatMap(([month, days]) =>
        unpaidDaysOf(periodsOf(payMonthOf(calendar, month), employment), days),
      )
      .map(day => day.cost),
  );
}
