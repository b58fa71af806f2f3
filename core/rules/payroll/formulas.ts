import { plural } from '../format';
import { minorUnits, scale, subtract, ZERO, type Currency, type Money } from '../money';
import { percent, ratio, rounded, times, type Exact } from './exact';
import type { Formula, Rounding } from './payRules';
import type { SalarySplit } from './salary';
import { figure } from './wording';

/** What a formula can know about one person's month. */
export interface RuleBasis {
  currency: Currency;
  split: SalarySplit;
  /** The salary in force on the last day employed in the month. */
  monthlySalary: Money;
  /** Gross less leave without pay. */
  earned: Money;
  paidDays: number;
  workingDays: number;
  /** How much of a whole month is paid. */
  paidShare: Exact;
  /** For a yearly amount: what other months of the year took, and the months left with this one. */
  takenThisYear: Money;
  monthsLeft: number;
}

export interface Worked {
  amount: Money;
  working: string;
}

type Of<Type extends Formula['type']> = Extract<Formula, { type: Type }>;

function fixedAmount({ amount, prorated }: Of<'fixed'>, basis: RuleBasis): Worked {
  const monthly = `${figure(amount, basis.currency)} a month`;
  const due = prorated ? rounded(times(ratio(amount), basis.paidShare)) : amount;
  return {
    amount: due,
    working:
      due === amount
        ? monthly
        : `${monthly}, for ${basis.paidDays} of ${plural(basis.workingDays, 'day')}`,
  };
}

const ROUNDING_NOTES: Record<Rounding, string> = {
  exact: '',
  nearest: ', rounded',
  up: ', rounded up',
  down: ', rounded down',
};

function roundAs(rounding: Rounding, exact: Exact, { digits }: Currency): Money {
  const unit = 10 ** digits;
  const { dividend, divisor } = times(exact, ratio(1, unit));
  switch (rounding) {
    case 'exact':
      return rounded(exact);
    case 'nearest':
      return minorUnits(rounded({ dividend, divisor }) * unit);
    case 'up':
      return minorUnits(Number((dividend + divisor - 1n) / divisor) * unit);
    case 'down':
      return minorUnits(Number(dividend / divisor) * unit);
  }
}

function percentage(formula: Of<'percent'>, basis: RuleBasis): Worked {
  const { partId, cap, ceiling, rounding } = formula;
  const { currency } = basis;
  if (ceiling !== null && basis.monthlySalary > ceiling) {
    return { amount: ZERO, working: `Only for salaries up to ${figure(ceiling, currency)}` };
  }
  const part =
    partId === null ? { name: 'pay', percent: 100 } : basis.split.find(({ id }) => id === partId);
  if (!part) {
    return { amount: ZERO, working: 'The salary has no such part' };
  }
  const base = times(ratio(basis.earned), percent(part.percent));
  const amount = roundAs(rounding, times(base, percent(formula.percent)), currency);
  const working = `${formula.percent}% of ${figure(rounded(base), currency)} earned ${part.name}`;
  return cap !== null && amount > cap
    ? { amount: cap, working: `${working}, capped at ${figure(cap, currency)}` }
    : { amount, working: working + ROUNDING_NOTES[rounding] };
}

function slabAmount({ slabs }: Of<'slab'>, { earned, currency }: RuleBasis): Worked {
  const [slab] = slabs.filter(({ from }) => from <= earned).sort((a, b) => b.from - a.from);
  const place = slab ? `in the slab from ${figure(slab.from, currency)}` : 'below the first slab';
  return {
    amount: slab?.amount ?? ZERO,
    working: `Earned pay of ${figure(earned, currency)} is ${place}`,
  };
}

function yearlyShare({ amount }: Of<'yearly'>, basis: RuleBasis): Worked {
  const { takenThisYear, monthsLeft, currency } = basis;
  const yearly = `${figure(amount, currency)} a year`;
  const left = takenThisYear ? `(${yearly} − ${figure(takenThisYear, currency)} so far)` : yearly;
  return {
    amount: amount > takenThisYear ? scale(subtract(amount, takenThisYear), 1, monthsLeft) : ZERO,
    working: `${left} ÷ ${plural(monthsLeft, 'month')} left`,
  };
}

export function evaluate(formula: Formula, basis: RuleBasis): Worked {
  switch (formula.type) {
    case 'fixed':
      return fixedAmount(formula, basis);
    case 'percent':
      return percentage(formula, basis);
    case 'slab':
      return slabAmount(formula, basis);
    case 'yearly':
      return yearlyShare(formula, basis);
  }
}

interface Example extends Pick<RuleBasis, 'currency' | 'split' | 'monthlySalary'> {
  unpaidDays?: number;
  workingDays?: number;
  monthsLeft?: number;
}

/** What a formula gives in an imagined month, for trying a rule out before it is saved. */
export function evaluateExample(formula: Formula, example: Example): Worked {
  const { monthlySalary, unpaidDays = 0, workingDays = 20, monthsLeft = 12 } = example;
  const paidDays = workingDays - unpaidDays;
  return evaluate(formula, {
    ...example,
    earned: subtract(monthlySalary, scale(monthlySalary, unpaidDays * 2, workingDays * 2)),
    paidDays,
    workingDays,
    paidShare: ratio(paidDays * 2, workingDays * 2),
    takenThisYear: ZERO,
    monthsLeft,
  });
}
