import type { AttendanceRecord, AttendanceStatus } from '@school-hr/core/contract/attendance';
import type { Ruling } from '@school-hr/core/rules/dayStatus';
import { sql } from '../../db/sql';
import { showTime } from '../../work/localise';
import type { Work } from '../../work/work';

export interface RecordRow extends Omit<AttendanceRecord, `${string}Time` | 'corrected'> {
  branchId: string;
  leaveDays: number;
  atStake: number;
  ruling: Ruling | null;
  ruledIn: string | null;
  ruledOut: string | null;
  /** What the person was told when they checked in. */
  judgedStatus: AttendanceStatus | null;
  inAttemptId: string | null;
  outAttemptId: string | null;
  outDistanceM: number | null;
}

// Between the minutes that the screen shows, so that the sum can be checked by hand.
const MINUTES = sql`case when a.status in ('present', 'late', 'on_leave') then nullif(greatest(0,
  floor(date_part('epoch', coalesce(a.ruled_out, a.check_out)) / 60)
  - floor(date_part('epoch', coalesce(a.ruled_in, a.check_in)) / 60)), 0) end`;

/** A `RecordRow`, from `attendance a`. */
export const RECORD_COLUMNS = sql`
  a.id, a.employee_id, a.date, a.branch_id, a.status, a.held, a.leave_days, a.at_stake,
  a.ruling, a.ruled_in, a.ruled_out, a.judged_status, a.check_in, a.in_attempt_id, a.in_lat, a.in_lng,
  a.distance_m, a.check_out, a.out_attempt_id, a.out_distance_m, ${MINUTES} as minutes`;

/** `MonthTotals`, as an aggregate over `attendance a`. */
export const TOTALS = sql`json_build_object(
  'present', coalesce(sum(1 - a.leave_days) filter (where a.status in ('present', 'late')), 0),
  'late', count(*) filter (where a.status = 'late'),
  'outside', count(*) filter (where a.status = 'outside'),
  'absent', coalesce(sum(a.at_stake) filter (where a.status = 'absent' and not a.held), 0),
  'held', coalesce(sum(a.at_stake) filter (where a.held), 0),
  'onLeave', coalesce(sum(a.leave_days), 0),
  'minutes', coalesce(sum(${MINUTES}), 0))`;

export function presentRecord(work: Work, row: RecordRow): AttendanceRecord {
  return {
    ...row,
    corrected: row.ruling !== null && row.ruling !== 'upheld',
    checkInTime: showTime(work, row.checkIn),
    checkOutTime: showTime(work, row.checkOut),
    correctedInTime: showTime(work, row.ruledIn),
    correctedOutTime: showTime(work, row.ruledOut),
  };
}
