import {
  always,
  idOf,
  inBranch,
  MANAGED,
  OWN_OR_MANAGED,
  staff,
  type RouteTable,
} from '../answers';
import { MONTH as month, TODAY } from '../records';
import type { Records } from '../world';

const enrolment = (their: Records) => ({
  id: their.student,
  branchId: their.branch,
  name: 'Nora Quist',
  rollNo: '7',
  className: '8 A',
});
/** A revision is only compared with the class's own, and nothing is looked up by it. */
const REVISION = staff(always(200));

export const students: RouteTable = {
  'GET /students': [MANAGED, their => ({ branchId: their.branch, classId: their.class })],
  'POST /students': [MANAGED, enrolment],
  'GET /students/:id': [MANAGED, idOf('student')],
  'PATCH /students/:id': [MANAGED, enrolment],
  'DELETE /students/:id': [MANAGED, idOf('student')],
  'GET /student-attendance': [
    // Without an id it means the user's own, and an admin is no student.
    { admin: always(404), head: always(404), teacher: always(403), student: always(200) },
    their => ({ studentId: their.student, month }),
    { studentId: { ...MANAGED, student: '200 403 403 403 404' } },
  ],

  'GET /classes': [
    OWN_OR_MANAGED,
    inBranch(),
    { branchId: { ...MANAGED, teacher: '403 403 403 403 404' } },
  ],
  'GET /classes/:id': [OWN_OR_MANAGED, idOf('class')],
  'PATCH /classes/:id': [
    MANAGED,
    their => ({ id: their.class, name: '8 A', teacherIds: [their.employee] }),
  ],
  'GET /classes/:classId/attendance': [OWN_OR_MANAGED, their => ({ classId: their.class })],
  'POST /classes/:classId/attendance': [
    OWN_OR_MANAGED,
    their => ({
      id: their.rollCall,
      basedOn: their.rollCall,
      classId: their.class,
      date: TODAY,
      marks: [{ studentId: their.student, present: true }],
    }),
    // A student who is not in the class is a conflict within its branch, and out of reach beyond it.
    {
      id: REVISION,
      basedOn: REVISION,
      classId: { ...staff('409 200 409 403 404'), teacher: '200 403 403 403 404' },
      marks: { ...staff('409 200 409 403 404'), teacher: '200 409 409 403 404' },
    },
  ],
};
