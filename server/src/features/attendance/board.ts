import {
  STANDINGS,
  type registerRoutes,
  type BoardRow,
  type Standing,
} from '@school-hr/core/contract/register';
import type { Page } from '@school-hr/core/contract/fields';
import type { InputOf } from '@school-hr/core/contract/route';
import { usersInView, type ScopedWork } from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { andMatches } from '../../db/search';
import { sql, when, type Sql } from '../../db/sql';
import { showTime } from '../../work/localise';
import { dueOn, loadCalendar } from '../calendar';
import { EMPLOYEES } from '../people';
import type { RecordRow } from './records';

/** Today's staff and where each stands. The counts and the lists behind them share it. */
async function todaysStaff(
  work: ScopedWork,
  branchId?: string,
): Promise<Record<'from' | 'where' | 'standing', Sql>> {
  const { today, institution } = work;
  const due = dueOn(await loadCalendar(work), today);
  return {
    from: sql`${EMPLOYEES}
      join postings p on p.employee_id = e.id and ${today} between p.starts_on and p.ends_on
      left join attendance a on a.employee_id = e.id and a.institution_id = ${institution.id} and a.date = ${today}`,
    where: sql`${await usersInView(work, branchId)}
      and (a.id is not null or (e.join_date <= ${today} and u.active_until >= ${today}))`,
    standing: sql`case
      when a.status <> 'holiday' then a.status
      when a.status = 'holiday' or ${due} = 0 then 'off'
      when p.check_in_required then 'absent'
      else 'exempt' end`,
  };
}

export async function countStandings(
  work: ScopedWork,
  branchId?: string,
): Promise<Record<Standing, number>> {
  const { from, where, standing } = await todaysStaff(work, branchId);
  const rows = await work.db.all<{ standing: Standing; count: number }>(
    sql`select ${standing} as standing, count(*) from ${from} where ${where} group by 1`,
  );
  const counts = STANDINGS.map(name => [name, rows.find(row => row.standing === name)?.count ?? 0]);
  return Object.fromEntries(counts) as Record<Standing, number>;
}

export async function listBoard(
  work: ScopedWork,
  input: InputOf<typeof registerRoutes.board>,
): Promise<Page<BoardRow>> {
  const { from, where, standing } = await todaysStaff(work, input.branchId);
  const wanted = input.standing === 'present' ? ['present', 'late'] : [input.standing];
  const page = await fetchPage<
    Omit<BoardRow, `${string}Time`> & Pick<RecordRow, 'checkIn' | 'checkOut'>
  >(
    work.db,
    {
      select: sql`e.id, u.name, e.code, e.designation, ${standing} as standing,
        a.id is not null as has_record, a.check_in, a.check_out, a.distance_m`,
      from,
      where: sql`${where} ${when(input.standing, sql`and ${standing} = any(${wanted})`)}
        ${andMatches('e.search_text', input.q)}`,
      orderBy: ['lower(u.name)', 'u.id'],
    },
    input,
  );
  return mapPage(page, row => ({
    ...row,
    checkInTime: showTime(work, row.checkIn),
    checkOutTime: showTime(work, row.checkOut),
  }));
}
