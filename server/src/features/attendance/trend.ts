import type { AttendanceStatus } from '@school-hr/core/contract/attendance';
import type { TrendDay } from '@school-hr/core/contract/register';
import { addDays } from '@school-hr/core/rules/dates';
import { branchInView, type ScopedWork } from '../../access/scope';
import { sql, when, type Sql } from '../../db/sql';

const TREND_DAYS = 30;

const total = (status: AttendanceStatus): Sql => sql`coalesce(sum((counts ->> ${status})::int), 0)`;

export async function readTrend(
  work: ScopedWork,
  input: { branchId?: string },
): Promise<{ days: TrendDay[] }> {
  const branchId = await branchInView(work, input.branchId);
  const days = await work.db.all<TrendDay>(sql`
    select date, ${total('present')} + ${total('late')} as present, ${total('late')} as late,
      ${total('outside')} as outside, ${total('absent')} as absent, ${total('on_leave')} as on_leave
    from closed_days
    where institution_id = ${work.institution.id} and date >= ${addDays(work.today, -TREND_DAYS)}
      ${when(branchId, sql`and branch_id = ${branchId}`)}
    group by date order by date`);
  return { days: days.filter(day => day.present + day.outside + day.absent > 0) };
}
