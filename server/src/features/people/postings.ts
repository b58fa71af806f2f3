import type { Posting } from '@school-hr/core/rules/calendar';
import { differences, isEmpty } from '@school-hr/core/rules/changes';
import { addDays, FOREVER, type IsoDate } from '@school-hr/core/rules/dates';
import { withBreak, type BreakInService } from '@school-hr/core/rules/employment';
import { groupBy } from '@school-hr/core/rules/grouping';
import { changeFrom, inForce } from '@school-hr/core/rules/timeline';
import { requireBranch, type ScopedWork } from '../../access/scope';
import { rowsOf, sql } from '../../db/sql';
import { audit, edited } from '../../work/audit';
import type { Work } from '../../work/work';
import type { Employee } from './employees';
import { employmentChanged } from './events';
import { assertMayChange } from './rights';

/** Each employee's postings, oldest first. */
export async function postingsOf(
  work: Work,
  employeeIds: readonly string[],
): Promise<Map<string, Posting[]>> {
  const rows = await work.db.all<Posting & { employeeId: string }>(sql`
    select employee_id, starts_on, branch_id, week, work_start, check_in_required, on_break
    from postings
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
      return { employeeId, endsOn: next ? addDays(next.startsOn, -1) : FOREVER, ...posting };
    }),
  );
  await db.run(sql`
    insert into postings
      (institution_id, employee_id, starts_on, ends_on, branch_id, week, work_start,
        check_in_required, on_break)
    select ${institution.id}, given.*
    from ${rowsOf(rows, { employeeId: 'uuid', startsOn: 'date', endsOn: 'date', branchId: 'uuid', week: 'real[]', workStart: 'text', checkInRequired: 'boolean', onBreak: 'boolean' })}`);
}

/** Changes employees' branch, week, start time or exemption from a date. */
export async function changePostings(
  work: ScopedWork,
  from: IsoDate,
  wishes: readonly { employee: Employee; wanted: Partial<Posting> }[],
): Promise<void> {
  const history = await postingsOf(
    work,
    wishes.map(({ employee }) => employee.id),
  );
  const moves = wishes.flatMap(({ employee, wanted }) => {
    const postings = history.get(employee.id) ?? [];
    const replaced = inForce(postings, from);
    const change = differences(replaced, wanted);
    return isEmpty(change)
      ? []
      : { employee, replaced, change, timeline: changeFrom(postings, from, change) };
  });
  if (moves.length === 0) {
    return;
  }
  for (const branchId of new Set(moves.flatMap(({ change }) => change.branchId ?? []))) {
    await requireBranch(work, branchId);
  }
  for (const { employee, replaced, change } of moves) {
    await assertMayChange(work, employee, change);
    audit(work, {
      action: 'posting.changed',
      recordId: employee.id,
      subjectId: employee.userId,
      before: edited(replaced, change).before,
      after: { ...change, from },
    });
  }

  const rows = moves.map(({ employee: { id, userId }, timeline }) => ({
    employeeId: id,
    userId,
    timeline,
    branchId: inForce(timeline, work.today).branchId,
  }));
  const employeeIds = rows.map(row => row.employeeId);
  await work.db.run(sql`delete from postings where employee_id = any(${employeeIds})`);
  await insertPostings(work, rows);
  await work.db.run(sql`
    update users set branch_id = "branchId"
    from ${rowsOf(rows, { userId: 'uuid', branchId: 'uuid' })} where id = "userId"`);
  await employmentChanged.emit(work, { employeeIds, from });
}

/** The caller announces the change, with that of the exit date. */
export async function recordBreak(
  work: Work,
  { id, userId }: Employee,
  gap: BreakInService,
): Promise<void> {
  const postings = (await postingsOf(work, [id])).get(id) ?? [];
  await work.db.run(sql`delete from postings where employee_id = ${id}`);
  await insertPostings(work, [{ employeeId: id, timeline: withBreak(postings, gap) }]);
  const { start, returnsOn } = gap;
  if (start < returnsOn) {
    audit(work, {
      action: 'service_break.recorded',
      recordId: id,
      subjectId: userId,
      after: { start, returnsOn },
    });
  }
}

/** Moves people whose dated transfer has come due to their new branch. */
export async function applyDueTransfers({ db, institution, today }: Work): Promise<void> {
  await db.run(sql`
    update users u set branch_id = p.branch_id
    from employees e join postings p on p.employee_id = e.id
    where e.institution_id = ${institution.id} and u.id = e.user_id
      and ${today} between p.starts_on and p.ends_on and u.branch_id <> p.branch_id`);
}
