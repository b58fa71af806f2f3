import { addDays, earlier, FOREVER, later, type IsoDate } from '@school-hr/core/rules/dates';
import { sql } from '../../db/sql';
import type { Listener } from '../../work/events';
import type { Work } from '../../work/work';
import { calendarChanged } from '../calendar';
import { leaveDaysChanged } from '../leave';
import { employeeDeleting, employmentChanged } from '../people';
import { settleClosedDates } from './close';
import { loadDays } from './days';
import { lockAttendance, recount, settle } from './settle';
import { daysThatMatter, type Span } from './span';

async function settleSpan(work: Work, span: Span): Promise<void> {
  if (span.start <= span.end) {
    await settle(work, await loadDays(work, daysThatMatter(work, span)));
  }
}

async function settlePeople(work: Work, span: Span): Promise<void> {
  await lockAttendance(work);
  await settleSpan(work, span);
}

/** A closed date that becomes a working day is closed afresh, and so may be held. */
async function settleEveryone(work: Work, { start, end }: Span): Promise<void> {
  await lockAttendance(work);
  const closed = await work.db.first<{ first: IsoDate; last: IsoDate }>(sql`
    select min(date) as first, max(date) as last from closed_days
    where institution_id = ${work.institution.id} having min(date) is not null`);
  if (!closed) {
    return settleSpan(work, { start, end });
  }
  await settleSpan(work, { start, end: earlier(end, addDays(closed.first, -1)) });
  await settleClosedDates(work, later(start, closed.first), earlier(end, closed.last));
  await settleSpan(work, { start: later(start, addDays(closed.last, 1)), end });
}

async function uncount(work: Work, { employeeId }: { employeeId: string }): Promise<void> {
  await lockAttendance(work);
  const records = await work.db.all<{ date: IsoDate }>(
    sql`delete from attendance where employee_id = ${employeeId} returning date`,
  );
  await recount(
    work,
    records.map(({ date }) => date),
  );
}

export const listeners: Listener[] = [
  leaveDaysChanged.listener(settlePeople),
  calendarChanged.listener(settleEveryone),
  employmentChanged.listener((work, { employeeIds, from }) =>
    settlePeople(work, { employeeIds, start: from, end: FOREVER }),
  ),
  employeeDeleting.listener(uncount),
];
