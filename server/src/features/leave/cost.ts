import type { Charge } from '@school-hr/core/rules/leave/charging';
import { costOfUnpaidLeave } from '@school-hr/core/rules/payroll/unpaidDays';
import { showAmount } from '../../work/localise';
import type { Work } from '../../work/work';
import { loadCalendar } from '../calendar';
import { postingsOf, salariesOf, type Employee } from '../people';

/** What the unpaid charges take from gross pay, or null if there are none. */
export async function costOf(
  work: Work,
  { id, joinDate, exitDate }: Employee,
  charges: readonly Charge[],
): Promise<string | null> {
  const unpaid = charges.filter(({ paid }) => !paid).map(({ date }) => ({ date, days: 0.5 }));
  if (unpaid.length === 0) {
    return null;
  }
  const postings = (await postingsOf(work, [id])).get(id) ?? [];
  const salaries = (await salariesOf(work, [id])).get(id) ?? [];
  const employment = { joinDate, exitDate, postings, salaries };
  return showAmount(work, costOfUnpaidLeave(await loadCalendar(work), employment, unpaid));
}
