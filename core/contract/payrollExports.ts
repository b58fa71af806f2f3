import * as z from 'zod';
import { byId, download, flag, id } from './fields';
import { route, type Route } from './route';

export const SHEET_FORMATS = ['csv', 'xlsx'] as const;
export type SheetFormat = (typeof SHEET_FORMATS)[number];

export const RUN_REPORTS = ['register', 'totals-by-rule', 'totals-by-department'] as const;
export type RunReport = (typeof RUN_REPORTS)[number];

export const REPORT_TITLES: Record<RunReport, string> = {
  register: 'Salary register',
  'totals-by-rule': 'Totals by rule',
  'totals-by-department': 'Totals by department',
};

export function reportRoute(
  report: RunReport,
  format: SheetFormat,
): Route<typeof byId, typeof download> {
  return {
    method: 'GET',
    path: `/payroll/runs/:id/${report}.${format}`,
    summary: `${REPORT_TITLES[report]} of a run, as ${format}`,
    action: 'payroll.manage',
    input: byId,
    output: download,
  };
}

export const MOST_UNBANKED_LISTED = 20;

const transferSummary = z.object({
  people: z.number(),
  total: z.string(),
  unbankedCount: z.number(),
  unbanked: z
    .array(
      z.object({ employeeId: z.string(), name: z.string(), code: z.string(), net: z.string() }),
    )
    .describe(`The first ${MOST_UNBANKED_LISTED} who are owed pay and have no bank details`),
});
export type TransferSummary = z.infer<typeof transferSummary>;

export const transferRoutes = {
  summary: route({
    method: 'GET',
    path: '/payroll/runs/:id/bank-transfer',
    summary: 'What a run’s bank transfer file pays, and who lacks bank details',
    action: 'payroll.manage',
    input: byId,
    output: transferSummary,
  }),
  file: route({
    method: 'GET',
    path: '/payroll/runs/:id/bank-transfer.csv',
    summary: 'The bank transfer file of a finalized run',
    action: 'payroll.manage',
    input: z.object({
      id,
      skipUnbanked: flag
        .optional()
        .describe('Leaves out those without bank details, instead of answering 409'),
    }),
    output: download,
  }),
};
