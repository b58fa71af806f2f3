import type { AttendanceRecord } from '@school-hr/core/contract/attendance';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { sql } from '../../db/sql';
import { showTime } from '../../work/localise';
import type { Work } from '../../work/work';

export interface RecordRow extends Omit<AttendanceRecord, 'checkInTime' | 'checkOutTime'> {
  outAttemptId: string | null;
}

export const RECORD_COLUMNS = sql`
  id, employee_id, date, check_in, check_out, in_lat, in_lng, distance_m, status, corrected,
  out_attempt_id`;

export function presentRecord(work: Work, row: RecordRow): AttendanceRecord {
  return {
    ...row,
    checkInTime: showTime(work, row.checkIn),
    checkOutTime: showTime(work, row.checkOut),
  };
}

export function findRecord(
  work: Work,
  employeeId: string,
  date: IsoDate,
): Promise<RecordRow | undefined> {
  return work.db.first(sql`
    select ${RECORD_COLUMNS} from attendance where employee_id = ${employeeId} and date = ${date}`);
}
