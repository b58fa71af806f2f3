import { groupBy } from '../grouping';
import { subtract, type Money } from '../money';
import { netOf, type PayLine } from './lines';

function subjectOf({ kind, source, label }: PayLine): string {
  if (kind === 'salary') {
    return 'Gross';
  }
  return source === 'arrears' ? 'Arrears' : label;
}

/** Why a net differs from last month's, largest effect first. The effects add up to the difference. */
export function reasonsForChange(
  lines: readonly PayLine[],
  lastMonths: readonly PayLine[],
): { label: string; effect: Money }[] {
  const now = groupBy(lines, subjectOf);
  const before = groupBy(lastMonths, subjectOf);
  return [...new Set([...now.keys(), ...before.keys()])]
    .map(subject => ({
      label: now.has(subject) ? subject : `${subject} last month`,
      effect: subtract(netOf(now.get(subject) ?? []), netOf(before.get(subject) ?? [])),
    }))
    .filter(({ effect }) => effect !== 0)
    .sort((a, b) => Math.abs(b.effect) - Math.abs(a.effect));
}
