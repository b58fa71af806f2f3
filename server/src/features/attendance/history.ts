import type { DayEvent } from '@school-hr/core/contract/attendance';
import type { Correction } from '@school-hr/core/contract/corrections';
import type { Ruling } from '@school-hr/core/rules/dayStatus';
import { formatDistance } from '@school-hr/core/rules/format';
import { wallClock } from '@school-hr/core/rules/zone';
import { sql } from '../../db/sql';
import type { Work } from '../../work/work';
import type { Day } from './days';

interface Happening extends Pick<DayEvent, 'kind' | 'title' | 'note'> {
  at: string;
}

interface CorrectionRow extends Pick<Correction, 'reason' | 'state' | 'comment' | 'createdAt'> {
  decidedAt: string;
  by: string | null;
}

interface MarkRow {
  ruling: Ruling | null;
  reason: string;
  markedAt: string;
  by: string | null;
}

const fromCentre = (metres: number | null): string =>
  `${formatDistance(metres ?? 0)} from the campus centre`;

const signed = (deed: string, by: string | null): string => `${deed} by ${by ?? 'an admin'}`;

function comingsAndGoings({ record }: Day): Happening[] {
  const happenings: Happening[] = [];
  if (record?.checkIn) {
    const title =
      record.judgedStatus === 'outside' ? 'Checked in outside the campus' : 'Checked in';
    happenings.push({ kind: 'in', at: record.checkIn, title, note: fromCentre(record.distanceM) });
  }
  if (record?.checkOut) {
    const note = fromCentre(record.outDistanceM);
    happenings.push({ kind: 'out', at: record.checkOut, title: 'Checked out', note });
  }
  return happenings;
}

function stepsOf({ reason, state, comment, createdAt, decidedAt, by }: CorrectionRow): Happening[] {
  const steps: Happening[] = [
    { kind: 'requested', at: createdAt, title: 'Correction requested', note: reason },
  ];
  if (state !== 'pending') {
    const title =
      state === 'cancelled' ? 'Correction withdrawn' : signed(`Correction ${state}`, by);
    steps.push({ kind: state, at: decidedAt, title, note: comment });
  }
  return steps;
}

function describeMark({ ruling, reason, markedAt, by }: MarkRow): Happening {
  const deed = ruling === 'upheld' ? 'Absence confirmed' : `Marked ${ruling}`;
  const title = signed(ruling ? deed : 'Corrections undone', by);
  return { kind: 'marked', at: markedAt, title, note: reason || null };
}

export async function readHistory({ db, institution }: Work, day: Day): Promise<DayEvent[]> {
  const ofThisDay = sql`employee_id = ${day.employeeId} and date = ${day.date}`;
  const corrections = await db.all<CorrectionRow>(sql`
    select reason, state, comment, created_at, decided_at,
      (select name from users where id = reviewer_id) as by
    from corrections where ${ofThisDay} order by created_at, decided_at`);
  const marks = await db.all<MarkRow>(sql`
    select ruling, reason, marked_at, (select name from users where id = marked_by) as by
    from attendance_marks where ${ofThisDay} order by seq`);
  return [...comingsAndGoings(day), ...corrections.flatMap(stepsOf), ...marks.map(describeMark)]
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .map(happening => ({ ...happening, ...wallClock(happening.at, institution.timezone) }));
}
