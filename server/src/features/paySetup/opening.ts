import type { OpeningPayFields } from '@school-hr/core/contract/paySetup';
import type { IsoMonth } from '@school-hr/core/rules/dates';
import type { Money } from '@school-hr/core/rules/money';
import type { Totals } from '@school-hr/core/rules/payroll/lines';
import { assertMayDecide } from '../../access/admins';
import type { ScopedWork } from '../../access/scope';
import { rowsOf, sql } from '../../db/sql';
import { audit } from '../../work/audit';
import { readAmount, showAmount } from '../../work/localise';
import type { Work } from '../../work/work';
import type { Employee } from '../people';
import { requireDecidable } from './rights';

type Total = Exclude<keyof Totals, 'net'>;

function eachTotal<T>(valueOf: (total: Total) => T): Record<Total, T> {
  return {
    gross: valueOf('gross'),
    allowances: valueOf('allowances'),
    lopDeduction: valueOf('lopDeduction'),
    otherDeductions: valueOf('otherDeductions'),
    employerContributions: valueOf('employerContributions'),
  };
}

export async function openingPayOf(
  work: Work,
  employeeIds: readonly string[],
): Promise<Map<string, OpeningPayFields & { net: string }>> {
  const rows = await work.db.all<Totals & { employeeId: string; throughMonth: IsoMonth }>(sql`
    select *, gross + allowances - lop_deduction - other_deductions as net from opening_pay
    where institution_id = ${work.institution.id} and employee_id = any(${employeeIds})`);
  return new Map(
    rows.map(row => [
      row.employeeId,
      {
        throughMonth: row.throughMonth,
        ...eachTotal(total => showAmount(work, row[total])),
        net: showAmount(work, row.net),
      },
    ]),
  );
}

/** For employees within reach. It replaces what they had; it never adds to it. */
export async function setOpeningPay(
  work: ScopedWork,
  entries: readonly { employee: Employee; pay: OpeningPayFields }[],
): Promise<void> {
  const employees = entries.map(({ employee }) => employee);
  await assertMayDecide(work, employees, 'opening pay');
  const before = await openingPayOf(
    work,
    employees.map(({ id }) => id),
  );
  const rows = entries.map(({ employee, pay }) => ({
    employeeId: employee.id,
    throughMonth: pay.throughMonth,
    ...eachTotal<Money>(total => readAmount(work, total, pay[total])),
  }));
  await work.db.run(sql`
    insert into opening_pay (institution_id, employee_id, through_month, gross, allowances,
      lop_deduction, other_deductions, employer_contributions)
    select ${work.institution.id}, given.*
    from ${rowsOf(rows, { employeeId: 'uuid', throughMonth: 'text', ...eachTotal(() => 'bigint') })}
    on conflict (employee_id) do update set through_month = excluded.through_month,
      gross = excluded.gross, allowances = excluded.allowances,
      lop_deduction = excluded.lop_deduction, other_deductions = excluded.other_deductions,
      employer_contributions = excluded.employer_contributions`);
  for (const { employee, pay } of entries) {
    audit(work, {
      action: 'opening_pay.set',
      recordId: employee.id,
      subjectId: employee.userId,
      before: before.get(employee.id),
      after: pay,
    });
  }
}

export async function removeOpeningPay(work: ScopedWork, id: string): Promise<void> {
  const { userId } = await requireDecidable(work, id, 'opening pay');
  const before = (await openingPayOf(work, [id])).get(id);
  if (before) {
    await work.db.run(sql`delete from opening_pay where employee_id = ${id}`);
    audit(work, { action: 'opening_pay.removed', recordId: id, subjectId: userId, before });
  }
}
