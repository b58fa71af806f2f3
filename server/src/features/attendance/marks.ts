import type { Marking } from '@school-hr/core/contract/register';
import { datesBetween, later } from '@school-hr/core/rules/dates';
import { judgeDay } from '@school-hr/core/rules/dayStatus';
import { formatRange } from '@school-hr/core/rules/format';
import { groupBy } from '@school-hr/core/rules/grouping';
import { assertMayDecide } from '../../access/admins';
import { scoped, type ScopedWork } from '../../access/scope';
import { rowsOf, sql } from '../../db/sql';
import { invalid } from '../../errors';
import { audit } from '../../work/audit';
import { notify } from '../../work/notifications';
import { findEmployees } from '../people';
import { everyPair, loadDays, type Day } from './days';
import { lockAttendance, settle, type Change } from './settle';

/** Settles days on which the user has ruled unasked, and keeps who did it and why. */
export async function ruleOn(
  work: ScopedWork,
  days: readonly Day[],
  reason: string,
): Promise<Change[]> {
  const changes = await settle(work, days);
  const marks = changes.map(({ day: { employeeId, date, ruling } }) => ({
    employeeId,
    date,
    ruling,
  }));
  await work.db.run(sql`
    insert into attendance_marks (institution_id, reason, marked_by, marked_at, employee_id, date, ruling)
    select ${work.institution.id}, ${reason}, ${work.actor.userId}, ${work.now}, given.*
    from ${rowsOf(marks, { employeeId: 'uuid', date: 'date', ruling: 'text' })}`);
  for (const { recordId, day, settlement } of changes) {
    audit(work, {
      action: day.ruling === 'upheld' ? 'absence.confirmed' : 'attendance.corrected',
      recordId,
      subjectId: day.userId,
      before: { status: day.record?.status },
      after: {
        date: day.date,
        status: day.ruling === 'excused' ? day.ruling : settlement.status,
        checkInTime: day.ruledInTime ?? undefined,
        checkOutTime: day.ruledOutTime ?? undefined,
        reason,
      },
    });
  }
  return changes;
}

function isMarkable(day: Day, { as, start, end }: Marking): boolean {
  if (as === 'original') {
    return day.ruling !== null;
  }
  // A range passes over days off. One date may be a Saturday's trip.
  const mayBeDayOff = start === end && (as === 'present' || as === 'late');
  return judgeDay(day).atStake > 0 || (mayBeDayOff && day.isEmployed && day.leaveDays === 0);
}

function marked(day: Day, { as, checkInTime, checkOutTime }: Marking): Day {
  const hasWorked = as === 'present' || as === 'late';
  return {
    ...day,
    ruling: as === 'original' ? null : as,
    ruledInTime: hasWorked ? (checkInTime ?? day.ruledInTime) : null,
    ruledOutTime: hasWorked ? (checkOutTime ?? day.ruledOutTime) : null,
  };
}

export async function markDays(work: ScopedWork, marking: Marking): Promise<{ changed: number }> {
  const { start, end, as, reason } = marking;
  const ids = [...new Set(marking.employeeIds)];
  const found = await findEmployees(work, sql`e.id = any(${ids})`);
  const employees = ids.map(id =>
    scoped(
      work,
      'employee',
      found.find(employee => employee.id === id),
    ),
  );
  await assertMayDecide(work, employees, 'attendance');
  if (end > work.today) {
    throw invalid('end', 'A day that has not come cannot be corrected.');
  }

  await lockAttendance(work);
  const days = await loadDays(work, everyPair(ids, datesBetween(start, end)));
  const markable = days.filter(day => isMarkable(day, marking));
  if (markable.length === 0) {
    throw as === 'original'
      ? invalid('as', 'There is no correction to undo.')
      : invalid('start', 'Nobody chosen was due at work then.');
  }
  const changes = await ruleOn(
    work,
    markable.map(day => marked(day, marking)),
    reason,
  );

  for (const [userId, [first, ...rest]] of groupBy(changes, ({ day }) => day.userId)) {
    if (first) {
      const last = rest.map(({ day }) => day.date).reduce(later, first.day.date);
      notify(work, {
        userIds: [userId],
        kind: 'attendance_changed',
        refId: first.recordId,
        text: `${work.actor.name} changed your attendance for ${formatRange(first.day.date, last)}.`,
      });
    }
  }
  return { changed: changes.length };
}
