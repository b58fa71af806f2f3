import type {
  AttendanceMonth,
  AttendanceRecord,
  attendanceRoutes,
} from '@school-hr/core/contract/attendance';
import type { Page } from '@school-hr/core/contract/fields';
import type { InputOf } from '@school-hr/core/contract/route';
import { datesIn, firstDayOf, lastDayOf, type IsoMonth } from '@school-hr/core/rules/dates';
import type { ScopedWork } from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { sql, type Sql } from '../../db/sql';
import { requireEmployee } from '../people';
import { pendingCorrectionsOf, presentDay } from './dayDetail';
import { everyPair, loadDays } from './days';
import { presentRecord, RECORD_COLUMNS, TOTALS, type RecordRow } from './records';

/** A condition on `attendance a`. */
export function inMonthOf(employeeId: string | Sql, month: IsoMonth): Sql {
  return sql`a.employee_id = ${employeeId} and a.date between ${firstDayOf(month)} and ${lastDayOf(month)}`;
}

export async function listRecords(
  work: ScopedWork,
  input: InputOf<typeof attendanceRoutes.list>,
): Promise<Page<AttendanceRecord>> {
  const { id } = await requireEmployee(work, input.employeeId);
  const page = await fetchPage<RecordRow>(
    work.db,
    {
      select: RECORD_COLUMNS,
      from: sql`attendance a`,
      where: inMonthOf(id, input.month),
      orderBy: ['a.date'],
    },
    input,
  );
  return mapPage(page, row => presentRecord(work, row));
}

export async function readMonth(
  work: ScopedWork,
  { employeeId, month }: InputOf<typeof attendanceRoutes.month>,
): Promise<AttendanceMonth> {
  const { id, name } = await requireEmployee(work, employeeId);
  const days = await loadDays(work, everyPair([id], datesIn(month)));
  const pending = await pendingCorrectionsOf(work, id);
  const { totals } = await work.db.one<Pick<AttendanceMonth, 'totals'>>(
    sql`select ${TOTALS} as totals from attendance a where ${inMonthOf(id, month)}`,
  );
  return { employeeName: name, days: days.map(day => presentDay(work, day, pending)), totals };
}
