import { plural } from '@school-hr/core/rules/format';

const MOST_NAMED = 3;

/** "Asha, Omar, Zoya and 9 others" */
export function someNames(names: readonly string[], count: number = names.length): string {
  const named = names.slice(0, MOST_NAMED).join(', ');
  return count > MOST_NAMED ? `${named} and ${plural(count - MOST_NAMED, 'other')}` : named;
}
