import * as z from 'zod';
import {
  byId,
  clockTime,
  date,
  id,
  line,
  pageOf,
  paging,
  point,
  week,
  wholeNumber,
} from './fields';
import { route } from './route';

export const branchFields = z.object({
  name: line(),
  ...point,
  radiusM: wholeNumber(10, 50_000),
  workStart: clockTime,
  workEnd: clockTime.nullish(),
  graceMin: wholeNumber(0, 240),
  week: week.optional(),
  weekdayOffs: z
    .array(z.object({ nth: wholeNumber(1, 5), weekday: wholeNumber(1, 7) }))
    .max(35)
    .optional(),
});

export const branch = branchFields.required().extend({ id: z.string(), institutionId: z.string() });
export type Branch = z.infer<typeof branch>;

export const branchRoutes = {
  list: route({
    method: 'GET',
    path: '/branches',
    summary: 'The branches that the user may see, as they are today',
    action: 'branches.read',
    input: z.object(paging),
    output: pageOf(branch),
  }),
  add: route({
    method: 'POST',
    path: '/branches',
    summary: 'Add a branch',
    action: 'institution.manage',
    input: branchFields.extend({ id: id.optional() }),
    output: branch,
  }),
  get: route({
    method: 'GET',
    path: '/branches/:id',
    summary: 'One branch, as it is today',
    action: 'branches.read',
    input: byId,
    output: branch,
  }),
  edit: route({
    method: 'PATCH',
    path: '/branches/:id',
    summary: 'Change a branch from a date, by default today',
    action: 'branches.manage',
    input: branchFields.partial().extend({ id, from: date.optional() }),
    output: branch,
  }),
};
