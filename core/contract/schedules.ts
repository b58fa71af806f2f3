import * as z from 'zod';
import { branch } from './branches';
import { byId, month, share, week } from './fields';
import { HOLIDAY_KINDS } from './holidays';
import { route } from './route';

const datedTerms = branch
  .omit({ id: true, name: true, institutionId: true })
  .extend({ startsOn: z.string() });
export type DatedTerms = z.infer<typeof datedTerms>;

const datedPosting = z.object({
  startsOn: z.string(),
  branchId: z.string(),
  branchName: z.string(),
  week: week.nullable(),
  workStart: z.string().nullable(),
  checkInRequired: z.boolean(),
  onBreak: z.boolean(),
});
export type DatedPosting = z.infer<typeof datedPosting>;

const workingMonth = z.object({
  workingDays: z.number().describe('Payroll’s divisor, in which vacation days count'),
  days: z.array(
    z.object({
      date: z.string(),
      share,
      due: share,
      kind: z.enum(['working', 'weekly_off', ...HOLIDAY_KINDS]),
      name: z.string().nullable(),
    }),
  ),
});
export type WorkingMonth = z.infer<typeof workingMonth>;

export const scheduleRoutes = {
  terms: route({
    method: 'GET',
    path: '/branches/:id/terms',
    summary: 'A branch’s fence, hours and week over time, oldest first',
    action: 'branches.read',
    input: byId,
    output: z.object({ timeline: z.array(datedTerms) }),
  }),
  branchMonth: route({
    method: 'GET',
    path: '/branches/:id/working-days',
    summary: 'What each date of a month is at a branch',
    action: 'branches.read',
    input: byId.extend({ month }),
    output: workingMonth,
  }),
  postings: route({
    method: 'GET',
    path: '/people/:id/postings',
    summary: 'An employee’s branch, week, start time and exemption over time, oldest first',
    action: 'people.manage',
    input: byId,
    output: z.object({ timeline: z.array(datedPosting), mayEdit: z.boolean() }),
  }),
  employeeMonth: route({
    method: 'GET',
    path: '/people/:id/working-days',
    summary: 'What each date of a month is for an employee',
    action: 'people.read',
    input: byId.extend({ month }),
    output: workingMonth,
  }),
};
