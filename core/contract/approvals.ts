import * as z from 'zod';
import { id, pageOf, paging } from './fields';
import { route } from './route';

const kind = z.enum(['leave', 'correction']);
export type ApprovalKind = z.infer<typeof kind>;

const approval = z.object({
  kind,
  id: z.string().describe('The leave request or the correction'),
  ask: z.enum(['leave', 'withdraw', 'shorten', 'correct']),
  employeeId: z.string(),
  employeeName: z.string(),
  department: z.string(),
  branchName: z.string(),
  typeName: z.string().nullable(),
  start: z.string(),
  end: z.string(),
  days: z.number().nullable(),
  newEnd: z.string().nullable().describe('The last day that a shortening asks for'),
  reason: z.string(),
  askedOn: z.string(),
});
export type Approval = z.infer<typeof approval>;

const counts = z.object({ leave: z.number(), correction: z.number() });
export type ApprovalCounts = z.infer<typeof counts>;

export const approvalRoutes = {
  list: route({
    method: 'GET',
    path: '/approvals',
    summary: 'The pending leave and corrections that the user may decide, longest waiting first',
    action: 'leave.manage',
    input: z.object({ kind: kind.optional(), branchId: id.optional(), ...paging }),
    output: pageOf(approval).extend({
      counts: counts.describe('Of both kinds, whatever `kind` is'),
    }),
  }),
};
