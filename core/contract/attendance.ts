import * as z from 'zod';
import { id, nothing, numberBetween, pageOf, paging, point, prose, share } from './fields';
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
  inLat: z.number().nullable(),
  inLng: z.number().nullable(),
  distanceM: z.number().nullable(),
  status: attendanceStatus,
  corrected: z.boolean(),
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

const myDay = z.object({
  date: z.string(),
  record: attendanceRecord.nullable(),
  correctionPending: z.boolean(),
  due: share,
  dayName: z.string().nullable(),
  onLeave: z.boolean(),
  workStart: z.string(),
  checkInRequired: z.boolean(),
  campus: z.object({ ...point, radiusM: z.number(), graceMin: z.number() }),
});
export type MyDay = z.infer<typeof myDay>;

/** Where someone stands today, counted live. `exempt` people are not asked to check in. */
export const STANDINGS = [
  'present',
  'late',
  'outside',
  'on_leave',
  'absent',
  'off',
  'exempt',
] as const;
export type Standing = (typeof STANDINGS)[number];

const boardRow = z.object({
  id: z.string(),
  name: z.string(),
  code: z.string(),
  designation: z.string(),
  standing: z.enum(STANDINGS),
  checkInTime: z.string().nullable(),
  distanceM: z.number().nullable(),
});
export type BoardRow = z.infer<typeof boardRow>;

export const attendanceRoutes = {
  myDay: route({
    method: 'GET',
    path: '/attendance/today',
    summary: 'The user’s own day so far',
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
  board: route({
    method: 'GET',
    path: '/attendance/board',
    summary: 'Where each employee stands today; `present` includes the late',
    action: 'attendance.manage',
    input: z.object({
      q: prose(120).optional(),
      branchId: id.optional(),
      standing: z.enum(STANDINGS).optional(),
      ...paging,
    }),
    output: pageOf(boardRow),
  }),
};
