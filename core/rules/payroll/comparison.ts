import { groupBy } from '../grouping';
import { subtract, type Currency } from '../money';
import { netOf, type PayLine } from './lines';
import { figure } from './wording';

const MOST_REASONS = 3;

function subjectOf({ kind, source, label }: PayLine): string {
  if (kind === 'salary') {
    return 'Gross';
  }
  return source === 'arrears' ? 'Arrears' : label;
}

/** Why a net differs from last month's, by effect on the net and largest first: "Gross +3,000, …". */
export function explainChange(
  lines: readonly PayLine[],
  lastMonths: readonly PayLine[],
  currency: Currency,
): string {
  const now = groupBy(lines, subjectOf);
  const before = groupBy(lastMonths, subjectOf);
  const reasons = [...new Set([...now.keys(), ...before.keys()])]
    .map(subject => ({
      subject: now.has(subject) ? subject : `${subject} last month only`,
      effect: subtract(netOf(now.get(subject) ?? []), netOf(before.get(subject) ?? [])),
    }))
    .filter(({ effect }) => effect !== 0)
    .sort((a, b) => Math.abs(b.effect) - Math.abs(a.effect))
    .map(({ subject, effect }) => `${subject} ${effect > 0 ? '+' : ''}${figure(effect, currency)}`);
  const unlisted = reasons.splice(MOST_REASONS).length;
  return reasons.join('; ') + (unlisted ? `; and ${unlisted} more` : '');
}
