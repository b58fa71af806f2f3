import * as z from 'zod';
import { id } from './fields';
import { payrollStatus } from './payroll';
import { route } from './route';

const dashboard = z.object({
  date: z.string(),
  /** Includes the late. */
  present: z.number(),
  late: z.number(),
  absent: z.number(),
  onLeave: z.number(),
  outside: z.number(),
  off: z.number(),
  exempt: z.number(),
  /** Why today is off, if it is at every branch shown. */
  dayOff: z.string().nullable(),
  pendingLeave: z.number(),
  pendingCorrections: z.number(),
  openVacancies: z.number(),
  payroll: payrollStatus,
  hasBranch: z.boolean(),
  hasStaff: z.boolean(),
});
export type Dashboard = z.infer<typeof dashboard>;

export const dashboardRoutes = {
  get: route({
    method: 'GET',
    path: '/dashboard',
    summary: 'Today’s counts',
    action: 'attendance.manage',
    input: z.object({ branchId: id.optional() }),
    output: dashboard,
  }),
};
