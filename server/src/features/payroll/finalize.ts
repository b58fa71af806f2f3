import { OPEN_ITEM_NAMES } from '@school-hr/core/contract/payrollRuns';
import { formatMonth, plural } from '@school-hr/core/rules/format';
import { groupBy } from '@school-hr/core/rules/grouping';
import type { PayPolicy } from '@school-hr/core/rules/payroll/calculate';
import { listed } from '@school-hr/core/rules/payroll/wording';
import type { ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { conflict, Refusal } from '../../errors';
import { notify } from '../../work/notifications';
import { holdCalendar } from '../calendar';
import { loadPayPolicy } from '../paySetup';
import { mapInBatches } from './batches';
import { loadCalculator } from './calculator';
import { carryForward, isCarried, type Outcome } from './carryForward';
import { clearOutdated } from './drafts';
import { freezeInputs } from './locks';
import { openItemsOf } from './openItems';
import { auditRun, branchIdsOf, holdDraft, holdRun, type Run } from './runs';
import { answersFor, findPayees, idsOf } from './staff';
import { addTallies } from './tallies';
import { digestOf, refreshNames } from './writePayslips';

const OUTDATED = new Refusal(
  409,
  'outdated',
  'Pay has changed since this draft was calculated. Recalculate it, check it, then finalize.',
);

async function assertNothingOpen(work: ScopedWork, run: Run): Promise<void> {
  const undecided = (await openItemsOf(work, run)).filter(item => !item.paidForNow);
  if (undecided.length > 0) {
    const counts = [...groupBy(undecided, item => item.kind)].map(([kind, items]) =>
      plural(items.length, OPEN_ITEM_NAMES[kind].toLowerCase()),
    );
    const message = `Still open: ${listed(counts)}. Decide each, or choose to pay them for now.`;
    throw new Refusal(409, 'open_items', message);
  }
}

/** Calculates the run again, and refuses unless that gives exactly the payslips that it shows. */
async function verify(work: ScopedWork, run: Run, policy: PayPolicy): Promise<Outcome> {
  const { id, month } = run;
  const payees = await findPayees(work, month, answersFor(month, branchIdsOf(run)));
  const { calculate, unsettled, excused } = await loadCalculator(
    work,
    { month, policy, runId: id },
    payees,
  );
  const drafted = await work.db.all<{ key: string }>(sql`
    select concat(employee_id, branch_id, digest) as key from payslips where run_id = ${id}`);
  const unmatched = new Set(drafted.map(({ key }) => key));
  const carried: Outcome['carried'] = new Map();
  for await (const payslips of mapInBatches(payees, calculate)) {
    for (const { payee, pay } of payslips) {
      if (!unmatched.delete(payee.employeeId + payee.branchId + digestOf(pay))) {
        throw OUTDATED;
      }
      carried.set(payee.employeeId, pay.lines.filter(isCarried));
    }
  }
  if (unmatched.size > 0) {
    throw OUTDATED;
  }
  return { month, employeeIds: idsOf(payees), carried, unsettled, excused };
}

export async function finalizeRun(work: ScopedWork, id: string): Promise<void> {
  await holdCalendar(work);
  const run = await holdDraft(work, id);
  await freezeInputs(work);
  await assertNothingOpen(work, run);
  const policy = await loadPayPolicy(work);
  const outcome = await verify(work, run, policy);
  const { flagged } = addTallies(run.branches);
  if (flagged > 0) {
    const message = `${plural(flagged, 'payslip has', 'payslips have')} a negative net. Change the lines first.`;
    throw new Refusal(409, 'negative_net', message);
  }

  await carryForward(work, outcome);
  await refreshNames(work, run);
  await clearOutdated(work, run);
  await work.db.run(sql`
    update payroll_runs
    set state = 'finalized', finalized_at = ${work.now}, policy = ${JSON.stringify(policy)}
    where id = ${id}`);
  auditRun(work, 'finalized', run);
}

/** Publishing again changes nothing and notifies nobody. */
export async function publishRun(work: ScopedWork, id: string): Promise<void> {
  const run = await holdRun(work, id);
  if (run.state === 'draft') {
    throw conflict('Finalize the run before publishing it.');
  }
  if (run.state === 'published') {
    return;
  }
  await work.db.run(sql`
    update payroll_runs set state = 'published', published_at = ${work.now} where id = ${id}`);
  const payslips = await work.db.all<{ id: string; userId: string }>(sql`
    select p.id, e.user_id from payslips p join employees e on e.id = p.employee_id
    where p.run_id = ${id}`);
  const text = `Your payslip for ${formatMonth(run.month)} is ready.`;
  for (const payslip of payslips) {
    notify(work, { userIds: [payslip.userId], kind: 'payslip_published', refId: payslip.id, text });
  }
  auditRun(work, 'published', run);
}
