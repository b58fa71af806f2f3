import type { OpenItem } from '@school-hr/core/contract/payrollRuns';
import { firstDayOf, lastDayOf, type IsoMonth } from '@school-hr/core/rules/dates';
import type { ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { openAttendanceItems } from '../attendance';
import { PENDING_LEAVE } from '../leave';
import { namesPaidBy, type Run } from './runs';
import { idsOf } from './staff';

type Matter = Pick<OpenItem, 'id' | 'kind' | 'employeeId' | 'start' | 'end'>;

async function openMatters(work: Work, month: IsoMonth): Promise<Matter[]> {
  const span = { start: firstDayOf(month), end: lastDayOf(month) };
  const leave = await work.db.all<Matter>(sql`
    select id, 'leave' as kind, employee_id, starts_on as start, ends_on as end
    from ${PENDING_LEAVE} l
    where institution_id = ${work.institution.id} and starts_on <= ${span.end} and ends_on >= ${span.start}
    order by starts_on, id`);
  const days = await openAttendanceItems(work, span);
  return [...leave, ...days.map(({ date, ...day }) => ({ ...day, start: date, end: date }))];
}

async function idsPaidForNow(work: Work, runId: string): Promise<Set<string>> {
  const { ids } = await work.db.one<{ ids: string[] }>(
    sql`select paid_for_now as ids from payroll_runs where id = ${runId}`,
  );
  return new Set(ids);
}

/** The items that an admin chose to pay for now in a run, and that nobody has decided since. */
export async function stillPaidForNow(
  work: Work,
  runId: string,
  month: IsoMonth,
): Promise<Matter[]> {
  const ids = await idsPaidForNow(work, runId);
  return ids.size > 0 ? (await openMatters(work, month)).filter(({ id }) => ids.has(id)) : [];
}

/** What is undecided in a run's month for the people whom it pays. */
export async function openItemsOf(work: ScopedWork, run: Run): Promise<OpenItem[]> {
  const matters = await openMatters(work, run.month);
  const paidForNow = await idsPaidForNow(work, run.id);
  const names = await namesPaidBy(work, run, idsOf(matters));
  return matters.flatMap(matter => {
    const name = names.get(matter.employeeId);
    return name ? { ...matter, name, people: 1, paidForNow: paidForNow.has(matter.id) } : [];
  });
}
