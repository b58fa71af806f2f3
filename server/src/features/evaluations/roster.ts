import type { Stage } from '@school-hr/core/contract/cycles';
import { usersInView, type ScopedWork } from '../../access/scope';
import { sql, when, type Sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { EMPLOYEES } from '../people';
import type { CycleRow } from './cycles';

// Who takes part is worked out when asked, so someone hired mid-cycle joins it by themselves.

/**
 * Every employee as `e` and `u`, with their result in the cycle, if released, as `r`. The planner
 * takes a new cycle to have one row and would run a plain join as a quadratic loop; `limit` keeps
 * this a look-up by key.
 */
export function roster(cycle: CycleRow): Sql {
  return sql`${EMPLOYEES} left join lateral (
    select * from evaluation_results where cycle_id = ${cycle.id} and employee_id = e.id limit 1
  ) as r on true`;
}

/** The active staff of the cycle's branch and departments: today, or when it was released. */
export function takesPart(work: Work, { branchId, departments, releasedOn }: CycleRow): Sql {
  return sql`(u.institution_id = ${work.institution.id}
    and u.active_until >= ${releasedOn ?? work.today}
    ${when(releasedOn, sql`and e.entered_on <= ${releasedOn}`)}
    ${when(branchId, sql`and u.branch_id = ${branchId}`)}
    ${when(departments.length, sql`and e.department = any(${departments})`)})`;
}

/** The cycle's forms about `e`, as `v`, with a `where` that can be added to. */
export function formsAbout(cycle: CycleRow): Sql {
  return sql`evaluations v where v.cycle_id = ${cycle.id} and v.employee_id = e.id`;
}

/** The forms that make up a total. */
export const COUNTS = sql`(v.submitted and not v.is_self)`;

/** With `is true` the subquery is hashed once and never joined, however stale the statistics are. */
export function isIn(employeeIds: Sql, id: Sql = sql`e.id`): Sql {
  return sql`((${id} in (${employeeIds})) is true)`;
}

function stageBy(acknowledged: Sql, released: Sql, scored: Sql): Sql {
  return sql`case when ${acknowledged} then 'acknowledged' when ${released} then 'released'
    when ${scored} then 'scored' else 'missing' end`;
}

export const STAGE = stageBy(
  sql`r.acknowledged_on is not null`,
  sql`r.released_on is not null`,
  sql`f.points is not null`,
);

/** A condition on `e` alone, so that `r` and `f` are looked up only for those who match. */
export function isAtStage(cycle: CycleRow, wanted: Stage): Sql {
  const released = sql`select employee_id from evaluation_results where cycle_id = ${cycle.id}`;
  const stage = stageBy(
    isIn(sql`${released} and acknowledged_on is not null`),
    isIn(released),
    isIn(sql`select employee_id from evaluations v where cycle_id = ${cycle.id} and ${COUNTS}`),
  );
  // The planner expects a plain `=` to match almost nobody, and would sort everyone who does.
  return sql`array_position(array[${wanted}::text], ${stage}) is not null`;
}

/** Columns that sum up one person's forms `v`. */
export const SUMS = sql`round(avg(v.points) filter (where ${COUNTS}))::int as points,
  count(*) filter (where not v.submitted and not v.is_self) as drafts,
  count(*) filter (where v.submitted and v.is_self) as self_reviews`;

/**
 * A condition on people whose forms are summed up as `f`: an admin follows them in the cycle. Every
 * list, average and export uses it, so all of them leave out the user's own unreleased result.
 */
export async function isOverseen(
  work: ScopedWork,
  cycle: CycleRow,
  branchId?: string | null,
): Promise<Sql> {
  return sql`${await mayKnowOf(work, cycle, branchId)}
    and (${takesPart(work, cycle)} or f.points is not null or f.drafts > 0)`;
}

/** A condition on `users u`: within reach, and not the user's own unreleased result. */
export async function mayKnowOf(
  work: ScopedWork,
  cycle: CycleRow,
  branchId?: string | null,
): Promise<Sql> {
  const { userId, employeeId } = work.actor;
  return sql`${await usersInView(work, branchId)}
    and (u.id <> ${userId} or exists (
      select from evaluation_results where cycle_id = ${cycle.id} and employee_id = ${employeeId}))`;
}
