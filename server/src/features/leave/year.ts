import type { LeaveYearSetting } from '@school-hr/core/contract/leaveTypes';
import { BEGINNING, FOREVER } from '@school-hr/core/rules/dates';
import { leaveYearOf, yearAfter } from '@school-hr/core/rules/leave/years';
import { changeFrom, inForce } from '@school-hr/core/rules/timeline';
import { rowsOf, sql } from '../../db/sql';
import { audit } from '../../work/audit';
import { holdInstitution } from '../../work/locks';
import type { Work } from '../../work/work';
import { loadYearStarts } from './policy';

export async function readLeaveYear(work: Work): Promise<LeaveYearSetting> {
  const starts = await loadYearStarts(work);
  const current = leaveYearOf(starts, work.today);
  return {
    starts,
    startMonth: inForce(starts, FOREVER).month,
    current,
    next: yearAfter(starts, current),
  };
}

/** Once a past year has leave in it, the years so far stay as they are and a short one follows. */
export async function setLeaveYear(work: Work, month: number): Promise<LeaveYearSetting> {
  const { db, institution } = work;
  await holdInstitution(work);
  const setting = await readLeaveYear(work);
  if (setting.startMonth === month) {
    return setting;
  }
  const hasPast = await db.first(sql`
    select 1 from leave_types t join leave_entries l on l.type_id = t.id
    where t.institution_id = ${institution.id} and l.date < ${setting.current.start} limit 1`);
  const starts = hasPast
    ? changeFrom(setting.starts, setting.next.start, { month })
    : [{ startsOn: BEGINNING, month }];

  await db.run(sql`delete from leave_year_starts where institution_id = ${institution.id}`);
  await db.run(sql`
    insert into leave_year_starts (institution_id, starts_on, month)
    select ${institution.id}, given.* from ${rowsOf(starts, { startsOn: 'date', month: 'int' })}`);
  audit(work, {
    action: 'leave_year.changed',
    recordId: institution.id,
    before: { startMonth: setting.startMonth },
    after: { startMonth: month },
  });
  return readLeaveYear(work);
}
