import { CAMPUS } from '../../school';
import {
  ADMIN_ONLY,
  BRANCH_STAFF,
  DECIDED,
  idOf,
  inBranch,
  MANAGED,
  OWN_OR_MANAGED,
  type RouteTable,
} from '../answers';
import { MONTH as month, TODAY } from '../records';
import type { Records } from '../world';

const week = [1, 1, 1, 1, 1, 0.5, 0];
const BRANCH = { ...CAMPUS, name: 'Lakeside', week, weekdayOffs: [{ nth: 2, weekday: 6 }] };
const holiday = (their: Records) => ({
  id: their.holiday,
  branchId: their.branch,
  name: 'Founders’ Day',
  start: '2027-02-10',
  end: '2027-02-10',
});
const PERSON = {
  name: 'Nora Quist',
  code: 'N1',
  role: 'teacher',
  department: 'Science',
  designation: 'Teacher',
  joinDate: TODAY,
  grossMonthly: '30000',
};

export const people: RouteTable = {
  'GET /dashboard': [MANAGED, inBranch()],
  'GET /headcount': [MANAGED, inBranch()],
  'GET /people': [MANAGED, inBranch()],
  'POST /people': [MANAGED, their => ({ ...PERSON, id: their.employee, branchId: their.branch })],
  'GET /people/:id': [OWN_OR_MANAGED, idOf('employee')],
  'PATCH /people/:id': [
    DECIDED,
    their => ({ id: their.employee, branchId: their.branch, week }),
    { branchId: MANAGED },
  ],
  'DELETE /people/:id': [
    DECIDED,
    (their, my) => ({ id: their === my ? my.employee : their.recruit }),
  ],
  'POST /people/:id/salaries': [DECIDED, idOf('employee', { from: TODAY, grossMonthly: '36000' })],
  'GET /people/:id/postings': [MANAGED, idOf('employee')],
  'GET /people/:id/working-days': [OWN_OR_MANAGED, idOf('employee', { month })],
  'POST /invitations': [MANAGED, their => ({ employeeId: their.employee, branchId: their.branch })],

  'GET /branches': [BRANCH_STAFF],
  'POST /branches': [ADMIN_ONLY, idOf('branch', BRANCH)],
  'GET /branches/:id': [BRANCH_STAFF, idOf('branch')],
  'PATCH /branches/:id': [MANAGED, idOf('branch', BRANCH)],
  'GET /branches/:id/terms': [BRANCH_STAFF, idOf('branch')],
  'GET /branches/:id/working-days': [BRANCH_STAFF, idOf('branch', { month })],
  'GET /holidays': [BRANCH_STAFF, inBranch()],
  'POST /holidays': [ADMIN_ONLY, holiday, { id: MANAGED, branchId: MANAGED }],
  'PATCH /holidays/:id': [MANAGED, holiday],
  'DELETE /holidays/:id': [MANAGED, idOf('holiday')],
};
