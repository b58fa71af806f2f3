import type { RunPayslip } from '@school-hr/core/contract/payrollRuns';
import {
  firstDayOf,
  lastDayOf,
  monthOf,
  type IsoDate,
  type IsoMonth,
} from '@school-hr/core/rules/dates';
import { sql, type Sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { ofFinalPayslip } from './storedPayslips';

export interface Payee {
  employeeId: string;
  /** The branch at the month's end, which pays the month. */
  branchId: string;
  joinDate: IsoDate;
  exitDate: IsoDate | null;
}

export const idsOf = (payees: readonly { employeeId: string }[]): string[] =>
  payees.map(payee => payee.employeeId);

export function movementOf(
  { joinDate, exitDate }: Pick<Payee, 'joinDate' | 'exitDate'>,
  month: IsoMonth,
): RunPayslip['movement'] {
  const leftIn = exitDate && monthOf(exitDate);
  if (monthOf(joinDate) > month || (leftIn && leftIn < month)) {
    return 'former';
  }
  if (leftIn === month) {
    return 'left';
  }
  return monthOf(joinDate) === month ? 'joined' : null;
}

/** The last date of a month that SQL holds as text. */
export const endOf = (month: Sql): Sql =>
  sql`((${month} || '-01')::date + interval '1 month - 1 day')::date`;

/** A condition on `employees e`. */
export function employedBetween(start: Sql | IsoDate, end: Sql | IsoDate): Sql {
  return sql`(e.join_date <= ${end} and (e.exit_date is null or e.exit_date >= ${start}))`;
}

export const employedIn = (month: IsoMonth): Sql =>
  employedBetween(firstDayOf(month), lastDayOf(month));

/** Those who meet a condition on `employees e` and their month-end `postings post`. */
export function findPayees(work: Work, month: IsoMonth, condition: Sql): Promise<Payee[]> {
  return work.db.all(sql`
    select e.id as employee_id, post.branch_id, e.join_date, e.exit_date
    from employees e join postings post on post.employee_id = e.id
    where e.institution_id = ${work.institution.id}
      and ${lastDayOf(month)} between post.starts_on and post.ends_on and ${condition}`);
}

/**
 * A condition for `findPayees`: whoever a run of these branches pays, or may owe arrears. It leaves
 * out anyone whose month another branch has paid, by a payslip or as arrears.
 */
export function answersFor(month: IsoMonth, branchIds: readonly string[]): Sql {
  return sql`post.branch_id = any(${branchIds})
    and (${employedIn(month)}
      or exists (select from unsettled_months where employee_id = e.id and month < ${month}))
    and ${ofFinalPayslip('id', sql`e.id`, month)} is null
    and not exists (select from settled_arrears where employee_id = e.id and for_month = ${month})`;
}
