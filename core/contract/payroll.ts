import * as z from 'zod';
import { LINE_KINDS, LINE_SOURCES } from '../rules/payroll/lines';
import { UNPAID_CAUSES } from '../rules/payroll/unpaidDays';

export const runState = z.enum(['draft', 'finalized', 'published']);
export type RunState = z.infer<typeof runState>;

export const payTotals = z.object({
  gross: z.string(),
  allowances: z.string(),
  lopDeduction: z.string(),
  otherDeductions: z.string(),
  employerContributions: z.string(),
  net: z.string(),
});
export type PayTotals = z.infer<typeof payTotals>;

export const payslipLine = z.object({
  kind: z.enum(LINE_KINDS),
  source: z.enum(LINE_SOURCES),
  label: z.string(),
  amount: z.string(),
  working: z.string(),
  refId: z.string().optional().describe('The pay rule or advance behind the line'),
  forMonth: z.string().optional().describe('The month that arrears are for'),
});
export type PayslipLine = z.infer<typeof payslipLine>;

/** One person's month, whether stored in a run or forecast. */
export const monthPay = payTotals.extend({
  monthlySalary: z.string(),
  workingDays: z.number(),
  paidDays: z.number(),
  lopDays: z.number(),
  lines: z.array(payslipLine),
  unpaidDays: z.array(
    z.object({
      date: z.string(),
      days: z.number(),
      cause: z.enum(UNPAID_CAUSES),
      cost: z.string(),
    }),
  ),
});
export type MonthPay = z.infer<typeof monthPay>;

export const payslip = monthPay.extend({
  id: z.string(),
  runId: z.string(),
  employeeId: z.string(),
  month: z.string(),
  state: runState,
  name: z.string(),
  code: z.string(),
  department: z.string(),
  designation: z.string(),
  branchId: z.string(),
  branchName: z.string(),
  flagged: z.boolean().describe('The net is negative, which stops the run from being finalized'),
});
export type Payslip = z.infer<typeof payslip>;

export const payrollRun = z.object({
  id: z.string(),
  branchId: z.string().nullable(),
  branchName: z.string().nullable(),
  month: z.string(),
  state: runState,
  createdBy: z.string(),
  calculatedOn: z.string(),
  calculatedTime: z.string(),
  finalizedOn: z.string().nullable(),
  publishedOn: z.string().nullable(),
  headcount: z.number(),
  totals: payTotals.describe('A Branch Admin sees only their branch’s part of an all-branch run'),
  canManage: z.boolean(),
});
export type PayrollRun = z.infer<typeof payrollRun>;

/** The latest run, for the Dashboard. */
export const payrollStatus = payrollRun.pick({ id: true, month: true, state: true }).nullable();
export type PayrollStatus = z.infer<typeof payrollStatus>;
