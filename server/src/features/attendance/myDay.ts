import type { AttendanceDay, MyDay } from '@school-hr/core/contract/attendance';
import { addDays, datesBetween, weekdayOf } from '@school-hr/core/rules/dates';
import { ownEmployeeId, type ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { notFound } from '../../errors';
import { loadCalendar } from '../calendar';
import { pendingCorrectionsOf, presentDay } from './dayDetail';
import { everyPair, loadDays, type Day } from './days';

// Long enough that a day from the start of last month is still shown when that month is paid.
const UNSETTLED_SHOWN_DAYS = 40;

export async function readMyDay(work: ScopedWork): Promise<MyDay> {
  const employeeId = ownEmployeeId(work);
  const monday = addDays(work.today, 1 - weekdayOf(work.today));
  const days = await loadDays(
    work,
    sql`${everyPair([employeeId], datesBetween(monday, addDays(monday, 6)))}
      union all select employee_id, date from attendance
      where employee_id = ${employeeId} and status in ('absent', 'outside')
        and date >= ${addDays(work.today, -UNSETTLED_SHOWN_DAYS)} and date < ${monday}`,
  );
  const today = days.find(day => day.date === work.today);
  if (!today) {
    throw notFound('employee');
  }
  const pending = await pendingCorrectionsOf(work, employeeId);
  const present = (day: Day): AttendanceDay => presentDay(work, day, pending);
  const nextHoliday = (await loadCalendar(work)).entries.find(
    ({ kind, start, branchId }) =>
      kind !== 'makeup' && start > work.today && (branchId ?? today.branchId) === today.branchId,
  );
  return {
    ...present(today),
    time: work.time,
    campus: today.terms,
    week: days.filter(day => day.date >= monday).map(present),
    nextHoliday: nextHoliday ?? null,
    unsettled: days
      .filter(({ date, record }) => date < work.today && record?.atStake && record.ruling === null)
      .map(present)
      .filter(({ state }) => state === 'absent' || state === 'outside')
      .reverse(),
  };
}
