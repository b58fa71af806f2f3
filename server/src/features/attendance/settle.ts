import { randomUUID } from 'node:crypto';
import { differences, isEmpty } from '@school-hr/core/rules/changes';
import { earlier, later, type ClockTime, type IsoDate } from '@school-hr/core/rules/dates';
import { judgeDay, type Verdict } from '@school-hr/core/rules/dayStatus';
import { formatDay } from '@school-hr/core/rules/format';
import { instantOf } from '@school-hr/core/rules/zone';
import { lock, rowsOf, sql } from '../../db/sql';
import { notify } from '../../work/notifications';
import type { Work } from '../../work/work';
import { lastClosed, loadDay, type Day } from './days';
import { attendanceChanged } from './events';
import type { RecordRow } from './records';

/** The columns of a record that follow from the facts of its day. */
type Settlement = Verdict &
  Pick<RecordRow, 'branchId' | 'leaveDays' | 'ruling' | 'ruledIn' | 'ruledOut'>;

export interface Change {
  recordId: string;
  day: Day;
  settlement: Settlement;
}

/**
 * Call before loading days that are to be settled. Whoever changes a fact settles its days under
 * this lock, so the last to hold it has seen every change, the calendar's included.
 */
export async function lockAttendance(work: Work): Promise<void> {
  const { db, institution } = work;
  await lock(db, `attendance:${institution.id}`);
  Object.assign(
    institution,
    await db.one(sql`select calendar_revision from institutions where id = ${institution.id}`),
  );
}

function settlementOf({ institution }: Work, day: Day): Settlement {
  const { date, branchId, leaveDays, ruling } = day;
  const instant = (time: ClockTime | null): string | null =>
    time && instantOf({ date, time }, institution.timezone).toISOString();
  return {
    ...judgeDay(day),
    branchId,
    leaveDays,
    ruling,
    ruledIn: instant(day.ruledInTime),
    ruledOut: instant(day.ruledOutTime),
  };
}

async function writeChanges(work: Work, days: readonly Day[]): Promise<Change[]> {
  const changes = days.flatMap(day => {
    const settlement = settlementOf(work, day);
    const isCurrent = day.record
      ? isEmpty(differences(settlement, day.record))
      : settlement.status === null;
    return isCurrent ? [] : { recordId: day.record?.id ?? randomUUID(), day, settlement };
  });
  if (changes.length === 0) {
    return [];
  }
  const rows = changes.map(({ recordId: id, day: { employeeId, date, record }, settlement }) => ({
    ...settlement,
    id,
    employeeId,
    date,
    hadCheckIn: record && record.checkIn !== null,
  }));
  const columns = sql`branch_id, status, held, leave_days, at_stake, ruling, ruled_in, ruled_out`;
  const values = sql`g."branchId", g.status, g.held, g."leaveDays", g."atStake", g.ruling, g."ruledIn", g."ruledOut"`;
  const asItWasRead = sql`a.id = g.id and (a.check_in is not null) = g."hadCheckIn"`;
  const written = await work.db.all<{ id: string }>(sql`
    with g as (
      select * from ${rowsOf(rows, { id: 'uuid', employeeId: 'uuid', date: 'date', hadCheckIn: 'boolean', branchId: 'uuid', status: 'text', held: 'boolean', leaveDays: 'real', atStake: 'real', ruling: 'text', ruledIn: 'timestamptz', ruledOut: 'timestamptz' })}
    ), inserted as (
      insert into attendance (id, institution_id, employee_id, date, ${columns})
      select g.id, ${work.institution.id}, g."employeeId", g.date, ${values} from g where g."hadCheckIn" is null
      on conflict do nothing returning id
    ), updated as (
      update attendance a set (${columns}) = (${values})
      from g where ${asItWasRead} and g.status is not null returning a.id
    ), deleted as (
      delete from attendance a using g where ${asItWasRead} and g.status is null returning a.id
    )
    table inserted union all table updated union all table deleted`);

  // Check-ins take no lock, so one may have overtaken the read. Such a day is judged again.
  const writtenIds = new Set(written.map(row => row.id));
  const done = changes.filter(change => writtenIds.has(change.recordId));
  for (const { day } of changes.filter(change => !writtenIds.has(change.recordId))) {
    const { record, arrival } = await loadDay(work, day.employeeId, day.date);
    done.push(...(await writeChanges(work, [{ ...day, record, arrival }])));
  }
  return done;
}

/** Counts each branch's records again, on those of the dates that are closed. */
export async function recount(work: Work, dates: readonly IsoDate[]): Promise<void> {
  const past = dates.filter(date => date < work.today);
  if (past.length === 0) {
    return;
  }
  await work.db.run(sql`
    insert into closed_days (institution_id, date, branch_id, counts)
    select b.institution_id, day, b.id,
      coalesce(jsonb_object_agg(status, count) filter (where count > 0), '{}')
    from unnest(${past}::date[]) as day cross join branches b
      left join (
        select date, branch_id, status, count(*) from attendance
        where institution_id = ${work.institution.id} and date = any(${past}) group by 1, 2, 3
      ) a on a.date = day and a.branch_id = b.id
    where b.institution_id = ${work.institution.id} and day <= ${lastClosed(work)}
    group by day, b.id
    on conflict (institution_id, date, branch_id) do update set counts = excluded.counts`);
}

const costs = (outcome: Pick<Verdict, 'status' | 'held'> | null): boolean =>
  outcome?.status === 'absent' && !outcome.held;

/** Brings these days' records in line with their facts, and answers with what that changed. */
export async function settle(work: Work, days: readonly Day[]): Promise<Change[]> {
  const changes = await writeChanges(work, days);
  if (changes.length === 0) {
    return [];
  }
  for (const { recordId, day, settlement } of changes) {
    // An admin's mark and a rejected correction each send word of their own.
    if (costs(settlement) && !costs(day.record) && day.ruling !== 'absent' && !day.arrival) {
      notify(work, {
        userIds: [day.userId],
        kind: 'marked_absent',
        refId: recordId,
        text: `You were marked absent on ${formatDay(day.date)}. If you worked, request a correction.`,
      });
    }
  }
  const dates = [...new Set(changes.map(({ day }) => day.date))];
  await recount(work, dates);
  await attendanceChanged.emit(work, {
    employeeIds: [...new Set(changes.map(({ day }) => day.employeeId))],
    start: dates.reduce(earlier),
    end: dates.reduce(later),
  });
  return changes;
}
