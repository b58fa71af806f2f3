import * as z from 'zod';
import { byId, date, id, line, pageOf, paging, prose } from './fields';
import { route } from './route';

export const MOST_IN_A_CLASS = 2000;

const schoolClass = z.object({
  id: z.string(),
  name: z.string(),
  branchId: z.string(),
  branchName: z.string(),
  students: z.number(),
  teachers: z.array(z.object({ id: z.string(), name: z.string() })),
  markedToday: z.boolean(),
});
export type SchoolClass = z.infer<typeof schoolClass>;

export const classFields = z.object({
  name: line(60),
  teacherIds: z.array(id).max(50, 'Choose at most 50 teachers'),
});

const rollCall = z.object({
  classId: z.string(),
  className: z.string(),
  date: z.string(),
  saved: z
    .object({
      revision: z.string(),
      byUserId: z.string(),
      byName: z.string(),
      date: z.string(),
      time: z.string(),
    })
    .nullable(),
  students: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      rollNo: z.string(),
      present: z.boolean().nullable().describe('Null until marked'),
    }),
  ),
});
export type RollCall = z.infer<typeof rollCall>;

export const classRoutes = {
  list: route({
    method: 'GET',
    path: '/classes',
    summary: 'The classes that have students; a teacher sees only their own',
    action: 'classes.mark',
    input: z.object({ q: prose(120).optional(), branchId: id.optional(), ...paging }),
    output: pageOf(schoolClass),
  }),
  get: route({
    method: 'GET',
    path: '/classes/:id',
    summary: 'One class',
    action: 'classes.mark',
    input: byId,
    output: schoolClass,
  }),
  edit: route({
    method: 'PATCH',
    path: '/classes/:id',
    summary: 'Rename a class or set its teachers',
    action: 'students.manage',
    input: classFields.partial().extend({ id }),
    output: schoolClass,
  }),
  rollCall: route({
    method: 'GET',
    path: '/classes/:classId/attendance',
    summary: 'A class’s students and their marks on a date, by default today',
    action: 'classes.mark',
    input: z.object({ classId: id, date: date.optional() }),
    output: rollCall,
  }),
  mark: route({
    method: 'POST',
    path: '/classes/:classId/attendance',
    summary: 'Save a class’s attendance; 409 if a colleague has saved since `basedOn`',
    action: 'classes.mark',
    input: z.object({
      id: id.optional(),
      classId: id,
      date,
      marks: z
        .array(z.object({ studentId: id, present: z.boolean() }))
        .min(1, 'Mark at least one student')
        .max(MOST_IN_A_CLASS)
        .refine(
          marks => new Set(marks.map(mark => mark.studentId)).size === marks.length,
          'Mark each student once',
        ),
      basedOn: id.nullish().describe('The revision that was on screen, if the date had one'),
    }),
    output: rollCall,
  }),
};
