import * as z from 'zod';
import { daysBetween } from '../rules/dates';
import { byId, date, flag, id, month, pageOf, paging, prose, reason } from './fields';
import { leaveYear } from './leaveTypes';
import { route } from './route';

const LONGEST_LEAVE_DAYS = 731;

const state = z.enum(['pending', 'approved', 'rejected', 'cancelled']);
const half = z.enum(['first', 'second']);

export const leaveRequest = z.object({
  id: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  typeId: z.string(),
  typeName: z.string(),
  start: z.string(),
  end: z.string(),
  halfDay: z.boolean(),
  half: half.nullable(),
  days: z.number(),
  unpaidDays: z.number().describe('An estimate until approval fixes it'),
  reason: z.string(),
  state,
  reviewerId: z.string().nullable(),
  reviewerName: z.string().nullable(),
  comment: z.string().nullable(),
  createdAt: z.string(),
  change: z
    .object({
      state: state.exclude(['cancelled']),
      end: z.string().nullable().describe('The new last day; null to withdraw all of it'),
      reason: z.string(),
      comment: z.string().nullable(),
    })
    .nullable()
    .describe('The latest ask to withdraw or shorten the leave'),
  mayDecide: z.boolean(),
  mayCancel: z.boolean(),
  mayWithdraw: z.boolean(),
});
export type LeaveRequest = z.infer<typeof leaveRequest>;

const leaveEffect = z.object({
  days: z.number(),
  paidDays: z.number(),
  unpaidDays: z.number(),
  dates: z.array(
    z.object({
      date: z.string(),
      paid: z.number(),
      unpaid: z.number(),
      off: z.string().nullable().describe('Why the person is not due at work'),
    }),
  ),
  balances: z
    .array(
      z.object({
        year: leaveYear,
        before: z.number(),
        after: z.number(),
        otherPending: z.number(),
      }),
    )
    .describe('One for each leave year touched; none for an unpaid type'),
  cost: z.string().nullable().describe('About what the unpaid days take from gross pay'),
});
export type LeaveEffect = z.infer<typeof leaveEffect>;

const absentee = leaveRequest.pick({
  id: true,
  employeeName: true,
  typeName: true,
  start: true,
  end: true,
  half: true,
  state: true,
});
export type Absentee = z.infer<typeof absentee>;

/** What a request asks for, without its reason. */
export const leavePlan = z
  .object({
    typeId: id,
    start: date,
    end: date,
    halfDay: flag.default(false),
    half: half.optional().describe('With halfDay; default first'),
    employeeId: id.optional().describe('Default the user’s own'),
  })
  .superRefine(({ start, end, halfDay }, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (end < start) {
      refuse('end', 'The last day cannot come before the first');
    } else if (daysBetween(start, end) >= LONGEST_LEAVE_DAYS) {
      refuse('end', 'One request covers at most two years');
    } else if (halfDay && start !== end) {
      refuse('halfDay', 'A half day is a single date');
    }
  });

const withComment = z.object({ id, comment: prose(1000).nullish() });

export const leaveRoutes = {
  list: route({
    method: 'GET',
    path: '/leave',
    summary: 'The leave requests within reach, latest start first',
    action: 'leave.use',
    input: z.object({
      employeeId: id.optional(),
      branchId: id.optional(),
      state: state.optional(),
      ...paging,
    }),
    output: pageOf(leaveRequest),
  }),
  preview: route({
    method: 'GET',
    path: '/leave/preview',
    summary: 'What a request would do if it were approved now',
    action: 'leave.use',
    input: leavePlan,
    output: leaveEffect.extend({
      obstacle: z.string().nullable().describe('Why it would be refused'),
    }),
  }),
  apply: route({
    method: 'POST',
    path: '/leave',
    summary: 'Apply for leave. Leave that an admin enters for someone else is approved at once',
    action: 'leave.use',
    input: leavePlan.safeExtend({ id: id.optional(), reason }),
    output: leaveRequest,
  }),
  awayCounts: route({
    method: 'GET',
    path: '/leave/away-counts',
    summary: 'How many people are on leave on each date of a month',
    action: 'leave.manage',
    input: z.object({ month, branchId: id.optional() }),
    output: z.object({ dates: z.array(z.object({ date: z.string(), people: z.number() })) }),
  }),
  away: route({
    method: 'GET',
    path: '/leave/away',
    summary: 'Who is on leave on a date',
    action: 'leave.manage',
    input: z.object({ date, branchId: id.optional(), ...paging }),
    output: pageOf(absentee),
  }),
  get: route({
    method: 'GET',
    path: '/leave/:id',
    summary: 'One leave request',
    action: 'leave.use',
    input: byId,
    output: leaveRequest,
  }),
  evidence: route({
    method: 'GET',
    path: '/leave/:id/evidence',
    summary: 'A request’s days, balance and cost and, for admins, who else in the branch is away',
    action: 'leave.use',
    input: byId,
    output: leaveEffect.extend({
      othersAway: z.object({ people: z.number(), first: z.array(absentee) }).nullable(),
    }),
  }),
  approve: route({
    method: 'POST',
    path: '/leave/:id/approve',
    summary: 'Approve a request, or the ask to withdraw or shorten it',
    action: 'leave.manage',
    input: withComment,
    output: leaveRequest,
  }),
  reject: route({
    method: 'POST',
    path: '/leave/:id/reject',
    summary: 'Reject a request, or the ask to withdraw or shorten it',
    action: 'leave.manage',
    input: z.object({ id, comment: reason }),
    output: leaveRequest,
  }),
  cancel: route({
    method: 'POST',
    path: '/leave/:id/cancel',
    summary: 'Take back one’s own pending request, or pending ask to withdraw or shorten',
    action: 'leave.use',
    input: withComment,
    output: leaveRequest,
  }),
  withdraw: route({
    method: 'POST',
    path: '/leave/:id/withdraw',
    summary: 'Ask to withdraw or shorten approved leave. From an approver it takes effect at once',
    action: 'leave.use',
    input: z.object({
      id,
      end: date.nullish().describe('The new last day; without it all the leave is withdrawn'),
      reason,
    }),
    output: leaveRequest,
  }),
};
