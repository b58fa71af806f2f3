import type { peopleRoutes } from '@school-hr/core/contract/people';
import type { InputOf } from '@school-hr/core/contract/route';
import { differences, isEmpty } from '@school-hr/core/rules/changes';
import { earlier, type IsoDate } from '@school-hr/core/rules/dates';
import {
  breakInService,
  changeTenure,
  type BreakInService,
} from '@school-hr/core/rules/employment';
import { assertAnAdminRemains } from '../../access/admins';
import { scoped, type ScopedWork } from '../../access/scope';
import { rowsOf, sql } from '../../db/sql';
import { invalid } from '../../errors';
import { audit, edited } from '../../work/audit';
import { readAmount } from '../../work/localise';
import { shareInstitution } from '../../work/locks';
import type { Work } from '../../work/work';
import { assertExitFollowsJoining } from './add';
import { findEmployees, searchTextOf, type Employee } from './employees';
import { employmentChanged } from './events';
import { changePostings, recordBreak } from './postings';
import { assertMayChange, TENURE_FIELDS } from './rights';
import { correctLastSalary, reviseSalaries } from './salaries';

type EditDates = Pick<InputOf<typeof peopleRoutes.edit>, 'from' | 'salaryFrom'>;
export type PersonEdit = Omit<InputOf<typeof peopleRoutes.edit>, keyof EditDates>;

interface Update {
  before: Employee;
  after: Employee;
  change: Partial<Employee>;
  gap: BreakInService | null;
}

async function storeUpdates({ db, today }: Work, updates: readonly Update[]): Promise<void> {
  const rows = updates.map(({ before, after }) => ({
    ...after,
    searchText: searchTextOf(after),
    endsSignIns:
      after.email !== before.email || earlier(before.activeUntil, after.activeUntil) < today,
  }));
  await db.run(sql`
    update users u set name = given.name, email = given.email, role = given.role, active_until = "activeUntil",
      auth_subject = case when "endsSignIns" then gen_random_uuid() else auth_subject end
    from ${rowsOf(rows, { userId: 'uuid', name: 'text', email: 'text', role: 'text', activeUntil: 'date', endsSignIns: 'boolean' })}
    where u.id = "userId"`);
  await db.run(sql`
    update employees e set code = given.code, department = given.department, designation = given.designation,
      join_date = "joinDate", exit_date = "exitDate", search_text = "searchText"
    from ${rowsOf(rows, { id: 'uuid', code: 'text', department: 'text', designation: 'text', joinDate: 'date', exitDate: 'date', searchText: 'text' })}
    where e.id = given.id`);
}

function planUpdate({ today }: Work, before: Employee, edit: PersonEdit, from: IsoDate): Update {
  const joinDate = edit.joinDate ?? before.joinDate;
  const tenure = changeTenure(before, { ...edit, joinDate }, today);
  const change = differences(before, { ...edit, ...tenure, branchId: undefined });
  const after = { ...before, ...change };
  // An exit date that is cleared in so many words was a mistake, and leaves no break.
  const isReturn = change.exitDate === null && edit.exitDate !== null;
  if (isReturn && before.exitDate && joinDate > before.exitDate) {
    throw invalid('joinDate', 'Keep the first join date, and give the first day back instead.');
  }
  return { before, change, after, gap: breakInService(before, after, isReturn ? from : null) };
}

/** The fields that have no history: who the person is, and when they joined and left. */
async function editDetails(work: ScopedWork, planned: readonly Update[]): Promise<void> {
  const updates = planned.filter(({ change }) => !isEmpty(change));
  if (updates.length === 0) {
    return;
  }
  for (const { before, after, change } of updates) {
    await assertMayChange(work, before, change);
    assertExitFollowsJoining(after);
    audit(work, {
      action: 'employee.edited',
      recordId: before.id,
      subjectId: before.userId,
      ...edited(before, change),
    });
  }
  await storeUpdates(work, updates);
  for (const { before, gap } of updates) {
    if (gap) {
      await recordBreak(work, before, gap);
    }
  }
  for (const role of new Set(updates.map(({ before }) => before.role))) {
    await assertAnAdminRemains(work, role);
  }

  const moves = updates.flatMap(({ before, after, change }) =>
    TENURE_FIELDS.filter(field => field in change)
      .flatMap(field => [before[field] ?? [], after[field] ?? []].flat())
      .map(date => ({ id: before.id, date })),
  );
  if (moves.length > 0) {
    await employmentChanged.emit(work, {
      employeeIds: [...new Set(moves.map(({ id }) => id))],
      from: moves.map(({ date }) => date).reduce(earlier),
    });
  }
}

/** Nobody without an e-mail can check in, and someone given their first is expected to. */
function checkInRequirement(
  before: Employee,
  { email, checkInRequired }: PersonEdit,
): boolean | undefined {
  if ((email === undefined ? before.email : email) === null) {
    return false;
  }
  return checkInRequired ?? (before.email === null ? true : undefined);
}

/** Edits any number of employees. Without `salaryFrom`, a salary corrects the last entry. */
export async function editPeople(
  work: ScopedWork,
  edits: readonly PersonEdit[],
  { from = work.today, salaryFrom }: EditDates,
): Promise<void> {
  const ids = edits.map(({ id }) => id);
  await shareInstitution(work);
  const locked = await findEmployees(work, sql`e.id = any(${ids}) order by e.id for no key update`);
  const byId = new Map(locked.map(employee => [employee.id, employee]));
  const pairs = edits.map(edit => ({
    edit,
    employee: scoped(work, 'employee', byId.get(edit.id)),
  }));

  await changePostings(
    work,
    from,
    pairs.map(({ employee, edit }) => {
      const { branchId, week, workStart } = edit;
      const checkInRequired = checkInRequirement(employee, edit);
      return { employee, wanted: { branchId, week, workStart, checkInRequired } };
    }),
  );
  await editDetails(
    work,
    pairs.map(({ employee, edit }) => planUpdate(work, employee, edit, from)),
  );
  const revisions = pairs.flatMap(({ employee, edit: { grossMonthly } }) =>
    grossMonthly ? { employee, gross: readAmount(work, 'grossMonthly', grossMonthly) } : [],
  );
  if (!salaryFrom) {
    for (const { employee, gross } of revisions) {
      await correctLastSalary(work, employee, gross);
    }
  } else if (revisions.length > 0) {
    await reviseSalaries(work, salaryFrom, revisions);
  }
}
