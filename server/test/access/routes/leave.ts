import {
  ADMIN_ONLY,
  ALL_STAFF,
  DECIDED,
  idOf,
  inBranch,
  MANAGED,
  ofEmployee,
  OWN_OR_DECIDED,
  OWN_OR_MANAGED,
  OWN_WORK,
  type RouteTable,
} from '../answers';
import { MONTH as month } from '../records';
import type { Records } from '../world';

const TYPE = { name: 'Study', annualQuota: 5, paid: true };
const DATES = { start: '2027-02-15', end: '2027-02-16' };
const reason = 'A wedding';
const account = (their: Records) => ({ employeeId: their.employee, typeId: their.leaveType });

export const leave: RouteTable = {
  'GET /leave-types': [ALL_STAFF],
  'POST /leave-types': [ADMIN_ONLY, idOf('leaveType', TYPE)],
  'PATCH /leave-types/:id': [ADMIN_ONLY, idOf('leaveType', TYPE)],
  'DELETE /leave-types/:id': [ADMIN_ONLY, idOf('unusedLeaveType')],
  'GET /leave-year': [ALL_STAFF],
  'PUT /leave-year': [ADMIN_ONLY, () => ({ startMonth: 4 })],

  'GET /leave/balances': [OWN_OR_MANAGED, ofEmployee()],
  'GET /leave/ledger': [OWN_OR_MANAGED, account, { typeId: ALL_STAFF }],
  'POST /leave/adjustments': [
    DECIDED,
    their => ({ ...account(their), id: their.adjustment, days: 2, reason }),
    { id: MANAGED, typeId: { ...MANAGED, head: ALL_STAFF.head } },
  ],
  'GET /leave/report': [MANAGED, inBranch()],
  'GET /leave/report.csv': [MANAGED, inBranch()],
  'GET /leave/away-counts': [MANAGED, inBranch({ month })],
  'GET /leave/away': [MANAGED, inBranch({ date: '2027-02-10' })],

  'GET /approvals': [MANAGED, inBranch()],
  'GET /leave': [
    OWN_OR_MANAGED,
    their => ({ employeeId: their.employee, branchId: their.branch }),
    { branchId: { ...MANAGED, teacher: '403 403 403 403 404' } },
  ],
  'GET /leave/preview': [
    OWN_OR_MANAGED,
    their => ({ ...account(their), ...DATES }),
    { typeId: ALL_STAFF },
  ],
  'POST /leave': [
    OWN_OR_DECIDED,
    their => ({ ...account(their), ...DATES, id: their.leave, reason }),
    { id: OWN_OR_MANAGED, typeId: ALL_STAFF },
  ],
  'GET /leave/:id': [OWN_OR_MANAGED, idOf('leave')],
  'GET /leave/:id/evidence': [OWN_OR_MANAGED, idOf('leave')],
  'POST /leave/:id/approve': [DECIDED, idOf('leave')],
  'POST /leave/:id/reject': [DECIDED, idOf('leave', { comment: 'Exam week' })],
  'POST /leave/:id/cancel': [OWN_WORK, idOf('leave')],
  'POST /leave/:id/withdraw': [OWN_OR_DECIDED, idOf('approvedLeave', { reason })],
};
