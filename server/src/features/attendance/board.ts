import type { Page } from '@school-hr/core/contract/fields';
import {
  STANDINGS,
  type BoardRow,
  type registerRoutes,
  type Standing,
} from '@school-hr/core/contract/register';
import type { InputOf } from '@school-hr/core/contract/route';
import { branchInView, usersInView, type ScopedWork } from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { andMatches } from '../../db/search';
import { empty, join, raw, sql, when, type Sql } from '../../db/sql';
import { showTime } from '../../work/localise';
import type { Work } from '../../work/work';
import { dueOn, loadCalendar } from '../calendar';
import { EMPLOYEES } from '../people';
import type { RecordRow } from './records';

// The counts and the lists behind them are built from these three parts.
const STANDING_BY_RECORD = sql`case a.status when 'holiday' then 'off' else a.status end`;

async function standingByPosting(work: Work): Promise<Sql> {
  return sql`case when p.on_break or ${dueOn(await loadCalendar(work), work.today)} = 0 then 'off'
    when p.check_in_required then 'absent' else 'exempt' end`;
}

function isOnTheStaff({ today }: Work): Sql {
  return sql`(e.join_date <= ${today}
    and (e.exit_date is null or (select active_until from users where id = e.user_id) >= ${today}))`;
}

/** A subquery of `employee_id` and `standing`. It joins nothing, to be quick for thousands. */
async function everyStanding(work: ScopedWork, askedBranchId?: string): Promise<Sql> {
  const { today, institution } = work;
  const branchId = await branchInView(work, askedBranchId);
  const inView = sql`institution_id = ${institution.id} ${when(branchId, sql`and branch_id = ${branchId}`)}`;
  return sql`(
    with recorded as (
      select employee_id, ${STANDING_BY_RECORD} as standing from attendance a where ${inView} and date = ${today})
    table recorded
    union all
    select employee_id, ${await standingByPosting(work)} from postings p
    where ${inView} and ${today} between starts_on and ends_on and employee_id not in (
      select employee_id from recorded
      union all select id from employees e where institution_id = ${institution.id} and not ${isOnTheStaff(work)}))`;
}

export async function countStandings(
  work: ScopedWork,
  branchId?: string,
): Promise<Record<Standing, number>> {
  const pairs = STANDINGS.map(name =>
    raw(`'${name}', count(*) filter (where standing = '${name}')`),
  );
  const { counts } = await work.db.one<{ counts: Record<Standing, number> }>(
    sql`select json_build_object(${join(pairs)}) as counts from ${await everyStanding(work, branchId)} s`,
  );
  return counts;
}

const MOST_WORTH_SORTING = 500;

export async function listBoard(
  work: ScopedWork,
  { branchId, standing: asked, q, ...paging }: InputOf<typeof registerRoutes.board>,
): Promise<Page<BoardRow>> {
  const standing = sql`coalesce(${STANDING_BY_RECORD}, (
    select ${await standingByPosting(work)} from postings p
    where employee_id = e.id and ${work.today} between starts_on and ends_on))`;
  let andStands = empty;
  if (asked) {
    const wanted = asked === 'present' ? ['present', 'late'] : [asked];
    const { ids } = await work.db.one<{ ids: string[] }>(sql`
      select array(select employee_id from ${await everyStanding(work, branchId)} s
        where standing = any(${wanted}) limit ${MOST_WORTH_SORTING}) as ids`);
    // A few matches are fetched and sorted. Many are soon met by walking the staff list in order,
    // which the planner would not choose for `= any`, as it expects that to match almost nobody.
    andStands =
      ids.length < MOST_WORTH_SORTING
        ? sql`and e.id = any(${ids})`
        : sql`and array_position(${wanted}::text[], ${standing}) is not null`;
  }
  const page = await fetchPage<
    Omit<BoardRow, `${string}Time`> & Pick<RecordRow, 'checkIn' | 'checkOut'>
  >(
    work.db,
    {
      select: sql`e.id, u.name, e.code, e.designation, ${standing} as standing,
        a.id is not null as has_record, a.check_in, a.check_out, a.distance_m`,
      from: sql`${EMPLOYEES} left join lateral (
        select * from attendance where employee_id = e.id and date = ${work.today} offset 0) a on true`,
      where: sql`${await usersInView(work, branchId)} and (a.id is not null or ${isOnTheStaff(work)})
        ${andMatches('e.search_text', q)} ${andStands}`,
      orderBy: ['lower(u.name)', 'u.id'],
    },
    paging,
  );
  return mapPage(page, row => ({
    ...row,
    checkInTime: showTime(work, row.checkIn),
    checkOutTime: showTime(work, row.checkOut),
  }));
}
