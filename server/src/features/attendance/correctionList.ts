import type {
  Correction,
  CorrectionDetail,
  correctionRoutes,
  Overruling,
} from '@school-hr/core/contract/corrections';
import type { Page } from '@school-hr/core/contract/fields';
import type { InputOf } from '@school-hr/core/contract/route';
import { judgeDay } from '@school-hr/core/rules/dayStatus';
import { wallClock } from '@school-hr/core/rules/zone';
import type { Subject } from '../../access/admins';
import { loadMayDecide } from '../../access/mayDecide';
import { scoped, usersInView, type ScopedWork } from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { sql, when } from '../../db/sql';
import { EMPLOYEES, requireEmployee } from '../people';
import { readDay } from './dayDetail';
import { loadDay, type Day } from './days';

export interface CorrectionRow extends Omit<Correction, 'reading' | `may${string}`>, Subject {
  readingDistanceM: number | null;
}

const CORRECTIONS = sql`${EMPLOYEES} join corrections c on c.employee_id = e.id`;
const COLUMNS = sql`
  c.id, c.employee_id, c.date, c.reason, c.check_in_time, c.check_out_time, c.reading_distance_m, c.state,
  c.reviewer_id, c.comment, c.created_at, u.name as employee_name, e.user_id, u.role, u.branch_id,
  (select name from users where id = c.reviewer_id) as reviewer_name,
  (select id from attendance where employee_id = e.id and date = c.date) as attendance_id`;

export async function requireCorrection(work: ScopedWork, id: string): Promise<CorrectionRow> {
  const row = await work.db.first<CorrectionRow>(sql`
    select ${COLUMNS} from ${CORRECTIONS} where c.id = ${id} and c.institution_id = ${work.institution.id}`);
  return scoped(work, 'correction', row);
}

async function loadPresenter(work: ScopedWork): Promise<(row: CorrectionRow) => Correction> {
  const mayDecide = await loadMayDecide(work);
  return row => {
    const { time } = wallClock(row.createdAt, work.institution.timezone);
    return {
      ...row,
      reading: row.readingDistanceM === null ? null : { time, distanceM: row.readingDistanceM },
      mayDecide: row.state === 'pending' && mayDecide(row),
      mayCancel: row.state === 'pending' && row.userId === work.actor.userId,
    };
  };
}

export async function readCorrection(work: ScopedWork, id: string): Promise<Correction> {
  return (await loadPresenter(work))(await requireCorrection(work, id));
}

/** The day as approval leaves it. Without a new arrival, an earlier word on lateness stands. */
export function corrected(day: Day, correction: Correction, overruling?: Overruling): Day {
  const arrival = correction.checkInTime ?? correction.reading?.time;
  const stands = !arrival && (day.ruling === 'present' || day.ruling === 'late');
  return {
    ...day,
    ruling: overruling ?? (stands ? day.ruling : 'on_times'),
    ruledInTime: arrival ?? day.ruledInTime,
    ruledOutTime: correction.checkOutTime ?? day.ruledOutTime,
  };
}

export async function readEvidence(
  work: ScopedWork,
  { id }: { id: string },
): Promise<CorrectionDetail> {
  const correction = await readCorrection(work, id);
  const day = await loadDay(work, correction.employeeId, correction.date);
  return {
    ...correction,
    day: await readDay(work, correction),
    statusIfApproved: judgeDay(corrected(day, correction)).status ?? 'present',
  };
}

export async function listCorrections(
  work: ScopedWork,
  { employeeId, state, ...paging }: InputOf<typeof correctionRoutes.list>,
): Promise<Page<Correction>> {
  if (employeeId) {
    await requireEmployee(work, employeeId);
  }
  const page = await fetchPage<CorrectionRow>(
    work.db,
    {
      select: COLUMNS,
      from: CORRECTIONS,
      where: sql`c.institution_id = ${work.institution.id} and ${await usersInView(work)}
        ${when(employeeId, sql`and c.employee_id = ${employeeId}`)} ${when(state, sql`and c.state = ${state}`)}`,
      orderBy: ['c.created_at', 'c.id'],
      descending: true,
    },
    paging,
  );
  return mapPage(page, await loadPresenter(work));
}
