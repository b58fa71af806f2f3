import type { Role } from '@school-hr/core/contract/actions';
import type { ClockTime, IsoDate } from '@school-hr/core/rules/dates';
import type { Currency } from '@school-hr/core/rules/money';
import { wallClock } from '@school-hr/core/rules/zone';
import { sql, type Queryable } from '../db/sql';
import type { Runtime } from '../runtime';
import { writeAudit, type AuditEntry } from './audit';
import { writeNotifications, type Announcement } from './notifications';

export interface Institution {
  id: string;
  name: string;
  timezone: string;
  currency: Currency;
  calendarRevision: string;
}

/** An `Institution`, from `institutions i`. */
export const INSTITUTION = sql`json_build_object(
  'id', i.id, 'name', i.name, 'timezone', i.timezone, 'calendarRevision', i.calendar_revision,
  'currency', json_build_object('code', i.currency, 'digits', i.currency_digits))`;

export interface Actor {
  userId: string;
  signInId: string;
  role: Role;
  name: string;
  branchId: string | null;
  employeeId: string | null;
}

/** One request or job for one institution, at one instant. */
export interface Work {
  runtime: Runtime;
  db: Queryable;
  institution: Institution;
  /** Null in a job. */
  actor: Actor | null;
  now: Date;
  today: IsoDate;
  time: ClockTime;
  /** Written just before the transaction commits. */
  pending: { audit: AuditEntry[]; announcements: Announcement[]; bySoleAdmin: boolean };
}

export function beginWork(runtime: Runtime, institution: Institution): Work {
  const now = runtime.clock();
  const { date, time } = wallClock(now, institution.timezone);
  return {
    runtime,
    db: runtime.database,
    institution,
    actor: null,
    now,
    today: date,
    time,
    pending: { audit: [], announcements: [], bySoleAdmin: false },
  };
}

/** Commits a change, its audit rows and its notifications together. */
export function transact<W extends Work, T>(outer: W, change: (work: W) => Promise<T>): Promise<T> {
  return outer.runtime.database.transaction(async db => {
    const work: W = { ...outer, db, pending: { ...outer.pending, audit: [], announcements: [] } };
    const result = await change(work);
    await writeAudit(work);
    await writeNotifications(work);
    return result;
  });
}
