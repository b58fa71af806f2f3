import { formatMonth, plural } from '@school-hr/core/rules/format';
import type { PayPolicy } from '@school-hr/core/rules/payroll/calculate';
import { netOf, type PayLine } from '@school-hr/core/rules/payroll/lines';
import { listed } from '@school-hr/core/rules/payroll/wording';
import { groupBy } from '@school-hr/core/rules/grouping';
import { OPEN_ITEM_NAMES } from '@school-hr/core/contract/payrollRuns';
import type { ScopedWork } from '../../access/scope';
import { rowsOf, sql } from '../../db/sql';
import { Refusal, conflict } from '../../errors';
import { notify } from '../../work/notifications';
import { holdCalendar } from '../calendar';
import { loadPayPolicy, recordRecoveries } from '../paySetup';
import { recordSettled } from './arrears';
import { mapInBatches } from './batches';
import { loadCalculator, type Calculator } from './calculator';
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

interface Verified {
  employeeIds: string[];
  /** Each person's lines that later months have to know of. */
  carried: Map<string, PayLine[]>;
  calculator: Calculator;
}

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
async function verify(work: ScopedWork, run: Run, policy: PayPolicy): Promise<Verified> {
  const { id, month } = run;
  const payees = await findPayees(work, month, answersFor(month, branchIdsOf(run)));
  const calculator = await loadCalculator(work, { month, policy, runId: id }, payees);
  const drafted = await work.db.all<{ key: string }>(sql`
    select concat(employee_id, branch_id, digest) as key from payslips where run_id = ${id}`);
  const unmatched = new Set(drafted.map(({ key }) => key));
  const carried = new Map<string, PayLine[]>();
  for await (const payslips of mapInBatches(payees, calculator.calculate)) {
    for (const { payee, pay } of payslips) {
      if (!unmatched.delete(payee.employeeId + payee.branchId + digestOf(pay))) {
        throw OUTDATED;
      }
      carried.set(
        payee.employeeId,
        pay.lines.filter(line => ['arrears', 'advance', 'yearly'].includes(line.source)),
      );
    }
  }
  if (unmatched.size > 0) {
    throw OUTDATED;
  }
  return {
    employeeIds: idsOf(payees),
    carried,
    calculator,
  };
}

/** Records what the run recovers and settles, and keeps a mark on each month that is still not square. */
async function carryForward(work: ScopedWork, { month }: Run, verified: Verified): Promise<void> {
  const { db, institution } = work;
  const { employeeIds, carried, calculator } = verified;
  const linesFrom = (source: PayLine['source']): { employeeId: string; line: PayLine }[] =>
    [...carried].flatMap(([employeeId, lines]) =>
      lines.filter(line => line.source === source).map(line => ({ employeeId, line })),
    );

  await recordSettled(work, linesFrom('arrears'));
  await recordRecoveries(
    work,
    linesFrom('advance').map(({ line }) => ({ advanceId: line.refId ?? '', amount: line.amount })),
  );
  const instalments = linesFrom('yearly').map(({ employeeId, line: { refId, amount } }) => ({
    employeeId,
    refId,
    amount,
  }));
  await db.run(sql`
    insert into yearly_instalments (institution_id, month, employee_id, rule_id, amount)
    select ${institution.id}, ${month}, given.*
    from ${rowsOf(instalments, { employeeId: 'uuid', refId: 'uuid', amount: 'bigint' })}`);

  const remaining = [...calculator.unsettled.values()].flat().flatMap(owed => {
    const settled = carried.get(owed.employeeId)?.filter(line => line.forMonth === owed.month);
    const isSquare =
      settled?.length === owed.lines.length &&
      netOf(settled) === netOf(owed.lines) &&
      !owed.isProvisional;
    return isSquare ? [] : { employeeId: owed.employeeId, month: owed.month };
  });
  calculator.excused.forEach(employeeId => remaining.push({ employeeId, month }));
  await db.run(sql`
    delete from unsettled_months
    where month <= ${month} and employee_id in (select unnest(${employeeIds}::uuid[]))`);
  await db.run(sql`
    insert into unsettled_months (institution_id, employee_id, month)
    select ${institution.id}, given.* from ${rowsOf(remaining, { employeeId: 'uuid', month: 'text' })}`);
}

export async function finalizeRun(work: ScopedWork, id: string): Promise<void> {
  await holdCalendar(work);
  const run = await holdDraft(work, id);
  await freezeInputs(work);
  await assertNothingOpen(work, run);
  const policy = await loadPayPolicy(work);
  const verified = await verify(work, run, policy);
  const { flagged } = addTallies(run.branches);
  if (flagged > 0) {
    const message = `${plural(flagged, 'payslip has', 'payslips have')} a negative net. Change the lines first.`;
    throw new Refusal(409, 'negative_net', message);
  }

  await carryForward(work, run, verified);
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
