import * as z from 'zod';
import { attendanceStatus, dayDetail, reading } from './attendance';
import { byId, clockTime, date, id, pageOf, paging, prose, reason } from './fields';
import { route } from './route';

const state = z.enum(['pending', 'approved', 'rejected', 'cancelled']);

export const correction = z.object({
  id: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  attendanceId: z.string().nullable(),
  date: z.string(),
  reason: z.string(),
  checkInTime: z.string().nullable(),
  checkOutTime: z.string().nullable(),
  /** A position on campus that came with the request, timed by the server. */
  reading: z.object({ time: z.string(), distanceM: z.number() }).nullable(),
  state,
  reviewerId: z.string().nullable(),
  reviewerName: z.string().nullable(),
  comment: z.string().nullable(),
  createdAt: z.string(),
  mayDecide: z.boolean(),
  mayCancel: z.boolean(),
});
export type Correction = z.infer<typeof correction>;

const correctionDetail = correction.extend({
  day: dayDetail,
  /** What approval would make of the day, unless the approver overrules it. */
  statusIfApproved: attendanceStatus,
});
export type CorrectionDetail = z.infer<typeof correctionDetail>;

export const correctedTimes = {
  checkInTime: clockTime.nullish(),
  checkOutTime: clockTime.nullish(),
};

export const leavesAfterArriving = z.refine<z.infer<z.ZodObject<typeof correctedTimes>>>(
  ({ checkInTime, checkOutTime }) => !checkInTime || !checkOutTime || checkOutTime > checkInTime,
  { path: ['checkOutTime'], error: 'Must be after the arrival' },
);

const overruling = z.enum(['present', 'late']);
export type Overruling = z.infer<typeof overruling>;

export const correctionRoutes = {
  request: route({
    method: 'POST',
    path: '/corrections',
    summary: 'Ask for one of the user’s own days to be corrected',
    action: 'work.own',
    input: z
      .object({ id: id.optional(), date, reason, ...correctedTimes, reading: reading.optional() })
      .check(leavesAfterArriving),
    output: correction,
  }),
  list: route({
    method: 'GET',
    path: '/corrections',
    summary: 'The corrections within the user’s reach, newest first',
    action: 'attendance.read',
    input: z.object({ employeeId: id.optional(), state: state.optional(), ...paging }),
    output: pageOf(correction),
  }),
  get: route({
    method: 'GET',
    path: '/corrections/:id',
    summary: 'A correction with the evidence of its day',
    action: 'attendance.read',
    input: byId,
    output: correctionDetail,
  }),
  approve: route({
    method: 'POST',
    path: '/corrections/:id/approve',
    summary: 'Approve: the day is judged on its times, unless `status` overrules them',
    action: 'attendance.manage',
    input: byId.extend({ comment: prose(1000).nullish(), status: overruling.optional() }),
    output: correction,
  }),
  reject: route({
    method: 'POST',
    path: '/corrections/:id/reject',
    summary: 'Reject: a check-in from outside the campus becomes an absence',
    action: 'attendance.manage',
    input: byId.extend({ comment: reason }),
    output: correction,
  }),
  cancel: route({
    method: 'POST',
    path: '/corrections/:id/cancel',
    summary: 'Withdraw one’s own pending correction',
    action: 'work.own',
    input: byId,
    output: correction,
  }),
};
