import {
  termsOn,
  workDay,
  type BranchTerms,
  type Week,
  type WorkDay,
} from '@school-hr/core/rules/calendar';
import { isAfterHours } from '@school-hr/core/rules/checkIn';
import type { ClockTime, IsoDate } from '@school-hr/core/rules/dates';
import type { DayFacts } from '@school-hr/core/rules/dayStatus';
import { sql, type Sql } from '../../db/sql';
import { notFound } from '../../errors';
import { showTime } from '../../work/localise';
import type { Work } from '../../work/work';
import { loadCalendar } from '../calendar';
import { EMPLOYEES } from '../people';
import { RECORD_COLUMNS, type RecordRow } from './records';

/** One employee on one date: the facts as they are now, and the record as it was last written. */
export interface Day extends DayFacts {
  employeeId: string;
  userId: string;
  date: IsoDate;
  branchId: string;
  terms: BranchTerms;
  workDay: WorkDay;
  ruledOutTime: ClockTime | null;
  record: RecordRow | null;
}

/** The record's columns are all null where there is no record. */
interface DayRow extends RecordRow, Pick<Day, 'userId' | 'isEmployed' | 'checkInRequired'> {
  forEmployee: string;
  forDate: IsoDate;
  postedTo: string;
  week: Week | null;
  ownStart: ClockTime | null;
  leaveHalves: string[];
  isClosed: boolean;
  isInDoubt: boolean;
  /** Only on the date of the first sign-in. */
  firstSignInTime: ClockTime | null;
}

export function lastClosed({ institution }: Work): Sql {
  return sql`(select max(date) from closed_days where institution_id = ${institution.id})`;
}

/** The `facts` of day `d`. `offset 0` keeps each look-up on its index, however many are expected. */
function factsOfDay(work: Work): Sql {
  return sql`lateral (
    select e.user_id, p.branch_id as posted_to, p.week, p.work_start as own_start,
      d.date between e.join_date and coalesce(e.exit_date, d.date) and not p.on_break as is_employed,
      p.check_in_required and d.date <= u.active_until as check_in_required,
      coalesce(d.date <= ${lastClosed(work)}, false) and d.date > e.entered_on as is_closed,
      coalesce(d.date < u.first_sign_in_on, true) or exists (
        select from closed_days
        where institution_id = e.institution_id and date = d.date and branch_id = p.branch_id and held
      ) as is_in_doubt,
      case when d.date = u.first_sign_in_on then u.first_sign_in_time end as first_sign_in_time,
      array(select half from leave_days where employee_id = e.id and date = d.date) as leave_halves
    from ${EMPLOYEES} join postings p on p.employee_id = e.id
    where e.id = d.employee_id and d.date between p.starts_on and p.ends_on offset 0
  ) as facts`;
}

/** Loads, in one statement, the days that `wanted` selects as pairs of employee and date. */
export async function loadDays(work: Work, wanted: Sql): Promise<Day[]> {
  const calendar = await loadCalendar(work);
  const rows = await work.db.all<DayRow>(sql`
    select ${RECORD_COLUMNS}, d.employee_id as for_employee, d.date as for_date, facts.*
    from (${wanted}) as d (employee_id, date)
      cross join ${factsOfDay(work)}
      left join lateral (
        select * from attendance where employee_id = d.employee_id and date = d.date offset 0
      ) a on true
    order by d.date`);

  return rows.map(row => {
    const { forDate: date, postedTo: branchId, isEmployed, ownStart, firstSignInTime } = row;
    const terms = termsOn(calendar, branchId, date);
    const time = showTime(work, row.checkIn);
    return {
      employeeId: row.forEmployee,
      userId: row.userId,
      date,
      branchId,
      terms,
      workDay: workDay(calendar, { branchId, week: row.week }, date),
      ownStart,
      isEmployed,
      checkInRequired: row.checkInRequired,
      leaveDays: isEmployed ? row.leaveHalves.length / 2 : 0,
      firstHalfOnLeave: row.leaveHalves.includes('first'),
      isClosed: row.isClosed,
      isInDoubt:
        row.isInDoubt ||
        (firstSignInTime !== null && isAfterHours(firstSignInTime, { terms, ownStart })),
      arrival: time ? { time, wasOutside: row.judgedStatus === 'outside' } : null,
      ruling: row.ruling,
      ruledInTime: showTime(work, row.ruledIn),
      ruledOutTime: showTime(work, row.ruledOut),
      record: row.id ? row : null,
    };
  });
}

/**
 * Today as it is for most people before they arrive: the branch's own hours, no leave and no
 * record. It costs no read. `isSo` is the condition under which an arrival may be judged by it.
 */
export async function assumeOrdinaryDay(
  work: Work,
  person: Pick<Day, 'employeeId' | 'userId' | 'branchId'>,
): Promise<{ day: Day; isSo: Sql }> {
  const { employeeId, userId, branchId } = person;
  const { today: date } = work;
  const calendar = await loadCalendar(work);
  return {
    day: {
      employeeId,
      userId,
      date,
      branchId,
      terms: termsOn(calendar, branchId, date),
      workDay: workDay(calendar, { branchId, week: null }, date),
      ownStart: null,
      isEmployed: true,
      checkInRequired: true,
      leaveDays: 0,
      firstHalfOnLeave: false,
      isClosed: false,
      isInDoubt: false,
      arrival: null,
      ruling: null,
      ruledInTime: null,
      ruledOutTime: null,
      record: null,
    },
    isSo: sql`exists (
      select from (values (${employeeId}::uuid, ${date}::date)) as d (employee_id, date), ${factsOfDay(work)}
      where posted_to = ${branchId} and week is null and own_start is null
        and is_employed and leave_halves = '{}')`,
  };
}

/** For `loadDays`: each of these employees on each of these dates. */
export function everyPair(employeeIds: readonly string[], dates: readonly IsoDate[]): Sql {
  return sql`select * from unnest(${employeeIds}::uuid[]) as employee, unnest(${dates}::date[]) as day`;
}

export async function loadDay(work: Work, employeeId: string, date: IsoDate): Promise<Day> {
  const [day] = await loadDays(work, sql`select ${employeeId}::uuid, ${date}::date`);
  if (!day) {
    throw notFound('employee');
  }
  return day;
}
