import type { PayslipDetail } from '@school-hr/core/contract/payslips';
import type { IsoMonth } from '@school-hr/core/rules/dates';
import { financialYearOf } from '@school-hr/core/rules/payroll/financialYear';
import type { Totals } from '@school-hr/core/rules/payroll/lines';
import { sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { PAYSLIPS, presentTotals, type PayslipRow } from '../payroll';
import { loadPayPolicy } from '../paySetup';

const AMOUNTS = sql`gross, allowances, lop_deduction, other_deductions, employer_contributions`;

/**
 * The financial year up to and including a payslip. Opening pay stands for every month that it
 * covers. A published payslip counts only published months, since its employee reads it.
 */
export async function yearToDate(
  work: Work,
  { id, employeeId, month, state }: PayslipRow,
): Promise<PayslipDetail['yearToDate']> {
  const { first } = financialYearOf(month, (await loadPayPolicy(work)).financialYearStart);
  const counted = state === 'published' ? ['published'] : ['finalized', 'published'];
  const totals = await work.db.one<Totals & { openingThrough: IsoMonth | null }>(sql`
    with opening as (
      select through_month, ${AMOUNTS} from opening_pay
      where employee_id = ${employeeId} and through_month >= ${first} and through_month < ${month}
    )
    select max(through_month) as opening_through, sum(gross) as gross,
      sum(allowances) as allowances, sum(lop_deduction) as lop_deduction,
      sum(other_deductions) as other_deductions,
      sum(employer_contributions) as employer_contributions,
      sum(gross + allowances - lop_deduction - other_deductions) as net
    from (
      select * from opening
      union all
      select null, ${AMOUNTS} from ${PAYSLIPS}
      where p.employee_id = ${employeeId} and p.month between ${first} and ${month}
        and p.month > all (select through_month from opening)
        and (p.id = ${id} or r.state = any(${counted}))
    ) as paid`);
  return {
    ...presentTotals(work, totals),
    firstMonth: first,
    openingThrough: totals.openingThrough,
  };
}
