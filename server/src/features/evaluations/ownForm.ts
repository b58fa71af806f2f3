import type { ScoreSheet } from '@school-hr/core/contract/evaluations';
import type { Subject } from '../../access/admins';
import type { ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { conflict, forbidden, invalid, notFound } from '../../errors';
import { assertOpen, requireCycle, type CycleRow } from './cycles';
import { findForms, type Form } from './forms';
import { roster, takesPart } from './roster';
import { loadViewer, type Viewer } from './viewer';

type Appraisee = ScoreSheet['person'] & Subject & { takesPart: boolean; hasResult: boolean };

export interface OwnForm {
  cycle: CycleRow;
  viewer: Viewer;
  person: Appraisee;
  isSelf: boolean;
  /** Missing until it is first saved, unless the user was named. */
  form?: Form;
}

function assertMayScore({ cycle, viewer, person, isSelf, form }: OwnForm): void {
  if (isSelf && !cycle.selfReview && !form) {
    throw forbidden('You cannot evaluate yourself, and this cycle has no self-review.');
  }
  if (!isSelf && !form?.isNamed && !viewer.judges(person)) {
    throw forbidden('You are not an evaluator of that employee.');
  }
  if (!form && !person.takesPart) {
    throw invalid('employeeId', `${person.name} does not take part in this cycle.`);
  }
}

/** The signed-in user's form about a person, if they may write one. */
export async function requireOwnForm(
  work: ScopedWork,
  { cycleId, employeeId }: { cycleId: string; employeeId: string },
  { lock = false } = {},
): Promise<OwnForm> {
  const { userId } = work.actor;
  const cycle = await requireCycle(work, cycleId, lock ? 'share' : undefined);
  const person = await work.db.first<Appraisee>(sql`
    select e.id, e.user_id, u.name, u.role, u.branch_id, e.designation, e.department,
      ${takesPart(work, cycle)} as takes_part, r.released_on is not null as has_result
    from ${roster(cycle)} where e.id = ${employeeId} and e.institution_id = ${work.institution.id}`);
  if (!person) {
    throw notFound('employee');
  }
  const [form] = await findForms(
    work,
    sql`v.cycle_id = ${cycleId} and v.employee_id = ${employeeId} and v.evaluator_id = ${userId}`,
    { lock },
  );
  const viewer = await loadViewer(work);
  const own = { cycle, viewer, person, isSelf: person.userId === userId, form };
  assertMayScore(own);
  return own;
}

export function assertStillOpen({ cycle, person }: OwnForm): void {
  if (person.hasResult) {
    throw conflict(`${person.name}’s result has been released.`);
  }
  assertOpen(cycle);
}
