import * as z from 'zod';
import {
  amount,
  byId,
  id,
  line,
  month,
  nothing,
  numberBetween,
  pageOf,
  paging,
  prose,
} from './fields';
import { payrollRun, payslip } from './payroll';
import { route, type Route } from './route';

export const MOST_MANUAL_LINES = 20;
const LARGEST_LINE = 1e11;

const manualLine = z
  .object({
    kind: z.enum(['allowance', 'deduction'], 'Choose an allowance or a deduction'),
    label: line(80),
    amount: amount.describe('With a quantity, the rate for one'),
    quantity: numberBetween(0.01, 10_000).multipleOf(0.01, 'Use at most two decimals').nullish(),
  })
  .refine(entry => !(Number(entry.amount) * (entry.quantity ?? 1) > LARGEST_LINE), {
    path: ['amount'],
    message: 'That comes to more than a line can hold',
  });
export type ManualLine = z.infer<typeof manualLine>;

export const manualLinesForm = z.object({
  manualLines: z.array(manualLine).max(MOST_MANUAL_LINES, `Use at most ${MOST_MANUAL_LINES} lines`),
});

/** A payslip as whoever runs the payroll sees it. */
const runPayslip = payslip.extend({
  manualLines: z.array(z.object({ ...manualLine.shape, label: z.string(), amount: z.string() })),
  movement: z
    .enum(['joined', 'left', 'former'])
    .nullable()
    .describe('`former` left in an earlier month and is owed arrears'),
  change: z
    .object({
      amount: z.string(),
      reasons: z.array(z.object({ label: z.string(), effect: z.string() })),
    })
    .nullable()
    .describe('How the net differs from last month’s'),
  canEdit: z.boolean(),
});
export type RunPayslip = z.infer<typeof runPayslip>;

/** Why a payslip may need a look before its run is finalized, and how many do. */
const concerns = z.object({
  flagged: z.number().describe('A negative net'),
  absences: z.number().describe('A deducted absence'),
  arrears: z.number().describe('Arrears for an earlier month'),
  movers: z.number().describe('A joiner or a leaver'),
  bank: z.number().describe('Bank details changed since the last finalized run'),
  changed: z.number().describe('A net that differs from last month’s'),
});
export const CONCERNS = concerns.keyof().options;
export type Concern = (typeof CONCERNS)[number];

/** Lists of things to decide show this many, and the rest as those are decided. */
export const MOST_LISTED = 100;

const openItem = z.object({
  id: z.string(),
  kind: z.enum(['leave', 'correction', 'outside', 'held']),
  employeeId: z.string(),
  name: z.string(),
  people: z.number().describe('More than one where a date’s held absences are listed together'),
  start: z.string(),
  end: z.string(),
  paidForNow: z.boolean(),
});
export type OpenItem = z.infer<typeof openItem>;

export const OPEN_ITEM_NAMES: Record<OpenItem['kind'], string> = {
  leave: 'Leave request',
  correction: 'Correction',
  outside: 'Outside check-in',
  held: 'Held absence',
};

const runReview = z.object({
  outdated: z.boolean().describe('Something that pay depends on changed after the calculation'),
  undecided: z.number().describe('Open items that stop the run from being finalized'),
  paidForNow: z.number(),
  openItems: z.array(openItem).describe(`The first ${MOST_LISTED}`),
  concerns,
  leaversWithAdvances: z.number().describe('Leavers who will still owe an advance after this run'),
});
export type RunReview = z.infer<typeof runReview>;

const looseEnd = z.object({
  employeeId: z.string(),
  name: z.string(),
  months: z.array(z.string()),
  amount: z.string(),
});
export type LooseEnd = z.infer<typeof looseEnd>;

const someLooseEnds = z.object({ count: z.number(), items: z.array(looseEnd) });
const looseEnds = z.object({ missedMonths: someLooseEnds, debts: someLooseEnds });
export type LooseEnds = z.infer<typeof looseEnds>;

function runStep<Input extends z.ZodObject>(
  step: string,
  summary: string,
  input: Input,
): Route<Input, typeof payrollRun> {
  const path = `/payroll/runs/:id/${step}`;
  return route({
    method: 'POST',
    path,
    summary,
    action: 'payroll.manage',
    input,
    output: payrollRun,
  });
}

export const payrollRoutes = {
  list: route({
    method: 'GET',
    path: '/payroll/runs',
    summary: 'Payroll runs, latest month first',
    action: 'payroll.manage',
    input: z.object({ branchId: id.optional(), month: month.optional(), ...paging }),
    output: pageOf(payrollRun),
  }),
  generate: route({
    method: 'POST',
    path: '/payroll/runs',
    summary: 'Generate a month’s draft for a branch, or for every branch that has no run yet',
    action: 'payroll.manage',
    input: z.object({ id: id.optional(), month, branchId: id.nullish() }),
    output: payrollRun,
  }),
  get: route({
    method: 'GET',
    path: '/payroll/runs/:id',
    summary: 'One run with its totals',
    action: 'payroll.manage',
    input: byId,
    output: payrollRun,
  }),
  discard: route({
    method: 'DELETE',
    path: '/payroll/runs/:id',
    summary: 'Discard a draft and its manual lines',
    action: 'payroll.manage',
    input: byId,
    output: nothing,
  }),
  recalculate: runStep('recalculate', 'Calculate a draft again, keeping its manual lines', byId),
  finalize: runStep('finalize', 'Lock a draft for good', byId),
  publish: runStep('publish', 'Show a finalized run’s payslips to staff, and notify them', byId),
  payOpenItems: runStep(
    'pay-open-items',
    'Pay the days of the items open now; what is decided later becomes arrears',
    byId,
  ),
  decideMissedMonths: runStep(
    'missed-months',
    'Pay or skip finalized months in which people had no payslip: all of them, or those named',
    z.object({ id, pay: z.boolean(), employeeId: id.optional(), month: month.optional() }),
  ),
  settleDebt: runStep(
    'settle-debt',
    'Record that what a leaver owes was repaid or written off outside the app',
    z.object({ id, employeeId: id }),
  ),
  review: route({
    method: 'GET',
    path: '/payroll/runs/:id/review',
    summary: 'What needs a look in a run: a draft’s open items, and counts of payslips by concern',
    action: 'payroll.manage',
    input: byId,
    output: runReview,
  }),
  looseEnds: route({
    method: 'GET',
    path: '/payroll/runs/:id/loose-ends',
    summary: `Earlier months without a payslip, and what leavers owe: the first ${MOST_LISTED} of each`,
    action: 'payroll.manage',
    input: byId,
    output: looseEnds,
  }),
  payslips: route({
    method: 'GET',
    path: '/payroll/runs/:id/payslips',
    summary: 'Search a run’s payslips by name, code, department or designation',
    action: 'payroll.manage',
    input: z.object({
      id,
      q: prose(120).optional(),
      concern: z.enum(CONCERNS).optional(),
      ...paging,
    }),
    output: pageOf(runPayslip),
  }),
  editPayslip: route({
    method: 'PATCH',
    path: '/payslips/:id',
    summary: 'Replace the manual lines of a draft payslip',
    action: 'payroll.manage',
    input: manualLinesForm.extend({ id }),
    output: runPayslip,
  }),
};
