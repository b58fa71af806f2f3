import type { IsoDate } from '@school-hr/core/rules/dates';
import { sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { within, type Span } from './span';

export interface Absence {
  employeeId: string;
  date: IsoDate;
  /** The part of the date that was due and not covered by leave. */
  days: number;
}

export interface OpenAttendanceItem {
  kind: 'correction' | 'outside' | 'held';
  /** The correction or the record. */
  id: string;
  employeeId: string;
  date: IsoDate;
}

export function costingAbsences(work: Work, span: Span): Promise<Absence[]> {
  return work.db.all(sql`
    select employee_id, date, at_stake as days from attendance
    where ${within(work, span)} and status = 'absent' and not held`);
}

/** Days whose cost still waits for a decision, each listed once, in date order. */
export function openAttendanceItems(work: Work, span: Span): Promise<OpenAttendanceItem[]> {
  return work.db.all(sql`
    select distinct on (date, employee_id) * from (
      select 'correction' as kind, id, employee_id, date from corrections
      where ${within(work, span)} and state = 'pending'
      union all
      select 'held', id, employee_id, date from attendance where ${within(work, span)} and held
      union all
      select 'outside', id, employee_id, date from attendance
      where ${within(work, span)} and status = 'outside' and at_stake > 0
    ) as items
    order by date, employee_id, kind`);
}

/** A subquery with `id, institution_id, employee_id, date, reason, created_at`. */
export const PENDING_CORRECTIONS = sql`(
  select id, institution_id, employee_id, date, reason, created_at
  from corrections where state = 'pending')`;
