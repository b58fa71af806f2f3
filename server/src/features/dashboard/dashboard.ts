import type { Dashboard } from '@school-hr/core/contract/dashboard';
import { workDay } from '@school-hr/core/rules/calendar';
import { branchInView, usersInView, type ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { countApprovals } from '../approvals';
import { countStandings } from '../attendance';
import { loadCalendar } from '../calendar';
import { currentRunStatus } from '../payroll';
import { EMPLOYEES } from '../people';
import { countOpenVacancies } from '../recruitment';

export async function readDashboard(work: ScopedWork, askedBranchId?: string): Promise<Dashboard> {
  const only = await branchInView(work, askedBranchId);
  const calendar = await loadCalendar(work);
  const branchIds = only ? [only] : [...calendar.termsByBranch.keys()];
  const days = branchIds.map(branchId => workDay(calendar, { branchId, week: null }, work.today));
  const isDayOff = days.length > 0 && days.every(day => day.due === 0);
  const inView = await usersInView(work);
  const [counts, waiting, payroll, openVacancies, anyone] = await Promise.all([
    countStandings(work, askedBranchId),
    countApprovals(work, askedBranchId),
    currentRunStatus(work, askedBranchId),
    countOpenVacancies(work, askedBranchId),
    work.db.first(sql`select 1 from ${EMPLOYEES} where ${inView} limit 1`),
  ]);
  return {
    ...counts,
    date: work.today,
    present: counts.present + counts.late,
    onLeave: counts.on_leave,
    dayOff: isDayOff ? (days[0]?.name ?? 'Weekly day off') : null,
    pendingLeave: waiting.leave,
    pendingCorrections: waiting.correction,
    payroll,
    openVacancies,
    hasBranch: branchIds.length > 0,
    hasStaff: Boolean(anyone),
  };
}
