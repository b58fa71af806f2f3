import { MOST_LISTED, type LooseEnds } from '@school-hr/core/contract/payrollRuns';
import { minorUnits } from '@school-hr/core/rules/money';
import { netOf } from '@school-hr/core/rules/payroll/lines';
import type { ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { showAmount } from '../../work/localise';
import { findEmployees, type Employee } from '../people';
import { arrearsDue, unsettledMonthsOf, type UnsettledMonth } from './arrears';
import { branchIdsOf, requireRun, type Run } from './runs';
import { employedIn, findPayees, idsOf, movementOf } from './staff';
import { ofFinalPayslip } from './storedPayslips';

/** Earlier months of one person that no run settles by itself. */
export interface LooseEnd {
  employee: Employee;
  months: UnsettledMonth[];
}

export async function findLooseEnds(
  work: ScopedWork,
  run: Run,
): Promise<Record<keyof LooseEnds, LooseEnd[]>> {
  const candidates = await findPayees(
    work,
    run.month,
    sql`post.branch_id = any(${branchIdsOf(run)}) and exists (
      select from unsettled_months m
      where m.employee_id = e.id and m.month < ${run.month} and (not ${employedIn(run.month)}
        or ${ofFinalPayslip('id', sql`e.id`, sql`m.month`)} is null))`,
  );
  const unsettled = await unsettledMonthsOf(work, idsOf(candidates), run.month);
  const employees = await findEmployees(
    work,
    sql`e.id = any(${[...unsettled.keys()]}) order by lower(u.name), u.id`,
  );
  const endsWhere = (awaitsDecision: boolean): LooseEnd[] =>
    employees.flatMap(employee => {
      const months = unsettled
        .get(employee.id)
        ?.filter(month => month.awaitsDecision === awaitsDecision);
      return months?.length ? { employee, months } : [];
    });
  return {
    missedMonths: endsWhere(true),
    debts: endsWhere(false).filter(
      ({ employee, months }) =>
        movementOf(employee, run.month) === 'former' && netOf(arrearsDue(months)) < 0,
    ),
  };
}

/** The months and what they come to, whichever way it is owed. */
export function describeEnd(
  work: ScopedWork,
  { months }: LooseEnd,
): { months: string[]; amount: string } {
  const net = netOf(months.flatMap(({ lines }) => lines));
  return {
    months: months.map(({ month }) => month),
    amount: showAmount(work, minorUnits(Math.abs(net))),
  };
}

export async function listLooseEnds(work: ScopedWork, id: string): Promise<LooseEnds> {
  const { missedMonths, debts } = await findLooseEnds(work, await requireRun(work, id));
  const present = (ends: LooseEnd[]): LooseEnds['debts'] => ({
    count: ends.length,
    items: ends.slice(0, MOST_LISTED).map(end => ({
      employeeId: end.employee.id,
      name: end.employee.name,
      ...describeEnd(work, end),
    })),
  });
  return { missedMonths: present(missedMonths), debts: present(debts) };
}
