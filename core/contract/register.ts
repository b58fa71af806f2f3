import * as z from 'zod';
import { daysBetween } from '../rules/dates';
import { dayState, monthTotals } from './attendance';
import { correctedTimes, leavesAfterArriving } from './corrections';
import { date, download, id, month, pageOf, paging, prose, reason } from './fields';
import { route } from './route';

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

const staffRow = z.object({
  id: z.string(),
  name: z.string(),
  code: z.string(),
  designation: z.string(),
});

const boardRow = staffRow.extend({
  standing: z.enum(STANDINGS),
  /** False for someone who counts as absent only because they are not in yet. */
  hasRecord: z.boolean(),
  checkInTime: z.string().nullable(),
  checkOutTime: z.string().nullable(),
  distanceM: z.number().nullable(),
});
export type BoardRow = z.infer<typeof boardRow>;

const registerRow = staffRow.extend({
  /** One for each date of the month. */
  states: z.array(dayState.nullable()),
  totals: monthTotals,
  mayMark: z.boolean(),
});
export type RegisterRow = z.infer<typeof registerRow>;

const trendDay = z.object({
  date: z.string(),
  /** Includes the late. */
  present: z.number(),
  late: z.number(),
  outside: z.number(),
  absent: z.number(),
  onLeave: z.number(),
});
export type TrendDay = z.infer<typeof trendDay>;

const heldDate = z.object({
  id: z.string(),
  date: z.string(),
  branchId: z.string(),
  branchName: z.string(),
  cause: z.enum(['low_turnout', 'before_first_sign_in']),
  count: z.number(),
  /** The first few, by name. */
  names: z.array(z.string()),
});
export type HeldDate = z.infer<typeof heldDate>;

export const MOST_PEOPLE_MARKED = 500;
const MOST_DAYS_MARKED = 31;

const marking = z
  .object({
    employeeIds: z
      .array(id)
      .min(1, 'Choose someone')
      .max(MOST_PEOPLE_MARKED, `Choose at most ${MOST_PEOPLE_MARKED} people`),
    start: date,
    end: date,
    /** `original` takes back every earlier correction. */
    as: z.enum(['present', 'late', 'absent', 'excused', 'original'], 'Choose one'),
    ...correctedTimes,
    reason,
  })
  .check(leavesAfterArriving)
  .refine(({ start, end }) => end >= start, { path: ['end'], error: 'End on or after the start' })
  .refine(({ start, end }) => daysBetween(start, end) < MOST_DAYS_MARKED, {
    path: ['end'],
    error: `Correct at most ${MOST_DAYS_MARKED} days at once`,
  });
export type Marking = z.infer<typeof marking>;

export const MOST_DATES_DECIDED = 200;

const inBranch = z.object({ branchId: id.optional() });
const staffFilter = inBranch.extend({ q: prose(120).optional() });
const daysChanged = z.object({ changed: z.number() });

export const registerRoutes = {
  board: route({
    method: 'GET',
    path: '/attendance/board',
    summary: 'Where each employee stands today; `present` includes the late',
    action: 'attendance.manage',
    input: staffFilter.extend({ standing: z.enum(STANDINGS).optional(), ...paging }),
    output: pageOf(boardRow),
  }),
  standings: route({
    method: 'GET',
    path: '/attendance/standings',
    summary: 'How many stand where today, each person counted once',
    action: 'attendance.manage',
    input: inBranch,
    output: z.record(z.enum(STANDINGS), z.number()),
  }),
  trend: route({
    method: 'GET',
    path: '/attendance/trend',
    summary: 'Counts for the working days among the last 30 closed days',
    action: 'attendance.manage',
    input: inBranch,
    output: z.object({ days: z.array(trendDay) }),
  }),
  list: route({
    method: 'GET',
    path: '/attendance/register',
    summary: 'A month, staff by day, with totals',
    action: 'attendance.manage',
    input: staffFilter.extend({ month, ...paging }),
    output: pageOf(registerRow),
  }),
  csv: route({
    method: 'GET',
    path: '/attendance/register.csv',
    summary: 'The month’s register as a file',
    action: 'attendance.manage',
    input: staffFilter.extend({ month }),
    output: download,
  }),
  mark: route({
    method: 'POST',
    path: '/attendance/marks',
    summary: 'Correct days directly, for one person or many',
    action: 'attendance.manage',
    input: marking,
    output: daysChanged,
  }),
  heldDates: route({
    method: 'GET',
    path: '/attendance/held',
    summary: 'Dates with absences that wait for this user to excuse or confirm them',
    action: 'attendance.manage',
    input: inBranch.extend(paging),
    output: pageOf(heldDate),
  }),
  decideHeld: route({
    method: 'POST',
    path: '/attendance/held/decide',
    summary: 'Excuse or confirm the held absences of some dates',
    action: 'attendance.manage',
    input: inBranch.extend({
      dates: z.array(date).min(1).max(MOST_DATES_DECIDED),
      decision: z.enum(['excuse', 'confirm']),
      reason: prose(1000).default(''),
    }),
    output: daysChanged,
  }),
};
