import type { Formula } from './payroll/payRules';
import type { SalarySplit } from './payroll/salary';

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
