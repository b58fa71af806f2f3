import type { Page } from '@school-hr/core/contract/fields';
import type { Absentee, leaveRoutes } from '@school-hr/core/contract/leave';
import type { InputOf, ReplyOf } from '@school-hr/core/contract/route';
import { firstDayOf, lastDayOf } from '@school-hr/core/rules/dates';
import type { Span } from '@school-hr/core/rules/leave/counting';
import { branchInView, usersInView, type ScopedWork } from '../../access/scope';
import { fetchPage } from '../../db/paging';
import { sql, when } from '../../db/sql';
import type { Work } from '../../work/work';
import { EMPLOYEES, type Employee } from '../people';
import {
  BOOKING_COLUMNS,
  CHARGED_TO_REQUEST,
  NAME_COLUMNS,
  REQUESTS,
  standsBetween,
} from './requests';

const MOST_COLLEAGUES_NAMED = 8;

/** Who else in the employee's branch has leave, approved or pending, on any of these dates. */
export async function othersAway(
  work: Work,
  employee: Employee,
  { start, end }: Span,
): Promise<{ people: number; first: Absentee[] }> {
  const first = await work.db.all<Absentee & { people: number }>(sql`
    with away as (
      select ${BOOKING_COLUMNS}, ${NAME_COLUMNS} from ${REQUESTS}
      where r.institution_id = ${work.institution.id} and ${standsBetween(start, end)}
        and u.branch_id = ${employee.branchId} and e.id <> ${employee.id} and r.days > 0)
    select *, (select count(distinct employee_id) from away) as people
    from away order by state, employee_name, start limit ${MOST_COLLEAGUES_NAMED}`);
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
      ${when(branchId, sql`where employee_id in (select e.id from ${EMPLOYEES} where u.branch_id = ${branchId})`)}
      group by date order by date`),
  };
}

export async function listAway(
  work: ScopedWork,
  { date, branchId, ...paging }: InputOf<typeof leaveRoutes.away>,
): Promise<Page<Absentee>> {
  return fetchPage(
    work.db,
    {
      select: sql`${BOOKING_COLUMNS}, ${NAME_COLUMNS}`,
      from: REQUESTS,
      where: sql`${await usersInView(work, branchId)} and ${standsBetween(date, date)}
        and exists (
          select from leave_days d
          where d.institution_id = ${work.institution.id} and d.date = ${date} and ${CHARGED_TO_REQUEST})`,
      orderBy: ['lower(u.name)', 'r.id'],
    },
    paging,
  );
}
