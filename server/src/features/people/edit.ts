import type { peopleRoutes } from '@school-hr/core/contract/people';
import type { InputOf } from '@school-hr/core/contract/route';
import { differences, isEmpty } from '@school-hr/core/rules/changes';
import { earlier } from '@school-hr/core/rules/dates';
import { changeTenure } from '@school-hr/core/rules/employment';
import { assertAnAdminRemains, assertMayDecide, assertMayManageAccount } from '../../access/admins';
import type { ScopedWork } from '../../access/scope';
import { sql, when } from '../../db/sql';
import { audit, edited } from '../../work/audit';
import { readAmount } from '../../work/localise';
import type { Work } from '../../work/work';
import { assertExitFollowsJoining } from './add';
import { requireEmployee, searchTextOf, type Employee } from './employees';
import { employmentChanged } from './events';
import { changePosting } from './postings';
import { correctLastSalary, reviseSalaries } from './salaries';

type PersonEdit = InputOf<typeof peopleRoutes.edit>;

async function updateEmployee(
  { db, today }: Work,
  before: Employee,
  after: Employee,
): Promise<void> {
  const endsSignIns =
    after.email !== before.email || earlier(before.activeUntil, after.activeUntil) < today;
  await db.run(sql`
    update users set name = ${after.name}, email = ${after.email}, role = ${after.role},
      active_until = ${after.activeUntil} ${when(endsSignIns, sql`, auth_subject = gen_random_uuid()`)}
    where id = ${after.userId}`);
  await db.run(sql`
    update employees set code = ${after.code}, department = ${after.department},
      designation = ${after.designation}, join_date = ${after.joinDate}, exit_date = ${after.exitDate},
      search_text = ${searchTextOf(after)}
    where id = ${after.id}`);
}

/** The fields that have no history: who the person is, and when they joined and left. */
async function editDetails(work: ScopedWork, before: Employee, input: PersonEdit): Promise<void> {
  const joinDate = input.joinDate ?? before.joinDate;
  const tenure = changeTenure(before, { ...input, joinDate }, work.today);
  const change = differences(before, { ...input, ...tenure, branchId: undefined });
  if (isEmpty(change)) {
    return;
  }
  const after = { ...before, ...change };
  const movedDates = (['joinDate', 'exitDate', 'activeUntil'] as const)
    .filter(field => field in change)
    .flatMap(field => [before[field] ?? [], after[field] ?? []].flat());
  const touchesAccount = 'role' in change || 'email' in change || 'activeUntil' in change;

  if (touchesAccount) {
    assertMayManageAccount(work, before.role, after.role);
  }
  if (movedDates.length > 0) {
    await assertMayDecide(work, [before], 'join or exit date');
  }
  assertExitFollowsJoining(after);

  await updateEmployee(work, before, after);
  audit(work, {
    action: 'employee.edited',
    recordId: before.id,
    subjectId: before.userId,
    ...edited(before, change),
  });
  if (touchesAccount) {
    await assertAnAdminRemains(work, before.role);
  }
  if (movedDates.length > 0) {
    await employmentChanged.emit(work, {
      employeeIds: [before.id],
      from: movedDates.reduce(earlier),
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

export async function editPerson(work: ScopedWork, input: PersonEdit): Promise<void> {
  const employee = await requireEmployee(work, input.id, { lock: true });
  const { branchId, week, workStart, from = work.today, grossMonthly, salaryFrom } = input;

  const checkInRequired = checkInRequirement(employee, input);
  await changePosting(work, employee, from, { branchId, week, workStart, checkInRequired });
  if (grossMonthly !== undefined) {
    const gross = readAmount(work, 'grossMonthly', grossMonthly);
    await (salaryFrom
      ? reviseSalaries(work, salaryFrom, [{ employee, gross }])
      : correctLastSalary(work, employee, gross));
  }
  await editDetails(work, employee, input);
}
