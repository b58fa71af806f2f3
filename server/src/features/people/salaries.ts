import { FOREVER, later, type IsoDate } from '@school-hr/core/rules/dates';
import { groupBy } from '@school-hr/core/rules/grouping';
import type { Money } from '@school-hr/core/rules/money';
import { inForce, type Dated } from '@school-hr/core/rules/timeline';
import { assertMayDecide } from '../../access/admins';
import type { ScopedWork } from '../../access/scope';
import { rowsOf, sql } from '../../db/sql';
import { audit } from '../../work/audit';
import { showAmount } from '../../work/localise';
import type { Work } from '../../work/work';
import type { Employee } from './employees';
import { salaryChanged, salaryCorrecting } from './events';

export interface Salary extends Dated {
  gross: Money;
}

/** Each employee's salaries, oldest first. */
export async function salariesOf(
  work: Work,
  employeeIds: readonly string[],
): Promise<Map<string, Salary[]>> {
  const rows = await work.db.all<Salary & { employeeId: string }>(sql`
    select employee_id, starts_on, gross from salaries
    where institution_id = ${work.institution.id} and employee_id = any(${employeeIds})
    order by starts_on`);
  return groupBy(rows, row => row.employeeId);
}

export async function storeSalaries(
  { db, institution }: Work,
  startsOn: IsoDate,
  salaries: readonly { employeeId: string; gross: Money }[],
): Promise<void> {
  await db.run(sql`
    insert into salaries (institution_id, starts_on, employee_id, gross)
    select ${institution.id}, ${startsOn}, given.*
    from ${rowsOf(salaries, { employeeId: 'uuid', gross: 'bigint' })}
    on conflict (employee_id, starts_on) do update set gross = excluded.gross`);
}

/** Gives employees within reach a new salary from a date. */
export async function reviseSalaries(
  work: ScopedWork,
  from: IsoDate,
  revisions: readonly { employee: Employee; gross: Money }[],
): Promise<void> {
  const employees = revisions.map(({ employee }) => employee);
  const employeeIds = employees.map(({ id }) => id);
  await assertMayDecide(work, employees, 'salary');
  const history = await salariesOf(work, employeeIds);
  await storeSalaries(
    work,
    from,
    revisions.map(({ employee, gross }) => ({ employeeId: employee.id, gross })),
  );
  for (const { employee, gross } of revisions) {
    audit(work, {
      action: 'salary.revised',
      recordId: employee.id,
      subjectId: employee.userId,
      before: {
        grossMonthly: showAmount(work, inForce(history.get(employee.id) ?? [], from).gross),
      },
      after: { grossMonthly: showAmount(work, gross), from },
    });
  }
  await salaryChanged.emit(work, { employeeIds, from });
}

/** Overwrites the newest entry, as when it was mistyped. */
export async function correctLastSalary(
  work: ScopedWork,
  employee: Employee,
  gross: Money,
): Promise<void> {
  const employeeId = employee.id;
  const history = (await salariesOf(work, [employeeId])).get(employeeId) ?? [];
  const last = inForce(history, FOREVER);
  // A record sent back as it was read holds today's salary, which must not undo a rise to come.
  const shown = inForce(history, later(work.today, employee.joinDate));
  if (gross === last.gross || gross === shown.gross) {
    return;
  }
  await assertMayDecide(work, [employee], 'salary');
  await salaryCorrecting.emit(work, { employeeId, startsOn: last.startsOn });
  await storeSalaries(work, last.startsOn, [{ employeeId, gross }]);
  audit(work, {
    action: 'salary.corrected',
    recordId: employeeId,
    subjectId: employee.userId,
    before: { grossMonthly: showAmount(work, last.gross) },
    after: { grossMonthly: showAmount(work, gross) },
  });
  await salaryChanged.emit(work, { employeeIds: [employeeId], from: last.startsOn });
}
