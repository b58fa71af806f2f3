import type { BranchTerms, Week } from './calendar';
import { WEEKDAY_NAMES } from './format';

export const ORDINALS = ['1st', '2nd', '3rd', '4th', '5th'] as const;

const listed = (words: readonly string[]): string =>
  words.join(', ').replace(/, ([^,]+)$/, ' and $1');

function describeDays(week: Week, share: number): string {
  const names = WEEKDAY_NAMES.filter((_, index) => week[index] === share);
  const [first, last] = [names[0], names.at(-1)];
  const isRun =
    first && last && WEEKDAY_NAMES.indexOf(last) - WEEKDAY_NAMES.indexOf(first) < names.length;
  return isRun && names.length > 2 ? `${first} to ${last}` : listed(names);
}

/** "2nd and 4th Saturday off" */
export function describeOffs(offs: BranchTerms['weekdayOffs']): string {
  const days = WEEKDAY_NAMES.flatMap((name, day) => {
    const nths = ORDINALS.filter((_, index) =>
      offs.some(off => off.weekday === day + 1 && off.nth === index + 1),
    );
    return nths.length > 0 ? [`${listed(nths)} ${name} off`] : [];
  });
  return days.join(', ');
}

/** "Monday to Friday, half day Saturday, 2nd Saturday off" */
export function describeWeek(week: Week, offs: BranchTerms['weekdayOffs'] = []): string {
  const halves = describeDays(week, 0.5);
  const words = [describeDays(week, 1), halves && `half day ${halves}`, describeOffs(offs)];
  return words.filter(Boolean).join(', ').replace(/^h/, 'H');
}
