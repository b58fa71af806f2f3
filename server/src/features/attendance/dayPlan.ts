import {
  termsOn,
  workDay,
  type BranchTerms,
  type Posting,
  type WorkDay,
} from '@school-hr/core/rules/calendar';
import type { Expectation } from '@school-hr/core/rules/checkIn';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { loadCalendar } from '../calendar';

/** What is expected of one employee on one date. */
export interface DayPlan extends Expectation {
  terms: BranchTerms;
  day: WorkDay;
  checkInRequired: boolean;
  /** Leave covers all that is due. */
  onLeave: boolean;
}

export async function planDay(work: Work, employeeId: string, date: IsoDate): Promise<DayPlan> {
  const calendar = await loadCalendar(work);
  const { leaveHalves, ...posting } = await work.db.one<Posting & { leaveHalves: string[] }>(sql`
    select starts_on, branch_id, week, work_start, check_in_required,
      array(select half from leave_days where employee_id = p.employee_id and date = ${date}) as leave_halves
    from postings p
    where employee_id = ${employeeId} and ${date} between starts_on and ends_on`);
  const day = workDay(calendar, posting, date);
  return {
    day,
    terms: termsOn(calendar, posting.branchId, date),
    ownStart: posting.workStart,
    checkInRequired: posting.checkInRequired,
    firstHalfOnLeave: leaveHalves.includes('first'),
    onLeave: day.due > 0 && leaveHalves.length / 2 >= day.due,
  };
}
