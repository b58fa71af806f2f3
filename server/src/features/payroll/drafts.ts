import type { payrollRoutes } from '@school-hr/core/contract/payrollRuns';
import type { InputOf } from '@school-hr/core/contract/route';
import { formatMonth } from '@school-hr/core/rules/format';
import { branchInView, isInScope, type ScopedWork } from '../../access/scope';
import { sql, when } from '../../db/sql';
import { conflict, forbidden } from '../../errors';
import { createOnce } from '../../work/createOnce';
import { loadPayPolicy } from '../paySetup';
import { mapInBatches, writeBatches } from './batches';
import { loadCalculator } from './calculator';
import { holdRuns } from './locks';
import { auditRun, branchIdsOf, holdDraft, requireRun, type Run } from './runs';
import { answersFor, findPayees } from './staff';
import { retally } from './tallies';
import { upsertPayslips } from './writePayslips';

/** Gives a run its branch, or every branch, where the month has no run yet. Answers how many. */
function claimBranches(
  work: ScopedWork,
  run: Pick<Run, 'id' | 'month' | 'branchId'>,
): Promise<number> {
  return work.db.run(sql`
    insert into payroll_run_branches (institution_id, branch_id, run_id, month)
    select institution_id, id, ${run.id}, ${run.month} from branches
    where institution_id = ${work.institution.id} ${when(run.branchId, sql`and id = ${run.branchId}`)}
    on conflict do nothing`);
}

export async function clearOutdated(work: ScopedWork, run: Run): Promise<void> {
  await work.db.run(sql`delete from outdated_drafts where run_id = ${run.id}`);
}

/** Calculates every payslip of a draft that the transaction holds. */
export async function calculateDraft(work: ScopedWork, id: string): Promise<Run> {
  const run = await requireRun(work, id);
  const { month } = run;
  await clearOutdated(work, run);
  const payees = await findPayees(work, month, answersFor(month, branchIdsOf(run)));
  const policy = await loadPayPolicy(work);
  const { calculate } = await loadCalculator(work, { month, policy, runId: id }, payees);

  const paid: string[] = [];
  await writeBatches(work.db, mapInBatches(payees, calculate), payslips => {
    paid.push(...payslips.map(({ payee }) => payee.employeeId));
    return upsertPayslips(work, run, payslips);
  });
  await work.db.run(sql`
    delete from payslips where month = ${month} and employee_id = any(array(
      select employee_id from payslips where run_id = ${id} except select unnest(${paid}::uuid[])))`);
  await retally(work, month);
  await work.db.run(sql`update payroll_runs set calculated_at = ${work.now} where id = ${id}`);
  return requireRun(work, id);
}

async function explainNoBranchLeft(work: ScopedWork, month: string): Promise<string> {
  const hasBranch = await work.db.first(
    sql`select 1 from branches where institution_id = ${work.institution.id} limit 1`,
  );
  return hasBranch
    ? `Payroll for ${formatMonth(month)} has already been generated.`
    : 'Add a branch and its staff before running payroll.';
}

export async function generateDraft(
  work: ScopedWork,
  input: InputOf<typeof payrollRoutes.generate>,
): Promise<string> {
  const { month } = input;
  if (input.branchId === null && !isInScope(work, { branchId: null })) {
    throw forbidden('Only an Admin can run payroll for all branches.');
  }
  const branchId = await branchInView(work, input.branchId);
  await holdRuns(work);
  return createOnce(work, 'payroll_runs', input.id, async id => {
    await work.db.run(sql`
      insert into payroll_runs (id, institution_id, branch_id, month, created_by, calculated_at)
      values (${id}, ${work.institution.id}, ${branchId}, ${month}, ${work.actor.userId}, ${work.now})`);
    if ((await claimBranches(work, { id, month, branchId })) === 0) {
      throw conflict(await explainNoBranchLeft(work, month));
    }
    auditRun(work, 'generated', await calculateDraft(work, id));
  });
}

export async function recalculateDraft(work: ScopedWork, id: string): Promise<void> {
  await claimBranches(work, await holdDraft(work, id));
  auditRun(work, 'recalculated', await calculateDraft(work, id));
}

export async function discardDraft(work: ScopedWork, id: string): Promise<void> {
  const run = await holdDraft(work, id);
  await work.db.run(sql`
    delete from manual_pay_entries m using payslips p
    where p.run_id = ${id} and m.employee_id = p.employee_id and m.month = p.month`);
  await clearOutdated(work, run);
  await work.db.run(sql`delete from payroll_runs where id = ${id}`);
  auditRun(work, 'discarded', run);
}
