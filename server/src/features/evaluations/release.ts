import type { cycleRoutes } from '@school-hr/core/contract/cycles';
import type { InputOf, ReplyOf } from '@school-hr/core/contract/route';
import { assertMayDecide } from '../../access/admins';
import { loadMayDecide } from '../../access/mayDecide';
import { branchInView, usersInView, type ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { audit } from '../../work/audit';
import { notify } from '../../work/notifications';
import { readCycle, requireCycle, type CycleRow } from './cycles';
import { COUNTS, formsAbout, roster, takesPart } from './roster';
import { loadViewer } from './viewer';

/** An Admin's result goes out with everyone's. Releasing it alone is deciding their own matter. */
async function checkOwnRelease(work: ScopedWork, userIds: readonly string[]): Promise<void> {
  const { actor } = work;
  if (!userIds.includes(actor.userId)) {
    return;
  }
  const isSoleAdmin = (await loadMayDecide(work))(actor);
  if (isSoleAdmin || userIds.length === 1) {
    await assertMayDecide(work, [actor], 'evaluation');
  }
}

/**
 * An Admin's release of the whole cycle ends it. A Branch Admin's does too, unless it holds a form
 * that waits for an Admin. Released branch by branch, it ends once everyone has a result.
 */
async function endsCycle(
  work: ScopedWork,
  cycle: CycleRow,
  branchId: string | null,
): Promise<boolean> {
  const isWhole = branchId === null || branchId === cycle.branchId;
  if (isWhole && work.reach === 'institution') {
    return true;
  }
  const hasEvaluator = sql`exists (select from ${formsAbout(cycle)} and not v.is_self)`;
  const waits = isWhole
    ? sql`${hasEvaluator} and not ${(await loadViewer(work)).judged}`
    : sql`(${takesPart(work, cycle)} or ${hasEvaluator})`;
  return !(await work.db.first(sql`
    select 1 from ${roster(cycle)}
    where e.institution_id = ${work.institution.id} and r.released_on is null and ${waits} limit 1`));
}

export async function release(
  work: ScopedWork,
  input: InputOf<typeof cycleRoutes.release>,
): Promise<ReplyOf<typeof cycleRoutes.release>> {
  const cycle = await requireCycle(work, input.id, 'update');
  const { id, name } = cycle;
  const branchId = await branchInView(work, input.branchId);
  const releasable = work.reach === 'institution' ? sql`true` : (await loadViewer(work)).judged;
  const results = await work.db.all<{ userId: string; evaluationId: string }>(sql`
    with due as (
      select e.id, e.user_id, min(v.id::text) as evaluation_id
      from ${roster(cycle)} join evaluations v on v.employee_id = e.id
      where v.cycle_id = ${id} and ${COUNTS} and r.released_on is null
        and ${await usersInView(work, branchId)} and ${releasable}
      group by e.id
    ), written as (
      insert into evaluation_results (institution_id, cycle_id, employee_id, released_on)
      select ${work.institution.id}, ${id}, id, ${work.today} from due
    )
    select user_id, evaluation_id from due`);
  await checkOwnRelease(
    work,
    results.map(({ userId }) => userId),
  );

  const text = `Your result for ${name} is ready.`;
  for (const { userId, evaluationId } of results) {
    notify(work, { userIds: [userId], kind: 'evaluation_released', refId: evaluationId, text });
  }
  const ends = !cycle.releasedOn && (await endsCycle(work, cycle, branchId));
  if (ends) {
    await work.db.run(sql`update cycles set released_on = ${work.today} where id = ${id}`);
  }
  const released = results.length;
  if (ends || released > 0) {
    audit(work, { action: 'cycle.released', recordId: id, after: { name, branchId, released } });
  }
  return { ...(await readCycle(work, id)), released };
}
