import type { AttendanceStatus, DayState } from '../contract/attendance';
import type { WorkDay } from './calendar';
import { punctuality, type Expectation } from './checkIn';
import type { ClockTime } from './dates';

/**
 * An admin's word on a day. `on_times` accepts that the person worked and leaves lateness to the
 * clock. `upheld` corrects nothing: it confirms a held absence or refuses an outside check-in.
 */
export type Ruling = 'on_times' | 'present' | 'late' | 'absent' | 'excused' | 'upheld';

/** Everything that bears on one employee's status on one date. */
export interface DayFacts extends Expectation {
  workDay: Pick<WorkDay, 'due' | 'kind'>;
  isEmployed: boolean;
  checkInRequired: boolean;
  /** Approved leave, in days. */
  leaveDays: number;
  /** The nightly close has passed the date, and the person was on the staff list by then. */
  isClosed: boolean;
  /** The date is held at their branch, or they had never signed in. */
  isInDoubt: boolean;
  arrival: { time: ClockTime; wasOutside: boolean } | null;
  ruling: Ruling | null;
  ruledInTime: ClockTime | null;
}

export interface Verdict {
  /** Null for a day that needs no record. */
  status: AttendanceStatus | null;
  held: boolean;
  /** What an absence would cost, in days. */
  atStake: number;
}

export const isNamedDayOff = ({ kind }: DayFacts['workDay']): boolean =>
  kind === 'holiday' || kind === 'vacation';

function statusOf(day: DayFacts, atStake: number): Verdict['status'] {
  const { arrival, ruling, leaveDays } = day;
  if (leaveDays > 0 && atStake === 0) {
    return 'on_leave';
  }
  if (ruling === 'present' || ruling === 'late') {
    return ruling;
  }
  if (ruling === 'on_times') {
    const time = day.ruledInTime ?? arrival?.time;
    return time ? punctuality(time, day) : 'present';
  }
  if (ruling === 'excused') {
    return 'holiday';
  }
  if (ruling === 'absent' || (ruling === 'upheld' && arrival?.wasOutside)) {
    return atStake > 0 ? 'absent' : 'holiday';
  }
  if (arrival) {
    return arrival.wasOutside ? 'outside' : punctuality(arrival.time, day);
  }
  if (day.isClosed && day.checkInRequired && atStake > 0) {
    return 'absent';
  }
  if (leaveDays > 0) {
    return 'on_leave';
  }
  return day.isClosed && day.isEmployed && isNamedDayOff(day.workDay) ? 'holiday' : null;
}

/** The one answer to "what became of this day?" for check-in, the close, leave and corrections. */
export function judgeDay(day: DayFacts): Verdict {
  const atStake = day.isEmployed ? Math.max(0, day.workDay.due - day.leaveDays) : 0;
  const status = statusOf(day, atStake);
  return { status, atStake, held: status === 'absent' && day.isInDoubt && day.ruling === null };
}

const FEWEST_MISSING_TO_HOLD = 5;

/** Whether one branch's date looks more like an outage or a closure than like absences. */
export function isTurnoutTooLow(days: readonly DayFacts[]): boolean {
  const expected = days.filter(day => day.isClosed && day.checkInRequired && judgeDay(day).atStake);
  const missing = expected.filter(day => !day.arrival && !day.ruling).length;
  return missing >= FEWEST_MISSING_TO_HOLD && missing * 2 > expected.length;
}

/** How a calendar shows a date, given what its record says, if it has one. */
export function stateOf(
  recorded: DayState | undefined,
  { workDay, isEmployed }: Pick<DayFacts, 'workDay' | 'isEmployed'>,
): DayState | null {
  if (recorded && recorded !== 'holiday') {
    return recorded;
  }
  if (!isEmployed) {
    return null;
  }
  if (workDay.due === 0) {
    return isNamedDayOff(workDay) ? 'holiday' : 'off';
  }
  return recorded ? 'excused' : null;
}
