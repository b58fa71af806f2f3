import type { Page } from '@school-hr/core/contract/fields';
import type { Absentee, leaveRoutes } from '@school-hr/core/contract/leave';
import type { InputOf, ReplyOf } from '@school-hr/core/contract/route';
import { firstDayOf, lastDayOf } from '@school-hr/core/rules/dates';
import type { Span } from '@school-hr/core/rules/leave/counting';
import { branchInView, type ScopedWork } from '../../access/scope';
import { fetchPage } from '../../db/paging';
import { sql, when, type Sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { EMPLOYEES, type Employee } from '../people';
import { BOOKING_COLUMNS, NAME_COLUMNS, standsBetween } from './requests';

const MOST_COLLEAGUES_NAMED = 8;

/** Today's staff of a branch. One scan of postings is quicker than joining employees to users. */
function staffOf({ today }: Work, branchId: string | null): Sql {
  return sql`(select employee_id from postings
    where branch_id = ${branchId} and ${today} between starts_on and ends_on)`;
}

// `offset 0` makes the planner look up the few who are away instead of joining everyone.
const WITH_USERS = sql`cross join lateral (
  select u.name, u.branch_id from ${EMPLOYEES} where e.id = r.employee_id offset 0) as u`;

/** Who else in the employee's branch has leave, approved or pending, on any of these dates. */
export async function othersAway(
  work: Work,
  employee: Employee,
  { start, end }: Span,
): Promise<{ people: number; first: Absentee[] }> {
  const first = await work.db.all<Absentee & { people: number }>(sql`
    with away as (
      select ${BOOKING_COLUMNS} from leave_requests r
      where r.institution_id = ${work.institution.id} and ${standsBetween(start, end)} and r.days > 0
        and r.employee_id in ${staffOf(work, employee.branchId)} and r.employee_id <> ${employee.id})
    select r.*, ${NAME_COLUMNS}, (select count(distinct employee_id) from away) as people
    from (select * from away order by state, start, id limit ${MOST_COLLEAGUES_NAMED}) as r ${WITH_USERS}
    order by r.state, r.start, u.name`);
  return { people: first[0]?.people ?? 0, first };
}

export async function countAway(
  work: ScopedWork,
  input: InputOf<typeof leaveRoutes.awayCounts>,
): Promise<ReplyOf<typeof leaveRoutes.awayCounts>> {
  const branchId = await branchInView(work, input.branchId);
  return {
    dates: await work.db.all(sql`
      select date, count(*) as people from (
        select distinct date, employee_id from leave_days
        where institution_id = ${work.institution.id}
          and date between ${firstDayOf(input.month)} and ${lastDayOf(input.month)}
      ) as away
      ${when(branchId, sql`where employee_id in ${staffOf(work, branchId)}`)}
      group by date order by date`),
  };
}

export async function listAway(
  work: ScopedWork,
  { date, ...input }: InputOf<typeof leaveRoutes.away>,
): Promise<Page<Absentee>> {
  const branchId = await branchInView(work, input.branchId);
  return fetchPage(
    work.db,
    {
      select: sql`${BOOKING_COLUMNS}, ${NAME_COLUMNS}`,
      from: sql`leave_requests r ${WITH_USERS}`,
      where: sql`r.state = 'approved' and r.days > 0 and ${standsBetween(date, date)}
        and r.employee_id in (
          select employee_id from leave_days where institution_id = ${work.institution.id} and date = ${date})
        ${when(branchId, sql`and u.branch_id = ${branchId}`)}`,
      orderBy: ['lower(u.name)', 'r.id'],
    },
    input,
  );
}
