import { plural } from './format';
import { minorUnits, type Currency, type Money } from './money';
import type { Formula } from './payroll/payRules';
import type { SalarySplit } from './payroll/salary';
import { figure } from './payroll/wording';

/** "12% of earned Basic, at most ₹1,800.00" */
export function describeFormula<Amount>(
  formula: Formula<Amount>,
  split: SalarySplit,
  show: (amount: Amount) => string,
): string {
  switch (formula.type) {
    case 'fixed':
      return `${show(formula.amount)} a month${formula.prorated ? ', by paid days' : ''}`;
    case 'percent': {
      const { percent, partId, cap, ceiling, rounding } = formula;
      const part = partId ? (split.find(({ id }) => id === partId)?.name ?? 'part') : 'pay';
      return [
        `${percent}% of earned ${part}`,
        rounding !== 'exact' && (rounding === 'nearest' ? 'rounded' : `rounded ${rounding}`),
        cap !== null && `at most ${show(cap)}`,
        ceiling !== null && `for salaries up to ${show(ceiling)}`,
      ]
        .filter(Boolean)
        .join(', ');
    }
    case 'slab':
      return formula.slabs.map(slab => `${show(slab.amount)} from ${show(slab.from)}`).join(', ');
    case 'yearly':
      return `${show(formula.amount)} a year`;
  }
}

/** "3 instalments of 6,000, then 2,000". Null while there is nothing to recover, or no way to. */
export function describeInstalments(
  owed: Money,
  instalment: Money,
  currency: Currency,
): string | null {
  if (owed <= 0 || instalment <= 0) {
    return null;
  }
  const each = minorUnits(Math.min(instalment, owed));
  const rest = minorUnits(owed % each);
  const whole = `${plural((owed - rest) / each, 'instalment')} of ${figure(each, currency)}`;
  return rest ? `${whole}, then ${figure(rest, currency)}` : whole;
}
