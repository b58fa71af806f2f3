import * as z from 'zod';
import { date, download, id, pageOf, paging, prose, reason } from './fields';
import { halfDaysBetween, leaveYear } from './leaveTypes';
import { route } from './route';

export const openingBalance = halfDaysBetween(0, 999);

export const leaveBalance = z.object({
  typeId: z.string(),
  typeName: z.string(),
  paid: z.boolean(),
  archived: z.boolean(),
  year: leaveYear,
  remaining: z.number(),
  pending: z.number(),
  taken: z.number().describe('Paid days approved'),
  unpaid: z.number().describe('Unpaid days approved'),
  toAccrue: z.number().describe('Days that the rest of the year will add'),
});
export type LeaveBalance = z.infer<typeof leaveBalance>;

const ledgerLine = z.object({
  date: z.string(),
  kind: z.enum(['carry_over', 'lapse', 'grant', 'opening', 'adjustment', 'taken', 'returned']),
  days: z.number(),
  note: z.string().nullish(),
  requestId: z.string().nullish(),
});
export type LedgerLine = z.infer<typeof ledgerLine>;

const ledger = leaveBalance.extend({
  employeeId: z.string(),
  employeeName: z.string(),
  lines: z.array(ledgerLine).describe('They add up to `remaining`'),
  mayAdjust: z.boolean(),
});
export type Ledger = z.infer<typeof ledger>;

const balancesRow = z.object({
  id: z.string(),
  name: z.string(),
  code: z.string(),
  branchName: z.string(),
  balances: z.array(leaveBalance),
});
export type BalancesRow = z.infer<typeof balancesRow>;

const inYear = date.optional().describe('Picks the leave year; default today');
const reportFilter = { date: inYear, branchId: id.optional(), q: prose(120).optional() };

export const leaveBalanceRoutes = {
  list: route({
    method: 'GET',
    path: '/leave/balances',
    summary: 'One employee’s balance of each type; by default the user’s own',
    action: 'leave.use',
    input: z.object({ date: inYear, employeeId: id.optional(), ...paging }),
    output: pageOf(leaveBalance),
  }),
  ledger: route({
    method: 'GET',
    path: '/leave/ledger',
    summary: 'The lines that add up to one balance',
    action: 'leave.use',
    input: z.object({ typeId: id, date: inYear, employeeId: id.optional() }),
    output: ledger,
  }),
  adjust: route({
    method: 'POST',
    path: '/leave/adjustments',
    summary: 'Add days to a balance, or take them away',
    action: 'leave.manage',
    input: z.object({
      id: id.optional(),
      employeeId: id,
      typeId: id,
      date: inYear,
      days: halfDaysBetween(-366, 366).refine(days => days !== 0, 'Enter at least half a day'),
      reason,
    }),
    output: ledger,
  }),
  report: route({
    method: 'GET',
    path: '/leave/report',
    summary: 'The balances of everyone employed in a leave year',
    action: 'leave.manage',
    input: z.object({ ...reportFilter, ...paging }),
    output: pageOf(balancesRow),
  }),
  reportFile: route({
    method: 'GET',
    path: '/leave/report.csv',
    summary: 'The balances report as a file',
    action: 'leave.manage',
    input: z.object(reportFilter),
    output: download,
  }),
};
