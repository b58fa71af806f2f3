import type { Page } from '@school-hr/core/contract/fields';
import type { PayrollRun, PayrollStatus, RunState } from '@school-hr/core/contract/payroll';
import type { payrollRoutes } from '@school-hr/core/contract/payrollRuns';
import type { InputOf } from '@school-hr/core/contract/route';
import type { IsoMonth } from '@school-hr/core/rules/dates';
import { wallClock } from '@school-hr/core/rules/zone';
import { branchInView, isInScope, scoped, type ScopedWork } from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { sql, when, type Sql } from '../../db/sql';
import { conflict, forbidden } from '../../errors';
import { audit } from '../../work/audit';
import { showAmount } from '../../work/localise';
import { holdRuns } from './locks';
import { presentTotals } from './storedPayslips';
import { addTallies, type Tally } from './tallies';

export interface Run {
  id: string;
  branchId: string | null;
  branchName: string | null;
  month: IsoMonth;
  state: RunState;
  createdBy: string;
  calculatedAt: string;
  finalizedAt: string | null;
  publishedAt: string | null;
  /** The branches that it pays, of those within the user's reach. */
  branches: { branchId: string; tally: Tally }[];
}

export const RUN_IS_FINAL = conflict(
  'This run is finalized and cannot be changed. Later changes are settled as arrears in the next run.',
);

const RUN_COLUMNS = sql`
  r.id, r.branch_id, r.month, r.state, r.created_by, r.calculated_at, r.finalized_at, r.published_at,
  (select name from branches where id = r.branch_id) as branch_name,
  (select json_agg(json_build_object('branchId', branch_id, 'tally', tally))
    from payroll_run_branches where run_id = r.id) as branches`;

export const branchIdsOf = (run: Run): string[] => run.branches.map(branch => branch.branchId);

function withinReach(work: ScopedWork, run: Run): Run {
  return { ...run, branches: run.branches.filter(branch => isInScope(work, branch)) };
}

/** A run to read. A Branch Admin gets their own branch's part of an all-branch run. */
export async function requireRun(work: ScopedWork, id: string): Promise<Run> {
  const whole = await work.db.first<Run>(sql`
    select ${RUN_COLUMNS} from payroll_runs r
    where r.id = ${id} and r.institution_id = ${work.institution.id}`);
  const run = whole && withinReach(work, whole);
  return scoped(work, 'payroll run', run && { run, branchId: branchIdsOf(run)[0] ?? null }).run;
}

/** A run to change, with every other change to the institution's runs kept waiting. */
export async function holdRun(work: ScopedWork, id: string): Promise<Run> {
  await holdRuns(work);
  const run = await requireRun(work, id);
  if (!isInScope(work, run)) {
    throw forbidden('Only an Admin can change a run of all branches.');
  }
  return run;
}

export async function holdDraft(work: ScopedWork, id: string): Promise<Run> {
  const run = await holdRun(work, id);
  if (run.state !== 'draft') {
    throw RUN_IS_FINAL;
  }
  return run;
}

/** A condition on `payslips p`: those of a run that the user may see. */
export function inRun(work: ScopedWork, run: Run): Sql {
  return sql`p.run_id = ${run.id}
    ${when(!isInScope(work, run), sql`and p.branch_id = any(${branchIdsOf(run)})`)}`;
}

/** The names of those of these employees whom a run pays, by one look-up each. */
export async function namesPaidBy(
  work: ScopedWork,
  run: Run,
  employeeIds: readonly string[],
): Promise<Map<string, string>> {
  const rows = await work.db.all<{ id: string; name: string | null }>(sql`
    select asked.id, (
      select name from payslips
      where employee_id = asked.id and month = ${run.month} and branch_id = any(${branchIdsOf(run)}))
    from unnest(${[...new Set(employeeIds)]}::uuid[]) as asked(id)`);
  return new Map(rows.flatMap(({ id, name }) => (name ? [[id, name]] : [])));
}

export function auditRun(work: ScopedWork, verb: string, run: Run): void {
  const { headcount, net } = addTallies(run.branches);
  const branch = run.branchName ?? 'All branches';
  audit(work, {
    action: `payroll_run.${verb}`,
    recordId: run.id,
    after: { month: run.month, branch, payslips: headcount, net: showAmount(work, net) },
  });
}

function present(work: ScopedWork, run: Run): PayrollRun {
  const { timezone } = work.institution;
  const calculated = wallClock(run.calculatedAt, timezone);
  const tally = addTallies(run.branches);
  return {
    ...run,
    calculatedOn: calculated.date,
    calculatedTime: calculated.time,
    finalizedOn: run.finalizedAt && wallClock(run.finalizedAt, timezone).date,
    publishedOn: run.publishedAt && wallClock(run.publishedAt, timezone).date,
    headcount: tally.headcount,
    totals: presentTotals(work, tally),
    canManage: isInScope(work, run),
  };
}

export async function readRun(work: ScopedWork, id: string): Promise<PayrollRun> {
  return present(work, await requireRun(work, id));
}

async function runsInView(work: ScopedWork, askedBranchId?: string): Promise<Sql> {
  const branchId = await branchInView(work, askedBranchId);
  return sql`r.institution_id = ${work.institution.id} ${when(
    branchId,
    sql`and exists (select from payroll_run_branches where run_id = r.id and branch_id = ${branchId})`,
  )}`;
}

export async function listRuns(
  work: ScopedWork,
  input: InputOf<typeof payrollRoutes.list>,
): Promise<Page<PayrollRun>> {
  const page = await fetchPage<Run>(
    work.db,
    {
      select: RUN_COLUMNS,
      from: sql`payroll_runs r`,
      where: sql`${await runsInView(work, input.branchId)}
        ${when(input.month, sql`and r.month = ${input.month}`)}`,
      orderBy: ['r.month', 'r.id'],
      descending: true,
    },
    input,
  );
  return mapPage(page, run => present(work, withinReach(work, run)));
}

/** The latest month's run. Of several, the one that is furthest from being published. */
export async function currentRunStatus(
  work: ScopedWork,
  branchId?: string,
): Promise<PayrollStatus> {
  const status = await work.db.first<PayrollStatus>(sql`
    select r.id, r.month, r.state from payroll_runs r where ${await runsInView(work, branchId)}
    order by r.month desc, r.published_at nulls first, r.finalized_at nulls first limit 1`);
  return status ?? null;
}
