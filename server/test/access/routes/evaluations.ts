import { CYCLE, scored } from '../../evaluations';
import {
  ALL_STAFF,
  BRANCH_STAFF,
  DECIDED,
  idOf,
  MANAGED,
  ofEmployee,
  OWN_OR_DECIDED,
  OWN_OR_MANAGED,
  OWN_WORK,
  type RouteTable,
} from '../answers';
import type { Records } from '../world';

const FORM = { scores: scored(3, 4), goals: ['Plan a trip'], submitted: true };
const reason = 'Look again';
const inCycle = (their: Records) => ({ id: their.cycle, branchId: their.branch });

const JUDGED = { ...DECIDED, teacher: '403 403 403 403 404' };
/** Until release nobody sees an evaluation of themselves. */
const UNRELEASED = { ...JUDGED, head: '403 200 200 403 404' };
// An Admin may reach both, but one branch's cycle has no place for another branch's employee.
const admin = '200 200 200 422 404';
const SCORED = { ...OWN_OR_DECIDED, admin };
const SCORED_IN = { ...BRANCH_STAFF, admin };

export const evaluations: RouteTable = {
  'GET /cycles': [ALL_STAFF],
  'POST /cycles': [MANAGED, their => ({ ...CYCLE, ...inCycle(their) })],
  'GET /cycles/:id': [BRANCH_STAFF, idOf('cycle')],
  'PATCH /cycles/:id': [MANAGED, their => ({ ...CYCLE, ...inCycle(their) })],
  'DELETE /cycles/:id': [MANAGED, idOf('emptyCycle')],
  'POST /cycles/:id/release': [MANAGED, inCycle],
  'POST /cycles/:id/reopen': [MANAGED, idOf('releasedCycle')],
  'GET /cycles/:id/overview': [MANAGED, inCycle],
  'GET /cycles/:id/people': [MANAGED, inCycle],
  'GET /cycles/:id/results.csv': [MANAGED, inCycle],
  'POST /cycles/:id/reminders': [MANAGED, inCycle],
  'POST /cycles/:id/evaluators': [
    MANAGED,
    their => ({
      ...inCycle(their),
      evaluatorEmployeeId: their.recruit,
      employeeIds: [their.employee],
    }),
    { employeeIds: DECIDED },
  ],

  'GET /evaluation-tasks': [ALL_STAFF],
  'GET /cycles/:id/progress': [BRANCH_STAFF, idOf('cycle')],
  'GET /cycles/:id/scoring': [BRANCH_STAFF, idOf('cycle')],
  'GET /cycles/:id/scoring/:employeeId': [
    SCORED,
    their => ({ id: their.cycle, employeeId: their.employee }),
    { id: SCORED_IN },
  ],
  'GET /evaluations': [
    OWN_OR_MANAGED,
    their => ({ cycleId: their.cycle, employeeId: their.employee }),
    { cycleId: BRANCH_STAFF },
  ],
  'POST /evaluations': [
    SCORED,
    their => ({ ...FORM, id: their.evaluation, cycleId: their.cycle, employeeId: their.employee }),
    { id: UNRELEASED, cycleId: SCORED_IN },
  ],
  'GET /evaluations/:id': [UNRELEASED, idOf('evaluation')],
  'PATCH /evaluations/:id': [JUDGED, idOf('result', { ...FORM, reason })],
  'DELETE /evaluations/:id': [JUDGED, idOf('evaluation')],
  'POST /evaluations/:id/return': [DECIDED, idOf('evaluation', { reason })],

  'GET /evaluation-results': [OWN_OR_MANAGED, ofEmployee()],
  'GET /evaluations/:id/result': [OWN_OR_MANAGED, idOf('result')],
  'GET /evaluations/:id/print': [OWN_OR_MANAGED, idOf('result')],
  'GET /evaluations/:id/pdf': [OWN_OR_MANAGED, idOf('result')],
  'POST /evaluations/:id/acknowledge': [OWN_WORK, idOf('result', { reply: 'Thank you' })],
};
