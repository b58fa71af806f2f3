import type { EvaluationResult, resultRoutes } from '@school-hr/core/contract/evaluationResults';
import type { InputOf } from '@school-hr/core/contract/route';
import { CYCLES_IN_A_TREND, meanScore, totalOf } from '@school-hr/core/rules/evaluation';
import { loadDeciders } from '../../access/admins';
import type { ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { conflict, forbidden } from '../../errors';
import { audit } from '../../work/audit';
import { notify } from '../../work/notifications';
import { requireEmployee } from '../people';
import { findForms, lockForm, presentForm, requireForm, rightsTo } from './forms';
import { findResults } from './history';
import { loadViewer } from './viewer';

type Standing = EvaluationResult['cycle'] &
  Pick<EvaluationResult, 'releasedOn' | 'acknowledgedOn' | 'reply'>;

/** Everything submitted about a person in a cycle, found by any one of those evaluations. */
export async function readResult(work: ScopedWork, id: string): Promise<EvaluationResult> {
  const form = await requireForm(work, id);
  const viewer = await loadViewer(work);
  if (!rightsTo(viewer, form).readResult) {
    throw forbidden('You do not have access to that result.');
  }
  const { cycleId, employeeId } = form;
  const standing = await work.db.one<Standing>(sql`
    select c.id, c.name, c.period_start, c.period_end, r.released_on, r.acknowledged_on,
      coalesce(r.reply, '') as reply
    from cycles c left join evaluation_results r on r.cycle_id = c.id and r.employee_id = ${employeeId}
    where c.id = ${cycleId}`);
  const submitted = await findForms(
    work,
    sql`v.cycle_id = ${cycleId} and v.employee_id = ${employeeId} and v.submitted`,
  );
  const counted = submitted.filter(({ isSelf }) => !isSelf);
  const selfReview = submitted.find(({ isSelf }) => isSelf);
  const trend = await findResults(work, employeeId, sql`c.period_end <= ${standing.periodEnd}`, {
    limit: CYCLES_IN_A_TREND,
  });
  return {
    ...standing,
    cycle: standing,
    person: await requireEmployee(work, employeeId),
    total: totalOf(...counted.map(({ points }) => points)),
    criteria: form.criteria.map((criterion, index) => ({
      ...criterion,
      score: meanScore(counted, index),
      selfScore: selfReview?.scores[index] ?? null,
    })),
    evaluations: counted.map(each => presentForm(viewer, each)),
    selfReview: selfReview ? presentForm(viewer, selfReview) : null,
    trend: trend.items.toReversed(),
    may: { answer: form.userId === viewer.userId && !(standing.acknowledgedOn && standing.reply) },
  };
}

export async function acknowledge(
  work: ScopedWork,
  input: InputOf<typeof resultRoutes.acknowledge>,
): Promise<EvaluationResult> {
  const { actor } = work;
  const { id, cycleId, cycleName, employeeId, userId } = await lockForm(work, input.id);
  if (userId !== actor.userId) {
    throw forbidden('Only the person evaluated can acknowledge a result.');
  }
  const result = await readResult(work, id);
  const reply = input.reply || result.reply;
  const isNewReply = reply !== result.reply;
  if (result.acknowledgedOn && !isNewReply) {
    return result;
  }
  if (!result.may.answer) {
    throw conflict('You have already replied to this result.');
  }
  await work.db.run(sql`
    update evaluation_results
    set acknowledged_on = coalesce(acknowledged_on, ${work.today}), reply = ${reply}
    where cycle_id = ${cycleId} and employee_id = ${employeeId}`);
  audit(work, {
    action: result.acknowledgedOn ? 'evaluation.answered' : 'evaluation.acknowledged',
    recordId: id,
    subjectId: userId,
    after: { cycle: cycleName },
  });
  if (isNewReply) {
    notify(work, {
      userIds: (await loadDeciders(work))(actor).filter(decider => decider !== userId),
      kind: 'evaluation_answered',
      refId: id,
      text: `${actor.name} replied to their result for ${cycleName}.`,
    });
  }
  return readResult(work, id);
}
