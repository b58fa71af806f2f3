import type { AttendanceRecord } from '@school-hr/core/contract/attendance';
import type { ClockTime } from '@school-hr/core/rules/dates';

/** "7h 05m", "40 min" */
export function formatMinutes(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  return hours > 0 ? `${hours}h ${String(minutes % 60).padStart(2, '0')}m` : `${minutes} min`;
}

/** The times that count: a correction's where there is one. */
export function timesOf(
  record: AttendanceRecord | null,
): Record<'arrived' | 'left', ClockTime | null> {
  return {
    arrived: record?.correctedInTime ?? record?.checkInTime ?? null,
    left: record?.correctedOutTime ?? record?.checkOutTime ?? null,
  };
}
