import type {
  ScoringItem,
  ScoringProgress,
  scoringRoutes,
} from '@school-hr/core/contract/evaluations';
import type { Page } from '@school-hr/core/contract/fields';
import type { InputOf, ReplyOf } from '@school-hr/core/contract/route';
import { totalOf } from '@school-hr/core/rules/evaluation';
import type { ScopedWork } from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { andMatches } from '../../db/search';
import { sql, when, type Sql } from '../../db/sql';
import { EMPLOYEES } from '../people';
import { findOpenCycles, readCycle, requireCycle, type CycleRow } from './cycles';
import { findResults } from './history';
import { formsAbout, isIn, takesPart } from './roster';
import { isManager, loadViewer, type Viewer } from './viewer';

/** Conditions on `employees e` and `users u`. */
interface Worklist {
  among: Sql;
  toDo: Sql;
  done: Sql;
}

/** A user's forms, their self-review, and for an admin everyone who has no evaluator yet. */
function worklist(work: ScopedWork, viewer: Viewer, cycle: CycleRow): Worklist {
  const { userId, employeeId } = work.actor;
  const mine = sql`evaluator_id = ${userId}`;
  const subjectsOf = (forms: Sql): Sql =>
    sql`select employee_id from evaluations where cycle_id = ${cycle.id} and ${forms}`;
  const hasMine = (state: Sql): Sql => sql`case when ${viewer.judged}
    then ${isIn(subjectsOf(sql`${mine} and ${state}`))}
    else ${isIn(subjectsOf(sql`${mine} and ${state} and (is_named or is_self)`))} end`;
  const begun = sql`${hasMine(sql`not submitted`)}
    and not ${isIn(sql`select employee_id from evaluation_results where cycle_id = ${cycle.id}`)}`;
  const unclaimed = sql`${viewer.judged} and not ${isIn(subjectsOf(sql`not is_self`))}
    ${when(cycle.selfReview, sql`or u.id = ${userId} and not ${isIn(subjectsOf(mine))}`)}`;
  return {
    among: isManager(work)
      ? sql`u.institution_id = ${work.institution.id}`
      : sql`e.id = any(array(${subjectsOf(mine)}) || ${employeeId}::uuid)`,
    toDo: cycle.releasedOn
      ? sql`false`
      : sql`(${begun} or ${takesPart(work, cycle)} and (${unclaimed}))`,
    done: hasMine(sql`submitted`),
  };
}

interface ScoringRow extends Omit<ScoringItem, 'evaluationId' | 'progress' | 'total'> {
  form: { id: string; points: number | null; progress: ScoringItem['progress'] | null } | null;
}

export async function listScoring(
  work: ScopedWork,
  input: InputOf<typeof scoringRoutes.list>,
): Promise<Page<ScoringItem>> {
  const cycle = await requireCycle(work, input.id);
  const { among, toDo, done } = worklist(work, await loadViewer(work), cycle);
  const page = await fetchPage<ScoringRow>(
    work.db,
    {
      // A subquery rather than a join, so that it runs only for the rows of the page.
      select: sql`e.id, u.name, e.designation, e.department, u.id = ${work.actor.userId} as is_self,
        (select json_build_object('id', v.id, 'points', v.points, 'progress', case
            when v.submitted then 'submitted'
            when v.return_reason is not null then 'returned'
            when v.scores <> '{}' then 'draft' end)
          from ${formsAbout(cycle)} and v.evaluator_id = ${work.actor.userId}) as form`,
      from: EMPLOYEES,
      where: sql`${among} and ${input.done ? done : toDo}
        ${when(isManager(work), andMatches('e.search_text', input.q))}`,
      orderBy: ['lower(u.name)', 'u.id'],
    },
    input,
  );
  return mapPage(page, ({ form, ...person }) => ({
    ...person,
    evaluationId: form?.id ?? null,
    progress: form?.progress ?? 'blank',
    total: totalOf(form?.points ?? null),
  }));
}

/** The colleague after this person on the user's to-do list, going round to its top after the last. */
export async function nextToScore(
  work: ScopedWork,
  viewer: Viewer,
  cycle: CycleRow,
  { name, userId }: { name: string; userId: string },
): Promise<string | null> {
  const { among, toDo } = worklist(work, viewer, cycle);
  const first = (side: Sql): Sql => sql`(
    select e.id from ${EMPLOYEES}
    where ${among} and ${toDo} and u.id <> ${viewer.userId}
      and (lower(u.name), u.id) ${side} (lower(${name}), ${userId})
    order by lower(u.name), u.id limit 1)`;
  const next = await work.db.one<{ id: string | null }>(
    sql`select coalesce(${first(sql`>`)}, ${first(sql`<`)}) as id`,
  );
  return next.id;
}

function countForms(work: ScopedWork, viewer: Viewer, cycle: CycleRow): Promise<ScoringProgress> {
  const { among, toDo, done } = worklist(work, viewer, cycle);
  return work.db.one(sql`
    select count(*) filter (where ${toDo}) as to_do, count(*) filter (where ${done}) as done
    from ${EMPLOYEES} where ${among}`);
}

export async function readProgress(
  work: ScopedWork,
  id: string,
): Promise<ReplyOf<typeof scoringRoutes.progress>> {
  const counts = await countForms(work, await loadViewer(work), await requireCycle(work, id));
  return { ...counts, cycle: await readCycle(work, id) };
}

export async function listTasks(work: ScopedWork): Promise<ReplyOf<typeof scoringRoutes.tasks>> {
  const viewer = await loadViewer(work);
  const open = await findOpenCycles(work);
  const cycles = await Promise.all(
    open.map(async cycle => ({ ...cycle, ...(await countForms(work, viewer, cycle)) })),
  );
  const unread = await findResults(work, work.actor.employeeId, sql`r.acknowledged_on is null`, {
    limit: 5,
  });
  return { cycles: cycles.filter(({ toDo, done }) => toDo + done > 0), results: unread.items };
}
