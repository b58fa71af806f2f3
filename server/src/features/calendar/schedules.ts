import type { ReplyOf } from '@school-hr/core/contract/route';
import type { scheduleRoutes, WorkingMonth } from '@school-hr/core/contract/schedules';
import { workDay, type Posting } from '@school-hr/core/rules/calendar';
import { datesIn, type IsoDate, type IsoMonth } from '@school-hr/core/rules/dates';
import { inForce } from '@school-hr/core/rules/timeline';
import { loadMayDecide } from '../../access/mayDecide';
import { requireBranch, type ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { postingsOf, requireEmployee } from '../people';
import { loadCalendar } from './calendar';

async function workingMonth(
  work: Work,
  month: IsoMonth,
  postingOn: (date: IsoDate) => Pick<Posting, 'branchId' | 'week'>,
): Promise<WorkingMonth> {
  const calendar = await loadCalendar(work);
  const days = datesIn(month).map(date => ({ date, ...workDay(calendar, postingOn(date), date) }));
  return { days, workingDays: days.reduce<number>((sum, day) => sum + day.share, 0) };
}

export async function readBranchMonth(
  work: ScopedWork,
  branchId: string,
  month: IsoMonth,
): Promise<WorkingMonth> {
  await requireBranch(work, branchId);
  return workingMonth(work, month, () => ({ branchId, week: null }));
}

export async function readEmployeeMonth(
  work: ScopedWork,
  id: string,
  month: IsoMonth,
): Promise<WorkingMonth> {
  await requireEmployee(work, id);
  const postings = (await postingsOf(work, [id])).get(id) ?? [];
  return workingMonth(work, month, date => inForce(postings, date));
}

export async function readTerms(
  work: ScopedWork,
  branchId: string,
): Promise<ReplyOf<typeof scheduleRoutes.terms>> {
  await requireBranch(work, branchId);
  return { timeline: [...((await loadCalendar(work)).termsByBranch.get(branchId) ?? [])] };
}

export async function readPostings(
  work: ScopedWork,
  id: string,
): Promise<ReplyOf<typeof scheduleRoutes.postings>> {
  const employee = await requireEmployee(work, id);
  const mayDecide = await loadMayDecide(work);
  return {
    mayEdit: mayDecide(employee),
    timeline: await work.db.all(sql`
      select p.starts_on, p.branch_id, b.name as branch_name, p.week, p.work_start,
        p.check_in_required, p.on_break
      from postings p join branches b on b.id = p.branch_id
      where p.employee_id = ${id} order by p.starts_on`),
  };
}
