import * as z from 'zod';
import {
  amount,
  byId,
  clockTime,
  date,
  email,
  id,
  line,
  nothing,
  pageOf,
  paging,
  prose,
  week,
} from './fields';
import { route } from './route';

export const STAFF_ROLES = ['teacher', 'branch_admin', 'admin'] as const;
const role = z.enum(STAFF_ROLES, 'Choose a role');
const status = z.enum(['active', 'inactive']);

export const person = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  code: z.string(),
  role,
  department: z.string(),
  designation: z.string(),
  branchId: z.string(),
  branchName: z.string(),
  joinDate: z.string(),
  exitDate: z.string().nullable(),
  grossMonthly: z.string(),
  status,
  checkInRequired: z.boolean(),
  week: week.nullable(),
  workStart: z.string().nullable(),
  hasSignedIn: z.boolean(),
});
export type Person = z.infer<typeof person>;

const personInFull = person.extend({
  mayDecide: z.boolean().describe('Whether the user may change their salary, dates and schedule'),
  mayManageAccount: z
    .boolean()
    .describe('Whether the user may change their e-mail; branch and status need both'),
});
export type PersonInFull = z.infer<typeof personInFull>;

export const personFields = z.object({
  name: line(),
  email: email.nullish(),
  code: line(40),
  role,
  department: prose(120),
  designation: prose(120),
  branchId: id,
  joinDate: date,
  grossMonthly: amount,
  exitDate: date.nullish(),
  status: status.optional(),
  checkInRequired: z.boolean().optional(),
  week: week.nullish(),
  workStart: clockTime.nullish(),
});

export const peopleRoutes = {
  list: route({
    method: 'GET',
    path: '/people',
    summary: 'Search employees by name, code, e-mail, department or designation',
    action: 'people.manage',
    input: z.object({
      q: prose(120).optional(),
      branchId: id.optional(),
      status: status.optional(),
      ...paging,
    }),
    output: pageOf(person),
  }),
  headcount: route({
    method: 'GET',
    path: '/headcount',
    summary: 'How many employees there are, and their departments',
    action: 'people.manage',
    input: z.object({ branchId: id.optional() }),
    output: z.object({
      active: z.number(),
      inactive: z.number(),
      neverSignedIn: z.number(),
      departments: z.array(z.string()),
    }),
  }),
  add: route({
    method: 'POST',
    path: '/people',
    summary: 'Add an employee',
    action: 'people.manage',
    input: personFields.extend({ id: id.optional() }),
    output: person,
  }),
  get: route({
    method: 'GET',
    path: '/people/:id',
    summary: 'One employee',
    action: 'people.read',
    input: byId,
    output: personInFull,
  }),
  edit: route({
    method: 'PATCH',
    path: '/people/:id',
    summary: 'Edit, transfer, deactivate or reactivate an employee',
    action: 'people.manage',
    input: personFields.partial().extend({
      id,
      from: date
        .optional()
        .describe(
          'When a new branch, week, start, exemption or a leaver’s return begins; default today',
        ),
      salaryFrom: date
        .optional()
        .describe('When grossMonthly begins; without it the last entry is corrected'),
    }),
    output: person,
  }),
  remove: route({
    method: 'DELETE',
    path: '/people/:id',
    summary: 'Delete an employee entered by mistake',
    action: 'people.manage',
    input: byId,
    output: nothing,
  }),
  reviseSalary: route({
    method: 'POST',
    path: '/people/:id/salaries',
    summary: 'Change a salary from a date',
    action: 'people.manage',
    input: z.object({ id, from: date, grossMonthly: amount }),
    output: z.object({ from: z.string(), grossMonthly: z.string() }),
  }),
  invite: route({
    method: 'POST',
    path: '/invitations',
    summary: 'Mail an invitation to one employee, or to all who have never signed in',
    action: 'people.manage',
    input: z.object({ employeeId: id.optional(), branchId: id.optional() }),
    output: z.object({ invited: z.number() }),
  }),
};
