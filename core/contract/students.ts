import * as z from 'zod';
import { byId, email, id, line, month, pageOf, paging, prose } from './fields';
import { route } from './route';

export const student = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  name: z.string(),
  email: z.string().nullable(),
  rollNo: z.string(),
  classId: z.string(),
  className: z.string(),
  branchId: z.string(),
  branchName: z.string(),
});
export type Student = z.infer<typeof student>;

export const studentFields = z.object({
  name: line(),
  rollNo: line(40),
  className: line(60),
  branchId: id,
  email: email.nullish(),
});
export type StudentFields = z.infer<typeof studentFields>;

const tally = z.object({
  present: z.number(),
  marked: z.number(),
  percent: z.number().nullable().describe('Of the marked days; null when none is marked'),
});
export type Tally = z.infer<typeof tally>;

const studentMonth = z.object({
  student,
  days: z.array(
    z.object({
      id: z.string(),
      studentId: z.string(),
      date: z.string(),
      present: z.boolean(),
      markedBy: z.string(),
    }),
  ),
  month: tally,
  overall: tally,
});
export type StudentMonth = z.infer<typeof studentMonth>;

export const studentRoutes = {
  list: route({
    method: 'GET',
    path: '/students',
    summary: 'Search students by name, roll number or e-mail',
    action: 'students.manage',
    input: z.object({
      q: prose(120).optional(),
      branchId: id.optional(),
      classId: id.optional(),
      ...paging,
    }),
    output: pageOf(student),
  }),
  add: route({
    method: 'POST',
    path: '/students',
    summary: 'Add a student; one with an e-mail can sign in',
    action: 'students.manage',
    input: studentFields.extend({ id: id.optional() }),
    output: student,
  }),
  get: route({
    method: 'GET',
    path: '/students/:id',
    summary: 'One student',
    action: 'students.manage',
    input: byId,
    output: student,
  }),
  edit: route({
    method: 'PATCH',
    path: '/students/:id',
    summary: 'Edit a student, or move them to another class',
    action: 'students.manage',
    input: studentFields.partial().extend({ id }),
    output: student,
  }),
  remove: route({
    method: 'DELETE',
    path: '/students/:id',
    summary: 'Remove a student; one who has attendance is archived with it',
    action: 'students.manage',
    input: byId,
    output: z.object({ archived: z.boolean() }),
  }),
  attendance: route({
    method: 'GET',
    path: '/student-attendance',
    summary: 'A student’s marked days in a month, with percentages; by default one’s own',
    action: 'studentAttendance.read',
    input: z.object({ month, studentId: id.optional() }),
    output: studentMonth,
  }),
};
