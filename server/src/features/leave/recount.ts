import { differences, isEmpty, isSame } from '@school-hr/core/rules/changes';
import { earlier, later } from '@school-hr/core/rules/dates';
import { groupBy } from '@school-hr/core/rules/grouping';
import { charge, unpaidDays, type Charge } from '@school-hr/core/rules/leave/charging';
import { totalDays } from '@school-hr/core/rules/leave/ledger';
import { rowsOf, sql } from '../../db/sql';
import type { Work } from '../../work/work';
import type { Employee } from '../people';
import { insertEntries, openBooks, type Entry } from './books';
import { leaveDaysChanged } from './events';
import { loadLeaveTypes, type StoredType } from './policy';
import { CHARGED_TO_REQUEST, type Booking } from './requests';

/** Each approved request's rows of `leave_days`, in order. */
export type Holdings = ReadonlyMap<string, Charge[]>;

type DayRow = Charge & { employeeId: string };

export async function holdingsOf(work: Work, requests: readonly Booking[]): Promise<Holdings> {
  const rows = await work.db.all<{ id: string; charges: Charge[] }>(sql`
    select r.id, json_agg(json_build_object('date', d.date, 'half', d.half, 'paid', d.paid)
      order by d.date, d.half) as charges
    from leave_requests r join leave_days d on ${CHARGED_TO_REQUEST}
    where r.id = any(${requests.map(({ id }) => id)}) group by r.id`);
  return new Map(rows.map(({ id, charges }) => [id, charges]));
}

async function replaceDays(work: Work, stale: DayRow[], fresh: DayRow[]): Promise<void> {
  const columns = { employeeId: 'uuid', date: 'date', half: 'text', paid: 'boolean' };
  if (stale.length > 0) {
    await work.db.run(sql`
      delete from leave_days d using ${rowsOf(stale, columns)}
      where (d.employee_id, d.date, d.half) = (given."employeeId", given.date, given.half)`);
  }
  if (fresh.length > 0) {
    await work.db.run(sql`
      insert into leave_days (institution_id, employee_id, date, half, paid)
      select ${work.institution.id}, given.* from ${rowsOf(fresh, columns)}`);
  }
  const touched = [...stale, ...fresh];
  if (touched.length > 0) {
    const dates = touched.map(({ date }) => date);
    await leaveDaysChanged.emit(work, {
      employeeIds: [...new Set(touched.map(({ employeeId }) => employeeId))],
      start: dates.reduce(earlier),
      end: dates.reduce(later),
    });
  }
}

/**
 * The only writer of charges: brings the days, ledger entries and counts of these requests into
 * line with their dates and states, and answers with those whose counts changed. `held` is what
 * they were charged until now, and `note` explains the change in the ledger.
 */
export async function recount(
  work: Work,
  employees: readonly Employee[],
  requests: readonly Booking[],
  { held, note }: { held?: Holdings; note?: string } = {},
): Promise<(Booking & { userId: string })[]> {
  const types = await loadLeaveTypes(work);
  const books = await openBooks(work, employees);
  const byAccount = groupBy(requests, ({ employeeId, typeId }) => employeeId + typeId);
  const stale: DayRow[] = [];
  const fresh: DayRow[] = [];
  const entries: Entry[] = [];
  const recounted: (Booking & { userId: string })[] = [];

  function settle(employee: Employee, type: StoredType, request: Booking): void {
    const { id: requestId, employeeId, typeId, state } = request;
    const before = held?.get(requestId) ?? [];
    const dates = state === 'cancelled' ? [] : books.datesOf(employee, type, request);
    const outcome = charge(books.accountOf(employee, type), dates, before);

    if (state !== 'pending' && !isSame(before, outcome.charges)) {
      const added = outcome.entries.map(line => ({ ...line, employeeId, typeId, requestId, note }));
      books.pencilIn(added);
      entries.push(...added);
      stale.push(...before.map(half => ({ ...half, employeeId })));
      fresh.push(...outcome.charges.map(half => ({ ...half, employeeId })));
    }
    const counts = { days: totalDays(dates), unpaidDays: unpaidDays(outcome.charges) };
    // Withdrawn leave keeps its counts, as a record of what it was.
    if (state !== 'cancelled' && !isEmpty(differences(request, counts))) {
      recounted.push({ ...request, ...counts, userId: employee.userId });
    }
  }

  for (const employee of employees) {
    for (const type of types) {
      byAccount.get(employee.id + type.id)?.forEach(request => settle(employee, type, request));
    }
  }

  if (recounted.length > 0) {
    await work.db.run(sql`
      update leave_requests r set days = given.days, unpaid_days = given."unpaidDays"
      from ${rowsOf(recounted, { id: 'uuid', days: 'numeric', unpaidDays: 'numeric' })}
      where r.id = given.id`);
  }
  await insertEntries(work, entries);
  await replaceDays(work, stale, fresh);
  return recounted;
}
