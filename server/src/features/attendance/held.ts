import type { Page } from '@school-hr/core/contract/fields';
import type { HeldDate, registerRoutes } from '@school-hr/core/contract/register';
import type { InputOf } from '@school-hr/core/contract/route';
import { assertMayDecide } from '../../access/admins';
import { usersToDecide } from '../../access/decidable';
import type { ScopedWork } from '../../access/scope';
import { fetchPage } from '../../db/paging';
import { sql, type Sql } from '../../db/sql';
import { conflict } from '../../errors';
import { EMPLOYEES } from '../people';
import { loadDays } from './days';
import { ruleOn } from './marks';
import { lockAttendance } from './settle';

/** `from` and `where` for the held absences that this user may decide. */
async function heldInView(work: ScopedWork, branchId?: string): Promise<Sql> {
  return sql`from ${EMPLOYEES} join attendance a on a.employee_id = e.id
    where a.institution_id = ${work.institution.id} and a.held and ${await usersToDecide(work, branchId)}`;
}

export async function listHeldDates(
  work: ScopedWork,
  input: InputOf<typeof registerRoutes.heldDates>,
): Promise<Page<HeldDate>> {
  return fetchPage(
    work.db,
    {
      select: sql`h.*, concat(h.date, ':', h.branch_id) as id,
        (select name from branches where id = h.branch_id) as branch_name,
        case when c.held then 'low_turnout' else 'before_first_sign_in' end as cause`,
      from: sql`(
          select a.date, u.branch_id, count(*), (array_agg(u.name order by u.name))[1:3] as names
          ${await heldInView(work, input.branchId)} group by a.date, u.branch_id
        ) h left join closed_days c
          on c.institution_id = ${work.institution.id} and c.date = h.date and c.branch_id = h.branch_id`,
      where: sql`true`,
      orderBy: ['h.date', 'h.branch_id'],
      descending: true,
    },
    input,
  );
}

export async function decideHeld(
  work: ScopedWork,
  { branchId, dates, decision, reason }: InputOf<typeof registerRoutes.decideHeld>,
): Promise<{ changed: number }> {
  await lockAttendance(work);
  const days = await loadDays(
    work,
    sql`select a.employee_id, a.date ${await heldInView(work, branchId)} and a.date = any(${dates})`,
  );
  if (days.length === 0) {
    throw conflict('These absences have already been decided.');
  }
  if (days.some(day => day.userId === work.actor.userId)) {
    await assertMayDecide(work, [work.actor], 'attendance');
  }
  const ruling = decision === 'excuse' ? 'excused' : 'upheld';
  const changes = await ruleOn(
    work,
    days.map(day => ({ ...day, ruling })),
    reason,
  );
  return { changed: changes.length };
}
