import * as z from 'zod';
import { byId, id, line, nothing, numberBetween, pageOf, paging, wholeNumber } from './fields';
import { route } from './route';

export const MOST_LEAVE_TYPES = 50;

export function halfDaysBetween(min: number, max: number): z.ZodNumber {
  return numberBetween(min, max).multipleOf(0.5, 'Use whole or half days');
}

const leaveTypeFields = z.object({
  name: line(60),
  annualQuota: halfDaysBetween(0, 366),
  paid: z.boolean('Say whether it is paid'),
  accrual: z.enum(['yearly', 'monthly']).optional().describe('Default yearly: all up front'),
  prorated: z.boolean().optional().describe('Whether joiners get only the months that are left'),
  carryOverCap: halfDaysBetween(0, 999).optional().describe('Default 0: nothing carries over'),
});

export const leaveType = leaveTypeFields.required().extend({
  id: z.string(),
  archived: z.boolean(),
  nextYearQuota: z.number(),
  inUse: z.boolean().describe('If so, it can be archived but not deleted, and `paid` is fixed'),
});
export type LeaveType = z.infer<typeof leaveType>;

export const leaveYear = z.object({ start: z.string(), end: z.string() });

const leaveYearSetting = z.object({
  startMonth: z.number(),
  current: leaveYear,
  next: leaveYear,
  starts: z
    .array(z.object({ startsOn: z.string(), month: z.number() }))
    .readonly()
    .describe('Each month in which years have started, and from when'),
});
export type LeaveYearSetting = z.infer<typeof leaveYearSetting>;

export const leaveTypeRoutes = {
  list: route({
    method: 'GET',
    path: '/leave-types',
    summary: 'The leave types, with this year’s terms',
    action: 'leave.use',
    input: z.object(paging),
    output: pageOf(leaveType),
  }),
  add: route({
    method: 'POST',
    path: '/leave-types',
    summary: 'Add a leave type. It replaces an untouched starter type of the same name',
    action: 'institution.manage',
    input: leaveTypeFields.extend({ id: id.optional() }),
    output: leaveType,
  }),
  edit: route({
    method: 'PATCH',
    path: '/leave-types/:id',
    summary: 'Rename or archive a leave type, or change its terms. Past years keep theirs',
    action: 'institution.manage',
    input: leaveTypeFields.partial().extend({
      id,
      archived: z.boolean().optional(),
      from: z.enum(['this_year', 'next_year']).optional().describe('Default this year'),
    }),
    output: leaveType,
  }),
  remove: route({
    method: 'DELETE',
    path: '/leave-types/:id',
    summary: 'Delete a leave type that nobody has used',
    action: 'institution.manage',
    input: byId,
    output: nothing,
  }),
  year: route({
    method: 'GET',
    path: '/leave-year',
    summary: 'When the leave year starts',
    action: 'leave.use',
    input: nothing,
    output: leaveYearSetting,
  }),
  setYear: route({
    method: 'PUT',
    path: '/leave-year',
    summary: 'Start leave years in another month: at once, or next year if a past year has leave',
    action: 'institution.manage',
    input: z.object({ startMonth: wholeNumber(1, 12) }),
    output: leaveYearSetting,
  }),
};
