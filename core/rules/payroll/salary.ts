import { plural } from '../format';
import { minorUnits, subtract, type Currency, type Money } from '../money';
import { percent, ratio, rounded, times, total, type Exact } from './exact';
import type { PayLine } from './lines';
import type { Period } from './periods';
import { figure, listed, spanOfDates } from './wording';

export interface SalaryPart {
  id: string;
  name: string;
  /** Of gross, with up to four decimals. */
  percent: number;
}

/** Parts whose percentages add up to 100, or none. The last takes what rounding leaves. */
export type SalarySplit = readonly SalaryPart[];

/** The share of a monthly salary that `days` of a period are worth. */
export function shareOfMonth(period: Period, days: number): Exact {
  return ratio(days * 2, period.divisor * 2);
}

export function payFor(period: Period, days: number): Exact {
  return times(ratio(period.salary), shareOfMonth(period, days));
}

/** "30,000 ÷ 20 days × 2" */
export function explainPayFor(period: Period, days: number, currency: Currency): string {
  const divisor = plural(period.divisor, period.byCalendarDays ? 'calendar day' : 'day');
  return `${figure(period.salary, currency)} ÷ ${divisor} × ${days}`;
}

export function splitGross(gross: Money, split: SalarySplit): (SalaryPart & { amount: Money })[] {
  let rest = gross;
  return split.map((part, index) => {
    const share = rounded(times(ratio(gross), percent(part.percent)));
    const amount = index === split.length - 1 ? rest : minorUnits(Math.min(share, rest));
    rest = subtract(rest, amount);
    return { id: part.id, name: part.name, percent: part.percent, amount };
  });
}

function explainGross(periods: readonly Period[], currency: Currency): string {
  return periods
    .map(period =>
      period.days === period.divisor
        ? `${figure(period.salary, currency)} a month`
        : `${explainPayFor(period, period.days, currency)} (${spanOfDates(period.start, period.end)})`,
    )
    .join(' + ');
}

/** Gross pay, as one line or one for each part of the split. */
export function salaryLines(
  periods: readonly Period[],
  split: SalarySplit,
  currency: Currency,
): PayLine[] {
  const gross = rounded(total(periods.map(period => payFor(period, period.days))));
  const working = explainGross(periods, currency);
  if (split.length < 2) {
    const label = split[0]?.name ?? 'Salary';
    return [{ kind: 'salary', source: 'salary', label, amount: gross, working }];
  }
  const others = split.slice(0, -1).map(part => part.name);
  return splitGross(gross, split).map((part, index) => ({
    kind: 'salary',
    source: 'salary',
    label: part.name,
    amount: part.amount,
    working: `${index < others.length ? `${part.percent}% of gross` : `Gross less ${listed(others)}`}. Gross is ${working}`,
  }));
}
