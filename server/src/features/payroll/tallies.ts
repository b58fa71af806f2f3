import type { Concern } from '@school-hr/core/contract/payrollRuns';
import type { IsoMonth } from '@school-hr/core/rules/dates';
import type { Totals } from '@school-hr/core/rules/payroll/lines';
import { join, raw, sql, when, type Sql } from '../../db/sql';
import type { Work } from '../../work/work';

type StoredConcern = Exclude<Concern, 'bank'>;

/** A branch's payslips in a run, summed when they are written so that no screen has to. */
export type Tally = Totals & Record<'headcount' | StoredConcern, number>;

/** Conditions on `payslips p`. */
export const HAS_CONCERN: Record<StoredConcern, Sql> = {
  flagged: sql`p.net < 0`,
  absences: sql`p.has_absence`,
  arrears: sql`p.has_arrears`,
  movers: sql`p.movement is not null`,
  changed: sql`p.net <> p.previous_net`,
};

const CONCERN_COUNTS = join(
  Object.entries(HAS_CONCERN).map(
    ([concern, condition]) => sql`count(*) filter (where ${condition}) as ${raw(concern)}`,
  ),
);

/** Sums the month's drafts again: all of them, since one may have taken a payslip from another. */
export async function retally(work: Work, month: IsoMonth, onlyBranchId?: string): Promise<void> {
  await work.db.run(sql`
    update payroll_run_branches b set tally = (
      select to_jsonb(sums) from (
        select count(*) as headcount, ${CONCERN_COUNTS},
          coalesce(sum(gross), 0) as gross, coalesce(sum(allowances), 0) as allowances,
          coalesce(sum(lop_deduction), 0) as "lopDeduction",
          coalesce(sum(other_deductions), 0) as "otherDeductions",
          coalesce(sum(employer_contributions), 0) as "employerContributions",
          coalesce(sum(net), 0) as net
        from payslips p where p.run_id = b.run_id and p.branch_id = b.branch_id) as sums)
    from payroll_runs r
    where r.id = b.run_id and r.institution_id = ${work.institution.id} and r.month = ${month}
      and r.state = 'draft' ${when(onlyBranchId, sql`and b.branch_id = ${onlyBranchId}`)}`);
}

/** A run always has at least one branch. */
export function addTallies(branches: readonly { tally: Tally }[]): Tally {
  const sums: Record<string, number> = {};
  for (const [field, value] of branches.flatMap(branch => Object.entries(branch.tally))) {
    sums[field] = (sums[field] ?? 0) + value;
  }
  return sums as unknown as Tally;
}
