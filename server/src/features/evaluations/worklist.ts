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
import { findOpenCycles, readCycle, requireCycle, type CycleRow } from './cycles';
import { findResults } from './history';
import { formsAbout, roster, takesPart } from './roster';
import { isManager, loadViewer, type Viewer } from './viewer';

interface Worklist {
  /** The roster, with the user's own form about each person as `mine`. */
  from: Sql;
  among: Sql;
  toDo: Sql;
}

const DONE = sql`mine.submitted`;

/** A user's forms, their self-review, and for an admin everyone who has no evaluator yet. */
function worklist(work: ScopedWork, viewer: Viewer, cycle: CycleRow): Worklist {
  const { userId, employeeId } = work.actor;
  const assigned = sql`array(
    select employee_id from evaluations where evaluator_id = ${userId} and cycle_id = ${cycle.id})`;
  const unclaimed = sql`not exists (select from ${formsAbout(cycle)} and not v.is_self)`;
  return {
    from: sql`${roster(cycle)} left join evaluations mine
      on mine.cycle_id = ${cycle.id} and mine.employee_id = e.id and mine.evaluator_id = ${userId}
        and (mine.is_named or mine.is_self or ${viewer.judged})`,
    among: isManager(work)
      ? sql`u.institution_id = ${work.institution.id}`
      : sql`e.id = any(${assigned} || ${employeeId}::uuid)`,
    toDo: cycle.releasedOn
      ? sql`false`
      : sql`r.released_on is null and coalesce(not mine.submitted, ${takesPart(work, cycle)}
          and (${viewer.judged} and ${unclaimed} ${when(cycle.selfReview, sql`or u.id = ${userId}`)}))`,
  };
}

export async function listScoring(
  work: ScopedWork,
  input: InputOf<typeof scoringRoutes.list>,
): Promise<Page<ScoringItem>> {
  const cycle = await requireCycle(work, input.id);
  const { from, among, toDo } = worklist(work, await loadViewer(work), cycle);
  const page = await fetchPage<Omit<ScoringItem, 'total'> & { points: number | null }>(
    work.db,
    {
      select: sql`e.id, u.name, e.designation, e.department, mine.id as evaluation_id, mine.points,
        u.id = ${work.actor.userId} as is_self,
        case when mine.submitted then 'submitted'
          when mine.return_reason is not null then 'returned'
          when mine.scores <> '{}' then 'draft'
          else 'blank' end as progress`,
      from,
      where: sql`${among} and ${input.done ? DONE : toDo}
        ${when(isManager(work), andMatches('e.search_text', input.q))}`,
      orderBy: ['lower(u.name)', 'u.id'],
    },
    input,
  );
  return mapPage(page, row => ({ ...row, total: totalOf(row.points) }));
}

/** The colleague after this person on the user's to-do list, going round to its top after the last. */
export async function nextToScore(
  work: ScopedWork,
  viewer: Viewer,
  cycle: CycleRow,
  { name, userId }: { name: string; userId: string },
): Promise<string | null> {
  const { from, among, toDo } = worklist(work, viewer, cycle);
  const first = (side: Sql): Sql => sql`(
    select e.id from ${from}
    where ${among} and ${toDo} and u.id <> ${viewer.userId}
      and (lower(u.name), u.id) ${side} (lower(${name}), ${userId})
    order by lower(u.name), u.id limit 1)`;
  const next = await work.db.one<{ id: string | null }>(
    sql`select coalesce(${first(sql`>`)}, ${first(sql`<`)}) as id`,
  );
  return next.id;
}

function countForms(work: ScopedWork, viewer: Viewer, cycle: CycleRow): Promise<ScoringProgress> {
  const { from, among, toDo } = worklist(work, viewer, cycle);
  return work.db.one(sql`
    select count(*) filter (where ${toDo}) as to_do, count(*) filter (where ${DONE}) as done
    from ${from} where ${among}`);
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
  const cycles = [];
  for (const cycle of await findOpenCycles(work)) {
    cycles.push({ ...cycle, ...(await countForms(work, viewer, cycle)) });
  }
  const unread = await findResults(work, work.actor.employeeId, sql`r.acknowledged_on is null`, {
    limit: 5,
  });
  return { cycles: cycles.filter(({ toDo, done }) => toDo + done > 0), results: unread.items };
}
