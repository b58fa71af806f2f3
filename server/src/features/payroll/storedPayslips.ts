import type { MonthPay, Payslip, PayTotals } from '@school-hr/core/contract/payroll';
import type { IsoMonth } from '@school-hr/core/rules/dates';
import type { Pay } from '@school-hr/core/rules/payroll/calculate';
import type { Totals } from '@school-hr/core/rules/payroll/lines';
import { raw, sql, type Sql } from '../../db/sql';
import { showAmount } from '../../work/localise';
import type { Work } from '../../work/work';

export type PayslipRow = Pay & Omit<Payslip, keyof MonthPay | 'flagged'>;

export const PAYSLIPS = sql`payslips p join payroll_runs r on r.id = p.run_id`;

/**
 * One column of an employee's finalized payslip for a month, or null. A subquery and not a join:
 * statistics lag behind a new run, and a join planned for one row would then take quadratic time.
 */
export function ofFinalPayslip(column: string, employeeId: Sql, month: Sql | IsoMonth): Sql {
  return sql`(
    select final.${raw(column)} from payslips final
    where final.employee_id = ${employeeId} and final.month = ${month}
      and (select state from payroll_runs where id = final.run_id) <> 'draft')`;
}

export const PAYSLIP_COLUMNS = sql`
  p.id, p.run_id, p.employee_id, p.month, r.state, p.name, p.code, p.department, p.designation,
  p.branch_id, p.branch_name, p.monthly_salary, p.working_days, p.paid_days, p.lop_days, p.gross,
  p.allowances, p.lop_deduction, p.other_deductions, p.employer_contributions, p.net, p.lines,
  p.unpaid_days`;

export function presentTotals(work: Work, totals: Totals): PayTotals {
  return {
    gross: showAmount(work, totals.gross),
    allowances: showAmount(work, totals.allowances),
    lopDeduction: showAmount(work, totals.lopDeduction),
    otherDeductions: showAmount(work, totals.otherDeductions),
    employerContributions: showAmount(work, totals.employerContributions),
    net: showAmount(work, totals.net),
  };
}

export function presentPay(work: Work, pay: Pay): MonthPay {
  return {
    ...pay,
    ...presentTotals(work, pay),
    monthlySalary: showAmount(work, pay.monthlySalary),
    lines: pay.lines.map(line => ({ ...line, amount: showAmount(work, line.amount) })),
    unpaidDays: pay.unpaidDays.map(day => ({ ...day, cost: showAmount(work, day.cost) })),
  };
}

export function presentPayslip(work: Work, row: PayslipRow): Payslip {
  return { ...row, ...presentPay(work, row), flagged: row.net < 0 };
}
