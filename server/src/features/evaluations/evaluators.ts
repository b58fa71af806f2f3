import type { cycleRoutes } from '@school-hr/core/contract/cycles';
import type { InputOf } from '@school-hr/core/contract/route';
import { plural } from '@school-hr/core/rules/format';
import { assertMayDecide } from '../../access/admins';
import { scoped, usersInView, type ScopedWork } from '../../access/scope';
import { sql, when, type Sql } from '../../db/sql';
import { invalid } from '../../errors';
import { audit } from '../../work/audit';
import { findEmployees, requireEmployee } from '../people';
import { assertOpen, requireCycle } from './cycles';
import { announceDue } from './reminders';
import { roster, takesPart } from './roster';
import { loadViewer } from './viewer';

/** People picked one by one must all be the user's to decide on. In bulk the others are passed over. */
async function chosen(work: ScopedWork, employeeIds?: string[]): Promise<Sql> {
  if (!employeeIds) {
    return (await loadViewer(work)).judged;
  }
  const picked = sql`e.id = any(${employeeIds})`;
  const found = new Map((await findEmployees(work, picked)).map(each => [each.id, each]));
  const employees = employeeIds.map(id => scoped(work, 'employee', found.get(id)));
  await assertMayDecide(work, employees, 'evaluator');
  return picked;
}

export async function nameEvaluator(
  work: ScopedWork,
  input: InputOf<typeof cycleRoutes.nameEvaluator>,
): Promise<{ named: number }> {
  const { id, employeeIds, department } = input;
  const cycle = await requireCycle(work, id, 'share');
  const evaluator = await requireEmployee(work, input.evaluatorEmployeeId);
  const people = sql`${await usersInView(work, input.branchId)} and ${await chosen(work, employeeIds)}
    ${when(department, sql`and e.department = ${department}`)}`;
  assertOpen(cycle);
  if (!evaluator.email || evaluator.activeUntil < work.today) {
    throw invalid('evaluatorEmployeeId', `${evaluator.name} cannot sign in to fill a form.`);
  }
  if (employeeIds?.includes(evaluator.id)) {
    throw invalid('evaluatorEmployeeId', 'Nobody can be their own evaluator.');
  }
  const named = await work.db.run(sql`
    insert into evaluations
      (id, institution_id, cycle_id, employee_id, evaluator_id, evaluator_name, is_named, created_at)
    select gen_random_uuid(), e.institution_id, ${id}, e.id, ${evaluator.userId}, ${evaluator.name},
      true, ${work.now}
    from ${roster(cycle)}
    where ${people} and ${takesPart(work, cycle)} and r.released_on is null and e.id <> ${evaluator.id}
    on conflict (cycle_id, employee_id, evaluator_id)
      do update set is_named = true where not evaluations.is_named`);
  if (named > 0) {
    audit(work, {
      action: 'evaluator.named',
      recordId: id,
      subjectId: evaluator.userId,
      after: { cycle: cycle.name, department, people: named },
    });
    const news = `You are asked to evaluate ${plural(named, 'person', 'people')}`;
    await announceDue(work, cycle, [evaluator.userId], news);
  }
  return { named };
}
