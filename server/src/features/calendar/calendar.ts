import { randomUUID } from 'node:crypto';
import type { BranchTerms, Calendar, CalendarEntry } from '@school-hr/core/rules/calendar';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { groupBy } from '@school-hr/core/rules/grouping';
import { sql } from '../../db/sql';
import { DomainEvent } from '../../work/events';
import { shareInstitution } from '../../work/locks';
import type { Work } from '../../work/work';

export interface CalendarChange {
  /** Null for every branch. */
  branchId: string | null;
  start: IsoDate;
  end: IsoDate;
}

/** Dates in this range may now be worth more or less of a working day. */
export const calendarChanged = new DomainEvent<CalendarChange>();

const cache = new Map<string, { revision: string; calendar: Calendar }>();

/** The institution's whole working calendar. It costs no query until it changes. */
export async function loadCalendar({ db, institution }: Work): Promise<Calendar> {
  const cached = cache.get(institution.id);
  if (cached?.revision === institution.calendarRevision) {
    return cached.calendar;
  }
  const terms = await db.all<BranchTerms & { branchId: string }>(sql`
    select branch_id, starts_on, lat, lng, radius_m, work_start, work_end, grace_min, week, weekday_offs
    from branch_terms where institution_id = ${institution.id} order by starts_on`);
  const entries = await db.all<CalendarEntry>(sql`
    select name, kind, starts_on as start, ends_on as end, branch_id
    from holidays where institution_id = ${institution.id} order by starts_on`);
  const calendar = { termsByBranch: groupBy(terms, row => row.branchId), entries };
  cache.set(institution.id, { revision: institution.calendarRevision, calendar });
  return calendar;
}

/**
 * The calendar, kept from changing until the transaction ends, for writes that a change would
 * have to put right. Call it before taking any other lock, as `changeCalendar` does.
 */
export async function holdCalendar(work: Work): Promise<Calendar> {
  await shareInstitution(work);
  return loadCalendar(work);
}

/**
 * Every write to branch terms or holidays goes through here: one writer at a time, with each
 * process's cache dropped on commit. `write` answers with the dates that it affected, if any.
 */
export async function changeCalendar(
  work: Work,
  write: () => Promise<CalendarChange | null>,
): Promise<void> {
  const startRevision = async (): Promise<void> => {
    work.institution.calendarRevision = randomUUID();
    await work.db.run(sql`
      update institutions set calendar_revision = ${work.institution.calendarRevision}
      where id = ${work.institution.id}`);
  };
  // Once to take the lock and read afresh under it, and again so that the write is read too.
  await startRevision();
  const change = await write();
  await startRevision();
  if (change) {
    await calendarChanged.emit(work, change);
  }
}
