import { readingAt } from '../../school';
import {
  ALL_STAFF,
  always,
  DECIDED,
  idOf,
  inBranch,
  MANAGED,
  ofEmployee,
  OWN_OR_MANAGED,
  OWN_WORK,
  staff,
  type RouteTable,
} from '../answers';
import { MONTH as month, TODAY, YESTERDAY } from '../records';

const MARK = { start: YESTERDAY, end: YESTERDAY, as: 'present', reason: 'On a trip' };
const CORRECTION = { date: TODAY, reason: 'At the gate', reading: readingAt(50) };

export const attendance: RouteTable = {
  'GET /attendance/today': [ALL_STAFF],
  'POST /attendance/check-in': [
    ALL_STAFF,
    idOf('heldAbsence', readingAt(50)),
    { id: staff(always(409)) },
  ],
  'POST /attendance/check-out': [
    ALL_STAFF,
    async (their, my) => {
      await my.client.try.post('/attendance/check-in', readingAt(50));
      return readingAt(50, { id: their.heldAbsence });
    },
    // It only labels the attempt, and nothing is looked up by it.
    { id: staff(always(200)) },
  ],
  'GET /attendance': [OWN_OR_MANAGED, ofEmployee({ month })],
  'GET /attendance/month': [OWN_OR_MANAGED, ofEmployee({ month })],
  'GET /attendance/day': [OWN_OR_MANAGED, ofEmployee({ date: YESTERDAY })],
  'GET /attendance/day-of/:id': [OWN_OR_MANAGED, idOf('heldAbsence')],

  'GET /attendance/board': [MANAGED, inBranch()],
  'GET /attendance/standings': [MANAGED, inBranch()],
  'GET /attendance/trend': [MANAGED, inBranch()],
  'GET /attendance/register': [MANAGED, inBranch({ month })],
  'GET /attendance/register.csv': [MANAGED, inBranch({ month })],
  'POST /attendance/marks': [DECIDED, their => ({ ...MARK, employeeIds: [their.employee] })],
  'GET /attendance/held': [MANAGED, inBranch()],
  'POST /attendance/held/decide': [MANAGED, inBranch({ dates: [YESTERDAY], decision: 'excuse' })],

  'GET /corrections': [OWN_OR_MANAGED, ofEmployee()],
  'POST /corrections': [ALL_STAFF, idOf('correction', CORRECTION), { id: OWN_WORK }],
  'GET /corrections/:id': [OWN_OR_MANAGED, idOf('correction')],
  'POST /corrections/:id/approve': [DECIDED, idOf('correction')],
  'POST /corrections/:id/reject': [DECIDED, idOf('correction', { comment: 'Not seen' })],
  'POST /corrections/:id/cancel': [OWN_WORK, idOf('correction')],
};
