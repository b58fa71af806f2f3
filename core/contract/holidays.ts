import * as z from 'zod';
import { daysBetween } from '../rules/dates';
import { byId, date, id, line, nothing, pageOf, paging } from './fields';
import { route } from './route';

export const HOLIDAY_KINDS = ['holiday', 'vacation', 'makeup'] as const;
export type HolidayKind = (typeof HOLIDAY_KINDS)[number];

const LONGEST_RANGE_DAYS = 366;

export const holidayFields = z.object({
  name: line(),
  start: date,
  end: date,
  branchId: id.nullish().describe('Without one, every branch'),
  kind: z
    .enum(HOLIDAY_KINDS, 'Choose holiday, vacation or makeup')
    .optional()
    .describe('Without one, more than three working days are a vacation and fewer a holiday'),
});
export type HolidayFields = z.infer<typeof holidayFields>;

/** What is wrong with an entry's last day, if anything. */
export function rangeProblem({ start, end }: Pick<HolidayFields, 'start' | 'end'>): string | null {
  if (end < start) {
    return 'The last day cannot be before the first.';
  }
  return daysBetween(start, end) >= LONGEST_RANGE_DAYS
    ? `One entry covers at most ${LONGEST_RANGE_DAYS} days.`
    : null;
}

export const holiday = z.object({
  id: z.string(),
  name: z.string(),
  start: z.string(),
  end: z.string(),
  kind: z.enum(HOLIDAY_KINDS),
  branchId: z.string().nullable(),
  branchName: z.string().nullable(),
  mayEdit: z.boolean(),
});
export type Holiday = z.infer<typeof holiday>;

export const holidayRoutes = {
  list: route({
    method: 'GET',
    path: '/holidays',
    summary: 'Holidays, vacations and make-up days that touch a range of dates, earliest first',
    action: 'branches.read',
    input: z.object({
      from: date.optional(),
      to: date.optional(),
      branchId: id.optional(),
      ...paging,
    }),
    output: pageOf(holiday),
  }),
  add: route({
    method: 'POST',
    path: '/holidays',
    summary: 'Add a holiday, a vacation or a make-up day',
    action: 'branches.manage',
    input: holidayFields.extend({ id: id.optional() }),
    output: holiday,
  }),
  edit: route({
    method: 'PATCH',
    path: '/holidays/:id',
    summary: 'Edit a holiday, a vacation or a make-up day',
    action: 'branches.manage',
    input: holidayFields.partial().extend({ id }),
    output: holiday,
  }),
  remove: route({
    method: 'DELETE',
    path: '/holidays/:id',
    summary: 'Delete a holiday, a vacation or a make-up day',
    action: 'branches.manage',
    input: byId,
    output: nothing,
  }),
};
