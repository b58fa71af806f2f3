import type { AttendanceDay, DayDetail } from '@school-hr/core/contract/attendance';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { stateOf } from '@school-hr/core/rules/dayStatus';
import { loadMayDecide } from '../../access/mayDecide';
import { scoped, type Owner, type ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { EMPLOYEES, requireEmployee } from '../people';
import { loadDay, type Day } from './days';
import { readHistory } from './history';
import { presentRecord } from './records';

/** The id of each of an employee's pending corrections, by date. */
export type PendingByDate = Map<IsoDate, string>;

export async function pendingCorrectionsOf(work: Work, employeeId: string): Promise<PendingByDate> {
  const rows = await work.db.all<{ date: IsoDate; id: string }>(
    sql`select date, id from corrections where employee_id = ${employeeId} and state = 'pending'`,
  );
  return new Map(rows.map(({ date, id }) => [date, id]));
}

function partOnLeave({ leaveDays, workDay, firstHalfOnLeave }: Day): AttendanceDay['leave'] {
  if (leaveDays === 0) {
    return null;
  }
  if (leaveDays >= workDay.due) {
    return 'whole';
  }
  return firstHalfOnLeave ? 'first' : 'second';
}

export function presentDay(work: Work, day: Day, pending: PendingByDate): AttendanceDay {
  return {
    date: day.date,
    state: stateOf(day.record?.held ? 'held' : day.record?.status, day),
    record: day.record && presentRecord(work, day.record),
    due: day.workDay.due,
    dayName: day.workDay.name,
    leave: partOnLeave(day),
    workStart: day.ownStart ?? day.terms.workStart,
    checkInRequired: day.checkInRequired,
    correctionPending: pending.has(day.date),
  };
}

export async function readDay(
  work: ScopedWork,
  { employeeId, date }: { employeeId?: string; date: IsoDate },
): Promise<DayDetail> {
  const employee = await requireEmployee(work, employeeId);
  const day = await loadDay(work, employee.id, date);
  const pending = await pendingCorrectionsOf(work, employee.id);
  const pendingId = pending.get(date);
  const mayDecide = (await loadMayDecide(work))(employee);
  const isOwn = employee.userId === work.actor.userId;
  const isCorrectable = day.isEmployed && date <= work.today && !pendingId;
  return {
    ...presentDay(work, day, pending),
    employeeId: employee.id,
    employeeName: employee.name,
    campus: day.terms,
    history: await readHistory(work, day),
    pending: pendingId ? { id: pendingId, mayDecide, mayCancel: isOwn } : null,
    mayRequest: isCorrectable && isOwn,
    mayMark: isCorrectable && partOnLeave(day) !== 'whole' && mayDecide,
  };
}

export async function findDayOf(
  work: ScopedWork,
  { id }: { id: string },
): Promise<{ employeeId: string; date: IsoDate }> {
  const row = await work.db.first<{ employeeId: string; date: IsoDate } & Owner>(sql`
    select d.employee_id, d.date, e.user_id, u.branch_id
    from ${EMPLOYEES} join (
      select employee_id, date from attendance where id = ${id}
      union all select employee_id, date from corrections where id = ${id}
    ) d on d.employee_id = e.id
    where e.institution_id = ${work.institution.id}`);
  return scoped(work, 'day', row);
}
