import type { MonthSoFar, payslipRoutes } from '@school-hr/core/contract/payslips';
import type { ReplyOf } from '@school-hr/core/contract/route';
import { addMonths, monthOf, type IsoMonth } from '@school-hr/core/rules/dates';
import type { ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { forecastPay, PAYSLIPS } from '../payroll';
import { requireEmployee } from '../people';

/** Last month stays in view while it has unpaid days and no payslip, since payday is often after it. */
export async function monthsSoFar(
  work: ScopedWork,
  employeeId?: string,
): Promise<ReplyOf<typeof payslipRoutes.forecast>> {
  const { id, name } = await requireEmployee(work, employeeId);
  const thisMonth = monthOf(work.today);
  const unpublished = await work.db.all<{ month: IsoMonth }>(sql`
    select month from unnest(${[addMonths(thisMonth, -1), thisMonth]}::text[]) as open (month)
    where not exists (
      select from ${PAYSLIPS}
      where p.employee_id = ${id} and p.month = open.month and r.state = 'published'
    )
    order by month`);
  const months: MonthSoFar[] = [];
  for (const { month } of unpublished) {
    const pay = await forecastPay(work, id, month);
    if (pay && (month === thisMonth || pay.lopDays > 0)) {
      months.push({ ...pay, month });
    }
  }
  return { name, months };
}
