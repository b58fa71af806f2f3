import type { GroupRevision, paySetupRoutes } from '@school-hr/core/contract/paySetup';
import type { InputOf } from '@school-hr/core/contract/route';
import { addDays, type IsoDate } from '@school-hr/core/rules/dates';
import { sum, type Money } from '@school-hr/core/rules/money';
import { raised } from '@school-hr/core/rules/rises';
import { inForce } from '@school-hr/core/rules/timeline';
import { loadMayDecide } from '../../access/mayDecide';
import { usersInView, type ScopedWork } from '../../access/scope';
import { sql, when } from '../../db/sql';
import { notFound } from '../../errors';
import { audit } from '../../work/audit';
import { showAmount } from '../../work/localise';
import { findEmployees, reviseSalaries, salariesOf, salaryChanged, type Employee } from '../people';
import { requireDecidable } from './rights';

type Rise = InputOf<typeof paySetupRoutes.reviseGroup>;

interface Plan {
  revisions: { employee: Employee; gross: Money }[];
  summary: GroupRevision;
}

/** The rise is on the salary of the day before, so that sending it twice never compounds it. */
export async function planRise(work: ScopedWork, rise: Rise): Promise<Plan> {
  const { from, percent, department, roundTo, replace } = rise;
  const group = await findEmployees(
    work,
    sql`${await usersInView(work, rise.branchId)}
      and e.join_date < ${from} and coalesce(e.exit_date >= ${from}, true)
      ${when(department, sql`and e.department = ${department}`)}`,
  );
  const mayDecide = await loadMayDecide(work);
  const salaries = await salariesOf(
    work,
    group.map(({ id }) => id),
  );
  const step = roundTo * 10 ** work.institution.currency.digits || 1;
  const decidable = group.filter(mayDecide);
  const revisions = decidable.flatMap(employee => {
    const history = salaries.get(employee.id) ?? [];
    const before = inForce(history, addDays(from, -1)).gross;
    return replace || inForce(history, from).startsOn !== from
      ? { employee, before, gross: raised(before, percent, step) }
      : [];
  });
  const summary = {
    revised: revisions.length,
    alreadyRevised: decidable.length - revisions.length,
    needAnotherAdmin: group.filter(employee => !mayDecide(employee)).map(({ name }) => name),
    monthlyBefore: showAmount(work, sum(revisions.map(({ before }) => before))),
    monthlyAfter: showAmount(work, sum(revisions.map(({ gross }) => gross))),
  };
  return { revisions, summary };
}

export async function giveRise(work: ScopedWork, rise: Rise): Promise<GroupRevision> {
  const { revisions, summary } = await planRise(work, rise);
  await reviseSalaries(work, rise.from, revisions);
  return summary;
}

export async function withdrawRevision(work: ScopedWork, id: string, from: IsoDate): Promise<void> {
  const { userId } = await requireDecidable(work, id, 'salary');
  const withdrawn = await work.db.first<{ gross: Money }>(
    sql`delete from salaries where employee_id = ${id} and starts_on = ${from} returning gross`,
  );
  if (!withdrawn) {
    throw notFound('salary revision');
  }
  audit(work, {
    action: 'salary.withdrawn',
    recordId: id,
    subjectId: userId,
    before: { grossMonthly: showAmount(work, withdrawn.gross), from },
  });
  await salaryChanged.emit(work, { employeeIds: [id], from });
}
