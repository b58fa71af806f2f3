import type { Evaluation, evaluationRoutes } from '@school-hr/core/contract/evaluations';
import type { InputOf } from '@school-hr/core/contract/route';
import { differences, isEmpty } from '@school-hr/core/rules/changes';
import type { ScopedWork } from '../../access/scope';
import { sql, when } from '../../db/sql';
import { conflict, forbidden, invalid } from '../../errors';
import { createOnce } from '../../work/createOnce';
import { notify } from '../../work/notifications';
import { toAnswers, toWritten, type Answers } from './answers';
import { auditForm } from './auditForm';
import { lockForm, presentForm, requireForm, rightsTo, type Form } from './forms';
import { assertStillOpen, requireOwnForm } from './ownForm';
import { loadViewer, type Viewer } from './viewer';

type Entries = Answers & { submitted: boolean };

async function store({ db }: ScopedWork, id: string, entries: Entries): Promise<void> {
  await db.run(sql`
    update evaluations set scores = ${entries.scores}, remarks = ${entries.remarks},
      points = ${entries.points}, comment = ${entries.comment}, goals = ${entries.goals},
      submitted = ${entries.submitted} ${when(entries.submitted, sql`, return_reason = null`)}
    where id = ${id}`);
}

/** An evaluator's change to their own form. Sending the same entries again is no change. */
async function rewrite(
  work: ScopedWork,
  viewer: Viewer,
  form: Form,
  entries: Entries,
): Promise<void> {
  if (isEmpty(differences<Entries>(form, entries))) {
    return;
  }
  if (!rightsTo(viewer, form).edit) {
    throw conflict(
      form.isClosed
        ? 'The results have been released, so this form is closed.'
        : 'This form has been submitted. Ask an admin to return it.',
    );
  }
  await store(work, form.id, entries);
  // A draft saves itself every few seconds, which would drown the trail.
  if (form.submitted || entries.submitted) {
    auditForm(work, form.submitted ? 'edited' : 'submitted', form);
  }
}

async function amend(
  work: ScopedWork,
  form: Form,
  entries: Entries,
  reason?: string,
): Promise<void> {
  if (!entries.submitted) {
    throw conflict('A released evaluation cannot become a draft again.');
  }
  if (!reason) {
    throw invalid('reason', 'This result has been released. Give a reason for amending it.');
  }
  if (isEmpty(differences<Entries>(form, entries))) {
    return;
  }
  const before = toWritten(form.criteria, form);
  const amendment = { on: work.today, by: work.actor.name, reason, before };
  await store(work, form.id, entries);
  await work.db.run(sql`
    update evaluations set amendments = amendments || ${JSON.stringify(amendment)}::jsonb
    where id = ${form.id}`);
  await work.db.run(sql`
    update evaluation_results set acknowledged_on = null
    where cycle_id = ${form.cycleId} and employee_id = ${form.employeeId}`);
  auditForm(work, 'amended', form);
  notify(work, {
    userIds: [form.userId],
    kind: 'evaluation_amended',
    refId: form.id,
    text: `Your result for ${form.cycleName} was amended.`,
  });
}

export async function saveForm(
  work: ScopedWork,
  input: InputOf<typeof evaluationRoutes.save>,
): Promise<Evaluation> {
  const { actor } = work;
  const { submitted } = input;
  const own = await requireOwnForm(work, input, { lock: true });
  const { cycle, viewer, person, form } = own;
  const entries = { ...toAnswers(cycle.criteria, input, submitted), submitted };

  async function start(id: string): Promise<void> {
    assertStillOpen(own);
    await work.db.run(sql`
      insert into evaluations (id, institution_id, cycle_id, employee_id, evaluator_id,
        evaluator_name, is_self, scores, remarks, points, comment, goals, submitted, created_at)
      values (${id}, ${work.institution.id}, ${cycle.id}, ${person.id}, ${actor.userId},
        ${actor.name}, ${own.isSelf}, ${entries.scores}, ${entries.remarks}, ${entries.points},
        ${entries.comment}, ${entries.goals}, ${submitted}, ${work.now})`);
    const started = { id, userId: person.userId, cycleName: cycle.name };
    auditForm(work, submitted ? 'submitted' : 'started', started);
  }

  if (form && form.id !== input.id) {
    if (form.submitted && !isEmpty(differences<Entries>(form, entries))) {
      throw conflict('You have already submitted this form.');
    }
    await rewrite(work, viewer, form, entries);
  }
  const id = form?.id ?? (await createOnce(work, 'evaluations', input.id, start));
  return presentForm(viewer, await requireForm(work, id));
}

export async function editForm(
  work: ScopedWork,
  { id, reason, ...change }: InputOf<typeof evaluationRoutes.edit>,
): Promise<Evaluation> {
  const form = await lockForm(work, id);
  const viewer = await loadViewer(work);
  const mayAmend = rightsTo(viewer, form).amend;
  if (!mayAmend && form.evaluatorId !== viewer.userId) {
    throw forbidden('Only its evaluator can change an evaluation.');
  }
  const { submitted = form.submitted } = change;
  const fields = { ...toWritten(form.criteria, form), ...change };
  const entries = { ...toAnswers(form.criteria, fields, submitted), submitted };
  await (mayAmend ? amend(work, form, entries, reason) : rewrite(work, viewer, form, entries));
  return presentForm(viewer, await requireForm(work, id));
}
