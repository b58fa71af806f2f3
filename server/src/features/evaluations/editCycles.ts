import type { Criterion, Cycle, cycleRoutes } from '@school-hr/core/contract/cycles';
import type { InputOf } from '@school-hr/core/contract/route';
import { differences, isEmpty, isSame } from '@school-hr/core/rules/changes';
import { daysBetween } from '@school-hr/core/rules/dates';
import { branchInView, isInScope, type ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { conflict, forbidden, invalid } from '../../errors';
import { audit, edited } from '../../work/audit';
import { createOnce } from '../../work/createOnce';
import { EMPLOYEES } from '../people';
import { assertOpen, readCycle, requireCycle, type CycleRow } from './cycles';
import { inviteSelfReviews } from './reminders';
import { loadViewer } from './viewer';

const LONGEST_PERIOD_YEARS = 5;

function assertDatesAgree({ periodStart, periodEnd, dueDate }: CycleRow): void {
  if (periodEnd < periodStart) {
    throw invalid('periodEnd', 'The period cannot end before it starts.');
  }
  if (daysBetween(periodStart, periodEnd) > LONGEST_PERIOD_YEARS * 366) {
    throw invalid('periodEnd', `A period lasts at most ${LONGEST_PERIOD_YEARS} years.`);
  }
  if (dueDate && dueDate < periodStart) {
    throw invalid('dueDate', 'Forms cannot be due before the period starts.');
  }
}

async function lockOwnCycle(work: ScopedWork, id: string): Promise<CycleRow> {
  const cycle = await requireCycle(work, id, 'update');
  if (!isInScope(work, cycle)) {
    throw forbidden('Only an Admin can change a cycle that covers other branches.');
  }
  return cycle;
}

export async function addCycle(
  work: ScopedWork,
  { id: clientId, ...input }: InputOf<typeof cycleRoutes.add>,
): Promise<Cycle> {
  const { dueDate = null, selfReview = false, departments = [] } = input;
  const branchId = await branchInView(work, input.branchId);
  const cycleId = await createOnce(work, 'cycles', clientId, async id => {
    const cycle = { ...input, id, dueDate, selfReview, branchId, departments, releasedOn: null };
    assertDatesAgree(cycle);
    await work.db.run(sql`
      insert into cycles (id, institution_id, name, period_start, period_end, due_date, criteria,
        self_review, branch_id, departments)
      values (${id}, ${work.institution.id}, ${input.name}, ${input.periodStart}, ${input.periodEnd},
        ${dueDate}, ${JSON.stringify(input.criteria)}, ${selfReview}, ${branchId}, ${departments})`);
    audit(work, { action: 'cycle.added', recordId: id, after: input });
    if (selfReview) {
      await inviteSelfReviews(work, cycle);
    }
  });
  return readCycle(work, cycleId);
}

const frozenPart = (criteria: readonly Criterion[]): unknown =>
  criteria.map(({ name, weight }) => [name, weight]);

export async function editCycle(
  work: ScopedWork,
  input: InputOf<typeof cycleRoutes.edit>,
): Promise<Cycle> {
  const { id } = input;
  const before = await lockOwnCycle(work, id);
  const branchId =
    input.branchId === undefined ? undefined : await branchInView(work, input.branchId);
  const change = differences(before, { ...input, branchId });
  const unchanged = await readCycle(work, id);
  if (isEmpty(change)) {
    return unchanged;
  }
  const after = { ...before, ...change };
  assertOpen(before);
  assertDatesAgree(after);
  if (unchanged.frozen && !isSame(frozenPart(before.criteria), frozenPart(after.criteria))) {
    throw conflict('Scoring has begun, so the criteria and their weights are fixed.', 'criteria');
  }
  await work.db.run(sql`
    update cycles set name = ${after.name}, period_start = ${after.periodStart},
      period_end = ${after.periodEnd}, due_date = ${after.dueDate},
      criteria = ${JSON.stringify(after.criteria)}, self_review = ${after.selfReview},
      branch_id = ${after.branchId}, departments = ${after.departments}
    where id = ${id}`);
  audit(work, { action: 'cycle.edited', recordId: id, ...edited(before, change) });
  if (change.selfReview) {
    await inviteSelfReviews(work, after);
  }
  return readCycle(work, id);
}

export async function reopenCycle(work: ScopedWork, id: string): Promise<Cycle> {
  const { name, releasedOn } = await lockOwnCycle(work, id);
  if (releasedOn) {
    await work.db.run(sql`update cycles set released_on = null where id = ${id}`);
    audit(work, { action: 'cycle.reopened', recordId: id, after: { name } });
  }
  return readCycle(work, id);
}

/** Or a Branch Admin could be rid of their own evaluation by deleting its cycle. */
async function assertJudgesEveryForm(work: ScopedWork, cycleId: string): Promise<void> {
  const { judged } = await loadViewer(work);
  const beyondThem = await work.db.first(sql`
    select 1 from ${EMPLOYEES} join evaluations v on v.employee_id = e.id
    where v.cycle_id = ${cycleId} and not v.is_self and not ${judged} limit 1`);
  if (beyondThem) {
    throw forbidden('This cycle holds an evaluation that only an Admin can delete.');
  }
}

export async function removeCycle(work: ScopedWork, id: string): Promise<void> {
  const { name } = await lockOwnCycle(work, id);
  if (work.reach !== 'institution') {
    await assertJudgesEveryForm(work, id);
  }
  await work.db.run(sql`delete from cycles where id = ${id}`);
  audit(work, { action: 'cycle.deleted', recordId: id, before: { name } });
}
