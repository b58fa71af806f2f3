import * as z from 'zod';
import {
  byId,
  date,
  id,
  month,
  nothing,
  numberBetween,
  pageOf,
  paging,
  point,
  share,
} from './fields';
import { route } from './route';

export const attendanceStatus = z.enum([
  'present',
  'late',
  'absent',
  'on_leave',
  'holiday',
  'outside',
]);
export type AttendanceStatus = z.infer<typeof attendanceStatus>;

export const attendanceRecord = z.object({
  id: z.string(),
  employeeId: z.string(),
  date: z.string(),
  checkIn: z.string().nullable(),
  checkOut: z.string().nullable(),
  /** The same two instants on the institution's clock. */
  checkInTime: z.string().nullable(),
  checkOutTime: z.string().nullable(),
  /** Times that a correction put beside the original ones. */
  correctedInTime: z.string().nullable(),
  correctedOutTime: z.string().nullable(),
  /** Time on campus, by the corrected times where there are any. */
  minutes: z.number().nullable(),
  inLat: z.number().nullable(),
  inLng: z.number().nullable(),
  distanceM: z.number().nullable(),
  status: attendanceStatus,
  corrected: z.boolean(),
  /** An absence that costs nothing until an admin confirms it. */
  held: z.boolean(),
});
export type AttendanceRecord = z.infer<typeof attendanceRecord>;

export const reading = z.object({
  ...point,
  accuracyM: numberBetween(0, 40_000_000),
  mocked: z.boolean().optional(),
});
export type Reading = z.infer<typeof reading>;

const attempt = reading.extend({
  id: id.optional(),
  deviceTime: z.iso.datetime({ offset: true, error: 'Give a time like 2027-02-01T09:00:00Z' }),
});
export type Attempt = z.infer<typeof attempt>;

/** A date as a calendar shows it: finer than a status, and known without a record too. */
export const dayState = z.enum([...attendanceStatus.options, 'held', 'excused', 'off']);
export type DayState = z.infer<typeof dayState>;

const attendanceDay = z.object({
  date: z.string(),
  /** Null for a working day with nothing to say yet, and outside the employment. */
  state: dayState.nullable(),
  record: attendanceRecord.nullable(),
  due: share,
  dayName: z.string().nullable(),
  leave: z.enum(['first', 'second', 'whole']).nullable(),
  workStart: z.string(),
  checkInRequired: z.boolean(),
  correctionPending: z.boolean(),
});
export type AttendanceDay = z.infer<typeof attendanceDay>;

const campus = z.object({ ...point, radiusM: z.number(), graceMin: z.number() });

const myDay = attendanceDay.extend({
  /** The institution's clock when this was read. */
  time: z.string(),
  campus,
  week: z.array(attendanceDay),
  nextHoliday: z.object({ name: z.string(), start: z.string(), end: z.string() }).nullable(),
  /** Absences and outside check-ins of recent days that no admin has ruled on, newest first. */
  unsettled: z.array(attendanceDay),
});
export type MyDay = z.infer<typeof myDay>;

/** In days, but for `minutes`. `present` includes the late; `absent` leaves out the held. */
export const monthTotals = z.object({
  present: z.number(),
  late: z.number(),
  outside: z.number(),
  absent: z.number(),
  held: z.number(),
  onLeave: z.number(),
  minutes: z.number(),
});
export type MonthTotals = z.infer<typeof monthTotals>;

const attendanceMonth = z.object({
  employeeName: z.string(),
  days: z.array(attendanceDay),
  totals: monthTotals,
});
export type AttendanceMonth = z.infer<typeof attendanceMonth>;

const dayEvent = z.object({
  kind: z.enum(['in', 'out', 'requested', 'approved', 'rejected', 'cancelled', 'marked']),
  date: z.string(),
  time: z.string(),
  title: z.string(),
  note: z.string().nullable(),
});
export type DayEvent = z.infer<typeof dayEvent>;

export const dayDetail = attendanceDay.extend({
  employeeId: z.string(),
  employeeName: z.string(),
  campus,
  /** What happened to the day, oldest first. */
  history: z.array(dayEvent),
  pending: z.object({ id: z.string(), mayDecide: z.boolean(), mayCancel: z.boolean() }).nullable(),
  mayRequest: z.boolean(),
  mayMark: z.boolean(),
});
export type DayDetail = z.infer<typeof dayDetail>;

const employeeId = id.optional();

export const attendanceRoutes = {
  myDay: route({
    method: 'GET',
    path: '/attendance/today',
    summary: 'The user’s own day and week so far',
    action: 'work.own',
    input: nothing,
    output: myDay,
  }),
  checkIn: route({
    method: 'POST',
    path: '/attendance/check-in',
    summary: 'Check in, timed by the server',
    action: 'work.own',
    input: attempt,
    output: attendanceRecord,
  }),
  checkOut: route({
    method: 'POST',
    path: '/attendance/check-out',
    summary: 'Check out, timed by the server',
    action: 'work.own',
    input: attempt,
    output: attendanceRecord,
  }),
  list: route({
    method: 'GET',
    path: '/attendance',
    summary: 'A month’s records of one employee, by default the user',
    action: 'attendance.read',
    input: z.object({ month, employeeId, ...paging }),
    output: pageOf(attendanceRecord),
  }),
  month: route({
    method: 'GET',
    path: '/attendance/month',
    summary: 'Every date of an employee’s month, with totals',
    action: 'attendance.read',
    input: z.object({ month, employeeId }),
    output: attendanceMonth,
  }),
  day: route({
    method: 'GET',
    path: '/attendance/day',
    summary: 'One day of an employee, with what changed it',
    action: 'attendance.read',
    input: z.object({ date, employeeId }),
    output: dayDetail,
  }),
  dayOf: route({
    method: 'GET',
    path: '/attendance/day-of/:id',
    summary: 'Whose day a record or a correction is about, and its date',
    action: 'attendance.read',
    input: byId,
    output: z.object({ employeeId: z.string(), date: z.string() }),
  }),
};
