import { addDays, datesBetween, earlier, type IsoDate } from '@school-hr/core/rules/dates';
import { isTurnoutTooLow } from '@school-hr/core/rules/dayStatus';
import { groupBy } from '@school-hr/core/rules/grouping';
import { rowsOf, sql } from '../../db/sql';
import { audit } from '../../work/audit';
import type { Work } from '../../work/work';
import { lastClosed, loadDays, type Day } from './days';
import { lockAttendance, recount, settle } from './settle';
import { daysThatMatter, within } from './span';

const POSITIONS_KEPT_DAYS = 90;
const MOST_DAYS_IN_MEMORY = 10_000;

async function holdThinDates({ db, institution }: Work, days: readonly Day[]): Promise<void> {
  const thin = [...groupBy(days, day => day.date + day.branchId).values()].filter(isTurnoutTooLow);
  if (thin.length === 0) {
    return;
  }
  thin.flat().forEach(day => (day.isInDoubt = true));
  const held = thin.map(([day]) => ({ date: day?.date, branchId: day?.branchId }));
  await db.run(sql`
    update closed_days c set held = true from ${rowsOf(held, { date: 'date', branchId: 'uuid' })}
    where c.institution_id = ${institution.id} and c.date = given.date and c.branch_id = given."branchId"`);
}

/** Settles everyone's days in a range of closed dates, a batch of dates at a time. */
export async function settleClosedDates(work: Work, start: IsoDate, end: IsoDate): Promise<void> {
  const { count } = await work.db.one<{ count: number }>(
    sql`select count(*) from employees where institution_id = ${work.institution.id}`,
  );
  const batch = Math.ceil(MOST_DAYS_IN_MEMORY / (count + 1));
  for (let from = start; from <= end; from = addDays(from, batch)) {
    const span = { start: from, end: earlier(end, addDays(from, batch - 1)) };
    const days = await loadDays(work, daysThatMatter(work, span));
    await holdThinDates(work, days);
    await settle(work, days);
  }
}

export async function recordAsClosed(
  { db, institution }: Work,
  dates: readonly IsoDate[],
): Promise<void> {
  await db.run(sql`
    insert into closed_days (institution_id, date, branch_id)
    select institution_id, unnest(${dates}::date[]), id from branches where institution_id = ${institution.id}`);
}

/** The nightly close of every date that has ended since it last ran. */
export async function closeEndedDates(work: Work): Promise<void> {
  const { db, institution } = work;
  await lockAttendance(work);
  const end = addDays(work.today, -1);
  const { start } = await db.one<{ start: IsoDate | null }>(sql`
    select coalesce(${lastClosed(work)} + 1,
      (select min(entered_on) from employees where institution_id = ${institution.id})) as start`);
  if (start === null || start > end) {
    return;
  }
  const dates = datesBetween(start, end);
  await recordAsClosed(work, dates);
  await settleClosedDates(work, start, end);
  await recount(work, dates);

  const expired = {
    start: addDays(start, -POSITIONS_KEPT_DAYS),
    end: addDays(end, -POSITIONS_KEPT_DAYS),
  };
  await db.run(sql`
    update attendance set in_lat = null, in_lng = null where ${within(work, expired)} and in_lat is not null`);
  audit(work, { action: 'attendance.closed', recordId: institution.id, after: { start, end } });
}
