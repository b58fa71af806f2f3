import { BEGINNING, FOREVER, monthOf, type IsoDate } from '@school-hr/core/rules/dates';
import { anyOf, empty, sql, when, type Sql } from '../../db/sql';
import { conflict } from '../../errors';
import type { Listener } from '../../work/events';
import type { Work } from '../../work/work';
import { attendanceChanged } from '../attendance';
import { calendarChanged } from '../calendar';
import { leaveDaysChanged } from '../leave';
import { draftInputsChanged, paySetupChanged } from '../paySetup';
import {
  employeeDeleting,
  employeesAdded,
  employmentChanged,
  salaryChanged,
  salaryCorrecting,
} from '../people';
import { awaitFinalize, holdRuns } from './locks';
import { employedBetween, endOf } from './staff';
import { PAYSLIPS } from './storedPayslips';
import { retally } from './tallies';

/** With neither people nor a branch, it touches everyone. Its ends may be dates or months. */
interface Change {
  employeeIds?: readonly string[] | null;
  branchId?: string | null;
  start: string;
  end: string;
}

/** Marks the finalized months that a change touches for arrears, and the drafts as out of date. */
async function noteChange(
  work: Work,
  { employeeIds, branchId, start, end }: Change,
): Promise<void> {
  await awaitFinalize(work);
  const touched = sql`e.institution_id = ${work.institution.id}
    ${employeeIds ? sql`and e.id = ${anyOf(employeeIds)}` : empty}
    ${when(branchId, sql`and exists (select from postings where employee_id = e.id and branch_id = ${branchId})`)}`;
  await work.db.run(sql`
    with runs as (
      select id, month, state from payroll_runs
      where institution_id = ${work.institution.id} and month >= ${monthOf(start)}
    ), outdated as (
      insert into outdated_drafts (institution_id, run_id)
      select ${work.institution.id}, r.id from runs r
      where r.state = 'draft' and not exists (select from outdated_drafts where run_id = r.id)
        and exists (
          select from employees e join postings post on post.employee_id = e.id
            join payroll_run_branches b on b.branch_id = post.branch_id
          where b.run_id = r.id and ${touched})
    )
    insert into unsettled_months (institution_id, employee_id, month)
    select e.institution_id, e.id, final.month
    from (select distinct month from runs where state <> 'draft' and month <= ${monthOf(end)}) as final,
      employees e
    where ${touched}
      and (${employedBetween(sql`(final.month || '-01')::date`, endOf(sql`final.month`))}
        or exists (select from payslips where employee_id = e.id and month = final.month)
        or exists (select from settled_arrears where employee_id = e.id and for_month = final.month))
    order by e.id, final.month
    on conflict do nothing`);
}

const noteChangeFrom = (
  work: Work,
  change: { employeeIds: string[]; from: IsoDate },
): Promise<void> =>
  noteChange(work, { employeeIds: change.employeeIds, start: change.from, end: FOREVER });

async function hasFinalizedPayslip(
  work: Work,
  employeeId: string,
  condition: Sql,
): Promise<boolean> {
  const found = await work.db.first(sql`
    select 1 from ${PAYSLIPS}
    where p.employee_id = ${employeeId} and r.state <> 'draft' and ${condition} limit 1`);
  return Boolean(found);
}

async function guardSalary(
  work: Work,
  entry: { employeeId: string; startsOn: IsoDate },
): Promise<void> {
  await awaitFinalize(work);
  if (
    await hasFinalizedPayslip(work, entry.employeeId, sql`p.month >= ${monthOf(entry.startsOn)}`)
  ) {
    throw conflict(
      'A finalized payslip has used this salary. Change it from a date instead; any difference becomes arrears.',
      'grossMonthly',
    );
  }
}

async function takeOutOfDrafts(work: Work, { employeeId }: { employeeId: string }): Promise<void> {
  await holdRuns(work);
  if (await hasFinalizedPayslip(work, employeeId, sql`true`)) {
    throw conflict(
      'This employee has a finalized payslip and cannot be deleted. Deactivate them instead.',
    );
  }
  const removed = await work.db.all<{ month: string; branchId: string }>(
    sql`delete from payslips where employee_id = ${employeeId} returning month, branch_id`,
  );
  for (const { month, branchId } of removed) {
    await retally(work, month, branchId);
  }
}

export const listeners: Listener[] = [
  employeesAdded.listener(noteChangeFrom),
  employmentChanged.listener(noteChangeFrom),
  salaryChanged.listener(noteChangeFrom),
  calendarChanged.listener(noteChange),
  leaveDaysChanged.listener(noteChange),
  attendanceChanged.listener(noteChange),
  paySetupChanged.listener((work, { firstMonth, lastMonth, ...whom }) =>
    noteChange(work, { ...whom, start: firstMonth, end: lastMonth ?? FOREVER }),
  ),
  // A change before every month outdates all drafts, and reaches no finalized month.
  draftInputsChanged.listener((work, whom) =>
    noteChange(work, { ...whom, start: BEGINNING, end: BEGINNING }),
  ),
  salaryCorrecting.listener(guardSalary),
  employeeDeleting.listener(takeOutOfDrafts),
];
