import {
  MOST_LISTED,
  type Concern,
  type OpenItem,
  type RunReview,
} from '@school-hr/core/contract/payrollRuns';
import { firstDayOf, lastDayOf } from '@school-hr/core/rules/dates';
import { groupBy } from '@school-hr/core/rules/grouping';
import { instantOf } from '@school-hr/core/rules/zone';
import type { ScopedWork } from '../../access/scope';
import { sql, type Sql } from '../../db/sql';
import { bankChangedSince, STILL_OWED } from '../paySetup';
import { EMPLOYEES } from '../people';
import { openItemsOf } from './openItems';
import { branchIdsOf, namesPaidBy, requireRun, type Run } from './runs';
import { addTallies, HAS_CONCERN } from './tallies';

/** Whose bank details changed since the run's branches were last paid, or else since its month began. */
async function withNewBankDetails(work: ScopedWork, run: Run): Promise<string[]> {
  const { at } = await work.db.one<{ at: string | null }>(sql`
    select min(at) as at from (
      select max(r.finalized_at) as at
      from payroll_run_branches b join payroll_runs r on r.id = b.run_id
      where b.branch_id = any(${branchIdsOf(run)}) and b.month < ${run.month}
      group by b.branch_id) as by_branch`);
  const monthStart = { date: firstDayOf(run.month), time: '00:00' };
  return bankChangedSince(
    work,
    at ?? instantOf(monthStart, work.institution.timezone).toISOString(),
  );
}

/** A condition on a run's `payslips p`. */
export async function hasConcern(work: ScopedWork, run: Run, concern: Concern): Promise<Sql> {
  return concern === 'bank'
    ? sql`p.employee_id = any(${await withNewBankDetails(work, run)})`
    : HAS_CONCERN[concern];
}

/** The undecided first, with each date's held absences as one, since they are decided in one step. */
function forListing(items: readonly OpenItem[]): OpenItem[] {
  const groups = groupBy(items, item =>
    item.kind === 'held' ? `${item.start} ${item.paidForNow}` : item.id,
  );
  return [...groups.values()]
    .flatMap(group => group.slice(0, 1).map(item => ({ ...item, people: group.length })))
    .sort((a, b) => Number(a.paidForNow) - Number(b.paidForNow))
    .slice(0, MOST_LISTED);
}

async function countLeaversWithAdvances(work: ScopedWork, run: Run): Promise<number> {
  const { count } = await work.db.one<{ count: number }>(sql`
    select count(distinct e.id) from ${EMPLOYEES} join advances a on a.employee_id = e.id
    where a.institution_id = ${work.institution.id} and ${STILL_OWED}
      and u.branch_id = any(${branchIdsOf(run)}) and e.exit_date <= ${lastDayOf(run.month)}
      and a.amount - a.recovered > coalesce((
        select (line ->> 'amount')::bigint from payslips p, jsonb_array_elements(p.lines::jsonb) line
        where p.employee_id = e.id and p.month = ${run.month} and line ->> 'refId' = a.id::text), 0)`);
  return count;
}

export async function reviewRun(work: ScopedWork, id: string): Promise<RunReview> {
  const run = await requireRun(work, id);
  const open = run.state === 'draft' ? await openItemsOf(work, run) : [];
  const paidForNow = open.filter(item => item.paidForNow).length;
  const { size: bank } = await namesPaidBy(work, run, await withNewBankDetails(work, run));
  const outdated = await work.db.first(sql`select 1 from outdated_drafts where run_id = ${id}`);
  return {
    outdated: Boolean(outdated),
    undecided: open.length - paidForNow,
    paidForNow,
    leaversWithAdvances: run.state === 'draft' ? await countLeaversWithAdvances(work, run) : 0,
    openItems: forListing(open),
    concerns: { ...addTallies(run.branches), bank },
  };
}
