import type { Posting } from '@school-hr/core/rules/calendar';
import { differences, isEmpty } from '@school-hr/core/rules/changes';
import { addDays, FOREVER, type IsoDate } from '@school-hr/core/rules/dates';
import { groupBy } from '@school-hr/core/rules/grouping';
import { changeFrom, inForce } from '@school-hr/core/rules/timeline';
import { assertMayDecide, assertMayManageAccount } from '../../access/admins';
import { requireBranch, type ScopedWork } from '../../access/scope';
import { rowsOf, sql } from '../../db/sql';
import { audit, edited } from '../../work/audit';
import type { Work } from '../../work/work';
import type { Employee } from './employees';
import { employmentChanged } from './events';

/** Each employee's postings, oldest first. */
export async function postingsOf(
  work: Work,
  employeeIds: readonly string[],
): Promise<Map<string, Posting[]>> {
  const rows = await work.db.all<Posting & { employeeId: string }>(sql`
    select employee_id, starts_on, branch_id, week, work_start, check_in_required from postings
    where institution_id = ${work.institution.id} and employee_id = any(${employeeIds})
    order by starts_on`);
  return groupBy(rows, row => row.employeeId);
}

export async function insertPostings(
  { db, institution }: Work,
  employees: readonly { employeeId: string; timeline: readonly Posting[] }[],
): Promise<void> {
  const rows = employees.flatMap(({ employeeId, timeline }) =>
    timeline.map((posting, index) => {
      const next = timeline[index + 1];
      return { ...posting, employeeId, endsOn: next ? addDays(next.startsOn, -1) : FOREVER };
    }),
  );
  await db.run(sql`
    insert into postings
      (institution_id, employee_id, starts_on, ends_on, branch_id, week, work_start, check_in_required)
    select ${institution.id}, given.*
    from ${rowsOf(rows, { employeeId: 'uuid', startsOn: 'date', endsOn: 'date', branchId: 'uuid', week: 'real[]', workStart: 'text', checkInRequired: 'boolean' })}`);
}

/** Changes an employee's branch, week, start time or exemption from a date. */
export async function changePosting(
  work: ScopedWork,
  employee: Employee,
  from: IsoDate,
  wanted: Partial<Posting>,
): Promise<void> {
  const { id, userId } = employee;
  const postings = (await postingsOf(work, [id])).get(id) ?? [];
  const replaced = inForce(postings, from);
  const change = differences(replaced, wanted);
  if (isEmpty(change)) {
    return;
  }
  if (change.branchId) {
    await requireBranch(work, change.branchId);
    assertMayManageAccount(work, employee.role);
  }
  await assertMayDecide(work, [employee], 'branch, hours or exemption from check-in');

  const timeline = changeFrom(postings, from, change);
  await work.db.run(sql`delete from postings where employee_id = ${id}`);
  await insertPostings(work, [{ employeeId: id, timeline }]);
  await work.db.run(
    sql`update users set branch_id = ${inForce(timeline, work.today).branchId} where id = ${userId}`,
  );

  const { before } = edited(replaced, change);
  audit(work, {
    action: 'posting.changed',
    recordId: id,
    subjectId: userId,
    before,
    after: { ...change, from },
  });
  await employmentChanged.emit(work, { employeeIds: [id], from });
}

/** Moves people whose dated transfer has come due to their new branch. */
export async function applyDueTransfers({ db, institution, today }: Work): Promise<void> {
  await db.run(sql`
    update users u set branch_id = p.branch_id
    from employees e join postings p on p.employee_id = e.id
    where e.institution_id = ${institution.id} and u.id = e.user_id
      and ${today} between p.starts_on and p.ends_on and u.branch_id <> p.branch_id`);
}
