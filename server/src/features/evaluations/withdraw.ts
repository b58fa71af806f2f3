import type { Evaluation, evaluationRoutes } from '@school-hr/core/contract/evaluations';
import type { InputOf } from '@school-hr/core/contract/route';
import type { ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { conflict, forbidden } from '../../errors';
import { notify } from '../../work/notifications';
import { auditForm } from './auditForm';
import { lockForm, presentForm, requireForm, rightsTo } from './forms';
import { loadViewer } from './viewer';

export async function returnForm(
  work: ScopedWork,
  { id, reason }: InputOf<typeof evaluationRoutes.return>,
): Promise<Evaluation> {
  const form = await lockForm(work, id);
  const viewer = await loadViewer(work);
  if (!viewer.judges(form)) {
    throw forbidden('Ask another Admin to return this evaluation.');
  }
  if (!rightsTo(viewer, form).return) {
    throw conflict('Only someone else’s submitted, unreleased evaluation can be returned.');
  }
  const returned = await work.db.run(sql`
    update evaluations set submitted = false, return_reason = ${reason}
    where id = ${id}
      and exists (select from users where id = evaluator_id and active_until >= ${work.today})`);
  if (!returned) {
    throw conflict(`${form.evaluatorName} has left. Keep this evaluation or delete it.`);
  }
  auditForm(work, 'returned', form);
  const what = form.isSelf ? 'self-review' : `evaluation of ${form.employeeName}`;
  notify(work, {
    userIds: [form.evaluatorId],
    kind: 'evaluation_returned',
    refId: id,
    text: `${work.actor.name} returned your ${what}.`,
  });
  return presentForm(viewer, await requireForm(work, id));
}

export async function removeForm(work: ScopedWork, id: string): Promise<void> {
  const form = await lockForm(work, id);
  const viewer = await loadViewer(work);
  if (!rightsTo(viewer, form).remove) {
    throw form.released && viewer.judges(form)
      ? conflict('A released evaluation cannot be deleted. Amend it instead.')
      : forbidden('You cannot delete this evaluation.');
  }
  await work.db.run(sql`delete from evaluations where id = ${id}`);
  auditForm(work, 'deleted', form);
}
