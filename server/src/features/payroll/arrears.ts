import { lastDayOf, type IsoMonth } from '@school-hr/core/rules/dates';
import { groupBy } from '@school-hr/core/rules/grouping';
import { arrearsFor } from '@school-hr/core/rules/payroll/arrears';
import { calculatePay } from '@school-hr/core/rules/payroll/calculate';
import type { PayLine } from '@school-hr/core/rules/payroll/lines';
import { rowsOf, sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { mapInBatches } from './batches';
import { loadMonthInputs, type MonthBasis } from './monthInputs';
import { endOf, type Payee } from './staff';
import { ofFinalPayslip } from './storedPayslips';

/** A finalized month that is not yet square for one person. */
export interface UnsettledMonth {
  employeeId: string;
  month: IsoMonth;
  lines: PayLine[];
  /** They had no payslip, and no admin has yet said whether to pay the month. */
  awaitsDecision: boolean;
  /** An absence is being paid for now, so the month has to be looked at again. */
  isProvisional: boolean;
}

interface Marked extends Payee {
  original: PayLine[] | null;
  settled: PayLine[] | null;
  payIfMissed: boolean | null;
}

async function revisit(
  work: Work,
  run: Required<MonthBasis>,
  employeeIds: readonly string[],
): Promise<UnsettledMonth[]> {
  const { month } = run;
  const marked = await work.db.all<Marked>(sql`
    select e.id as employee_id, post.branch_id, e.join_date, e.exit_date,
      ${ofFinalPayslip('lines', sql`e.id`, month)} as original,
      (select json_agg(line order by id) from settled_arrears
        where employee_id = e.id and for_month = ${month}) as settled,
      (select pay from missed_month_decisions
        where employee_id = e.id and month = ${month}) as pay_if_missed
    from employees e join postings post on post.employee_id = e.id
    where e.id in (select unnest(${employeeIds}::uuid[]))
      and ${lastDayOf(month)} between post.starts_on and post.ends_on`);
  const inputs = await loadMonthInputs(work, run, marked);

  const unsettled: UnsettledMonth[] = [];
  const batches = mapInBatches(marked, (payee): UnsettledMonth[] => {
    const { employeeId, original, settled, payIfMissed } = payee;
    if (!original && payIfMissed === false) {
      return [];
    }
    const fresh = calculatePay(inputs.terms, inputs.of(payee)).lines;
    const lines = arrearsFor(
      { month, fresh, original: original ?? [], settled: settled ?? [] },
      work.institution.currency,
    );
    const isProvisional = inputs.excused.has(employeeId);
    return lines.length > 0 || isProvisional
      ? [{ employeeId, month, lines, isProvisional, awaitsDecision: !original && !payIfMissed }]
      : [];
  });
  for await (const batch of batches) {
    unsettled.push(...batch);
  }
  return unsettled;
}

/** Each person's unsettled months before `month`, oldest first. Only marked months are calculated. */
export async function unsettledMonthsOf(
  work: Work,
  employeeIds: readonly string[],
  month: IsoMonth,
): Promise<Map<string, UnsettledMonth[]>> {
  const runs = await work.db.all<Required<MonthBasis> & { employeeIds: string[] }>(sql`
    select r.id as run_id, r.month, r.policy, json_agg(m.employee_id) as employee_ids
    from unsettled_months m
      join postings post on post.employee_id = m.employee_id
        and ${endOf(sql`m.month`)} between post.starts_on and post.ends_on
      join payroll_run_branches b on b.month = m.month and b.branch_id =
        coalesce(${ofFinalPayslip('branch_id', sql`m.employee_id`, sql`m.month`)}, post.branch_id)
      join payroll_runs r on r.id = b.run_id and r.state <> 'draft'
    where m.institution_id = ${work.institution.id} and m.month < ${month}
      and m.employee_id in (select unnest(${employeeIds}::uuid[]))
    group by r.id order by r.month`);
  const byRun: UnsettledMonth[][] = [];
  for (const run of runs) {
    byRun.push(await revisit(work, run, run.employeeIds));
  }
  return groupBy(byRun.flat(), unsettled => unsettled.employeeId);
}

export function arrearsDue(months: readonly UnsettledMonth[]): PayLine[] {
  return months.flatMap(({ lines, awaitsDecision }) => (awaitsDecision ? [] : lines));
}

/** Counts arrears lines as paid or recovered, so that no later run carries them again. */
export async function recordSettled(
  { db, institution }: Work,
  settled: readonly { employeeId: string; line: PayLine }[],
): Promise<void> {
  await db.run(sql`
    insert into settled_arrears (institution_id, for_month, employee_id, line)
    select ${institution.id}, line ->> 'forMonth', given.*
    from ${rowsOf(settled, { employeeId: 'uuid', line: 'jsonb' })}`);
}
